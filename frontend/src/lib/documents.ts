import { SECOND } from "@handtrail/domain";
import { printAsync } from "expo-print";
import { shareAsync } from "expo-sharing";
import { writeTemporaryFile } from "./temporaryFiles";

/** Opens the system's print dialog. It sends no token, so it gets a local file and not a URL. */
export async function printPdf(name: string, bytes: Uint8Array<ArrayBuffer>): Promise<void> {
  try {
    await printAsync({ uri: writeTemporaryFile(name, bytes) });
  } catch (error) {
    // iOS reports a cancelled dialog as a failure.
    const cancelled =
      error instanceof Error && "code" in error && error.code === "ERR_PRINT_INCOMPLETE";
    if (!cancelled) throw error;
  }
}

/** Lets the user keep or send a file. */
export async function handOverFile(
  name: string,
  bytes: Uint8Array<ArrayBuffer>,
  mimeType: string,
): Promise<void> {
  // shareAsync fails at once if it fails. On iOS it never settles if the chosen target is cancelled.
  await Promise.race([
    shareAsync(writeTemporaryFile(name, bytes), { mimeType }),
    new Promise((resolve) => setTimeout(resolve, SECOND)),
  ]);
}
