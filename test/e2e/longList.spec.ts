import { randomUUID } from "node:crypto";
import { ok } from "../support/staff";
import { expect, test } from "./fixtures";
import { button, tap, text } from "./steps";

const PARCEL_COUNT = 200;

/** LONG-1000 is the most recent parcel, and so the first row. */
function receiveParcels(clerk) {
  const actions = Array.from({ length: PARCEL_COUNT }, (_, index) => {
    const payload = { module: "internal_ops", trackingNo: `LONG-${1000 + index}` };
    const at = new Date(Date.now() - index * 1000).toISOString();
    return clerk.action("package.created", randomUUID(), payload, { at });
  });
  return clerk.sync(actions);
}

async function scrollAndOpenParcel(page) {
  await button(page, /LONG-1000/).hover();
  await page.mouse.wheel(0, 3600);
  await tap(page, /LONG-1050/);
  await expect(text(page, "Cleo Clerk")).toBeVisible();
}

test("a list behind another screen stays virtualised", async ({ acme: { clerk }, phone }) => {
  await receiveParcels(clerk);
  const page = await phone(clerk);
  await tap(page, /LONG-1000/);
  await expect(text(page, "Cleo Clerk")).toBeVisible();
  expect(await page.getByLabel(/^LONG-/).count()).toBeLessThan(PARCEL_COUNT / 4);
});

test("a list keeps its scroll position behind another screen", async ({
  acme: { clerk },
  phone,
}) => {
  await receiveParcels(clerk);
  const page = await phone(clerk);
  await scrollAndOpenParcel(page);
  await tap(page, "Back");
  await expect(button(page, /LONG-1050/)).toBeInViewport();
});

test("a list that was hidden in the middle of a scroll shows its rows again", async ({
  acme: { clerk },
  phone,
}) => {
  await receiveParcels(clerk);
  const page = await phone(clerk);
  await scrollAndOpenParcel(page);
  // Simulates the report that react-native-web sends 100 ms after the last scroll event.
  await page.locator('[aria-label="LONG-1051"]').evaluate((row) => {
    let list = row;
    while (getComputedStyle(list).overflowY !== "auto") list = list.parentElement;
    list.dispatchEvent(new Event("scroll"));
  });
  await tap(page, "Back");
  await expect(button(page, /LONG-1050/)).toBeInViewport();
});

test("a list in a sheet renders only the rows near its viewport", async ({ acme, phone }) => {
  const names = Array.from({ length: 50 }, (_, index) => `Employee ${index}`);
  await ok(acme.admin.upload("/employees/import", ["Name", ...names].join("\n")));
  const parcel = await acme.clerk.receive();
  const page = await phone(acme.clerk, { path: `/packages/${parcel.id}` });
  await tap(page, "Assign");
  await expect(button(page, /^Employee/).first()).toBeInViewport();
  expect(await button(page, /^Employee/).count()).toBeLessThan(names.length / 2);
});
