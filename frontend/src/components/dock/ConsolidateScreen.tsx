import {
  cartonsOn,
  loadWeight,
  type Master,
  masterStage,
  type Parcel,
  SHIPPING_NEEDS_CARTON,
} from "@handtrail/domain";
import { router } from "expo-router";
import { type ReactNode, useEffect, useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { space, tones } from "../../../constants/tokens";
import { useTask } from "../../hooks/useTask";
import { goBack } from "../../lib/navigation";
import { latestFirst } from "../../services/dockPiles";
import { usePrompts } from "../../store/prompts";
import { useOffline, useShift, useWorkView } from "../../store/shift";
import { Blank, Loading } from "../Blank";
import { Button, ButtonRow, IconButton } from "../Button";
import { Screen } from "../Screen";
import { loadCarton } from "./cartonAnswers";
import { CartonRow } from "./CartonRow";
import { CloseDialog } from "./CloseDialog";
import { StagePill } from "./MasterRow";
import { ScanBench } from "./ScanBench";

function promptFor(master: Master, offline: boolean): string {
  if (offline) return "Consolidating needs a connection. Scans are refused until it is back.";
  if (master.status === "open") return "Scan each carton as it goes on.";
  if (master.childCount > 0) return "Closed, and ready to ship.";
  return master.finishedAt ? "Discarded. Reopen it to use it again." : SHIPPING_NEEDS_CARTON;
}

function LoadedCarton({ master, carton }: { master: Master; carton: Parcel }): ReactNode {
  const shift = useShift();
  const { ask, toast } = usePrompts();
  const { id: packageId, trackingNo } = carton;
  const remove = useTask(async () => {
    const message = "Take it off the pallet too. It goes back to the cartons to consolidate.";
    if (!(await ask({ title: `Remove ${trackingNo}?`, message, confirm: "Remove" }))) return;
    await shift.perform("Removing a carton", {
      type: "master.child_removed",
      recordId: master.id,
      values: { packageId },
    });
    toast(`${trackingNo} removed`);
  });
  return (
    <View style={styles.carton}>
      <View style={styles.fill}>
        <CartonRow carton={carton} fate="loaded" end={false} />
      </View>
      {master.status === "open" && (
        <IconButton
          icon="remove-circle-outline"
          color={tones.bad.text}
          label={`Remove ${trackingNo}`}
          onPress={remove.run}
        />
      )}
    </View>
  );
}

function NextSteps({ master, onClose }: { master: Master; onClose(): void }): ReactNode {
  const shift = useShift();
  const recordId = master.id;
  const reopen = useTask(() =>
    shift.perform("Reopening a master", { type: "master.reopened", recordId }),
  );
  const discard = useTask(async () => {
    await shift.perform("Discarding a master", { type: "master.discarded", recordId });
    goBack();
  });
  const stage = masterStage(master);
  const empty = master.childCount === 0;
  return (
    <ButtonRow>
      {empty && stage !== "discarded" && (
        <Button grow look="outline" label="Discard" busy={discard.busy} onPress={discard.run} />
      )}
      {stage === "open" ? (
        <Button grow label="Close master" onPress={onClose} />
      ) : (
        <Button grow look="outline" label="Reopen" busy={reopen.busy} onPress={reopen.run} />
      )}
      {stage === "closed" && !empty && (
        <Button
          grow
          icon="paper-plane-outline"
          label="Ship next"
          onPress={() => router.navigate(`/dock/ship?id=${recordId}`)}
        />
      )}
    </ButtonRow>
  );
}

/** A master on this dock, from its first carton until it ships. */
export function ConsolidateScreen({ master }: { master: Master }): ReactNode {
  const shift = useShift();
  const view = useWorkView();
  const offline = useOffline();
  const [closing, setClosing] = useState(false);
  const { id, childCount, version } = master;
  const cartons = useMemo(() => latestFirst(cartonsOn(view.ledger, id)), [view, id]);

  // Someone else is loading the same pallet.
  const behind = cartons.length !== childCount;
  useEffect(() => {
    if (behind) void shift.courier.syncNow();
  }, [behind, version, shift]);

  return (
    <Screen
      gloved
      title={master.reference}
      body="list"
      tools={
        <View style={styles.stage}>
          <StagePill master={master} />
        </View>
      }
      footer={<NextSteps master={master} onClose={() => setClosing(true)} />}
    >
      <ScanBench
        totals={{
          count: childCount,
          unit: childCount === 1 ? "carton" : "cartons",
          detail: loadWeight(master),
        }}
        prompt={promptFor(master, offline)}
        onCarton={(label) => loadCarton(shift, master, label)}
        items={cartons}
        row={(carton) => <LoadedCarton master={master} carton={carton} />}
        blank={
          behind ? (
            <Loading />
          ) : (
            <Blank
              icon="cube-outline"
              title={`No cartons yet – ${master.status === "open" ? "scan the first" : "tap Reopen"}`}
              hint="A new carton is received by the same scan."
            />
          )
        }
      />
      {closing && (
        <CloseDialog master={master} cartons={cartons} onDone={() => setClosing(false)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  carton: { flexDirection: "row", alignItems: "center", paddingRight: space.xs },
  stage: { paddingRight: space.md },
  fill: { flex: 1 },
});
