import type { z } from "zod";
import { idField, searchQuerySchema, textField } from "../fields";
import { carrierName } from "../scan/carriers";
import { bareScan } from "../scan/readScan";
import { foldName, searchWords } from "../words";
import { readMasterLabel } from "./label";
import { type Master, masterStatusSchema } from "./master";

export const masterQuerySchema = searchQuerySchema.extend({
  /** A whole reference or SSCC, as scanned. Unlike `query`, it matches no part of another. */
  label: textField(100).optional(),
  status: masterStatusSchema.optional(),
  /** The site that loaded it. */
  siteId: idField.optional(),
});
export type MasterQuery = z.infer<typeof masterQuerySchema>;

export function masterSearchText({ reference, sscc, destination, nextCarrier }: Master): string {
  return foldName(
    [reference, sscc, destination, nextCarrier && carrierName(nextCarrier)].join(" "),
  );
}

export function masterSearchWords(query: string): string[] {
  const { sscc } = readMasterLabel(query);
  return sscc ? [sscc] : searchWords(bareScan(query));
}

/** The server's search, over the masters that a phone holds. */
export function matchingMasters(masters: Master[], query: string): Master[] {
  const words = masterSearchWords(query);
  return masters.filter((master) => {
    const text = masterSearchText(master);
    return words.every((word) => text.includes(word));
  });
}
