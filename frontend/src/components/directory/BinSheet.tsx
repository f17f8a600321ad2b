import { findBins, type StorageLocation } from "@handtrail/domain";
import type { ReactNode } from "react";
import { Blank } from "../Blank";
import { Notice } from "../Notice";
import { PickerSheet } from "../PickerSheet";
import { answerBin, NOT_A_BIN } from "../scan/answerBin";
import type { ScanAnswer } from "../scan/Scanner";
import { useScanQueue } from "../scan/useScanQueue";
import { BinRow } from "./BinRow";

interface BinSheetProps {
  bins: StorageLocation[];
  onPick(bin: StorageLocation): void;
  onClose(): void;
}

export function BinSheet({ bins, onPick, onClose }: BinSheetProps): ReactNode {
  function pick(bin: StorageLocation): ScanAnswer {
    onPick(bin);
    onClose();
    return { signal: "good" };
  }
  const { take, notice } = useScanQueue((scan) => answerBin(scan, bins, pick) ?? NOT_A_BIN);
  return (
    <PickerSheet
      header={notice && <Notice {...notice} />}
      onScan={(raw) => take({ raw })}
      title="Choose a location"
      searchLabel="Zone, shelf or bin"
      onClose={onClose}
      find={(query) => findBins(bins, query)}
      row={(bin) => <BinRow bin={bin} onPress={() => pick(bin)} />}
      blank={() => (
        <Blank
          icon="location-outline"
          title="No such location"
          hint="Check the spelling, or ask an admin to add it."
        />
      )}
    />
  );
}
