import { act, screen } from "expo-router/testing-library";
import { openAuthSessionAsync } from "expo-web-browser";
import { Linking } from "react-native";
import { memoryBackend } from "../../test/support/memoryBackend";
import { launch, settle, tap } from "./support/app";

function createBackend() {
  const backend = memoryBackend();
  backend.answer("POST /auth/token", () => ({ token: backend.clerk.token }));
  return backend;
}

function getCallbackUrl() {
  const state = new URL(openAuthSessionAsync.mock.lastCall[0]).searchParams.get("state");
  return `handtrail://auth/callback?code=granted&state=${state}`;
}

function emitUrl(url) {
  for (const [, listener] of Linking.addEventListener.mock.calls) listener({ url });
}

/** Starts a sign-in whose auth session ends while the hosted page is still open. */
async function startDismissedSignIn(backend) {
  openAuthSessionAsync.mockResolvedValue({ type: "dismiss" });
  const session = await launch(backend);
  await tap("Sign in");
  return session;
}

const countTokenRequests = (backend) =>
  backend.calls.filter((call) => call === "POST /auth/token").length;

afterEach(() => Linking.getInitialURL.mockResolvedValue(null));

test("a link that arrives after the auth session was dismissed signs in", async () => {
  const session = await startDismissedSignIn(createBackend());
  await act(async () => emitUrl(getCallbackUrl()));
  await settle();
  expect(session.state.get().shift).not.toBeNull();
});

test("a link that launches the app signs in", async () => {
  const backend = createBackend();
  await startDismissedSignIn(backend);
  screen.unmount();
  Linking.getInitialURL.mockResolvedValue(getCallbackUrl());
  const session = await launch(backend);
  expect(session.state.get().shift).not.toBeNull();
});

test("a link with an unknown state is ignored", async () => {
  const backend = createBackend();
  await startDismissedSignIn(backend);
  await act(async () => emitUrl("handtrail://auth/callback?code=granted&state=unknown"));
  await settle();
  expect(countTokenRequests(backend)).toBe(0);
});

test("a link delivered to both the app and the auth session is redeemed once", async () => {
  const backend = createBackend();
  openAuthSessionAsync.mockImplementation(async () => {
    emitUrl(getCallbackUrl());
    return { type: "success", url: getCallbackUrl() };
  });
  await launch(backend);
  await tap("Sign in");
  expect(countTokenRequests(backend)).toBe(1);
});
