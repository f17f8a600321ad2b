import { type RefObject, useLayoutEffect, useRef } from "react";

/** For a callback that something outside React holds on to. */
export function useLatest<T>(value: T): RefObject<T> {
  const latest = useRef(value);
  useLayoutEffect(() => {
    latest.current = value;
  });
  return latest;
}
