import type { ReactNode } from "react";
import { type FieldValues, useController } from "react-hook-form";
import { StyleSheet, Text, View } from "react-native";
import { corner, font, palette, space } from "../../constants/tokens";
import { useTarget } from "../store/target";
import { Checkable } from "./Checkable";
import type { Bound } from "./Field";

interface ToggleProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange(value: boolean): unknown;
}

/** A switch whose whole row can be tapped. */
export function Toggle({ label, hint, value, onChange }: ToggleProps): ReactNode {
  const minHeight = useTarget();
  return (
    <Checkable
      role="switch"
      aria-label={label}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={({ pressed }) => [styles.row, { minHeight }, pressed && styles.pressed]}
    >
      <View style={styles.words}>
        <Text style={font.strong}>{label}</Text>
        {!!hint && <Text style={font.fact}>{hint}</Text>}
      </View>
      <View style={[styles.track, value && styles.on]}>
        <View style={styles.knob} />
      </View>
    </Checkable>
  );
}

export function ToggleField<Values extends FieldValues>({
  form,
  name,
  ...words
}: Bound<Values> & Pick<ToggleProps, "label" | "hint">): ReactNode {
  const { value, onChange } = useController({ control: form.control, name }).field;
  return <Toggle value={value} onChange={onChange} {...words} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: space.md },
  pressed: { opacity: 0.7 },
  words: { flex: 1, gap: 2 },
  track: { width: 52, padding: 3, borderRadius: corner.pill, backgroundColor: palette.hint },
  on: { alignItems: "flex-end", backgroundColor: palette.teal },
  knob: { width: 24, height: 24, borderRadius: corner.pill, backgroundColor: palette.card },
});
