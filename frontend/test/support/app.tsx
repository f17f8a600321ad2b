import { Camera } from "expo-camera";
import { act, fireEvent, renderRouter, screen } from "expo-router/testing-library";
import RootLayout from "../../app/_layout";
import { AppRoot } from "../../src/components/AppRoot";
import { thisDevice } from "../../src/lib/thisDevice";
import { Session } from "../../src/services/session";

// The root layout is the entry point, which hands the app its session.
jest.mock("../../app/_layout", () => ({ __esModule: true, default: jest.fn() }));

/** A browser and the test renderer accept a string outside <Text>, but a phone does not. */
function findBareStrings(node) {
  if (typeof node === "string") return [node];
  if (!node || node.type === "Text") return [];
  return (Array.isArray(node) ? node : (node.children ?? [])).flatMap(findBareStrings);
}

/** Lets promises and the timers of the next moments run. The router turns fake timers on. */
export async function settle(milliseconds = 100) {
  for (let round = 0; round < 2; round++)
    await act(() => jest.advanceTimersByTimeAsync(milliseconds / 2));
  expect(findBareStrings(screen.toJSON())).toEqual([]);
}

/** Starts the whole native app on a `memoryBackend`, signed in if a user is given. */
export async function launch(
  backend,
  user?,
  { path = "/", camera = true, server = backend.url, wrapper } = {},
) {
  Camera.getCameraPermissionsAsync.mockResolvedValue({ granted: camera });
  Camera.requestCameraPermissionsAsync.mockResolvedValue({ granted: camera });
  if (user) {
    const earlier = new Session(thisDevice, backend.connect, server);
    await earlier.adopt(backend.url, user.token);
    const { shift } = earlier.state.get();
    await shift.courier.syncNow();
    shift.close();
  }
  const session = new Session(thisDevice, backend.connect, server);
  const appDir = require.resolve("../../app/_layout").replace("/_layout.tsx", "");
  RootLayout.mockImplementation(() => <AppRoot session={session} />);
  renderRouter(appDir, { initialUrl: path, wrapper });
  await settle();
  return session;
}

export async function fire(element, event, ...args) {
  await act(async () => void fireEvent(element, event, ...args));
  await settle();
}

export const tap = (name, role = "button") => fire(screen.getByRole(role, { name }), "press");
export const type = (label, text) => fire(screen.getByLabelText(label), "changeText", text);
export const showBarcode = (data, rest = {}) =>
  fire(screen.getByTestId("camera"), "barcodeScanned", { type: "code128", data, ...rest });
export const drawSignature = (points = 20) =>
  fire(screen.getByTestId("signature pad"), "stroke", points);
