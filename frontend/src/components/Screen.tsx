import type { ReactNode } from "react";
import { StyleSheet, Text, View } from "react-native";
import { ScrollView } from "react-native-gesture-handler";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { column, font, palette, space } from "../../constants/tokens";
import { useKeyboardOverlap } from "../hooks/useKeyboard";
import { useScrollToFocusedInput } from "../hooks/useScrollToFocusedInput";
import { goBack } from "../lib/navigation";
import { GlovedContext } from "../store/target";
import { IconButton } from "./Button";
import { Notice } from "./Notice";
import { OfflineBanner } from "./OfflineBanner";

/** The header does not scroll, so at the largest text sizes it would crowd out the content. */
const MAX_HEADER_FONT_SCALE = 1.3;

interface ScreenProps {
  title: string;
  /** Makes this a tab's own screen: a large title over this line, and no way back. */
  subtitle?: string;
  onBack?(): void;
  /** Icon buttons at the right of the title. */
  tools?: ReactNode;
  /** The main action, which stays under the thumb and above the keyboard. */
  footer?: ReactNode;
  /** Why the main action failed. */
  fault?: string;
  /** "list" is for content that scrolls by itself. "still" holds the page while someone signs. */
  body?: "scroll" | "still" | "list";
  /** For the dock: everything on it is large enough for a glove. */
  gloved?: boolean;
  children: ReactNode;
}

/**
 * A hardware key focuses the first control if none has the focus. Without this view that is Back,
 * which the Enter of a stray scan would then press.
 */
function DefaultFocusTarget(): ReactNode {
  return <View focusable aria-hidden collapsable={false} style={styles.focusTarget} />;
}

export function Screen({
  title,
  subtitle,
  onBack = goBack,
  tools,
  footer,
  fault,
  body = "scroll",
  gloved = false,
  children,
}: ScreenProps): ReactNode {
  const isTab = subtitle !== undefined;
  const insets = useSafeAreaInsets();
  const { overlap, onLayout } = useKeyboardOverlap();
  const scrollProps = useScrollToFocusedInput();
  // The tab bar applies the bottom inset itself.
  const bottomPadding = { paddingBottom: Math.max(overlap, isTab ? 0 : insets.bottom) };
  return (
    <GlovedContext value={gloved}>
      <View role="main" onLayout={onLayout} style={styles.screen}>
        {process.env.EXPO_OS === "android" && <DefaultFocusTarget />}
        <View style={[!isTab && styles.bar, { paddingTop: insets.top }]}>
          <View style={[styles.titleRow, isTab && styles.largeTitleRow]}>
            {!isTab && <IconButton icon="arrow-back-outline" label="Back" onPress={onBack} />}
            <View style={styles.fill}>
              <Text
                role="heading"
                aria-level={1}
                numberOfLines={2}
                maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
                style={isTab ? font.title : font.heading}
              >
                {title}
              </Text>
              {isTab && (
                <Text
                  style={font.line}
                  numberOfLines={1}
                  maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
                >
                  {subtitle}
                </Text>
              )}
            </View>
            {tools}
          </View>
        </View>
        <OfflineBanner />
        <View style={[styles.fill, !footer && bottomPadding]}>
          {body === "list" ? (
            <View style={[styles.fill, column]}>{children}</View>
          ) : (
            <ScrollView
              {...scrollProps}
              scrollEnabled={body === "scroll"}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.content}
            >
              {children}
            </ScrollView>
          )}
        </View>
        {!!footer && (
          <View style={[styles.footer, bottomPadding]}>
            <View style={styles.actions}>
              {!!fault && <Notice tone="bad" message={fault} />}
              {footer}
            </View>
          </View>
        )}
      </View>
    </GlovedContext>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: palette.page },
  fill: { flex: 1 },
  focusTarget: { position: "absolute", width: 1, height: 1 },
  bar: { backgroundColor: palette.card, borderBottomWidth: 1, borderColor: palette.rule },
  titleRow: {
    ...column,
    flexDirection: "row",
    alignItems: "center",
    gap: space.xs,
    padding: space.xs,
  },
  largeTitleRow: { paddingLeft: space.lg, paddingTop: space.lg },
  content: { ...column, padding: space.lg, gap: space.lg },
  footer: { backgroundColor: palette.card, borderTopWidth: 1, borderColor: palette.rule },
  actions: { ...column, paddingHorizontal: space.lg, paddingVertical: space.md, gap: space.sm },
});
