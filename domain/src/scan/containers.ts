import type { Carrier } from "./carriers";
import { readLongForm } from "./longForms";
import { printedFormOf } from "./printedNumbers";
import { GROUP_SEPARATOR, type Reading } from "./reading";

const NOTHING_INSIDE: Reading = { reject: "no_tracking_number" };

/** By carrier code: who it is, and where the number sits in the field before that code. */
const MESSAGE_CARRIERS = new Map<string, [Carrier, RegExp]>([
  ["FDEG", ["fedex", /^(\d{12}|\d{15})$/]],
  ["FDE", ["fedex", /^(\d{12})(?:\d{4})?$/]],
  ["GEOP", ["dpd", /^(\d{14})$/]],
]);

/** An ISO 15434 message. UPS's holds a shortened number, and a wedge may drop the separators. */
function readMessage(message: string): Reading {
  const fields = message.split(GROUP_SEPARATOR);
  for (const [index, field] of fields.entries()) {
    const [carrier, shape] = MESSAGE_CARRIERS.get(field) ?? [];
    const trackingNo = shape?.exec(fields[index - 1] ?? "")?.[1];
    if (carrier && trackingNo) return { trackingNo, carrier };
  }
  return { reject: "scan_main_barcode" };
}

function firstKnownNumber(candidates: string[]): Reading {
  for (const trackingNo of candidates) {
    const form = printedFormOf(trackingNo);
    const reading = form ? { trackingNo, carrier: form.carrier } : readLongForm(trackingNo);
    if (reading) return reading;
  }
  return NOTHING_INSIDE;
}

function readPurolatorSquare(payload: string): Reading {
  const trackingNo = /\|S01~(\d{12}|[A-Z]{3}\d{9})(?:\||$)/.exec(payload)?.[1];
  return trackingNo ? { trackingNo, carrier: "purolator" } : NOTHING_INSIDE;
}

/** Reads the 2D codes that wrap a number in other data. Undefined for anything else. */
export function readContainer(payload: string): Reading | undefined {
  if (payload.startsWith("[)>")) return readMessage(payload);
  if (payload.startsWith("V01~")) return readPurolatorSquare(payload);
  if (payload.startsWith("A|")) return NOTHING_INSIDE;
  if (payload.startsWith("JGB ")) {
    const overlapping = payload.matchAll(/(?=([A-Z]{2}\d{9}[A-Z]{2}))/g);
    return firstKnownNumber([...overlapping].map(([, number = ""]) => number));
  }
  if (/^https?:\/\//i.test(payload)) {
    // The longest first: a short number in a link passes some check digit by chance.
    const parts = payload.toUpperCase().split(/[^A-Z0-9]+/);
    return firstKnownNumber(parts.sort((a, b) => b.length - a.length));
  }
  return undefined;
}
