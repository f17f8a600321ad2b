import {
  foldName,
  numberSought,
  type Parcel,
  type ParcelQuery,
  searchWords,
} from "@handtrail/domain";
import type { WorkView } from "./workView";

/**
 * The parcels on this phone that match, together with those that the server found. Each shows as
 * the phone knows it, so that unsent work counts. Newest first.
 */
export function matchingParcels(
  view: WorkView,
  { query = "", status }: Partial<ParcelQuery>,
  fromServer: Parcel[] = [],
): Parcel[] {
  const { employees, orders } = view.ledger;
  const number = numberSought(query);
  const words = searchWords(query);

  function matches({ trackingNo, recipientEmployeeId, orderId, addressee }: Parcel): boolean {
    if (words.length === 0 || (number && trackingNo.includes(number))) return true;
    const employee = employees.get(recipientEmployeeId ?? "");
    const order = orders.get(orderId ?? "");
    const text = foldName(
      [employee?.name, employee?.department, order?.orderNo, order?.customerName, addressee].join(
        " ",
      ),
    );
    return words.every((word) => text.includes(word));
  }

  const byId = new Map(
    view
      .parcels()
      .filter(matches)
      .map((parcel) => [parcel.id, parcel]),
  );
  for (const parcel of fromServer) {
    const held = view.parcel(parcel.id);
    byId.set(parcel.id, held && held.eventCount >= parcel.eventCount ? held : parcel);
  }
  return [...byId.values()]
    .filter(
      (parcel) =>
        view.profile.modules.includes(parcel.module) &&
        (!status || status === (parcel.closedReason ? "closed" : parcel.status)),
    )
    .sort((a, b) => (a.createdAt < b.createdAt ? 1 : -1));
}
