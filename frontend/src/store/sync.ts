import { useMemo, useSyncExternalStore } from "react";
import { lostWorkIn } from "../services/attention";
import { countSaves } from "../services/outboxItem";
import { useObserved } from "./session";
import { useShift } from "./shift";

/** How many things the user did that the server has yet to hear of. */
export function usePendingCount(): number {
  const items = useObserved(useShift().outbox.items);
  return useMemo(() => countSaves(items.filter(({ parked }) => !parked)), [items]);
}

/** How many records are under "Needs attention". */
export function useAttentionCount(): number {
  const { view } = useShift();
  return useSyncExternalStore(view.subscribe, () => lostWorkIn(view.get()).length);
}
