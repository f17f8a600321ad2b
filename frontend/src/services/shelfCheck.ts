import {
  binName,
  isClosed,
  type Parcel,
  type QueueableType,
  type StorageLocation,
} from "@handtrail/domain";
import type { Intent } from "./intents";

/** "closed" is a parcel in the bin that by the record has left the building, or been handed over. */
export type Sighting = "misplaced" | "closed" | "missing" | "found";

export interface ShelfLine {
  id: string;
  parcel: Parcel;
  sighting: Sighting;
}

const WORST_FIRST: Sighting[] = ["misplaced", "closed", "missing", "found"];

/** Sets the parcels that were scanned in a bin against those on record there. */
export function compareShelf(
  bin: StorageLocation,
  onRecord: Parcel[],
  scanned: Parcel[],
): ShelfLine[] {
  const lines = new Map<string, ShelfLine>();
  const note = (parcel: Parcel, sighting: Sighting): unknown =>
    lines.set(parcel.id, { id: parcel.id, parcel, sighting });
  for (const parcel of onRecord) if (parcel.locationId === bin.id) note(parcel, "missing");
  for (const parcel of scanned) {
    if (isClosed(parcel) || parcel.masterId) note(parcel, "closed");
    else note(parcel, parcel.locationId === bin.id ? "found" : "misplaced");
  }
  return WORST_FIRST.flatMap((kind) =>
    [...lines.values()].filter(({ sighting }) => sighting === kind),
  );
}

/** What makes the record agree with the shelf. */
export function shelfCorrections(
  bin: StorageLocation,
  lines: ShelfLine[],
): Intent<QueueableType>[] {
  return lines.flatMap(({ id, parcel: { orderId }, sighting }): Intent<QueueableType>[] => {
    if (sighting === "misplaced") {
      const locationId = bin.id;
      return orderId
        ? [{ type: "order.relocated", recordId: orderId, values: { locationId, packageIds: [id] } }]
        : [
            {
              type: "package.relocated",
              recordId: id,
              values: { locationId, note: "Found at a shelf check." },
            },
          ];
    }
    if (sighting !== "missing") return [];
    const note = `Not in ${binName(bin)} at a shelf check.`;
    // An order's parcel keeps its bin, on which the order's status rests.
    return orderId
      ? [{ type: "package.other", recordId: id, values: { note } }]
      : [{ type: "package.relocated", recordId: id, values: { locationId: null, note } }];
  });
}
