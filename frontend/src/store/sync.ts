import { useSyncExternalStore } from "react";
import { lostWorkIn } from "../services/attention";
import { countSaves } from "../services/outboxItem";
import { useShift } from "./shift";

/** How many things the user did that the server has yet to hear of. */
export function usePendingCount(): number {
  const { outbox } = useShift();
  return useSyncExternalStore(outbox.items.subscribe, () => countSaves(outbox.pending()));
}

/** How many records are under "Needs attention". */
export function useAttentionCount(): number {
  const { view } = useShift();
  return useSyncExternalStore(view.subscribe, () => lostWorkIn(view.get()).length);
}
