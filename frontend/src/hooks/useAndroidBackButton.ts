import { useIsFocused } from "@react-navigation/native";
import { useEffect } from "react";
import { BackHandler } from "react-native";

/** While the screen is focused, Android's back button calls `onBack` instead of popping the route. */
export function useAndroidBackButton(onBack: (() => void) | undefined): void {
  const isFocused = useIsFocused();
  useEffect(() => {
    if (process.env.EXPO_OS !== "android" || !isFocused || !onBack) return;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [isFocused, onBack]);
}
