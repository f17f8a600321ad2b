import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { type Question, usePrompts } from "../store/prompts";

export const DISCARD_QUESTION: Question = {
  title: "Leave without saving?",
  message: "What you entered here will be lost.",
  confirm: "Discard",
  cancel: "Keep editing",
  danger: true,
};

/** Asks before a screen with unsaved work is left. `isSaved` is read at that moment. */
export function useLeaveGuard(hasWork: boolean, isSaved: () => boolean): void {
  const navigation = useNavigation();
  const { ask } = usePrompts();
  usePreventRemove(hasWork, async ({ data }) => {
    if (isSaved() || (await ask(DISCARD_QUESTION))) navigation.dispatch(data.action);
  });
}
