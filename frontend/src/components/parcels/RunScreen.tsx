import { countOf, type Module, overruledNumber, readScan, SCAN_HINTS } from "@handtrail/domain";
import { type ReactNode, useRef, useState, useSyncExternalStore } from "react";
import { StyleSheet, View } from "react-native";
import { space } from "../../../constants/tokens";
import { explain } from "../../hooks/useTask";
import { goBack } from "../../lib/navigation";
import { isAuxiliaryBarcode } from "../../services/cameraScanFilter";
import { type Addressing, ReceivingRun } from "../../services/receivingRun";
import { useWarmDirectory } from "../../store/piles";
import { usePrompts } from "../../store/prompts";
import { useObserved } from "../../store/session";
import { useShift, useWorkView } from "../../store/shift";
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

function Tally({ run }: RunProps): ReactNode {
  const { arrivals, snags } = useObserved(run.state);
  return (
    <View role="status" aria-live="polite" style={styles.tally}>
      {snags.length > 0 && <Pill tone="bad" label={`${snags.length} to check`} />}
      <Pill tone="good" label={`${arrivals.length} received`} />
    </View>
  );
}

function CarrierChoice({ run }: RunProps): ReactNode {
  const carrier = useSyncExternalStore(run.state.subscribe, () => run.state.get().carrier);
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
  const { addressing, lastRecipientId = "" } = useObserved(run.state);
  const last = useWorkView().ledger.employees.get(lastRecipientId);
  useWarmDirectory();
  return (
    <Chips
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

/** Receives parcel after parcel, with no tap between them. */
export function RunScreen({ module }: { module: Module }): ReactNode {
  const shift = useShift();
  const { ask } = usePrompts();
  const [run] = useState(() => new ReceivingRun(shift, module));
  const scanner = useRef<ScanTaker>(null);

  async function finish(): Promise<void> {
    const { length } = run.state.get().snags;
    const question = {
      title: `${countOf(length, "scan")} to check`,
      message: "Those scans received nothing. All the others are saved.",
      confirm: "Finish anyway",
      cancel: "Check",
    };
    if (length === 0 || (await ask(question))) goBack();
  }

  return (
    <>
      <Screen
        title="Receiving run"
        body="list"
        gloved={module === "crossdock"}
        onBack={finish}
        tools={<Tally run={run} />}
        footer={
          <View style={styles.footer}>
            <View style={styles.carrier}>
              <CarrierChoice run={run} />
            </View>
            <Button label="Finish run" icon="checkmark-outline" onPress={finish} />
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
      </Screen>
      <RecipientQuestion run={run} onScan={(raw) => scanner.current?.take({ raw })} />
    </>
  );
}

const styles = StyleSheet.create({
  tally: { alignItems: "flex-end", gap: 2, paddingRight: space.md },
  footer: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: space.sm },
  carrier: { flexGrow: 1, flexBasis: 140 },
});
