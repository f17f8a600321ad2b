import { kindOf, realId, Refusal } from "@handtrail/domain";
import { z } from "zod";
import type { Plan } from "./intents";
import { imageKindOf, lostIn, type OutboxItem } from "./outboxItem";
import type { WorkView } from "./workView";

/** What this phone did to one record that was not applied: an entry under "Needs attention". */
export interface LostWork {
  /** The record's id. */
  id: string;
  /** In order. The first says why. */
  items: [OutboxItem, ...OutboxItem[]];
  /** False while later steps of the chain have yet to be sent. */
  whole: boolean;
}

export function lostWorkIn({ items, holdings }: WorkView): LostWork[] {
  const lost = lostIn(items);
  if (lost.size === 0) return [];
  const byRecord = new Map<string, LostWork>();
  for (const item of items) {
    const { action, parked, settled } = item;
    if (settled || !lost.has(action.id)) continue;
    const id = realId(holdings.ledger, action.recordId);
    const known = byRecord.get(id);
    if (!parked) {
      if (known) known.whole = false;
      continue;
    }
    known?.items.push(item);
    const work = known ?? { id, items: [item], whole: true };
    byRecord.set(id, work);
    // A parcel that an order's action brings in has that action's id.
    if (kindOf(action.type) === "orders") byRecord.set(action.id, work);
  }
  return [...new Set(byRecord.values())];
}

/** Whether it was turned away because a closed record has its number. */
export function clashesWithClosed({ parked }: OutboxItem): boolean {
  return parked?.problem?.code === "duplicate_closed";
}

const payloadSchema = z.looseObject({ packageIds: z.array(z.string()).optional() });

export interface RepeatedStep {
  item: OutboxItem;
  /** Why the rules do not allow it now. */
  obstacle?: string;
}

/** Adds lost work to a plan under new ids: each step that the rules allow as the record stands. */
export function planAgain(
  work: LostWork,
  plan: Plan,
  imageUriOf: (actionId: string) => string | undefined,
): RepeatedStep[] {
  const newIds = new Map<string, string>();
  const renamed = (id: string): string => newIds.get(id) ?? id;
  return work.items.map((item) => {
    const { id, type, recordId, payload } = item.action;
    const values = payloadSchema.parse(payload);
    if (values.packageIds) values.packageIds = values.packageIds.map(renamed);
    if (clashesWithClosed(item)) values.reuseNumber = true;
    const imageUri = imageKindOf(item.action) && imageUriOf(id);
    try {
      newIds.set(id, plan.add({ type, recordId: renamed(recordId), values, imageUri }, item).id);
      return { item };
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      const isConflict = error.problem.status === 409;
      return { item, obstacle: isConflict ? "The parcel is someone else's now." : error.message };
    }
  });
}
