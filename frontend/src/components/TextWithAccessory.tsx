import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { space } from "../../constants/tokens";

/** The narrowest text column at a font scale of 1. */
const MIN_TEXT_WIDTH = 112;
/** Caps the scaled minimum, so that one icon button still fits beside the text on a narrow phone. */
const MAX_SCALED_TEXT_WIDTH = 184;

interface TextWithAccessoryProps {
  /** A pill, link or button. */
  accessory: ReactNode;
  children: ReactNode;
}

/** Fills a row with text and an `accessory` at its right. The accessory wraps rather than squeeze the text. */
export function TextWithAccessory({ accessory, children }: TextWithAccessoryProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  const flexBasis = Math.min(MIN_TEXT_WIDTH * fontScale, MAX_SCALED_TEXT_WIDTH);
  return (
    <View style={styles.container}>
      <View style={[styles.text, { flexBasis }]}>{children}</View>
      {accessory}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: space.sm,
    rowGap: space.xs,
  },
  // No flexShrink: Yoga ignores the flexBasis of a sole child that both grows and shrinks.
  text: { flexGrow: 1, maxWidth: "100%", gap: 2 },
});
