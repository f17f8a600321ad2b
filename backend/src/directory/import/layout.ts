import {
  IMPORT_COLUMNS,
  type ImportChoices,
  type ImportColumn,
  refuse,
  refuseField,
} from "@handtrail/domain";
import { cellText, excerpt } from "./cells";
import { matchColumns, questionAboutNames } from "./columns";
import { meaningOf } from "./headings";
import { openingRows, type Sheet, type SheetRow } from "./sheet";

/** Where in a file the people are, and what each column holds. */
export interface Layout {
  sheet: Sheet;
  /** Of all that hold anything. */
  sheetNames: string[];
  /** Several sheets list people, and none was chosen. */
  sheetInDoubt: boolean;
  delimiter: string;
  header?: SheetRow;
  columns: ImportColumn[];
  question?: string;
}

interface Opening extends Pick<Layout, "sheet" | "delimiter" | "header"> {
  rows: SheetRow[];
  /** How many fields the header names. */
  known: number;
}

const DELIMITERS = [",", ";", "\t", "|"];
const MOST_SHEETS = 100;

/** The first of those that score highest. */
const best = <T>(items: T[], score: (item: T) => number): T | undefined =>
  items.map((item) => ({ item, score: score(item) })).sort((a, b) => b.score - a.score)[0]?.item;

const filledCells = ({ cells }: SheetRow): number => cells.filter((cell) => cell.trim()).length;
const holdsEmail = ({ cells }: SheetRow): boolean => cells.some((cell) => /\w@\w/.test(cell));
const usualWidth = (rows: SheetRow[]): number =>
  rows.map(filledCells).sort((a, b) => a - b)[rows.length >> 1] ?? 0;

/** One known word may be a title's or a department's, so alone only "Name" makes a header. */
function knownHeadings(row: SheetRow): number {
  const fields = new Set(
    row.cells.slice(0, IMPORT_COLUMNS).flatMap((cell) => meaningOf(cell)?.field ?? []),
  );
  return !holdsEmail(row) && (fields.size > 1 || fields.has("name")) ? fields.size : 0;
}

function openWith(sheet: Sheet, delimiter: string): Opening {
  const rows = openingRows(sheet, delimiter);
  const headed = best(rows, (row) => knownHeadings(row) + Number(filledCells(row) > 1) / 2);
  const known = headed ? knownHeadings(headed) : 0;
  if (known > 0) return { sheet, delimiter, rows, known, header: headed };
  const width = usualWidth(rows);
  const first = rows.find((row) => filledCells(row) >= width);
  return { sheet, delimiter, rows, known, header: first && !holdsEmail(first) ? first : undefined };
}

/** The delimiter is the one that brings out the headings, since a title above them has none. */
function open(sheet: Sheet): Opening[] {
  const tries = (sheet.name === null ? DELIMITERS : [","]).map((delimiter) =>
    openWith(sheet, delimiter),
  );
  const opening = best(tries, ({ known, rows }) => known * IMPORT_COLUMNS + usualWidth(rows));
  return opening?.rows.length ? [opening] : [];
}

function headerAt({ rows, header }: Opening, line: number | undefined): SheetRow | undefined {
  if (line === undefined) return header;
  if (line === 0) return undefined;
  return (
    rows.find((row) => row.line === line) ??
    refuseField("headerLine", `Row ${line} is empty, or too far down to hold the headings.`)
  );
}

function readColumns(
  rows: SheetRow[],
  header: SheetRow | undefined,
  chosen: ImportChoices["columns"],
): Pick<Layout, "columns" | "question"> {
  const body = rows.filter(({ line }) => line > (header?.line ?? 0));
  const width = Math.max(...(header ? [header] : body).map(({ cells }) => cells.length));
  const examples = body.map(({ cells }) => cells.slice(0, IMPORT_COLUMNS).map(cellText));
  const headings = Array.from({ length: Math.min(width, IMPORT_COLUMNS) }, (_, column) =>
    cellText(header?.cells[column] ?? ""),
  );
  if (header?.cells.slice(IMPORT_COLUMNS).some(cellText))
    refuse("too_many_columns", `A file can have at most ${IMPORT_COLUMNS} columns.`);
  if (chosen?.slice(headings.length).some(Boolean))
    refuseField("columns", "More columns were chosen than the file has.");

  const { fields, question } = chosen
    ? { fields: chosen, question: undefined }
    : matchColumns(headings, examples);
  const columns = headings.map((heading, column) => ({
    heading: excerpt(heading),
    example: excerpt(examples.find((cells) => cells[column])?.[column] ?? ""),
    field: fields[column] ?? null,
  }));
  return { columns, question: question ?? questionAboutNames(fields) };
}

export function findLayout(sheets: Sheet[], choices: ImportChoices): Layout {
  if (sheets.length > MOST_SHEETS)
    refuse("too_many_sheets", `A workbook can have at most ${MOST_SHEETS} sheets.`);
  const openings = sheets.flatMap(open);
  const likeliest =
    best(openings, ({ known }) => known) ?? refuse("empty_file", "This file is empty.");
  const opening = choices.sheet
    ? (openings.find(({ sheet }) => sheet.name === choices.sheet) ??
      refuseField("sheet", "The file has no sheet of that name with anything in it."))
    : likeliest;
  const lists = openings.filter(({ known }) => known >= Math.min(2, likeliest.known));
  const sheetInDoubt = !choices.sheet && lists.length > 1;
  const header = headerAt(opening, choices.headerLine);
  const { columns, question } = readColumns(opening.rows, header, choices.columns);
  return {
    sheet: opening.sheet,
    sheetNames: openings.flatMap(({ sheet }) => sheet.name ?? []),
    sheetInDoubt,
    delimiter: opening.delimiter,
    header,
    columns,
    question: sheetInDoubt
      ? `More than one sheet could list the employees: ${lists.map(({ sheet }) => `“${sheet.name}”`).join(", ")}. Choose one.`
      : question,
  };
}
