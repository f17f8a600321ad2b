import { Draft, type LedgerView } from "../ledger/ledger";
import { masterRules } from "../masters/rules";
import { orderRules } from "../orders/rules";
import { parcelRules } from "../packages/rules";
import { Refusal, refuse } from "../refusal";
import type { Action, ActionType } from "./action";
import type { Actor } from "./actor";
import { failedOutcome, type Outcome } from "./outcome";
import type { Rules } from "./rule";
import { Step } from "./step";

const RULES: Rules = { ...parcelRules, ...orderRules, ...masterRules };

export const FOLLOWS_REFUSAL = "An earlier step on this record was not accepted.";

function gistOf({ type, recordId, payload }: Action): string {
  const number =
    ("orderNo" in payload && payload.orderNo) || ("trackingNo" in payload && payload.trackingNo);
  return `${type} ${recordId.slice(-8)} ${number || ""}`;
}

function basisOf(action: Action, ledger: LedgerView): number | null {
  if (!action.after) return action.version ?? null;
  const earlier = ledger.outcomes.get(action.after);
  if (!earlier || earlier.result === "refused") refuse("follows_refusal", FOLLOWS_REFUSAL);
  return earlier.basis;
}

function applyRule<T extends ActionType>(action: Action<T>, draft: Draft, actor: Actor): Outcome {
  const step = new Step(draft, actor, action, basisOf(action, draft));
  const verdict = RULES[action.type](step, action.payload);
  return {
    id: action.id,
    result: "applied",
    recordId: step.recordId,
    duplicate: false,
    problem: null,
    ...verdict,
  };
}

export interface Decision {
  outcome: Outcome;
  /** The records, events and kept outcome that the action leads to. */
  writes: Draft;
}

/**
 * Decides what an action does. It reads the ledger and changes nothing, so a phone can run it to
 * show the result at once, and the server can run it inside a transaction.
 */
export function decide(action: Action, ledger: LedgerView, actor: Actor): Decision {
  const gist = gistOf(action);
  const kept = ledger.outcomes.get(action.id);
  let writes = new Draft(ledger);
  if (kept) {
    const { gist: keptGist, ...outcome } = kept;
    const reused = {
      status: 422,
      code: "id_reused",
      message: "This Idempotency-Key was used for another action.",
    };
    return {
      outcome: keptGist === gist ? outcome : failedOutcome(action.id, "refused", reused),
      writes,
    };
  }
  let outcome: Outcome;
  try {
    outcome = applyRule(action, writes, actor);
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    outcome = failedOutcome(action.id, "refused", error.problem);
    writes = new Draft(ledger);
  }
  writes.outcomes.put({ ...outcome, gist });
  return { outcome, writes };
}

/** Decides actions in order, each on the result of those before it. */
export function decideAll(
  actions: Action[],
  ledger: LedgerView,
  actor: Actor,
): { outcomes: Outcome[]; writes: Draft } {
  const writes = new Draft(ledger);
  const outcomes = actions.map((action) => {
    const decision = decide(action, writes, actor);
    writes.absorb(decision.writes);
    return decision.outcome;
  });
  return { outcomes, writes };
}
