import type { ReactNode } from "react";
import { ScrollView, StyleSheet, Text, View } from "react-native";
import { corner, font, palette, space, target } from "../../constants/tokens";
import { Checkable } from "./Checkable";

export interface Option<Value> {
  value: Value;
  label: string;
  count?: number;
}

/** Options from a table of names, such as `DAMAGE_NAMES`. */
export function optionsOf<Value extends string>(names: Record<Value, string>): Option<Value>[] {
  return (Object.keys(names) as Value[]).map((value) => ({ value, label: names[value] }));
}

interface ChipsProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange(value: Value): void;
  /** Scrolls through the page padding to the screen's edges. */
  fullBleed?: boolean;
}

/** One choice among a few, in a row that scrolls sideways. */
export function Chips<Value>({
  label,
  options,
  value,
  onChange,
  fullBleed,
}: ChipsProps<Value>): ReactNode {
  return (
    <View role="radiogroup" aria-label={label} style={fullBleed && styles.fullBleed}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.row, fullBleed && styles.pagePadding]}
      >
        {options.map((option) => {
          const chosen = option.value === value;
          return (
            <Checkable
              key={String(option.value)}
              role="radio"
              aria-checked={chosen}
              onPress={() => onChange(option.value)}
              style={({ pressed }) => [styles.target, pressed && styles.pressed]}
            >
              <View style={[styles.chip, chosen && styles.chosen]}>
                <Text style={[styles.label, chosen && styles.chosenLabel]}>{option.label}</Text>
                {option.count !== undefined && (
                  <View style={styles.bubble}>
                    <Text style={font.tag}>{option.count}</Text>
                  </View>
                )}
              </View>
            </Checkable>
          );
        })}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: space.sm },
  fullBleed: { marginHorizontal: -space.lg },
  pagePadding: { paddingHorizontal: space.lg },
  target: { minHeight: target.thumb, minWidth: target.thumb, justifyContent: "center" },
  pressed: { opacity: 0.7 },
  chip: {
    minHeight: 38,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.sm,
    paddingHorizontal: space.lg,
    borderRadius: corner.pill,
    borderWidth: 1,
    borderColor: palette.rule,
    backgroundColor: palette.card,
  },
  chosen: { borderColor: palette.teal, backgroundColor: palette.tealWash },
  label: { ...font.label, fontWeight: "700" },
  chosenLabel: { color: palette.tealDark },
  bubble: {
    minWidth: 22,
    minHeight: 22,
    paddingHorizontal: space.xs,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: corner.pill,
    backgroundColor: palette.muted,
  },
});
