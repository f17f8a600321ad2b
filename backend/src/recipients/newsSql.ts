import {
  DAY,
  type EventEntry,
  LONG_WAIT_DAYS,
  MINUTE,
  newsIn,
  type RecipientMail,
} from "@handtrail/domain";
import { prepared, type Sql } from "../db/database";

/** A clerk who has made no news of a kind for this long has finished their run. */
const END_OF_RUN = 5 * MINUTE;
const LONGEST_GATHERING = 90 * MINUTE;
/** Also the wait before a failed mail is tried again. */
const CLAIM = 10 * MINUTE;

export interface Reader {
  companyId: string;
  employeeId: string;
}

export interface ClaimedNews {
  packageId: string;
  kind: RecipientMail;
  at: string;
}

const QUEUE = prepared(`
  INSERT INTO recipient_news (company_id, package_id, kind, employee_id, user_id, at)
  SELECT $1::uuid, * FROM json_to_recordset($2)
    AS news ("packageId" uuid, kind text, "employeeId" uuid, "userId" uuid, at timestamptz)
  ON CONFLICT (company_id, package_id, kind) DO UPDATE
  SET employee_id = excluded.employee_id, user_id = excluded.user_id, at = excluded.at, claimed_until = NULL`);

/** Notes what the recipients should hear of some events. Events without news cost no statement. */
export async function queueNews(tx: Sql, companyId: string, events: EventEntry[]): Promise<void> {
  const latest = new Map<string, object>();
  for (const event of events) {
    const { packageId, recipientEmployeeId: employeeId, userId, recordedAt } = event.skeleton;
    for (const kind of employeeId ? newsIn(event) : []) {
      const at = new Date(
        Date.parse(recordedAt) + (kind === "reminder" ? LONG_WAIT_DAYS * DAY : 0),
      );
      latest.set(packageId + kind, { packageId, kind, employeeId, userId, at });
    }
  }
  if (latest.size > 0) await tx.rows(QUEUE, [companyId, JSON.stringify([...latest.values()])]);
}

const WAITING = "at <= $1 AND (claimed_until IS NULL OR claimed_until <= $1)";
const later = (now: Date, by: number): Date => new Date(now.getTime() + by);

/** The employees for whom no more news is expected, the longest waiting first. */
export function readersDue(sql: Sql, now: Date): Promise<Reader[]> {
  return sql.rows(
    `SELECT company_id AS "companyId", employee_id AS "employeeId"
     FROM (
       SELECT *, max(at) OVER (PARTITION BY company_id, user_id, kind) AS last_of_run
       FROM recipient_news WHERE ${WAITING}
     ) news
     GROUP BY company_id, employee_id
     HAVING max(last_of_run) <= $2 OR min(at) <= $3
     ORDER BY min(at)`,
    [now, later(now, -END_OF_RUN), later(now, -LONGEST_GATHERING)],
  );
}

/** Takes all of an employee's waiting news. Of two processes, the second gets none. */
export function claimNews(sql: Sql, reader: Reader, now: Date): Promise<ClaimedNews[]> {
  return sql.rows(
    `UPDATE recipient_news SET claimed_until = $4
     WHERE company_id = $2 AND employee_id = $3 AND ${WAITING}
     RETURNING package_id AS "packageId", kind, at`,
    [now, reader.companyId, reader.employeeId, later(now, CLAIM)],
  );
}

/** Drops what was claimed at a time. News that an event has renewed since then stays. */
export async function dropNews(sql: Sql, reader: Reader, claimedAt: Date): Promise<void> {
  await sql.rows(
    "DELETE FROM recipient_news WHERE company_id = $1 AND employee_id = $2 AND claimed_until = $3",
    [reader.companyId, reader.employeeId, later(claimedAt, CLAIM)],
  );
}
