import { binName, type Parcel, type ParcelStatus, type StorageLocation } from "@handtrail/domain";

// So that shelf 10 comes after shelf 9.
const { compare } = new Intl.Collator("en", { numeric: true });

/** A site's storage locations, in the order of its shelves. */
export function binsAt(locations: StorageLocation[], siteId: string): StorageLocation[] {
  return locations
    .filter((location) => location.siteId === siteId && !location.archived)
    .sort((a, b) => compare(binName(a), binName(b)));
}

export function findBins(bins: StorageLocation[], query: string): StorageLocation[] {
  const sought = query.trim().toLowerCase().replace(/\s+/g, "-");
  return bins.filter((bin) => binName(bin).toLowerCase().includes(sought));
}

/** Where a parcel most likely goes: beside its recipient's others, or else where the last one went. */
export function likelyBin(
  parcel: Parcel,
  status: ParcelStatus,
  parcels: Parcel[],
  bins: StorageLocation[],
): StorageLocation | undefined {
  const alike = parcels
    .filter((other) => other.status === status && other.locationId)
    .sort((a, b) => (a.statusAt < b.statusAt ? 1 : -1));
  const model =
    alike.find((other) => other.recipientEmployeeId === parcel.recipientEmployeeId) ?? alike[0];
  return bins.find(({ id }) => id === model?.locationId) ?? bins.find(({ chilled }) => !chilled);
}
