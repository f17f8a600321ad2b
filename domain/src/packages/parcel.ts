import { z } from "zod";
import { moduleSchema } from "../company/access";
import { sizeSchema } from "../directory/location";
import { DAY } from "../time";

export const parcelStatusSchema = z.enum([
  "received",
  "assigned",
  "in_transit",
  "held",
  "attempted",
  "delivered",
  "desk_pickup",
  "transferred_mailroom",
  "shelved",
  "notified",
  "picked_up",
  "returned",
  "consolidated",
  "shipped",
]);
export type ParcelStatus = z.infer<typeof parcelStatusSchema>;

export const STATUS_NAMES: Record<ParcelStatus, string> = {
  received: "Received",
  assigned: "Assigned",
  in_transit: "In transit",
  held: "Held",
  attempted: "Attempted",
  delivered: "Delivered",
  desk_pickup: "Desk pickup",
  transferred_mailroom: "Transferred",
  shelved: "Shelved",
  notified: "Notified",
  picked_up: "Picked up",
  returned: "Returned",
  consolidated: "Consolidated",
  shipped: "Shipped",
};

export const damageTypeSchema = z.enum(["crushed", "torn", "wet", "open", "other"]);
export type DamageType = z.infer<typeof damageTypeSchema>;

export const DAMAGE_NAMES: Record<DamageType, string> = {
  crushed: "Crushed",
  torn: "Torn",
  wet: "Wet",
  open: "Open",
  other: "Other",
};

export const closedReasonSchema = z.enum([
  "mis_scan",
  "lost",
  "returned_to_sender",
  "handed_to_carrier",
]);
export type ClosedReason = z.infer<typeof closedReasonSchema>;

export const CLOSED_REASON_NAMES: Record<ClosedReason, string> = {
  mis_scan: "Mis-scan",
  lost: "Lost",
  returned_to_sender: "Returned to sender",
  handed_to_carrier: "Handed to carrier",
};

/** The API's "package". That word is reserved in JavaScript, so the code says "parcel". */
export const parcelSchema = z
  .object({
    id: z.string(),
    companyId: z.string(),
    siteId: z.string(),
    module: moduleSchema,
    trackingNo: z.string(),
    carrier: z.string(),
    weightKg: z.number().nullable(),
    pieces: z.int(),
    status: parcelStatusSchema,
    closedReason: closedReasonSchema.nullable(),
    recipientEmployeeId: z.string().nullable(),
    /** The name on the label, while nobody in the directory matches it. */
    addressee: z.string().nullable(),
    orderId: z.string().nullable(),
    masterId: z.string().nullable(),
    locationId: z.string().nullable(),
    size: sizeSchema.nullable(),
    chilled: z.boolean(),
    damaged: z.boolean(),
    damageType: damageTypeSchema.nullable(),
    photoCount: z.int(),
    /** Unlike the version, this also counts notes, photos and events that were not applied. */
    eventCount: z.int(),
    createdAt: z.string(),
    updatedAt: z.string(),
    /** When it took its present status. */
    statusAt: z.string(),
    /** When it stopped being anybody's work: closed, or shipped. */
    finishedAt: z.string().nullable(),
    version: z.int(),
  })
  .meta({ id: "Package" });
export type Parcel = z.infer<typeof parcelSchema>;

type Standing = Pick<Parcel, "status" | "closedReason">;

export function isClosed({ status, closedReason }: Standing): boolean {
  return (
    closedReason !== null ||
    status === "delivered" ||
    status === "picked_up" ||
    status === "returned"
  );
}

/** After this many days, a mailroom parcel stands out in lists, and a held one gets its reminder. */
export const LONG_WAIT_DAYS = 3;

/** How many whole days an open mailroom parcel has been in, if that is long. */
export function daysOverlong(parcel: Parcel, now: number): number | undefined {
  if (parcel.module !== "internal_ops" || parcel.finishedAt) return undefined;
  const days = Math.floor((now - Date.parse(parcel.createdAt)) / DAY);
  return days >= LONG_WAIT_DAYS ? days : undefined;
}

export function standingName({ status, closedReason }: Standing): string {
  return closedReason ? CLOSED_REASON_NAMES[closedReason] : STATUS_NAMES[status];
}
