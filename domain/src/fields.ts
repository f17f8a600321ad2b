import { z } from "zod";
import { LIMITS } from "./limits";

// PostgreSQL stores neither NUL nor half of a surrogate pair.
const UNSTORABLE = /[\0\ud800-\udfff]/u;

export const idField = z.guid("This is not a valid id.").toLowerCase();
/** Always in UTC with milliseconds, since times are compared and hashed as text. */
export const instantField = z.iso
  .datetime({ offset: true, abort: true })
  .overwrite((time) => new Date(Date.parse(time) || 0).toISOString())
  .regex(/^(?!0000)\d{4}-/, "This time is out of range.");

export function textField(max: number): z.ZodString {
  return z
    .string("Enter some text.")
    .trim()
    .max(max, `Use at most ${max.toLocaleString("en")} characters.`)
    .refine((text) => !UNSTORABLE.test(text), "This holds a character that cannot be stored.");
}

/** One line of text: pasted line breaks and runs of spaces become one space. */
export function lineField(max: number): z.ZodString {
  return textField(max).overwrite((text) => text.replace(/\s+/g, " ").normalize());
}

const blankToNull = (value: unknown): unknown =>
  typeof value === "string" && value.trim() === "" ? null : value;

/** An empty form field means "none" (null); a missing one means "unchanged" (undefined). */
export function optionalField<S extends z.ZodType>(
  schema: S,
): z.ZodOptional<z.ZodType<z.output<S> | null>> {
  return z.preprocess(blankToNull, schema.nullable()).optional();
}

/** A number as JSON sends it, or as a keypad types it, with either decimal mark. */
export function numberField(schema: z.ZodNumber): z.ZodType<number> {
  return z.preprocess(
    (value) =>
      typeof value === "string" && /^\s*(\d+[.,]?\d*|[.,]\d+)\s*$/.test(value)
        ? Number(value.replace(",", "."))
        : value,
    schema,
  );
}

export const nameField = lineField(120).min(1, "Enter a name.");
export const noteField = optionalField(textField(LIMITS.noteCharacters));
export const reasonField = textField(LIMITS.noteCharacters).min(1, "Say why.");
export const emailField = z
  .string("Enter an email address.")
  .trim()
  .toLowerCase()
  .max(254, "This email address is too long.")
  .check(z.email("Enter an email address such as name@example.com."));
export const versionField = z.int32("Send the record's version number.").min(1);

export const pageQuerySchema = z.object({
  cursor: textField(2000).optional(),
  limit: z.coerce
    .number()
    .int()
    .min(1)
    .max(LIMITS.pageRows, `A page holds at most ${LIMITS.pageRows} rows.`)
    .default(50),
});

export const searchQuerySchema = pageQuerySchema.extend({ query: textField(2000).optional() });

export interface Page<T> {
  items: T[];
  next: string | null;
}

export function pageOf<T>(item: z.ZodType<T>): z.ZodType<Page<T>> {
  return z.object({ items: z.array(item), next: z.string().nullable() });
}
