import type { ReactNode } from "react";
import { StyleSheet, Text, View } from "react-native";
import { corner, palette } from "../../../constants/tokens";

export function Initials({ name, size }: { name: string; size: number }): ReactNode {
  const letters = name.split(" ").map(([first = ""]) => first.toUpperCase());
  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size }]}>
      <Text allowFontScaling={false} style={[styles.letters, { fontSize: size * 0.36 }]}>
        {letters[0]}
        {letters.length > 1 && letters.at(-1)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: corner.pill,
    backgroundColor: palette.teal,
  },
  letters: { fontWeight: "800", color: palette.card },
});
