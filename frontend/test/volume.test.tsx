import { randomUUID } from "node:crypto";
import { notificationAsync } from "expo-haptics";
import { router } from "expo-router";
import { act, screen } from "expo-router/testing-library";
import { memoryBackend } from "../../test/support/memoryBackend";
import { fire, launch, settle, showBarcode, tap, type } from "./support/app";

jest.mock("expo-haptics", () => ({
  ...jest.requireActual("expo-haptics"),
  notificationAsync: jest.fn(),
}));

const WEDGE = "Hand scanner input";
const startRun = (backend) =>
  launch(backend, backend.clerk, { path: "/packages/run?module=internal_ops" });
const parcels = (backend) => backend.ledger.packages.own();
const numbers = (backend) => parcels(backend).map(({ trackingNo }) => trackingNo);

function receivedElsewhere(backend, trackingNo, at = new Date()) {
  const action = {
    id: randomUUID(),
    type: "package.created",
    recordId: randomUUID(),
    at: at.toISOString(),
    siteId: backend.siteId,
    revision: 1,
    payload: { module: "internal_ops", trackingNo },
  };
  return backend.connect("", backend.admin.token).sync({ actions: [action] });
}

test("the wedge reads each scan once, however it ends, and raises no keyboard", async () => {
  const backend = memoryBackend();
  await startRun(backend);
  expect(screen.getByLabelText(WEDGE)).toHaveProp("showSoftInputOnFocus", false);
  let text = "";
  for (const keys of [..."VOL-1\n", "VOL-2\r", "\n", "VOL-3\tVOL-4\r\nVO", "L-5\n"])
    await type(WEDGE, (text += keys));
  await type(WEDGE, `${text}stray`);
  await settle(3000);
  await type(WEDGE, "VOL-6\n");
  await type("Tracking number", "VOL-7");
  await fire(screen.getByLabelText("Tracking number"), "endEditing");
  expect(numbers(backend)).toEqual([1, 2, 3, 4, 5, 6, 7].map((n) => `VOL-${n}`));
  expect(screen.queryByText(/to check/)).toBeNull();
});

test("good, duplicate and refused scans feel different, and the last two stay listed", async () => {
  const backend = memoryBackend();
  await startRun(backend);
  notificationAsync.mockClear();
  await type(WEDGE, "VOL-1\nVOL-1\n1Z7Q4W2X0358204172\nVOL-2\n");
  expect(notificationAsync.mock.calls.flat()).toEqual(["success", "warning", "error", "success"]);
  expect(screen.getByText("Already received.")).toBeOnTheScreen();
  await tap("Use it anyway");
  expect(numbers(backend)).toEqual(["VOL-1", "VOL-2", "1Z7Q4W2X0358204172"]);
  await tap("Finish run");
  expect(screen.getByText("1 scan to check")).toBeOnTheScreen();
});

test("the camera counts all the barcodes of one label as one scan", async () => {
  const backend = memoryBackend();
  await startRun(backend);
  await showBarcode("42012345");
  await showBarcode("420123459400111899223104726586");
  await showBarcode("\u001d42012345\u001d9400111899223104726586", { type: "datamatrix" });
  await showBarcode("4006381333931", { type: "ean13" });
  expect(screen.getByText("1 received")).toBeOnTheScreen();
  expect(screen.queryByText(/to check/)).toBeNull();
});

test("an undone scan can be scanned again", async () => {
  const backend = memoryBackend();
  await startRun(backend);
  await type(WEDGE, "VOL-1\n");
  await tap("Undo VOL-1");
  await type(WEDGE, "VOL-1\nVOL-1\n");
  expect(parcels(backend)).toMatchObject([{ closedReason: "mis_scan" }, { closedReason: null }]);
});

test("an undone scan keeps its row and leaves the count", async () => {
  await startRun(memoryBackend());
  await type(WEDGE, "VOL-1\nVOL-2\n");
  await tap("Undo VOL-2");
  expect(screen.getByText("Undone. Scan it again to receive it.")).toBeOnTheScreen();
  expect(screen.getByText("1 received")).toBeOnTheScreen();
});

test("the system back action asks before it leaves unresolved scans", async () => {
  await startRun(memoryBackend());
  await type(WEDGE, "VOL-1\nVOL-1\n");
  await act(async () => router.back());
  expect(screen.getByText("1 scan to check")).toBeOnTheScreen();
});

test("a duplicate that only the server can see is marked, and undoing one spares the first parcel", async () => {
  const backend = memoryBackend();
  await startRun(backend);
  for (const number of ["VOL-1", "VOL-2"]) await receivedElsewhere(backend, number);
  backend.fail();
  await type(WEDGE, "VOL-1\nVOL-2\n");
  await tap("Undo VOL-1");
  backend.heal();
  await tap("Sync now");
  expect(parcels(backend)).toMatchObject([{ closedReason: null }, { closedReason: null }]);
  expect(screen.getByText("Duplicate")).toBeOnTheScreen();
  expect(screen.queryByLabelText("Undo VOL-2")).toBeNull();
});

test("old parcels are marked, and have a list of their own", async () => {
  const backend = memoryBackend();
  await receivedElsewhere(backend, "VOL-1", new Date(Date.now() - 100 * 3_600_000));
  await receivedElsewhere(backend, "VOL-2");
  await launch(backend, backend.clerk);
  expect(screen.getByText("4 days old")).toBeOnTheScreen();
  expect(screen.getByRole("radio", { name: "3+ days old: 1" })).toBeOnTheScreen();
});
