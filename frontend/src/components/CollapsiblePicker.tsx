import { type ReactNode, useState } from "react";
import { Keyboard, Pressable, StyleSheet, Text, View } from "react-native";
import { font, space } from "../../constants/tokens";
import { useTarget } from "../store/target";
import { Icon } from "./Icon";

interface CollapsiblePickerProps {
  label: string;
  selectedLabel: string;
  /** The native picker. */
  children: ReactNode;
}

/**
 * Shows `selectedLabel`, and the picker only after a tap. The iOS picker is a tall wheel that
 * captures scroll gestures, so scrolling a form past an open one changes its value.
 */
export function CollapsiblePicker({
  label,
  selectedLabel,
  children,
}: CollapsiblePickerProps): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  const minHeight = useTarget();

  function togglePicker(): void {
    Keyboard.dismiss();
    setIsExpanded(!isExpanded);
  }

  return (
    <View style={styles.container}>
      <Pressable
        role="button"
        aria-label={`${label}: ${selectedLabel}`}
        aria-expanded={isExpanded}
        onPress={togglePicker}
        style={({ pressed }) => [styles.summary, { minHeight }, pressed && styles.pressed]}
      >
        <Text style={styles.value}>{selectedLabel}</Text>
        <Icon name={isExpanded ? "chevron-up-outline" : "chevron-down-outline"} />
      </Pressable>
      {isExpanded && <View style={styles.pickerRow}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  summary: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    paddingHorizontal: space.md,
  },
  value: { ...font.body, flex: 1 },
  pickerRow: { flexDirection: "row" },
  pressed: { opacity: 0.6 },
});
