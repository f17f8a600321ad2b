import { refuse } from "../refusal";
import type { ActionType, Payload } from "./action";
import type { Outcome } from "./outcome";
import type { Step } from "./step";

/** What a rule says of an action that it did not refuse. Unless it says otherwise, it applied. */
export type Verdict = Pick<Outcome, "basis"> & Partial<Outcome>;

export type Rules = { [T in ActionType]: (step: Step, payload: Payload<T>) => Verdict };

export function refuseNumberReuse(): never {
  refuse("number_in_use", "Another parcel with this number is still open. Close that one first.");
}

/** Two phones made the same record: the second's later actions land on the first, from version 1. */
export function aliasOf(step: Step, first: { id: string }): Verdict {
  // The action reuses a number, and the preceding action that closed `first` was not applied.
  if (step.action.after && step.basis === null) refuseNumberReuse();
  step.alias(step.action.recordId, first.id);
  return { basis: 1, recordId: first.id, duplicate: true };
}
