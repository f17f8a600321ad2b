import type { ReactNode } from "react";
import { Pressable, StyleSheet, Text, useWindowDimensions } from "react-native";
import { corner, font, palette, space } from "../../constants/tokens";
import { Card } from "./Card";
import { Icon, type IconName } from "./Icon";

export interface Offer {
  label: string;
  icon: IconName;
  onPress(): unknown;
}

/** The lesser actions on a record, each one tap away. */
export function ActionGrid({ offers }: { offers: Offer[] }): ReactNode {
  const columns = Math.min(offers.length, useWindowDimensions().fontScale > 1.3 ? 2 : 4);
  if (columns === 0) return null;
  return (
    <Card flush style={styles.grid}>
      {offers.map(({ label, icon, onPress }) => (
        <Pressable
          key={label}
          role="button"
          onPress={() => onPress()}
          style={({ pressed }) => [
            styles.offer,
            { width: `${100 / columns}%` },
            pressed && styles.pressed,
          ]}
        >
          <Icon name={icon} size={24} color={palette.teal} />
          <Text style={styles.label}>{label}</Text>
        </Pressable>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", padding: space.xs },
  offer: {
    alignItems: "center",
    gap: space.xs,
    paddingVertical: space.md,
    paddingHorizontal: 2,
    borderRadius: corner.md,
  },
  pressed: { backgroundColor: palette.tealWash },
  label: { ...font.tag, color: palette.text, textAlign: "center", maxWidth: "100%" },
});
