import sharp from "sharp";
import { photo } from "../support/images";
import { ok } from "../support/staff";
import { showBarcode, takePhoto } from "./camera";
import { expect, test } from "./fixtures";
import {
  assign,
  button,
  deliver,
  drawSignature,
  field,
  openTab,
  receive,
  signIn,
  tap,
  text,
  typeNumber,
} from "./steps";

const listed = async (user) => (await ok(user.get("/packages"))).items;
const onServer = (user, { id }) => expect.poll(() => ok(user.get(`/packages/${id}`)));
const timeline = (page) => page.getByRole("list", { name: "Timeline" }).getByRole("listitem");

test("Acceptance 1: tabs follow the company's modules and the user's role", async ({
  server,
  phone,
}) => {
  const { admin, dock } = await server.company({ modules: ["internal_ops"] });
  const page = await phone();
  await signIn(page, server, admin.email);
  await expect(page.getByRole("tab")).toHaveText([/Internal Ops/, /Search/, /Settings/]);

  await openTab(page, "Settings");
  await tap(page, "Sign out");
  await signIn(page, server, (await server.company({ modules: [] })).admin.email);
  await expect(text(page, "Your company has no mobile modules enabled")).toBeVisible();
  await expect(page.getByRole("tab")).toHaveText([/Settings/]);

  await expect(text(await phone(dock), "Crossdock, which is not enabled")).toBeVisible();
});

test("Acceptance 2: a scanned label becomes a received package with one event", async ({
  acme,
  phone,
}) => {
  const page = await phone(acme.clerk);
  await expect(text(page, "No packages yet – tap Receive")).toBeVisible();
  await tap(page, "Receive");
  await showBarcode(page, "ABC-1234");
  await tap(page, "Save");
  await expect(timeline(page)).toHaveText([/Received/]);
  await tap(page, "Back");
  await expect(button(page, /ABC-1234.*Received/)).toBeVisible();
  await expect
    .poll(() => listed(acme.clerk))
    .toMatchObject([{ trackingNo: "ABC-1234", status: "received", eventCount: 1 }]);
});

test("Acceptance 3: a duplicate opens the existing package", async ({ acme, phone }) => {
  const { id } = await acme.clerk.receive({ trackingNo: "ABC-1234" });
  const page = await phone(acme.clerk);
  await tap(page, "Receive");
  await typeNumber(page, "abc-1234");
  await expect(text(page, "This number was already received.")).toBeVisible();
  await expect(page).toHaveURL(new RegExp(id));
  expect(await listed(acme.clerk)).toHaveLength(1);
});

test("Acceptance 4: damage needs a photo", async ({ acme: { clerk }, phone }) => {
  const parcel = await clerk.receive();
  const page = await phone(clerk, { path: `/packages/${parcel.id}` });
  await tap(page, "Photo & damage");
  await page.getByRole("switch", { name: "Damaged" }).click();
  await page.getByLabel("Damage type").selectOption("wet");
  await tap(page, "Save");
  await expect(page.getByRole("alert")).toHaveText(/Add at least one photo/);

  await takePhoto(page);
  await expect(button(page, "Remove new photo 1")).toBeVisible();
  const [chooser] = await Promise.all([
    page.waitForEvent("filechooser"),
    tap(page, "Choose photo"),
  ]);
  await chooser.setFiles({
    name: "dent.jpg",
    mimeType: "image/jpeg",
    buffer: await photo({ width: 2400, height: 1800 }),
  });
  await expect(button(page, "Remove new photo 2")).toBeVisible();
  await tap(page, "Save");
  await onServer(clerk, parcel).toMatchObject({ damaged: true, damageType: "wet", photoCount: 2 });
  const { photos } = await ok(clerk.get(`/packages/${parcel.id}`));
  expect(await sharp(await ok(clerk.get(photos[1].url))).metadata()).toMatchObject({
    width: 1600,
    height: 1200,
  });
});

test("Acceptance 5: delivery needs a signature and a name", async ({ acme, phone }) => {
  const parcel = await acme.clerk.assign(
    await acme.clerk.receive(),
    await acme.addEmployee("Ann Reed"),
  );
  const page = await phone(acme.clerk, { path: `/packages/${parcel.id}` });
  await expect(text(page, "Recipient")).toBeVisible();
  await tap(page, "Deliver");
  await field(page, "Signed by").fill("");
  await tap(page, "Confirm delivery");
  await expect(page.getByRole("alert")).toHaveText([/A signature is needed/, /Enter the name/]);

  await field(page, "Signed by").fill("Bo Lund");
  await drawSignature(page, 5);
  await tap(page, "Confirm delivery");
  await expect(page.getByRole("alert")).toHaveText([/A signature is needed/]);
  await drawSignature(page);
  await tap(page, "Confirm delivery");
  await expect(timeline(page).last()).toHaveText(/Delivered.*To Ann Reed.*Signed by Bo Lund/);
  await onServer(acme.clerk, parcel).toMatchObject({
    status: "delivered",
    events: [{}, {}, { signedBy: "Bo Lund", signatureUrl: expect.stringContaining("/api/media/") }],
  });
});

test("Acceptance 12: without the camera, manual entry carries the flow on", async ({
  acme,
  phone,
}) => {
  const page = await phone(acme.clerk, { camera: false });
  await tap(page, "Receive");
  await expect(text(page, "Camera access is off")).toBeVisible();
  await expect(button(page, "Open settings")).toBeVisible();
  await typeNumber(page, "PO#1");
  await expect(page.getByRole("alert")).toHaveText(/only letters, digits and hyphens/);
  await expect(field(page, "Tracking number")).toHaveValue("PO#1");
  await typeNumber(page, "ABC-1234");
  await tap(page, "Save");
  await expect.poll(() => listed(acme.clerk)).toHaveLength(1);
});

test("a routing barcode gets a hint, and the main one picks the carrier", async ({
  acme,
  phone,
}) => {
  const page = await phone(acme.clerk);
  await tap(page, "Receive");
  await showBarcode(page, "42012345");
  await expect(page.getByRole("alert")).toHaveText(/routing barcode/);
  await showBarcode(page, "1Z7Q4W2X0358204171");
  await expect(page.getByLabel("Carrier")).toHaveValue("ups");
  await field(page, "Weight in kg").fill("heavy");
  await tap(page, "Save");
  await expect(page.getByRole("alert")).toHaveText(/Enter a weight/);
  await tap(page, "Back");
  await tap(page, "Keep editing");
  await field(page, "Weight in kg").fill("2,5");
  await button(page, "Save").dblclick();
  await expect
    .poll(() => listed(acme.clerk))
    .toMatchObject([{ carrier: "ups", weightKg: 2.5, eventCount: 1 }]);
});

test("a doubted number can be overruled, and a closed one used again", async ({ acme, phone }) => {
  const page = await phone(acme.clerk);
  for (const next of ["Save", "New parcel, same number"]) {
    await tap(page, "Receive");
    await typeNumber(page, "1Z7Q4W2X0358204172");
    await tap(page, "Use it anyway");
    await tap(page, next);
    if (next !== "Save") break;
    await tap(page, "Close");
    await page.getByLabel("Reason").selectOption("lost");
    await tap(page, "Close parcel");
    await tap(page, "Back");
  }
  await tap(page, "Save");
  await expect
    .poll(() => listed(acme.clerk))
    .toMatchObject([{ closedReason: null }, { closedReason: "lost" }]);
});

test("every other step of the mailroom is recorded", async ({ acme, phone }) => {
  await Promise.all([acme.addEmployee("Ann Reed"), acme.addBin("1"), acme.addBin("2")]);
  const page = await phone(acme.admin);
  await receive(page, "ROUND-0001");
  await assign(page, "Ann Reed");
  for (const step of ["Status event", "Save event", "Hold", /^Location/]) await tap(page, step);
  await tap(page.getByRole("dialog"), /A-1-2/);
  for (const step of [
    "Confirm hold",
    "Desk pickup",
    "Confirm pickup",
    "Transfer",
    "Confirm transfer",
    "Receive here",
    "Edit",
  ])
    await tap(page, step);
  await field(page, "Pieces").fill("3");
  await tap(page, "Save");
  await assign(page, "Ann Reed");
  await deliver(page);
  await tap(page, "Reopen");
  await field(page, "Reason").fill("Wrong desk");
  await tap(page, "Reopen parcel");
  await expect(timeline(page)).toHaveText([
    /Received/,
    /Assigned/,
    /In transit/,
    /Held for pickup.*A-1-2/,
    /Collected from desk/,
    /Transferred/,
    /Received/,
    /3 pieces/,
    /Assigned/,
    /Delivered/,
    /Reopened.*Wrong desk/,
  ]);
});

test("an admin keeps employees and locations from Settings", async ({ acme: { admin }, phone }) => {
  const page = await phone(admin, { path: "/settings" });
  for (const step of ["Employees", "Add employee", "Save"]) await tap(page, step);
  await expect(page.getByRole("alert")).toHaveText("Enter a name.");
  await field(page, "Name").fill("Ann Reed");
  for (const step of ["Save", "Edit Ann Reed"]) await tap(page, step);
  await field(page, "Desk").fill("4.01");
  await tap(page, "Save");
  await expect(text(page, "Desk 4.01")).toBeVisible();
  for (const step of ["Delete Ann Reed", "Delete"]) await tap(page, step);
  await expect(text(page, "No employees yet")).toBeVisible();

  for (const step of ["Back", "Storage locations", "Add location"]) await tap(page, step);
  for (const name of ["Zone", "Shelf", "Bin"]) await field(page, name).fill("7");
  await tap(page, "Save");
  await expect(button(page, "Edit 7-7-7")).toBeVisible();
});

test("sign-in says when the server cannot be reached, and can be tried again", async ({
  acme,
  server,
  phone,
}) => {
  const page = await phone();
  await page.route("**/api/**", (route) => route.abort());
  await tap(page, "Sign in");
  await expect(page.getByRole("alert")).toHaveText(/cannot be reached/);
  await page.unrouteAll();
  await signIn(page, server, acme.clerk.email);
});

test("an event stays in the timeline between its sync and the history refetch", async ({
  acme,
  phone,
}) => {
  const parcel = await acme.clerk.receive();
  await acme.addEmployee("Ann Reed");
  const page = await phone(acme.clerk, { path: `/packages/${parcel.id}` });
  await expect(timeline(page)).toHaveText([/Received/]);
  const historyUrl = `**/api/packages/${parcel.id}`;
  await page.route(historyUrl, () => undefined);

  await Promise.all([page.waitForRequest(historyUrl), assign(page, "Ann Reed")]);
  await expect(page.getByText("Pending", { exact: true })).toHaveCount(0);
  await expect(timeline(page)).toHaveText([/Received/, /Assigned/]);
});
