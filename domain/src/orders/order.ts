import { z } from "zod";
import { idField, searchQuerySchema } from "../fields";
import { parcelEventSchema } from "../packages/event";
import { parcelSchema } from "../packages/parcel";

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

export const channelSchema = z.enum(["email", "sms"]);
export type Channel = z.infer<typeof channelSchema>;

export const notificationSchema = z
  .object({
    id: z.string(),
    orderId: z.string(),
    channel: channelSchema,
    kind: z.enum(["pickup", "reminder"]),
    status: z.enum(["queued", "sent", "failed"]),
    reason: z.string().nullable(),
    at: z.string(),
  })
  .meta({ id: "Notification" });
export type CustomerNotification = z.infer<typeof notificationSchema>;

export const orderDetailSchema = orderSchema.extend({
  packages: z.array(parcelSchema),
  events: z.array(parcelEventSchema),
  notifications: z.array(notificationSchema),
});
export type OrderDetail = z.infer<typeof orderDetailSchema>;

export const orderQuerySchema = searchQuerySchema.extend({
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
