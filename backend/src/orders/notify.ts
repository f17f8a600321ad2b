import { setTimeout as pause } from "node:timers/promises";
import {
  type Channel,
  type CustomerNotification,
  type NotifiedOrder,
  type Order,
  refuse,
  requireAddress,
  requireOpenOrder,
  SECOND,
} from "@handtrail/domain";
import type { Caller } from "../auth/caller";
import type { Context } from "../context";
import type { Sql } from "../db/database";
import { writing } from "../sync/writePath";
import { drawCodes, encryptCodes, pinMac } from "./codes";
import { openDispatch, runDispatch } from "./dispatch";
import type { Dispatch } from "./dispatchSql";
import { findNotice, insertNotice, notificationsOf } from "./noticeSql";
import { lockOrder } from "./orderSql";
import { orderWithParcels } from "./reads";

const PATIENCE = 15 * SECOND;
const GLANCE = SECOND / 5;

interface NoticeRequest {
  orderId: string;
  /** The Idempotency-Key: asking again with the same one sends nothing more. */
  noticeId: string;
  channels: Channel[];
}

/** Stores new codes and their messages. Gives nothing if this request has been made before. */
async function issueNotice(
  { keys, clock, sixDigits }: Context,
  tx: Sql,
  order: Order,
  { noticeId, channels, userId }: NoticeRequest & { userId: string },
): Promise<Dispatch | undefined> {
  const { companyId, id: orderId } = order;
  const earlier = await findNotice(tx, companyId, noticeId);
  if (earlier?.orderId === orderId) return undefined;
  if (earlier) refuse("id_reused", "This Idempotency-Key was used for another order.");
  requireOpenOrder(order);
  for (const channel of channels) requireAddress(order, channel);

  const codes = drawCodes(sixDigits);
  const mac = pinMac(keys, noticeId, codes.pin);
  await insertNotice(tx, { companyId, id: noticeId, orderId, userId }, mac, codes.token);
  const encryptedCodes = encryptCodes(keys, codes);
  const dispatch: Dispatch = { companyId, orderId, noticeId, kind: "pickup", encryptedCodes };
  await openDispatch(tx, dispatch, channels, clock());
  return dispatch;
}

/** A repeated request may overtake the first, and then waits to give the same answer. */
async function firstResults(
  sql: Sql,
  order: Order,
  noticeId: string,
): Promise<CustomerNotification[]> {
  for (let waited = 0; ; waited += GLANCE) {
    const results = await notificationsOf(sql, order, noticeId);
    const untried = results.some(({ status, reason }) => status === "queued" && !reason);
    if (!untried || waited >= PATIENCE) return results;
    await pause(GLANCE);
  }
}

export async function notifyCustomer(
  context: Context,
  { company, user }: Caller,
  request: NoticeRequest,
): Promise<NotifiedOrder> {
  const { db } = context;
  const { order, dispatch } = await writing(db, async (tx) => {
    const order = await lockOrder(tx, company.id, request.orderId);
    return {
      order,
      dispatch: await issueNotice(context, tx, order, { ...request, userId: user.id }),
    };
  });
  if (dispatch) await runDispatch(context, dispatch);
  const notifications = await firstResults(db, order, request.noticeId);
  return { ...(await orderWithParcels(db, company.id, order.id)), notifications };
}
