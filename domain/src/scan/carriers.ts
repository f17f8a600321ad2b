import { z } from "zod";
import { lineField } from "../fields";

export const CARRIER_NAMES = {
  amazon: "Amazon",
  auspost: "Australia Post",
  bring: "Bring",
  canada_post: "Canada Post",
  dhl: "DHL",
  dpd: "DPD",
  evri: "Evri",
  fedex: "FedEx",
  gls: "GLS",
  ontrac: "OnTrac",
  postnl: "PostNL",
  postnord: "PostNord",
  purolator: "Purolator",
  royal_mail: "Royal Mail",
  ups: "UPS",
  usps: "USPS",
  yodel: "Yodel",
  internal: "In-house",
  other: "Other carrier",
} as const;
export type Carrier = keyof typeof CARRIER_NAMES;

const namesByKey = new Map<string, string>(Object.entries(CARRIER_NAMES));
const keysBySpelling = new Map(
  [...namesByKey].flatMap(([key, name]) => [
    [key, key] as const,
    [name.toLowerCase(), key] as const,
  ]),
);

/** Any carrier is welcome. Those we know are stored by key, so that "UPS" and "ups" are one. */
export const carrierField = z
  .string("Choose a carrier.")
  .pipe(lineField(60).min(1, "Choose a carrier."))
  .overwrite((typed) => keysBySpelling.get(typed.toLowerCase()) ?? typed);

export function carrierName(carrier: string): string {
  return namesByKey.get(carrier) ?? carrier;
}
