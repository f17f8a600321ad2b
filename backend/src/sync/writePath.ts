import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import {
  type Action,
  type ActionType,
  decideBatch,
  Draft,
  found,
  type Outcome,
  type Parcel,
  Refusal,
  type SyncReply,
} from "@handtrail/domain";
import type { Caller } from "../auth/caller";
import type { Context } from "../context";
import type { Database, Sql } from "../db/database";
import { lostRace } from "../db/faults";
import { actorOf, type ServerActor } from "./actor";
import { StoredLedger } from "./storedLedger";

const RACE_TRIES = 5;

/** A transaction that starts over if it loses a race, so its work must touch only the database. */
export async function writing<T>(db: Database, work: (tx: Sql) => Promise<T>): Promise<T> {
  for (let tries = 1; ; tries++) {
    try {
      return await db.transaction(work);
    } catch (error) {
      if (!lostRace(error) || tries === RACE_TRIES) throw error;
    }
  }
}

const withoutChainHead = ({ chainHead, ...parcel }: Parcel & { chainHead?: string }): Parcel =>
  parcel;

/** One request's actions, with the user who is authorised for them. */
export interface WriteRequest {
  caller: Caller;
  actor: ServerActor;
  batch: (Action | Outcome)[];
}

/**
 * The one way in which parcels, orders and masters change. Effects and outcomes commit together.
 * Each request is decided under its own actor, on the result of the requests before it.
 */
export async function applyRequests(
  tx: Sql,
  requests: readonly WriteRequest[],
): Promise<SyncReply[]> {
  const { companyId, keys } = found(requests[0], "request").actor;
  const ledger = new StoredLedger(tx, companyId);
  for (const { caller, actor } of requests) {
    assert.equal(actor.companyId, companyId, "All requests must have the same companyId.");
    ledger.sites.fetched.put(caller.site);
  }
  const { replies, allWrites } = await ledger.settle((view) => {
    const allWrites = new Draft(view);
    const replies = requests.map(({ batch, actor }) => {
      const { reply, writes } = decideBatch(batch, allWrites, actor);
      allWrites.absorb(writes);
      return reply;
    });
    return { replies, allWrites };
  });
  await ledger.save(allWrites, keys);
  return replies.map((reply) => ({ ...reply, packages: reply.packages.map(withoutChainHead) }));
}

/** An action, less what the server can fill in when it is done here and now. */
export type Deed<T extends ActionType = ActionType> = Pick<
  Action<T>,
  "type" | "recordId" | "payload"
> &
  Partial<Action<T>>;

export interface Applied extends SyncReply {
  outcome: Outcome;
}

export function buildSingleRequest<T extends ActionType>(
  caller: Caller,
  actor: ServerActor,
  deed: Deed<T>,
): WriteRequest {
  const {
    id = randomUUID(),
    at = actor.now,
    siteId = caller.site.id,
    revision = caller.company.revision,
  } = deed;
  return { caller, actor, batch: [{ ...deed, id, at, siteId, revision }] };
}

/** A batch of one. A conflict or a refusal comes back as its outcome, for the caller to commit. */
export async function applyOne<T extends ActionType>(
  tx: Sql,
  caller: Caller,
  actor: ServerActor,
  deed: Deed<T>,
): Promise<Applied> {
  const [reply] = await applyRequests(tx, [buildSingleRequest(caller, actor, deed)]);
  const outcome = reply?.outcomes[0];
  if (!outcome) throw new Error("An action was left without an outcome.");
  return { ...reply, outcome };
}

/** Does one action as part of a larger transaction. Anything but success is thrown. */
export async function perform<T extends ActionType>(
  context: Pick<Context, "clock" | "keys">,
  tx: Sql,
  caller: Caller,
  deed: Deed<T>,
): Promise<Applied> {
  const applied = await applyOne(tx, caller, actorOf(context, caller), deed);
  if (applied.outcome.problem) throw Refusal.of(applied.outcome.problem);
  return applied;
}
