import { ok } from "../support/staff";
import { expectAccessible } from "./axe";
import { chooseFile, getLink, getPageTitle, getSwitch } from "./consoleSteps";
import { expect, test } from "./fixtures";
import { tap, text } from "./steps";

const RECORD_NUMBER = "FIRST-1";

const PAGE_TITLES = [
  "Packages",
  "Orders",
  "Masters",
  "Users",
  "Employees",
  "Locations",
  "Sites",
  "Company",
  "Set up a phone",
  "Custody",
  "Admin log",
  "Overview",
];

const DETAIL_TITLES_BY_PAGE = { Packages: "Package", Orders: "Order", Masters: "Master shipment" };

const DIALOG_BUTTONS_BY_PAGE = {
  Users: ["Invite user", "Edit Cleo Clerk", "Access for Cleo Clerk"],
  Employees: ["Add employee", "Delete Ann Reed", "Erase Ann Reed"],
  Locations: ["Add location", "Generate bins"],
  Sites: ["Add site"],
  Company: ["Edit details", "Edit retention", "Send a test mail", "Send a test text"],
  Overview: [`Dismiss conflict on ${RECORD_NUMBER}`],
};

async function seedRecords(company) {
  const employee = await company.addEmployee("Ann Reed");
  await company.addBin("1", { chilled: true });
  const parcel = await company.clerk.receive({ trackingNo: RECORD_NUMBER });
  await company.clerk.assign(parcel, employee);
  // The second assignment has a stale version, which creates a sync conflict.
  await company.clerk.event(parcel, "assigned", { recipientEmployeeId: employee.id });
  await ok(company.associate.post("/orders", { orderNo: RECORD_NUMBER, customerName: "Cy Young" }));
  await ok(company.dock.post("/masters", { reference: RECORD_NUMBER }));
}

async function expectLoadedAndAccessible(page, screenName) {
  await expect(page.getByRole("progressbar")).toHaveCount(0);
  await expectAccessible(page, screenName);
}

for (const { width, hasSidebar } of [
  { width: 1280, hasSidebar: true },
  { width: 390, hasSidebar: false },
]) {
  const browserOptions = { path: "/console", viewport: { width, height: 800 } };

  const openPage = async (page, title) => {
    if (!hasSidebar) await tap(page, "Menu");
    await getLink(page, title).click();
    await expect(getPageTitle(page)).toHaveText(title);
  };

  test(`Accessibility: every console page at ${width} wide`, async ({ acme, phone }) => {
    test.slow();
    await seedRecords(acme);
    const page = await phone(acme.admin, browserOptions);

    for (const title of PAGE_TITLES) {
      await openPage(page, title);
      await expectLoadedAndAccessible(page, title);
    }
  });

  test(`Accessibility: the console's record pages at ${width} wide`, async ({ acme, phone }) => {
    await seedRecords(acme);
    const page = await phone(acme.admin, browserOptions);

    for (const [title, detailTitle] of Object.entries(DETAIL_TITLES_BY_PAGE)) {
      await openPage(page, title);
      await getLink(page, RECORD_NUMBER).click();
      await expect(getPageTitle(page)).toHaveText(detailTitle);
      await expectLoadedAndAccessible(page, detailTitle);
    }
  });

  test(`Accessibility: the console's dialogs at ${width} wide`, async ({ acme, phone }) => {
    test.slow();
    await seedRecords(acme);
    const page = await phone(acme.admin, browserOptions);

    for (const [title, buttonNames] of Object.entries(DIALOG_BUTTONS_BY_PAGE)) {
      await openPage(page, title);
      for (const buttonName of buttonNames) {
        await tap(page, buttonName);
        await expect(page.getByRole("dialog")).toBeVisible();
        await expectLoadedAndAccessible(page, buttonName);
        await tap(page, /^(Cancel|Close)$/);
      }
    }
    await openPage(page, "Company");
    await getSwitch(page, "Internal Ops").click();
    await expect(page.getByRole("dialog")).toBeVisible();
    await expectAccessible(page, "Turn off Internal Ops");
  });

  test(`Accessibility: the employee import at ${width} wide`, async ({ acme, phone }) => {
    const page = await phone(acme.admin, { ...browserOptions, path: "/console/employees/import" });
    await expect(getPageTitle(page)).toHaveText("Import employees");
    await expectAccessible(page, "Import employees");

    await chooseFile(page, "staff.csv", "Name;Email\nAnn Reed;\nBo Lund;bo@");
    await expect(page.getByRole("table", { name: "Faulty" })).toBeVisible();
    await expectAccessible(page, "Import preview");
  });
}

test("Accessibility: the set-up checklist", async ({ acme, phone }) => {
  const page = await phone(acme.admin, { path: "/console" });
  await expect(text(page, "Set up Handtrail")).toBeVisible();

  await expectAccessible(page, "Set-up checklist");
});

test("Accessibility: the console's menu at phone width", async ({ acme, phone }) => {
  const page = await phone(acme.admin, { path: "/console" });
  await tap(page, "Menu");
  await expect(page.getByRole("dialog")).toBeVisible();

  await expectAccessible(page, "Menu");
});
