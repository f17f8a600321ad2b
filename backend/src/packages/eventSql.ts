import {
  type EventDetails,
  eventOf,
  type EventSkeleton,
  type ParcelEvent,
  typedWordsOf,
} from "@handtrail/domain";
import { type ChainLink, type EventPlace, voucherFor } from "../custody/chain";
import { bulkWriter, type Columns, selectList } from "../db/columns";
import { hideFromPlanner, prepared, type Sql } from "../db/database";
import type { Keyring } from "../secrets";

const COLUMNS: Columns<EventSkeleton> = {
  packageId: "uuid",
  seq: "integer",
  actionId: "uuid",
  type: "text",
  applied: "boolean",
  userId: "uuid",
  handedInBy: "uuid",
  siteId: "uuid",
  statusBefore: "text",
  statusAfter: "text",
  recipientEmployeeId: "uuid",
  fromLocationId: "uuid",
  toLocationId: "uuid",
  masterId: "uuid",
  at: "timestamptz",
  recordedAt: "timestamptz",
  clockSuspect: "boolean",
  facts: "jsonb",
};
export const SKELETON_FIELDS = selectList("events", COLUMNS);

const insertEvents = bulkWriter<EventSkeleton & { hash: string; voucher: string }>(
  "events",
  { ...COLUMNS, hash: "bytea", voucher: "bytea" },
  "insert",
);
const insertDetails = bulkWriter<
  EventPlace & Pick<ChainLink, "seed" | "details"> & { typedWords: string | null }
>(
  "event_details",
  { packageId: "uuid", seq: "integer", seed: "bytea", details: "jsonb", typedWords: "text" },
  "insert",
);

export async function appendEvents(
  tx: Sql,
  companyId: string,
  links: ChainLink[],
  keys: Keyring,
): Promise<void> {
  const rows = links.map(({ skeleton, details, seed, hash }) => ({
    details,
    seed,
    hash,
    voucher: voucherFor(keys, skeleton, hash),
    typedWords: typedWordsOf(skeleton.type, details),
    // Last, because V8 is several times slower at adding properties after a spread.
    ...skeleton,
  }));
  await Promise.all([insertEvents(tx, companyId, rows), insertDetails(tx, companyId, rows)]);
}

const EVENTS = prepared(`
  SELECT ${SKELETON_FIELDS}, details, erased_digests IS NOT NULL AS erased
  FROM events LEFT JOIN event_details USING (company_id, package_id, seq)
  WHERE company_id = $1 AND package_id = ANY(${hideFromPlanner("$2", "uuid[]")})
  ORDER BY package_id, seq`);

export async function eventsOf(
  sql: Sql,
  companyId: string,
  packageIds: string[],
): Promise<ParcelEvent[]> {
  const rows = await sql.rows<EventSkeleton & { details: EventDetails; erased: boolean }>(EVENTS, [
    companyId,
    packageIds,
  ]);
  return rows.map(({ details, erased, ...skeleton }) => eventOf({ skeleton, details }, erased));
}
