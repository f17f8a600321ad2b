import {
  type CustomerNotification,
  type Order,
  type Parcel,
  type ParcelEvent,
  parcelsOfOrder,
  SECOND,
} from "@handtrail/domain";
import { useQuery } from "@tanstack/react-query";
import { useEffect } from "react";
import { orderCalls } from "../api/orders";
import { keepOrder, orderTimeline } from "../services/orderBook";
import { useLocalEvents } from "./localEvents";
import { useShift, useWorkView } from "./shift";

const RETRY_WATCH = 10 * SECOND;

export interface OrderFile {
  order: Order | undefined;
  parcels: Parcel[];
  /** Oldest first, with those still on this phone. */
  events: ParcelEvent[];
  notifications: CustomerNotification[];
  loading: boolean;
  /** Why the server's part is missing or behind. */
  error: Error | null;
  reload(): void;
}

const eventsIn = (parcels: Parcel[]): number =>
  parcels.reduce((sum, { eventCount }) => sum + eventCount, 0);

/** An order as this phone knows it, with the history and messages that only the server has. */
export function useOrderFile(id: string): OrderFile {
  const shift = useShift();
  const view = useWorkView();
  const order = view.order(id);
  const held = view.holdings.ledger;

  const { data, error, isLoading, refetch } = useQuery({
    queryKey: ["/orders", id],
    async queryFn() {
      const detail = await shift.backend.call(orderCalls.detail(id));
      await keepOrder(shift, detail);
      return detail;
    },
    enabled: !order || !!held.orders.get(order.id),
    refetchInterval: ({ state }) =>
      state.data?.notifications.some(({ status }) => status === "queued") ? RETRY_WATCH : false,
  });

  const missing = data ? eventsIn(parcelsOfOrder(held, data.id)) - eventsIn(data.packages) : 0;
  useEffect(() => {
    if (missing !== 0) void refetch();
  }, [missing, refetch]);

  const parcels = order ? parcelsOfOrder(view.ledger, order.id) : (data?.packages ?? []);
  const pending = parcels.flatMap((parcel) => view.pendingEvents(parcel.id));
  const isAwaitingHistory = !error && (!data || missing > 0);
  const localEvents = useLocalEvents(pending, isAwaitingHistory);
  return {
    order: order ?? data,
    parcels,
    events: orderTimeline([...(data?.events ?? []), ...localEvents]),
    notifications: data?.notifications ?? [],
    loading: isLoading,
    error: !data || missing > 0 ? error : null,
    reload: () => void refetch(),
  };
}
