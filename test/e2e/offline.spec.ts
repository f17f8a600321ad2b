import { ok } from "../support/staff";
import { expectAccessible } from "./axe";
import { takePhoto } from "./camera";
import { expect, test } from "./fixtures";
import {
  assign,
  button,
  deliver,
  field,
  openTab,
  receive,
  signIn,
  tap,
  text,
  typeNumber,
} from "./steps";
import { goOffline, openSyncScreen, listPackages } from "./syncSteps";

async function receivePackages(page, ...numbers) {
  for (const number of numbers) {
    await receive(page, number);
    await tap(page, "Back");
  }
}

async function reloadWithoutApi(page) {
  await goOffline(page, () => page.route("**/api/**", (route) => route.abort()));
  await page.reload();
  await expect(text(page, "Offline – 0 pending")).toBeVisible();
}

test("Acceptance 6: three packages received offline are pending, and sync on reconnecting", async ({
  acme: { clerk },
  phone,
}) => {
  const page = await phone(clerk);
  await goOffline(page);
  await receivePackages(page, "OFF-0001", "OFF-0002", "OFF-0003");
  await expect(text(page, "Offline – 3 pending")).toBeVisible();
  await expect(button(page, /OFF-000.*Pending/)).toHaveCount(3);
  await openSyncScreen(page);
  await expect(page.getByText("Waiting", { exact: true })).toHaveCount(3);
  await expectAccessible(page, "Sync");
  expect(await listPackages(clerk)).toEqual([]);

  await page.context().setOffline(false);
  await expect(page.getByRole("radio", { name: "Pending 0" })).toBeVisible();
  await expect(text(page, "Offline –")).toBeHidden();
  expect(await listPackages(clerk)).toMatchObject(
    Array(3).fill({ status: "received", eventCount: 1 }),
  );
});

test("after a reload with the API unreachable, search and duplicate detection use the working set", async ({
  acme,
  phone,
}) => {
  await acme.clerk.receive({ trackingNo: "OLD-0001" });
  const page = await phone(acme.clerk);
  await reloadWithoutApi(page);

  await openTab(page, "Search");
  await field(page, "Search").fill("0001");
  await expect(button(page, /OLD-0001/)).toBeVisible();
  await openTab(page, "Internal Ops");
  await tap(page, "Receive");
  await typeNumber(page, "OLD-0001");
  await expect(text(page, "This number was already received.")).toBeVisible();
});

test("after a reload with the API unreachable, a parcel can be received and delivered", async ({
  acme,
  phone,
}) => {
  await acme.addEmployee("Ann Reed");
  const page = await phone(acme.clerk);
  await reloadWithoutApi(page);

  await receive(page, "NEW-0002");
  await assign(page, "Ann");
  await tap(page, "Photo & damage");
  await takePhoto(page);
  await expect(text(page, "Photos · 1 of 5")).toBeVisible();
  await tap(page, "Save");
  await deliver(page);
  await page.goto("/sync");
  await expect(text(page, "Offline – 4 pending")).toBeVisible();
  await expect(text(page, "1 photo to upload")).toBeVisible();
  await expect(text(page, "Signature to upload")).toBeVisible();

  await page.unrouteAll();
  await button(page, "Sync now").last().click();
  await expect(text(page, "Everything is sent")).toBeVisible();
  expect((await listPackages(acme.clerk))[0]).toMatchObject({
    status: "delivered",
    photoCount: 1,
    eventCount: 4,
  });
});

test("a captive portal that answers 401 counts as offline", async ({ acme, phone }) => {
  const page = await phone(acme.clerk);
  await goOffline(page, () =>
    page.route("**/api/**", (route) =>
      route.fulfill({ status: 401, body: "<h1>Guest Wi-Fi</h1>" }),
    ),
  );
  await receivePackages(page, "WIFI-0001");
  await expect(text(page, "Offline – 1 pending")).toBeVisible();
});

test("a 401 keeps the outbox, which syncs after the next sign-in", async ({
  acme: { clerk, admin },
  phone,
  server,
}) => {
  const page = await phone(clerk);
  await goOffline(page);
  await receivePackages(page, "LAPSE-0001");
  await clerk.post("/auth/signout");
  await page.context().setOffline(false);
  await expect(text(page, "Your session has ended")).toBeVisible();
  await expect(text(page, "Work is waiting on this phone: 1 change by Cleo Clerk")).toBeVisible();
  await signIn(page, server, clerk.email);
  await expect.poll(() => listPackages(admin)).toHaveLength(1);
});

test("another user's outbox is sent only when an admin hands it in", async ({
  acme: { clerk, admin },
  phone,
  server,
}) => {
  const page = await phone(clerk);
  await goOffline(page);
  await receivePackages(page, "FIRST-0001");
  await openTab(page, "Settings");
  await tap(page, "Sign out");
  await expect(text(page, "1 change is not sent yet")).toBeVisible();
  await tap(page.getByRole("dialog"), "Sign out");
  await page.context().setOffline(false);

  await signIn(page, server, admin.email);
  await openTab(page, "Internal Ops");
  await receivePackages(page, "SECOND-0002");
  await expect.poll(() => listPackages(admin)).toMatchObject([{ trackingNo: "SECOND-0002" }]);
  await expect(button(page, /FIRST-0001/)).toBeHidden();

  async function confirmHandIn() {
    await tap(page, "Hand in");
    await tap(page.getByRole("dialog"), "Hand in");
  }
  await openSyncScreen(page);
  await confirmHandIn();
  await expect(text(page, "Cleo Clerk is still active")).toBeVisible();
  await server.context.db.rows("UPDATE users SET active = false WHERE id = $1", [clerk.id]);
  await confirmHandIn();
  await expect(text(page, "Work handed in")).toBeVisible();
  const [, { id }] = await listPackages(admin);
  expect((await ok(admin.get(`/packages/${id}`))).events).toMatchObject([
    { userName: "Cleo Clerk", handedInByName: "Ada Admin" },
  ]);
});

test("a removed module loses its tab, and its queued actions still sync", async ({
  acme,
  phone,
  server,
}) => {
  const page = await phone(acme.admin);
  await goOffline(page);
  await receivePackages(page, "GONE-0001");
  await acme.setModules(["crossdock"]);
  await page.context().setOffline(false);
  await expect(page.getByRole("tab")).toHaveText([/Crossdock/, /Search/, /Settings/]);
  const listTrackingNumbers = () =>
    server.context.db.rows("SELECT tracking_no FROM packages WHERE company_id = $1", [acme.id]);
  await expect.poll(listTrackingNumbers).toEqual([{ tracking_no: "GONE-0001" }]);
});

test("two tabs share one outbox, and each action is applied once", async ({ acme, phone }) => {
  await acme.addEmployee("Ann Reed");
  const first = await phone(acme.clerk);
  const second = await first.context().newPage();
  await second.goto("/");
  await goOffline(second, () => goOffline(first));

  await receivePackages(first, "TABS-0001");
  await tap(second, /TABS-0001/);
  await assign(second, "Ann");
  await expect(field(second, "Name or department")).toBeHidden();
  await tap(second, "Back");
  for (const page of [first, second]) await expect(text(page, "Offline – 2 pending")).toBeVisible();

  await first.context().setOffline(false);
  for (const page of [first, second])
    await expect(button(page, /^TABS-0001(?!.*Pending).*Assigned/)).toBeVisible();
  expect(await listPackages(acme.admin)).toMatchObject([{ status: "assigned", eventCount: 2 }]);
});

test("signing out in one tab signs out the other", async ({ acme, phone }) => {
  const first = await phone(acme.clerk);
  const second = await first.context().newPage();
  await second.goto("/");
  await expect(button(second, "Receive")).toBeVisible();

  await openTab(first, "Settings");
  await tap(first, "Sign out");
  await expect(button(second, "Sign in")).toBeVisible();
});
