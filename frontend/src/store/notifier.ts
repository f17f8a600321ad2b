import { createContext, useContext, useMemo } from "react";
import { type Notifier, serverNotifier } from "../api/notifier";
import type { Shift } from "../services/shift";
import { useShift } from "./shift";

/** How screens get their notifier. An entry point may provide another. */
export const NotifierContext = createContext<(shift: Shift) => Notifier>(serverNotifier);

export function useNotifier(): Notifier {
  const notifierFor = useContext(NotifierContext);
  const shift = useShift();
  return useMemo(() => notifierFor(shift), [notifierFor, shift]);
}
