import Ionicons from "@expo/vector-icons/Ionicons";
import { useFonts } from "expo-font";
import { Image } from "expo-image";
import { Stack } from "expo-router";
import * as SplashScreen from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { type ReactNode, useEffect } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { useSignInLinks } from "../hooks/useSignInLinks";
import { STACK_OPTIONS } from "../lib/navigation";
import { clearTemporaryFiles } from "../lib/temporaryFiles";
import type { Session } from "../services/session";
import { SessionContext, useObserved } from "../store/session";
import { PromptHost } from "./PromptHost";

void SplashScreen.preventAutoHideAsync();

/** The whole app, on the session that an entry point hands in. */
export function AppRoot({ session }: { session: Session }): ReactNode {
  const { ready, shift } = useObserved(session.state);
  useFonts(Ionicons.font);
  useEffect(() => void session.restore().finally(SplashScreen.hideAsync), [session]);
  useSignInLinks(session);
  // Phones are shared, so one user's photos and documents must not outlive their session.
  useEffect(() => {
    if (shift) return;
    clearTemporaryFiles();
    void Image.clearMemoryCache();
  }, [shift]);
  if (!ready) return null;

  return (
    <GestureHandlerRootView>
      <SessionContext value={session}>
        <PromptHost>
          <StatusBar style={shift ? "dark" : "light"} />
          <Stack screenOptions={STACK_OPTIONS}>
            <Stack.Protected guard={!!shift}>
              <Stack.Screen name="(staff)" />
            </Stack.Protected>
            <Stack.Protected guard={!shift}>
              <Stack.Screen name="sign-in" />
            </Stack.Protected>
          </Stack>
        </PromptHost>
      </SessionContext>
    </GestureHandlerRootView>
  );
}
