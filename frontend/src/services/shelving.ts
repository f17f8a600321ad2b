import {
  binName,
  type LedgerView,
  type Parcel,
  type Size,
  sizeSchema,
  type StorageLocation,
} from "@handtrail/domain";
import { compareNaturalOrder } from "./naturalOrder";

const SUGGESTIONS = 3;

const placeOf = ({ locationId }: Parcel, ledger: LedgerView): StorageLocation | undefined =>
  locationId ? ledger.locations.get(locationId) : undefined;

export function keptCold(parcel: Parcel, ledger: LedgerView): boolean {
  return parcel.chilled || !!placeOf(parcel, ledger)?.chilled;
}

/** Chilled parcels first, since they stand apart and get forgotten. Then bin by bin. */
export function fetchingOrder(parcels: Parcel[], ledger: LedgerView): Parcel[] {
  const rank = (parcel: Parcel): string => {
    const bin = placeOf(parcel, ledger);
    return `${Number(!keptCold(parcel, ledger))} ${bin ? binName(bin) : ""}`;
  };
  return [...parcels].sort((a, b) => compareNaturalOrder(rank(a), rank(b)));
}

/** How many parcels each bin holds. */
export function binLoads(parcels: Parcel[]): Map<string, number> {
  const loads = new Map<string, number>();
  for (const { locationId, finishedAt } of parcels)
    if (locationId && !finishedAt) loads.set(locationId, (loads.get(locationId) ?? 0) + 1);
  return loads;
}

export interface Goods {
  size: Size;
  chilled: boolean;
}

const roomOf = (size: Size): number => sizeSchema.options.indexOf(size);

/** What a bin must offer to take all of some parcels. One never measured counts as medium. */
export function goodsOf(parcels: Parcel[]): Goods {
  const sizes = parcels.map(({ size }) => size ?? "M");
  return {
    size: sizeSchema.options.findLast((size) => sizes.includes(size)) ?? "M",
    chilled: parcels.some(({ chilled }) => chilled),
  };
}

interface Placing extends Goods {
  moving: Parcel[];
  /** The order's other parcels. */
  staying: Parcel[];
}

/** The best few bins that fit: beside the rest of the order, then the emptiest, then the snuggest. */
export function suggestBins(
  bins: StorageLocation[],
  loads: Map<string, number>,
  { size, chilled, moving, staying }: Placing,
): StorageLocation[] {
  const isIn = (bin: StorageLocation) => (parcel: Parcel) => parcel.locationId === bin.id;
  const apart = (bin: StorageLocation): number => Number(!staying.some(isIn(bin)));
  const load = (bin: StorageLocation): number => loads.get(bin.id) ?? 0;
  return bins
    .filter((bin) => bin.chilled === chilled && roomOf(bin.size) >= roomOf(size))
    .filter((bin) => !moving.every(isIn(bin)))
    .sort((a, b) => apart(a) - apart(b) || load(a) - load(b) || roomOf(a.size) - roomOf(b.size))
    .slice(0, SUGGESTIONS);
}
