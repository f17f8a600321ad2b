import type { Parcel, QueueableType } from "@handtrail/domain";
import type { ReactNode } from "react";
import { useEntry } from "../../hooks/useEntry";
import { goBack } from "../../lib/navigation";
import type { Intent } from "../../services/intents";
import { usePrompts } from "../../store/prompts";
import { useShift } from "../../store/shift";
import { Button } from "../Button";
import { Field } from "../Field";
import { Screen } from "../Screen";
import { ChosenParcels, type ChosenProps } from "./ChosenParcels";

interface ConfirmStepProps extends ChosenProps {
  title: string;
  confirm: string;
  /** The toast. */
  done: string;
  notePlaceholder?: string;
  intentFor(parcel: Parcel, note: string): Intent<QueueableType>;
  children?: ReactNode;
}

/** One confirmation, with a note, that does the same to each of some parcels. */
export function ConfirmStep({
  parcels,
  title,
  confirm,
  done,
  notePlaceholder = "Optional",
  intentFor,
  children,
}: ConfirmStepProps): ReactNode {
  const shift = useShift();
  const { toast } = usePrompts();
  const { form, submit, busy, fault } = useEntry({ note: "" }, async ({ note }) => {
    await shift.record(...parcels.map((parcel) => intentFor(parcel, note)));
    toast(done);
    goBack();
  });
  return (
    <Screen
      title={title}
      gloved={parcels[0].module === "crossdock"}
      fault={fault}
      footer={
        <Button
          label={confirm}
          icon="checkmark-outline"
          busy={busy}
          delayActivation
          onPress={submit}
        />
      }
    >
      <ChosenParcels parcels={parcels} />
      {children}
      <Field form={form} name="note" label="Note" placeholder={notePlaceholder} multiline />
    </Screen>
  );
}
