import { randomUUID } from "node:crypto";
import { writeFile } from "node:fs/promises";
import { join } from "node:path";
import { describe, expect, test } from "vitest";
import { openCounter } from "../../../test/support/counter";
import {
  createDeliveredParcel,
  fetchBundle,
  fetchPublicKey,
  findBundleFaults,
  findDatabaseFaults,
  runCronJob,
  runNpmScript,
} from "../../../test/support/custody";
import { dockAt, dockHand } from "../../../test/support/dock";
import { ok } from "../../../test/support/staff";
import { useServer } from "../../../test/support/useServer";
import { readBundle } from "../../src/custody/bundleFile";
import { readPublicKey } from "../../src/custody/terminal";
import { verifyIndependently } from "./independentVerifier";

const server = await useServer();
const acme = await server.company();
const { clerk, admin } = acme;
const publicKey = await fetchPublicKey(server);
const employee = await acme.addEmployee("Zoë Łukasz");
const parcel = await createDeliveredParcel(acme, employee, {
  note: 'A "fragile" \\ laptop 💻\nTwo lines',
});
const bundleBeforeFirstSeal = await fetchBundle(clerk, parcel);
await runCronJob(server, "seal_custody");
await ok(clerk.event(parcel, "other", { note: "Claim opened" }));
const bundle = await fetchBundle(clerk, parcel);
const bundleJson = JSON.stringify(bundle, null, 2);

function expectValidBundle(actual) {
  expect(findBundleFaults(actual, publicKey)).toEqual([]);
  expect(() => verifyIndependently(actual, publicKey)).not.toThrow();
}

describe("a bundle", () => {
  test("has a proof for each sealed event and null for the others", () => {
    const sealNumbers = bundle.events.map(({ proof }) => proof && proof.seal);
    expect(sealNumbers).toEqual([1, 1, 1, 1, 1, 1, null]);
    expectValidBundle(bundle);
  });

  test("verifies before the company's first seal", () => {
    expect(bundleBeforeFirstSeal.seals).toEqual([]);
    expectValidBundle(bundleBeforeFirstSeal);
  });

  test("verifies after each kind of mailroom event", async () => {
    const [firstBin, secondBin] = [await acme.addBin("1"), await acme.addBin("2")];
    let current = await clerk.receive();
    for (const [type, fields] of [
      ["addressee_unknown", { addressee: "Z. L." }],
      ["assigned", { recipientEmployeeId: employee.id }],
      ["held", { locationId: firstBin.id }],
      ["relocated", { locationId: secondBin.id }],
      ["closed", { closedReason: "lost", note: "Not in its bin" }],
      ["reopened", { note: "Found" }],
      ["desk_pickup"],
      ["transferred_mailroom", { locationId: firstBin.id }],
      ["received"],
    ]) {
      current = await ok(admin.event(current, type, fields));
      expectValidBundle(await fetchBundle(admin, current));
    }
  });

  test("verifies after each kind of order event", async () => {
    const company = await server.company();
    const counter = await openCounter(company);
    const secondBin = await company.addBin("2");
    const addedParcel = await company.admin.receive({ module: "click_collect" });
    let order = await ok(counter.notify(await counter.shelved(), ["email"]));
    const parcels = [...order.packages, addedParcel];
    for (const [type, fields] of [
      ["parcel_added", { trackingNo: addedParcel.trackingNo }],
      ["shelved", { locationId: secondBin.id }],
      ["relocated", { locationId: secondBin.id }],
      ["parcel_removed", { packageId: addedParcel.id }],
      ["returned", { note: "Cancelled" }],
    ]) {
      order = await counter.event(order, type, fields);
      for (const orderParcel of parcels)
        expectValidBundle(await fetchBundle(company.admin, orderParcel));
    }
  });

  test("verifies after a correction", async () => {
    const { id, version } = await clerk.receive({ weightKg: 2 });
    await ok(admin.patch(`/packages/${id}`, { version, weightKg: null, pieces: 3 }));
    expectValidBundle(await fetchBundle(admin, { id }));
  });

  test("verifies for arrived, short and extra cartons", async () => {
    const depot = await dockAt(acme, "Depot");
    const leg = { destinationSiteId: depot.siteId };
    const master = await dockHand(acme.dock).ship(["ARRIVED", "SHORT"], leg);
    for (const trackingNo of ["ARRIVED", "EXTRA"]) await ok(depot.unload(master, trackingNo));
    await ok(depot.act(master, "arrive", { whole: false }));

    const { children, extras } = await depot.read(master);
    for (const carton of [...children, ...extras])
      expectValidBundle(await fetchBundle(admin, carton));
    expect(await findDatabaseFaults(server)).toEqual([]);
  });
});

test.each(["custody", "custody/report"])("GET %s requires access to the parcel", async (suffix) => {
  const path = `/packages/${parcel.id}/${suffix}`;
  const otherCompany = await server.company();

  expect((await server.stranger.get(path)).status).toBe(401);
  expect((await acme.dock.get(path)).status).toBe(403);
  expect((await otherCompany.admin.get(path)).status).toBe(404);
});

describe("readBundle", () => {
  test.each(["utf8", "utf16le"])("accepts indented %s with a BOM and CRLF", (encoding) => {
    const bytes = Buffer.from(`\ufeff${bundleJson.replaceAll("\n", "\r\n")}`, encoding);
    expect(readBundle(bytes)).toEqual(bundle);
  });

  test.each([
    [
      "a duplicate member",
      "repeated",
      bundleJson.replace('"status":', '"status":"held","status":'),
    ],
    ["an unknown member", "unknown", bundleJson.replace('"facts": {', '"facts": {"insured":1,')],
    ["truncated JSON", "not valid JSON", bundleJson.slice(0, 500)],
    ["other JSON", "not a custody bundle", "[]"],
  ])("rejects %s", (_, expectedMessage, json) => {
    expect(() => readBundle(Buffer.from(json))).toThrow(expectedMessage);
  });
});

test.each([
  ["upper case", publicKey.toUpperCase()],
  ["the API's JSON response", JSON.stringify({ publicKey })],
])("readPublicKey accepts %s", (_, input) => {
  expect(readPublicKey(input)).toBe(publicKey);
});

describe("the verify-custody command", () => {
  async function runVerifier(json, key) {
    const path = join(server.env.MEDIA_DIR, `${randomUUID()}.json`);
    if (json) await writeFile(path, json);
    return runNpmScript("verify-custody", [path, "--key", key], { DATABASE_URL: "" });
  }

  test("exits with 0 for a valid bundle, without a database", async () => {
    expect(await runVerifier(bundleJson, publicKey)).toEqual({
      exitCode: 0,
      output: expect.stringContaining("7 events (6 sealed), 2 images."),
    });
  });

  test.each([
    ["a changed note", "FAULT Event 4", bundleJson.replace("Corner", "Edge"), publicKey],
    ["a wrong key", "not the one given", bundleJson, "ab".repeat(32)],
    ["a missing file", "Cannot read", undefined, publicKey],
  ])("exits with 1 for %s", async (_, expectedOutput, json, key) => {
    expect(await runVerifier(json, key)).toEqual({
      exitCode: 1,
      output: expect.stringContaining(expectedOutput),
    });
  });
});
