import type { TextInput } from "react-native";

const KEEPS_FOCUS = "input:not([type=checkbox]), textarea, [aria-modal] *";

/** A one-line field drops the line end of a scan that comes as one string, so it is sent as Enter. */
function keepLineEnd({ target, data }: InputEvent): void {
  if (!(target instanceof HTMLInputElement) || !data || !/.[\r\n]+$/.test(data)) return;
  const enter = new KeyboardEvent("keydown", { key: "Enter", bubbles: true });
  window.addEventListener("input", () => target.dispatchEvent(enter), { once: true });
}

/** Takes the focus only when it is idle, after a tap or for a character, so that Tab still walks the page. */
export function holdFocus(input: TextInput): () => void {
  const claim = (): void => {
    if (!document.activeElement?.matches(KEEPS_FOCUS)) input.focus();
  };
  const listeners = new AbortController();
  const on = <Type extends keyof DocumentEventMap>(
    type: Type,
    listener: (event: DocumentEventMap[Type]) => unknown,
  ): void => document.addEventListener(type, listener, { capture: true, signal: listeners.signal });

  on("keydown", ({ key, ctrlKey, metaKey }) => /^\S$/.test(key) && !ctrlKey && !metaKey && claim());
  on("paste", claim);
  on("beforeinput", keepLineEnd);
  // A picker needs the focus while its list is open.
  on("change", ({ target }) => target instanceof HTMLSelectElement && claim());
  on(
    "click",
    ({ detail, target }) => detail > 0 && !(target instanceof HTMLSelectElement) && claim(),
  );
  // No event tells that the focus went with a sheet or a row.
  const removals = new MutationObserver(() => document.activeElement === document.body && claim());
  removals.observe(document.body, { childList: true, subtree: true });
  claim();
  return () => {
    listeners.abort();
    removals.disconnect();
  };
}

export const TAB_MOVES_FOCUS = false;
