import {
  type Master,
  masterStatusSchema,
  matchingMasters,
  type Order,
  orderStatusSchema,
  type Parcel,
  parcelQuerySchema,
  type RecordKind,
} from "@handtrail/domain";
import { useMemo } from "react";
import { masterCalls } from "../../api/masters";
import { orderCalls } from "../../api/orders";
import { findOrders } from "../../services/orderBook";
import { matchingParcels, together } from "../../services/parcelSearch";
import { type RemoteList, useRemoteList } from "../../store/remote";
import { useWorkView } from "../../store/shift";

/** How many orders, and how many masters, stand above the packages that match too. */
const TASTE = 3;

export interface Sought {
  query: string;
  kind: RecordKind;
  status?: string;
}

export type Finding = Parcel | Order | Master;

/** What the phone holds, at once, joined by what the server finds. */
export function useFindings({
  query,
  kind,
  status,
}: Sought): RemoteList<Finding> & { items: Finding[] } {
  const view = useWorkView();
  const { modules } = view.profile;
  const wide = kind === "packages" && !!query && !status;
  const wantsOrders = modules.includes("click_collect") && (wide || kind === "orders");
  const wantsMasters = modules.includes("crossdock") && (wide || kind === "masters");
  const parcelStatus = parcelQuerySchema.shape.status.safeParse(status).data;

  const packages = useRemoteList(
    ["/packages", query, status],
    (backend, cursor) => backend.searchParcels({ query, cursor, status: parcelStatus }),
    kind === "packages",
  );
  const orders = useRemoteList(
    ["/orders", query, status],
    (backend, cursor) =>
      backend.call(
        orderCalls.list({ query, cursor, status: orderStatusSchema.safeParse(status).data }),
      ),
    wantsOrders,
  );
  const masters = useRemoteList(
    ["/masters", query, status],
    (backend, cursor) =>
      backend.call(
        masterCalls.search({ query, cursor, status: masterStatusSchema.safeParse(status).data }),
      ),
    wantsMasters,
  );

  const items = useMemo(() => {
    const listed = (records: Finding[]): Finding[] =>
      wide
        ? records.slice(0, TASTE)
        : records.filter((record) => !status || record.status === status);
    const { ledger } = view;
    return [
      ...(wantsOrders
        ? listed(together(findOrders(view.orders(), query), orders.items, ledger.orders))
        : []),
      ...(wantsMasters
        ? listed(together(matchingMasters(view.masters(), query), masters.items, ledger.masters))
        : []),
      ...(kind === "packages"
        ? matchingParcels(view, { query, status: parcelStatus }, packages.items)
        : []),
    ];
  }, [
    view,
    query,
    kind,
    status,
    parcelStatus,
    wide,
    wantsOrders,
    wantsMasters,
    packages.items,
    orders.items,
    masters.items,
  ]);

  return { ...{ packages, orders, masters }[kind], items };
}
