import { PIN_DIGITS, Refusal } from "@handtrail/domain";
import { type ReactNode, useEffect, useState } from "react";
import { StyleSheet } from "react-native";
import { font, palette } from "../../../constants/tokens";
import { useLatest } from "../../hooks/useLatest";
import { explain, useTask } from "../../hooks/useTask";
import { signalScan } from "../../lib/feedback";
import { IconButton } from "../Button";
import { TextBox } from "../Field";
import { useScannableField } from "../scan/useScannableField";

const WHOLE_PIN = new RegExp(`^\\d{${PIN_DIGITS}}$`);
/** A hand scanner types faster than this, so the start of a barcode is never taken for a PIN. */
const LAST_KEY = 200;

interface PinBoxProps {
  autoFocus: boolean;
  /** Gets what was typed, by a person or a hand scanner. What it throws shows beside the field. */
  onEntry(typed: string): Promise<void>;
}

/** Takes a PIN, and checks it at the last digit. */
export function PinBox({ autoFocus, onEntry }: PinBoxProps): ReactNode {
  const [typed, setTyped] = useState("");
  const [fault, setFault] = useState<string>();
  const check = useTask(
    async (entry: string) => {
      if (!entry.trim()) return;
      setFault(undefined);
      await onEntry(entry);
      signalScan("good");
    },
    (error) => {
      signalScan("refused");
      const malformed = error instanceof Refusal && error.problem.details?.pin;
      setFault(malformed ? String(malformed) : explain(error));
      if (error instanceof Refusal && !malformed) setTyped("");
    },
  );

  const latest = useLatest(check.run);
  useEffect(() => {
    if (!WHOLE_PIN.test(typed)) return;
    const timer = setTimeout(() => latest.current(typed), LAST_KEY);
    return () => clearTimeout(timer);
  }, [typed, latest]);

  const typing = useScannableField({
    value: typed,
    onChangeText: setTyped,
    onScan: check.run,
    onEnter: check.run,
  });
  return (
    <TextBox
      label="PIN"
      hideLabel
      placeholder={`${PIN_DIGITS}-digit PIN`}
      inputMode="numeric"
      autoFocus={autoFocus}
      {...typing}
      error={fault}
      style={!!typed && styles.digits}
      end={
        <IconButton
          icon={check.busy ? "hourglass-outline" : "arrow-forward-circle"}
          label="Check PIN"
          color={palette.teal}
          onPress={() => check.run(typed)}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  digits: { ...font.title, letterSpacing: 6, fontVariant: ["tabular-nums"] },
});
