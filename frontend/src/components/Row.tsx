import type { Tone } from "@handtrail/domain";
import type { ReactNode } from "react";
import { StyleSheet, Text, View } from "react-native";
import { corner, font, palette, space, target } from "../../constants/tokens";
import { useLargeText } from "../hooks/useLargeText";
import { Checkable } from "./Checkable";
import { Icon, type IconName, IconSquare } from "./Icon";
import { TextWithAccessory } from "./TextWithAccessory";

const CHOICES = {
  single: { role: "radio", on: "radio-button-on", off: "radio-button-off" },
  several: { role: "checkbox", on: "checkbox", off: "square-outline" },
} as const;

interface RowProps {
  icon: IconName;
  tone?: Tone;
  /** A small label over the title. */
  caption?: string;
  title: ReactNode;
  /** Shown on one line, without the empty ones. */
  facts?: (string | false | null | undefined)[];
  /** Under the facts. */
  children?: ReactNode;
  /** At the right, such as a pill. A row that can be pressed has a chevron by default. */
  end?: ReactNode;
  /** Makes the row a checkbox. */
  checked?: boolean;
  /** Makes a row that can be checked one of several, of which one is chosen. */
  single?: boolean;
  onPress?(): unknown;
}

/** One line of a list or of a card. */
export function Row({
  icon,
  tone,
  caption,
  title,
  facts = [],
  children,
  end,
  checked,
  single,
  onPress,
}: RowProps): ReactNode {
  const maxFactLineCount = useLargeText() ? 4 : 2;
  const line = facts.filter(Boolean).join(" · ");
  const choice = checked === undefined ? undefined : CHOICES[single ? "single" : "several"];
  const showsChevron = end === undefined && !!onPress && !choice;
  const content = (
    <>
      {choice ? (
        <Icon name={checked ? choice.on : choice.off} size={28} color={palette.teal} />
      ) : (
        <IconSquare name={icon} tone={tone} />
      )}
      <TextWithAccessory accessory={end}>
        {!!caption && <Text style={font.tag}>{caption}</Text>}
        {typeof title === "string" ? <Text style={font.strong}>{title}</Text> : title}
        {!!line && (
          <Text style={font.fact} numberOfLines={maxFactLineCount}>
            {line}
          </Text>
        )}
        {children}
      </TextWithAccessory>
      {showsChevron && <Icon name="chevron-forward-outline" color={palette.hint} />}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Checkable
      role={choice?.role ?? "button"}
      aria-checked={checked}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      {content}
    </Checkable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: target.glove,
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    padding: space.md,
    borderRadius: corner.lg,
  },
  pressed: { backgroundColor: palette.muted },
});
