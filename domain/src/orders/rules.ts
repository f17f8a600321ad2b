import type { Payload } from "../actions/action";
import { aliasOf, type Rules, type Verdict } from "../actions/rule";
import type { Step, Telling } from "../actions/step";
import type { LedgerView } from "../ledger/ledger";
import { LIMITS } from "../limits";
import type { EventType } from "../packages/event";
import type { LabelInput } from "../packages/inputs";
import { parcelOnLabel, takeIn } from "../packages/intake";
import { type Parcel, STATUS_NAMES } from "../packages/parcel";
import { requirePhone } from "../phone";
import { found, refuse } from "../refusal";
import { isLocked, type Order, pickupDeadline, requireOpenOrder } from "./order";

const NO_CODES = { noticeId: null, pinExpiresAt: null, failedAttempts: 0 };

/** The order that a number stands for: the open one, or else the latest. */
export function orderByNumber(ledger: LedgerView, orderNo: string): Order | undefined {
  const matches = ledger.orders
    .where("orderNo", orderNo)
    .sort((a, b) => (a.createdAt < b.createdAt ? 1 : -1));
  return matches.find((order) => !order.finishedAt) ?? matches[0];
}

/** In the order in which they came. */
export function parcelsOfOrder(ledger: LedgerView, orderId: string): Parcel[] {
  return ledger.packages
    .where("orderId", orderId)
    .sort((a, b) => (a.createdAt + a.id < b.createdAt + b.id ? -1 : 1));
}

function orderInHand(step: Step): Order {
  step.requireModule("click_collect");
  return found(step.ledger.orders.get(step.recordId), "order");
}

const about = (order: Order, telling: Telling = {}): Telling => ({
  ...telling,
  facts: { orderNo: order.orderNo, ...telling.facts },
});

/** Changes an order, and writes the event on each of its parcels, which mirror its status. */
function advance(
  step: Step,
  order: Order,
  change: Partial<Order>,
  type: EventType,
  telling?: Telling,
): Verdict {
  const { status, finishedAt, version } = step.changeOrder(order, change);
  for (const parcel of parcelsOfOrder(step.ledger, order.id)) {
    step.move(
      parcel,
      type,
      { status, ...(finishedAt && { locationId: null }) },
      about(order, telling),
    );
  }
  return { basis: version };
}

/** An order with live codes stays notified. Any other is shelved once all its parcels are. */
function statusGiven(order: Pick<Order, "noticeId">, places: (string | null)[]): Order["status"] {
  if (order.noticeId) return "notified";
  return places.includes(null) ? "received" : "shelved";
}

/** Brings the order, and the parcels that an action did not touch, to the status it led to. */
function settle(step: Step, order: Order, status: Order["status"]): Verdict {
  for (const parcel of parcelsOfOrder(step.ledger, order.id)) {
    if (parcel.status !== status) step.move(parcel, "order_changed", { status }, about(order));
  }
  return { basis: step.changeOrder(order, { status }).version };
}

function addParcel(step: Step, order: Order, label: LabelInput): Verdict {
  const known = parcelOnLabel(step.ledger, label, "click_collect");
  // The phone that queued this knows the parcel by the action's id.
  if (known) step.alias(step.action.id, known.id);
  if (known?.orderId === order.id) return { basis: order.version, duplicate: true };
  if (known?.orderId) refuse("parcel_taken", `${known.trackingNo} is part of another order.`);
  const places = parcelsOfOrder(step.ledger, order.id).map((parcel) => parcel.locationId);
  if (places.length >= LIMITS.orderParcels)
    refuse("order_full", `An order holds at most ${LIMITS.orderParcels} parcels.`);

  const joined = {
    orderId: order.id,
    siteId: order.siteId,
    status: statusGiven(order, [...places, known?.locationId ?? null]),
  };
  if (known) step.move(known, "order_joined", joined, about(order));
  else
    takeIn(step, label, { id: step.action.id, module: "click_collect", ...joined }, about(order));
  return settle(step, order, joined.status);
}

/** An added parcel is a scan, so it is kept whatever the version. What follows it may still lose. */
function addParcelFrom(basis: number | null, step: Step, order: Order, label: LabelInput): Verdict {
  const verdict = addParcel(step, order, label);
  return basis === order.version ? verdict : { ...verdict, basis: null };
}

function place(
  step: Step,
  type: "shelved" | "relocated",
  payload: Payload<"order.shelved">,
): Verdict {
  const { locationId, packageIds, size, chilled } = payload;
  const order = orderInHand(step);
  const telling = about(order, { into: step.location(locationId) });
  const parcels = parcelsOfOrder(step.ledger, order.id);
  if (step.isStale(order)) return step.lose(parcels, type, telling);
  requireOpenOrder(order);
  if (step.usableLocation(locationId).siteId !== order.siteId)
    refuse("wrong_site", "That location is at another site.");

  const named = packageIds?.map((id) =>
    found(
      parcels.find((p) => p.id === step.realId(id)),
      "package",
    ),
  );
  const chosen = new Set(
    named ?? parcels.filter((parcel) => !parcel.locationId === (type === "shelved")),
  );
  if (chosen.size === 0) {
    refuse(
      "wrong_status",
      type === "shelved"
        ? "This order is already shelved. Relocate it instead."
        : "Shelve this order first.",
    );
  }
  step.requireElsewhere([...chosen], locationId);
  const status = statusGiven(
    order,
    parcels.map((parcel) => (chosen.has(parcel) ? locationId : parcel.locationId)),
  );
  for (const parcel of chosen) {
    if (parcel.locationId === locationId) continue;
    step.move(
      parcel,
      type,
      { status, locationId, size: size ?? parcel.size, chilled: chilled ?? parcel.chilled },
      telling,
    );
  }
  return settle(step, order, status);
}

function correctCustomer(step: Step, order: Order, payload: Payload<"order.edited">): Verdict {
  const {
    customerName = order.customerName,
    customerEmail = order.customerEmail,
    customerPhone: typed = order.customerPhone,
  } = payload;
  const { country } = found(step.ledger.sites.get(order.siteId), "site");
  const customerPhone = typed && requirePhone("customerPhone", typed, country);
  // Codes that went to the wrong address must not open the order.
  const codes =
    customerEmail === order.customerEmail && customerPhone === order.customerPhone ? {} : NO_CODES;
  const places = parcelsOfOrder(step.ledger, order.id).map((parcel) => parcel.locationId);
  const status = statusGiven({ ...order, ...codes }, places);
  return advance(
    step,
    order,
    { customerName, customerEmail, customerPhone, status, ...codes },
    "order_changed",
  );
}

function finish(
  step: Step,
  order: Order,
  status: "picked_up" | "returned",
  telling: Telling,
): Verdict {
  return advance(step, order, { status, finishedAt: step.at, ...NO_CODES }, status, telling);
}

function ifCurrent(
  step: Step,
  type: EventType,
  telling: Telling,
  apply: (order: Order) => Verdict,
): Verdict {
  const order = orderInHand(step);
  if (step.isStale(order))
    return step.lose(parcelsOfOrder(step.ledger, order.id), type, about(order, telling));
  return apply(openOrderInHand(step));
}

function openOrderInHand(step: Step): Order {
  const order = orderInHand(step);
  requireOpenOrder(order);
  return order;
}

export const orderRules = {
  "order.created": (
    step,
    { orderNo, customerName, customerEmail = null, customerPhone, ...label },
  ) => {
    step.requireModule("click_collect");
    const phone = customerPhone
      ? requirePhone("customerPhone", customerPhone, step.site.country)
      : null;
    const twin = orderByNumber(step.ledger, orderNo);
    if (twin && !twin.finishedAt) {
      if (label.trackingNo)
        return { ...aliasOf(step, twin), basis: addParcelFrom(1, step, twin, label).basis };
      const [first] = parcelsOfOrder(step.ledger, twin.id);
      if (first) step.alias(step.action.id, first.id);
      return aliasOf(step, twin);
    }
    if (twin && !label.reuseNumber) {
      const standing = STATUS_NAMES[twin.status].toLowerCase();
      refuse("duplicate_closed", `Order ${orderNo} was already ${standing}.`, {
        recordId: twin.id,
      });
    }
    if (step.ledger.orders.get(step.recordId)) refuse("id_taken", "Another order has this id.");
    const blank: Order = {
      id: step.recordId,
      companyId: step.actor.companyId,
      siteId: step.site.id,
      orderNo,
      customerName,
      customerEmail,
      customerPhone: phone,
      status: "received",
      ...NO_CODES,
      createdAt: step.at,
      updatedAt: step.at,
      finishedAt: null,
      version: 0,
    };
    return addParcel(step, blank, label);
  },

  "order.parcel_added": (step, label) =>
    addParcelFrom(step.basis, step, openOrderInHand(step), label),

  "order.parcel_removed": (step, { packageId }) =>
    ifCurrent(step, "order_changed", {}, (order) => {
      const parcels = parcelsOfOrder(step.ledger, order.id);
      const parcel = found(
        parcels.find(({ id }) => id === step.realId(packageId)),
        "package",
      );
      const places = parcels.filter((other) => other !== parcel).map((other) => other.locationId);
      if (places.length === 0)
        refuse("last_parcel", "This is the order's only parcel. Return the order instead.");
      const closedReason = "mis_scan";
      step.move(
        parcel,
        "closed",
        { orderId: null, status: "received", locationId: null, closedReason },
        about(order, { facts: { closedReason } }),
      );
      return settle(step, order, statusGiven(order, places));
    }),

  "order.shelved": (step, payload) => place(step, "shelved", payload),
  "order.relocated": (step, payload) => place(step, "relocated", payload),
  "order.edited": (step, payload) =>
    ifCurrent(step, "order_changed", {}, (order) => correctCustomer(step, order, payload)),
  "order.returned": (step, telling) =>
    ifCurrent(step, "returned", telling, (order) => finish(step, order, "returned", telling)),

  "order.notified": (step, { noticeId, channels }) => {
    const pinExpiresAt = pickupDeadline(step.at);
    const change = { status: "notified", noticeId, pinExpiresAt, failedAttempts: 0 } as const;
    return advance(step, openOrderInHand(step), change, "notified", { facts: { channels } });
  },

  "order.code_missed": (step) => {
    const before = openOrderInHand(step);
    // The version stays: a customer's typo must not make a colleague's queued relocation conflict.
    const order = step.changeOrder(before, {
      failedAttempts: before.failedAttempts + 1,
      version: before.version,
    });
    if (isLocked(order)) {
      for (const parcel of parcelsOfOrder(step.ledger, order.id))
        step.remark(parcel, "pickup_locked", about(order));
    }
    return { basis: order.version };
  },

  "order.picked_up": (step) => {
    const order = openOrderInHand(step);
    return finish(step, order, "picked_up", { details: { recipientName: order.customerName } });
  },
} satisfies Partial<Rules>;
