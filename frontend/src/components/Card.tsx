import type { ReactNode } from "react";
import { Pressable, type StyleProp, StyleSheet, Text, View, type ViewStyle } from "react-native";
import { corner, font, lift, palette, space } from "../../constants/tokens";
import { useTarget } from "../store/target";
import { TextWithAccessory } from "./TextWithAccessory";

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
  const targetSize = useTarget();
  const linkButton = link && (
    <Pressable
      role="button"
      onPress={() => link.onPress()}
      style={({ pressed }) => [
        styles.link,
        { minHeight: targetSize, minWidth: targetSize },
        pressed && styles.pressed,
      ]}
    >
      <Text style={font.link}>{link.label}</Text>
    </Pressable>
  );
  return (
    <View style={styles.section}>
      <View style={styles.heading}>
        <TextWithAccessory accessory={linkButton}>
          <Text role="heading" aria-level={2} style={font.heading}>
            {title}
          </Text>
        </TextWithAccessory>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: corner.lg, backgroundColor: palette.card, boxShadow: lift.card },
  padded: { padding: space.lg, gap: space.md },
  section: { gap: space.sm },
  heading: { flexDirection: "row" },
  link: { marginVertical: -space.md, alignItems: "flex-end", justifyContent: "center" },
  pressed: { opacity: 0.6 },
});
