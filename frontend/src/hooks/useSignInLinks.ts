import { useEffect } from "react";
import { Linking } from "react-native";
import { resumeSignIn } from "../lib/hostedSignIn";
import type { Session } from "../services/session";
import { useObserved } from "../store/session";

/**
 * Completes a sign-in whose browser tab outlived its auth session. On Android that happens if the
 * app is killed, or reopened from the launcher, while the user fetches the code from their mail.
 */
export function useSignInLinks(session: Session): void {
  const { ready, server, shift } = useObserved(session.state);
  useEffect(() => {
    if (process.env.EXPO_OS === "web" || !ready || !server || shift) return;
    const handleUrl = async (url: string | null): Promise<void> => {
      const proof = url && (await resumeSignIn(server, url));
      // If the code has expired, the sign-in screen stays and the user starts again.
      if (proof) await session.signIn(server, proof).catch(() => undefined);
    };
    void Linking.getInitialURL().then(handleUrl);
    const subscription = Linking.addEventListener("url", ({ url }) => void handleUrl(url));
    return () => subscription.remove();
  }, [session, ready, server, shift]);
}
