import type { Tone } from "@handtrail/domain";
import type { ReactNode } from "react";
import { StyleSheet, Text, View } from "react-native";
import { corner, font, lift, palette, space } from "../../constants/tokens";
import { useLargeText } from "../hooks/useLargeText";
import { Checkable } from "./Checkable";
import { type IconName, IconSquare } from "./Icon";

export interface Tile<Key> {
  key: Key;
  label: string;
  count: number;
  icon: IconName;
  tone: Tone;
}

/** A module's counts in two columns. Each opens its list. */
export function CountTiles<Key extends string>({
  tiles,
  chosen,
  onChoose,
}: {
  tiles: Tile<Key>[];
  chosen: Key;
  onChoose(key: Key): void;
}): ReactNode {
  const isLargeText = useLargeText();
  return (
    <View role="radiogroup" aria-label="Lists" style={styles.grid}>
      {tiles.map(({ key, label, count, icon, tone }) => (
        <Checkable
          key={key}
          role="radio"
          aria-label={`${label}: ${count}`}
          aria-checked={key === chosen}
          onPress={() => onChoose(key)}
          style={({ pressed }) => [
            styles.tile,
            key === chosen && styles.chosen,
            pressed && styles.pressed,
          ]}
        >
          {!isLargeText && <IconSquare name={icon} tone={tone} />}
          <View style={styles.words}>
            <Text style={font.figure}>{count.toLocaleString("en")}</Text>
            <Text style={styles.label}>{label}</Text>
          </View>
        </Checkable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: space.md },
  tile: {
    flexBasis: "40%",
    flexGrow: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    padding: 10,
    borderRadius: corner.lg,
    borderWidth: 2,
    borderColor: palette.card,
    backgroundColor: palette.card,
    boxShadow: lift.card,
  },
  chosen: { borderColor: palette.teal },
  pressed: { transform: [{ scale: 0.96 }] },
  words: { flex: 1 },
  label: { ...font.fact, fontWeight: "600" },
});
