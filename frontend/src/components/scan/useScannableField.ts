import { useEffect, useState } from "react";
import type { TextInputProps } from "react-native";
import { useLatest } from "../../hooks/useLatest";
import { Burst, SCAN_END } from "../../services/burst";

interface ScannableField {
  value: string;
  onChangeText(text: string): void;
  /** Without it, a scan stays in the field like any other text. */
  onScan?(raw: string): unknown;
  /** Enter, after text that a person typed. */
  onEnter?(text: string): unknown;
}

/** Props for a field that a hand scanner may type into. A scan is taken out, and the rest stays. */
export function useScannableField({
  value,
  onChangeText,
  onScan,
  onEnter,
}: ScannableField): TextInputProps & Pick<ScannableField, "value" | "onChangeText"> {
  const [burst] = useState(() => new Burst());
  // Keys come faster than renders.
  const textRef = useLatest(value);
  useEffect(() => () => burst.stop(), [burst]);

  function show(text: string): void {
    textRef.current = text;
    onChangeText(text);
  }

  function tookScan(): boolean {
    const ended = burst.end(textRef.current);
    if (!ended || !onScan) return false;
    show(ended.rest);
    onScan(ended.scan);
    return true;
  }

  return {
    value,
    onChangeText(text) {
      burst.hear(textRef.current);
      show(text.split(SCAN_END).join(""));
      if (SCAN_END.test(text)) tookScan();
    },
    onKeyPress(event) {
      if (event.nativeEvent.key === "Tab" && tookScan()) event.preventDefault();
    },
    onSubmitEditing: () => tookScan() || onEnter?.(textRef.current),
    // Android takes a scanner's Tab as "next field", and the app sees only the editing end.
    onEndEditing: tookScan,
    // A late blur would cut the next scan in two. The web knows only this older name for it.
    blurOnSubmit: false,
  };
}
