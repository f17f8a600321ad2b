import { SECOND } from "@handtrail/domain";
import { type ComponentProps, type ReactNode, useEffect, useState } from "react";
import { AccessibilityInfo } from "react-native";
import { type Prompts, PromptsContext } from "../store/prompts";
import type { NoticeProps } from "./Notice";
import { QuestionDialog } from "./QuestionDialog";
import { Toast, ToastContext } from "./Toast";

/** Shows the toasts and questions of `usePrompts`, over whatever screen is open. */
export function PromptHost({ children }: { children: ReactNode }): ReactNode {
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
      <ToastContext value={toast}>
        {children}
        <Toast />
        {question && <QuestionDialog {...question} />}
      </ToastContext>
    </PromptsContext>
  );
}
