import { z } from "zod";
import { type Module, moduleSchema } from "../company/access";
import { idField, searchQuerySchema } from "../fields";
import { parcelEventSchema } from "./event";
import { parcelSchema, type ParcelStatus, parcelStatusSchema, STATUS_NAMES } from "./parcel";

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

const MODULE_STATUSES: Record<Module, ParcelStatus[]> = {
  internal_ops: [
    "assigned",
    "in_transit",
    "held",
    "attempted",
    "delivered",
    "desk_pickup",
    "transferred_mailroom",
  ],
  click_collect: ["shelved", "notified", "picked_up", "returned"],
  crossdock: ["consolidated", "shipped"],
};

/** The status filters that make sense in some modules. */
export function statusFilters(
  modules: Module[],
): { value: NonNullable<ParcelQuery["status"]>; label: string }[] {
  const statuses = ["received" as const, ...modules.flatMap((module) => MODULE_STATUSES[module])];
  return [
    ...statuses.map((value) => ({ value, label: STATUS_NAMES[value] })),
    { value: "closed", label: "Closed" },
  ];
}
