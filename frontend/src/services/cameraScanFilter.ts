import { type Reading, readScan, SECOND } from "@handtrail/domain";

/** Barcodes that the camera reports within this interval are treated as one label. */
export const SAME_LABEL_INTERVAL_MS = 2.5 * SECOND;

/** Whether `reading` is a routing or product barcode, which parcels carry besides the tracking number. */
export function isAuxiliaryBarcode(reading: Reading): boolean {
  return "reject" in reading && ["routing_code", "product_barcode"].includes(reading.reject);
}

/** Deduplicates camera results: the camera reports every barcode in the frame, many times a second. */
export class CameraScanFilter {
  private readonly lastReportedAt = new Map<string, number>();
  private lastTrackingNumberAt = -Infinity;

  /** Records one camera result at time `now`, and returns whether it is a new scan. */
  acceptResult(raw: string, symbology: string, now: number): boolean {
    const reading = readScan(raw, symbology);
    const followsTrackingNumber = now - this.lastTrackingNumberAt <= SAME_LABEL_INTERVAL_MS;
    if (isAuxiliaryBarcode(reading) && followsTrackingNumber) return false;
    if ("trackingNo" in reading) this.lastTrackingNumberAt = now;

    const key = "trackingNo" in reading ? reading.trackingNo : raw;
    const previousReportAt = this.lastReportedAt.get(key) ?? -Infinity;
    this.lastReportedAt.set(key, now);
    return now - previousReportAt > SAME_LABEL_INTERVAL_MS;
  }
}
