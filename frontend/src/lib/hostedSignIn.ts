import { refuse } from "@handtrail/domain";
import { CryptoDigestAlgorithm, CryptoEncoding, digestStringAsync, randomUUID } from "expo-crypto";
import * as Linking from "expo-linking";
import { openAuthSessionAsync } from "expo-web-browser";
import type { SignInProof } from "../api/auth";
import { queryString } from "../api/httpBackend";

/** Shows the server's sign-in page in the system browser. Null if the user closes it. */
export async function hostedSignIn(server: string): Promise<SignInProof | null> {
  const [state, codeVerifier] = [randomUUID(), randomUUID() + randomUUID()];
  const digest = await digestStringAsync(CryptoDigestAlgorithm.SHA256, codeVerifier, {
    encoding: CryptoEncoding.BASE64,
  });
  const code_challenge = digest.replaceAll("+", "-").replaceAll("/", "_").replaceAll("=", "");
  const redirect_uri = Linking.createURL("auth/callback");
  const page = `${server}/api/auth/signin${queryString({ redirect_uri, state, code_challenge })}`;

  const result = await openAuthSessionAsync(page, redirect_uri, {
    preferEphemeralSession: true,
  }).catch(() =>
    refuse(
      "page_blocked",
      "The sign-in page could not be opened. If pop-ups are blocked, allow them and try again.",
    ),
  );
  if (result.type !== "success") return null;
  const { code, state: returned } = Linking.parse(result.url).queryParams ?? {};
  if (typeof code !== "string" || returned !== state)
    refuse("sign_in_mismatch", "That sign-in was not started here. Try again.");
  return { code, codeVerifier, state };
}
