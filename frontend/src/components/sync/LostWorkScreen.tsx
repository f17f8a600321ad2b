import { imageUrl, kindOf } from "@handtrail/domain";
import type { ReactNode } from "react";
import { StyleSheet, Text } from "react-native";
import { font, tones } from "../../../constants/tokens";
import { useTask } from "../../hooks/useTask";
import { goBack } from "../../lib/navigation";
import { clockTime } from "../../lib/times";
import {
  clashesWithClosed,
  type LostWork,
  lostWorkIn,
  type RepeatedStep,
} from "../../services/attention";
import { imageKindOf } from "../../services/outboxItem";
import { stepFacts, stepName, whyLost } from "../../services/stepWords";
import { type Question, usePrompts } from "../../store/prompts";
import { useShift, useWorkView } from "../../store/shift";
import { Blank } from "../Blank";
import { Button, ButtonRow } from "../Button";
import { Card, Section } from "../Card";
import { Notice } from "../Notice";
import { ParcelPicture } from "../parcels/ParcelPicture";
import { Row } from "../Row";
import { Screen } from "../Screen";
import { RecordNow } from "./RecordNow";

const TITLE = "Needs attention";

function StepRow({ item, obstacle }: RepeatedStep): ReactNode {
  const { ledger, profile } = useWorkView();
  const image = imageKindOf(item.action);
  return (
    <Row
      icon={obstacle ? "close-outline" : "arrow-redo-outline"}
      tone={obstacle ? "bad" : "brand"}
      caption={clockTime(item.action.at, profile.company.timezone)}
      title={stepName(item)}
      facts={stepFacts(item, ledger)}
    >
      {image && (
        <ParcelPicture
          url={imageUrl(item.action.id)}
          label={image === "photo" ? "Photo" : "Signature"}
          wide={image === "signature"}
        />
      )}
      {!!obstacle && <Text style={styles.obstacle}>{obstacle}</Text>}
    </Row>
  );
}

function dismissalOf({ items }: LostWork): Question {
  const onServer = items.every(({ parked }) => parked?.result === "conflict");
  return {
    title: "Dismiss this work?",
    message: onServer
      ? "The record stays as it stands. These steps stay in its history, marked as not applied."
      : "The server did not accept this work. It is deleted from this phone, with any photo or signature.",
    confirm: "Dismiss",
    danger: !onServer,
  };
}

function repeatLabel({ items: [first] }: LostWork): string {
  if (!clashesWithClosed(first)) return "Apply again";
  return `New ${kindOf(first.action.type) === "orders" ? "order" : "parcel"}, same number`;
}

/** One record's lost work: why it lost, how the record stands, and what applying it again would do. */
export function LostWorkScreen({ id }: { id: string }): ReactNode {
  const shift = useShift();
  const { ask, toast } = usePrompts();
  const work = lostWorkIn(useWorkView()).find((lost) => lost.id === id);

  const repeat = useTask(async (label: string) => {
    await shift.applyAgain(id);
    toast(`${label} saved`);
    goBack();
  });
  const dismiss = useTask(async (question: Question) => {
    if (!(await ask(question))) return;
    await shift.dismiss(id);
    goBack();
  });

  if (!work)
    return (
      <Screen title={TITLE}>
        <Blank
          icon="checkmark-circle-outline"
          title="Already dealt with"
          hint="This work was applied again or dismissed."
          action={{ label: "Go back", onPress: goBack }}
        />
      </Screen>
    );

  const [first] = work.items;
  const steps = shift.rehearse(work);
  const waits = !work.whole;
  return (
    <Screen
      title={TITLE}
      footer={
        <ButtonRow>
          <Button
            grow
            look="outline"
            label="Dismiss"
            disabled={waits}
            onPress={() => dismiss.run(dismissalOf(work))}
          />
          {steps.some(({ obstacle }) => !obstacle) && (
            <Button
              grow
              label={repeatLabel(work)}
              disabled={waits}
              busy={repeat.busy}
              onPress={() => repeat.run(first.label)}
            />
          )}
        </ButtonRow>
      }
    >
      <Notice tone="warning" message={whyLost(first)} />
      {waits && (
        <Notice
          tone="info"
          message="Later steps on this record are still to be sent. Sync first."
        />
      )}
      <RecordNow work={work} />
      <Section title={first.onBehalfOf ? `What ${first.userName} did` : "What you did"}>
        <Card flush>
          {steps.map((step) => (
            <StepRow key={step.item.action.id} {...step} />
          ))}
        </Card>
      </Section>
    </Screen>
  );
}

const styles = StyleSheet.create({
  obstacle: { ...font.tag, color: tones.bad.text },
});
