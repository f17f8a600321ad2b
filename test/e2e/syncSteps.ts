import { expect } from "@playwright/test";
import { ok } from "../support/staff";
import { openTab, tap, text } from "./steps";

export const listPackages = async (user) => (await ok(user.get("/packages"))).items;

export async function openSyncScreen(page) {
  await openTab(page, "Settings");
  await tap(page, /^Sync \d+ pending/);
}

/** Waits for the first load of the working set, then calls `disconnect`. */
export async function goOffline(page, disconnect = () => page.context().setOffline(true)) {
  await openSyncScreen(page);
  await expect(text(page, /^Today/)).toBeVisible();
  await tap(page, "Back");
  await openTab(page, "Internal Ops");
  await page.waitForLoadState("networkidle");
  await disconnect();
}
