import { z } from "zod";
import { gs1 } from "./checkDigits";
import { readContainer } from "./containers";
import { readLongForm } from "./longForms";
import { looksMistyped, printedFormOf } from "./printedNumbers";
import { GROUP_SEPARATOR, type Reading, SCAN_HINTS, type ScanReject } from "./reading";

/** More than any barcode holds. */
const LONGEST_PAYLOAD = 8000;
const RETAIL_SYMBOLOGIES = new Set(["ean13", "ean8", "upc_a", "upc_e"]);
const ROUTING_CODE = /^(420(\d{5}|\d{9})|421\d{3}[A-Z0-9]{3,9}|(2L|403)[A-Z0-9]+\+[A-Z0-9+]*)$/;
const PRODUCT_CODE = /^01(\d{14})(?:$|1[01357]|2[01]|3\d)/;
const USPS_AFTER_POSTCODE = new RegExp(`^420(?:\\d{5}|\\d{9})${GROUP_SEPARATOR}(?=\\d{20})`);

/** A payload without what the scanner added: line ends, an AIM prefix, a leading separator. */
export function bareScan(raw: string): string {
  const payload = raw.trim().replace(/^\][A-Za-z][0-9A-Za-z]/, "");
  return payload.startsWith(GROUP_SEPARATOR) ? payload.slice(1) : payload;
}

/** Upper case, without the spaces and brackets that labels print for the eye. */
export function compactNumber(text: string): string {
  return text
    .replaceAll(GROUP_SEPARATOR, "")
    .replace(/\s+/g, "")
    .replace(/\((\d{2,4})\)/g, "$1")
    .replace(/[a-z]+/g, (letters) => letters.toUpperCase());
}

function shapeFault(number: string): ScanReject | undefined {
  if (/[^A-Z0-9-]/.test(number)) return "invalid_characters";
  if (number.length < 4) return "too_short";
  return number.length > 40 ? "too_long" : undefined;
}

/** Takes a number as it stands, if it is 4 to 40 of A–Z, 0–9 and hyphen. */
export function readVerbatim(raw: string): Reading {
  const trackingNo = compactNumber(bareScan(raw));
  const reject = shapeFault(trackingNo);
  return reject ? { reject } : { trackingNo, carrier: null };
}

function doubtAbout(number: string): ScanReject | undefined {
  if (ROUTING_CODE.test(number)) return "routing_code";
  const product = PRODUCT_CODE.exec(number)?.[1];
  if (product && gs1(product)) return "product_barcode";
  return looksMistyped(number) ? "bad_check_digit" : shapeFault(number);
}

function readLinear(payload: string, symbology?: string): Reading {
  const trackingNo = compactNumber(payload.replace(USPS_AFTER_POSTCODE, ""));
  const form = printedFormOf(trackingNo, symbology);
  return (!form && readLongForm(trackingNo)) || { trackingNo, carrier: form?.carrier ?? null };
}

/** Turns what a camera, a hand scanner or a keyboard gave into the number printed on the label. */
export function readScan(raw: string, symbology?: string | null): Reading {
  if (raw.length > LONGEST_PAYLOAD) return { reject: "too_long" };
  if (symbology && RETAIL_SYMBOLOGIES.has(symbology)) return { reject: "product_barcode" };
  const payload = bareScan(raw);
  const reading = readContainer(payload) ?? readLinear(payload, symbology ?? undefined);
  // Doubting the result, not the payload, makes a label and its typed number read alike.
  const reject = "reject" in reading ? reading.reject : doubtAbout(reading.trackingNo);
  return reject ? { reject } : reading;
}

/** The number to take when a clerk, with the label in hand, overrules a doubt about a scan. */
export function overruledNumber(raw: string): string | null {
  const payload = bareScan(raw);
  const reading = readContainer(payload) ?? readLinear(payload);
  return "reject" in reading || shapeFault(reading.trackingNo) ? null : reading.trackingNo;
}

export const scanField = z
  .string("Scan or type the tracking number.")
  .min(1, "Scan or type the tracking number.")
  .max(LONGEST_PAYLOAD, SCAN_HINTS.too_long);

/** What to look for inside tracking numbers: a scanned label's number, or the part that was typed. */
export function numberSought(query: string): string | null {
  const part = compactNumber(query);
  return overruledNumber(query) ?? (shapeFault(part) === "too_short" && part !== "" ? part : null);
}
