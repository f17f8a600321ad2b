import type { Profile } from "@handtrail/domain";
import { useIsFocused } from "@react-navigation/native";
import { QueryClient, QueryClientProvider } from "@tanstack/react-query";
import {
  createContext,
  type ReactNode,
  useContext,
  useEffect,
  useState,
  useSyncExternalStore,
} from "react";
import { AppState } from "react-native";
import { prepareDecoder } from "../lib/decoder";
import { addNetworkListener } from "../lib/network";
import type { Shift } from "../services/shift";
import type { WorkView } from "../services/workView";
import { useObserved } from "./session";

const ShiftContext = createContext<Shift | null>(null);

/** Give it the user's id as its key, so that nothing fetched for one user is shown to the next. */
export function ShiftProvider({
  shift,
  children,
}: {
  shift: Shift;
  children: ReactNode;
}): ReactNode {
  // The courier knows whether the API can be reached, so queries neither wait nor retry by themselves.
  const [queries] = useState(
    () => new QueryClient({ defaultOptions: { queries: { retry: false, networkMode: "always" } } }),
  );
  const { offline } = useObserved(shift.courier.link);

  useEffect(() => {
    const network = addNetworkListener(() => void shift.courier.syncNow());
    const app = AppState.addEventListener(
      "change",
      (state) => state === "active" && void shift.courier.syncNow(),
    );
    return () => {
      network.remove();
      app.remove();
      queries.clear();
    };
  }, [shift, queries]);

  useEffect(() => {
    if (offline) return;
    void queries.refetchQueries({
      type: "active",
      predicate: ({ state }) => state.status === "error",
    });
    // Now, while there is signal: the first scan may be in the basement.
    void prepareDecoder();
  }, [offline, queries]);

  return (
    <ShiftContext value={shift}>
      <QueryClientProvider client={queries}>{children}</QueryClientProvider>
    </ShiftContext>
  );
}

export function useShift(): Shift {
  const shift = useContext(ShiftContext);
  if (!shift) throw new Error("This screen needs a signed-in user.");
  return shift;
}

export function useProfile(): Profile {
  return useObserved(useShift().profile);
}

export function useOffline(): boolean {
  const { link } = useShift().courier;
  return useSyncExternalStore(link.subscribe, () => link.get().offline);
}

const skipSubscription = (): (() => void) => () => undefined;

/**
 * Re-renders only when the result of `select` changes identity, and only while the screen is
 * focused. `select` must return a primitive or an object that the view already holds.
 */
export function useWorkViewSelector<T>(select: (view: WorkView) => T): T {
  const { view } = useShift();
  const subscribe = useIsFocused() ? view.subscribe : skipSubscription;
  return useSyncExternalStore(subscribe, () => select(view.get()));
}

/** The current records, including pending actions. */
export function useWorkView(): WorkView {
  return useWorkViewSelector((view) => view);
}
