import {
  columnLetter,
  IMPORT_FIELD_NAMES,
  type ImportField,
  importFieldSchema,
} from "@handtrail/domain";
import { excerpt, meansActive } from "./cells";
import { meaningOf } from "./headings";

/** The field in each column, from left to right. */
export type ColumnFields = (ImportField | null)[];

export interface ColumnMatch {
  fields: ColumnFields;
  question?: string;
}

/** Beside "Surname" or "Vorname" alone, "Name" is the other half, unless it repeats that one. */
function withNamesSettled(fields: ColumnFields, examples: string[][]): ColumnFields {
  const whole = fields.indexOf("name");
  const halves: ColumnFields = fields.filter(
    (field) => field === "firstName" || field === "lastName",
  );
  const [half] = halves;
  if (whole < 0 || !half) return fields;
  const repeats = (cells: string[]): boolean =>
    !!cells[whole]?.includes(cells[fields.indexOf(half)] ?? "");
  if (halves.length === 2 || examples.filter(repeats).length > examples.length / 2)
    return fields.map((field) => (halves.includes(field) ? null : field));
  return fields.with(whole, half === "firstName" ? "lastName" : "firstName");
}

/** Gives each field to the column with the surest heading, and asks where two are as sure. */
export function matchColumns(headings: string[], examples: string[][]): ColumnMatch {
  const candidates = headings.flatMap((heading, column) => {
    const meaning = meaningOf(heading);
    // "Status" may as well hold "Full-time".
    const fits =
      meaning?.field !== "active" ||
      examples.some((cells) => meansActive(cells[column] ?? "") !== undefined);
    return meaning && fits ? [{ ...meaning, heading, column }] : [];
  });
  const fields: ColumnFields = headings.map(() => null);
  const questions: string[] = [];
  for (const field of importFieldSchema.options) {
    const [best, rival] = candidates
      .filter((candidate) => candidate.field === field)
      .sort((a, b) => a.doubt - b.doubt);
    if (best && rival?.doubt === best.doubt) {
      const both = [best, rival].map(
        ({ column, heading }) => `${columnLetter(column)} (“${excerpt(heading)}”)`,
      );
      questions.push(
        `Columns ${both.join(" and ")} could both be the ${IMPORT_FIELD_NAMES[field].toLowerCase()}. Choose one.`,
      );
    } else if (best) fields[best.column] = field;
  }
  return { fields: withNamesSettled(fields, examples), question: questions.join(" ") || undefined };
}

export function questionAboutNames(fields: ColumnFields): string | undefined {
  const has = (field: ImportField): boolean => fields.includes(field);
  if (has("name") ? !has("firstName") && !has("lastName") : has("firstName") && has("lastName"))
    return undefined;
  return "It is not clear where the names are. Choose one column as Name, or two as First name and Last name.";
}
