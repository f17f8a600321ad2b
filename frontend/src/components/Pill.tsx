import type { Tone } from "@handtrail/domain";
import type { ReactNode } from "react";
import { StyleSheet, Text, View } from "react-native";
import { corner, font, space, tones } from "../../constants/tokens";
import { Icon, type IconName } from "./Icon";

export function Pill({
  label,
  tone,
  icon,
}: {
  label: string;
  tone: Tone;
  icon?: IconName;
}): ReactNode {
  const { text, wash } = tones[tone];
  return (
    <View style={[styles.pill, { backgroundColor: wash }]}>
      {icon && <Icon name={icon} size={14} color={text} />}
      <Text style={[styles.label, { color: text }]}>{label}</Text>
    </View>
  );
}

export function PillRow({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: corner.pill,
  },
  label: { ...font.tag, flexShrink: 1 },
  row: { flexDirection: "row", flexWrap: "wrap", gap: space.xs },
});
