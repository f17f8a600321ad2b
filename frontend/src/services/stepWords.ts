import {
  type ActionType,
  binName,
  countOf,
  EVENT_NAMES,
  eventTypeSchema,
  type LedgerView,
} from "@handtrail/domain";
import { z } from "zod";
import type { OutboxItem } from "./outboxItem";

/** Any other action goes by the name of its event. */
const OWN_NAMES: Partial<Record<ActionType, string>> = {
  "package.created": EVENT_NAMES.received,
  "package.collected": EVENT_NAMES.desk_pickup,
  "order.created": "Order received",
  "order.parcel_added": "Parcel added",
};

export function stepName({ action: { type } }: OutboxItem): string {
  return OWN_NAMES[type] ?? EVENT_NAMES[eventTypeSchema.catch("edited").parse(type.split(".")[1])];
}

const text = z.string().nullish();
const toldSchema = z
  .object({
    recipientEmployeeId: text,
    locationId: text,
    signedBy: text,
    customerName: text,
    note: text,
  })
  .catch({});

export function stepFacts({ action }: OutboxItem, { employees, locations }: LedgerView): string[] {
  const { recipientEmployeeId, locationId, signedBy, customerName, note } = toldSchema.parse(
    action.payload,
  );
  const bin = locations.get(locationId ?? "");
  return [
    customerName ?? employees.get(recipientEmployeeId ?? "")?.name,
    signedBy && `Signed by ${signedBy}`,
    bin && `Bin ${binName(bin)}`,
    note,
  ].flatMap((fact) => fact || []);
}

/** Why an action was parked, with its record's number. */
export function whyLost({ parked, label }: OutboxItem): string {
  const reason =
    parked?.result === "fault"
      ? "The server failed on this several times, so it was set aside to let the rest go on."
      : parked?.problem?.message;
  return reason?.startsWith(label) ? reason : `${label}: ${reason}`;
}

/** The toast for actions that were just parked. */
export function parkedNews(items: OutboxItem[]): string {
  const [first] = items;
  const records = new Set(items.map(({ label }) => label)).size;
  return first && records === 1
    ? whyLost(first)
    : `Your changes to ${countOf(records, "record")} were not applied. See "Needs attention" in Settings.`;
}
