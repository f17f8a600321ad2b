import Ionicons from "@expo/vector-icons/Ionicons";
import { useFonts } from "expo-font";
import { Stack } from "expo-router";
import * as SplashScreen from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { type ReactNode, useEffect } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import type { Session } from "../services/session";
import { SessionContext, useObserved } from "../store/session";
import { PromptHost } from "./PromptHost";

void SplashScreen.preventAutoHideAsync();

/** The whole app, on the session that an entry point hands in. */
export function AppRoot({ session }: { session: Session }): ReactNode {
  const { ready, shift } = useObserved(session.state);
  useFonts(Ionicons.font);
  useEffect(() => void session.restore().finally(SplashScreen.hideAsync), [session]);
  if (!ready) return null;

  return (
    <GestureHandlerRootView>
      <SessionContext value={session}>
        <PromptHost>
          <StatusBar style={shift ? "dark" : "light"} />
          <Stack screenOptions={{ headerShown: false }}>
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
