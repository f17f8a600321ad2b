import { createHash } from "node:crypto";
import { screen } from "expo-router/testing-library";
import { openAuthSessionAsync } from "expo-web-browser";
import { Linking } from "react-native";
import { memoryBackend } from "../../test/support/memoryBackend";
import { ACTIVATION_DELAY_MS } from "../src/hooks/useActivationDelay";
import { drawSignature, fire, launch, settle, showBarcode, tap, type } from "./support/app";
import { disk, keychain } from "./support/hardware";

const uploaded = async (backend, url) =>
  Buffer.from(await backend.connect("", backend.clerk.token).download(url)).toString();

test("signing in trades the deep link's code, and keeps the token in the keychain until sign-out", async () => {
  const backend = memoryBackend();
  let asked;
  openAuthSessionAsync.mockImplementation(async (page, returnTo) => {
    asked = new URL(page).searchParams;
    return { type: "success", url: `${returnTo}?code=granted&state=${asked.get("state")}` };
  });
  backend.answer("POST /auth/token", ({ body }) => {
    expect(createHash("sha256").update(body.codeVerifier).digest("base64url")).toBe(
      asked.get("code_challenge"),
    );
    return { token: backend.clerk.token };
  });
  await launch(backend);
  await tap("Sign in");
  expect(screen.getByText("No packages yet – tap Receive")).toBeOnTheScreen();
  expect([...keychain.values()].join()).toContain(backend.clerk.token);

  await fire(screen.getByLabelText("Settings"), "press");
  await tap("Sign out");
  expect([keychain.size, disk.size]).toEqual([0, 0]);
});

test("a parcel goes from scan to signature, with damage on the way", async () => {
  const backend = memoryBackend();
  backend.addEmployee("Ann Reed");
  await launch(backend, backend.clerk);
  await tap("Receive");
  await showBarcode("null", { raw: "null" });
  await showBarcode("42012345");
  expect(screen.getByText(/routing barcode/)).toBeOnTheScreen();
  await showBarcode("420123459400111899223104726586", {
    raw: "]C142012345\u001d9400111899223104726586",
  });
  await tap("Save");

  await tap("Photo & damage");
  await tap("Damaged", "switch");
  await tap("Save");
  expect(screen.getByText(/Add at least one photo/)).toBeOnTheScreen();
  await fire(screen.getByTestId("camera"), "cameraReady");
  for (const step of ["Take photo", "Save", "Assign", /Ann Reed/, "Deliver"]) await tap(step);

  await drawSignature(9);
  await tap("Confirm delivery");
  expect(screen.getByText(/A signature is needed/)).toBeOnTheScreen();
  await drawSignature(1);
  await tap("Confirm delivery");

  const [received, photo, damaged, , delivered] = backend.events;
  expect(received.facts).toMatchObject({ trackingNo: "9400111899223104726586", carrier: "usps" });
  expect(JSON.parse(await uploaded(backend, photo.photoUrl))).toEqual({
    width: 1200,
    height: 1600,
  });
  expect(damaged.facts.damageType).toBe("crushed");
  expect([delivered.signedBy, await uploaded(backend, delivered.signatureUrl)]).toEqual([
    "Ann Reed",
    "ink",
  ]);
});

test("without the camera there is typing, and a link to the system's settings", async () => {
  const backend = memoryBackend();
  await launch(backend, backend.clerk, { camera: false });
  await tap("Receive");
  await tap("Open settings");
  expect(Linking.openSettings).toHaveBeenCalled();
  await type("Tracking number", "abc-1234");
  await tap("Use this number");
  await tap("Save");
  expect(backend.ledger.packages.own()).toMatchObject([{ trackingNo: "ABC-1234" }]);
});

test("status, hold, desk pickup and transfer are one confirmation each", async () => {
  const backend = memoryBackend();
  backend.addEmployee("Ann Reed");
  const bin = backend.addBin("4");
  await launch(backend, backend.clerk);
  await tap("Receive");
  await showBarcode("ABC-1234");
  const steps = [
    "Save",
    "Assign",
    /Ann Reed/,
    "Status event",
    "Save event",
    "Hold",
    "Confirm hold",
    "Desk pickup",
    "Confirm pickup",
    "Transfer",
    "Confirm transfer",
  ];
  for (const step of steps) {
    await tap(step);
    await settle(ACTIVATION_DELAY_MS);
  }
  expect(backend.events.map(({ statusAfter }) => statusAfter)).toEqual([
    "received",
    "assigned",
    "in_transit",
    "held",
    "desk_pickup",
    "transferred_mailroom",
  ]);
  expect(backend.events[3].toLocationId).toBe(bin.id);
});
