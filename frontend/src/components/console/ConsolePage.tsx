import { router, useNavigation } from "expo-router";
import { Children, type ReactNode, useEffect, useRef } from "react";
import { ScrollView, StyleSheet, Text, View } from "react-native";
import { corner, font, palette, space } from "../../../constants/tokens";
import { ButtonRow, IconButton } from "../Button";
import { OfflineBanner } from "../OfflineBanner";
import { useRoom } from "./room";

interface ConsolePageProps {
  title: string;
  subtitle?: string;
  /** For a page under a list: the list's address, for when the page was opened from a link. */
  parent?: string;
  /** Buttons beside the title, the main one last. */
  actions?: ReactNode;
  children: ReactNode;
}

/** The frame of a console page. It scrolls. */
export function ConsolePage({
  title,
  subtitle,
  parent,
  actions,
  children,
}: ConsolePageProps): ReactNode {
  const navigation = useNavigation();
  const start = useRef<View>(null);
  // So that Tab goes on into the new page, and not through the rest of the menu.
  useEffect(() => start.current?.focus(), []);
  return (
    <View role="main" style={styles.fill}>
      <title>{`${title} · Handtrail`}</title>
      <OfflineBanner />
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.body, useRoom().sidebar && styles.wideBody]}
      >
        <View ref={start} tabIndex={-1} style={[styles.head, styles.start]}>
          {!!parent && (
            <IconButton
              icon="arrow-back-outline"
              label="Back"
              onPress={() =>
                navigation.getState()?.index ? router.back() : router.replace(parent)
              }
            />
          )}
          <View style={styles.words}>
            <Text role="heading" aria-level={1} style={font.title}>
              {title}
            </Text>
            {!!subtitle && <Text style={font.line}>{subtitle}</Text>}
          </View>
          {!!actions && (
            <View style={styles.actions}>
              <ButtonRow>{actions}</ButtonRow>
            </View>
          )}
        </View>
        {children}
      </ScrollView>
    </View>
  );
}

interface PanelProps {
  title: string;
  hint?: string;
  /** At the right of the title. */
  end?: ReactNode;
  children: ReactNode;
}

/** A titled, bordered card. */
export function Panel({ title, hint, end, children }: PanelProps): ReactNode {
  return (
    <View role="region" aria-label={title} style={styles.panel}>
      <View style={styles.head}>
        <View style={styles.words}>
          <Text role="heading" aria-level={2} style={font.heading}>
            {title}
          </Text>
          {!!hint && <Text style={font.line}>{hint}</Text>}
        </View>
        {end}
      </View>
      {children}
    </View>
  );
}

/** Lines `Row`s, which bring their own padding, up with the title of a panel or dialog. */
export function PanelRows({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.rows}>{children}</View>;
}

/** Puts panels or filters side by side while each can be `least` wide. A fragment is one column. */
export function Abreast({
  least = 380,
  children,
}: {
  least?: number;
  children: ReactNode;
}): ReactNode {
  return (
    <View style={styles.abreast}>
      {Children.map(
        children,
        (child) => child && <View style={[styles.share, { flexBasis: least }]}>{child}</View>,
      )}
    </View>
  );
}

export const bordered = {
  borderRadius: corner.lg,
  borderWidth: 1,
  borderColor: palette.rule,
  backgroundColor: palette.card,
} as const;

const styles = StyleSheet.create({
  fill: { flex: 1 },
  body: { width: "100%", maxWidth: 1400, alignSelf: "center", padding: space.lg, gap: space.lg },
  wideBody: { padding: space.xl },
  start: { outlineWidth: 0, outlineStyle: "solid" },
  head: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: space.sm,
    rowGap: space.md,
  },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 230, gap: 2 },
  actions: { maxWidth: "100%" },
  panel: { ...bordered, flexGrow: 1, padding: space.lg, gap: space.md },
  rows: { marginHorizontal: -space.md, marginVertical: -space.xs },
  abreast: { flexDirection: "row", flexWrap: "wrap", gap: space.lg },
  share: { flexGrow: 1, flexShrink: 1, gap: space.lg },
});
