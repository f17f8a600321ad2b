import Ionicons from "@expo/vector-icons/Ionicons";
import type { Tone } from "@handtrail/domain";
import { type ComponentProps, memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { corner, palette, tones } from "../../constants/tokens";

export type IconName = ComponentProps<typeof Ionicons>["name"];

/** Always beside words or a label, so screen readers skip it. */
export const Icon = memo(function Icon({
  name,
  size = 20,
  color = palette.secondary,
}: {
  name: IconName;
  size?: number;
  color?: string;
}): ReactNode {
  return <Ionicons name={name} size={size} color={color} aria-hidden />;
});

/** Memoised like `Icon`: a recycled list row usually keeps its icons. */
export const IconSquare = memo(function IconSquare({
  name,
  tone = "brand",
  size = 40,
}: {
  name: IconName;
  tone?: Tone;
  size?: number;
}): ReactNode {
  const shape = { width: size, height: size, borderRadius: size > 48 ? corner.lg : corner.md };
  return (
    <View style={[styles.square, shape, { backgroundColor: tones[tone].wash }]}>
      <Icon name={name} size={size / 2} color={tones[tone].text} />
    </View>
  );
});

const styles = StyleSheet.create({
  square: { alignItems: "center", justifyContent: "center" },
});
