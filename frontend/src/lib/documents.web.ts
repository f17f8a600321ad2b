import { MINUTE } from "@handtrail/domain";

let printFrame: HTMLIFrameElement | undefined;

/** expo-print would print the page, so the PDF is printed from a frame of its own. */
export async function printPdf(name: string, bytes: Uint8Array<ArrayBuffer>): Promise<void> {
  // Nothing tells when the dialog closes, so a frame stays until the next print.
  if (printFrame) URL.revokeObjectURL(printFrame.src);
  printFrame?.remove();
  const frame = (printFrame = document.createElement("iframe"));
  frame.title = name;
  frame.style.display = "none";
  frame.onload = () => frame.contentWindow?.print();
  frame.src = URL.createObjectURL(new Blob([bytes], { type: "application/pdf" }));
  document.body.append(frame);
}

export async function handOverFile(
  name: string,
  bytes: Uint8Array<ArrayBuffer>,
  mimeType: string,
): Promise<void> {
  const link = document.createElement("a");
  link.href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), MINUTE);
}
