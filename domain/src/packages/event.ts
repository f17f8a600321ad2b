import { z } from "zod";
import { closedReasonSchema, damageTypeSchema, parcelStatusSchema } from "./parcel";

/** A status event's type is the status that it leads to. */
export const eventTypeSchema = z.enum([
  ...parcelStatusSchema.options,
  "other",
  "photo",
  "damaged",
  "edited",
  "closed",
  "reopened",
  "relocated",
  "addressee_unknown",
  "order_joined",
  "order_changed",
  "pickup_locked",
  "unconsolidated",
  "master_closed",
  "master_reopened",
  "short",
  "extra",
  "moved_to_mailroom",
  "erased",
]);
export type EventType = z.infer<typeof eventTypeSchema>;

/** What an event says about the goods. Nothing here is personal, so it is kept for good. */
const eventFactsSchema = z
  .object({
    trackingNo: z.string(),
    carrier: z.string(),
    weightKg: z.number().nullable(),
    pieces: z.int(),
    damaged: z.boolean(),
    damageType: damageTypeSchema.nullable(),
    closedReason: closedReasonSchema,
    fromBin: z.string(),
    toBin: z.string(),
    orderNo: z.string(),
    channels: z.array(z.string()),
    masterReference: z.string(),
    nextCarrier: z.string(),
    erased: z.array(z.object({ seq: z.int(), fields: z.array(z.string()) })),
    erasedFor: z.enum(["request", "retention"]),
  })
  .partial();
export type EventFacts = z.infer<typeof eventFactsSchema>;

/** An event's names, notes and images. They are stored beside it, where they can be erased. */
export const eventDetailsSchema = z
  .object({
    userName: z.string(),
    handedInByName: z.string(),
    siteName: z.string(),
    recipientName: z.string(),
    destination: z.string(),
    note: z.string(),
    signedBy: z.string(),
    signatureUrl: z.string(),
    photoUrl: z.string(),
    imageSha256: z.string(),
  })
  .partial();
export type EventDetails = z.infer<typeof eventDetailsSchema>;

/** The part of an event that never changes and is never erased. */
export const eventSkeletonSchema = z.object({
  packageId: z.string(),
  /** Its place in the parcel's history, from 1. This orders the timeline; the times do not. */
  seq: z.int(),
  actionId: z.string(),
  type: eventTypeSchema,
  /** False where the action lost a version conflict, and so left the parcel as it was. */
  applied: z.boolean(),
  /** Null where a job erased details. */
  userId: z.string().nullable(),
  handedInBy: z.string().nullable(),
  siteId: z.string(),
  statusBefore: parcelStatusSchema.nullable(),
  statusAfter: parcelStatusSchema,
  recipientEmployeeId: z.string().nullable(),
  fromLocationId: z.string().nullable(),
  toLocationId: z.string().nullable(),
  masterId: z.string().nullable(),
  /** By the phone's clock. */
  at: z.string(),
  /** By the server's clock. */
  recordedAt: z.string(),
  clockSuspect: z.boolean(),
  facts: eventFactsSchema,
});
export type EventSkeleton = z.infer<typeof eventSkeletonSchema>;

export const parcelEventSchema = z
  .object({
    id: z.string(),
    ...eventSkeletonSchema.shape,
    ...eventDetailsSchema.shape,
    erased: z.boolean(),
  })
  .meta({ id: "Event" });
export type ParcelEvent = z.infer<typeof parcelEventSchema>;

/** An event as it is stored: in two parts. */
export interface EventEntry {
  skeleton: EventSkeleton;
  details: EventDetails;
}

export function eventOf({ skeleton, details }: EventEntry, erased = false): ParcelEvent {
  return { id: `${skeleton.packageId}:${skeleton.seq}`, ...skeleton, ...details, erased };
}

/** The time to show: the phone's, unless that was impossible. */
export function believedTime(
  event: Pick<EventSkeleton, "at" | "recordedAt" | "clockSuspect">,
): string {
  return event.clockSuspect ? event.recordedAt : event.at;
}
