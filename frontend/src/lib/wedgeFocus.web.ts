import type { TextInput } from "react-native";

/** Takes the focus only after a tap or for a typed character, so that Tab still walks the page. */
export function holdFocus(input: TextInput): () => void {
  const claim = (): void => {
    if (
      !document.activeElement?.matches(
        "input:not([type=checkbox]), textarea, select, [aria-modal] *",
      )
    )
      input.focus();
  };
  const listeners = new AbortController();
  const options = { capture: true, signal: listeners.signal };
  document.addEventListener(
    "keydown",
    ({ key, ctrlKey, metaKey }) => /^\S$/.test(key) && !ctrlKey && !metaKey && claim(),
    options,
  );
  document.addEventListener("click", ({ detail }) => detail > 0 && setTimeout(claim), options);
  // A list that keeps the focus would take a scan as a choice.
  document.addEventListener(
    "change",
    ({ target }) => target instanceof HTMLSelectElement && input.focus(),
    options,
  );
  claim();
  return () => listeners.abort();
}

export const TAB_MOVES_FOCUS = false;
