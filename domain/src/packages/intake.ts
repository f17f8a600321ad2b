import { refuseNumberReuse } from "../actions/rule";
import type { Step, Telling } from "../actions/step";
import { type Module, MODULE_NAMES } from "../company/access";
import type { LedgerView } from "../ledger/ledger";
import { refuse } from "../refusal";
import type { EventType } from "./event";
import type { LabelInput } from "./inputs";
import { isClosed, type Parcel, standingName } from "./parcel";

/** The parcel that a number stands for: the open one, or else the latest. Never a mis-scan. */
export function parcelByNumber(ledger: LedgerView, trackingNo: string): Parcel | undefined {
  const matches = ledger.packages
    .where("trackingNo", trackingNo)
    .filter((parcel) => parcel.closedReason !== "mis_scan")
    .sort((a, b) => (a.createdAt < b.createdAt ? 1 : -1));
  return matches.find((parcel) => !parcel.finishedAt) ?? matches[0];
}

/**
 * Whether a new parcel may take `parcel`'s number: it is closed, or was shipped to an outside address.
 * A phone may not hold the carton's master. It then returns true, and the server decides.
 */
export function isNumberReusable(ledger: LedgerView, parcel: Parcel): boolean {
  if (isClosed(parcel)) return true;
  if (parcel.status !== "shipped" || !parcel.masterId) return false;
  return !ledger.masters.get(parcel.masterId)?.destinationSiteId;
}

/** The open parcel of this module that a label names, or undefined if the label is a new one. */
export function parcelOnLabel(
  ledger: LedgerView,
  label: LabelInput,
  module: Module,
): Parcel | undefined {
  const match = label.trackingNo ? parcelByNumber(ledger, label.trackingNo) : undefined;
  if (!match) return undefined;
  const details = { recordId: match.id };
  if (isNumberReusable(ledger, match)) {
    if (label.reuseNumber) return undefined;
    const standing = standingName(match).toLowerCase();
    refuse(
      "duplicate_closed",
      `${match.trackingNo} belongs to a closed parcel (${standing}).`,
      details,
    );
  }
  if (match.module !== module) {
    refuse(
      "duplicate_elsewhere",
      `${match.trackingNo} is already in ${MODULE_NAMES[match.module]}.`,
      details,
    );
  }
  if (match.status === "shipped" && label.reuseNumber) refuseNumberReuse();
  return match;
}

/** For goods without a label. It comes from the id, so a phone and the server agree on it. */
function houseNumber(id: string): string {
  return `HT-${id.slice(-12).toUpperCase()}`;
}

type Arrival = Pick<Parcel, "id" | "module"> & Partial<Parcel>;

/** Starts a parcel's record with its first event. */
export function takeIn(
  step: Step,
  label: LabelInput,
  arrival: Arrival,
  telling: Telling = {},
  type: EventType = "received",
): Parcel {
  if (step.ledger.packages.get(arrival.id)) refuse("id_taken", "Another parcel has this id.");
  const blank: Parcel = {
    companyId: step.actor.companyId,
    siteId: step.site.id,
    trackingNo: label.trackingNo ?? houseNumber(arrival.id),
    carrier: label.carrier ?? (label.trackingNo ? "other" : "internal"),
    weightKg: null,
    pieces: 1,
    status: "received",
    closedReason: null,
    recipientEmployeeId: null,
    addressee: null,
    orderId: null,
    masterId: null,
    locationId: null,
    size: null,
    chilled: false,
    damaged: false,
    damageType: null,
    photoCount: 0,
    eventCount: 0,
    createdAt: step.at,
    updatedAt: step.at,
    statusAt: step.at,
    finishedAt: null,
    version: 0,
    ...arrival,
  };
  const { trackingNo, carrier, weightKg, pieces } = blank;
  return step.move(
    blank,
    type,
    {},
    { ...telling, facts: { trackingNo, carrier, weightKg, pieces, ...telling.facts } },
  );
}

/** What changes on a parcel when it is in hand again at the site of this step. */
export function receivedHere(step: Step): Partial<Parcel> {
  return { status: "received", siteId: step.site.id, masterId: null, locationId: null };
}
