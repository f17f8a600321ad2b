import { type Carrier, overruledNumber, readScan, SCAN_HINTS } from "@handtrail/domain";
import type { Scan } from "./Scanner";
import type { Answering } from "./useScanQueue";

/** A parcel's label as read. It can go into an action's values as it is. */
export interface ScannedLabel {
  trackingNo: string;
  carrier: Carrier | null;
  verbatim?: boolean;
  reuseNumber?: boolean;
}

/** Reads a scan as a parcel's label. A doubt gets its hint, and the offer to overrule it. */
export function answerLabel(
  { raw, symbology }: Scan,
  accept: (label: ScannedLabel) => Answering,
): Answering {
  const reading = readScan(raw, symbology);
  if (!("reject" in reading)) return accept(reading);
  const trackingNo = overruledNumber(raw);
  return {
    signal: "refused",
    message: SCAN_HINTS[reading.reject],
    offer: trackingNo
      ? {
          label: "Use it anyway",
          take: () => accept({ trackingNo, carrier: null, verbatim: true }),
        }
      : undefined,
  };
}
