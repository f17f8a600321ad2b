import type { Parcel } from "@handtrail/domain";
import { heldParcelOn, lookUpNumber } from "../../services/lookUp";
import type { Shift } from "../../services/shift";
import { answerLabel } from "./answerLabel";
import type { Scan, ScanAnswer } from "./Scanner";
import type { Answering } from "./useScanQueue";

/** Reads a scan as the label of a parcel that is logged already. */
export function answerParcel(
  scan: Scan,
  shift: Shift,
  accept: (parcel: Parcel) => Answering,
): Answering {
  const held = heldParcelOn(shift.view.get().ledger, scan.raw);
  if (held) return accept(held);
  return answerLabel(scan, async ({ trackingNo }) => {
    const parcel = await lookUpNumber(shift, trackingNo);
    return parcel ? accept(parcel) : noRecordOf(trackingNo, shift);
  });
}

export function noRecordOf(number: string, { courier }: Shift): ScanAnswer {
  const where = courier.link.get().offline ? " on this phone" : "";
  return { signal: "refused", message: `There is no record of ${number}${where}.` };
}
