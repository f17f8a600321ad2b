import {
  type ConflictQuery,
  found,
  type OpenConflict,
  type Page,
  type Parcel,
} from "@handtrail/domain";
import type { Caller } from "../auth/caller";
import { adminChange } from "../company/adminLog";
import type { Context } from "../context";
import type { Sql } from "../db/database";
import { newestFirst } from "../db/paging";
import { allOf, Bindings } from "../db/search";
import { eventsOf } from "../packages/eventSql";
import { PARCEL_FIELDS } from "../packages/parcelSql";

export async function listConflicts(
  sql: Sql,
  companyId: string,
  query: ConflictQuery,
): Promise<Page<OpenConflict>> {
  const { bind, values } = new Bindings();
  const keyset = newestFirst(query, bind);
  const conditions = allOf(
    `company_id = ${bind(companyId)}`,
    query.siteId && `site_id = ${bind(query.siteId)}`,
    keyset.beyond,
  );
  const { items, next } = keyset.page(
    await sql.rows<{ id: string; createdAt: string; packageId: string }>(
      `SELECT id, created_at AS "createdAt", package_id AS "packageId"
       FROM open_conflicts WHERE ${conditions} ${keyset.tail}`,
      values,
    ),
  );
  const ids = items.map(({ packageId }) => packageId);
  const [events, parcels] = await Promise.all([
    eventsOf(sql, companyId, ids),
    sql.rows<Parcel>(
      `SELECT ${PARCEL_FIELDS} FROM packages WHERE company_id = $1 AND id = ANY($2)`,
      [companyId, ids],
    ),
  ]);
  return {
    items: items.flatMap(({ packageId, ...conflict }) => {
      const event = events.find((e) => e.packageId === packageId && e.actionId === conflict.id);
      const parcel = parcels.find(({ id }) => id === packageId);
      return event && parcel ? { ...conflict, event, package: parcel } : [];
    }),
    next,
  };
}

/** Closes the caller's own conflicts, or anyone's for an admin. Gives those that were open. */
export function closeConflicts(
  sql: Sql,
  { company, user, role }: Caller,
  ids: string[],
): Promise<{ id: string }[]> {
  return sql.rows(
    "DELETE FROM open_conflicts WHERE company_id = $1 AND id = ANY($2) AND (user_id = $3 OR $4) RETURNING id",
    [company.id, ids, user.id, role === "admin"],
  );
}

/** Dismissing one that was dealt with meanwhile is harmless. */
export function dismissConflict(context: Context, admin: Caller, id: string): Promise<void> {
  return adminChange(context, admin, async (tx, log) => {
    const [lost] = await tx.rows<{ id: string; name: string }>(
      `SELECT record_id AS id, coalesce(
         (SELECT tracking_no FROM packages WHERE company_id = $1 AND id = record_id),
         (SELECT order_no COLLATE "C" FROM orders WHERE company_id = $1 AND id = record_id)) AS name
       FROM outcomes WHERE company_id = $1 AND id = $2 AND result = 'conflict'`,
      [admin.company.id, id],
    );
    const record = found(lost, "conflict");
    if ((await closeConflicts(tx, admin, [id])).length > 0) await log("Dismissed conflict", record);
  });
}
