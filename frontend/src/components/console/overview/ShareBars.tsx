import type { ReactNode } from "react";
import { StyleSheet, Text, View } from "react-native";
import { corner, font, palette, space } from "../../../../constants/tokens";

interface ShareBar {
  label: string;
  size: number;
  /** The size in words. */
  figure: string;
}

interface ShareBarsProps {
  bars: ShareBar[];
  color: string;
  /** A full track represents the largest `size`, or this value if it is larger. */
  minScale?: number;
}

/** A horizontal bar chart. */
export function ShareBars({ bars, color, minScale = 1 }: ShareBarsProps): ReactNode {
  const scale = Math.max(minScale, ...bars.map(({ size }) => size));
  const figureWidth = 8 * Math.max(...bars.map(({ figure }) => figure.length));
  return (
    <View role="list" style={styles.bars}>
      {bars.map(({ label, size, figure }) => (
        <View key={label} role="listitem" style={styles.row}>
          <Text numberOfLines={2} style={styles.label}>
            {label}
          </Text>
          <View style={styles.track}>
            <View
              style={[styles.bar, { width: `${(100 * size) / scale}%`, backgroundColor: color }]}
            />
          </View>
          <Text style={[styles.figure, { minWidth: figureWidth }]}>{figure}</Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bars: { gap: space.md },
  row: { flexDirection: "row", alignItems: "center", gap: space.sm },
  label: { ...font.line, width: 88 },
  track: { flex: 1, borderRadius: corner.sm, backgroundColor: palette.muted },
  bar: { height: 14, borderRadius: corner.sm },
  figure: { ...font.label, color: palette.text, textAlign: "right", fontVariant: ["tabular-nums"] },
});
