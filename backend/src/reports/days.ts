import { type DaySpan, found, refuseField } from "@handtrail/domain";
import type { Sql } from "../db/database";

/** From the first instant to just before the last. An open end is null. */
export interface TimeSpan {
  start: string | null;
  end: string | null;
}

/** SQL for the instant at which a date begins in a time zone. */
export const startOfDay = (date: string, zone: string): string =>
  `((${date})::timestamp AT TIME ZONE ${zone})`;

export async function timeSpanOf(
  sql: Sql,
  timezone: string,
  { from, to }: DaySpan,
): Promise<TimeSpan> {
  if (!from && !to) return { start: null, end: null };
  if (from && to && from > to) refuseField("to", "The last day comes before the first.");
  const [span] = await sql.rows<TimeSpan>(
    `SELECT ${startOfDay("$1::date", "$3")} AS start, ${startOfDay("$2::date + 1", "$3")} AS end`,
    [from, to, timezone],
  );
  return found(span, "period");
}
