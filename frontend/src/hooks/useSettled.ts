import { useEffect, useState } from "react";

const TYPING_PAUSE = 250;

/** A value once it has stopped changing, so that typing sends one search and not one for each key. */
export function useSettled<T>(value: T): T {
  const [settled, setSettled] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(value), TYPING_PAUSE);
    return () => clearTimeout(timer);
  }, [value]);
  return settled;
}
