import type { z } from "zod";

/** Stored JSON, or undefined if it is missing, torn, or not of this shape. */
export function readStored<T>(
  schema: z.ZodType<T>,
  text: string | null | undefined,
): T | undefined {
  try {
    return schema.parse(JSON.parse(text ?? ""));
  } catch {
    return undefined;
  }
}
