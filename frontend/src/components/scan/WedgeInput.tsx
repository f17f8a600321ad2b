import { SECOND } from "@handtrail/domain";
import { useIsFocused } from "@react-navigation/native";
import { type ReactNode, useEffect, useRef } from "react";
import { Keyboard, StyleSheet, TextInput } from "react-native";
import { holdFocus, TAB_MOVES_FOCUS } from "../../lib/wedgeFocus";
import { isZebraHandheld } from "../../lib/zebra";
import { SCAN_END } from "../../services/burst";

/** Keys that no Enter or Tab follows within this time were no scan. */
const QUIET = 2 * SECOND;
const LONGEST_KEY_GAP = SECOND / 5;
const MIN_SCAN_LENGTH = 4;

/** Only the screen in front has one. */
let listening: { input: TextInput; unread(): string; onRest?(): void } | undefined;

/** Puts the soft keyboard away, and has the next scan go to the screen's reader. */
export function backToWedge(): void {
  Keyboard.dismiss();
  listening?.input.focus();
}

/** Moves the focus between two scans, since a move during one would cut its number in two. */
export function betweenScans(moveFocus: () => void): void {
  const wedge = listening;
  const unread = wedge?.unread();
  if (!wedge || !unread) return moveFocus();
  const timer = setTimeout(() => {
    wedge.onRest = undefined;
    if (wedge.unread() === unread) moveFocus();
    else betweenScans(moveFocus);
  }, LONGEST_KEY_GAP);
  wedge.onRest = () => {
    clearTimeout(timer);
    wedge.onRest = undefined;
    moveFocus();
  };
}

interface WedgeProps {
  onScan(raw: string): unknown;
}

function Listener({ onScan }: WedgeProps): ReactNode {
  const input = useRef<TextInput>(null);
  const typed = useRef({ text: "", taken: 0 });
  const hasNativeFocus = useRef(false);
  const clearing = useRef<ReturnType<typeof setTimeout>>(undefined);
  const unread = (): string => typed.current.text.slice(typed.current.taken);

  useEffect(() => {
    if (!input.current) return;
    const own = (listening = { input: input.current, unread });
    const release = holdFocus(own.input, () => hasNativeFocus.current);
    return () => {
      release();
      clearTimeout(clearing.current);
      if (listening === own) listening = undefined;
    };
  }, []);

  function take(scans: string[], unfinished = ""): void {
    typed.current.taken = typed.current.text.length - unfinished.length;
    for (const raw of scans) if (raw.trim()) onScan(raw);
    if (!unfinished) listening?.onRest?.();
  }

  // The text is read by position and cleared only when all is quiet: clearing it would race the next scan.
  function follow(text: string): void {
    const { text: before, taken } = typed.current;
    typed.current = { text, taken: text.startsWith(before.slice(0, taken)) ? taken : 0 };
    const scans = unread().split(SCAN_END);
    take(scans.slice(0, -1), scans.at(-1));
    clearTimeout(clearing.current);
    const arrivedAtOnce = unread().length >= MIN_SCAN_LENGTH && text === before + unread();
    if (arrivedAtOnce && isZebraHandheld()) scheduleUnterminatedScan();
    else scheduleClear();
  }

  /** Zebra's default DataWedge profile inserts a scan as one string, with no Enter or Tab. */
  function scheduleUnterminatedScan(): void {
    clearing.current = setTimeout(() => {
      take([unread()]);
      scheduleClear();
    }, LONGEST_KEY_GAP);
  }

  function scheduleClear(): void {
    clearing.current = setTimeout(() => {
      // A second wait lets in the keys that queued up while the app was busy.
      clearing.current = setTimeout(() => {
        input.current?.clear();
        typed.current = { text: "", taken: 0 };
      }, LONGEST_KEY_GAP);
    }, QUIET);
  }

  function handleBlur(): void {
    hasNativeFocus.current = false;
    const endedByTab = TAB_MOVES_FOCUS && /\d/.test(unread());
    // The Tab has focused the next control, which would receive the next scan.
    if (endedByTab) input.current?.focus();
    take(endedByTab ? [unread()] : []);
  }

  return (
    <TextInput
      ref={input}
      aria-label="Hand scanner input"
      multiline
      showSoftInputOnFocus={false}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      // Turns off smart punctuation on iOS, which rewrites hyphens and quotes.
      keyboardType="ascii-capable"
      caretHidden
      onChangeText={follow}
      onFocus={() => (hasNativeFocus.current = true)}
      onBlur={handleBlur}
      onKeyPress={(event) => {
        if (event.nativeEvent.key !== "Tab" || !unread()) return;
        event.preventDefault();
        take([unread()]);
      }}
      style={styles.unseen}
    />
  );
}

/** Catches what a hand scanner types, with no tap and no soft keyboard. Enter or Tab ends a scan. */
export function WedgeInput(props: WedgeProps): ReactNode {
  return useIsFocused() && <Listener {...props} />;
}

const styles = StyleSheet.create({
  unseen: { position: "absolute", width: 1, height: 1, opacity: 0 },
});
