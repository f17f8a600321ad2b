import { countOf, whereabouts } from "@handtrail/domain";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { corner, palette, tones } from "../../../constants/tokens";
import { useEntry } from "../../hooks/useEntry";
import { goBack } from "../../lib/navigation";
import { usePrompts } from "../../store/prompts";
import { useShift, useWorkView } from "../../store/shift";
import { Button } from "../Button";
import { Card, Section } from "../Card";
import { Field, FieldFault } from "../Field";
import type { ChosenProps } from "../parcels/ChosenParcels";
import { Row } from "../Row";
import { Screen } from "../Screen";
import type { Signature } from "./signature";
import { SignaturePad } from "./SignaturePad";

const UNSIGNED: Signature = { strokePoints: 0, imageUri: "" };

export function DeliverStep({ parcels: current }: ChosenProps): ReactNode {
  const shift = useShift();
  const { toast } = usePrompts();
  // As they were when the screen opened: a reassignment meanwhile must not change who is signing.
  const [parcels] = useState(current);
  const recipient = useWorkView().ledger.employees.get(parcels[0].recipientEmployeeId ?? "");
  const [drawing, setDrawing] = useState(false);
  const [padKey, setPadKey] = useState(0);

  const { form, submit, busy, fault } = useEntry(
    { signedBy: recipient?.name ?? "", ...UNSIGNED },
    async ({ imageUri, ...signed }) => {
      await shift.record(
        ...parcels.map(({ id, recipientEmployeeId }) => ({
          type: "package.delivered" as const,
          recordId: id,
          imageUri,
          values: { ...signed, recipientEmployeeId },
        })),
      );
      toast(`${countOf(parcels.length, "parcel")} delivered`);
      goBack();
    },
  );
  const unsigned = form.formState.errors.strokePoints?.message;

  function sign({ strokePoints, imageUri }: Signature): void {
    form.setValue("imageUri", imageUri);
    form.setValue("strokePoints", strokePoints, { shouldDirty: true, shouldValidate: true });
  }

  return (
    <Screen
      title="Deliver"
      body={drawing ? "still" : "scroll"}
      fault={fault}
      footer={
        <Button label="Confirm delivery" icon="checkmark-outline" busy={busy} onPress={submit} />
      }
    >
      <Card flush>
        <Row
          icon="person-outline"
          caption="Recipient"
          title={recipient?.name}
          facts={[
            recipient && whereabouts(recipient),
            ...parcels.map(({ trackingNo }) => trackingNo),
          ]}
        />
      </Card>
      <Section
        title="Sign here"
        link={{ label: "Clear", onPress: () => (sign(UNSIGNED), setPadKey(padKey + 1)) }}
      >
        <View
          role="img"
          aria-label="Signature pad"
          style={[styles.pad, !!unsigned && styles.faulty]}
        >
          <SignaturePad key={padKey} onDrawing={setDrawing} onSigned={sign} />
        </View>
        <FieldFault message={unsigned} />
      </Section>
      <Field
        form={form}
        name="signedBy"
        label="Signed by"
        autoCapitalize="words"
        selectTextOnFocus
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  pad: {
    height: 220,
    overflow: "hidden",
    borderRadius: corner.lg,
    borderWidth: 1.5,
    borderColor: palette.hint,
    backgroundColor: palette.card,
  },
  faulty: { borderColor: tones.bad.text },
});
