import type { StorageLocation } from "@handtrail/domain";
import { useMemo } from "react";
import { binsAt } from "../services/bins";
import { useWorkView } from "./shift";

/** The storage locations of the user's site, or of another. */
export function useBins(siteId?: string): StorageLocation[] {
  const {
    holdings: { locations },
    profile,
  } = useWorkView();
  const site = siteId ?? profile.user.siteId;
  return useMemo(() => binsAt(locations, site), [locations, site]);
}
