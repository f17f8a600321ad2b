import { countOf, SIZE_NAMES, type StorageLocation } from "@handtrail/domain";
import type { ReactNode } from "react";
import { Card } from "../Card";
import { BinRow } from "../directory/BinRow";
import { Notice } from "../Notice";

interface BinChoiceProps {
  suggested: StorageLocation[];
  chosen: StorageLocation | undefined;
  /** How many parcels each bin holds. */
  loads: Map<string, number>;
  onPick(bin: StorageLocation): void;
}

/** The suggested bins, led by the chosen one if it is not among them. */
export function BinChoice({ suggested, chosen, loads, onPick }: BinChoiceProps): ReactNode {
  if (!chosen)
    return <Notice tone="info" message="There is no bin to suggest. Choose from all locations." />;
  const bins = suggested.some(({ id }) => id === chosen.id) ? suggested : [chosen, ...suggested];
  return (
    <Card flush>
      {bins.map((bin) => {
        const load = loads.get(bin.id);
        return (
          <BinRow
            key={bin.id}
            bin={bin}
            facts={[
              SIZE_NAMES[bin.size],
              bin.chilled && "Chilled",
              load ? countOf(load, "parcel") : "Empty",
            ]}
            single
            checked={bin.id === chosen.id}
            onPress={() => onPick(bin)}
          />
        );
      })}
    </Card>
  );
}
