import type { ReactNode } from "react";
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, Text, View } from "react-native";
import { corner, font, lift, palette, space } from "../../constants/tokens";
import { useFocusReturn } from "../hooks/useFocusReturn";
import { ButtonRow } from "./Button";
import { Notice } from "./Notice";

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
  return (
    <Modal transparent statusBarTranslucent aria-label={title} onRequestClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <View style={styles.dialog}>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.body}>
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
      </KeyboardAvoidingView>
    </Modal>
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
