import type { ChainedEvent, EventSkeleton } from "@handtrail/domain";
import type { Sql } from "../db/database";
import { SKELETON_FIELDS } from "../packages/eventSql";
import { proveDetails, type SaltedDetails } from "./chain";

/** An event, with how it stands towards sealing. */
export interface StoredEvent extends ChainedEvent {
  voucher: string;
  waiting: boolean;
  leaf: { seal: number; index: number; hash: string } | null;
}

type HistoryRow = EventSkeleton & SaltedDetails & Omit<StoredEvent, "event" | "details">;

const SAME_EVENT = "(company_id, package_id, seq) = ($1, events.package_id, events.seq)";
const HISTORIES = `
  SELECT ${SKELETON_FIELDS}, hash, voucher, salted.*,
    (SELECT true FROM unsealed WHERE ${SAME_EVENT} LIMIT 1) IS NOT NULL AS waiting,
    (SELECT json_build_object('seal', seal, 'index', index, 'hash', encode(hash, 'hex'))
     FROM seal_leaves WHERE ${SAME_EVENT} LIMIT 1) AS leaf
  FROM events LEFT JOIN LATERAL (
    SELECT details, seed, kept_salts AS "keptSalts", erased_digests AS "erasedDigests"
    FROM event_details WHERE ${SAME_EVENT} LIMIT 1
  ) salted ON true
  WHERE company_id = $1 AND package_id = ANY($2)
  ORDER BY package_id, seq`;

/** Each parcel's events in order, by its id. */
export async function historiesOf(
  sql: Sql,
  companyId: string,
  packageIds: string[],
): Promise<Map<string, StoredEvent[]>> {
  const histories = new Map(packageIds.map((id): [string, StoredEvent[]] => [id, []]));
  for (const row of await sql.rows<HistoryRow>(HISTORIES, [companyId, packageIds])) {
    const { hash, voucher, waiting, leaf, details, seed, keptSalts, erasedDigests, ...event } = row;
    const link = { event, details: proveDetails(row), hash, voucher, waiting, leaf };
    histories.get(event.packageId)?.push(link);
  }
  return histories;
}
