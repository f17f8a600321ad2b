import { randomUUID } from "node:crypto";
import { binCode } from "@handtrail/domain";
import { otherPin } from "../support/counter";
import { dockAt, dockHand } from "../support/dock";
import { photo } from "../support/images";
import { ok } from "../support/staff";
import { expectAccessible } from "./axe";
import { test } from "./counterFixtures";
import { expect } from "./fixtures";
import { watchPrinter } from "./printer";
import { button, drawSignature, field, openTab, tap, text, typeNumber } from "./steps";
import { wedge } from "./wedge";

const EMPLOYEE_NAME = "Ann Reed";
const CUSTOMER_NAME = "Maya Chen";
const TRACKING_NO = "1Z7Q4W2X0358204171";
const ORDER_NO = "WEB-4471";
const MASTER_REFERENCE = "PALLET-9";

/** Waits until `visibleText` identifies the current screen, then runs axe on it. */
async function auditScreen(page, visibleText) {
  await expect(text(page, visibleText)).toBeVisible();
  await expectAccessible(page, String(visibleText));
}

/** Opens a dialog or sheet with `openButton`, audits it, and closes it. */
async function auditOverlay(page, openButton, visibleText) {
  await tap(page, openButton);
  await auditScreen(page, visibleText);
  await button(page.getByRole("dialog"), /^(Cancel|Close|Keep editing|Check)$/)
    .first()
    .click();
  await expect(page.getByRole("dialog")).toBeHidden();
}

async function createAssignedParcel(company) {
  const parcel = await company.clerk.receive({ trackingNo: TRACKING_NO });
  return company.clerk.assign(parcel, await company.addEmployee(EMPLOYEE_NAME));
}

test("Accessibility: sign-in and the hosted pages", async ({ acme, phone }) => {
  const page = await phone();
  await auditScreen(page, "Sign in with your company account");
  const [popup] = await Promise.all([page.waitForEvent("popup"), tap(page, "Sign in")]);
  await auditScreen(popup, "Email or phone");
  await popup.getByLabel("Email or phone").fill(acme.clerk.email);
  await tap(popup, "Send code");
  await auditScreen(popup, "Enter your code");
  await popup.getByLabel("Six-digit code").fill("1");
  await tap(popup, "Sign in");
  await expect(popup.getByRole("alert")).toBeVisible();
  await auditScreen(popup, "Enter your code");
  await popup.goto("/api/auth/signin");
  await auditScreen(popup, "Cannot sign in");
  await popup.close();
  await auditScreen(page, "Try again");
});

test("Accessibility: the page for an unknown link", async ({ phone }) => {
  await auditScreen(await phone(undefined, { path: "/no-such-route" }), "No such page");
});

test("Accessibility: the customer's pickup page", async ({ counter, phone }) => {
  const { link, token } = await counter.notified();
  const page = await phone(undefined, { path: link });
  await auditScreen(page, "Collect from");
  await page.goto(link.replace(token, "invalid"));
  await auditScreen(page, "This link is no longer valid");
});

test("Accessibility: the tabs of an empty company", async ({ acme, phone }) => {
  const page = await phone(acme.admin);
  await auditScreen(page, "No packages yet");
  await openTab(page, "Click & Collect");
  await auditScreen(page, "No orders to shelve");
  await openTab(page, "Crossdock");
  await auditScreen(page, "Or tap New master");
  await openTab(page, "Search");
  await auditScreen(page, "Nothing to search yet");
  await openTab(page, "Settings");
  await auditScreen(page, "Storage locations");
});

test("Accessibility: loading, failed and offline states", async ({ acme, phone }) => {
  const page = await phone(acme.clerk, { path: `/packages/${randomUUID()}` });
  await auditScreen(page, "Not available");
  await page.route("**/api/packages/*", () => undefined);
  await page.reload();
  await expect(page.getByRole("progressbar", { name: "Loading" })).toBeVisible();
  await auditScreen(page, /^Package$/);
  await page.route("**/api/**", (route) => route.abort());
  await page.reload();
  await auditScreen(page, "Could not load");
});

test("Accessibility: receiving a parcel without the camera", async ({ acme, phone }) => {
  await acme.addEmployee(EMPLOYEE_NAME);
  const page = await phone(acme.clerk, { camera: false });
  await tap(page, "Receive");
  await typeNumber(page, "42012345");
  await auditScreen(page, "routing barcode");
  await typeNumber(page, TRACKING_NO);
  await field(page, "Weight in kg").fill("heavy");
  await tap(page, "Save");
  await expect(page.getByRole("alert")).toBeVisible();
  await auditScreen(page, "Pieces");
  await auditOverlay(page, "Back", "Leave without saving?");
  await field(page, "Weight in kg").fill("2.5");
  await tap(page, "Save");
  await auditOverlay(page, "Assign", "Assign employee");
});

test("Accessibility: a parcel's dialogs and confirmation steps", async ({ acme, phone }) => {
  await acme.addBin("1");
  const parcel = await createAssignedParcel(acme);
  const page = await phone(acme.clerk, { path: `/packages/${parcel.id}` });
  await auditScreen(page, "Recipient");
  await auditOverlay(page, "Edit", "Edit details");
  await auditOverlay(page, "Close", "Close this parcel");
  for (const [action, visibleText] of [
    ["Status event", "Save event"],
    ["Desk pickup", "Confirm pickup"],
    ["Transfer", "Confirm transfer"],
  ]) {
    await tap(page, action);
    await auditScreen(page, visibleText);
    await tap(page, "Back");
  }
  await tap(page, "Hold");
  await auditScreen(page, "Confirm hold");
  await auditOverlay(page, /^Location/, "Choose a location");
});

test("Accessibility: photos and damage", async ({ acme, phone }) => {
  const parcel = await createAssignedParcel(acme);
  const page = await phone(acme.clerk, { path: `/packages/${parcel.id}` });
  await tap(page, "Photo & damage");
  const [fileChooser] = await Promise.all([
    page.waitForEvent("filechooser"),
    tap(page, "Choose photo"),
  ]);
  await fileChooser.setFiles({ name: "damage.jpg", mimeType: "image/jpeg", buffer: await photo() });
  await page.getByRole("switch", { name: "Damaged" }).click();
  await auditScreen(page, "1 of 5");
  await tap(page, "Save");
  await auditOverlay(page, /^Photo 1/, "Photo 1");
});

test("Accessibility: delivering and reopening a parcel", async ({ acme, phone }) => {
  const parcel = await createAssignedParcel(acme);
  await acme.clerk.assign(await acme.clerk.receive(), { id: parcel.recipientEmployeeId });
  const page = await phone(acme.admin, { path: `/packages/${parcel.id}` });
  await expect(text(page, "Recipient")).toBeVisible();
  await tap(page, "Deliver");
  await tap(page, "Confirm delivery");
  await auditScreen(page, "A signature is needed");
  await drawSignature(page);
  await tap(page, "Confirm delivery");
  await auditScreen(page, /^Reopen$/);
  await auditOverlay(page, "Reopen", "Reopen this parcel");
});

test("Accessibility: collecting from a desk", async ({ acme, phone }) => {
  const page = await phone(acme.clerk);
  await tap(page, "Desk pickup");
  await auditScreen(page, "From the desk of");
  await auditOverlay(page, /^From the desk of/, "No employees yet");
});

test("Accessibility: a receiving run", async ({ acme, phone }) => {
  const page = await phone(acme.clerk);
  await tap(page, "Scan many");
  await auditScreen(page, "Scan the first parcel");
  await wedge(page, ["VOL-1001", "VOL-1001", "42012345", TRACKING_NO]);
  await auditScreen(page, "2 received");
  await auditOverlay(page, "Finish run", "Finish anyway");
});

test("Accessibility: a round", async ({ acme, phone }) => {
  await createAssignedParcel(acme);
  const page = await phone(acme.clerk);
  await auditScreen(page, EMPLOYEE_NAME);
  await tap(page, "Round");
  await auditScreen(page, "The trolley is empty");
  await wedge(page, ["NOPE-0000", TRACKING_NO]);
  await auditScreen(page, "is on the trolley");
  await tap(page, "Set off");
  await auditScreen(page, "Unload the rest");
  await tap(page, "Unload the rest");
  await auditScreen(page, "1 selected");
  await tap(page, "Attempted");
  await auditScreen(page, "Confirm attempt");
});

test("Accessibility: search and a shelf check", async ({ acme, phone }) => {
  const bin = await acme.addBin("1");
  await createAssignedParcel(acme);
  await ok(acme.clerk.event(await acme.clerk.receive(), "relocated", { locationId: bin.id }));
  const page = await phone(acme.clerk, { path: "/search" });
  await auditScreen(page, EMPLOYEE_NAME);
  await tap(page, "Scan");
  await auditScreen(page, "Scan to open");
  await wedge(page, binCode(bin.id));
  await auditScreen(page, "1 parcel on record");
  await wedge(page, TRACKING_NO);
  await auditScreen(page, "Correct the record");
});

test("Accessibility: unsent work", async ({ acme, phone }) => {
  const page = await phone(acme.clerk);
  await tap(page, "Scan many");
  await page.route("**/api/**", (route) => route.abort());
  await typeNumber(page, TRACKING_NO);
  await auditScreen(page, "Offline – 1 pending");
  await tap(page, "Finish run");
  await openTab(page, "Settings");
  await auditOverlay(page, "Sign out", "Sign out with work waiting?");
  await tap(page, /^Sync\s*1 pending/);
  await auditScreen(page, "Last sync");
});

test("Accessibility: a sync conflict", async ({ acme, phone }) => {
  const parcel = await createAssignedParcel(acme);
  const page = await phone(acme.clerk, { path: `/packages/${parcel.id}` });
  await expect(text(page, "Recipient")).toBeVisible();
  await page.context().setOffline(true);
  await ok(acme.admin.event(parcel, "attempted"));
  for (const label of ["Status event", "Save event"]) await tap(page, label);
  await expect(text(page, "Offline – 1 pending")).toBeVisible();
  await page.context().setOffline(false);
  await tap(page, "Back");
  await tap(page, "Review");
  await auditScreen(page, "Last sync");
  await tap(page, new RegExp(TRACKING_NO));
  await auditScreen(page, "What you did");
});

test("Accessibility: the admin's employee list", async ({ acme, phone }) => {
  await acme.addEmployee(EMPLOYEE_NAME);
  const page = await phone(acme.admin, { path: "/manage/employees" });
  await auditScreen(page, EMPLOYEE_NAME);
  await auditOverlay(page, `Edit ${EMPLOYEE_NAME}`, "Edit employee");
  await auditOverlay(page, `Delete ${EMPLOYEE_NAME}`, "Cancel");
});

test("Accessibility: the admin's location list", async ({ acme, phone }) => {
  await acme.addBin("1", { chilled: true });
  const page = await phone(acme.admin, { path: "/manage/locations" });
  await auditScreen(page, "Chilled");
  await auditOverlay(page, "Add location", "Zone");
});

test("Accessibility: receiving and shelving an order", async ({ acme, phone }) => {
  await acme.addBin("1");
  await acme.addBin("2");
  const page = await phone(acme.associate);
  await tap(page, "Receive");
  await auditScreen(page, "Receive order");
  await typeNumber(page, ORDER_NO, "Order number");
  await field(page, "Customer name").fill(CUSTOMER_NAME);
  await auditScreen(page, "Parcel label");
  await tap(page, "Save");
  await tap(page, "Add parcel");
  await auditScreen(page, "It has no label");
  await tap(page, "It has no label");
  await auditScreen(page, "Remove parcel");
  await tap(page, "Shelve");
  await auditScreen(page, "All locations");
  await tap(page, /^Shelve in/);
  await tap(page, "Relocate");
  await auditScreen(page, "Move to");
});

test("Accessibility: an order's dialogs", async ({ acme, counter, phone }) => {
  const order = await counter.receive({ orderNo: ORDER_NO, customerName: CUSTOMER_NAME });
  await counter.event(order, "parcel_added");
  const page = await phone(acme.associate);
  await auditScreen(page, CUSTOMER_NAME);
  await auditOverlay(page, "Find an order", "Find an order");
  await tap(page, new RegExp(CUSTOMER_NAME));
  await auditOverlay(page, "Edit customer", "Customer name");
  await auditOverlay(page, "Remove parcel", "Remove a parcel");
  await auditOverlay(page, "Return", "Return this order");
});

test("Accessibility: notifying a customer", async ({ counter, gateway, openOrder }) => {
  const page = await openOrder(await counter.shelved({ customerName: CUSTOMER_NAME }));
  await tap(page, "Notify");
  await auditScreen(page, "Preview");
  gateway.answerWith = 400;
  await tap(page, "Send");
  await auditScreen(page, "Failed");
});

test("Accessibility: customer pickup", async ({ acme, counter, phone }) => {
  const { pin } = await counter.notified({ orderNo: ORDER_NO, customerName: CUSTOMER_NAME });
  await counter.notified({ customerName: "Tom Okafor" });
  const page = await phone(acme.associate);
  await tap(page, "Pickup");
  await auditScreen(page, "Enter a PIN");
  await tap(page, "Enter a PIN");
  await auditScreen(page, "Whose order?");
  await tap(page.getByRole("dialog"), new RegExp(CUSTOMER_NAME));
  await field(page, "PIN").fill(otherPin(pin));
  await auditScreen(page, /PIN. 4 attempts left/);
  await field(page, "PIN").fill(pin);
  await auditScreen(page, "The code matches");
});

test("Accessibility: consolidating a master", async ({ acme, phone }) => {
  const page = await phone(acme.dock);
  await tap(page, "New master");
  await auditScreen(page, "Reference");
  await typeNumber(page, MASTER_REFERENCE, "Reference");
  await auditScreen(page, "No cartons yet");
  await wedge(page, TRACKING_NO);
  await auditScreen(page, "received and added");
  await wedge(page, TRACKING_NO);
  await auditScreen(page, "already on this master");
  await wedge(page, "42012345");
  await auditScreen(page, "routing barcode");
  await auditOverlay(page, `Remove ${TRACKING_NO}`, "Take it off the pallet too");
  await auditOverlay(page, "Close master", "Check the count");
});

test("Accessibility: adding a carton to a master", async ({ acme, phone }) => {
  const dockWorker = dockHand(acme.dock);
  await dockWorker.load([], { reference: MASTER_REFERENCE });
  const carton = await dockWorker.receive({ trackingNo: TRACKING_NO });
  const page = await phone(dockWorker, { path: `/packages/${carton.id}` });
  await auditOverlay(page, "Add to master", "Choose a master");
});

test("Accessibility: shipping a master", async ({ acme, phone }) => {
  const dockWorker = dockHand(acme.dock);
  await dockWorker.ship(["CTN-0001"]);
  await dockWorker.loadAndClose([TRACKING_NO], { reference: MASTER_REFERENCE });
  const page = await phone(dockWorker);
  await watchPrinter(page);
  await auditScreen(page, MASTER_REFERENCE);
  await tap(page, new RegExp(MASTER_REFERENCE));
  await auditScreen(page, "ready to ship");
  await tap(page, "Ship next");
  await auditScreen(page, "Recent addresses");
  await tap(page, /^Northgate Depot/);
  await tap(page, "Ship and print label");
  await auditScreen(page, "Shipped from");
});

test("Accessibility: receiving a master", async ({ acme, phone }) => {
  const receiver = await dockAt(acme, "Leeds depot");
  await dockHand(acme.dock).ship([TRACKING_NO, "CTN-0002"], {
    reference: MASTER_REFERENCE,
    destination: undefined,
    destinationSiteId: receiver.siteId,
  });
  const page = await phone(receiver);
  await tap(page, "Scan master");
  await auditScreen(page, "Scan a master");
  await wedge(page, MASTER_REFERENCE);
  await auditScreen(page, "Accept whole");
  await auditOverlay(page, "Finish short", "Record short");
});
