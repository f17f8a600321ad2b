import { WAIT_BANDS } from "@handtrail/domain";
import { FINISHED } from "../company/openWork";
import { PARCEL_FIELDS } from "../packages/parcelSql";
import { startOfDay } from "./days";

// $1 is the company, $2 its modules and $3 a site or null.
const OURS = "company_id = $1 AND module = ANY($2)";
const AT_SITE = "($3::uuid IS NULL OR site_id = $3)";
const OPEN_PARCELS = `packages WHERE ${OURS} AND ${FINISHED} = 'infinity' AND ${AT_SITE}`;

// Materialised, or PostgreSQL walks all of history from its start, looking for open parcels.
export const OLDEST_OPEN = `
  WITH open AS MATERIALIZED (SELECT * FROM ${OPEN_PARCELS})
  SELECT ${PARCEL_FIELDS} FROM open packages ORDER BY created_at, id LIMIT 5`;

// $4 is now, $5 the time zone and $6 the days of the period.
const TODAY = "($4::timestamptz AT TIME ZONE $5::text)::date";
const PERIOD_START = startOfDay(`${TODAY} - $6::int + 1`, "$5");

const HANDOVERS = "'delivered', 'picked_up', 'shipped'";
// A carton that arrives without being on the manifest is received as "extra".
const RECEIPTS = "'received', 'extra'";

// A parcel's row says only where it is now, so one that went on to a second site is counted by its
// events. Each leg of a carton is timed by itself. A delivery that was reopened was no handover.
const STEPS_OF_PARCEL = `
  SELECT seq, site_id, happened, type IN (${RECEIPTS}) AS receipt,
    type IN (${HANDOVERS}) AND lead(type) OVER history IS DISTINCT FROM 'reopened' AS handover,
    happened - CASE type WHEN 'shipped' THEN lag(happened) OVER history ELSE packages.created_at END AS waited
  FROM events, LATERAL (SELECT CASE WHEN clock_suspect THEN recorded_at ELSE at END AS happened) believed
  WHERE company_id = $1 AND package_id = packages.id AND applied AND type IN (${RECEIPTS}, ${HANDOVERS}, 'reopened')
  WINDOW history AS (ORDER BY seq)`;

const rowsOf = (query: string): string =>
  `(SELECT coalesce(json_agg(listed), '[]') FROM (${query}) listed)`;

/** How many of the rows have waited for each of the `WAIT_BANDS`. */
function bandsOf(rows: string): string {
  const starts = `ARRAY[${WAIT_BANDS.slice(1)
    .map(({ fromHours }) => `interval '${fromHours} hours'`)
    .join(", ")}]`;
  const counts = WAIT_BANDS.map(
    (_, band) => `count(*) FILTER (WHERE width_bucket(waited, ${starts}) = ${band})`,
  );
  return `(SELECT json_build_array(${counts.join(", ")}) FROM ${rows})`;
}

const minutesAt = (share: number): string =>
  `greatest(0, round(extract(epoch FROM percentile_disc(${share}) WITHIN GROUP (ORDER BY waited)) / 60))`;

const FLOW_SUMS = `coalesce(sum(received), 0) AS received, coalesce(sum(handed_over), 0) AS "handedOver"`;

/** It reads only the parcels that were open at some time in the period, however long the history. */
export const OVERVIEW_FIGURES = `
  WITH steps AS MATERIALIZED (
    SELECT module, carrier, damaged, seq, receipt, handover, waited, (happened AT TIME ZONE $5)::date AS day
    FROM (
      SELECT id, module, carrier, damaged, created_at FROM packages
      WHERE ${OURS} AND ${FINISHED} >= ${PERIOD_START} AND closed_reason IS DISTINCT FROM 'mis_scan'
    ) packages, LATERAL (${STEPS_OF_PARCEL}) step
    WHERE happened >= ${PERIOD_START} AND ${AT_SITE}
  ), flow AS (
    SELECT module, day, count(*) FILTER (WHERE receipt) AS received, count(*) FILTER (WHERE handover) AS handed_over
    FROM steps GROUP BY module, day
  ), open AS MATERIALIZED (
    SELECT module, $4 - created_at AS waited FROM ${OPEN_PARCELS}
  )
  SELECT
    ${rowsOf(`
      SELECT modules.module, ${FLOW_SUMS}, (SELECT count(*) FROM open WHERE module = modules.module) AS open
      FROM unnest($2::text[]) WITH ORDINALITY modules (module, place)
      LEFT JOIN flow ON flow.module = modules.module AND day = ${TODAY}
      GROUP BY modules.module, place ORDER BY place`)} AS today,
    ${rowsOf(`
      SELECT day, ${FLOW_SUMS}
      FROM (SELECT ${TODAY} - generate_series(0, $6 - 1) AS day) days LEFT JOIN flow USING (day)
      GROUP BY day ORDER BY day`)} AS volume,
    ${rowsOf(`
      SELECT module, count(*), ${minutesAt(0.5)} AS "medianMinutes", ${minutesAt(0.9)} AS "ninetiethMinutes"
      FROM steps WHERE handover GROUP BY module ORDER BY array_position($2, module)`)} AS "handoverTimes",
    ${rowsOf(`
      SELECT carrier, count(*) AS received, count(*) FILTER (WHERE damaged) AS damaged
      FROM steps WHERE receipt AND seq = 1 GROUP BY carrier HAVING bool_or(damaged)
      ORDER BY 3 DESC, 2, 1 LIMIT 10`)} AS damage,
    ${bandsOf("steps WHERE handover")} AS "handoverBands",
    ${bandsOf("open")} AS "ageBands"`;
