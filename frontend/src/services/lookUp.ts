import { type Parcel, parcelByNumber, SECOND } from "@handtrail/domain";
import type { Shift } from "./shift";

/** A weak signal must not hold a scan up. A duplicate that is missed here is caught at sync. */
const PATIENCE = SECOND;

/** The parcel with a number. The phone holds only recent ones of its own site, so it asks the server too. */
export async function lookUpNumber(
  { view, backend, workingSet, courier }: Shift,
  trackingNo: string,
): Promise<Parcel | undefined> {
  const held = (): Parcel | undefined => parcelByNumber(view.get().ledger, trackingNo);
  if (held() || courier.link.get().offline) return held();

  const asking = backend.searchParcels({ query: trackingNo }).then(
    async ({ items }) => {
      const packages = items.filter((parcel) => parcel.trackingNo === trackingNo);
      if (packages.length > 0) await workingSet.absorb({ packages });
    },
    () => undefined,
  );
  await Promise.race([asking, new Promise((resolve) => setTimeout(resolve, PATIENCE))]);
  return held();
}
