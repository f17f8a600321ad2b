import { believedTime } from "../packages/event";
import type { Parcel } from "../packages/parcel";
import { type ChainedEvent, keptDetails } from "./bundle";

const STATED_FACTS = [
  "trackingNo",
  "carrier",
  "weightKg",
  "pieces",
  "damaged",
  "closedReason",
] as const;

/** What a parcel's record must say, going by its events alone. */
function replay(history: ChainedEvent[]): Map<keyof Parcel, unknown> {
  const record = new Map<keyof Parcel, unknown>([
    ["eventCount", history.length],
    ["photoCount", history.filter((link) => keptDetails(link).photoUrl).length],
    ["closedReason", null],
    ["locationId", null],
    ["damaged", false],
    ["damageType", null],
  ]);
  for (const { event } of history) {
    if (!event.applied) continue;
    const { facts, statusBefore, statusAfter, fromLocationId, toLocationId } = event;
    record.set("status", statusAfter).set("recipientEmployeeId", event.recipientEmployeeId);
    for (const fact of STATED_FACTS) if (facts[fact] !== undefined) record.set(fact, facts[fact]);
    if (facts.damaged !== undefined)
      record.set("damageType", facts.damaged ? (facts.damageType ?? "other") : null);
    if (event.type === "reopened") record.set("closedReason", null);
    if (fromLocationId || toLocationId) record.set("locationId", toLocationId);
    if (statusBefore === null) record.set("createdAt", believedTime(event));
    if (statusBefore !== statusAfter) record.set("statusAt", believedTime(event));
  }
  return record;
}

/** The fields in which a parcel's record and its events disagree. */
export function fieldsAtOdds(parcel: Parcel, history: ChainedEvent[]): string[] {
  return [...replay(history)].flatMap(([field, value]) => (parcel[field] === value ? [] : field));
}
