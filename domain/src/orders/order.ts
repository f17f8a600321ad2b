import { z } from "zod";
import { idField, lineField, searchQuerySchema } from "../fields";
import { parcelEventSchema } from "../packages/event";
import { parcelSchema, STATUS_NAMES } from "../packages/parcel";
import { refuse } from "../refusal";
import { DAY } from "../time";
import { notificationSchema } from "./notices";

export const PICKUP_DAYS = 14;
export const PICKUP_ATTEMPTS = 5;

export const orderStatusSchema = z.enum([
  "received",
  "shelved",
  "notified",
  "picked_up",
  "returned",
]);

export const orderSchema = z
  .object({
    id: z.string(),
    companyId: z.string(),
    siteId: z.string(),
    orderNo: z.string(),
    customerName: z.string(),
    customerEmail: z.string().nullable(),
    customerPhone: z.string().nullable(),
    status: orderStatusSchema,
    /** The notice whose PIN and QR token are live. Codes and tickets of any other are dead. */
    noticeId: z.string().nullable(),
    pinExpiresAt: z.string().nullable(),
    failedAttempts: z.int(),
    createdAt: z.string(),
    updatedAt: z.string(),
    /** When it was picked up or returned. */
    finishedAt: z.string().nullable(),
    version: z.int(),
  })
  .meta({ id: "Order" });
export type Order = z.infer<typeof orderSchema>;

export const orderWithParcelsSchema = orderSchema.extend({ packages: z.array(parcelSchema) });
export type OrderWithParcels = z.infer<typeof orderWithParcelsSchema>;

export const notifiedOrderSchema = orderWithParcelsSchema.extend({
  notifications: z.array(notificationSchema),
});
export type NotifiedOrder = z.infer<typeof notifiedOrderSchema>;

export const orderDetailSchema = notifiedOrderSchema.extend({ events: z.array(parcelEventSchema) });
export type OrderDetail = z.infer<typeof orderDetailSchema>;

export const orderQuerySchema = searchQuerySchema.extend({
  /** Exactly this number, where `query` finds any part of one. */
  orderNo: lineField(40).toUpperCase().optional(),
  status: orderStatusSchema.optional(),
  siteId: idField.optional(),
});
export type OrderQuery = z.infer<typeof orderQuerySchema>;

export function isLocked(order: Order): boolean {
  return order.status === "notified" && order.failedAttempts >= PICKUP_ATTEMPTS;
}

export function isOverdue(order: Order, now: number): boolean {
  return order.pinExpiresAt !== null && Date.parse(order.pinExpiresAt) <= now;
}

/** When codes that are sent at some time expire. */
export function pickupDeadline(sentAt: string): string {
  return new Date(Date.parse(sentAt) + PICKUP_DAYS * DAY).toISOString();
}

export function requireOpenOrder(order: Order): void {
  if (order.finishedAt)
    refuse("order_closed", `This order was already ${STATUS_NAMES[order.status].toLowerCase()}.`);
}
