import { Camera } from "expo-camera";
import { Image } from "expo-image";
import { act, screen } from "expo-router/testing-library";
import { shareAsync } from "expo-sharing";
import { AppState } from "react-native";
import { memoryBackend } from "../../test/support/memoryBackend";
import { handOverFile } from "../src/lib/documents";
import { shrinkPhoto } from "../src/lib/photos";
import { launch, settle, tap, type } from "./support/app";
import { disk, photoFile } from "./support/hardware";

const SCAN_PATH = "/packages/receive?module=internal_ops";

test("a camera permission that is already granted is not requested again", async () => {
  const backend = memoryBackend();
  await launch(backend, backend.clerk, { path: SCAN_PATH });
  expect(screen.getByTestId("camera")).toBeOnTheScreen();
  expect(Camera.requestCameraPermissionsAsync).not.toHaveBeenCalled();
});

test("the camera starts after its permission is granted in the system's settings", async () => {
  const backend = memoryBackend();
  await launch(backend, backend.clerk, { path: SCAN_PATH, camera: false });
  Camera.getCameraPermissionsAsync.mockResolvedValue({ granted: true });
  await act(async () => {
    for (const [, listener] of AppState.addEventListener.mock.calls) listener("active");
  });
  await settle();
  expect(screen.getByTestId("camera")).toBeOnTheScreen();
});

test("sign-out leaves no photo or document on the device", async () => {
  const backend = memoryBackend();
  const session = await launch(backend, backend.clerk);
  await shrinkPhoto(photoFile({ width: 3000, height: 4000 }).uri);
  await handOverFile("report.pdf", new Uint8Array(4), "application/pdf");
  Image.clearMemoryCache.mockClear();

  await act(() => session.signOut());

  expect([...disk.keys()]).toEqual([]);
  expect(Image.clearMemoryCache).toHaveBeenCalled();
});

test("sharing returns although the share sheet never reports back", async () => {
  jest.useFakeTimers();
  shareAsync.mockReturnValueOnce(new Promise(() => {}));
  const sharing = handOverFile("report.pdf", new Uint8Array(4), "application/pdf");
  await jest.runOnlyPendingTimersAsync();
  await expect(sharing).resolves.toBeUndefined();
});

test("discarding a form closes both its dialog and the question above it", async () => {
  const backend = memoryBackend();
  await launch(backend, backend.dock);
  await tap("New master");
  await type("Reference", "PAL-1");
  await tap("Cancel");
  await tap("Discard");
  expect(screen.queryByLabelText("Reference")).toBeNull();
  expect(screen.queryByText("Leave without saving?")).toBeNull();
});
