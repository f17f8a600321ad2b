import { z } from "zod";
import { parcelSchema } from "../packages/parcel";
import { masterSchema } from "./master";

/** "elsewhere" is a carton that was left behind, came by another master, or was written off. */
const cartonFateSchema = z.enum(["loaded", "in_transit", "arrived", "short", "extra", "elsewhere"]);
export type CartonFate = z.infer<typeof cartonFateSchema>;

/** Once a master ships, weight, pieces and damage stay as they were then. The rest is the present. */
const manifestLineSchema = parcelSchema
  .pick({
    id: true,
    trackingNo: true,
    weightKg: true,
    pieces: true,
    damageType: true,
    status: true,
    version: true,
  })
  .extend({ fate: cartonFateSchema });
export type ManifestLine = z.infer<typeof manifestLineSchema>;

export const masterDetailSchema = masterSchema.extend({
  children: z.array(manifestLineSchema),
  extras: z.array(manifestLineSchema),
});
export type MasterDetail = z.infer<typeof masterDetailSchema>;
