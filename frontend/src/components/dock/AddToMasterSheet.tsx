import { type Master, matchingMasters } from "@handtrail/domain";
import type { ReactNode } from "react";
import { useTask } from "../../hooks/useTask";
import { dockPiles } from "../../services/dockPiles";
import { usePrompts } from "../../store/prompts";
import { useShift, useWorkView } from "../../store/shift";
import { GlovedContext } from "../../store/target";
import { Blank } from "../Blank";
import type { ParcelDialogProps } from "../parcels/ParcelDialogs";
import { PickerSheet } from "../PickerSheet";
import { MasterRow } from "./MasterRow";

/** Adds `parcel` to an open master without a scan, for a carton whose label is unreadable. */
export function AddToMasterSheet({ parcel, onClose }: ParcelDialogProps): ReactNode {
  const shift = useShift();
  const openMasters = dockPiles(useWorkView()).open;
  const { toast } = usePrompts();
  const addCarton = useTask(async (master: Master) => {
    await shift.perform("Consolidating", {
      type: "master.child_added",
      recordId: master.id,
      values: { trackingNo: parcel.trackingNo, verbatim: true },
    });
    toast(`Added to ${master.reference}`);
    onClose();
  });
  return (
    <GlovedContext value>
      <PickerSheet
        title="Choose a master"
        searchLabel="Reference"
        onClose={onClose}
        find={(query) => matchingMasters(openMasters, query)}
        row={(master) => <MasterRow master={master} onPress={() => addCarton.run(master)} />}
        blank={(query) => (
          <Blank
            icon="layers-outline"
            title={query ? "No open master matches" : "No open masters"}
            hint="Tap New master on the Crossdock tab."
          />
        )}
      />
    </GlovedContext>
  );
}
