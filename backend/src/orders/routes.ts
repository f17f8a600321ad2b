import {
  notifiedOrderSchema,
  notifyRequestSchema,
  orderDetailSchema,
  orderQuerySchema,
  orderSchema,
  orderWithParcelsSchema,
  pageOf,
  pickupMatchSchema,
  pickupProofSchema,
  releaseRequestSchema,
} from "@handtrail/domain";
import { route } from "../http/route";
import { actionRoute } from "../sync/actionRoute";
import { notifyCustomer } from "./notify";
import { releaseOrder, verifyPickup } from "./pickup";
import { orderDetail, searchOrders } from "./reads";

export const orderRoutes = [
  route({
    method: "get",
    path: "/orders",
    summary: "Find orders by number, or by the customer's name, email or phone",
    access: "click_collect",
    query: orderQuerySchema,
    reply: pageOf(orderSchema),
    handle: ({ context, caller, query }) => searchOrders(context.db, caller.company.id, query),
  }),
  route({
    method: "get",
    path: "/orders/:id",
    summary: "One order, with its packages, their events, and its messages",
    access: "click_collect",
    reply: orderDetailSchema,
    handle: ({ context, caller, id }) => orderDetail(context.db, caller.company.id, id),
  }),
  actionRoute({
    method: "post",
    path: "/orders",
    summary: "Receive an order. A duplicate gives 200 and the existing one",
    status: 201,
    actions: ["order.created"],
  }),
  actionRoute({
    method: "patch",
    path: "/orders/:id",
    summary: "Correct the customer's details",
    actions: ["order.edited"],
  }),
  actionRoute({
    method: "post",
    path: "/orders/:id/events",
    summary: "Shelve, relocate or return an order, or change its parcels",
    actions: [
      "order.shelved",
      "order.relocated",
      "order.returned",
      "order.parcel_added",
      "order.parcel_removed",
    ],
  }),
  route({
    method: "post",
    path: "/orders/:id/notify",
    summary: "Send the customer a new PIN and QR code. `notifications` holds this call's results",
    access: "click_collect",
    body: notifyRequestSchema,
    reply: notifiedOrderSchema,
    handle: ({ context, caller, id, actionId, body }) =>
      notifyCustomer(context, caller, { orderId: id, noticeId: actionId, ...body }),
  }),
  route({
    method: "post",
    path: "/orders/verify",
    summary: "Check a customer's QR code or PIN. A match gives the ticket for the release",
    access: "click_collect",
    body: pickupProofSchema,
    reply: pickupMatchSchema,
    handle: ({ context, caller, actionId, body }) => verifyPickup(context, caller, body, actionId),
  }),
  route({
    method: "post",
    path: "/orders/:id/release",
    summary: "Hand an order over to its customer",
    access: "click_collect",
    body: releaseRequestSchema,
    reply: orderWithParcelsSchema,
    handle: ({ context, caller, id, actionId, body }) =>
      releaseOrder(context, caller, { orderId: id, actionId, ...body }),
  }),
];
