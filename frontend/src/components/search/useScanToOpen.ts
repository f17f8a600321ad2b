import { bareScan, readPickupCode, readScan, SCAN_HINTS } from "@handtrail/domain";
import { router } from "expo-router";
import { queryIn, screenOf } from "../../services/identify";
import { useBins } from "../../store/bins";
import { useShift } from "../../store/shift";
import { answerBin } from "../scan/answerBin";
import { noRecordOf } from "../scan/answerParcel";
import type { Scan, ScanAnswer } from "../scan/Scanner";

/** Answers a scan by opening what it is: a parcel, an order, a master or a bin. */
export function useScanToOpen(
  onUnknown?: (query: string) => void,
): (scan: Scan) => Promise<ScanAnswer> {
  const shift = useShift();
  const bins = useBins();

  function open(path: string): ScanAnswer {
    router.navigate(path);
    return { signal: "good" };
  }

  return async (scan) => {
    const asBin = answerBin(scan, bins, ({ id }) => open(`/packages/shelf?bin=${id}`));
    if (asBin) return asBin;
    if (readPickupCode(bareScan(scan.raw)))
      return {
        signal: "refused",
        message: "That is a customer’s code. Scan it on the pickup screen.",
      };
    const path = await screenOf(shift, scan.raw);
    if (path) return open(path);

    const [query, reading] = [queryIn(scan.raw), readScan(scan.raw, scan.symbology)];
    if (query) onUnknown?.(query);
    return "reject" in reading
      ? { signal: "refused", message: SCAN_HINTS[reading.reject] }
      : noRecordOf(reading.trackingNo, shift);
  };
}
