import type { FlashListRef } from "@shopify/flash-list";
import type { RefObject } from "react";

export type ListRef = RefObject<Pick<FlashListRef<unknown>, "getScrollableNode"> | null>;

/** A native list keeps its layout and its scroll offset behind another screen. */
export function useIsListHidden(_listRef: ListRef): boolean {
  return false;
}
