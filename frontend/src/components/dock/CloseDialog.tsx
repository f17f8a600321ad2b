import { countOf, loadWeight, type Master, type Parcel } from "@handtrail/domain";
import type { ReactNode } from "react";
import { Text } from "react-native";
import { font } from "../../../constants/tokens";
import { useEntry } from "../../hooks/useEntry";
import { useShift } from "../../store/shift";
import { FormDialog } from "../FormDialog";
import { Notice } from "../Notice";

interface CloseDialogProps {
  master: Master;
  cartons: Parcel[];
  onDone(): void;
}

/** The summary to hold against the pallet before it is wrapped. */
export function CloseDialog({ master, cartons, onDone }: CloseDialogProps): ReactNode {
  const shift = useShift();
  const entry = useEntry({}, async () => {
    await shift.perform("Closing a master", { type: "master.closed", recordId: master.id });
    onDone();
  });
  const { reference, childCount, unweighedCount, weightKg } = master;
  const damaged = cartons.filter((carton) => carton.damaged).length;
  return (
    <FormDialog
      title={`Close ${reference}?`}
      confirm="Confirm close"
      entry={entry}
      onClose={onDone}
    >
      <Text style={font.display}>{countOf(childCount, "carton")}</Text>
      <Text style={font.figure}>{loadWeight(master)}</Text>
      {unweighedCount > 0 && weightKg > 0 && (
        <Notice
          tone="info"
          message={`${countOf(unweighedCount, "carton has", "cartons have")} no weight.`}
        />
      )}
      {damaged > 0 && (
        <Notice
          tone="warning"
          message={`${countOf(damaged, "carton is", "cartons are")} damaged, and the manifest will say so.`}
        />
      )}
      <Text style={font.body}>
        Check the count against the pallet. You can reopen it until it ships.
      </Text>
    </FormDialog>
  );
}
