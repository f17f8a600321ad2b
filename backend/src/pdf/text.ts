import type { Box, FontName, Pdf } from "./document";

interface Fitting {
  font?: FontName;
  size: number;
  /** Text that does not fit even at this size ends in an ellipsis. */
  smallest?: number;
  align?: "left" | "center" | "right";
}

/** The largest size at which text fits a box, if there is one. */
export function sizeThatFits(
  pdf: Pdf,
  text: string,
  { width, height }: Box,
  { font = "regular", size, smallest = size }: Fitting,
): number | undefined {
  pdf.font(font);
  for (let tried = size; tried >= smallest; tried -= 0.5) {
    if (pdf.fontSize(tried).heightOfString(text, { width }) <= height) return tried;
  }
  return undefined;
}

/** Writes text as large as its box allows, and never beyond the box. */
export function fitText(pdf: Pdf, text: string, box: Box, fitting: Fitting): void {
  const { x, y, width, height } = box;
  const size = sizeThatFits(pdf, text, box, fitting);
  pdf
    .fontSize(size ?? fitting.smallest ?? fitting.size)
    .text(text, x, y, { width, height, align: fitting.align, ellipsis: !size });
}

/** "7 Jan 2027". */
export function printedDate(at: string | Date, timeZone: string): string {
  return new Date(at).toLocaleDateString("en-GB", { dateStyle: "medium", timeZone });
}

/** "7 Jan 2027, 14:05". */
export function printedTime(at: string | Date, timeZone: string): string {
  return new Date(at).toLocaleString("en-GB", {
    dateStyle: "medium",
    timeStyle: "short",
    timeZone,
  });
}
