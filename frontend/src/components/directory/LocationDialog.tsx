import { SIZE_NAMES, type StorageLocation } from "@handtrail/domain";
import type { ReactNode } from "react";
import { useEntry } from "../../hooks/useEntry";
import { useLocationEditor } from "../../store/directory";
import { optionsOf } from "../Chips";
import { ChoiceField, Field, FieldRow } from "../Field";
import { FormDialog } from "../FormDialog";
import { ToggleField } from "../Toggle";

/** Adds a location at a site, or edits the given one. */
export function LocationDialog({
  location,
  siteId,
  onClose,
}: {
  location?: StorageLocation;
  siteId: string;
  onClose(): void;
}): ReactNode {
  const { save } = useLocationEditor();
  const { zone = "", shelf = "", bin = "", size = "M", chilled = false } = location ?? {};
  const entry = useEntry({ zone, shelf, bin, size, chilled }, async (values) => {
    await save(location, { ...values, siteId });
    onClose();
  });
  const { form } = entry;
  return (
    <FormDialog title={location ? "Edit location" : "Add location"} entry={entry} onClose={onClose}>
      <FieldRow>
        <Field
          form={form}
          name="zone"
          label="Zone"
          autoCapitalize="characters"
          autoFocus={!location}
        />
        <Field form={form} name="shelf" label="Shelf" autoCapitalize="characters" />
        <Field form={form} name="bin" label="Bin" autoCapitalize="characters" />
      </FieldRow>
      <ChoiceField form={form} name="size" label="Size" options={optionsOf(SIZE_NAMES)} />
      <ToggleField form={form} name="chilled" label="Chilled" />
    </FormDialog>
  );
}
