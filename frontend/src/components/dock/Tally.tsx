import type { ReactNode } from "react";
import { StyleSheet, Text, View } from "react-native";
import { corner, font, palette, space, tones } from "../../../constants/tokens";
import type { ScanSignal } from "../../lib/feedback";
import { Icon, type IconName } from "../Icon";

const SIGNALS: Record<ScanSignal | "ready", { ground: string; ink: string; icon: IconName }> = {
  ready: { ground: palette.text, ink: palette.card, icon: "scan-outline" },
  good: { ground: tones.good.text, ink: palette.card, icon: "checkmark-circle" },
  // Dark on light, so that it differs from the other two in more than hue.
  duplicate: { ground: tones.warning.wash, ink: tones.warning.text, icon: "warning" },
  refused: { ground: tones.bad.text, ink: palette.card, icon: "hand-left" },
};

export interface TallyProps {
  count: number;
  /** Beside the count: "cartons". */
  unit: string;
  /** Under the unit, such as the weight. */
  detail: string;
  signal?: ScanSignal;
  message: string;
  children?: ReactNode;
}

/** The running count, on a panel that takes the colour of the last scan. It reads from arm's length. */
export function Tally({ count, unit, detail, signal, message, children }: TallyProps): ReactNode {
  const { ground, ink: color, icon } = SIGNALS[signal ?? "ready"];
  const borderColor = signal === "duplicate" ? color : ground;
  return (
    <View style={[styles.panel, { backgroundColor: ground, borderColor }]}>
      <View
        accessible
        role="group"
        aria-label={`${count} ${unit}, ${detail}`}
        style={styles.totals}
      >
        <Text maxFontSizeMultiplier={1} style={[styles.count, { color }]}>
          {count}
        </Text>
        <View style={styles.words}>
          <Text style={[font.strong, { color }]}>{unit}</Text>
          <Text style={[font.figure, { color }]}>{detail}</Text>
        </View>
        <Icon name={icon} size={48} color={color} />
      </View>
      <Text
        role={signal === "refused" ? "alert" : "status"}
        aria-live="polite"
        style={[font.strong, styles.message, { color }]}
      >
        {message}
      </Text>
      {!!children && <View style={styles.offer}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    borderRadius: corner.lg,
    borderWidth: 2,
    padding: space.md,
    paddingTop: space.xs,
    gap: space.xs,
  },
  totals: { flexDirection: "row", alignItems: "center", gap: space.md },
  count: { ...font.display, fontSize: 60, fontVariant: ["tabular-nums"] },
  offer: { marginTop: space.xs },
  words: { flex: 1 },
  // Two lines, so that the viewfinder below holds still from scan to scan.
  message: { minHeight: 40, lineHeight: 20 },
});
