import { type Parcel, type ParcelDetail, type ParcelEvent } from "@handtrail/domain";
import { useQuery } from "@tanstack/react-query";
import { useEffect } from "react";
import { useLocalEvents } from "./localEvents";
import { useShift, useWorkView } from "./shift";

export interface ParcelStory {
  parcel: Parcel | undefined;
  /** Oldest first: the server's, then those still on this phone. */
  events: ParcelEvent[];
  loading: boolean;
  /** Why the server's part is missing or behind. */
  error: Error | null;
  reload(): void;
}

/** A parcel with its history. One that the phone did not hold joins its working set, to be acted on. */
export function useParcelStory(id: string): ParcelStory {
  const { backend, workingSet } = useShift();
  const view = useWorkView();
  const parcel = view.parcel(id);
  const held = view.holdings.ledger.packages.get(parcel?.id ?? id);
  const unsent = !!parcel && !held;

  const { data, error, isLoading, refetch } = useQuery({
    queryKey: ["/packages", id],
    async queryFn(): Promise<ParcelDetail> {
      const detail = await backend.parcel(id);
      const { events, photos, ...record } = detail;
      await workingSet.absorb({
        packages: [record],
        aliases: record.id === id ? [] : [{ id, recordId: record.id }],
      });
      return detail;
    },
    enabled: !unsent,
  });

  const behindBy = data && held ? held.eventCount - data.eventCount : 0;
  // An old parcel, or another site's, can leave the working set while it is on show.
  const dropped = !!data && !parcel;
  useEffect(() => {
    if (behindBy > 0 || dropped) void refetch();
  }, [behindBy, dropped, held?.eventCount, refetch]);

  const isAwaitingHistory = !error && (!data || behindBy > 0);
  const localEvents = useLocalEvents(view.pendingEvents(parcel?.id ?? id), isAwaitingHistory);
  const serverEvents = data?.events ?? [];
  const serverActionIds = new Set(serverEvents.map(({ actionId }) => actionId));
  const events = [
    ...serverEvents,
    ...localEvents.filter(({ actionId }) => !serverActionIds.has(actionId)),
  ];

  return {
    parcel: parcel ?? data,
    events,
    loading: isLoading,
    error: !data || behindBy > 0 ? error : null,
    reload: () => void refetch(),
  };
}
