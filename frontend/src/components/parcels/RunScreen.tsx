import { countOf, type Module, overruledNumber, readScan, SCAN_HINTS } from "@handtrail/domain";
import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { type ComponentProps, type ReactNode, useRef, useState, useSyncExternalStore } from "react";
import { StyleSheet, View } from "react-native";
import { space } from "../../../constants/tokens";
import { explain } from "../../hooks/useTask";
import { goBack } from "../../lib/navigation";
import { isAuxiliaryBarcode } from "../../services/cameraScanFilter";
import { type Addressing, ReceivingRun, type RunState } from "../../services/receivingRun";
import { useWarmDirectory } from "../../store/piles";
import { usePrompts } from "../../store/prompts";
import { useObserved } from "../../store/session";
import { useShift, useWorkView, useWorkViewSelector } from "../../store/shift";
import { Blank } from "../Blank";
import { Button } from "../Button";
import { CardList, ListTools } from "../CardList";
import { Chips, optionsOf } from "../Chips";
import { ChoiceBox } from "../Field";
import { AssignSheet } from "../mailroom/AssignSheet";
import { Notice } from "../Notice";
import { Pill } from "../Pill";
import { type Scan, type ScanAnswer, Scanner, type ScanTaker } from "../scan/Scanner";
import { Screen } from "../Screen";
import { carrierOptions } from "./MeasureFields";
import { ArrivalRow, SnagRow } from "./RunRows";
import { numberEnding } from "./TrackingNumber";

interface RunProps {
  run: ReceivingRun;
}

/** Re-renders only when the result of `selectValue` changes. */
function useRunState<Value>(run: ReceivingRun, selectValue: (state: RunState) => Value): Value {
  return useSyncExternalStore(run.state.subscribe, () => selectValue(run.state.get()));
}

/** Every scan ends as a line of the list, since a notice would be gone with the next one. */
async function takeScan(run: ReceivingRun, { raw, symbology }: Scan): Promise<ScanAnswer> {
  const reading = readScan(raw, symbology);
  const trackingNo = overruledNumber(raw);
  const signal = "refused";
  try {
    if (!("reject" in reading)) return { signal: await run.receive(reading) };
    const insist = trackingNo ? { trackingNo, carrier: null, verbatim: true } : undefined;
    const isCameraScan = symbology !== undefined;
    run.snag(
      { signal, trackingNo, insist, message: SCAN_HINTS[reading.reject] },
      { autoDismiss: isCameraScan && isAuxiliaryBarcode(reading) },
    );
  } catch (error) {
    run.snag({ signal, trackingNo, message: explain(error) });
  }
  return { signal };
}

/** Shows the run's counts in the title bar. It subscribes here so that a scan does not re-render `children`. */
function RunFrame({
  run,
  ...screenProps
}: RunProps & Omit<ComponentProps<typeof Screen>, "title" | "tools">): ReactNode {
  const { arrivals, snags } = useObserved(run.state);
  const receivedCount = arrivals.filter(({ isUndone }) => !isUndone).length;
  return (
    <Screen
      {...screenProps}
      title={receivedCount > 0 ? `${receivedCount} received` : "Receiving run"}
      tools={
        <View role="status" aria-live="polite" style={styles.titleBarStatus}>
          {snags.length > 0 && <Pill tone="bad" label={`${snags.length} to check`} />}
        </View>
      }
    />
  );
}

function CarrierChoice({ run }: RunProps): ReactNode {
  const carrier = useRunState(run, (state) => state.carrier);
  return (
    <ChoiceBox
      hideLabel
      label="Carrier"
      options={carrierOptions()}
      value={carrier}
      onChange={(chosen) => run.change({ carrier: chosen })}
    />
  );
}

function AddressingChoice({ run }: RunProps): ReactNode {
  const addressing = useRunState(run, (state) => state.addressing);
  const lastRecipientId = useRunState(run, (state) => state.lastRecipientId);
  const last = useWorkViewSelector(({ ledger }) => ledger.employees.get(lastRecipientId ?? ""));
  return (
    <Chips
      fullBleed
      label="Recipient"
      options={optionsOf<Addressing>({
        later: "Assign later",
        ask: "Ask each",
        keep: last ? `Keep ${last.name}` : "Keep last",
      })}
      value={addressing}
      onChange={(chosen) => run.change({ addressing: chosen })}
    />
  );
}

function RunLines({ run }: RunProps): ReactNode {
  const { arrivals, snags } = useObserved(run.state);
  return (
    <CardList
      // What needs a look stays in view under the latest parcel, however many follow it.
      items={[...arrivals.slice(0, 1), ...snags, ...arrivals.slice(1)]}
      row={(line) =>
        "signal" in line ? (
          <SnagRow snag={line} run={run} />
        ) : (
          <ArrivalRow arrival={line} run={run} />
        )
      }
      blank={
        <Blank
          icon="barcode-outline"
          title="Scan the first parcel"
          hint="Each scan is saved at once. There is nothing to tap between them."
        />
      }
    />
  );
}

/** Asks for recipients in the order of the scans. A further scan never changes whose is being asked for. */
function RecipientQuestion({
  run,
  onScan,
}: RunProps & { onScan(raw: string): unknown }): ReactNode {
  const { unnamed, snags } = useObserved(run.state);
  const view = useWorkView();
  useWarmDirectory();
  const id = unnamed.find((each) => view.parcel(each));
  const parcel = id && view.parcel(id);
  if (!parcel) return null;
  const meanwhile = [
    unnamed.length > 1 && `${unnamed.length - 1} more to assign`,
    snags.length > 0 && `${countOf(snags.length, "scan")} to check`,
  ].filter(Boolean);
  return (
    <AssignSheet
      key={id}
      title={`Who is ${numberEnding(parcel.trackingNo)} for?`}
      header={
        meanwhile.length > 0 && (
          <Notice tone={snags.length > 0 ? "warning" : "info"} message={meanwhile.join(" · ")} />
        )
      }
      parcels={[parcel]}
      onScan={onScan}
      onSaved={(employee) => run.named(id, employee?.id)}
      onClose={() => run.change({ unnamed: [] })}
    />
  );
}

/** Asks for confirmation before any navigation leaves a run that has unresolved scans. */
function useUnresolvedScanGuard(run: ReceivingRun): void {
  const navigation = useNavigation();
  const { ask } = usePrompts();
  const scanCount = useRunState(run, (state) => state.snags.length);
  usePreventRemove(scanCount > 0, async ({ data }) => {
    const isConfirmed = await ask({
      title: `${countOf(scanCount, "scan")} to check`,
      message: "Duplicate and refused scans received nothing. All the others are saved.",
      confirm: "Finish anyway",
      cancel: "Check",
    });
    if (isConfirmed) navigation.dispatch(data.action);
  });
}

/** Receives parcel after parcel, with no tap between them. */
export function RunScreen({ module }: { module: Module }): ReactNode {
  const shift = useShift();
  const [run] = useState(() => new ReceivingRun(shift, module));
  const scanner = useRef<ScanTaker>(null);
  useUnresolvedScanGuard(run);

  return (
    <>
      <RunFrame
        run={run}
        body="list"
        gloved={module === "crossdock"}
        footer={
          <View style={styles.footer}>
            <View style={styles.carrier}>
              <CarrierChoice run={run} />
            </View>
            <Button grow label="Finish run" icon="checkmark-outline" onPress={goBack} />
          </View>
        }
      >
        <ListTools>
          <Scanner
            ref={scanner}
            compact
            label="Tracking number"
            onScan={(scan) => takeScan(run, scan)}
          />
          {module === "internal_ops" && <AddressingChoice run={run} />}
        </ListTools>
        <RunLines run={run} />
      </RunFrame>
      {module === "internal_ops" && (
        <RecipientQuestion run={run} onScan={(raw) => scanner.current?.take({ raw })} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  titleBarStatus: { paddingRight: space.md },
  footer: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: space.sm },
  carrier: { flexGrow: 1, flexBasis: 140 },
});
