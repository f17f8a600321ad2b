import { type ReactNode, useLayoutEffect } from "react";
import { Keyboard, ScrollView, StyleSheet, Text, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { corner, font, lift, palette, space } from "../../constants/tokens";
import { useFocusReturn } from "../hooks/useFocusReturn";
import { useKeyboardOverlap } from "../hooks/useKeyboard";
import { useScrollToFocusedInput } from "../hooks/useScrollToFocusedInput";
import { ButtonRow } from "./Button";
import { ModalLayer } from "./ModalLayer";
import { Notice } from "./Notice";
import { Toast } from "./Toast";

interface DialogProps {
  title: string;
  onClose(): void;
  /** Buttons, the main one last. */
  footer: ReactNode;
  /** Why the main action failed. */
  fault?: string;
  children: ReactNode;
}

/** Stands over everything while it is rendered. */
export function Dialog({ title, onClose, footer, fault, children }: DialogProps): ReactNode {
  useFocusReturn();
  const insets = useSafeAreaInsets();
  const { overlap, onLayout } = useKeyboardOverlap();
  const scrollProps = useScrollToFocusedInput();
  const padding = { paddingTop: insets.top, paddingBottom: Math.max(overlap, insets.bottom) };
  // Otherwise the keyboard keeps typing into a field behind the dialog.
  useLayoutEffect(() => {
    if (Keyboard.isVisible()) Keyboard.dismiss();
  }, []);

  return (
    <ModalLayer label={title} onRequestClose={onClose}>
      <View onLayout={onLayout} style={[styles.scrim, padding]}>
        <View style={styles.dialog}>
          <ScrollView
            {...scrollProps}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.body}
          >
            <Text role="heading" aria-level={2} style={font.heading}>
              {title}
            </Text>
            {children}
          </ScrollView>
          <View style={styles.footer}>
            {!!fault && <Notice tone="bad" message={fault} />}
            <ButtonRow>{footer}</ButtonRow>
          </View>
        </View>
      </View>
      {/* On a phone a modal is a separate native layer, which covers the root toast. */}
      {process.env.EXPO_OS !== "web" && <Toast />}
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: space.lg,
    backgroundColor: palette.scrim,
  },
  dialog: {
    width: "100%",
    maxWidth: 480,
    maxHeight: "88%",
    borderRadius: corner.lg,
    overflow: "hidden",
    backgroundColor: palette.card,
    boxShadow: lift.raised,
  },
  body: { padding: space.xl, gap: space.md },
  footer: {
    padding: space.lg,
    gap: space.sm,
    borderTopWidth: 1,
    borderColor: palette.rule,
    backgroundColor: palette.muted,
  },
});
