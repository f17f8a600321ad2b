import { SECOND } from "@handtrail/domain";
import { Keyboard, TextInput } from "react-native";

/** Gives a hand scanner's input the focus whenever no field has it. Returns how to stop. */
export function holdFocus(input: TextInput): () => void {
  const claim = (): void => {
    if (!TextInput.State.currentlyFocusedInput()) input.focus();
  };
  claim();
  // React Native tells nobody when a field elsewhere loses the focus.
  const timer = setInterval(claim, SECOND / 4);
  const keyboard = Keyboard.addListener("keyboardDidHide", claim);
  return () => {
    clearInterval(timer);
    keyboard.remove();
    input.blur();
  };
}

/** Android takes a scanner's Tab as "next field", and the app sees only the focus go. */
export const TAB_MOVES_FOCUS = true;
