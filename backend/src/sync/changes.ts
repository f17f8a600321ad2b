import { type Changes, RECENT, workModules } from "@handtrail/domain";
import { z } from "zod";
import type { Caller } from "../auth/caller";
import type { Context } from "../context";
import { prepared, type Sql } from "../db/database";
import { readCursor, writeCursor } from "../db/paging";
import { allOf, Bindings } from "../db/search";
import { type Feed, feedsFor } from "./feeds";

const PAGE_ROWS = 1000;

/** One pass over the feeds brings all that committed between two snapshots. */
const positionSchema = z.object({
  /** Null in a fresh load, which does not depend on transaction ids. */
  since: z.string().nullable(),
  /** Null between passes. */
  until: z.string().nullable(),
  feed: z.int(),
  after: z.tuple([z.string(), z.string()]).nullable(),
});
type Position = z.infer<typeof positionSchema>;

// Transaction ids mean nothing after a restore or a failover. Each of those changes the epoch.
const MOMENT = prepared(`
  SELECT pg_current_snapshot()::text AS snapshot,
    concat_ws(' ', extract(epoch FROM pg_postmaster_start_time()), 'packages'::regclass::oid,
      (SELECT oid FROM pg_database WHERE datname = current_database())) AS epoch`);

type FeedRow = { id: string; sortKey: string; held: boolean };

function readFeed(
  sql: Sql,
  companyId: string,
  feed: Feed,
  position: Position,
  recent: Date,
  limit: number,
): Promise<FeedRow[]> {
  const { bind, values } = new Bindings();
  const since = position.since && `${bind(position.since)}::pg_snapshot`;
  const freshKey = feed.finishes ? "coalesce(finished_at, 'infinity')" : "company_id";
  const key = since ? "changed_xid" : freshKey;
  const held = feed.held(bind);
  const isRecent = feed.finishes && `${freshKey} > ${bind(recent)}`;
  const conditions = allOf(
    `company_id = ${bind(companyId)}`,
    since
      ? `changed_xid >= pg_snapshot_xmin(${since}) AND NOT pg_visible_in_snapshot(changed_xid, ${since})
         AND changed_xid < pg_snapshot_xmax(${bind(position.until)}::pg_snapshot)`
      : isRecent,
    // Only parcels move between sites and modules, and a phone must hear of those that left.
    !(since && feed.table === "packages") && held,
    position.after && `(${key}, id) > (${position.after.map(bind).join(", ")})`,
  );
  return sql.rows(
    `SELECT ${feed.fields}, ${key}::text AS "sortKey", ${allOf(held, isRecent)} AS held
     FROM ${feed.table} WHERE ${conditions} ORDER BY ${key}, id LIMIT ${limit}`,
    values,
  );
}

/** What changed in the caller's working set. A cursor from another epoch or scope starts afresh. */
export async function changesSince(
  { db, keys, clock }: Context,
  caller: Caller,
  cursor = "",
): Promise<Changes> {
  const [{ snapshot, epoch } = { snapshot: "", epoch: "" }] = await db.rows<{
    snapshot: string;
    epoch: string;
  }>(MOMENT);
  const scope = [epoch, caller.site.id, caller.role, ...workModules(caller)];
  const signed = (text: string): string =>
    `${text}.${keys.mac("change cursor", text, ...scope).toString("base64url")}`;

  const [text = ""] = cursor.split(".");
  const reset = cursor !== signed(text);
  const position: Position = reset
    ? { since: null, until: null, feed: 0, after: null }
    : readCursor(positionSchema, text);
  position.until ??= snapshot;

  const now = clock();
  const page = {
    packages: [],
    orders: [],
    masters: [],
    employees: [],
    locations: [],
    asOf: now.toISOString(),
  };
  const removed: string[] = [];
  const recent = new Date(now.getTime() - RECENT);
  let room = PAGE_ROWS;
  for (const feed of feedsFor(caller).slice(position.feed)) {
    const rows: object[] = page[feed.table];
    for (const { sortKey, held, ...row } of await readFeed(
      db,
      caller.company.id,
      feed,
      position,
      recent,
      room,
    )) {
      if (held) rows.push(row);
      else removed.push(row.id);
      position.after = [sortKey, row.id];
      room--;
    }
    if (room === 0)
      return { ...page, removed, reset, more: true, cursor: signed(writeCursor(position)) };
    position.feed++;
    position.after = null;
  }
  const next: Position = { since: position.until, until: null, feed: 0, after: null };
  return { ...page, removed, reset, more: false, cursor: signed(writeCursor(next)) };
}
