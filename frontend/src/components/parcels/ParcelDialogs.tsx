import { CLOSED_REASON_NAMES, type Parcel } from "@handtrail/domain";
import type { ReactNode } from "react";
import { Text } from "react-native";
import { font } from "../../../constants/tokens";
import { useEntry } from "../../hooks/useEntry";
import { useShift } from "../../store/shift";
import { optionsOf } from "../Chips";
import { ChoiceField, Field } from "../Field";
import { FormDialog } from "../FormDialog";
import { MeasureFields, type Measures } from "./MeasureFields";

export interface ParcelDialogProps {
  parcel: Parcel;
  onClose(): void;
}

export function CorrectParcelDialog({ parcel, onClose }: ParcelDialogProps): ReactNode {
  const shift = useShift();
  const present = {
    carrier: parcel.carrier,
    weightKg: String(parcel.weightKg ?? ""),
    pieces: String(parcel.pieces),
    note: "",
  };
  const entry = useEntry<Measures>(present, async (values) => {
    await shift.perform("Editing", { type: "package.edited", recordId: parcel.id, values });
    onClose();
  });
  return (
    <FormDialog title="Edit details" entry={entry} onClose={onClose}>
      <MeasureFields form={entry.form} />
    </FormDialog>
  );
}

export function CloseParcelDialog({ parcel, onClose }: ParcelDialogProps): ReactNode {
  const shift = useShift();
  const likely = parcel.status === "desk_pickup" ? "handed_to_carrier" : "mis_scan";
  const entry = useEntry({ closedReason: likely, note: "" }, async (values) => {
    await shift.record({ type: "package.closed", recordId: parcel.id, values });
    onClose();
  });
  return (
    <FormDialog
      title="Close this parcel"
      confirm="Close parcel"
      danger
      entry={entry}
      onClose={onClose}
    >
      <Text style={font.line}>
        It leaves the work lists and keeps its history. Only an admin can reopen it.
      </Text>
      <ChoiceField
        form={entry.form}
        name="closedReason"
        label="Reason"
        options={optionsOf(CLOSED_REASON_NAMES)}
      />
      <Field form={entry.form} name="note" label="Note" placeholder="Optional" multiline />
    </FormDialog>
  );
}

export function ReopenParcelDialog({ parcel, onClose }: ParcelDialogProps): ReactNode {
  const shift = useShift();
  const entry = useEntry({ note: "" }, async (values) => {
    await shift.perform("Reopening", { type: "package.reopened", recordId: parcel.id, values });
    onClose();
  });
  return (
    <FormDialog title="Reopen this parcel" confirm="Reopen parcel" entry={entry} onClose={onClose}>
      <Text style={font.line}>Its history stays, with any signature in it.</Text>
      <Field form={entry.form} name="note" label="Reason" multiline autoFocus />
    </FormDialog>
  );
}
