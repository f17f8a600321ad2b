import type { Ref } from "react";
import type { ScrollView, ScrollViewProps } from "react-native";

export interface FocusScrollProps extends Pick<ScrollViewProps, "onLayout" | "onScroll"> {
  ref?: Ref<ScrollView>;
}

/** Android and browsers keep the focused input in view by themselves. */
export function useScrollToFocusedInput(): FocusScrollProps {
  return {};
}
