import { isUtf8 } from "node:buffer";
import { Readable } from "node:stream";
import { setImmediate as breathe } from "node:timers/promises";
import { refuse } from "@handtrail/domain";
import { decodeBuffer } from "encoding-sniffer";
import Papa from "papaparse";
import { isZip, workbookSheets } from "./workbook";

/** A table as CSV. Only a workbook's have names. */
export interface Sheet {
  name: string | null;
  text: string;
}

export interface SheetRow {
  /** As a spreadsheet numbers it: empty rows count, and a line break inside a cell does not. */
  line: number;
  cells: string[];
}

/** So many characters are read at a stretch, and then other requests get their turn. */
const STRETCH = 64 * 1024;
const OPENING_ROWS = 50;
const OLD_OFFICE_FILE = "d0cf11e0";

export async function sheetsIn(file: Buffer): Promise<Sheet[]> {
  if (isZip(file)) return workbookSheets(file);
  if (file.toString("hex", 0, 4) === OLD_OFFICE_FILE)
    refuse(
      "unreadable_file",
      "This is an old .xls workbook, or one with a password. Save it as .xlsx or CSV, without a password.",
    );
  const text = decodeBuffer(file, { userEncoding: isUtf8(file) ? "utf-8" : "windows-1252" });
  if (text.includes("\0"))
    refuse(
      "unreadable_file",
      "This file holds NUL characters, so it is neither a workbook nor text in a known encoding. Save it as .xlsx or CSV UTF-8.",
    );
  return [{ name: null, text }];
}

const withPlainLineEnds = (text: string): string => text.replace(/\r\n?/g, "\n");
const holdsAnything = (cells: string[]): boolean => cells.some((cell) => /[^\s\p{C}]/u.test(cell));

/** The first rows that hold anything, among which are the headings. */
export function openingRows({ text }: Sheet, delimiter: string): SheetRow[] {
  return Papa.parse<string[]>(withPlainLineEnds(text.slice(0, STRETCH)), {
    delimiter,
    newline: "\n",
    preview: 20 * OPENING_ROWS,
  })
    .data.map((cells, index) => ({ line: index + 1, cells }))
    .filter(({ cells }) => holdsAnything(cells))
    .slice(0, OPENING_ROWS);
}

async function* stretchesOf(text: string): AsyncGenerator<string> {
  for (let start = 0, end; start < text.length; start = end) {
    end = start + STRETCH + Number(text[start + STRETCH] === "\n");
    yield withPlainLineEnds(text.slice(start, end));
    await breathe();
  }
}

function refuseOpenQuote(line: number): never {
  refuse(
    "unreadable_file",
    `Row ${line} has a quotation mark that is not closed at the end of its cell, or is far too long.`,
  );
}

/** Visits every row that holds anything, and keeps none. What `visit` throws ends the reading. */
export function eachRow(
  { text }: Sheet,
  delimiter: string,
  visit: (row: SheetRow) => void,
): Promise<void> {
  let [line, stretchesInRow] = [0, 0];
  return new Promise((resolve, reject) => {
    Papa.parse<string[]>(Readable.from(stretchesOf(text)), {
      delimiter,
      newline: "\n",
      chunk({ data, errors }) {
        // An unfinished row is parsed again with each stretch, so it cannot be let grow.
        stretchesInRow = data.length === 0 ? stretchesInRow + 1 : 0;
        if (stretchesInRow > 2) refuseOpenQuote(line + 1);
        const misquoted = new Set(errors.map(({ row }) => row));
        for (const [index, cells] of data.entries()) {
          line++;
          if (misquoted.has(index)) refuseOpenQuote(line);
          if (holdsAnything(cells)) visit({ line, cells });
        }
      },
      complete: () => resolve(),
      error: reject,
    });
  });
}
