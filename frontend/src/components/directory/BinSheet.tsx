import type { StorageLocation } from "@handtrail/domain";
import type { ReactNode } from "react";
import { findBins } from "../../services/bins";
import { Blank } from "../Blank";
import { PickerSheet } from "../PickerSheet";
import { BinRow } from "./BinRow";

interface BinSheetProps {
  bins: StorageLocation[];
  onPick(bin: StorageLocation): void;
  onClose(): void;
}

export function BinSheet({ bins, onPick, onClose }: BinSheetProps): ReactNode {
  return (
    <PickerSheet
      title="Choose a location"
      searchLabel="Zone, shelf or bin"
      onClose={onClose}
      find={(query) => findBins(bins, query)}
      row={(bin) => <BinRow bin={bin} onPress={() => (onPick(bin), onClose())} />}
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
