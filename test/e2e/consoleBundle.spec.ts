import { readdir } from "node:fs/promises";
import { getConsoleOptions, getPageTitle, getRow } from "./consoleSteps";
import { expect, test } from "./fixtures";
import { assign, button, deliver, openTab, receive, tap, text } from "./steps";

const BUNDLE_DIRECTORY = "frontend/dist/_expo/static/js/web";
const CONSOLE_BUNDLE_URL = /\/consoleBundle-\w+\.js$/;
/** The title suffix in ConsolePage, which every console page imports. The minifier escapes "·". */
const CONSOLE_ONLY_TEXT = "\\xb7 Handtrail";

/** Returns the concatenated source of every script that `page` has requested. */
function readLoadedScripts(page) {
  return page.evaluate(async () => {
    const scriptUrls = performance
      .getEntriesByType("resource")
      .map((resource) => resource.name)
      .filter((url) => url.endsWith(".js"));
    const sources = await Promise.all(scriptUrls.map(async (url) => (await fetch(url)).text()));
    return sources.join("\n");
  });
}

test("only the console's screens are split from the entry bundle", async () => {
  const fileNames = await readdir(BUNDLE_DIRECTORY);
  const bundleNames = fileNames
    .filter((name) => name.endsWith(".js"))
    .map((name) => name.split("-")[0]);

  // "index" is expo-camera's fallback decoder, which is never requested because the app sets its own.
  expect(bundleNames.sort()).toEqual(["consoleBundle", "entry", "index"]);
});

test("an admin's browser loads the console's code", async ({ acme, phone }) => {
  const page = await phone(acme.admin, getConsoleOptions("/users"));
  await expect(getPageTitle(page)).toHaveText("Users");

  expect((await readLoadedScripts(page)).includes(CONSOLE_ONLY_TEXT)).toBe(true);
});

test("a clerk who opens a console URL is redirected without loading its code", async ({
  acme,
  phone,
}) => {
  const page = await phone(acme.clerk, getConsoleOptions("/users"));
  await expect(page).toHaveURL(/internal-ops/);

  expect((await readLoadedScripts(page)).includes(CONSOLE_ONLY_TEXT)).toBe(false);
});

test("a clerk who goes offline can open screens that were not visited before", async ({
  acme,
  phone,
}) => {
  await acme.addEmployee("Ann Reed");
  await acme.clerk.receive({ trackingNo: "SYNCED-1" });
  const page = await phone(acme.clerk);
  await expect(button(page, /SYNCED-1/)).toBeVisible();
  await page.context().setOffline(true);

  await receive(page, "ABC-1234");
  await assign(page, "Ann Reed");
  await deliver(page);
  await tap(page, "Back");
  await openTab(page, "Settings");
  await tap(page, /^Sync 3 pending/);

  await expect(getPageTitle(page)).toHaveText("Sync");
});

test("a failed console download shows a message, and a retry opens the requested page", async ({
  acme,
  phone,
}) => {
  const page = await phone(acme.admin);
  await page.route(CONSOLE_BUNDLE_URL, (route) => route.abort());
  await page.goto("/console/users?role=clerk");
  await expect(text(page, "Could not load the console")).toBeVisible();

  await page.unroute(CONSOLE_BUNDLE_URL);
  await tap(page, "Try again");

  await expect(getRow(page, "Cleo Clerk")).toBeVisible();
  await expect(getRow(page, "Dan Dock")).toBeHidden();
});
