import { z } from "zod";
import { moduleSchema } from "../company/access";
import { idField, searchQuerySchema } from "../fields";
import { parcelEventSchema } from "./event";
import { parcelSchema, parcelStatusSchema } from "./parcel";

export const parcelQuerySchema = searchQuerySchema.extend({
  /** "closed" finds those closed with a reason, which no other status does. */
  status: z.enum([...parcelStatusSchema.options, "closed"]).optional(),
  module: moduleSchema.optional(),
  siteId: idField.optional(),
});
export type ParcelQuery = z.infer<typeof parcelQuerySchema>;

export const parcelDetailSchema = parcelSchema.extend({
  events: z.array(parcelEventSchema),
  photos: z.array(
    z.object({ id: z.string(), packageId: z.string(), url: z.string(), uploaded: z.boolean() }),
  ),
});
export type ParcelDetail = z.infer<typeof parcelDetailSchema>;
