import {
  believedTime,
  isLocked,
  isOverdue,
  type LedgerView,
  type Order,
  orderByNumber,
  orderQueryReadings,
  orderSchema,
  orderSearchText,
  type OrderWithParcels,
  type Parcel,
  type ParcelEvent,
  parcelsOfOrder,
} from "@handtrail/domain";
import { orderCalls } from "../api/orders";
import { withPatience } from "./lookUp";
import type { Shift } from "./shift";

/** Shows the server's answer at once, without waiting for the change feed. */
export function keepOrder({ workingSet }: Shift, order: OrderWithParcels): Promise<void> {
  return workingSet.absorb({ orders: [orderSchema.parse(order)], packages: order.packages });
}

async function fetchByNumber(shift: Shift, orderNo: string): Promise<void> {
  const {
    items: [latest],
  } = await shift.backend.call(orderCalls.list({ orderNo, limit: 1 }));
  if (latest) await keepOrder(shift, await shift.backend.call(orderCalls.detail(latest.id)));
}

/** The order with a number. The server gets a moment to add one that the phone does not hold. */
export async function lookUpOrder(shift: Shift, orderNo: string): Promise<Order | undefined> {
  const held = (): Order | undefined => orderByNumber(shift.view.get().ledger, orderNo);
  if (!held() && !shift.courier.link.get().offline)
    await withPatience(() => fetchByNumber(shift, orderNo));
  return held();
}

/** By name, number or a phone's last digits. Those that a code can open come first. */
export function findOrders(orders: Order[], query: string): Order[] {
  const readings = orderQueryReadings(query);
  const rank = (order: Order): string =>
    `${Number(!order.noticeId)} ${order.customerName.toLowerCase()}`;
  return orders
    .filter((order) => {
      const text = orderSearchText(order);
      return readings.some((words) => words.every((word) => text.includes(word)));
    })
    .sort((a, b) => (rank(a) < rank(b) ? -1 : 1));
}

export type CounterPile = "toShelve" | "toNotify" | "waiting" | "overdue" | "locked" | "done";

/** What an order is waiting for. */
export function pileOf(order: Order, ledger: LedgerView, now: number): CounterPile {
  if (order.finishedAt) return "done";
  if (isLocked(order)) return "locked";
  if (isOverdue(order, now)) return "overdue";
  if (parcelsOfOrder(ledger, order.id).some(({ locationId }) => !locationId)) return "toShelve";
  return order.noticeId ? "waiting" : "toNotify";
}

/** Open orders with the longest wait first, and today's finished ones with the latest first. */
export function counterPiles(
  orders: Order[],
  ledger: LedgerView,
  now: number,
  today: string,
): Record<CounterPile, Order[]> {
  const piles: Record<CounterPile, Order[]> = {
    toShelve: [],
    toNotify: [],
    waiting: [],
    overdue: [],
    locked: [],
    done: [],
  };
  const since = (order: Order): string => order.finishedAt ?? order.pinExpiresAt ?? order.createdAt;
  const current = orders.filter(({ finishedAt }) => !finishedAt || finishedAt >= today);
  for (const order of current.sort((a, b) => (since(a) < since(b) ? -1 : 1)))
    piles[pileOf(order, ledger, now)].push(order);
  piles.done.reverse();
  return piles;
}

/** Parcels that were received at the counter and belong to no order yet. */
export function looseParcels(parcels: Parcel[]): Parcel[] {
  return parcels.filter(
    ({ module, orderId, finishedAt }) => module === "click_collect" && !orderId && !finishedAt,
  );
}

/**
 * One timeline from the histories of an order's parcels, each oldest first. What happened to
 * several at once is told once, and no clock can put a parcel's own events out of sequence.
 */
export function orderTimeline(events: ParcelEvent[]): ParcelEvent[] {
  const reached = new Map<string, string>();
  const steps = new Map<string, { event: ParcelEvent; time: string }>();
  for (const event of events) {
    const [own, before = ""] = [believedTime(event), reached.get(event.packageId)];
    const time = own > before ? own : before;
    reached.set(event.packageId, time);
    // A parcel that only followed the order's status says less than the one that was acted on.
    const told = steps.get(event.actionId);
    if (!told || told.event.type === "order_changed") steps.set(event.actionId, { event, time });
  }
  return [...steps.values()]
    .sort((a, b) => Date.parse(a.time) - Date.parse(b.time))
    .map(({ event }) => ({ ...event, facts: { ...event.facts, orderNo: undefined } }));
}
