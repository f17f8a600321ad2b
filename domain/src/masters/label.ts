import type { LedgerView } from "../ledger/ledger";
import { refuse } from "../refusal";
import { gs1CheckDigit } from "../scan/checkDigits";
import { bareScan, compactNumber } from "../scan/readScan";
import type { Master } from "./master";

/** All of an SSCC but its check digit. */
const SSCC_BODY_DIGITS = 17;

/** The extension digit counts on from 0 when the digits after the prefix run out. */
export function ssccFor(gs1Prefix: string, serial: number): string {
  const room = SSCC_BODY_DIGITS - gs1Prefix.length;
  const digits = String(serial).padStart(room, "0");
  if (digits.length > room) {
    refuse(
      "serials_used_up",
      "Every SSCC under the company's GS1 prefix is used. Ask an admin to change or clear the prefix.",
    );
  }
  const body = digits.slice(0, 1) + gs1Prefix + digits.slice(1);
  return body + gs1CheckDigit(body);
}

/** What a scanned or typed code would be, were it from a master's label. */
export function readMasterLabel(raw: string): { reference: string; sscc: string | undefined } {
  const reference = compactNumber(bareScan(raw));
  return { reference, sscc: /^(?:00)?(\d{18})$/.exec(reference)?.[1] };
}

export function masterOnLabel({ masters }: LedgerView, raw: string): Master | undefined {
  const { reference, sscc } = readMasterLabel(raw);
  return [
    ...(sscc ? masters.where("sscc", sscc) : []),
    ...masters.where("reference", reference),
  ][0];
}

export type MasterPaper = "label" | "manifest";

export function paperUrl(masterId: string, paper: MasterPaper): string {
  return `/api/masters/${masterId}/${paper}.pdf`;
}

export function paperFileName({ reference }: Master, paper: MasterPaper): string {
  return `${reference}-${paper}.pdf`;
}
