import { readFile } from "node:fs/promises";
import { photo } from "../support/images";
import { ok } from "../support/staff";
import { getConsoleOptions, getLink, getRow, getSelect } from "./consoleSteps";
import { expect, test } from "./fixtures";
import { field, tap, text } from "./steps";

const getSearchField = (page) => field(page, "Number, employee, order or customer");
const getMailroomTile = (page) => page.getByRole("group", { name: "Internal Ops today" });

test.describe("packages", () => {
  test("Back returns to the page of the list that was open", async ({ acme, phone }) => {
    await acme.clerk.receive({ trackingNo: "OLDEST-1" });
    for (let index = 0; index < 55; index++) await acme.clerk.receive();
    const page = await phone(acme.admin, getConsoleOptions("/packages"));

    await tap(page, "Next");
    await expect(text(page, "26–50")).toBeVisible();
    await tap(page, "Next");
    await getLink(page, "OLDEST-1").click();
    await tap(page, "Back");

    await expect(text(page, "51–56 of 56")).toBeVisible();
  });

  test("a package's page shows its photo", async ({ acme, phone }) => {
    const parcel = await acme.clerk.receive();
    await ok(acme.clerk.upload(`/packages/${parcel.id}/photos`, await photo(), { kind: "photo" }));

    const page = await phone(acme.admin, getConsoleOptions(`/packages/${parcel.id}`));

    await expect(page.locator('img[alt="Photo 1"]')).not.toHaveJSProperty("naturalWidth", 0);
  });

  test("a search survives a reload", async ({ acme, phone }) => {
    await acme.clerk.receive({ trackingNo: "FIRST-1" });
    await acme.clerk.receive({ trackingNo: "SECOND-2" });
    const page = await phone(acme.admin, getConsoleOptions("/packages"));
    await getSearchField(page).fill("first");
    await expect(page).toHaveURL(/query=first/);

    await page.reload();

    await expect(getRow(page, "FIRST-1")).toBeVisible();
    await expect(getRow(page, "SECOND-2")).toBeHidden();
  });

  test("Clear filters resets the search and the dates", async ({ acme, phone }) => {
    await acme.clerk.receive({ trackingNo: "FIRST-1" });
    const page = await phone(acme.admin, getConsoleOptions("/packages?query=nobody&to=2020-01-01"));

    await tap(page, "Clear filters");

    await expect(getRow(page, "FIRST-1")).toBeVisible();
    await expect(getSearchField(page)).toHaveValue("");
    await expect(page.getByLabel("To", { exact: true })).toHaveValue("");
    await expect(page).toHaveURL(/\/console\/packages$/);
  });

  test("a status filter stays selected after switching to a module without it", async ({
    acme,
    phone,
  }) => {
    const page = await phone(acme.admin, getConsoleOptions("/packages?status=delivered"));

    await getSelect(page, "Module").selectOption("crossdock");

    await expect(page).toHaveURL(/module=crossdock/);
    await expect(getSelect(page, "Status")).toHaveValue("delivered");
  });

  test("the filters open from a button at phone width", async ({ acme, phone }) => {
    const page = await phone(acme.admin, { path: "/console/packages?status=delivered" });

    await tap(page, "Filters (1)");

    await expect(getSelect(page, "Status")).toHaveValue("delivered");
  });

  test("the CSV export holds only the rows that match the filters", async ({ acme, phone }) => {
    await acme.clerk.receive({ trackingNo: "FIRST-1" });
    await acme.clerk.receive({ trackingNo: "SECOND-2" });
    const page = await phone(acme.admin, getConsoleOptions("/packages?query=first"));

    const [download] = await Promise.all([page.waitForEvent("download"), tap(page, "Export CSV")]);

    const csv = await readFile(await download.path(), "utf8");
    const dataRows = csv.trim().split("\r\n").slice(1);
    expect(dataRows).toEqual([expect.stringContaining("FIRST-1,Internal Ops,Received")]);
  });
});

test.describe("overview", () => {
  test("the counts follow the site filter", async ({ acme, phone }) => {
    await acme.clerk.receive();
    await acme.addSite("Depot");
    const page = await phone(acme.admin, getConsoleOptions());
    await expect(getMailroomTile(page)).toContainText("1Received");

    await getSelect(page, "Site").selectOption({ label: "Depot" });

    await expect(getMailroomTile(page)).toContainText("0Received");
  });

  test("figures that failed to load offline appear after reconnecting", async ({ acme, phone }) => {
    await acme.clerk.receive();
    const page = await phone(acme.admin, getConsoleOptions());
    await expect(getMailroomTile(page)).toBeVisible();

    await page.context().setOffline(true);
    await getSelect(page, "Period").selectOption({ label: "Last 7 days" });
    await expect(text(page, "Could not load")).toBeVisible();
    await page.context().setOffline(false);

    await expect(getMailroomTile(page)).toContainText("1Received");
  });

  test("a sync conflict is dismissed", async ({ acme, phone }) => {
    const parcel = await acme.clerk.receive();
    await acme.clerk.assign(parcel, await acme.addEmployee("Ann Reed"));
    const otherEmployee = await acme.addEmployee("Bo Lund");
    await acme.clerk.event(parcel, "assigned", { recipientEmployeeId: otherEmployee.id });
    const page = await phone(acme.admin, getConsoleOptions());
    await expect(page.getByRole("table", { name: "Open sync conflicts" })).toContainText("Bo Lund");

    await tap(page, /^Dismiss conflict/);
    await tap(page, "Dismiss");

    await expect(text(page, "No open sync conflicts")).toBeVisible();
  });
});
