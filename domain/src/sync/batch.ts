import { type Action, isServerMade, kindOf, parseAction } from "../actions/action";
import type { Actor } from "../actions/actor";
import { decideAll } from "../actions/decide";
import { failedOutcome, type Outcome } from "../actions/outcome";
import { moduleSchema, workModules } from "../company/access";
import { Draft, type LedgerView } from "../ledger/ledger";
import { Refusal, refuse } from "../refusal";
import type { Records, SyncReply, SyncRequest } from "./wire";

export function requireClientMade({ type }: Pick<Action, "type">): void {
  if (isServerMade(type))
    refuse("own_call", "This step has a call of its own, and cannot be sent as an event.");
}

/** Reads one action of a batch. One that makes no sense is refused, and the rest go on. */
export function admitAction(sent: SyncRequest["actions"][number]): Action | Outcome {
  try {
    const action = parseAction(sent);
    requireClientMade(action);
    return action;
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    return failedOutcome(sent.id, "refused", error.problem);
  }
}

/** What the actions wrote or landed on. A repeated batch thus brings its records again. */
function recordsTouched(
  actions: Action[],
  outcomes: Outcome[],
  writes: Draft,
  actor: Actor,
): Records {
  const touched = new Draft(writes);
  touched.absorb(writes);
  actions.forEach((action, index) => {
    const id = outcomes[index]?.recordId;
    if (!id) return;
    const kind = kindOf(action.type);
    const parcel = kind === "packages" && writes.packages.get(id);
    const order = kind === "orders" && writes.orders.get(id);
    const master = kind === "masters" && writes.masters.get(id);
    if (parcel) touched.packages.put(parcel);
    if (master) touched.masters.put(master);
    if (order) {
      touched.orders.put(order);
      for (const part of writes.packages.where("orderId", id)) touched.packages.put(part);
    }
  });
  const mine = workModules({ role: actor.role, subscribed: moduleSchema.options });
  return {
    packages: touched.packages
      .own()
      .filter(({ id, module }) => mine.includes(module) || writes.packages.holds(id)),
    orders: mine.includes("click_collect") ? touched.orders.own() : [],
    masters: mine.includes("crossdock") ? touched.masters.own() : [],
  };
}

/** Decides a batch, in which actions that were not admitted stand as their outcomes. */
export function decideBatch(
  batch: (Action | Outcome)[],
  ledger: LedgerView,
  actor: Actor,
): { reply: SyncReply; writes: Draft } {
  const actions = batch.filter((entry) => "type" in entry);
  const { outcomes, writes } = decideAll(actions, ledger, actor);
  const records = recordsTouched(actions, outcomes, writes, actor);
  const inOrder = batch.flatMap((entry) => ("type" in entry ? outcomes.splice(0, 1) : [entry]));
  return { reply: { outcomes: inOrder, ...records }, writes };
}
