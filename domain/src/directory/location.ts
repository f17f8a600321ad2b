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

export function newLocation(siteId: string, id: string, input: LocationInput): StorageLocation {
  const { zone, shelf, bin, size = "M", chilled = false } = input;
  return { id, siteId, zone, shelf, bin, size, chilled, archived: false };
}

export type BinPlace = Pick<StorageLocation, "zone" | "shelf" | "bin">;

export function binName({ zone, shelf, bin }: BinPlace): string {
  return `${zone}-${shelf}-${bin}`;
}

const { compare } = new Intl.Collator("en", { numeric: true });

/** For `sort`: shelf 10 comes after shelf 9. */
export function inShelfOrder(a: BinPlace, b: BinPlace): number {
  return compare(binName(a), binName(b));
}

export function findBins(bins: StorageLocation[], query: string): StorageLocation[] {
  const plain = (text: string): string => text.trim().toLowerCase().replace(/\s+/g, "-");
  const sought = plain(query);
  return bins.filter((bin) => plain(binName(bin)).includes(sought));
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
