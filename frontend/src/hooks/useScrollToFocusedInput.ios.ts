import { useRef } from "react";
import { type ScrollView, TextInput } from "react-native";
import { space } from "../../constants/tokens";
import type { FocusScrollProps } from "./useScrollToFocusedInput";

/** Room for the field's error message. */
const BOTTOM_MARGIN = space.xxl;

/** Props that keep a ScrollView's focused input in view when the keyboard shrinks the viewport. */
export function useScrollToFocusedInput(): FocusScrollProps {
  const scrollView = useRef<ScrollView>(null);
  const scrollOffset = useRef(0);

  function scrollToFocusedInput(viewportHeight: number): void {
    const viewport = scrollView.current?.getNativeScrollRef();
    if (!viewport) return;
    // The callback runs only for a descendant of `viewport`, and `top` ignores the scroll offset.
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      viewport,
      (_left, top, _width, height) => {
        const y = Math.min(top, top + height + BOTTOM_MARGIN - viewportHeight);
        if (y > scrollOffset.current) scrollView.current?.scrollTo({ y });
      },
    );
  }

  return {
    ref: scrollView,
    onLayout: (event) => scrollToFocusedInput(event.nativeEvent.layout.height),
    onScroll: (event) => (scrollOffset.current = event.nativeEvent.contentOffset.y),
  };
}
