import { z } from "zod";
import { textField } from "../fields";
import { countOf } from "../words";

export const IMPORT_COLUMNS = 500;
/** What a workbook may unpack to. */
export const IMPORT_UNPACKED_BYTES = 100 * 2 ** 20;

export const importFieldSchema = z.enum([
  "name",
  "firstName",
  "lastName",
  "staffNo",
  "email",
  "department",
  "desk",
  "active",
]);
export type ImportField = z.infer<typeof importFieldSchema>;

export const IMPORT_FIELD_NAMES: Record<ImportField, string> = {
  name: "Name",
  firstName: "First name",
  lastName: "Last name",
  staffNo: "Staff number",
  email: "Email",
  department: "Department",
  desk: "Desk",
  active: "Status",
};

const columnsField = textField(2000)
  .transform((list) => list.split(",").map((field) => field.trim()))
  .transform((fields) => fields.map((field) => (field === "" || field === "-" ? null : field)))
  .pipe(z.array(importFieldSchema.nullable()).max(IMPORT_COLUMNS))
  .refine(
    (fields) => fields.every((field, index) => !field || fields.indexOf(field) === index),
    "Choose each field for one column only.",
  );

export const importQuerySchema = z.object({
  dryRun: z.stringbool().default(false).describe("Report what would happen, and change nothing."),
  deactivateMissing: z
    .stringbool()
    .default(false)
    .describe("The file lists everyone: deactivate those who are not in it."),
  sheet: textField(200).optional().describe("The name of a workbook's sheet."),
  headerLine: z.coerce
    .number()
    .int()
    .min(0)
    .optional()
    .describe("The row that holds the headings, or 0 if there are none."),
  columns: columnsField
    .optional()
    .describe("Each column's field from left to right, with - to leave one out: staffNo,-,name"),
});
export type ImportQuery = z.infer<typeof importQuerySchema>;

/** What the admin settled about a file, in place of what would be read from its headings. */
export type ImportChoices = Pick<ImportQuery, "sheet" | "headerLine" | "columns">;

/** "missing" is an active employee whom the file does not list. */
export const importVerdictSchema = z.enum(["new", "changed", "unchanged", "faulty", "missing"]);
export type ImportVerdict = z.infer<typeof importVerdictSchema>;

const importRowSchema = z.object({
  verdict: importVerdictSchema,
  /** As a spreadsheet numbers its rows. */
  line: z.int().nullable(),
  name: z.string(),
  /** The cause of a fault, what changes, or else the person's particulars. */
  detail: z.string(),
});
export type ImportRow = z.infer<typeof importRowSchema>;

const importColumnSchema = z.object({
  heading: z.string(),
  example: z.string(),
  field: importFieldSchema.nullable(),
});
export type ImportColumn = z.infer<typeof importColumnSchema>;

export const importReportSchema = z
  .object({
    /** Of a workbook: the sheets that hold anything, and the one that was read. */
    sheets: z.array(z.string()),
    sheet: z.string().nullable(),
    headerLine: z.int(),
    columns: z.array(importColumnSchema),
    /** What has to be settled before any row can be read. */
    question: z.string().nullable(),
    /** Rows that were left out as titles, repeated headings or totals. */
    skippedLines: z.array(z.int()),
    counts: z.record(importVerdictSchema, z.int()),
    /** The first 200 of each verdict. */
    rows: z.array(importRowSchema),
  })
  .meta({ id: "ImportReport" });
export type ImportReport = z.infer<typeof importReportSchema>;

/** Both are 0 while no import is saving. */
export const importProgressSchema = z.object({ saved: z.int(), total: z.int() });
export type ImportProgress = z.infer<typeof importProgressSchema>;

/** A column as a spreadsheet names it: 0 is A, 26 is AA. */
export function columnLetter(index: number): string {
  const before = index < 26 ? "" : columnLetter(Math.floor(index / 26) - 1);
  return before + String.fromCharCode(65 + (index % 26));
}

/** "5,000 added, 12 changed, 3 deactivated". */
export function importTally(counts: ImportReport["counts"], deactivateMissing: boolean): string {
  const tally = {
    added: counts.new,
    changed: counts.changed,
    deactivated: deactivateMissing ? counts.missing : 0,
  };
  const parts = Object.entries(tally)
    .filter(([, count]) => count > 0)
    .map(([verb, count]) => countOf(count, verb, verb));
  return parts.join(", ") || "nothing changed";
}
