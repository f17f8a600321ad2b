import { z } from "zod";
import { idField, lineField } from "../fields";
import { bareScan } from "../scan/readScan";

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
// Code 128 packs two digits into a symbol, so fourteen fit a shelf label where a whole id would not.
const BIN_CODE_DIGITS = 14;
const BIN_CODE_MODULUS = BigInt("99999999999973");

/** What a bin's barcode holds. It comes from the id, so that a printed label outlives a renaming. */
export function binCode(locationId: string): string {
  const digits = BigInt(`0x${locationId.replaceAll("-", "")}`) % BIN_CODE_MODULUS;
  return BIN_CODE_PREFIX + String(digits).padStart(BIN_CODE_DIGITS, "0");
}

export function isBinCode(raw: string): boolean {
  return bareScan(raw).toUpperCase().startsWith(BIN_CODE_PREFIX);
}

/** The one of some bins whose barcode was scanned. */
export function readBinCode(raw: string, bins: StorageLocation[]): StorageLocation | undefined {
  if (!isBinCode(raw)) return undefined;
  const code = bareScan(raw).toUpperCase();
  return bins.find(({ id }) => binCode(id) === code);
}
