import { ok } from "../support/staff";
import { expectAccessible } from "./axe";
import { expect, test } from "./fixtures";
import { assign, button, deliver, receive, tap, text } from "./steps";
import { goOffline, listPackages } from "./syncSteps";

test("the browser that loses a conflict keeps its signature and can apply it again", async ({
  acme,
  phone,
}) => {
  const { clerk, admin } = acme;
  await acme.addEmployee("Ann Reed");
  await acme.addEmployee("Bob Lund");
  const { id } = await clerk.receive({ trackingNo: "RIVAL-0001" });
  const getPackage = () => ok(admin.get(`/packages/${id}`));
  const listOpenConflicts = async () => (await ok(admin.get("/conflicts"))).items;

  const offlinePage = await phone(clerk);
  await goOffline(offlinePage);
  await tap(offlinePage, /RIVAL-0001/);
  await assign(offlinePage, "Ann");
  await deliver(offlinePage);
  await tap(offlinePage, "Back");
  await assign(await phone(admin, { path: `/packages/${id}` }), "Bob");
  await expect.poll(getPackage).toMatchObject({ status: "assigned" });

  await offlinePage.context().setOffline(false);
  await expect(text(offlinePage, "RIVAL-0001: Someone else changed this first")).toBeVisible();
  await expect.poll(listOpenConflicts).toHaveLength(2);
  const { status, events } = await getPackage();
  expect(status).toBe("assigned");
  expect(events.at(-1)).toMatchObject({ type: "delivered", applied: false });

  await offlinePage.reload();
  await expect(text(offlinePage, "1 record needs attention")).toBeVisible();
  await tap(offlinePage, "Review");
  await tap(offlinePage, /RIVAL-0001.*Conflict/);
  await expect(text(offlinePage, "Bob Lund")).toBeVisible();
  await expect(offlinePage.getByRole("img", { name: "Signature" })).toBeVisible();
  await expectAccessible(offlinePage, "Needs attention");
  await tap(offlinePage, "Apply again");
  await expect(offlinePage.getByRole("radio", { name: "Needs attention 0" })).toBeVisible();

  await expect.poll(listOpenConflicts).toEqual([]);
  const reappliedEvent = (await getPackage()).events.at(-1);
  expect(reappliedEvent).toMatchObject({
    statusAfter: "delivered",
    applied: true,
    signedBy: "Ann Reed",
  });
  expect(await ok(admin.get(reappliedEvent.signatureUrl))).toEqual(
    await ok(admin.get(events.at(-1).signatureUrl)),
  );
});

test("a refused action does not block the queue, and can be dismissed", async ({ acme, phone }) => {
  const ann = await acme.addEmployee("Ann Reed");
  const page = await phone(acme.clerk);
  await goOffline(page);
  await receive(page, "STUCK-0001");
  await assign(page, "Ann");
  await tap(page, "Back");
  await receive(page, "AFTER-0002");
  await tap(page, "Back");
  await ok(acme.admin.delete(`/employees/${ann.id}`));

  await page.context().setOffline(false);
  await expect
    .poll(() => listPackages(acme.clerk))
    .toMatchObject(Array(2).fill({ status: "received" }));
  await tap(page, "Review");
  await tap(page, /STUCK-0001.*Refused/);
  await expect(text(page.getByRole("main"), "That employee is no longer active")).toBeVisible();
  await expect(button(page, "Apply again")).toBeHidden();
  await tap(page, "Dismiss");
  await tap(page.getByRole("dialog"), "Dismiss");
  await expect(text(page, "Everything is sent")).toBeVisible();
});

test("a receive whose number belongs to a closed parcel can become a new parcel", async ({
  acme: { clerk },
  phone,
}) => {
  const page = await phone(clerk);
  await goOffline(page);
  await receive(page, "AGAIN-0001");
  await tap(page, "Back");
  await ok(
    clerk.event(await clerk.receive({ trackingNo: "AGAIN-0001" }), "closed", {
      closedReason: "lost",
    }),
  );

  await page.context().setOffline(false);
  await tap(page, "Review");
  await tap(page, /AGAIN-0001.*Refused/);
  await tap(page, "New parcel, same number");
  await expect
    .poll(() => listPackages(clerk))
    .toMatchObject([{ closedReason: "lost" }, { closedReason: null }]);
});
