import type { Parcel } from "@handtrail/domain";
import { useEffect, useMemo } from "react";
import { startOfToday } from "../lib/times";
import { type MailroomPile, mailroomPiles } from "../services/mailroomPiles";
import { recentRecipients } from "../services/recentRecipients";
import { recipientIndexOf } from "../services/recipientIndex";
import { stillAboard, trolleyOf } from "../services/trolley";
import { useObserved } from "./session";
import { useShift, useWorkView, useWorkViewSelector } from "./shift";

export function useMailroomPiles(): Record<MailroomPile, Parcel[]> {
  const { device } = useShift();
  const view = useWorkView();
  const today = startOfToday(view.profile.company.timezone);
  const parcels = view.parcels();
  return useMemo(() => mailroomPiles(parcels, today, device.now()), [parcels, today, device]);
}

/** The parcels on this user's trolley. */
export function useTrolleyLoad(): Parcel[] {
  const view = useWorkView();
  const ids = useObserved(trolleyOf(useShift()).ids);
  return useMemo(() => stillAboard(ids, view), [ids, view]);
}

/** Indexes the directory ahead of the first search. */
export function useWarmDirectory(): void {
  const { view } = useShift();
  const employees = useWorkViewSelector(({ holdings }) => holdings.employees);
  useEffect(() => {
    recipientIndexOf(employees);
    recentRecipients(view.get());
  }, [employees, view]);
}
