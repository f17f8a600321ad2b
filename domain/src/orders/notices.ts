import { z } from "zod";
import { refuse } from "../refusal";
import type { Order } from "./order";

export const channelSchema = z.enum(["email", "sms"], "Choose email or sms.");
export type Channel = z.infer<typeof channelSchema>;

export const CHANNEL_NAMES: Record<Channel, string> = { email: "Email", sms: "SMS" };
export const ADDRESS_NAMES: Record<Channel, string> = {
  email: "email address",
  sms: "phone number",
};

export const notificationSchema = z
  .object({
    id: z.string(),
    orderId: z.string(),
    channel: channelSchema,
    kind: z.enum(["pickup", "reminder"]),
    /** `sent` means that the mail server or the gateway accepted it. */
    status: z.enum(["queued", "sent", "failed"]),
    /** Why it has not gone. */
    reason: z.string().nullable(),
    at: z.string(),
  })
  .meta({ id: "Notification" });
export type CustomerNotification = z.infer<typeof notificationSchema>;

const NEEDS_CHANNEL = "Choose email, SMS or both.";

export const notifyRequestSchema = z.object({
  channels: z
    .array(channelSchema, NEEDS_CHANNEL)
    .min(1, NEEDS_CHANNEL)
    .overwrite((channels) => [...new Set(channels)]),
});

type Contacts = Pick<Order, "customerEmail" | "customerPhone">;

export function addressFor(order: Contacts, channel: Channel): string | null {
  return channel === "email" ? order.customerEmail : order.customerPhone;
}

/** The channels by which a customer can be reached. */
export function channelsOf(order: Contacts): Channel[] {
  return channelSchema.options.filter((channel) => addressFor(order, channel));
}

export function requireAddress(order: Contacts, channel: Channel): string {
  return (
    addressFor(order, channel) ??
    refuse("no_contact", `This order has no ${ADDRESS_NAMES[channel]}. Add one first.`)
  );
}
