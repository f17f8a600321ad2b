import { z } from "zod";
import { idField, lineField } from "../fields";

export const sizeSchema = z.enum(["S", "M", "L"]);
export type Size = z.infer<typeof sizeSchema>;

export const SIZE_NAMES: Record<Size, string> = { S: "Small", M: "Medium", L: "Large" };

export const locationSchema = z
  .object({
    id: z.string(),
    siteId: z.string(),
    zone: z.string(),
    shelf: z.string(),
    bin: z.string(),
    size: sizeSchema,
    chilled: z.boolean(),
    /** Deleted from the list, but kept for the history that names it. */
    archived: z.boolean(),
  })
  .meta({ id: "StorageLocation" });
export type StorageLocation = z.infer<typeof locationSchema>;

export const locationInputSchema = z.object({
  /** The user's own site, if left out. */
  siteId: idField.optional(),
  zone: lineField(20).min(1, "Enter a zone."),
  shelf: lineField(20).min(1, "Enter a shelf."),
  bin: lineField(20).min(1, "Enter a bin."),
  size: sizeSchema.optional(),
  chilled: z.boolean().optional(),
});
export type LocationInput = z.infer<typeof locationInputSchema>;

export function binName({
  zone,
  shelf,
  bin,
}: Pick<StorageLocation, "zone" | "shelf" | "bin">): string {
  return `${zone}-${shelf}-${bin}`;
}

// The colon keeps a bin's barcode from ever being taken for a tracking number.
const BIN_CODE_PREFIX = "BIN:";

/** What a bin's barcode holds. It names the id, so that a printed sheet outlives a renaming. */
export function binCode(locationId: string): string {
  return BIN_CODE_PREFIX + locationId.toUpperCase();
}

/** The location id in a bare scan, or null if it is not a bin's barcode. */
export function readBinCode(payload: string): string | null {
  if (!payload.toUpperCase().startsWith(BIN_CODE_PREFIX)) return null;
  return idField.safeParse(payload.slice(BIN_CODE_PREFIX.length)).data ?? null;
}
