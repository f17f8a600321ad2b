import { z } from "zod";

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
    unweighedCount: z.int(),
    /** Cartons that were missing when its arrival was finished. */
    shortCount: z.int(),
    /** Cartons that came off it without being on its manifest. */
    extraCount: z.int(),
    nextCarrier: z.string().nullable(),
    destination: z.string().nullable(),
    destinationSiteId: z.string().nullable(),
    /** The 18 digits on its label, where the company has a GS1 prefix. */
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

export const MASTER_STAGE_NAMES = {
  open: "Open",
  closed: "Closed",
  discarded: "Discarded",
  shipped: "Shipped",
  arrived: "Arrived",
} as const;
export type MasterStage = keyof typeof MASTER_STAGE_NAMES;

/** Its status, with the two endings that the status alone does not show. */
export function masterStage({ status, arrivedAt, finishedAt }: Master): MasterStage {
  if (arrivedAt) return "arrived";
  return status === "closed" && finishedAt ? "discarded" : status;
}

export function kilograms(weightKg: number): string {
  return `${weightKg.toLocaleString("en")} kg`;
}

/** A sum with cartons missing from it must not pass for the whole weight. */
export function loadWeight({ weightKg, unweighedCount }: Master): string {
  if (unweighedCount === 0) return kilograms(weightKg);
  return weightKg === 0 ? "Not weighed" : `Over ${kilograms(weightKg)}`;
}
