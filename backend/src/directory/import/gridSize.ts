import type { Readable } from "node:stream";

/** Excel's own limit. */
const MAX_ROW_NUMBER = 1_048_576;
/** At 8 bytes a cell, a larger grid cannot fit in the converter's heap. */
const MAX_GRID_CELLS = 40_000_000;
/** Characters rescanned with the next chunk, so that a tag split across chunks is still matched. */
const CHUNK_OVERLAP = 256;

const ROW_TAG = /<row r="(\d+)"/g;
const FILLED_CELL_TAG = /<c r="([A-Z]{1,3})(\d+)"[^>/]{0,100}><(?:v|is|f)\b/g;

/** "A" gives 1 and "AA" gives 27. */
function parseColumnNumber(letters: string): number {
  let columnNumber = 0;
  for (const letter of letters)
    columnNumber = columnNumber * 26 + letter.charCodeAt(0) - "A".charCodeAt(0) + 1;
  return columnNumber;
}

/**
 * Detects a worksheet that is small as XML but too large as a dense grid, such as one with a single
 * value in cell XFD1048576. The converter would run out of memory on it only after several seconds.
 */
export async function exceedsGridLimit(worksheetXml: Readable): Promise<boolean> {
  let rowCount = 0;
  let columnCount = 0;
  let xml = "";
  for await (const chunk of worksheetXml) {
    xml = xml.slice(-CHUNK_OVERLAP) + String(chunk);
    for (const [, rowNumber] of xml.matchAll(ROW_TAG)) {
      if (Number(rowNumber) > MAX_ROW_NUMBER) return true;
    }
    for (const [, columnLetters = "", rowNumber] of xml.matchAll(FILLED_CELL_TAG)) {
      rowCount = Math.max(rowCount, Number(rowNumber));
      columnCount = Math.max(columnCount, parseColumnNumber(columnLetters));
    }
  }
  return rowCount * columnCount > MAX_GRID_CELLS;
}
