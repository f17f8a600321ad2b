/** A phone gives the focus back by itself when a dialog closes. */
export function useFocusReturn(): void {}
