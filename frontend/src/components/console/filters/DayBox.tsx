import type { CSSProperties, ReactNode } from "react";
import { Text, View } from "react-native";
import { corner, font, palette, space, target } from "../../../../constants/tokens";
import type { FilterControl } from "./useFilters";

/** The browser's own date picker, which react-native-web does not offer. */
export function DayBox({ label, value, onChange }: FilterControl & { label: string }): ReactNode {
  return (
    <View style={{ gap: space.xs }}>
      <Text style={font.label} aria-hidden>
        {label}
      </Text>
      <input
        type="date"
        aria-label={label}
        max="2999-12-31"
        value={value}
        onChange={(event) => onChange(event.target.value)}
        style={box}
      />
    </View>
  );
}

const box: CSSProperties = {
  height: target.thumb,
  padding: `0 ${space.md}px`,
  border: `1.5px solid ${palette.rule}`,
  borderRadius: corner.md,
  outlineColor: palette.teal,
  background: palette.muted,
  color: palette.text,
  font: `${font.body.fontSize}px -apple-system, "Segoe UI", Roboto, Helvetica, Arial, sans-serif`,
};
