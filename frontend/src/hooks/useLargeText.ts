import { useWindowDimensions } from "react-native";

const LARGE_FONT_SCALE = 1.25;

/** Whether the system font scale is too large for side-by-side layouts on a narrow phone. */
export function useLargeText(): boolean {
  return useWindowDimensions().fontScale > LARGE_FONT_SCALE;
}
