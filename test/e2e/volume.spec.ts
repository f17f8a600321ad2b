import { binCode, MINUTE } from "@handtrail/domain";
import { mailAfter } from "../support/recipientMail";
import { ok, unique } from "../support/staff";
import { expect, test } from "./fixtures";
import { button, drawSignature, field, openTab, tap, text } from "./steps";
import { reachForScanner, wedge } from "./wedge";

const RUN = "/packages/run?module=internal_ops";
const numbers = (count) => Array.from({ length: count }, (_, i) => `VOL-${1001 + i}`);
const heading = (page, name) => page.getByRole("heading", { name, exact: true });
const listed = async (user) =>
  (await ok(user.get("/packages?limit=200"))).items.sort((a, b) =>
    a.trackingNo.localeCompare(b.trackingNo),
  );
const onServer = (user, key) =>
  expect.poll(async () => (await listed(user)).map((parcel) => parcel[key]));
const ready = (page) => expect(field(page, "Hand scanner input")).toBeFocused();

/** Counts every tap from now on, a signature's strokes aside. */
async function countTaps(page) {
  await page.evaluate(() => {
    window.taps = 0;
    addEventListener(
      "pointerdown",
      ({ target }) => target.tagName !== "CANVAS" && window.taps++,
      true,
    );
  });
  return () => page.evaluate(() => window.taps);
}

async function pick(page, typed, name) {
  await expect(field(page, "Name or department")).toBeFocused();
  await page.keyboard.type(typed);
  await tap(page.getByRole("dialog"), name);
}

test("Volume: 50 parcels come in by wedge with no tap, past a duplicate and a routing barcode", async ({
  acme: { clerk },
  phone,
}) => {
  const page = await phone(clerk);
  await tap(page, "Scan many");
  await ready(page);
  const taps = await countTaps(page);
  const all = numbers(50);
  await wedge(page, [...all.slice(0, 5), all[2], ...all.slice(5, 9), "42012345", ...all.slice(9)]);

  await expect(text(page, "50 received")).toBeVisible();
  const snags = page.getByRole("alert");
  await expect(snags.filter({ hasText: /after …1009.*routing barcode/ })).toBeInViewport();
  await expect(snags.filter({ hasText: /Duplicate.*VOL-1003/ })).toBeInViewport();
  await onServer(clerk, "trackingNo").toEqual(all);
  expect(await taps()).toBe(0);
});

test("Volume: every way that a scanner types is read once, wherever the focus is", async ({
  acme: { clerk },
  phone,
}) => {
  const page = await phone(clerk, { path: RUN });
  await ready(page);
  const [scanned, supply] = [[], numbers(40)];
  async function scan(manner?) {
    scanned.push(...supply.splice(0, 2));
    await wedge(page, scanned.slice(-2), manner);
    await expect(text(page, `${scanned.length} received`, { exact: true })).toBeVisible();
  }

  for (const whole of [false, true]) {
    for (const end of ["\r", "\t", "\r\n"]) {
      await scan({ end, whole });
      await field(page, "Tracking number").click();
      await scan({ end, whole });
    }
    await tap(page, /^Turn torch/);
    await scan({ whole });
    await page.getByLabel("Carrier").focus();
    await page.getByLabel("Carrier").selectOption(whole ? "dhl" : "gls");
    await scan({ whole });
  }
  await page.getByLabel("Carrier").focus();
  await scan();
  await field(page, "Tracking number").fill("HALF-7");
  await reachForScanner(page);
  await scan();
  await expect(page.getByRole("alert")).toHaveCount(0);
  await onServer(clerk, "trackingNo").toEqual(scanned);
});

test("Volume: a run keeps the carrier, undoes a scan, and does not wait for a silent server", async ({
  acme: { clerk },
  phone,
}) => {
  const page = await phone(clerk, { path: RUN });
  await ready(page);
  let speak;
  const silence = new Promise((resolve) => (speak = resolve));
  await page.route("**/api/**", (route) => silence.then(() => route.continue()));
  await wedge(page, ["1Z7Q4W2X0358204171", "VOL-1001", "VOL-1002"]);
  await tap(page, "Undo VOL-1002");
  await expect(text(page, "2 received")).toBeVisible();
  speak();
  await onServer(clerk, "closedReason").toEqual([null, null, "mis_scan"]);
  await onServer(clerk, "carrier").toEqual(["ups", "ups", "ups"]);
  await page.unrouteAll({ behavior: "ignoreErrors" });
});

test("Volume: receiving and assigning takes one tap a parcel, besides typing the name", async ({
  acme,
  phone,
}) => {
  const people = [
    await acme.addEmployee("Zoë Müller"),
    await acme.addEmployee("Ann Reed", { department: "Legal" }),
    await acme.addEmployee("Ann Reed"),
  ];
  const page = await phone(acme.clerk, { path: RUN });
  await page.getByRole("radio", { name: "Ask each" }).click();
  const taps = await countTaps(page);
  for (const [number, typed, name] of [
    ["VOL-1001", "muller zoe", /^Zoë/],
    ["VOL-1002", "ann rede", /^Ann Reed.*Legal/],
    ["VOL-1003", "reed fin", /^Ann Reed.*Finance/],
    ["VOL-1004", "Kim Nobody", /^Keep as unknown: Kim Nobody/],
  ]) {
    await ready(page);
    await wedge(page, number);
    await pick(page, typed, name);
  }
  await onServer(acme.clerk, "recipientEmployeeId").toEqual([...people.map(({ id }) => id), null]);
  expect(await taps()).toBe(4);
  await tap(page, "Finish run");
  await page.getByRole("radio", { name: "Unknown: 1" }).click();
  await expect(button(page, /VOL-1004.*Kim Nobody/)).toBeVisible();
});

test("Volume: scans go on while the employee sheet is open, and wait their turn", async ({
  acme,
  phone,
}) => {
  const ann = await acme.addEmployee("Ann Reed");
  const page = await phone(acme.clerk, { path: RUN });
  await page.getByRole("radio", { name: "Ask each" }).click();
  const all = numbers(22);
  await wedge(page, all.slice(0, 20));
  await field(page, "Name or department").fill("ann");
  await reachForScanner(page);
  await wedge(page, all[20], { end: "\t" });
  await wedge(page, all[21], { whole: true });
  await expect(text(page, "21 more to assign")).toBeVisible();
  await expect(field(page, "Name or department")).toHaveValue("ann");
  await pick(page, "", /^Ann Reed/);
  await expect(heading(page, "Who is …1002 for?")).toBeVisible();
  await onServer(acme.clerk, "trackingNo").toEqual(all);
  await onServer(acme.clerk, "recipientEmployeeId").toEqual([ann.id, ...Array(21).fill(null)]);
});

test("Volume: 14 parcels for one person take one signature and four taps offline, and cause one mail", async ({
  acme,
  server,
  phone,
}) => {
  const { email } = await acme.addEmployee("Ann Reed", { email: `${unique("ann")}@example.com` });
  const page = await phone(acme.clerk, { path: RUN });
  await page.getByRole("radio", { name: "Keep last" }).click();
  const [first, ...rest] = numbers(14);
  await wedge(page, first);
  await pick(page, "ann", /^Ann Reed/);
  await ready(page);
  await wedge(page, rest);
  await onServer(acme.clerk, "status").toEqual(Array(14).fill("assigned"));
  const mail = async () => {
    await mailAfter(server, 6 * MINUTE);
    server.travel(-6 * MINUTE);
  };
  await mail();
  await tap(page, "Finish run");

  await page.context().setOffline(true);
  const taps = await countTaps(page);
  for (const step of [/^VOL-1014/, "Deliver", "Add all"]) await tap(page, step);
  await drawSignature(page);
  await tap(page, "Confirm delivery");
  await expect(text(page, "Offline – 14 pending")).toBeVisible();
  expect(await taps()).toBe(4);

  await page.context().setOffline(false);
  await onServer(acme.clerk, "status").toEqual(Array(14).fill("delivered"));
  for (const { id } of await listed(acme.clerk)) {
    const { events } = await ok(acme.clerk.get(`/packages/${id}`));
    expect(events[2]).toMatchObject({ signedBy: "Ann Reed", signatureUrl: expect.any(String) });
  }
  await mail();
  expect(server.mailbox.to(email).map(({ subject }) => subject)).toEqual([
    "14 parcels have arrived for you",
  ]);
});

test("Volume: a round goes desk by desk offline, and what is left is held in a scanned bin", async ({
  acme,
  phone,
}) => {
  const { clerk } = acme;
  const ann = await acme.addEmployee("Ann Reed", { desk: "10" });
  const bo = await acme.addEmployee("Bo Lund", { desk: "9" });
  const [, bin] = [await acme.addBin("1"), await acme.addBin("2")];
  const all = numbers(5);
  for (const [index, trackingNo] of all.entries()) {
    const parcel = await clerk.receive({ trackingNo });
    if (index > 0) await clerk.assign(parcel, index < 3 ? ann : bo);
  }
  const page = await phone(clerk);
  await expect(page.getByRole("radio", { name: "To deliver: 4" })).toBeVisible();
  await tap(page, "Round");
  await ready(page);
  await wedge(page, all);
  await expect(page.getByRole("alert")).toHaveText(/VOL-1001 has no recipient yet/);
  await onServer(clerk, "status").toEqual(["received", ...Array(4).fill("in_transit")]);
  await page.reload({ waitUntil: "networkidle" });
  await expect(button(page, /^Finance/)).toHaveText([/Desk 9.*Bo Lund/, /Desk 10.*Ann Reed/]);

  await page.context().setOffline(true);
  for (const step of [/Bo Lund/, "Attempted", "Confirm attempt"]) await tap(page, step);
  await ready(page);
  await wedge(page, "VOL-1002");
  await expect(heading(page, "Deliver 2 parcels")).toBeVisible();
  await drawSignature(page);
  await field(page, "Signed by").fill("Cy Colleague");
  for (const step of ["Confirm delivery", "Unload the rest", "Hold"]) await tap(page, step);
  await expect(button(page, /^Location.*A-1-1/)).toBeVisible();
  await wedge(page, binCode(bin.id));
  await tap(page, "Confirm hold");
  await expect(text(page, "The trolley is empty")).toBeVisible();

  await page.context().setOffline(false);
  await onServer(clerk, "status").toEqual(["received", "delivered", "delivered", "held", "held"]);
  const parcels = await listed(clerk);
  expect(parcels[4]).toMatchObject({ locationId: bin.id, eventCount: 5 });
  const { events } = await ok(clerk.get(`/packages/${parcels[1].id}`));
  expect(events.at(-1)).toMatchObject({ recipientName: "Ann Reed", signedBy: "Cy Colleague" });
});

test("Volume: parcels selected by tap and by scan are transferred together", async ({
  acme: { clerk },
  phone,
}) => {
  for (const trackingNo of numbers(3)) await clerk.receive({ trackingNo });
  const page = await phone(clerk);
  await tap(page, "Select");
  await page.getByRole("checkbox", { name: /VOL-1001/ }).click();
  await wedge(page, "VOL-1003");
  for (const step of ["Transfer", "Confirm transfer"]) await tap(page, step);
  await onServer(clerk, "status").toEqual([
    "transferred_mailroom",
    "received",
    "transferred_mailroom",
  ]);
});

test("Volume: a shelf check shows found, missing and misplaced, and one tap corrects the record", async ({
  acme,
  phone,
}) => {
  const { clerk } = acme;
  const [here, there] = [await acme.addBin("1"), await acme.addBin("2")];
  for (const [index, trackingNo] of numbers(3).entries()) {
    const locationId = (index < 2 ? here : there).id;
    await ok(clerk.event(await clerk.receive({ trackingNo }), "relocated", { locationId }));
  }
  const page = await phone(clerk);
  await expect(page.getByRole("radio", { name: "To assign: 3" })).toBeVisible();
  await page.waitForLoadState("networkidle");
  await page.context().setOffline(true);
  await openTab(page, "Search");
  await ready(page);
  await wedge(page, binCode(here.id));
  await expect(text(page, "2 parcels on record")).toBeVisible();
  await wedge(page, ["VOL-1001", "VOL-1003"]);
  for (const line of [/VOL-1001.*Found/, /VOL-1002.*Missing/, /VOL-1003.*A-1-2.*Misplaced/])
    await expect(button(page, line)).toBeVisible();
  await tap(page, "Correct the record");
  await expect(text(page, "2 found")).toBeVisible();
  await page.context().setOffline(false);
  await onServer(clerk, "locationId").toEqual([here.id, null, here.id]);
});

test("Volume: Search finds parcels, orders and masters, and a scan opens what it is", async ({
  acme,
  phone,
}) => {
  const { admin } = acme;
  const parcel = await admin.assign(
    await admin.receive({ trackingNo: "VOL-1001" }),
    await acme.addEmployee("Zoë Müller"),
  );
  const order = await ok(
    admin.post("/orders", { orderNo: "WEB-4471", customerName: "Mia Muller" }),
  );
  const master = await ok(admin.post("/masters", { reference: "PALLET-9" }));
  const page = await phone(admin, { path: "/search" });
  for (const [code, { id }] of [
    ["VOL-1001", parcel],
    ["WEB-4471", order],
    ["PALLET-9", master],
  ]) {
    await field(page, "Search").click();
    await wedge(page, code);
    await expect(page).toHaveURL(new RegExp(id));
    await tap(page, "Back");
  }
  await wedge(page, "NOPE-0000");
  await expect(text(page, "There is no record of NOPE-0000")).toBeVisible();

  for (const offline of [false, true]) {
    await page.context().setOffline(offline);
    await field(page, "Search").fill(offline ? "pallet" : "palle");
    await expect(button(page, /PALLET-9/)).toBeVisible();
    await field(page, "Search").fill(offline ? "muller" : "mulle");
    await expect(button(page, /^Mia Muller.*WEB-4471/)).toBeVisible();
    await expect(button(page, /VOL-1001.*Zoë/)).toBeVisible();
  }
  await page.getByRole("radio", { name: "Assigned" }).click();
  await expect(button(page, /M[uü]ller/)).toHaveText([/Zoë/]);
});
