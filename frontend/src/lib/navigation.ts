import { router } from "expo-router";

/** For every stack navigator. */
export const STACK_OPTIONS = {
  headerShown: false,
  // iOS 26 defaults to swipe-back from anywhere on the screen, which a signature stroke triggers.
  fullScreenGestureEnabled: false,
};

/** Back, or home where the screen was opened from a link and has nothing behind it. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}
