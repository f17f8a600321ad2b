import { Image } from "expo-image";
import type { ReactNode } from "react";
import { ScrollView, StyleSheet, Text, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import mark from "../../../assets/mark.png";
import { column, corner, font, palette, space } from "../../../constants/tokens";
import { useKeyboardOverlap } from "../../hooks/useKeyboard";
import { useScrollToFocusedInput } from "../../hooks/useScrollToFocusedInput";

/** The frame of the screens that come before sign-in. */
export function Welcome({
  title,
  line,
  low,
  children,
}: {
  title: string;
  line: string;
  /** Only the name in the band, to leave room for the camera and the keyboard. */
  low?: boolean;
  children?: ReactNode;
}): ReactNode {
  const { top, bottom } = useSafeAreaInsets();
  const { overlap, onLayout } = useKeyboardOverlap();
  const scrollProps = useScrollToFocusedInput();
  return (
    <View role="main" onLayout={onLayout} style={[styles.screen, { paddingBottom: overlap }]}>
      <ScrollView
        {...scrollProps}
        contentContainerStyle={styles.scrollContent}
        keyboardShouldPersistTaps="handled"
        bounces={false}
      >
        <View
          style={[styles.band, low && styles.lowBand, { paddingTop: top + (low ? space.lg : 56) }]}
        >
          <View style={[styles.circle, styles.largeCircle]} />
          <View style={[styles.circle, styles.smallCircle]} />
          {!low && (
            <View style={styles.ring} aria-hidden>
              <Image source={mark} alt="" accessibilityLabel="" style={styles.mark} />
            </View>
          )}
          <Text style={styles.name}>Handtrail</Text>
          {!low && <Text style={styles.promise}>Every parcel, from door to signature</Text>}
        </View>
        <View style={[styles.card, { paddingBottom: bottom }]}>
          <View style={styles.content}>
            <Text role="heading" aria-level={1} style={font.title}>
              {title}
            </Text>
            <Text style={styles.line}>{line}</Text>
            {children}
          </View>
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: palette.card },
  scrollContent: { flexGrow: 1 },
  // The band takes the spare height, which keeps the button within reach of a thumb.
  band: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: space.xs,
    paddingHorizontal: space.lg,
    paddingBottom: 64,
    overflow: "hidden",
    backgroundColor: palette.tealDark,
  },
  lowBand: { flexGrow: 0, paddingBottom: space.xl + space.lg },
  circle: { position: "absolute", borderRadius: corner.pill, backgroundColor: palette.sheen },
  largeCircle: { width: 220, height: 220, top: -80, right: -60 },
  smallCircle: { width: 160, height: 160, bottom: -50, left: -50 },
  ring: {
    width: 96,
    height: 96,
    marginBottom: space.sm,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: corner.pill,
    borderWidth: 2,
    borderColor: palette.tealLight,
    backgroundColor: palette.sheen,
  },
  mark: { width: 64, height: 64 },
  name: { ...font.figure, color: palette.card },
  promise: { ...font.line, color: palette.tealWash, textAlign: "center" },
  card: {
    marginTop: -space.xl,
    borderTopLeftRadius: corner.xxl,
    borderTopRightRadius: corner.xxl,
    backgroundColor: palette.card,
  },
  content: {
    ...column,
    maxWidth: 448,
    paddingHorizontal: space.xl,
    paddingVertical: space.xxl,
    gap: space.lg,
  },
  line: { ...font.body, color: palette.secondary, marginTop: -space.md },
});
