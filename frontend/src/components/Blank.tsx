import type { Tone } from "@handtrail/domain";
import type { ReactNode } from "react";
import { ActivityIndicator, StyleSheet, Text, View } from "react-native";
import { font, palette, space } from "../../constants/tokens";
import { isFinal } from "../api/backend";
import { explain } from "../hooks/useTask";
import { Button } from "./Button";
import { type IconName, IconSquare } from "./Icon";

export interface BlankProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  /** What to do next. */
  hint: string;
  action?: { label: string; onPress(): unknown };
}

/** Stands where there is nothing to show. */
export function Blank({ icon, tone, title, hint, action }: BlankProps): ReactNode {
  return (
    <View style={styles.blank}>
      <IconSquare name={icon} tone={tone} size={72} />
      <Text style={styles.title}>{title}</Text>
      <Text style={styles.hint}>{hint}</Text>
      {action && <Button look="outline" {...action} />}
    </View>
  );
}

export function Loading(): ReactNode {
  return (
    <ActivityIndicator
      size="large"
      color={palette.teal}
      aria-label="Loading"
      style={styles.blank}
    />
  );
}

/** Stands where something has not come: a spinner, or why not and how to try again. */
export function Awaiting({ error, retry }: { error: unknown; retry(): unknown }): ReactNode {
  if (!error) return <Loading />;
  if (isFinal(error))
    return (
      <Blank
        icon="help-circle-outline"
        tone="neutral"
        title="Not available"
        hint={explain(error)}
      />
    );
  return (
    <Blank
      icon="cloud-offline-outline"
      tone="warning"
      title="Could not load"
      hint={explain(error)}
      action={{ label: "Try again", onPress: retry }}
    />
  );
}

const styles = StyleSheet.create({
  blank: {
    alignItems: "center",
    gap: space.sm,
    paddingVertical: space.xxl,
    paddingHorizontal: space.lg,
  },
  title: { ...font.heading, fontWeight: "700", textAlign: "center", marginTop: space.sm },
  hint: { ...font.line, textAlign: "center", marginBottom: space.sm },
});
