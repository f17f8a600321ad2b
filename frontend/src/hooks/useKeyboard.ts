import { useEffect, useState } from "react";
import {
  Keyboard,
  type KeyboardEvent,
  type KeyboardMetrics,
  type LayoutChangeEvent,
} from "react-native";

/** iOS reports a height of 0 for an input with no soft keyboard, and can report a `screenY` of 0. */
function getKeyboardTop(metrics: KeyboardMetrics | undefined): number | undefined {
  return metrics && metrics.height > 0 && metrics.screenY > 0 ? metrics.screenY : undefined;
}

/** The y coordinate of the soft keyboard's top edge in the window. Undefined while it is closed. */
export function useKeyboardTop(): number | undefined {
  const [top, setTop] = useState(() =>
    Keyboard.isVisible() ? getKeyboardTop(Keyboard.metrics()) : undefined,
  );
  useEffect(() => {
    const handleShow = (event: KeyboardEvent): void => setTop(getKeyboardTop(event.endCoordinates));
    const handleHide = (): void => setTop(undefined);
    // Android emits only the "did" events.
    const subscriptions = [
      Keyboard.addListener("keyboardWillShow", handleShow),
      Keyboard.addListener("keyboardDidShow", handleShow),
      Keyboard.addListener("keyboardWillHide", handleHide),
      Keyboard.addListener("keyboardDidHide", handleHide),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);
  return top;
}

interface KeyboardOverlap {
  /** The height of the part of the view that the keyboard covers. */
  overlap: number;
  /** Pass it to a view whose top edge is the window's. */
  onLayout(event: LayoutChangeEvent): void;
}

/**
 * Replaces KeyboardAvoidingView, which in React Native 0.83 ignores a keyboard that is already open
 * and, on edge-to-edge Android, keeps the system bars' height as padding after the keyboard closes.
 */
export function useKeyboardOverlap(): KeyboardOverlap {
  const keyboardTop = useKeyboardTop();
  const [viewHeight, setViewHeight] = useState(0);
  return {
    overlap: keyboardTop === undefined ? 0 : Math.max(0, viewHeight - keyboardTop),
    onLayout: (event) => setViewHeight(event.nativeEvent.layout.height),
  };
}
