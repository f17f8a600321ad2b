import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { Text } from "react-native";
import { font } from "../../../constants/tokens";
import { useEntry } from "../../hooks/useEntry";
import { useShift } from "../../store/shift";
import { Field } from "../Field";
import { FormDialog } from "../FormDialog";

export function NewMasterDialog({ onClose }: { onClose(): void }): ReactNode {
  const shift = useShift();
  // One id for every try, so that a lost answer does not lead to a second master.
  const [recordId] = useState(() => shift.device.newId());
  const entry = useEntry({ reference: "" }, async (values) => {
    await shift.perform("Starting a master", { type: "master.created", recordId, values });
    onClose();
    router.navigate(`/dock/masters/${recordId}`);
  });
  return (
    <FormDialog title="New master" confirm="Create" entry={entry} onClose={onClose}>
      <Text style={font.line}>Leave the reference empty to have one made.</Text>
      <Field
        form={entry.form}
        name="reference"
        label="Reference"
        placeholder="Optional"
        autoCapitalize="characters"
        onSubmitEditing={entry.submit}
      />
    </FormDialog>
  );
}
