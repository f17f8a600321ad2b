import type { Parcel } from "@handtrail/domain";
import { useState } from "react";

interface Ticks {
  has(parcel: Parcel): boolean;
  set(parcels: Parcel[], ticked: boolean): void;
  /** Makes a parcel's row its checkbox. */
  box(parcel: Parcel): { checked: boolean; onPress(): void };
}

/** Which parcels of a list are ticked. */
export function useTicks(atFirst: Parcel[] = []): Ticks {
  const [ids, setIds] = useState<ReadonlySet<string>>(() => new Set(atFirst.map(({ id }) => id)));
  const has: Ticks["has"] = ({ id }) => ids.has(id);
  const set: Ticks["set"] = (parcels, ticked) =>
    setIds((before) => {
      const after = new Set(before);
      for (const { id } of parcels) after[ticked ? "add" : "delete"](id);
      return after;
    });
  return {
    has,
    set,
    box: (parcel) => ({ checked: has(parcel), onPress: () => set([parcel], !has(parcel)) }),
  };
}
