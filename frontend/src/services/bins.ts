import {
  binName,
  findBins,
  inShelfOrder,
  type Parcel,
  type ParcelStatus,
  type StorageLocation,
} from "@handtrail/domain";

/** A site's storage locations, in the order of its shelves. */
export function binsAt(locations: StorageLocation[], siteId: string): StorageLocation[] {
  return locations
    .filter((location) => location.siteId === siteId && !location.archived)
    .sort(inShelfOrder);
}

/** Finds the bin whose full name is `name`, ignoring case and accepting spaces as separators. */
export function findBinByName(bins: StorageLocation[], name: string): StorageLocation | undefined {
  const nameParts = name.trim().split(/[\s-]+/);
  // A full name has a zone, a shelf and a bin, so most tracking numbers skip the search.
  if (nameParts.length < 3) return undefined;
  // findBins matches substrings, so a match of equal length is exact.
  const nameLength = nameParts.join("-").length;
  return findBins(bins, name).find((bin) => binName(bin).length === nameLength);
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
