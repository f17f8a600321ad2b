import type { Employee } from "@handtrail/domain";
import type { ReactNode } from "react";
import { useEntry } from "../../hooks/useEntry";
import { useEmployeeEditor } from "../../store/directory";
import { Field, FieldRow } from "../Field";
import { FormDialog } from "../FormDialog";
import { ToggleField } from "../Toggle";

/** Adds an employee, or edits the given one. */
export function EmployeeDialog({
  employee,
  onClose,
}: {
  employee?: Employee;
  onClose(): void;
}): ReactNode {
  const { save } = useEmployeeEditor();
  const { name = "", department = "", desk = "", email, staffNo, active = true } = employee ?? {};
  const entry = useEntry(
    { name, department, desk, email: email ?? "", staffNo: staffNo ?? "", active },
    async (values) => {
      await save(employee, values);
      onClose();
    },
  );
  const { form } = entry;
  return (
    <FormDialog title={employee ? "Edit employee" : "Add employee"} entry={entry} onClose={onClose}>
      <Field form={form} name="name" label="Name" autoCapitalize="words" autoFocus={!employee} />
      <Field form={form} name="department" label="Department" autoCapitalize="words" />
      <FieldRow>
        <Field form={form} name="desk" label="Desk" />
        <Field form={form} name="staffNo" label="Staff number" />
      </FieldRow>
      <Field form={form} name="email" label="Email" inputMode="email" autoCapitalize="none" />
      <ToggleField
        form={form}
        name="active"
        label="Active"
        hint="Only active employees can be assigned parcels"
      />
    </FormDialog>
  );
}
