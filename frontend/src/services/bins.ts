import { binName, type Parcel, type ParcelStatus, type StorageLocation } from "@handtrail/domain";

/** Compares names so that shelf or desk 10 comes after 9. */
export const { compare: inWalkingOrder } = new Intl.Collator("en", { numeric: true });

/** A site's storage locations, in the order of its shelves. */
export function binsAt(locations: StorageLocation[], siteId: string): StorageLocation[] {
  return locations
    .filter((location) => location.siteId === siteId && !location.archived)
    .sort((a, b) => inWalkingOrder(binName(a), binName(b)));
}

const spelling = (name: string): string => name.trim().toLowerCase().replace(/\s+/g, "-");

export function findBins(bins: StorageLocation[], query: string): StorageLocation[] {
  const sought = spelling(query);
  return bins.filter((bin) => spelling(binName(bin)).includes(sought));
}

export function binNamed(bins: StorageLocation[], name: string): StorageLocation | undefined {
  const sought = spelling(name);
  // Spares most tracking numbers a look at every bin.
  return /-.+-/.test(sought) ? bins.find((bin) => spelling(binName(bin)) === sought) : undefined;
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
