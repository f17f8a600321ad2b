import { found, type SyncReply } from "@handtrail/domain";
import DataLoader from "dataloader";
import type { Database } from "../db/database";
import { isOutage } from "../db/faults";
import { applyRequests, type WriteRequest, writing } from "./writePath";

const MAX_GROUP_SIZE = 32;
/** The longest that one request's lock wait delays the others in its group. */
const GROUP_LOCK_TIMEOUT = "100ms";

type GroupLoader = DataLoader<WriteRequest, SyncReply | null>;

const loadersByDatabase = new WeakMap<Database, Map<string, GroupLoader>>();

/** Returns null for each request if the group was not committed. */
async function commitGroup(
  db: Database,
  requests: readonly WriteRequest[],
): Promise<(SyncReply | null)[]> {
  if (requests.length === 1) return [null];
  try {
    return await db.transaction(async (tx) => {
      const [, replies] = await Promise.all([
        tx.rows(`SET LOCAL lock_timeout = '${GROUP_LOCK_TIMEOUT}'`),
        applyRequests(tx, requests),
      ]);
      return replies;
    });
  } catch (error) {
    if (isOutage(error)) throw error;
    return requests.map(() => null);
  }
}

function getGroupLoader(db: Database, companyId: string): GroupLoader {
  const loadersByCompany = loadersByDatabase.get(db) ?? new Map<string, GroupLoader>();
  let loader = loadersByCompany.get(companyId);
  if (!loader) {
    loader = new DataLoader((requests) => commitGroup(db, requests), {
      cache: false,
      maxBatchSize: MAX_GROUP_SIZE,
      batchScheduleFn: setImmediate,
    });
    loadersByDatabase.set(db, loadersByCompany.set(companyId, loader));
  }
  return loader;
}

/**
 * Applies a request and resolves after its commit.
 *
 * A company's requests that arrive in one turn of the event loop share a transaction, which takes
 * as many round trips for many actions as for one. If the group fails, each request runs in a
 * transaction of its own, so only the faulty request reports an error.
 */
export async function commitRequest(db: Database, request: WriteRequest): Promise<SyncReply> {
  const groupReply = await getGroupLoader(db, request.actor.companyId).load(request);
  if (groupReply) return groupReply;
  const [reply] = await writing(db, (tx) => applyRequests(tx, [request]));
  return found(reply, "reply");
}
