import { z } from "zod";

/** The API's one error body. `details` maps a field to what is wrong with it. */
export const problemSchema = z
  .object({
    status: z.int(),
    code: z.string(),
    message: z.string(),
    details: z.record(z.string(), z.union([z.string(), z.number()])).optional(),
  })
  .meta({ id: "Problem" });
export type Problem = z.infer<typeof problemSchema>;

/** A "no" with its reason, worded for the person who asked. */
export class Refusal extends Error {
  readonly problem: Problem;

  constructor(status: number, code: string, message: string, details?: Problem["details"]) {
    super(message);
    this.problem = { status, code, message, ...(details && { details }) };
  }

  static of({ status, code, message, details }: Problem): Refusal {
    return new Refusal(status, code, message, details);
  }
}

/** The request was well formed, but a rule of the trade forbids it. */
export function refuse(code: string, message: string, details?: Problem["details"]): never {
  throw new Refusal(422, code, message, details);
}

export function refuseField(field: string, message: string): never {
  throw new Refusal(400, "invalid_input", message, { [field]: message });
}

export function found<T>(value: T | null | undefined, what: string): T {
  if (value == null) throw new Refusal(404, "not_found", `That ${what} was not found.`);
  return value;
}

/** Parses input, or refuses it with a message for each faulty field. */
export function parseInput<S extends z.ZodType>(schema: S, input: unknown): z.output<S> {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const faults = result.error.issues
    .slice(0, 10)
    .map(({ path, message }) => [path.map(String).join(".") || "body", message] as const);
  const summary = faults.map(([field, message]) => `${field}: ${message}`).join(" ");
  throw new Refusal(400, "invalid_input", summary, Object.fromEntries(faults.reverse()));
}
