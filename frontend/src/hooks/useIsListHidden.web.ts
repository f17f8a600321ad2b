import { useIsFocused } from "@react-navigation/native";
import { useEffect, useRef } from "react";
import type { ListRef } from "./useIsListHidden";

/** A browser hides an unfocused screen with `display: none`, where sizes and offsets read as 0. */
export function useIsListHidden(listRef: ListRef): boolean {
  const isHidden = !useIsFocused();
  const wasHidden = useRef(isHidden);
  useEffect(() => {
    // A scroll that ended while the list was hidden has reported an offset of 0 to FlashList.
    if (wasHidden.current && !isHidden)
      listRef.current?.getScrollableNode().dispatchEvent(new Event("scroll"));
    wasHidden.current = isHidden;
  }, [isHidden, listRef]);
  return isHidden;
}
