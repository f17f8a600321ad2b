import { screen } from "expo-router/testing-library";
import { openAuthSessionAsync } from "expo-web-browser";
import { memoryBackend } from "../../test/support/memoryBackend";
import { launch, showBarcode, tap, type } from "./support/app";
import { keychain } from "./support/hardware";

const ADDRESS = "Or type the server's address";
const SERVER = "https://parcels.example.org";

test("a new phone scans the console's code, calls nobody until it is confirmed, and remembers it", async () => {
  const backend = memoryBackend();
  const connect = jest.spyOn(backend, "connect");
  await launch(backend, undefined, { server: null });
  await showBarcode("http://parcels.example.org", { type: "qr" });
  expect(screen.getByText(/must start with https/)).toBeOnTheScreen();
  await showBarcode(SERVER, { type: "qr" });
  expect(screen.getByText(SERVER)).toBeOnTheScreen();
  expect(connect).not.toHaveBeenCalled();
  await tap("Connect");

  screen.unmount();
  await launch(backend, undefined, { server: null });
  openAuthSessionAsync.mockResolvedValue({ type: "cancel" });
  await tap("Sign in");
  expect(openAuthSessionAsync.mock.lastCall[0]).toContain(`${SERVER}/api/auth/signin?`);
});

test("without a camera the address is typed, and one where no server answers is not kept", async () => {
  const backend = memoryBackend();
  backend.answer("GET /health", () => "<html>Some other site</html>");
  const session = await launch(backend, undefined, { server: null, camera: false });
  await type(ADDRESS, "parcels example");
  await tap("Continue");
  expect(screen.getByText(/not a server's address/)).toBeOnTheScreen();
  await type(ADDRESS, "Parcels.example.org");
  await tap("Continue");
  await tap("Connect");
  expect(screen.getByText(/No Handtrail server answers there/)).toBeOnTheScreen();
  expect(session.state.get().server).toBeNull();
  await tap("Use another address");
  expect(screen.getByLabelText(ADDRESS)).toHaveDisplayValue("Parcels.example.org");
});

test("a session does not carry over to another server", async () => {
  const backend = memoryBackend();
  await launch(backend, backend.clerk, { server: null });
  expect([...keychain.values()].join()).toContain(backend.clerk.token);
  const connect = jest.spyOn(backend, "connect");
  await showBarcode("https://first.example.org", { type: "qr" });
  await tap("Connect");
  await tap("Change server");
  await tap("Cancel");
  expect(screen.getByText("https://first.example.org")).toBeOnTheScreen();
  await tap("Change server");
  await showBarcode(SERVER, { type: "qr" });
  await tap("Connect");

  screen.unmount();
  const session = await launch(backend, undefined, { server: null });
  expect(session.state.get()).toMatchObject({ server: SERVER, shift: null });
  expect(connect.mock.calls.flat()).not.toContain(backend.clerk.token);
});

test("a build with a fixed server offers no other", async () => {
  await launch(memoryBackend());
  expect(screen.getByRole("button", { name: "Sign in" })).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Change server" })).toBeNull();
});
