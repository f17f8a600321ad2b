import { z } from "zod";
import { type Problem, problemSchema } from "../refusal";

export const outcomeSchema = z
  .object({
    /** The action's id. */
    id: z.string(),
    /** A fault is the server's own failure. It is not kept, and the action may be sent again. */
    result: z.enum(["applied", "conflict", "refused", "fault"]),
    /** The record that it landed on, or the one that it was refused as a duplicate of. */
    recordId: z.string().nullable(),
    /** The version that the phone's next action builds on, or null if that one must lose too. */
    basis: z.int().nullable(),
    /** It was there already, or done already, so nothing new came of it. */
    duplicate: z.boolean(),
    problem: problemSchema.nullable(),
  })
  .meta({ id: "Outcome" });
export type Outcome = z.infer<typeof outcomeSchema>;

export interface KeptOutcome extends Outcome {
  /** Enough of the action to notice its id being used again for another. */
  gist: string;
}

export function failedOutcome(id: string, result: "refused" | "fault", problem: Problem): Outcome {
  const twin = problem.details?.recordId;
  return {
    id,
    result,
    recordId: twin ? String(twin) : null,
    basis: null,
    duplicate: !!twin,
    problem,
  };
}
