import { File, Paths } from "expo-file-system";
import { printAsync } from "expo-print";
import { shareAsync } from "expo-sharing";

// The system's dialogs send no token, so they are given a downloaded file.
function cached(name: string, bytes: Uint8Array): string {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(bytes);
  return file.uri;
}

/** Opens the system's print dialog. */
export async function printPdf(name: string, bytes: Uint8Array<ArrayBuffer>): Promise<void> {
  try {
    await printAsync({ uri: cached(name, bytes) });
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
  await shareAsync(cached(name, bytes), { mimeType });
}
