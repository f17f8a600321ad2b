import {
  attemptsLeft,
  countOf,
  isLocked,
  MINUTE,
  type Order,
  type OrderWithParcels,
  type PickupMatch,
  pickupObstacle,
  type PickupProof,
  Refusal,
  refuse,
  requireOpenOrder,
} from "@handtrail/domain";
import { v5 as idFromName } from "uuid";
import type { Caller } from "../auth/caller";
import type { Context } from "../context";
import type { Sql } from "../db/database";
import { type Keyring, sameSecret } from "../secrets";
import { perform, writing } from "../sync/writePath";
import { pinMac } from "./codes";
import { findNotice, noticeByToken, storeOf } from "./noticeSql";
import { lockOrder, parcelsIn } from "./orderSql";
import { orderWithParcels } from "./reads";

/** Long enough to fetch every parcel from the back. */
const TICKET_LIFE = 10 * MINUTE;

/**
 * A ticket vouches for the live codes and the parcels that were shown. It needs no table: whatever
 * ends the codes, the release included, ends the ticket too.
 */
function ticketFor(keys: Keyring, order: OrderWithParcels, expiry: number): string {
  const vouched = [order.companyId, order.id, String(order.noticeId), String(expiry)];
  const mac = keys.mac("release ticket", ...vouched, ...order.packages.map(({ id }) => id));
  return `${expiry}.${mac.toString("base64url")}`;
}

async function requireCollectable(
  tx: Sql,
  caller: Caller,
  order: Order,
  now: number,
): Promise<void> {
  requireOpenOrder(order);
  if (order.siteId !== caller.site.id)
    refuse("wrong_site", `This order is waiting at ${(await storeOf(tx, order)).site.name}.`);
  const obstacle = pickupObstacle(order, now);
  if (obstacle) throw obstacle;
}

async function isLivePin(keys: Keyring, tx: Sql, order: Order, pin: string): Promise<boolean> {
  const notice = order.noticeId && (await findNotice(tx, order.companyId, order.noticeId));
  return !!notice && sameSecret(notice.pinMac, pinMac(keys, notice.id, pin).toString("hex"));
}

function missed(order: Order, what: string): Refusal {
  const left = attemptsLeft(order);
  const outlook = isLocked(order)
    ? "The order is now locked."
    : `${countOf(left, "attempt")} left.`;
  return new Refusal(422, "wrong_code", `${what} ${outlook}`, {
    recordId: order.id,
    attemptsLeft: left,
  });
}

const OLD_QR = "That QR code is no longer valid. Ask for the newest message.";

export async function verifyPickup(
  context: Context,
  caller: Caller,
  { orderId: picked, qrToken, pin }: PickupProof,
  requestId: string,
): Promise<PickupMatch> {
  const { db, keys, clock } = context;
  const companyId = caller.company.id;
  // A miss is returned, not thrown, so that its count commits.
  const verdict = await writing(db, async (tx): Promise<PickupMatch | Refusal> => {
    const anywhere = qrToken ? await noticeByToken(tx, qrToken) : undefined;
    const scanned = anywhere?.companyId === companyId ? anywhere : undefined;
    const orderId =
      (scanned?.live ? scanned.orderId : (picked ?? scanned?.orderId)) ??
      refuse("wrong_code", "That QR code matches no order.");
    const order = await lockOrder(tx, companyId, orderId);
    const now = clock().getTime();
    await requireCollectable(tx, caller, order, now);

    if (pin ? await isLivePin(keys, tx, order, pin) : scanned?.id === order.noticeId) {
      const shown = { ...order, packages: await parcelsIn(tx, order) };
      return { order: shown, ticket: ticketFor(keys, shown, now + TICKET_LIFE) };
    }
    if (!picked) refuse("wrong_code", OLD_QR, { recordId: order.id });
    // A repeated request counts once, but another guess under the same key is not free.
    const guess = keys.mac(
      "pickup guess",
      requestId,
      String(order.noticeId),
      String(pin ?? qrToken),
    );
    await perform(context, tx, caller, {
      id: idFromName(guess, companyId),
      type: "order.code_missed",
      recordId: order.id,
      payload: {},
    });
    const what = scanned ? OLD_QR : `Wrong ${pin ? "PIN" : "QR code"}.`;
    return missed(await lockOrder(tx, companyId, order.id), what);
  });
  if (verdict instanceof Refusal) throw verdict;
  return verdict;
}

async function wasDecided(tx: Sql, companyId: string, actionId: string): Promise<boolean> {
  const kept = await tx.rows("SELECT FROM outcomes WHERE company_id = $1 AND id = $2", [
    companyId,
    actionId,
  ]);
  return kept.length > 0;
}

export function releaseOrder(
  context: Context,
  caller: Caller,
  { orderId, ticket, actionId }: { orderId: string; ticket: string; actionId: string },
): Promise<OrderWithParcels> {
  const { db, keys, clock } = context;
  const companyId = caller.company.id;
  return writing(db, async (tx) => {
    const order = await lockOrder(tx, companyId, orderId);
    // A repeated request changes nothing, and gets the outcome that was kept for the first.
    if (!(await wasDecided(tx, companyId, actionId))) {
      requireOpenOrder(order);
      const expiry = parseInt(ticket, 10);
      const genuine = ticketFor(keys, { ...order, packages: await parcelsIn(tx, order) }, expiry);
      if (!sameSecret(ticket, genuine) || expiry <= clock().getTime())
        refuse(
          "bad_ticket",
          "The check has lapsed, or the order has changed. Check the customer's code again.",
        );
      // Codes that were good at the check do not expire while the parcels are being fetched.
      await requireCollectable(tx, caller, order, expiry - TICKET_LIFE);
    }
    await perform(context, tx, caller, {
      id: actionId,
      type: "order.picked_up",
      recordId: order.id,
      payload: {},
    });
    return orderWithParcels(tx, companyId, order.id);
  });
}
