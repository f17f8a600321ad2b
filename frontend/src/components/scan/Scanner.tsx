import type { BarcodeScanningResult, BarcodeSettings } from "expo-camera";
import { type ReactNode, type Ref, useImperativeHandle, useState } from "react";
import { StyleSheet, Text, View } from "react-native";
import { font, palette, space } from "../../../constants/tokens";
import { useLargeText } from "../../hooks/useLargeText";
import type { ScanSignal } from "../../lib/feedback";
import { CameraScanFilter } from "../../services/cameraScanFilter";
import { IconButton } from "../Button";
import { TextBox } from "../Field";
import { Notice } from "../Notice";
import { useScannableField } from "./useScannableField";
import { type Answering, type ScanQueue, useScanQueue } from "./useScanQueue";
import { Viewfinder } from "./Viewfinder";
import { backToWedge, WedgeInput } from "./WedgeInput";

export interface Scan {
  raw: string;
  /** Only the camera knows it. */
  symbology?: string;
}

/** What a flow says of a scan: its sound, its words, and perhaps a way to insist. */
export interface ScanAnswer {
  signal: ScanSignal;
  message?: string;
  offer?: { label: string; take(): Answering };
}

export type ScanTaker = Pick<ScanQueue, "take">;

interface ScannerProps {
  /** For scans that land in another field of the screen. */
  ref?: Ref<ScanTaker>;
  /** Of the field for typing: "Tracking number". */
  label: string;
  /** Says what to scan, above the viewfinder. */
  prompt?: string;
  /** Called for one scan at a time, in order. What it throws is shown as a refusal. */
  onScan(scan: Scan): Answering;
  /** A low viewfinder, above a running list. */
  compact?: boolean;
  /** For a screen with a field of its own. */
  noTyping?: boolean;
  /** Renders no camera, field or notice. Only a hardware scanner is read. */
  wedgeOnly?: boolean;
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

/** Every flow's reader: the camera, a hand scanner, or typing. */
export function Scanner({
  ref,
  label,
  prompt,
  onScan,
  compact,
  noTyping,
  wedgeOnly,
}: ScannerProps): ReactNode {
  const { take, notice } = useScanQueue(onScan);
  const [typed, setTyped] = useState("");
  const isLargeText = useLargeText();
  const [cameraFilter] = useState(() => new CameraScanFilter());
  useImperativeHandle(ref, () => ({ take }));

  function onBarcode({ raw: bytes, data, type }: BarcodeScanningResult): void {
    // Android turns a missing value into the text "null".
    const raw = [bytes, data].find((value) => value && value !== "null");
    if (raw && cameraFilter.acceptResult(raw, type, Date.now()))
      void take({ raw, symbology: type });
  }

  async function onTyped(raw: string): Promise<void> {
    if (!raw.trim()) return;
    setTyped("");
    backToWedge();
    // A refused number comes back to be corrected, unless the next one has begun.
    if ((await take({ raw })) === "refused") setTyped((next) => next || raw);
  }

  const typing = useScannableField({
    value: typed,
    onChangeText: setTyped,
    onScan: onTyped,
    onEnter: onTyped,
  });

  return (
    <View style={styles.scanner}>
      {!!prompt && <Text style={font.strong}>{prompt}</Text>}
      {!wedgeOnly && (
        <Viewfinder
          height={compact ? 120 : 220}
          instead={
            noTyping ? "A hand scanner still works." : "Type instead, or use a hand scanner."
          }
          barcodeScannerSettings={BARCODES}
          onBarcodeScanned={onBarcode}
        />
      )}
      <WedgeInput onScan={(raw) => take({ raw })} />
      {!noTyping && !wedgeOnly && (
        <TextBox
          {...typing}
          label={label}
          hideLabel={compact}
          placeholder={
            compact && !isLargeText ? `Or type the ${label.toLowerCase()}` : "Or type it here"
          }
          autoCapitalize="characters"
          enterKeyHint="go"
          end={
            <IconButton
              icon="arrow-forward-circle"
              label="Use this number"
              color={palette.teal}
              onPress={() => onTyped(typed)}
            />
          }
        />
      )}
      {notice && !wedgeOnly && <Notice {...notice} />}
    </View>
  );
}

const styles = StyleSheet.create({
  scanner: { gap: space.md },
});
