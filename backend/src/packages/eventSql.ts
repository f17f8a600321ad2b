import {
  type EventDetails,
  eventOf,
  type EventSkeleton,
  type ParcelEvent,
} from "@handtrail/domain";
import type { ChainLink } from "../custody/chain";
import { bulkWriter, type Columns, selectList } from "../db/columns";
import { prepared, type Sql } from "../db/database";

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

const insertEvents = bulkWriter<EventSkeleton & Pick<ChainLink, "detailsDigest" | "hash">>(
  "events",
  { ...COLUMNS, detailsDigest: "bytea", hash: "bytea" },
  "insert",
);
const insertDetails = bulkWriter<
  Pick<EventSkeleton, "packageId" | "seq"> & Pick<ChainLink, "salt" | "details">
>(
  "event_details",
  { packageId: "uuid", seq: "integer", salt: "bytea", details: "jsonb" },
  "insert",
);

export async function appendEvents(tx: Sql, companyId: string, links: ChainLink[]): Promise<void> {
  const rows = links.map(({ skeleton, ...beside }) => ({ ...skeleton, ...beside }));
  await Promise.all([insertEvents(tx, companyId, rows), insertDetails(tx, companyId, rows)]);
}

// An erased event still says which user and site it was, by their present names.
const EVENTS = prepared(`
  SELECT ${SKELETON_FIELDS}, details IS NULL AS erased,
    coalesce(details, jsonb_build_object(
      'userName', (SELECT name FROM users WHERE company_id = $1 AND id = events.user_id),
      'siteName', (SELECT name FROM sites WHERE company_id = $1 AND id = events.site_id)
    )) AS details
  FROM events LEFT JOIN event_details USING (company_id, package_id, seq)
  WHERE company_id = $1 AND package_id = ANY($2)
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
