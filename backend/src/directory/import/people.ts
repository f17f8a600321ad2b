import {
  countOf,
  type EmployeeInput,
  employeeInputSchema,
  IMPORT_FIELD_NAMES,
  type ImportField,
  importFieldSchema,
  LIMITS,
  Refusal,
  refuse,
} from "@handtrail/domain";
import {
  bareEmail,
  bareNumber,
  cellText,
  damageTo,
  excerpt,
  meansActive,
  meansNone,
} from "./cells";
import type { Layout } from "./layout";
import { eachRow, type SheetRow } from "./sheet";

/** A row of the file. What it does not say is undefined, and leaves a stored value alone. */
export interface Person extends EmployeeInput {
  line: number;
  fault?: string;
}

type Values = Partial<Record<ImportField, string>>;

const REPORT_LINE =
  /^((grand |sub)?totals?|sum(me)?|gesamt|(head)?count)\b( \p{L}+:|[^\p{L}]*$|:? \d| (employees|staff|people|rows|records)\b)|^(generated|exported|printed|created|end of|report|confidential)\b|^page \d|^(source|notes?):|^\(?[\d,.]+ (employees|people|rows|records)\b|^[#*] /iu;

/** What a report prints between and under its rows: the headings again, a rule, a total, a date. */
function isFurniture(cells: string[], headings: string[] | undefined): boolean {
  if (headings?.every((heading, column) => heading === (cells[column] ?? ""))) return true;
  const [first = "", ...rest] = cells.filter(Boolean);
  return (
    (REPORT_LINE.test(first) || !/[\p{L}\d]/u.test(cells.join(""))) && !/\p{L}/u.test(rest.join(""))
  );
}

function personFrom(line: number, values: Values): Person {
  const given = (field: ImportField): string | undefined => {
    const text = values[field];
    return text && meansNone(text) ? "" : text;
  };
  const name = values.name ?? `${values.firstName ?? ""} ${values.lastName ?? ""}`.trim();
  const faulty = (field: ImportField, cause: string): Person => {
    const text = field === "name" ? name : values[field];
    const fault = text
      ? `${IMPORT_FIELD_NAMES[field]} “${excerpt(text)}”: ${cause}`
      : "The name is missing.";
    return { line, name: excerpt(name), fault };
  };

  const [email, status] = [given("email"), given("active")];
  const input = {
    name,
    department: given("department"),
    desk: given("desk"),
    // An empty cell never takes away what the next import would find the person by.
    email: email ? bareEmail(email) : undefined,
    staffNo: bareNumber(given("staffNo") ?? "") || undefined,
    active: status ? meansActive(status) : undefined,
  };
  if (!/\p{L}/u.test(name)) return faulty("name", "A name needs a letter.");
  if (status && input.active === undefined) return faulty("active", "Write Active or Inactive.");
  for (const field of ["name", "staffNo", "department", "desk"] as const) {
    const damage = damageTo(input[field] ?? "");
    if (damage) return faulty(field, damage);
  }
  const { data, error } = employeeInputSchema.safeParse(input);
  if (data) return { line, ...data };
  const [issue] = error.issues;
  return faulty(importFieldSchema.parse(issue?.path[0]), issue?.message ?? "");
}

function readPerson({ line, cells }: SheetRow, { columns, delimiter }: Layout): Person {
  const values: Values = {};
  for (const [column, { field }] of columns.entries()) if (field) values[field] = cells[column];
  const person = personFrom(line, values);
  if (!cells.slice(columns.length).some(Boolean)) return person;
  const fault = `The row has more cells than there are headings. Put a value that holds “${delimiter}” in quotation marks.`;
  return { line, name: person.name, fault };
}

export async function readPeople(
  layout: Layout,
): Promise<{ people: Person[]; skippedLines: number[] }> {
  const { sheet, delimiter, header } = layout;
  const headings = header?.cells.map(cellText);
  const people: Person[] = [];
  const skippedLines: number[] = [];
  await eachRow(sheet, delimiter, (row) => {
    const { line } = row;
    if (line === header?.line) return;
    const cells = row.cells.map((cell) => cell && cellText(cell));
    if (line < (header?.line ?? 0) || isFurniture(cells, headings)) skippedLines.push(line);
    else people.push(readPerson({ line, cells }, layout));
    if (Math.max(people.length, skippedLines.length) > LIMITS.importRows)
      throw new Refusal(
        413,
        "too_large",
        `A file can have at most ${countOf(LIMITS.importRows, "row")}. Split it into several.`,
      );
  });
  if (people.length === 0) refuse("empty_file", "This file lists nobody under its headings.");
  return { people, skippedLines };
}
