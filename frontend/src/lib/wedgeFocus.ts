import { SECOND } from "@handtrail/domain";
import { TextInput } from "react-native";

const POLL_INTERVAL = SECOND / 4;
/** More than one, because a busy JavaScript thread can run a poll before a queued focus event. */
const MAX_UNCONFIRMED_POLLS = 3;

/** Gives a hand scanner's input the focus whenever no field has it. Returns how to stop. */
export function holdFocus(input: TextInput, hasNativeFocus: () => boolean): () => void {
  let unconfirmedPolls = 0;
  function claimFocus(): void {
    // focus() marks the input as focused even if the platform refuses, as it can during a screen
    // transition, and then ignores further calls. blur() resets that mark.
    unconfirmedPolls = input.isFocused() && !hasNativeFocus() ? unconfirmedPolls + 1 : 0;
    if (unconfirmedPolls === MAX_UNCONFIRMED_POLLS) {
      unconfirmedPolls = 0;
      input.blur();
    }
    if (!TextInput.State.currentlyFocusedInput()) input.focus();
  }
  claimFocus();
  // React Native has no event for another field losing the focus.
  const timer = setInterval(claimFocus, POLL_INTERVAL);
  return () => {
    clearInterval(timer);
    input.blur();
  };
}

/** Android takes a scanner's Tab as "next field", and the app sees only the focus go. */
export const TAB_MOVES_FOCUS = process.env.EXPO_OS === "android";
