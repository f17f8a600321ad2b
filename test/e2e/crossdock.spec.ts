import { ADDRESS, dockAt, dockHand, setGs1Prefix } from "../support/dock";
import { pdfBarcodes, pdfPicture, pdfText } from "../support/pdf";
import { ok } from "../support/staff";
import { holdUp, showBarcode } from "./camera";
import { expect, test } from "./fixtures";
import { watchPrinter } from "./printer";
import { button, field, tap, text, typeNumber } from "./steps";

const at = ({ id }) => ({ path: `/dock/masters/${id}` });
const tally = (page, name) => page.getByRole("group", { name });
const alert = (page, words) => page.getByRole("alert").filter({ hasText: words });
const choose = (page, name, label) => page.getByRole("combobox", { name }).selectOption({ label });

test("Acceptance 10: a closed master ships with its children, and its label goes to the print dialog", async ({
  acme,
  phone,
}) => {
  const dan = dockHand(acme.dock);
  await dan.receive({ trackingNo: "CTN-0001", weightKg: 12.5 });
  const page = await phone(dan);
  const printed = await watchPrinter(page);
  await tap(page, "New master");
  await field(page, "Reference").fill("pal-10");
  await tap(page, "Create");

  await showBarcode(page, "CTN-0001");
  await expect(tally(page, "1 carton, 12.5 kg")).toBeVisible();
  await showBarcode(page, "1Z7Q4W2X0358204171");
  await expect(text(page, "1Z7Q4W2X0358204171 received and added")).toBeVisible();
  await holdUp(page);
  await tap(page, "Close master");
  await expect(page.getByRole("dialog")).toContainText("2 cartonsOver 12.5 kg");
  await tap(page, "Confirm close");

  await tap(page, "Ship next");
  await tap(page, "Ship and print label");
  await expect(alert(page, "Choose a carrier.")).toBeVisible();
  await choose(page, "Carrier", "DPD");
  await field(page, "Destination").fill(ADDRESS);
  await tap(page, "Ship and print label");
  await expect.poll(() => printed.length).toBe(1);
  expect((await pdfBarcodes(printed[0])).at(-1).text).toBe("PAL-10");
  expect((await ok(dan.get("/packages"))).items.map(({ status }) => status)).toEqual([
    "shipped",
    "shipped",
  ]);

  await tap(page, "Print label");
  await expect.poll(() => printed[1]?.equals(printed[0])).toBe(true);
  await tap(page, "Print manifest");
  await expect.poll(() => printed.length).toBe(3);
  expect(await pdfText(printed[2])).toContain("CTN-0001");
});

test("Acceptance 11: a closed master turns a new carton away, until it is reopened", async ({
  acme,
  phone,
}) => {
  const dan = dockHand(acme.dock);
  const master = await dan.loadAndClose(["CTN-0001"], { reference: "PAL-11" });
  const page = await phone(dan, at(master));
  await typeNumber(page, "CTN-0002");
  await expect(alert(page, "Master PAL-11 is closed")).toBeVisible();
  expect((await dan.read(master)).childCount).toBe(1);

  await tap(page, "Reopen");
  await expect(button(page, "Close master")).toBeVisible();
  await typeNumber(page, "CTN-0002");
  await expect(tally(page, "2 cartons")).toBeVisible();
});

test("60 cartons go on by hand scanner with no tap, and wrong ones are not lost among them", async ({
  acme,
  phone,
}) => {
  const dan = dockHand(acme.dock);
  await dan.load(["TAKEN-01"]);
  const master = await dan.load([]);
  const page = await phone(dan, { ...at(master), camera: false });
  await expect(tally(page, "0 cartons")).toBeVisible();
  const numbers = Array.from({ length: 60 }, (_, i) => `CTN-${1000 + i}`);
  numbers.splice(30, 0, "TAKEN-01", "CTN-1003", master.reference);
  await page.keyboard.type(numbers.map((number) => `${number}\n`).join(""));
  await expect(tally(page, "60 cartons")).toBeVisible({ timeout: 60_000 });
  await expect(alert(page, "TAKEN-01")).toBeVisible();

  await tap(page, "Remove CTN-1059");
  await tap(page, "Remove");
  await expect(tally(page, "59 cartons")).toBeVisible();
  for (const target of await page.getByRole("button").all())
    expect((await target.boundingBox()).height, await target.innerText()).toBeGreaterThanOrEqual(
      56,
    );
});

test("a closed parcel's number, and a carton that was left behind, can go on all the same", async ({
  acme,
  phone,
}) => {
  const dan = dockHand(acme.dock);
  await ok(
    dan.event(await dan.receive({ trackingNo: "OLD-0001" }), "closed", { closedReason: "lost" }),
  );
  await dan.ship(["LEFT-0001"]);
  const page = await phone(dan, at(await dan.load([])));
  await typeNumber(page, "OLD-0001");
  await tap(page, "New carton, same number");
  await expect(tally(page, "1 carton")).toBeVisible();
  await typeNumber(page, "LEFT-0001");
  await tap(page, "It is here, add it");
  await expect(tally(page, "2 cartons")).toBeVisible();
});

test("the printed label opens the master at the next site, where short and extra cartons are recorded", async ({
  acme,
  phone,
  server,
}) => {
  await setGs1Prefix(server, acme, "5012345");
  const [dan, lee] = [dockHand(acme.dock), await dockAt(acme, "Leeds")];
  const master = await dan.loadAndClose(["CTN-0001", "CTN-0002"]);
  const origin = await phone(dan, at(master));
  const printed = await watchPrinter(origin);
  await tap(origin, "Ship next");
  await choose(origin, "Carrier", "In-house");
  await choose(origin, "Going to", "Leeds");
  await tap(origin, "Ship and print label");
  await expect.poll(() => printed.length).toBe(1);

  const page = await phone(lee);
  await expect(page.getByRole("radio", { name: "Coming here: 1" })).toBeChecked();
  await tap(page, "Scan master");
  await holdUp(page, await pdfPicture(printed[0], { dpi: 115 }));
  await expect(tally(page, "0 of 2, 2 to go")).toBeVisible();
  await expect(text(page, "That is the master's label")).toBeVisible();
  await holdUp(page);
  await typeNumber(page, "CTN-0001");
  await typeNumber(page, "STRAY-01");
  await expect(tally(page, "1 of 2, and 1 extra, 1 to go")).toBeVisible();
  await tap(page, "Finish short");
  await tap(page, "Record short");
  await expect(button(page, /CTN-0002.*Short/)).toBeVisible();
  expect(await dan.read(master)).toMatchObject({ shortCount: 1, extraCount: 1 });
});

test("a pallet that was addressed elsewhere can be found by its SSCC and accepted whole", async ({
  acme,
  phone,
  server,
}) => {
  await setGs1Prefix(server, acme, "5012345");
  const { sscc } = await dockHand(acme.dock).ship(["CTN-0001", "CTN-0002"]);
  const page = await phone(await dockAt(acme, "Leeds"));
  await tap(page, "Scan master");
  await typeNumber(page, "CTN-0001", "Reference or SSCC");
  await expect(alert(page, "No master has that label")).toBeVisible();
  await typeNumber(page, `(00) ${sscc}`, "Reference or SSCC");
  await expect(text(page, "This master is addressed to Northgate Depot")).toBeVisible();
  await tap(page, "Accept whole");
  await tap(page, "Accept");
  await expect(button(page, /CTN-0002.*Arrived/)).toBeVisible();
  await tap(page, "Back");
  await expect(page.getByRole("radio", { name: "To consolidate: 2" })).toBeVisible();
});

test("offline, consolidating and labels are blocked with a message, and what was typed stays", async ({
  acme,
  phone,
}) => {
  const dan = dockHand(acme.dock);
  const master = await dan.load(["CTN-0001"]);
  const page = await phone(dan, { ...at(master), camera: false });
  await expect(button(page, "Remove CTN-0001")).toBeVisible();
  await page.context().setOffline(true);
  await typeNumber(page, "CTN-0002");
  await expect(alert(page, "Consolidating needs a connection")).toBeVisible();

  await page.context().setOffline(false);
  for (const step of ["Close master", "Confirm close", "Ship next"]) await tap(page, step);
  await page.context().setOffline(true);
  await choose(page, "Carrier", "DPD");
  await field(page, "Destination").fill(ADDRESS);
  await tap(page, "Ship and print label");
  await expect(alert(page, "Making a label needs a connection")).toBeVisible();
  await expect(field(page, "Destination")).toHaveValue(ADDRESS);
  expect(await dan.read(master)).toMatchObject({ status: "closed", childCount: 1 });
});

test("choosing a recent address fills in the destination and the carrier", async ({
  acme,
  phone,
}) => {
  const dockWorker = dockHand(acme.dock);
  await dockWorker.ship(["CTN-0001"], { nextCarrier: "Humber Haulage" });
  const master = await dockWorker.loadAndClose(["CTN-0002"]);
  const page = await phone(dockWorker, at(master));
  await tap(page, "Ship next");
  await tap(page, /^Northgate Depot/);
  await expect(field(page, "Destination")).toHaveValue(ADDRESS);
  await expect(field(page, "Carrier's name")).toHaveValue("Humber Haulage");
});

test("shipping is refused when a colleague has already shipped the master elsewhere", async ({
  acme,
  phone,
}) => {
  const dockWorker = dockHand(acme.dock);
  const master = await dockWorker.loadAndClose(["CTN-0001"]);
  const page = await phone(dockWorker, at(master));
  await tap(page, "Ship next");
  await page.getByLabel("Carrier").selectOption("dhl");
  await field(page, "Destination").fill(ADDRESS);

  await ok(dockWorker.label(master, { destination: "York" }));
  await tap(page, "Ship and print label");
  await expect(alert(page, "has already shipped")).toBeVisible();
});

test("a carton is added to an open master from its own screen", async ({ acme, phone }) => {
  const dockWorker = dockHand(acme.dock);
  const master = await dockWorker.load([], { reference: "PALLET-9" });
  const carton = await dockWorker.receive();
  const page = await phone(dockWorker, { path: `/packages/${carton.id}` });
  await tap(page, "Add to master");
  await tap(page.getByRole("dialog"), /^PALLET-9/);
  await expect(button(page, /^Master shipment.*PALLET-9/)).toBeVisible();
  expect(await dockWorker.carton(carton)).toMatchObject({
    status: "consolidated",
    masterId: master.id,
  });
});
