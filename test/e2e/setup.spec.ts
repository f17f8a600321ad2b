import { readBarcodes } from "zxing-wasm/reader";
import { pdfText } from "../support/pdf";
import { ok } from "../support/staff";
import {
  chooseFile,
  fillBinRanges,
  getConsoleOptions,
  getRow,
  getSelect,
  getSwitch,
} from "./consoleSteps";
import { expect, test } from "./fixtures";
import { button, field, tap, text } from "./steps";

test.describe("employee import, at phone width", () => {
  const IMPORT_PAGE = { path: "/console/employees/import" };

  test("a file over the size limit is rejected", async ({ acme, phone }) => {
    const page = await phone(acme.admin, IMPORT_PAGE);

    await chooseFile(page, "huge.csv", Buffer.alloc(21 * 2 ** 20));

    await expect(text(page, "huge.csv is larger than 20 MB")).toBeVisible();
  });

  test("an invalid row blocks the import and shows its line and cause", async ({ acme, phone }) => {
    const page = await phone(acme.admin, IMPORT_PAGE);

    await chooseFile(page, "staff.csv", "Name;Email\nAnn Reed;\nBo Lund;bo@");

    await expect(getRow(page, /Bo Lund.*3.*Email “bo@”/)).toBeVisible();
    await expect(button(page, "Save 1 change")).toBeDisabled();
  });

  test("mapping a column updates the preview", async ({ acme, phone }) => {
    await acme.addEmployee("Ann Reed", { staffNo: "001", department: "Finance" });
    const page = await phone(acme.admin, IMPORT_PAGE);
    await chooseFile(page, "staff.csv", "Staff no;Name;Cost pool\n001;Ann Reed;Legal");

    await getSelect(page, "C: Cost pool").selectOption("department");

    await expect(text(page, "Department: Finance → Legal")).toBeVisible();
  });

  test("a rejected header row can be changed without choosing the file again", async ({
    acme,
    phone,
  }) => {
    const page = await phone(acme.admin, IMPORT_PAGE);
    await chooseFile(page, "staff.csv", "Name\nAnn Reed");
    await getSelect(page, "Headings").selectOption("9");
    await expect(text(page, "Row 9 is empty")).toBeVisible();

    await getSelect(page, "Headings").selectOption("1");

    await expect(button(page, "Save 1 change")).toBeEnabled();
  });

  test("employees missing from the file are deactivated on request", async ({ acme, phone }) => {
    await acme.addEmployee("Lee Marsh");
    const page = await phone(acme.admin, IMPORT_PAGE);
    await chooseFile(page, "staff.csv", "Staff no;Name\n002;Bo Lund");

    await getSwitch(page, "Deactivate those who left").click();
    await tap(page, "Save 2 changes");
    await tap(page, "Import and deactivate");

    await expect(getRow(page, "Lee Marsh")).toContainText("Inactive");
    await expect(getRow(page, "Bo Lund")).toContainText("Active");
  });
});

test.describe("employees", () => {
  test("an employee is found by staff number", async ({ acme, phone }) => {
    await acme.addEmployee("Ann Reed", { staffNo: "0042" });
    await acme.addEmployee("Bo Lund");
    const page = await phone(acme.admin, getConsoleOptions("/employees"));
    await expect(getRow(page, "Bo Lund")).toBeVisible();

    await field(page, /staff number/).fill("0042");

    await expect(getRow(page, "Bo Lund")).toBeHidden();
    await expect(getRow(page, "Ann Reed")).toBeVisible();
  });

  test("a deleted employee can still be erased", async ({ acme, phone }) => {
    const employee = await acme.addEmployee("Ann Reed");
    const page = await phone(acme.admin, getConsoleOptions("/employees"));
    await tap(page, "Delete Ann Reed");
    await tap(page, "Delete");

    await getSelect(page, "Status").selectOption("deleted");
    await tap(page, "Erase Ann Reed");
    await tap(page, "Erase for good");

    await expect(page.getByRole("dialog")).toBeHidden();
    expect((await ok(acme.admin.get(`/employees/${employee.id}`))).name).toBe("Erased employee");
  });
});

test.describe("locations", () => {
  test("the generator previews the bins in the ranges", async ({ acme, phone }) => {
    const page = await phone(acme.admin, getConsoleOptions("/locations"));

    await tap(page, "Generate bins");
    await fillBinRanges(page, { zones: "A-B", shelves: "1-2", bins: "9-10" });

    await expect(text(page, "8 bins: A-1-9, A-1-10, …, B-2-10")).toBeVisible();
  });

  test("the generator rejects a descending range", async ({ acme, phone }) => {
    const page = await phone(acme.admin, getConsoleOptions("/locations"));

    await tap(page, "Generate bins");
    await fillBinRanges(page, { zones: "A", shelves: "1", bins: "9-1" });
    await tap(page, "Generate");

    await expect(text(page, "A range runs upwards")).toBeVisible();
  });

  test("the label sheet holds only the selected zone", async ({ acme, phone }) => {
    await ok(acme.admin.post("/locations/generate", { zones: "A-B", shelves: "1", bins: "9-10" }));
    const page = await phone(acme.admin, getConsoleOptions("/locations"));

    await getSelect(page, "Zone").selectOption("B");
    const [request] = await Promise.all([
      page.waitForRequest(/labels/),
      tap(page, "Print 2 labels"),
    ]);

    await expect(page.getByTitle("bin-labels.pdf")).toBeAttached();
    const { pathname, search } = new URL(request.url());
    const sheetText = await pdfText(await ok(acme.admin.get(pathname + search)));
    expect(sheetText.match(/\w-\d-\d+/g)).toEqual(["B-1-9", "B-1-10"]);
  });
});

test.describe("phone set-up", () => {
  test.afterEach(({ server }) => {
    server.context.settings.PUBLIC_URL = server.url;
  });

  test("the QR code holds the server's HTTPS address", async ({ acme, phone, server }) => {
    server.context.settings.PUBLIC_URL = "https://parcels.example.org";
    const page = await phone(acme.admin, getConsoleOptions("/phones"));

    const screenshot = await page.getByRole("img", { name: "Set-up QR code" }).screenshot();

    expect(await readBarcodes(screenshot)).toMatchObject([{ text: "https://parcels.example.org" }]);
  });

  test("a server without HTTPS explains why it has no QR code", async ({ acme, phone }) => {
    const page = await phone(acme.admin, getConsoleOptions("/phones"));

    await expect(text(page, "phones connect only over HTTPS")).toBeVisible();
  });
});
