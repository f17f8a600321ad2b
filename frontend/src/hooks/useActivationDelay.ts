import { useEffect, useState } from "react";

/** Longer than the interval between the two taps of a double tap. */
export const ACTIVATION_DELAY_MS = 400;

/** Returns true for the first `ACTIVATION_DELAY_MS` after mounting, if `isEnabled`. */
export function useActivationDelay(isEnabled: boolean): boolean {
  const [isDelayed, setIsDelayed] = useState(isEnabled);
  useEffect(() => {
    if (!isDelayed) return;
    const timer = setTimeout(() => setIsDelayed(false), ACTIVATION_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isDelayed]);
  return isDelayed;
}
