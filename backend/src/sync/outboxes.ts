import { admitAction, failedOutcome, type SyncReply, type SyncRequest } from "@handtrail/domain";
import type { Caller } from "../auth/caller";
import type { Context } from "../context";
import { isOutage } from "../db/faults";
import { SERVER_FAULT } from "../http/errors";
import { outboxActor } from "./actor";
import { closeConflicts } from "./conflicts";
import { commitRequest } from "./groupCommit";

/** Takes in a batch from a phone's outbox. */
export async function receiveBatch(
  context: Context,
  caller: Caller,
  request: SyncRequest,
): Promise<SyncReply> {
  const actor = await outboxActor(context, caller, request);
  const { actions, settled } = request;
  if (settled) await closeConflicts(context.db, caller, settled);

  async function attempt(part: typeof actions): Promise<SyncReply | undefined> {
    try {
      return await commitRequest(context.db, { caller, actor, batch: part.map(admitAction) });
    } catch (error) {
      // An outage is no action's fault, and must not count towards parking one.
      if (isOutage(error)) throw error;
      context.log.error({ err: error, actions: part.length }, "batch failed");
      return undefined;
    }
  }

  const whole = await attempt(actions);
  if (whole) return whole;

  // One at a time, to find the action at fault and to keep those before it.
  const merged: SyncReply = { outcomes: [], packages: [], orders: [], masters: [] };
  for (const entry of actions) {
    const reply = await attempt([entry]);
    if (!reply)
      return {
        ...merged,
        outcomes: [...merged.outcomes, failedOutcome(entry.id, "fault", SERVER_FAULT)],
      };
    merged.outcomes.push(...reply.outcomes);
    merged.packages.push(...reply.packages);
    merged.orders.push(...reply.orders);
    merged.masters.push(...reply.masters);
  }
  return merged;
}
