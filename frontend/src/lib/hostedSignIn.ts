import { refuse } from "@handtrail/domain";
import { CryptoDigestAlgorithm, CryptoEncoding, digestStringAsync, randomUUID } from "expo-crypto";
import * as Linking from "expo-linking";
import { openAuthSessionAsync } from "expo-web-browser";
import { z } from "zod";
import type { SignInProof } from "../api/auth";
import { queryString } from "../api/httpBackend";
import { readStored } from "../services/stored";
import { pendingSignInVault } from "./host";

const pendingSignInSchema = z.object({
  server: z.string(),
  state: z.string(),
  codeVerifier: z.string(),
});

let isAuthSessionOpen = false;

/** Consumes the pending sign-in if `callbackUrl` answers it. Null for any other URL. */
async function takeProof(server: string, callbackUrl: string): Promise<SignInProof | null> {
  const { code, state } = Linking.parse(callbackUrl).queryParams ?? {};
  if (typeof code !== "string") return null;
  const pending = readStored(pendingSignInSchema, await pendingSignInVault.read());
  if (pending?.server !== server || pending.state !== state) return null;
  await pendingSignInVault.clear();
  return { code, state: pending.state, codeVerifier: pending.codeVerifier };
}

/** Shows the server's sign-in page in the system browser. Null if the user closes it. */
export async function hostedSignIn(server: string): Promise<SignInProof | null> {
  const [state, codeVerifier] = [randomUUID(), randomUUID() + randomUUID()];
  const digest = await digestStringAsync(CryptoDigestAlgorithm.SHA256, codeVerifier, {
    encoding: CryptoEncoding.BASE64,
  });
  const code_challenge = digest.replaceAll("+", "-").replaceAll("/", "_").replaceAll("=", "");
  const redirect_uri = Linking.createURL("auth/callback");
  const page = `${server}/api/auth/signin${queryString({ redirect_uri, state, code_challenge })}`;
  await pendingSignInVault.write(JSON.stringify({ server, state, codeVerifier }));

  isAuthSessionOpen = true;
  const result = await openAuthSessionAsync(page, redirect_uri, { preferEphemeralSession: true })
    .catch(() =>
      refuse(
        "page_blocked",
        "The sign-in page could not be opened. If pop-ups are blocked, allow them and try again.",
      ),
    )
    .finally(() => (isAuthSessionOpen = false));
  if (result.type !== "success") return null;
  return (
    (await takeProof(server, result.url)) ??
    refuse("sign_in_mismatch", "That sign-in was not started here. Try again.")
  );
}

/** Reads the proof from a deep link that no `hostedSignIn` call is waiting for. */
export async function resumeSignIn(server: string, url: string): Promise<SignInProof | null> {
  // Android delivers the link to the open auth session too, and its code is valid only once.
  return isAuthSessionOpen ? null : takeProof(server, url);
}
