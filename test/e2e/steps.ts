import { expect } from "@playwright/test";

// Screens further down the stack stay in the page, hidden.
export const text = (page, words, options?) =>
  page.getByText(words, options).filter({ visible: true }).first();
export const button = (page, name) => page.getByRole("button", { name, exact: true });
export const field = (page, name) => page.getByRole("textbox", { name, exact: true });
export const tap = (page, name) => button(page, name).click();
export const openTab = (page, name) => page.getByRole("tab", { name }).click();

/** Signs in through the hosted page, with the code from the mail. */
export async function signIn(page, server, email) {
  const [popup] = await Promise.all([
    page.waitForEvent("popup"),
    tap(page, /^(Sign in|Try again)$/),
  ]);
  await popup.getByLabel("Email or phone").fill(email);
  await tap(popup, "Send code");
  let mail;
  do mail = await server.mailbox.next(email);
  while (!mail.subject.includes("sign-in code"));
  await popup.getByLabel("Six-digit code").fill(mail.text.match(/\d{6}/)[0]);
  await tap(popup, "Sign in");
  await expect(page.getByRole("tab", { name: "Settings" })).toBeVisible();
}

export async function typeNumber(page, number, label = "Tracking number") {
  await field(page, label).fill(number);
  await field(page, label).press("Enter");
}

/** From a module's tab to the new parcel's screen. */
export async function receive(page, number) {
  await tap(page, "Receive");
  await typeNumber(page, number);
  await tap(page, "Save");
  await expect(page.getByRole("heading", { name: "Package", exact: true })).toBeVisible();
}

export async function assign(page, name) {
  await tap(page, /^(Assign|Reassign)$/);
  await field(page, "Name or department").fill(name);
  await page
    .getByRole("dialog")
    .getByRole("button", { name: new RegExp(`^${name}`) })
    .click();
}

export async function drawSignature(page, points = 24) {
  const pad = await page.getByRole("img", { name: "Signature pad" }).boundingBox();
  await page.mouse.move(pad.x + 30, pad.y + 110);
  await page.mouse.down();
  for (let i = 1; i < points; i++)
    await page.mouse.move(pad.x + 30 + i * 10, pad.y + 110 + 50 * Math.sin(i));
  await page.mouse.up();
}

export async function deliver(page) {
  await tap(page, "Deliver");
  await drawSignature(page);
  await tap(page, "Confirm delivery");
  await expect(button(page, "Confirm delivery")).toBeHidden();
}
