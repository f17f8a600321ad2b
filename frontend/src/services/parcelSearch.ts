import {
  foldName,
  numberSought,
  orderQueryReadings,
  orderSearchText,
  type Parcel,
  type ParcelQuery,
} from "@handtrail/domain";
import type { WorkView } from "./workView";

/** The phone's matches and the server's, newest first. Each shows as the phone knows it, so that unsent work counts. */
export function together<Row extends { id: string; version: number; createdAt: string }>(
  onPhone: Row[],
  fromServer: Row[] = [],
  held: { get(id: string): Row | undefined },
): Row[] {
  const byId = new Map(onPhone.map((row) => [row.id, row]));
  for (const row of fromServer) {
    const own = held.get(row.id);
    byId.set(row.id, own && own.version >= row.version ? own : row);
  }
  return [...byId.values()].sort((a, b) => (a.createdAt < b.createdAt ? 1 : -1));
}

/** The parcels on this phone that match, together with those that the server found. */
export function matchingParcels(
  view: WorkView,
  { query = "", status }: Partial<ParcelQuery>,
  fromServer?: Parcel[],
): Parcel[] {
  const { employees, orders, packages } = view.ledger;
  const number = numberSought(query);
  const readings = orderQueryReadings(query);

  function matches({ trackingNo, recipientEmployeeId, orderId, addressee }: Parcel): boolean {
    if (!query || (number && trackingNo.includes(number))) return true;
    const employee = employees.get(recipientEmployeeId ?? "");
    const order = orders.get(orderId ?? "");
    const text = order
      ? orderSearchText(order)
      : foldName([employee?.name, employee?.department, addressee].join(" "));
    return readings.some((words) => words.every((word) => text.includes(word)));
  }

  return together(view.parcels().filter(matches), fromServer, packages).filter(
    (parcel) =>
      view.profile.modules.includes(parcel.module) &&
      (!status || status === (parcel.closedReason ? "closed" : parcel.status)),
  );
}
