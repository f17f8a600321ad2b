import type { ReactNode } from "react";
import { StyleSheet, Text, View } from "react-native";
import { font, palette } from "../../../constants/tokens";

const STRESSED = 4;

/** "…4171", for where several numbers share a line. */
export const numberEnding = (trackingNo: string): string => `…${trackingNo.slice(-STRESSED)}`;

/** The last digits are stressed, since people compare those. Unless `whole`, a long number gives way before them. */
export function TrackingNumber({ value, whole }: { value: string; whole?: boolean }): ReactNode {
  const face = whole ? font.figure : font.strong;
  const ending = <Text style={[face, styles.ending]}>{value.slice(-STRESSED)}</Text>;
  return (
    <View role="group" aria-label={value} style={styles.line}>
      <Text selectable={whole} numberOfLines={whole ? undefined : 1} style={[face, styles.start]}>
        {value.slice(0, -STRESSED)}
        {whole && ending}
      </Text>
      {!whole && ending}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row" },
  start: {
    flexShrink: 1,
    minWidth: 0,
    fontVariant: ["tabular-nums"],
    fontWeight: "500",
    color: palette.secondary,
  },
  ending: { flexShrink: 0, fontVariant: ["tabular-nums"], fontWeight: "900" },
});
