import { type Employee, mayMove, type Parcel, type QueueableType } from "@handtrail/domain";
import type { ReactNode } from "react";
import { useTask } from "../../hooks/useTask";
import type { Intent } from "../../services/intents";
import { usePrompts } from "../../store/prompts";
import { useProfile, useShift } from "../../store/shift";
import { EmployeeSheet, type EmployeeSheetProps } from "../directory/EmployeeSheet";

interface AssignSheetProps extends Pick<EmployeeSheetProps, "header" | "onScan" | "onClose"> {
  parcels: Parcel[];
  title?: string;
  /** In place of closing. It is given nobody if the addressee is unknown. */
  onSaved?(employee?: Employee): void;
}

export function AssignSheet({
  parcels,
  title = "Assign employee",
  onClose,
  onSaved = onClose,
  ...sheet
}: AssignSheetProps): ReactNode {
  const shift = useShift();
  const { user } = useProfile();
  const { toast } = usePrompts();
  const save = useTask(async (employee?: Employee, addressee?: string) => {
    await shift.record(
      ...parcels.map(({ id: recordId }): Intent<QueueableType> =>
        employee
          ? { type: "package.assigned", recordId, values: { recipientEmployeeId: employee.id } }
          : { type: "package.addressee_unknown", recordId, values: { addressee } },
      ),
    );
    toast(employee ? `Assigned to ${employee.name}` : "Kept as unknown");
    onSaved(employee);
  });
  const mayBeUnknown = parcels.every((parcel) => mayMove(parcel, "addressee_unknown", user));
  return (
    <EmployeeSheet
      {...sheet}
      title={title}
      onClose={onClose}
      onPick={(employee) => save.run(employee)}
      onUnknown={mayBeUnknown ? (addressee) => save.run(undefined, addressee) : undefined}
    />
  );
}
