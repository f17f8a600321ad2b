import type { Tone } from "@handtrail/domain";
import type { ReactNode } from "react";
import { Pressable, StyleSheet, Text, View } from "react-native";
import { corner, font, space, tones } from "../../constants/tokens";
import { useTarget } from "../store/target";
import { Icon, type IconName } from "./Icon";
import { TextWithAccessory } from "./TextWithAccessory";

const ICONS: Partial<Record<Tone, IconName>> = {
  good: "checkmark-circle-outline",
  warning: "warning-outline",
  bad: "alert-circle-outline",
};

export interface NoticeProps {
  tone: Tone;
  message: string;
  icon?: IconName;
  action?: { label: string; onPress(): unknown };
}

/** A message in a tone, with its action at the right. */
export function Notice({ tone, message, icon, action }: NoticeProps): ReactNode {
  const { text: color, wash } = tones[tone];
  const targetSize = useTarget();
  const actionButton = action && (
    <Pressable
      role="button"
      onPress={() => action.onPress()}
      style={({ pressed }) => [
        styles.action,
        { minHeight: targetSize, minWidth: targetSize },
        pressed && styles.pressed,
      ]}
    >
      <Text style={[font.link, styles.actionLabel, { color }]}>{action.label}</Text>
    </Pressable>
  );
  return (
    <View
      role={tone === "bad" ? "alert" : "status"}
      aria-live="polite"
      style={[styles.notice, { backgroundColor: wash }]}
    >
      <Icon name={icon ?? ICONS[tone] ?? "information-circle-outline"} color={color} />
      <TextWithAccessory accessory={actionButton}>
        <Text style={[font.link, styles.message, { color }]}>{message}</Text>
      </TextWithAccessory>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    paddingHorizontal: space.md,
    borderRadius: corner.md,
  },
  message: { paddingVertical: space.md },
  action: { maxWidth: "100%", alignItems: "flex-end", justifyContent: "center" },
  actionLabel: { textDecorationLine: "underline" },
  pressed: { opacity: 0.6 },
});
