import { setTimeout as sleep } from "node:timers/promises";
import {
  type Channel,
  DAY,
  found,
  isOverdue,
  type Order,
  pickupDeadline,
  SECOND,
} from "@handtrail/domain";
import { findCaller } from "../auth/caller";
import type { Context } from "../context";
import type { Sql } from "../db/database";
import { enqueue, type Job } from "../jobs/queue";
import { perform, writing } from "../sync/writePath";
import {
  abandonInterrupted,
  claimMessages,
  type Dispatch,
  dispatchSchema,
  dropRetry,
  hasWaitingMessages,
  jobKeyOf,
  keepResult,
  queueMessages,
  type SendResult,
} from "./dispatchSql";
import { findNotice, type Notice, storeOf } from "./noticeSql";
import { lockOrder } from "./orderSql";
import { sendMessage } from "./sendMessage";

const FIRST_RETRY = 15 * SECOND;
/** With the queue's growing pauses, these span about three and a half hours. */
const RETRIES = 10;
/** Retries that time out during an outage must not delay sealing and other jobs. */
const LOW_PRIORITY = 1;
const REMINDER_LEAD = 3 * DAY;
/** How long one channel's result waits for the other's, so that one event can list both. */
const CHANNEL_GRACE_PERIOD = 3 * SECOND;

interface Standing {
  order: Order;
  notice: Notice;
}

async function standingOf(tx: Sql, { companyId, orderId, noticeId }: Dispatch): Promise<Standing> {
  const order = await lockOrder(tx, companyId, orderId);
  return { order, notice: found(await findNotice(tx, companyId, noticeId), "notice") };
}

const REPLACED = "Newer codes took its place.";

/** Why a notice's codes will never open its order. */
function whyDead({ order, notice }: Standing, now: Date): string | undefined {
  if (order.finishedAt) return "The order was closed before this could be sent.";
  if (notice.misaddressed) return "The contact details changed before this could be sent.";
  if (notice.later.includes("sent")) return REPLACED;
  if (notice.live && isOverdue(order, now.getTime())) return "The codes had expired.";
  return undefined;
}

function schedule(tx: Sql, dispatch: Dispatch, at: number): Promise<void> {
  const timing = {
    runAt: new Date(at),
    key: jobKeyOf(dispatch),
    attempts: RETRIES,
    priority: LOW_PRIORITY,
  };
  return enqueue(tx, dispatchJob, dispatch, timing);
}

/** The retry is stored with the messages, so they still go if this process dies before sending. */
export async function openDispatch(
  tx: Sql,
  dispatch: Dispatch,
  channels: Channel[],
  now: Date,
): Promise<void> {
  await queueMessages(tx, dispatch, channels, now);
  await schedule(tx, dispatch, now.getTime() + FIRST_RETRY);
}

/** The new codes replace the old, the lock clears, and the reminder is set. */
async function goLive(
  context: Context,
  tx: Sql,
  notice: Notice,
  channels: Channel[],
): Promise<void> {
  const { companyId, orderId, id: noticeId } = notice;
  const author = found(await findCaller(tx, companyId, notice.userId), "user");
  // The customer has the codes now, so they must work even if the author has lost access since.
  await perform(
    context,
    tx,
    { ...author, role: "associate", subscribed: ["click_collect"] },
    {
      type: "order.notified",
      recordId: orderId,
      payload: { noticeId, channels },
    },
  );
  const deadline = Date.parse(pickupDeadline(context.clock().toISOString()));
  await schedule(tx, { companyId, orderId, noticeId, kind: "reminder" }, deadline - REMINDER_LEAD);
}

/** Claims what is still worth sending, and fails what is not. */
async function begin(
  tx: Sql,
  dispatch: Dispatch,
  now: Date,
): Promise<Standing & { channels: Channel[] }> {
  const standing = await standingOf(tx, dispatch);
  const { sentBy, later } = standing.notice;
  const isReminder = dispatch.kind === "reminder";
  // Two sets of codes that wait out the same outage must not both reach the customer.
  const reason = whyDead(standing, now) ?? (!isReminder && later.includes("queued") && REPLACED);
  if (isReminder && !reason) await queueMessages(tx, dispatch, sentBy, now);
  if (isReminder) await abandonInterrupted(tx, dispatch, now);
  const channels = await claimMessages(tx, dispatch, now);
  if (!reason) return { ...standing, channels };
  for (const channel of channels)
    await keepResult(tx, dispatch, { channel, status: "failed", reason }, now);
  return { ...standing, channels: [] };
}

/** Keeps the results, and says whether the dispatch is over. */
async function conclude(
  context: Context,
  tx: Sql,
  dispatch: Dispatch,
  results: SendResult[],
): Promise<boolean> {
  const now = context.clock();
  const standing = await standingOf(tx, dispatch);
  for (const result of results) await keepResult(tx, dispatch, result, now);
  const sent = results.flatMap(({ channel, status }) => (status === "sent" ? channel : []));
  if (sent.length > 0 && standing.notice.sentBy.length === 0 && !whyDead(standing, now))
    await goLive(context, tx, standing.notice, sent);
  if (await hasWaitingMessages(tx, dispatch)) return false;
  await dropRetry(tx, dispatch);
  return true;
}

/** Tries each waiting message once, with no transaction open meanwhile. Says whether none is left. */
export async function runDispatch(
  context: Context,
  dispatch: Dispatch,
  lastTry = false,
): Promise<boolean> {
  const { db, clock } = context;
  const { channels, message } = await writing(db, async (tx) => {
    const { order, notice, channels } = await begin(tx, dispatch, clock());
    const deadline = (notice.live && order.pinExpiresAt) || pickupDeadline(clock().toISOString());
    const { encryptedCodes } = dispatch;
    return {
      channels,
      message: { ...(await storeOf(tx, order)), order, deadline, encryptedCodes },
    };
  });
  const unsavedResults: SendResult[] = [];
  function saveResults(): Promise<boolean> {
    const results = unsavedResults.splice(0);
    return writing(db, (tx) => conclude(context, tx, dispatch, results));
  }

  const sends = channels.map(async (channel) => {
    unsavedResults.push(await sendMessage(context, channel, message, lastTry));
  });
  const allFinished = Promise.all(sends);
  const gracePeriodEnded = Promise.race(sends).then(() =>
    sleep(CHANNEL_GRACE_PERIOD, undefined, { ref: false }),
  );
  await Promise.race([allFinished, gracePeriodEnded]);
  // Codes that one channel has delivered must become valid while the other is still blocked.
  if (unsavedResults.length < channels.length) await saveResults();
  await allFinished;
  return saveResults();
}

/** Retries a notice's messages, or sends its reminder. */
export const dispatchJob: Job<Dispatch> = {
  name: "message_customer",
  payload: dispatchSchema,
  async run(context, dispatch, { last }) {
    if (!(await runDispatch(context, dispatch, last)))
      throw new Error("A message is still waiting.");
  },
};
