import { isBinCode, readBinCode, type StorageLocation } from "@handtrail/domain";
import { findBinByName } from "../../services/bins";
import type { Scan, ScanAnswer } from "./Scanner";
import type { Answering } from "./useScanQueue";

export const NOT_A_BIN: ScanAnswer = { signal: "refused", message: "That is not a bin’s barcode." };

/** Reads a scan as a bin's barcode, or as its typed name. Undefined if it is neither. */
export function answerBin(
  { raw }: Scan,
  bins: StorageLocation[],
  accept: (bin: StorageLocation) => Answering,
): Answering | undefined {
  const bin = readBinCode(raw, bins) ?? findBinByName(bins, raw);
  if (bin) return accept(bin);
  return isBinCode(raw)
    ? { signal: "refused", message: "That bin was deleted, or is at another site." }
    : undefined;
}
