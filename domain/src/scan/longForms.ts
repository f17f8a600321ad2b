import type { Carrier } from "./carriers";
import * as check from "./checkDigits";
import { printedFormOf } from "./printedNumbers";
import type { Reading } from "./reading";

interface LongForm {
  /** Its first group is the printed number. */
  shape: RegExp;
  /** Left out where the printed number itself tells. */
  carrier?: Carrier;
  passes?: (number: string, payload: string) => boolean;
  prefix?: string;
}

const isUsps = (number: string): boolean => printedFormOf(number)?.carrier === "usps";
const endsInDpdCheck = (_: string, payload: string): boolean => check.dpd(payload);

/** Barcodes that hold more, or less, than the number printed under them. */
const LONG_FORMS: LongForm[] = [
  { shape: /^420\d{5}(\d{20,30})$/, carrier: "usps", passes: isUsps },
  { shape: /^420\d{9}(\d{20,26})$/, carrier: "usps", passes: isUsps },
  { shape: /^\d{20}00(\d{12})$/, carrier: "fedex", passes: check.fedex },
  {
    shape: /^(?:96|10|11)\d{18}(?:00)?(\d{12}|\d{14})$/,
    carrier: "fedex",
    passes: (_, all) => all.length === 34,
  },
  { shape: /^\d{11}(\d{12})\d{11}$/, carrier: "purolator", passes: check.luhn },
  { shape: /^96\d{5}(\d{15})$/, carrier: "fedex", passes: check.gs1 },
  { shape: /^3\d{15}(\d{12})\d{4}$/, carrier: "fedex", passes: check.fedex },
  {
    shape: /^019931265099999891([A-Z0-9]{21}|[A-Z0-9]{23})(?:$|420\d{4}|8008\d{12}|92\d{8})/,
    carrier: "auspost",
  },
  { shape: /^J(JD\d{9,22})$/ },
  { shape: /^%[A-Z0-9]{7}(\d{14})\d{6}$/, carrier: "dpd" },
  { shape: /^[A-Z0-9]{7}(\d{14})\d{6}[A-Z0-9]$/, carrier: "dpd", passes: endsInDpdCheck },
  { shape: /^(\d{14})[A-Z0-9]$/, carrier: "dpd", passes: endsInDpdCheck },
  { shape: /^\d[A-Z][A-Z0-9]{5}(\d{16})\d{5}$/, carrier: "canada_post", passes: check.gs1 },
  { shape: /^(370\d{15})$/, passes: check.gs1, prefix: "00" },
];

export function readLongForm(payload: string): Reading | undefined {
  const [first, second] = LONG_FORMS.flatMap(({ shape, carrier, passes, prefix = "" }) => {
    const number = shape.exec(payload)?.[1];
    if (!number || passes?.(number, payload) === false) return [];
    const trackingNo = prefix + number;
    return [{ trackingNo, carrier: carrier ?? printedFormOf(trackingNo)?.carrier ?? null }];
  });
  // Without its separator, a USPS code can split after five or nine postcode digits.
  if (first?.carrier === "usps" && second?.carrier === "usps") return { reject: "ambiguous" };
  return first;
}
