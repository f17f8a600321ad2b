import {
  type Channel,
  type CustomerNotification,
  MINUTE,
  notificationSchema,
} from "@handtrail/domain";
import { z } from "zod";
import type { Sql } from "../db/database";

/** Longer than the mailer's and the gateway's time-outs can add up to. */
const CLAIM_LIFE = 2 * MINUTE;

/** A notice's pickup messages, or its reminders: one for each channel. It is a job's payload. */
export const dispatchSchema = z.object({
  companyId: z.string(),
  orderId: z.string(),
  noticeId: z.string(),
  kind: notificationSchema.shape.kind,
  encryptedCodes: z.string().optional(),
});
export type Dispatch = z.infer<typeof dispatchSchema>;

export type SendResult = Pick<CustomerNotification, "channel" | "status" | "reason">;

const ITS_ROWS = "company_id = $1 AND notice_id = $2 AND kind = $3";
const keyOf = ({ companyId, noticeId, kind }: Dispatch): string[] => [companyId, noticeId, kind];

export const jobKeyOf = (dispatch: Dispatch): string => keyOf(dispatch).join(" ");

export async function queueMessages(
  sql: Sql,
  dispatch: Dispatch,
  channels: Channel[],
  now: Date,
): Promise<void> {
  await sql.rows(
    `INSERT INTO notifications (company_id, notice_id, kind, channel, at)
     SELECT $1, $2, $3, unnest($4::text[]), $5 ON CONFLICT DO NOTHING`,
    [...keyOf(dispatch), channels, now],
  );
}

/** Takes the waiting messages that no other process is sending. */
export async function claimMessages(sql: Sql, dispatch: Dispatch, now: Date): Promise<Channel[]> {
  const claimed = await sql.rows<{ channel: Channel }>(
    `UPDATE notifications SET claimed_until = $5
     WHERE ${ITS_ROWS} AND status = 'queued' AND coalesce(claimed_until <= $4, true) RETURNING channel`,
    [...keyOf(dispatch), now, new Date(now.getTime() + CLAIM_LIFE)],
  );
  return claimed.map(({ channel }) => channel).sort();
}

/** Gives up the messages whose sender died, since they may have gone. */
export async function abandonInterrupted(sql: Sql, dispatch: Dispatch, now: Date): Promise<void> {
  await sql.rows(
    `UPDATE notifications SET status = 'failed', reason = 'Sending was interrupted.', claimed_until = NULL
     WHERE ${ITS_ROWS} AND claimed_until <= $4`,
    [...keyOf(dispatch), now],
  );
}

export async function keepResult(
  sql: Sql,
  dispatch: Dispatch,
  { channel, status, reason }: SendResult,
  now: Date,
): Promise<void> {
  await sql.rows(
    `UPDATE notifications SET status = $5, reason = $6, at = $7, claimed_until = NULL
     WHERE ${ITS_ROWS} AND channel = $4 AND status <> 'sent'`,
    [...keyOf(dispatch), channel, status, reason, now],
  );
}

export async function hasWaitingMessages(sql: Sql, dispatch: Dispatch): Promise<boolean> {
  const waiting = await sql.rows(
    `SELECT FROM notifications WHERE ${ITS_ROWS} AND status = 'queued'`,
    keyOf(dispatch),
  );
  return waiting.length > 0;
}

export async function dropRetry(sql: Sql, dispatch: Dispatch): Promise<void> {
  await sql.rows("SELECT FROM graphile_worker.remove_job($1)", [jobKeyOf(dispatch)]);
}
