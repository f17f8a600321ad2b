import {
  type LedgerView,
  overruledNumber,
  type Parcel,
  parcelByNumber,
  readVerbatim,
  SECOND,
} from "@handtrail/domain";
import type { Shift } from "./shift";

/** A weak signal must not hold a scan up. A duplicate that is missed here is caught at sync. */
const PATIENCE = SECOND;

/** Waits a moment for a question to the server, and goes on whatever comes of it. */
export function withPatience(ask: () => Promise<void>): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(resolve, PATIENCE);
    const goOn = (): void => (clearTimeout(timer), resolve());
    ask().then(goOn, goOn);
  });
}

/** The parcel that a scan names. A doubt that was overruled when it came in is not raised again. */
export function heldParcelOn(ledger: LedgerView, raw: string): Parcel | undefined {
  const verbatim = readVerbatim(raw);
  return [overruledNumber(raw), "trackingNo" in verbatim && verbatim.trackingNo]
    .map((number) => (number ? parcelByNumber(ledger, number) : undefined))
    .find(Boolean);
}

/** The parcel with a number. The phone holds only recent ones of its own site, so it asks the server too. */
export async function lookUpNumber(
  { view, backend, workingSet, courier }: Shift,
  trackingNo: string,
): Promise<Parcel | undefined> {
  const held = (): Parcel | undefined => parcelByNumber(view.get().ledger, trackingNo);
  if (held() || courier.link.get().offline) return held();

  await withPatience(async () => {
    const { items } = await backend.searchParcels({ query: trackingNo });
    const packages = items.filter((parcel) => parcel.trackingNo === trackingNo);
    if (packages.length > 0) await workingSet.absorb({ packages });
  });
  return held();
}
