import type { ManifestLine, Master } from "@handtrail/domain";
import { useMemo } from "react";
import { masterCalls } from "../api/masters";
import { manifestNow } from "../services/dockWork";
import { useRemote } from "./remote";
import { useWorkView } from "./shift";

export interface MasterRecord {
  master: Master | undefined;
  /** Undefined until the server has answered. */
  lines: ManifestLine[] | undefined;
  error: Error | null;
  reload(): void;
}

/** A master as the phone or the server last knew it. `fetches` says whether a held one needs its lines. */
export function useMaster(
  id: string,
  fetches: (held: Master) => boolean = () => true,
): MasterRecord {
  const view = useWorkView();
  const held = view.ledger.masters.get(id);
  const { data, error, refetch } = useRemote(masterCalls.detail(id), {
    stamp: held?.version,
    enabled: !held || fetches(held),
  });
  const master = held && held.version >= (data?.version ?? 0) ? held : data;
  const current = data?.status === master?.status;
  return {
    master,
    lines: useMemo(
      () => (data && current ? manifestNow(data, view) : undefined),
      [data, current, view],
    ),
    error,
    reload: () => void refetch(),
  };
}
