import { pipeline } from "node:stream/promises";
import type { Response } from "express";
import Papa from "papaparse";
import { faultCode } from "../db/faults";

/** By heading: first text and numbers, then instants. */
export interface SheetColumns<Line> {
  cells: Record<string, (line: Line) => string | number | null>;
  times: Record<string, (line: Line) => string | null>;
}

interface SheetFile<Line> extends SheetColumns<Line> {
  name: string;
  timezone: string;
  madeAt: Date;
}

// A spreadsheet that expects semicolons or tabs starts a new cell at one, even inside our quotes.
const FORMULA_START = /(?<=^|[;\t\r\n])(?=[\s"]*[=+\-@＝＋－＠])/g;

const FIGURES = "[\\d .,:/-]*";
const MONTH = "(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]*";
// What a spreadsheet would round, strip of its zeros, or turn into a date.
const LOOKS_NUMERIC = new RegExp(
  `^(?=.*\\d)(?:[\\d.,]+e[+-]?\\d+|${FIGURES}(?:${MONTH}${FIGURES})?)$`,
  "i",
);
const SHOWN_AS_TYPED = /^[1-9]\d{0,10}$/;

/** An apostrophe in front makes a spreadsheet take a cell as text. Other text is left as it is. */
export function asText(text: string): string {
  const inert = text.replace(FORMULA_START, "'");
  return LOOKS_NUMERIC.test(inert) && !SHOWN_AS_TYPED.test(inert) ? `'${inert}` : inert;
}

/** Asks for the next batch only once the reader has taken the last, and stops when the reader leaves. */
export async function sendCsv<Line>(
  response: Response,
  { name, cells, times, timezone, madeAt }: SheetFile<Line>,
  batches: AsyncIterable<Line[]>,
): Promise<void> {
  // Swedish writes 2026-03-31 14:05:00, which a spreadsheet in any language reads as a time.
  const { format } = new Intl.DateTimeFormat("sv", {
    timeZone: timezone,
    dateStyle: "short",
    timeStyle: "medium",
  });
  const headings = [
    ...Object.keys(cells),
    ...Object.keys(times).map((time) => `${time} (${timezone})`),
  ];
  const rowOf = (line: Line): unknown[] => [
    ...Object.values(cells).map((cellOf) => {
      const cell = cellOf(line);
      return typeof cell === "string" ? asText(cell) : cell;
    }),
    ...Object.values(times).map((timeOf) => {
      const time = timeOf(line);
      return time && format(Date.parse(time));
    }),
  ];

  async function* text(): AsyncGenerator<string> {
    // Without the byte order mark, Excel reads UTF-8 as Windows-1252.
    yield `\ufeff${Papa.unparse([headings])}\r\n`;
    for await (const lines of batches)
      if (lines.length > 0) yield `${Papa.unparse(lines.map(rowOf))}\r\n`;
  }
  try {
    await pipeline(text, response.attachment(`${name}-${format(madeAt).slice(0, 10)}.csv`));
  } catch (error) {
    if (faultCode(error) !== "ERR_STREAM_PREMATURE_CLOSE") throw error;
  }
}
