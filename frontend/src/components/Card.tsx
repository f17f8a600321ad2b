import type { ReactNode } from "react";
import { Pressable, type StyleProp, StyleSheet, Text, View, type ViewStyle } from "react-native";
import { corner, font, lift, palette, space, target } from "../../constants/tokens";

interface CardProps {
  children: ReactNode;
  /** For a card of rows, which bring their own padding. */
  flush?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, flush, style }: CardProps): ReactNode {
  return <View style={[styles.card, !flush && styles.padded, style]}>{children}</View>;
}

interface SectionProps {
  title: string;
  link?: { label: string; onPress(): unknown };
  children?: ReactNode;
}

export function Section({ title, link, children }: SectionProps): ReactNode {
  return (
    <View style={styles.section}>
      <View style={styles.heading}>
        <Text role="heading" aria-level={2} style={[font.heading, styles.title]}>
          {title}
        </Text>
        {link && (
          <Pressable
            role="button"
            onPress={() => link.onPress()}
            style={({ pressed }) => [styles.link, pressed && styles.pressed]}
          >
            <Text style={font.link}>{link.label}</Text>
          </Pressable>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: corner.lg, backgroundColor: palette.card, boxShadow: lift.card },
  padded: { padding: space.lg, gap: space.md },
  section: { gap: space.sm },
  heading: { flexDirection: "row", alignItems: "center", gap: space.sm },
  title: { flex: 1 },
  link: {
    minHeight: target.thumb,
    minWidth: target.thumb,
    marginVertical: -space.md,
    alignItems: "flex-end",
    justifyContent: "center",
  },
  pressed: { opacity: 0.6 },
});
