import { router } from "expo-router";

/** Back, or home where the screen was opened from a link and has nothing behind it. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}
