import { execFile } from "node:child_process";
import { createRequire } from "node:module";
import { text } from "node:stream/consumers";
import { finished } from "node:stream/promises";
import { promisify } from "node:util";
import { IMPORT_UNPACKED_BYTES, LIMITS, MINUTE, Refusal } from "@handtrail/domain";
import yauzl from "yauzl";
import { z } from "zod";
import { faultCode } from "../../db/faults";
import { exceedsGridLimit } from "./gridSize";
import type { Sheet } from "./sheet";

const PART_START = Buffer.from("PK\x03\x04");
const MOST_PARTS = 2000;
/** Each costs another reading of the workbook. */
const MOST_ZERO_FORMATS = 3;
const CONVERTER_HEAP_MB = 320;
// By the package's name, which finds it from the source and from the built bundle alike.
const CONVERTER = createRequire(import.meta.url).resolve(
  "@handtrail/backend/src/directory/import/workbookToCsv.mjs",
);
const sheetsSchema = z.array(z.object({ name: z.string().trim(), text: z.string() }));

const oversized = (): Refusal =>
  new Refusal(
    413,
    "too_large",
    "This workbook unpacks to more than can be read. Save only the sheet of employees, as CSV.",
  );
const damaged = (): Refusal =>
  new Refusal(
    422,
    "unreadable_file",
    "This file is damaged, or is not an Excel workbook. Open it, and save it as .xlsx or CSV.",
  );

export function isZip(file: Buffer): boolean {
  return file.subarray(0, PART_START.length).equals(PART_START);
}

async function listParts(zip: yauzl.ZipFile): Promise<yauzl.Entry[]> {
  if (zip.entryCount > MOST_PARTS) throw oversized();
  const parts: yauzl.Entry[] = [];
  for await (const part of zip.eachEntry()) parts.push(part);
  const unpacked = parts.reduce((sum, part) => sum + part.uncompressedSize, 0);
  if (unpacked > IMPORT_UNPACKED_BYTES) throw oversized();
  return parts.sort((a, b) => a.relativeOffsetOfLocalHeader - b.relativeOffsetOfLocalHeader);
}

/** A part's own header may leave a size out, as all zeros or all ones. */
function headerAgrees(header: yauzl.LocalFileHeader, part: yauzl.Entry): boolean {
  return (
    header.compressionMethod === part.compressionMethod &&
    [0, 0xffffffff, part.compressedSize].includes(header.compressedSize) &&
    [0, 0xffffffff, part.uncompressedSize].includes(header.uncompressedSize)
  );
}

/**
 * Proves that an archive holds just what its index says, and gives its styles. The converter goes
 * by the parts and not by the index, so a part that is unlisted or misdescribed is refused too.
 */
async function inspect(file: Buffer): Promise<string> {
  const zip = await yauzl.fromBufferPromise(file);
  let [styles, end] = ["", 0];
  for (const part of await listParts(zip)) {
    const header = await zip.readLocalFileHeaderPromise(part);
    const isNext = file.indexOf(PART_START, end) === part.relativeOffsetOfLocalHeader;
    if (!isNext || !headerAgrees(header, part)) throw damaged();
    end = header.fileDataStart + part.compressedSize;
    // This fails at the first byte beyond the size that the index gave.
    const content = await zip.openReadStreamPromise(part);
    if (part.fileName === "xl/styles.xml") styles = await text(content);
    else if (!part.fileName.startsWith("xl/worksheets/")) await finished(content.resume());
    else if (await exceedsGridLimit(content)) throw oversized();
  }
  if (file.includes(PART_START, end)) throw damaged();
  return styles;
}

/**
 * The reader never yields, and one stray cell in a far corner makes it fill in the whole grid.
 * So it runs as a process of its own, with a limit on its memory and its time.
 */
async function convert(file: Buffer, zeroFormats: string[]): Promise<string> {
  const converting = promisify(execFile)(
    process.execPath,
    [`--max-old-space-size=${CONVERTER_HEAP_MB}`, CONVERTER, ...zeroFormats],
    { env: {}, maxBuffer: 2 * LIMITS.importBytes, timeout: MINUTE },
  );
  // If it dies before it has read everything, its exit says so.
  converting.child.stdin?.on("error", () => undefined).end(file);
  try {
    return (await converting).stdout;
  } catch (error) {
    // An exit code means that it gave up; without one, it was stopped at a limit.
    throw Number(faultCode(error)) > 0 ? damaged() : oversized();
  }
}

export async function workbookSheets(file: Buffer): Promise<Sheet[]> {
  const styles = await inspect(file).catch((error: unknown) => {
    throw error instanceof Refusal ? error : damaged();
  });
  const zeroFormats = [...new Set(styles.match(/(?<=formatCode=")0{2,40}(?=")/g))];
  return sheetsSchema.parse(
    JSON.parse(await convert(file, zeroFormats.slice(0, MOST_ZERO_FORMATS))),
  );
}
