import { countOf, type LedgerView, type Parcel, whereabouts } from "@handtrail/domain";
import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { StyleSheet, Text, View } from "react-native";
import { corner, font, palette, space, tones } from "../../../constants/tokens";
import { useEntry } from "../../hooks/useEntry";
import { goBack } from "../../lib/navigation";
import { othersFor } from "../../services/mailroomPiles";
import { usePrompts } from "../../store/prompts";
import { useShift, useWorkView } from "../../store/shift";
import { Button, ButtonRow } from "../Button";
import { Card, Section } from "../Card";
import { Field, FieldFault } from "../Field";
import { Notice } from "../Notice";
import { type ChosenProps, idsOf } from "../parcels/ChosenParcels";
import { STATUS_LOOKS } from "../parcels/looks";
import { binOf, ParcelRow } from "../parcels/ParcelRow";
import { numberEnding, TrackingNumber } from "../parcels/TrackingNumber";
import { useTicks } from "../parcels/useTicks";
import { Row } from "../Row";
import { Screen } from "../Screen";
import type { Signature } from "./signature";
import { SignaturePad } from "./SignaturePad";

const UNSIGNED: Signature = { strokePoints: 0, imageUri: "" };

/** Returns a warning if `unselected` may be elsewhere, so that nobody signs for an absent parcel. */
function getLocationWarning(
  unselected: Parcel[],
  selected: Parcel[],
  ledger: LedgerView,
): string | undefined {
  const binNames = new Set(unselected.flatMap((parcel) => binOf(parcel, ledger) ?? []));
  if (binNames.size > 0) return `Fetch from ${[...binNames].join(", ")} first.`;
  const isOnRound = selected.some(({ status }) => status === "in_transit");
  const hasUnloadedParcel = unselected.some(({ status }) => status === "assigned");
  return isOnRound && hasUnloadedParcel ? "Not loaded for this round." : undefined;
}

function TrackingNumberSummary({ parcels }: { parcels: Parcel[] }): ReactNode {
  const [firstParcel] = parcels;
  if (firstParcel && parcels.length === 1) return <TrackingNumber value={firstParcel.trackingNo} />;
  return (
    <Text style={font.fact} numberOfLines={2}>
      {parcels.map(({ trackingNo }) => numberEnding(trackingNo)).join(" · ")}
    </Text>
  );
}

export function DeliverStep({ parcels: current }: ChosenProps): ReactNode {
  const shift = useShift();
  const { toast } = usePrompts();
  const view = useWorkView();
  // As they were when the screen opened: a reassignment meanwhile must not change who is signing.
  const [offered] = useState(() => [...current, ...othersFor(current, view.parcels())]);
  const ticks = useTicks(current);
  const parcels = offered.filter(ticks.has);
  const unselected = offered.filter((parcel) => !ticks.has(parcel));
  const locationWarning = getLocationWarning(unselected, parcels, view.ledger);
  const people = [
    ...new Set(offered.map(({ recipientEmployeeId }) => recipientEmployeeId)),
  ].flatMap((id) => view.ledger.employees.get(id ?? "") ?? []);
  const recipient = people.length === 1 ? people[0] : undefined;
  const unselectedSummary = `${countOf(unselected.length, "more parcel")} for ${recipient?.name ?? "them"}`;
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

  const instead = (step: string) => () => router.replace(`/mailroom/${step}?ids=${idsOf(parcels)}`);

  return (
    <Screen
      title={offered.length > 1 ? `Deliver ${countOf(parcels.length, "parcel")}` : "Deliver"}
      body={drawing ? "still" : "scroll"}
      fault={fault}
      footer={
        <Button
          label="Confirm delivery"
          icon="checkmark-outline"
          busy={busy}
          disabled={parcels.length === 0}
          onPress={submit}
        />
      }
    >
      <Card flush>
        <Row
          icon="person-outline"
          caption={recipient ? "Recipient" : "Recipients"}
          title={recipient?.name ?? countOf(people.length, "person", "people")}
          facts={recipient ? [whereabouts(recipient)] : people.map(({ name }) => name)}
        >
          <TrackingNumberSummary parcels={parcels} />
        </Row>
      </Card>
      {unselected.length > 0 && (
        <Notice
          tone="info"
          icon="albums-outline"
          message={locationWarning ? `${unselectedSummary}. ${locationWarning}` : unselectedSummary}
          action={{
            label: unselected.length > 1 ? "Add all" : "Add it",
            onPress: () => ticks.set(offered, true),
          }}
        />
      )}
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
          <View style={styles.signatureLine} />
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
      {parcels.length > 0 && !form.formState.isDirty && (
        <Section title="Nobody there?">
          <ButtonRow>
            <Button
              grow
              look="outline"
              icon={STATUS_LOOKS.attempted.icon}
              label="Attempted"
              onPress={instead("attempted")}
            />
            <Button
              grow
              look="outline"
              icon={STATUS_LOOKS.held.icon}
              label="Hold"
              onPress={instead("hold")}
            />
          </ButtonRow>
        </Section>
      )}
      {offered.length > 1 && (
        <Section title={`Signing for ${parcels.length} of ${offered.length}`}>
          <Card flush>
            {offered.map((parcel) => (
              <ParcelRow key={parcel.id} parcel={parcel} view={view} {...ticks.box(parcel)} />
            ))}
          </Card>
        </Section>
      )}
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
  signatureLine: {
    position: "absolute",
    left: space.xl,
    right: space.xl,
    bottom: "25%",
    height: 1.5,
    backgroundColor: palette.rule,
    pointerEvents: "none",
  },
  faulty: { borderColor: tones.bad.text },
});
