import type { ParcelEvent } from "@handtrail/domain";
import { useState } from "react";

function joinActionIds(events: ParcelEvent[]): string {
  return events.map(({ actionId }) => actionId).join();
}

/**
 * Returns `pendingEvents`, preceded by those that left the outbox while `isAwaitingHistory`.
 * Otherwise an event and its photo would disappear between the sync and the history refetch.
 */
export function useLocalEvents(
  pendingEvents: ParcelEvent[],
  isAwaitingHistory: boolean,
): ParcelEvent[] {
  const [previousEvents, setPreviousEvents] = useState(pendingEvents);
  const pendingActionIds = new Set(pendingEvents.map(({ actionId }) => actionId));
  const syncedEvents = isAwaitingHistory
    ? previousEvents.filter(({ actionId }) => !pendingActionIds.has(actionId))
    : [];
  const events = [...syncedEvents, ...pendingEvents];
  if (joinActionIds(events) !== joinActionIds(previousEvents)) setPreviousEvents(events);
  return events;
}
