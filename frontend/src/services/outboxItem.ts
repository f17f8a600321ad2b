import { actionEnvelopeSchema, type ImageKind, outcomeSchema } from "@handtrail/domain";
import { z } from "zod";

/** A release that changes what is stored raises this, and still reads every earlier format. */
export const OUTBOX_FORMAT = 1;

export const outboxItemSchema = z.object({
  format: z.literal(OUTBOX_FORMAT),
  /** Its place in the queue. */
  place: z.number(),
  action: actionEnvelopeSchema,
  /** Shared by the actions of one save on one record, which the user counts as one. */
  saveId: z.string(),
  /** The tracking or order number, to name it by when its record is not at hand. */
  label: z.string(),
  userName: z.string(),
  /** How often the server has failed on this very action. */
  faults: z.int(),
  /** Set once it lost a conflict or was refused. It then waits for a person. */
  parked: outcomeSchema.nullable(),
});
export type OutboxItem = z.infer<typeof outboxItemSchema>;

/** The kind of image that an action goes up with. The image's id and file name are the action's id. */
export function imageKindOf({ type }: Pick<OutboxItem["action"], "type">): ImageKind | undefined {
  if (type === "package.photo") return "photo";
  return type === "package.delivered" ? "signature" : undefined;
}

export const isPhoto = (item: OutboxItem): boolean => imageKindOf(item.action) === "photo";

export function countSaves(items: readonly OutboxItem[]): number {
  return new Set(items.map((item) => item.saveId)).size;
}
