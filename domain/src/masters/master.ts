import { z } from "zod";
import { idField, searchQuerySchema } from "../fields";

export const masterStatusSchema = z.enum(["open", "closed", "shipped"]);

export const masterSchema = z
  .object({
    id: z.string(),
    companyId: z.string(),
    siteId: z.string(),
    reference: z.string(),
    status: masterStatusSchema,
    childCount: z.int(),
    /** Of the cartons that have a weight. */
    weightKg: z.number(),
    nextCarrier: z.string().nullable(),
    destination: z.string().nullable(),
    destinationSiteId: z.string().nullable(),
    sscc: z.string().nullable(),
    labelUrl: z.string().nullable(),
    createdAt: z.string(),
    updatedAt: z.string(),
    shippedAt: z.string().nullable(),
    arrivedAt: z.string().nullable(),
    /** When it left the company, arrived at its site, or was discarded empty. */
    finishedAt: z.string().nullable(),
    version: z.int(),
  })
  .meta({ id: "MasterShipment" });
export type Master = z.infer<typeof masterSchema>;

export const masterQuerySchema = searchQuerySchema.extend({
  status: masterStatusSchema.optional(),
  siteId: idField.optional(),
});
export type MasterQuery = z.infer<typeof masterQuerySchema>;
