import { type CartonFate, countOf, type ManifestLine, type Master } from "@handtrail/domain";
import type { ReactNode } from "react";
import { useTask } from "../../hooks/useTask";
import { type Question, usePrompts } from "../../store/prompts";
import { useOffline, useProfile, useShift } from "../../store/shift";
import { Button, ButtonRow } from "../Button";
import { Notice } from "../Notice";
import { Pill } from "../Pill";
import { Screen } from "../Screen";
import { unloadCarton } from "./cartonAnswers";
import { CartonRow } from "./CartonRow";
import { ScanBench } from "./ScanBench";

interface ArrivalProps {
  master: Master;
  lines: ManifestLine[];
  onDone(): void;
}

const counted = (lines: ManifestLine[], fate: CartonFate): number =>
  lines.filter((line) => line.fate === fate).length;

function questionFor(whole: boolean, unscanned: number): Question {
  const cartons = countOf(unscanned, "carton");
  return whole
    ? {
        title: `Accept ${cartons} unscanned?`,
        message: "Everything left on the manifest is recorded as received here, under your name.",
        confirm: "Accept",
      }
    : {
        title: `Record ${cartons} as short?`,
        message: "A carton that turns up later can still be scanned off this master.",
        confirm: "Record short",
        danger: true,
      };
}

function Finishing({ master, lines, onDone }: ArrivalProps): ReactNode {
  const shift = useShift();
  const { ask } = usePrompts();
  const unscanned = counted(lines, "in_transit");
  const { run, busy } = useTask(async (whole: boolean) => {
    if (unscanned > 0 && !(await ask(questionFor(whole, unscanned)))) return;
    await shift.perform("Receiving a master", {
      type: "master.arrived",
      recordId: master.id,
      values: { whole },
    });
    onDone();
  });
  if (master.arrivedAt) return <Button label="Done" onPress={onDone} />;
  if (unscanned === 0)
    return (
      <Button icon="checkmark-outline" label="Finish" busy={busy} onPress={() => run(false)} />
    );
  return (
    <ButtonRow>
      <Button grow look="outline" label="Finish short" disabled={busy} onPress={() => run(false)} />
      <Button
        grow
        label={counted(lines, "arrived") === 0 ? "Accept whole" : "Accept the rest"}
        disabled={busy}
        onPress={() => run(true)}
      />
    </ButtonRow>
  );
}

/** A master from another site: its cartons are scanned off, or the pallet is accepted whole. */
export function ArrivalScreen(arrival: ArrivalProps): ReactNode {
  const { master, lines } = arrival;
  const shift = useShift();
  const { user } = useProfile();
  const offline = useOffline();
  const listed = new Set(
    lines.flatMap(({ fate, trackingNo }) => (fate === "extra" ? [] : trackingNo)),
  );
  const missing = counted(lines, "in_transit") + counted(lines, "short");
  const extra = counted(lines, "extra");
  return (
    <Screen gloved title={master.reference} body="list" footer={<Finishing {...arrival} />}>
      <ScanBench
        totals={{
          count: counted(lines, "arrived"),
          unit: `of ${master.childCount}${extra > 0 ? `, and ${extra} extra` : ""}`,
          detail: missing > 0 ? `${missing} to go` : "None to go",
        }}
        prompt={
          offline
            ? "Receiving a master needs a connection. Scans are refused until it is back."
            : "Scan each carton as it comes off."
        }
        onCarton={(label) => unloadCarton(shift, master, listed, label)}
        header={
          master.destinationSiteId !== user.siteId && (
            <Notice
              tone="warning"
              message={`This master is addressed to ${master.destination?.split("\n")[0]}.`}
            />
          )
        }
        items={lines}
        row={(line) => (
          <CartonRow
            carton={line}
            fate={line.fate}
            {...(line.fate === "in_transit" && { end: <Pill label="Expected" tone="info" /> })}
          />
        )}
        blank={null}
      />
    </Screen>
  );
}
