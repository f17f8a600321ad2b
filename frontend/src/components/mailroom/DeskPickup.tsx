import { type Employee, isNumberReusable, whereabouts } from "@handtrail/domain";
import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { useEntry } from "../../hooks/useEntry";
import { lookUpNumber } from "../../services/lookUp";
import { usePrompts } from "../../store/prompts";
import { useShift, useWorkView } from "../../store/shift";
import { Button } from "../Button";
import { Card } from "../Card";
import { EmployeeSheet } from "../directory/EmployeeSheet";
import { Field } from "../Field";
import type { ChosenProps } from "../parcels/ChosenParcels";
import { ConfirmStep } from "../parcels/ConfirmStep";
import { Row } from "../Row";
import { answerLabel, type ScannedLabel } from "../scan/answerLabel";
import { type ScanAnswer, Scanner } from "../scan/Scanner";
import { Screen } from "../Screen";

const WORDS = { title: "Desk pickup", confirm: "Confirm pickup", done: "Collected from the desk" };

function useDeskChoice(likelyId: string | null): {
  id?: string;
  card: ReactNode;
  sheet: ReactNode;
} {
  const { employees } = useWorkView().ledger;
  const [employee, setEmployee] = useState<Employee | undefined>(
    likelyId ? employees.get(likelyId) : undefined,
  );
  const [choosing, setChoosing] = useState(false);
  return {
    id: employee?.id,
    card: (
      <Card flush>
        <Row
          icon="desktop-outline"
          caption="From the desk of"
          title={employee?.name ?? "Choose an employee"}
          facts={[employee && whereabouts(employee)]}
          onPress={() => setChoosing(true)}
        />
      </Card>
    ),
    sheet: choosing && (
      <EmployeeSheet
        title="Whose desk?"
        onPick={(picked) => (setEmployee(picked), setChoosing(false))}
        onClose={() => setChoosing(false)}
      />
    ),
  };
}

/** Collects parcels that are already logged. */
export function DeskPickupStep({ parcels }: ChosenProps): ReactNode {
  const desk = useDeskChoice(parcels[0].recipientEmployeeId);
  return (
    <>
      <ConfirmStep
        parcels={parcels}
        {...WORDS}
        intentFor={({ id }, note) => ({
          type: "package.desk_pickup",
          recordId: id,
          values: { recipientEmployeeId: desk.id, note },
        })}
      >
        {desk.card}
      </ConfirmStep>
      {desk.sheet}
    </>
  );
}

/** Collects something new, which gets a house number unless it has a label. */
export function CollectScreen(): ReactNode {
  const shift = useShift();
  const { toast } = usePrompts();
  const desk = useDeskChoice(null);
  const [label, setLabel] = useState<ScannedLabel>();
  const { form, submit, busy, fault } = useEntry({ note: "" }, async ({ note }) => {
    const recordId = shift.device.newId();
    await shift.record({
      type: "package.collected",
      recordId,
      values: { ...label, recipientEmployeeId: desk.id, note },
    });
    toast(WORDS.done);
    router.replace(`/packages/${recordId}`);
  });

  async function accept(read: ScannedLabel): Promise<ScanAnswer> {
    const twin = await lookUpNumber(shift, read.trackingNo);
    if (twin && !isNumberReusable(shift.view.get().ledger, twin))
      router.replace(`/mailroom/desk-pickup?ids=${twin.id}`);
    // A delivered parcel that goes back out is a new journey under the same number.
    else setLabel({ ...read, reuseNumber: true });
    return { signal: "good" };
  }

  return (
    <>
      <Screen
        title={WORDS.title}
        fault={fault}
        footer={
          <Button label={WORDS.confirm} icon="checkmark-outline" busy={busy} onPress={submit} />
        }
      >
        <Scanner compact label="Tracking number" onScan={(scan) => answerLabel(scan, accept)} />
        <Card flush>
          <Row
            icon="barcode-outline"
            caption="Tracking number"
            title={label?.trackingNo ?? "No label"}
            facts={[!label && "It gets a number to write on it"]}
          />
        </Card>
        {desk.card}
        <Field form={form} name="note" label="Note" placeholder="Where is it going?" multiline />
      </Screen>
      {desk.sheet}
    </>
  );
}
