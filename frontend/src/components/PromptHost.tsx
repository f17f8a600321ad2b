import { SECOND } from "@handtrail/domain";
import { type ComponentProps, type ReactNode, useEffect, useState } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { corner, lift, space, target } from "../../constants/tokens";
import { type Prompts, PromptsContext } from "../store/prompts";
import { Notice, type NoticeProps } from "./Notice";
import { QuestionDialog } from "./QuestionDialog";

/** Shows the toasts and questions of `usePrompts`, over whatever screen is open. */
export function PromptHost({ children }: { children: ReactNode }): ReactNode {
  const { top } = useSafeAreaInsets();
  const [toast, setToast] = useState<NoticeProps>();
  const [question, setQuestion] = useState<ComponentProps<typeof QuestionDialog>>();
  const [prompts] = useState<Prompts>({
    toast(message, tone = "good") {
      setToast({ message, tone });
      AccessibilityInfo.announceForAccessibility(message);
    },
    ask: (asked) =>
      new Promise<boolean>((onAnswer) => setQuestion({ ...asked, onAnswer })).finally(() =>
        setQuestion(undefined),
      ),
  });

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => setToast(undefined), (toast.tone === "good" ? 3 : 7) * SECOND);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <PromptsContext value={prompts}>
      {children}
      {toast && (
        <View style={[styles.place, { top: top + space.xs }]}>
          <View style={styles.toast}>
            <Notice {...toast} />
          </View>
        </View>
      )}
      {question && <QuestionDialog {...question} />}
    </PromptsContext>
  );
}

const styles = StyleSheet.create({
  // Over the title, clear of the back button and of the main action.
  place: {
    position: "absolute",
    left: target.glove,
    right: space.sm,
    alignItems: "flex-end",
    pointerEvents: "none",
  },
  toast: { width: "100%", maxWidth: 420, borderRadius: corner.md, boxShadow: lift.raised },
});
