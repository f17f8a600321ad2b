import type { ReactNode } from "react";
import { Pressable, StyleSheet, Text, View, type ViewStyle } from "react-native";
import { corner, font, palette, space, target } from "../../constants/tokens";
import { useLargeText } from "../hooks/useLargeText";
import { Card } from "./Card";
import { Icon, type IconName } from "./Icon";

export interface Offer {
  label: string;
  icon: IconName;
  onPress(): unknown;
}

function OfferButton({ offer, style }: { offer: Offer; style: ViewStyle }): ReactNode {
  return (
    <Pressable
      role="button"
      onPress={() => offer.onPress()}
      style={({ pressed }) => [styles.offer, style, pressed && styles.pressed]}
    >
      <Icon name={offer.icon} size={24} color={palette.teal} />
      <Text style={styles.label}>{offer.label}</Text>
    </Pressable>
  );
}

/** The lesser actions on a record, each one tap away. */
export function ActionGrid({ offers }: { offers: Offer[] }): ReactNode {
  const maxColumnCount = useLargeText() ? 2 : 4;
  if (offers.length === 0) return null;
  // Balances the rows: five offers are laid out as 3 + 2, not 4 + 1.
  const rowCount = Math.ceil(offers.length / maxColumnCount);
  const columnCount = Math.ceil(offers.length / rowCount);
  return (
    <Card flush style={styles.grid}>
      {offers.map((offer) => (
        <OfferButton
          key={offer.label}
          offer={offer}
          style={{ width: `${Math.floor(100 / columnCount)}%` }}
        />
      ))}
    </Card>
  );
}

/** `offers` in a row, for a screen's footer. The row wraps when they do not fit. */
export function ActionToolbar({ offers }: { offers: Offer[] }): ReactNode {
  return (
    <View style={styles.toolbar}>
      {offers.map((offer) => (
        <OfferButton key={offer.label} offer={offer} style={styles.toolbarButton} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", padding: space.xs },
  toolbar: { flexDirection: "row", flexWrap: "wrap", margin: -space.md },
  toolbarButton: { flexGrow: 1, minWidth: target.thumb, paddingHorizontal: space.xs },
  offer: {
    alignItems: "center",
    gap: space.xs,
    paddingVertical: space.md,
    paddingHorizontal: 2,
    borderRadius: corner.md,
  },
  pressed: { backgroundColor: palette.tealWash },
  label: { ...font.tag, color: palette.text, textAlign: "center", alignSelf: "stretch" },
});
