import { carrierName } from "../scan/carriers";
import { countOf, foldName } from "../words";
import type { EventType, ParcelEvent } from "./event";
import { CLOSED_REASON_NAMES, DAMAGE_NAMES, STATUS_NAMES } from "./parcel";

export const EVENT_NAMES: Record<EventType, string> = {
  ...STATUS_NAMES,
  held: "Held for pickup",
  attempted: "Delivery attempted",
  desk_pickup: "Collected from desk",
  transferred_mailroom: "Transferred to mailroom",
  notified: "Customer notified",
  other: "Note",
  photo: "Photo added",
  damaged: "Damage recorded",
  edited: "Details corrected",
  closed: "Closed",
  reopened: "Reopened",
  relocated: "Relocated",
  addressee_unknown: "Addressee unknown",
  order_joined: "Added to order",
  order_changed: "Order changed",
  pickup_locked: "Locked after wrong codes",
  unconsolidated: "Taken off master",
  master_closed: "Master closed",
  master_reopened: "Master reopened",
  short: "Missing on arrival",
  extra: "Arrived, not on the manifest",
  moved_to_mailroom: "Moved to mailroom",
  erased: "Personal details erased",
};

const RECIPIENT_LEADS: Partial<Record<EventType, string>> = {
  assigned: "To",
  delivered: "To",
  attempted: "To",
  held: "For",
  desk_pickup: "From",
  picked_up: "By",
  addressee_unknown: "Label says",
};

export function eventTitle({ type, facts }: Pick<ParcelEvent, "type" | "facts">): string {
  if (type === "relocated" && facts.fromBin && !facts.toBin) return "Missing from its bin";
  return type === "damaged" && facts.damaged === false ? "Damage mark removed" : EVENT_NAMES[type];
}

export function signedBySomeoneElse({
  signedBy,
  recipientName,
}: Pick<ParcelEvent, "signedBy" | "recipientName">): boolean {
  return !!signedBy && !!recipientName && foldName(signedBy) !== foldName(recipientName);
}

/** What a timeline or a report says under an event's title, apart from who, when and the note. */
export function eventParticulars(event: ParcelEvent): string[] {
  const { facts, recipientName, signedBy, destination } = event;
  const lead = RECIPIENT_LEADS[event.type];
  return [
    lead && recipientName && `${lead} ${recipientName}`,
    signedBy && `Signed by ${signedBy}${signedBySomeoneElse(event) ? ", on their behalf" : ""}`,
    facts.closedReason && CLOSED_REASON_NAMES[facts.closedReason],
    facts.damageType && `Damage: ${DAMAGE_NAMES[facts.damageType].toLowerCase()}`,
    facts.orderNo && `Order ${facts.orderNo}`,
    facts.channels && `By ${facts.channels.map((c) => (c === "sms" ? "text" : c)).join(" and ")}`,
    facts.masterReference && `Master ${facts.masterReference}`,
    facts.carrier && carrierName(facts.carrier),
    facts.nextCarrier && `With ${carrierName(facts.nextCarrier)}`,
    destination && `To ${destination}`,
    facts.weightKg && `${facts.weightKg} kg`,
    facts.pieces && (facts.pieces > 1 || event.type === "edited") && countOf(facts.pieces, "piece"),
    facts.fromBin && `From bin ${facts.fromBin}`,
    facts.toBin && `Into bin ${facts.toBin}`,
    facts.erasedFor &&
      (facts.erasedFor === "request" ? "On request" : "After the retention period"),
  ].filter((part): part is string => typeof part === "string" && part !== "");
}
