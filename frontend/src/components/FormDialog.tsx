import { type ReactNode, useState } from "react";
import type { FieldValues } from "react-hook-form";
import type { Entry } from "../hooks/useEntry";
import { DISCARD_QUESTION } from "../hooks/useLeaveGuard";
import { Button } from "./Button";
import { Dialog } from "./Dialog";
import { SubmitContext } from "./Field";
import { QuestionDialog } from "./QuestionDialog";

interface FormDialogProps<Values extends FieldValues> {
  title: string;
  entry: Entry<Values>;
  confirm?: string;
  danger?: boolean;
  onClose(): void;
  children: ReactNode;
}

/** A short form in a dialog, for a phone and for the console alike. */
export function FormDialog<Values extends FieldValues>({
  title,
  entry,
  confirm = "Save",
  danger,
  onClose,
  children,
}: FormDialogProps<Values>): ReactNode {
  const [leaving, setLeaving] = useState(false);
  const cancel = entry.form.formState.isDirty ? () => setLeaving(true) : onClose;
  return (
    <Dialog
      title={title}
      fault={entry.fault}
      onClose={cancel}
      footer={
        <>
          <Button grow look="outline" label="Cancel" onPress={cancel} />
          <Button
            grow
            look={danger ? "danger" : "filled"}
            label={confirm}
            busy={entry.busy}
            onPress={entry.submit}
          />
        </>
      }
    >
      {/* On a phone, the return key only puts the keyboard away. */}
      <SubmitContext value={process.env.EXPO_OS === "web" ? () => entry.submit() : undefined}>
        {children}
      </SubmitContext>
      {/* iOS shows a second modal only from inside the first. */}
      {leaving && (
        <QuestionDialog
          {...DISCARD_QUESTION}
          onAnswer={(yes) => (yes ? onClose() : setLeaving(false))}
        />
      )}
    </Dialog>
  );
}
