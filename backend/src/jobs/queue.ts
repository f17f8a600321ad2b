import type { z } from "zod";
import type { Context } from "../context";
import type { Sql } from "../db/database";

/** Work done outside a request, by whichever server process is free. A throw means "try later". */
export interface Job<Payload = unknown> {
  name: string;
  payload: z.ZodType<Payload>;
  /** A crontab time, for a job that runs by itself. */
  schedule?: string;
  run(context: Context, payload: Payload, attempt: { last: boolean }): Promise<void>;
}

interface Timing {
  runAt?: Date;
  /** A waiting job with the same key is replaced. */
  key?: string;
  attempts?: number;
  /** Due jobs run in ascending order of priority. The default is 0. */
  priority?: number;
}

/** Inside a transaction, the job exists only if that commits. */
export async function enqueue<Payload>(
  sql: Sql,
  job: Job<Payload>,
  payload: Payload,
  timing: Timing = {},
): Promise<void> {
  await sql.rows(
    "SELECT FROM graphile_worker.add_job($1, $2::json, run_at => $3, job_key => $4, max_attempts => $5, priority => $6)",
    [job.name, JSON.stringify(payload), timing.runAt, timing.key, timing.attempts, timing.priority],
  );
}
