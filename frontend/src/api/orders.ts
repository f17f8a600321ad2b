import {
  type Channel,
  MINUTE,
  type NotifiedOrder,
  notifiedOrderSchema,
  type Order,
  type OrderDetail,
  orderDetailSchema,
  type OrderQuery,
  orderSchema,
  type OrderWithParcels,
  orderWithParcelsSchema,
  type Page,
  pageOf,
  type PickupMatch,
  pickupMatchSchema,
  type PickupProof,
} from "@handtrail/domain";
import type { Endpoint } from "./backend";

const pathOf = (id: string): string => `/orders/${encodeURIComponent(id)}`;

export const orderCalls = {
  list: (query: Partial<OrderQuery>): Endpoint<Page<Order>> => ({
    path: "/orders",
    query,
    reply: pageOf(orderSchema),
  }),
  detail: (id: string): Endpoint<OrderDetail> => ({ path: pathOf(id), reply: orderDetailSchema }),
  notify: (id: string, channels: Channel[], idempotencyKey: string): Endpoint<NotifiedOrder> => ({
    method: "POST",
    path: `${pathOf(id)}/notify`,
    body: { channels },
    idempotencyKey,
    // The server waits for the mail server and the gateway.
    timeout: MINUTE,
    reply: notifiedOrderSchema,
  }),
  verify: (body: PickupProof, idempotencyKey?: string): Endpoint<PickupMatch> => ({
    method: "POST",
    path: "/orders/verify",
    body,
    idempotencyKey,
    reply: pickupMatchSchema,
  }),
  release: (
    { order, ticket }: PickupMatch,
    idempotencyKey: string,
  ): Endpoint<OrderWithParcels> => ({
    method: "POST",
    path: `${pathOf(order.id)}/release`,
    body: { ticket },
    idempotencyKey,
    reply: orderWithParcelsSchema,
  }),
};
