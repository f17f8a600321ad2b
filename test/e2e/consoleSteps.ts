import { expect } from "@playwright/test";
import { field, tap } from "./steps";

export const DESKTOP_VIEWPORT = { width: 1280, height: 800 };
const MAX_TAB_PRESSES = 30;

/** Options for the `phone` fixture that open a console path at desktop size. */
export const getConsoleOptions = (path = "") => ({
  path: `/console${path}`,
  viewport: DESKTOP_VIEWPORT,
});

export const getLink = (page, name) => page.getByRole("link", { name, exact: true });
export const getSwitch = (page, name) => page.getByRole("switch", { name });
export const getSelect = (page, name) => page.getByRole("combobox", { name, exact: true });
export const getRow = (page, name) => page.getByRole("row", { name });
export const getPageTitle = (page) => page.getByRole("heading", { level: 1 });

/** Moves the focus to `control` with Tab, checks that the focus is visible, and presses Enter. */
export async function activateByKeyboard(page, control) {
  await control.waitFor();
  for (let pressCount = 0; pressCount < MAX_TAB_PRESSES; pressCount++) {
    if (await control.evaluate((element) => element === document.activeElement)) break;
    await page.keyboard.press("Tab");
  }
  await expect(control).toBeFocused();
  await expect(control).not.toHaveCSS("outline-style", "none");
  await page.keyboard.press("Enter");
}

export async function chooseFile(page, name, content) {
  const [fileChooser] = await Promise.all([
    page.waitForEvent("filechooser"),
    tap(page, /^Choose (a|another) file$/),
  ]);
  await fileChooser.setFiles({
    name,
    mimeType: "application/octet-stream",
    buffer: Buffer.from(content),
  });
}

export async function fillBinRanges(page, { zones, shelves, bins }) {
  await field(page, "Zones").fill(zones);
  await field(page, "Shelves in each zone").fill(shelves);
  await field(page, "Bins on each shelf").fill(bins);
}
