import { SECOND } from "@handtrail/domain";
import { useIsFocused } from "@react-navigation/native";
import type { BarcodeScanningResult, BarcodeSettings } from "expo-camera";
import { type ReactNode, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import { palette, space } from "../../../constants/tokens";
import { useLatest } from "../../hooks/useLatest";
import { explain } from "../../hooks/useTask";
import { type ScanSignal, signalScan } from "../../lib/feedback";
import { IconButton } from "../Button";
import { TextBox } from "../Field";
import { Notice, type NoticeProps } from "../Notice";
import { Viewfinder } from "./Viewfinder";
import { WedgeInput } from "./WedgeInput";

export interface Scan {
  raw: string;
  /** Only the camera knows it. */
  symbology?: string;
}

/** What a flow says of a scan: its sound, its words, and perhaps a way to insist. */
export interface ScanAnswer {
  signal: ScanSignal;
  message?: string;
  offer?: { label: string; take(): ScanAnswer | Promise<ScanAnswer> };
}

interface ScannerProps {
  /** Of the field for typing: "Tracking number". */
  label: string;
  /** Called for one scan at a time, in order. What it throws is shown as a refusal. */
  onScan(scan: Scan): ScanAnswer | Promise<ScanAnswer>;
  /** A low viewfinder, above a running list. */
  compact?: boolean;
  /** For a screen with a field of its own. */
  noTyping?: boolean;
  gloved?: boolean;
}

// Product codes are read too, so that the clerk can be told to aim elsewhere.
const BARCODES: BarcodeSettings = {
  barcodeTypes: [
    "code128",
    "code39",
    "code93",
    "itf14",
    "qr",
    "datamatrix",
    "pdf417",
    "aztec",
    "ean13",
    "ean8",
    "upc_a",
    "upc_e",
  ],
};
/** A code counts again only after this long out of the camera's sight. */
const OUT_OF_SIGHT = 2.5 * SECOND;
const TONES: Record<ScanSignal, NoticeProps["tone"]> = {
  good: "good",
  duplicate: "warning",
  refused: "bad",
};

/** Every flow's reader: the camera, a hand scanner, or typing. */
export function Scanner({ label, onScan, compact, noTyping, gloved }: ScannerProps): ReactNode {
  const focused = useIsFocused();
  const [answer, setAnswer] = useState<ScanAnswer>();
  const [typed, setTyped] = useState("");
  const queue = useRef<Promise<unknown>>(Promise.resolve());
  const lastSeen = useRef(new Map<string, number>());
  // The web camera keeps the first callback that it is given.
  const latest = useLatest(onScan);

  function inTurn(work: () => ScanAnswer | Promise<ScanAnswer>): Promise<ScanSignal> {
    const done = queue.current
      .then(work)
      .catch((error: unknown): ScanAnswer => ({ signal: "refused", message: explain(error) }))
      .then((given) => {
        signalScan(given.signal);
        setAnswer(given);
        return given.signal;
      });
    queue.current = done;
    return done;
  }
  const take = (scan: Scan): Promise<ScanSignal> => inTurn(() => latest.current(scan));

  function onBarcode({ raw: bytes, data, type }: BarcodeScanningResult): void {
    // Android turns a missing value into the text "null".
    const raw = [bytes, data].find((value) => value && value !== "null");
    if (!raw) return;
    const isNew = Date.now() - (lastSeen.current.get(raw) ?? 0) > OUT_OF_SIGHT;
    lastSeen.current.set(raw, Date.now());
    if (isNew) void take({ raw, symbology: type });
  }

  async function onTyped(raw: string): Promise<void> {
    if (!raw.trim()) return;
    setTyped("");
    // A refused number comes back to be corrected, unless the next one has begun.
    if ((await take({ raw })) === "refused") setTyped((next) => next || raw);
  }

  const offer = answer?.offer;
  return (
    <View style={styles.scanner}>
      <Viewfinder
        height={compact ? 120 : 220}
        instead="Type instead, or use a hand scanner."
        barcodeScannerSettings={BARCODES}
        onBarcodeScanned={onBarcode}
      />
      {focused && <WedgeInput onScan={(raw) => void take({ raw })} />}
      {!noTyping && (
        <TextBox
          label={label}
          hideLabel={compact}
          placeholder={compact ? `Or type the ${label.toLowerCase()}` : "Or type it here"}
          value={typed}
          onChangeText={setTyped}
          onSubmitEditing={({ nativeEvent }) => onTyped(nativeEvent.text)}
          autoCapitalize="characters"
          enterKeyHint="go"
          end={
            <IconButton
              icon="arrow-forward-circle"
              label="Use this number"
              color={palette.teal}
              gloved={gloved}
              onPress={() => onTyped(typed)}
            />
          }
        />
      )}
      {!!answer?.message && (
        <Notice
          tone={TONES[answer.signal]}
          message={answer.message}
          action={
            offer && {
              label: offer.label,
              onPress: () => (setAnswer(undefined), inTurn(offer.take)),
            }
          }
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  scanner: { gap: space.md },
});
