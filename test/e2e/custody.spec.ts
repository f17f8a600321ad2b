import { readFile } from "node:fs/promises";
import { openCounter } from "../support/counter";
import {
  createDeliveredParcel,
  fetchPublicKey,
  findBundleFaults,
  runCronJob,
} from "../support/custody";
import { pdfText } from "../support/pdf";
import { ok } from "../support/staff";
import { expect, test } from "./fixtures";
import { button, field, tap, text } from "./steps";

const CUSTODY_PAGE = { path: "/console/custody", viewport: { width: 1280, height: 900 } };

async function downloadFile(page, buttonLabel) {
  const [download] = await Promise.all([page.waitForEvent("download"), tap(page, buttonLabel)]);
  return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}

test.describe("package detail", () => {
  let parcel, page;
  test.beforeEach(async ({ acme, phone }) => {
    parcel = await createDeliveredParcel(acme, await acme.addEmployee("Ann Reed"));
    page = await phone(acme.clerk, { path: `/packages/${parcel.id}` });
  });

  test("downloads the custody report", async () => {
    const report = await downloadFile(page, "PDF report");

    expect(report.name).toBe(`custody-${parcel.trackingNo}.pdf`);
    expect(await pdfText(report.bytes)).toContain("Signed by Ann Reed");
  });

  test("explains that the custody report needs a connection", async () => {
    await expect(button(page, "PDF report")).toBeVisible();
    await page.context().setOffline(true);

    await tap(page, "PDF report");

    await expect(text(page, "Proof of custody needs a connection")).toBeVisible();
  });
});

test("the console downloads a bundle that verifies", async ({ server, acme, phone }) => {
  const parcel = await createDeliveredParcel(acme, await acme.addEmployee("Ann Reed"));
  const page = await phone(acme.admin, { ...CUSTODY_PAGE, path: `/console/packages/${parcel.id}` });

  const { bytes } = await downloadFile(page, "Signed bundle");

  expect(findBundleFaults(JSON.parse(bytes), await fetchPublicKey(server))).toEqual([]);
});

test("the console shows the last seal and the public key", async ({ server, acme, phone }) => {
  await acme.clerk.receive();
  await runCronJob(server, "seal_custody");

  const page = await phone(acme.admin, CUSTODY_PAGE);

  await expect(text(page, "Seal 1 · 1 event")).toBeVisible();
  await expect(text(page, "Every event is sealed.")).toBeVisible();
  await expect(text(page, await fetchPublicKey(server))).toBeVisible();
});

test("an admin erases a deleted employee", async ({ acme, phone }) => {
  const employee = await acme.addEmployee("Ann Reed");
  await createDeliveredParcel(acme, employee);
  await ok(acme.admin.delete(`/employees/${employee.id}`));
  const page = await phone(acme.admin, CUSTODY_PAGE);

  await page.getByRole("radio", { name: "Employees" }).click();
  await field(page, "Name or department").fill("reed");
  await tap(page, "Erase Ann Reed");
  await tap(page, "Erase for good");

  await expect(text(page, "Erased from the directory and 1 parcel")).toBeVisible();
  await expect(text(page, "Nobody found")).toBeVisible();
});

test.describe("erasing a customer whose phone number is on an order under another name", () => {
  let counter, otherOrder, page;
  test.beforeEach(async ({ acme, phone }) => {
    counter = await openCounter(acme);
    const createReturnedOrder = async (fields) =>
      counter.event(await counter.receive(fields), "returned", { note: "Cancelled" });
    const contacts = { customerEmail: "", customerPhone: "07400 555123" };
    await createReturnedOrder({ ...contacts, customerName: "Maya Chen" });
    otherOrder = await createReturnedOrder({ ...contacts, customerName: "Li Chen" });
    page = await phone(acme.admin, CUSTODY_PAGE);
    await field(page, "Name, email, phone or order").fill("maya");
    await tap(page, "Erase Maya Chen");
  });

  test("keeps that order by default", async () => {
    await tap(page, "Erase for good");

    await expect(text(page, "Erased from 1 order")).toBeVisible();
    expect((await counter.read(otherOrder)).customerName).toBe("Li Chen");
  });

  test("erases that order if the admin ticks it", async () => {
    await page.getByRole("checkbox", { name: /Li Chen/ }).click();
    await tap(page, "Erase for good");

    await expect(text(page, "Erased from 2 orders")).toBeVisible();
    expect((await counter.read(otherOrder)).customerName).toBe("Erased customer");
  });
});
