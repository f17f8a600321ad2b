import { z } from "zod";
import { enqueue, type Job } from "../jobs/queue";
import type { Sql } from "./database";

const EVENTS_BETWEEN_CHECKS = 500;

// relpages is a table's size at its last ANALYZE. A restore sets it, but collects no statistics.
const GROWN_TABLES = `
  SELECT oid::regclass::text AS name
  FROM pg_class, LATERAL (SELECT pg_relation_size(oid) / current_setting('block_size')::int AS pages) size
  WHERE relkind = 'r' AND relnamespace = to_regnamespace(quote_ident(current_schema())) AND pages > 4
    AND (pages > 2 * relpages
      OR NOT EXISTS (SELECT FROM pg_stats WHERE schemaname = current_schema() AND tablename = relname))`;

/**
 * Without statistics, the planner estimates that `company_id` alone selects one row, so lookups and
 * foreign key checks read all of a company's rows. Connections keep such plans until an ANALYZE,
 * and autovacuum is too late for a new installation's first bulk load.
 */
export const analyzeGrownTables: Job = {
  name: "analyze_grown_tables",
  payload: z.unknown(),
  schedule: "* * * * *",
  async run({ db }) {
    for (const { name } of await db.rows<{ name: string }>(GROWN_TABLES))
      await db.rows(`ANALYZE (SKIP_LOCKED) ${name}`);
  },
};

let eventsSinceCheck = 0;

/** Queues `analyzeGrownTables` ahead of its schedule when this process writes many events. */
export async function trackTableGrowth(tx: Sql, eventCount: number): Promise<void> {
  eventsSinceCheck += eventCount;
  if (eventsSinceCheck < EVENTS_BETWEEN_CHECKS) return;
  eventsSinceCheck = 0;
  await enqueue(tx, analyzeGrownTables, {}, { attempts: 1 });
}
