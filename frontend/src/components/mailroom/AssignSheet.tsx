import { mayMove, type QueueableType } from "@handtrail/domain";
import type { ReactNode } from "react";
import { useTask } from "../../hooks/useTask";
import type { Intent } from "../../services/intents";
import { usePrompts } from "../../store/prompts";
import { useProfile, useShift } from "../../store/shift";
import { EmployeeSheet } from "../directory/EmployeeSheet";
import type { ParcelDialogProps } from "../parcels/ParcelDialogs";

export function AssignSheet({ parcel, onClose }: ParcelDialogProps): ReactNode {
  const recordId = parcel.id;
  const shift = useShift();
  const { toast } = usePrompts();
  const save = useTask(async (intent: Intent<QueueableType>, done: string) => {
    await shift.record(intent);
    toast(done);
    onClose();
  });
  const mayBeUnknown = mayMove(parcel, "addressee_unknown", useProfile().user);
  return (
    <EmployeeSheet
      title="Assign employee"
      onClose={onClose}
      onPick={({ id, name }) =>
        save.run(
          { type: "package.assigned", recordId, values: { recipientEmployeeId: id } },
          `Assigned to ${name}`,
        )
      }
      onUnknown={
        mayBeUnknown
          ? (addressee) =>
              save.run(
                { type: "package.addressee_unknown", recordId, values: { addressee } },
                "Kept as unknown",
              )
          : undefined
      }
    />
  );
}
