import type { ReactNode } from "react";
import { ActivityIndicator, Pressable, StyleSheet, Text, View } from "react-native";
import { corner, font, palette, space, tones } from "../../constants/tokens";
import { useActivationDelay } from "../hooks/useActivationDelay";
import { useLargeText } from "../hooks/useLargeText";
import { useTarget } from "../store/target";
import { Icon, type IconName } from "./Icon";

const LOOKS = {
  filled: { ink: palette.card, backgroundColor: palette.teal, borderColor: palette.teal },
  outline: { ink: palette.teal, backgroundColor: palette.card, borderColor: palette.teal },
  danger: { ink: palette.card, backgroundColor: tones.bad.text, borderColor: tones.bad.text },
  plain: { ink: palette.tealDark, backgroundColor: "transparent", borderColor: "transparent" },
};

interface ButtonProps {
  label: string;
  onPress(): unknown;
  look?: keyof typeof LOOKS;
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
  /** Shares the width of a `ButtonRow`. */
  grow?: boolean;
  /** Ignores a press just after mounting, which was aimed at the previous screen's button. */
  delayActivation?: boolean;
}

export function Button({
  label,
  onPress,
  look = "filled",
  icon,
  busy,
  disabled,
  grow,
  delayActivation = false,
}: ButtonProps): ReactNode {
  const { ink, ...surface } = LOOKS[look];
  const minHeight = useTarget();
  const isLargeText = useLargeText();
  const isActivationDelayed = useActivationDelay(delayActivation);
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy || isActivationDelayed}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        surface,
        { minHeight },
        grow && styles.grow,
        disabled && styles.disabled,
        pressed && styles.pressed,
      ]}
    >
      {busy ? (
        <ActivityIndicator color={ink} aria-hidden />
      ) : (
        icon && !isLargeText && <Icon name={icon} color={ink} />
      )}
      <Text style={[font.strong, styles.label, { color: ink }]}>{label}</Text>
    </Pressable>
  );
}

interface IconButtonProps extends Pick<ButtonProps, "label" | "onPress"> {
  icon: IconName;
  color?: string;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = palette.text,
}: IconButtonProps): ReactNode {
  const size = useTarget();
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.square,
        { width: size, height: size },
        pressed && [styles.pressed, styles.disabled],
      ]}
    >
      <Icon name={icon} size={24} color={color} />
    </Pressable>
  );
}

/** A title bar's action: its `label`, or its `icon` when large text would crowd out the title. */
export function TitleBarButton({
  icon,
  label,
  onPress,
}: Omit<IconButtonProps, "color">): ReactNode {
  return useLargeText() ? (
    <IconButton icon={icon} label={label} color={palette.teal} onPress={onPress} />
  ) : (
    <Button look="plain" label={label} onPress={onPress} />
  );
}

/** Buttons side by side, which wrap when the text is large. */
export function ButtonRow({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.sm,
    paddingVertical: 13,
    paddingHorizontal: space.lg,
    borderRadius: corner.md,
    borderWidth: 1,
    maxWidth: "100%",
  },
  grow: { flexGrow: 1 },
  label: { flexShrink: 1, textAlign: "center" },
  disabled: { opacity: 0.5 },
  pressed: { transform: [{ scale: 0.96 }] },
  square: { alignItems: "center", justifyContent: "center", borderRadius: corner.md },
  row: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
});
