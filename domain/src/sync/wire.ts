import { z } from "zod";
import { outcomeSchema } from "../actions/outcome";
import { employeeSchema } from "../directory/employee";
import { locationSchema } from "../directory/location";
import { idField, instantField, versionField } from "../fields";
import { LIMITS } from "../limits";
import { masterSchema } from "../masters/master";
import { orderSchema } from "../orders/order";
import { imageKindSchema } from "../packages/image";
import { parcelSchema } from "../packages/parcel";
import { DAY } from "../time";

/** How long a finished record stays in a phone's working set. */
export const RECENT = 3 * DAY;

const senderSchema = z.object({
  /** What the phone's clock reads now, which shows whether its times can be believed. */
  sentAt: instantField.optional(),
  /** The deactivated user whose outbox an admin is handing in. */
  onBehalfOf: idField.optional(),
});
export type Sender = z.infer<typeof senderSchema>;

export const syncRequestSchema = senderSchema.extend({
  // Only the id is checked here: one malformed action must not turn the whole batch away.
  actions: z
    .array(z.looseObject({ id: idField }))
    .max(LIMITS.batchActions, `A batch holds at most ${LIMITS.batchActions} actions.`),
  /** Lost actions that a person has dismissed or applied again. Their conflicts are closed. */
  settled: z.array(idField).max(LIMITS.batchActions).optional(),
});
export type SyncRequest = z.infer<typeof syncRequestSchema>;

/** The fields beside the file in an upload. All but `kind` are for a photo that was queued. */
export const uploadFieldsSchema = senderSchema.extend({
  kind: imageKindSchema.default("photo"),
  at: instantField.optional(),
  siteId: idField.optional(),
  revision: z.coerce.number().pipe(versionField).optional(),
});
export type UploadFields = z.infer<typeof uploadFieldsSchema>;

export const uploadReplySchema = z.object({ url: z.string(), record: parcelSchema });
export type UploadReply = z.infer<typeof uploadReplySchema>;

const recordsSchema = z.object({
  packages: z.array(parcelSchema),
  orders: z.array(orderSchema),
  masters: z.array(masterSchema),
});
export type Records = z.infer<typeof recordsSchema>;

/** The outcomes stop at the first fault. The records are as they stand now. */
export const syncReplySchema = recordsSchema.extend({ outcomes: z.array(outcomeSchema) });
export type SyncReply = z.infer<typeof syncReplySchema>;

export const changesSchema = recordsSchema.extend({
  employees: z.array(employeeSchema),
  locations: z.array(locationSchema),
  /** Records that changed and are not, or no longer, in this user's working set. */
  removed: z.array(z.string()),
  /** This page starts a fresh load: what the load does not bring is gone. */
  reset: z.boolean(),
  more: z.boolean(),
  cursor: z.string(),
  /** The server's time, by which a phone tells what is no longer recent. Its own may be wrong. */
  asOf: z.string(),
});
export type Changes = z.infer<typeof changesSchema>;
