import { getConsoleOptions, getLink, getPageTitle } from "./consoleSteps";
import { expect, test } from "./fixtures";
import { button, field, tap } from "./steps";

test("the menu at phone width opens a page without reloading the app", async ({ acme, phone }) => {
  const page = await phone(acme.admin, { path: "/console" });
  await tap(page, "Menu");
  // A full page load fails while offline.
  await page.context().setOffline(true);

  await getLink(page, "Sites").click();

  await expect(page.getByRole("dialog")).toBeHidden();
  await expect(getPageTitle(page)).toHaveText("Sites");
});

test("the browser's Back button returns to the previous page", async ({ acme, phone }) => {
  const page = await phone(acme.admin, getConsoleOptions("/users"));
  await getLink(page, "Sites").click();
  await expect(page).toHaveTitle("Sites · Handtrail");

  await page.goBack();

  await expect(page).toHaveTitle("Users · Handtrail");
});

test("the browser's Back button asks before discarding a form", async ({ acme, phone }) => {
  const page = await phone(acme.admin, getConsoleOptions("/users"));
  await getLink(page, "Sites").click();
  await tap(page, "Add site");
  await field(page, "Name").fill("Depot");

  await page.goBack();
  await tap(page, "Keep editing");

  await expect(field(page, "Name")).toHaveValue("Depot");
});

test("the user chip leads to sign-out", async ({ acme, phone }) => {
  const page = await phone(acme.admin, getConsoleOptions());

  await tap(page, "Ada Admin: settings and sign-out");
  await tap(page, "Sign out");

  await expect(button(page, "Sign in")).toBeVisible();
});
