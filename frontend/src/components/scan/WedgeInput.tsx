import { SECOND } from "@handtrail/domain";
import { type ReactNode, useEffect, useRef } from "react";
import { StyleSheet, TextInput } from "react-native";
import { holdFocus, TAB_MOVES_FOCUS } from "../../lib/wedgeFocus";

const QUIET = 3 * SECOND;

/** Catches what a hand scanner types, with no tap and no soft keyboard. Enter or Tab ends a scan. */
export function WedgeInput({ onScan }: { onScan(raw: string): void }): ReactNode {
  const input = useRef<TextInput>(null);
  const typed = useRef({ text: "", taken: 0 });
  const clearing = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => (input.current ? holdFocus(input.current) : undefined), []);

  function take(upTo: number): void {
    const { text, taken } = typed.current;
    typed.current.taken = Math.max(taken, upTo);
    for (const raw of text.slice(taken, upTo).split(/[\r\n\t]/)) if (raw.trim()) onScan(raw);
  }

  // The text is read by position and cleared only when all is quiet: clearing it would race the next scan.
  function follow(text: string): void {
    const { text: before, taken } = typed.current;
    typed.current = { text, taken: text.startsWith(before.slice(0, taken)) ? taken : 0 };
    take(Math.max(...["\r", "\n", "\t"].map((end) => text.lastIndexOf(end))) + 1);
    clearTimeout(clearing.current);
    clearing.current = setTimeout(() => {
      input.current?.clear();
      typed.current = { text: "", taken: 0 };
    }, QUIET);
  }

  const takeRest = (): void => take(typed.current.text.length);
  return (
    <TextInput
      ref={input}
      aria-label="Hand scanner input"
      multiline
      showSoftInputOnFocus={false}
      autoCapitalize="none"
      autoCorrect={false}
      caretHidden
      onChangeText={follow}
      onBlur={TAB_MOVES_FOCUS ? takeRest : undefined}
      onKeyPress={(event) => {
        if (event.nativeEvent.key !== "Tab" || typed.current.taken === typed.current.text.length)
          return;
        event.preventDefault();
        takeRest();
      }}
      style={styles.unseen}
    />
  );
}

const styles = StyleSheet.create({
  unseen: { position: "absolute", width: 1, height: 1, opacity: 0 },
});
