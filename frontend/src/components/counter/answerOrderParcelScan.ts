import { isNumberReusable } from "@handtrail/domain";
import { lookUpNumber } from "../../services/lookUp";
import type { Shift } from "../../services/shift";
import { answerLabel, type ScannedLabel } from "../scan/answerLabel";
import type { Scan } from "../scan/Scanner";
import type { Answering } from "../scan/useScanQueue";

/** Parses `scan` as the label of an order's parcel. Reusing a closed parcel's number needs confirmation. */
export function answerOrderParcelScan(
  scan: Scan,
  shift: Shift,
  acceptLabel: (label: ScannedLabel) => Answering,
): Answering {
  return answerLabel(scan, async (label) => {
    const existingParcel = await lookUpNumber(shift, label.trackingNo);
    if (!existingParcel || !isNumberReusable(shift.view.get().ledger, existingParcel))
      return acceptLabel(label);
    return {
      signal: "duplicate",
      message: "This number belongs to a closed parcel.",
      offer: {
        label: "New parcel, same number",
        take: () => acceptLabel({ ...label, reuseNumber: true }),
      },
    };
  });
}
