import { execFile } from "node:child_process";
import { promisify } from "node:util";
import { staffRows, workbookOf } from "../support/spreadsheets";
import {
  chooseFile,
  DESKTOP_VIEWPORT,
  fillBinRanges,
  getLink,
  getSelect,
  getSwitch,
} from "./consoleSteps";
import { expect, test } from "./fixtures";
import { assign, button, deliver, field, openTab, receive, signIn, tap, text } from "./steps";

const ADMIN_EMAIL = "maya@northgate.example";
const CLERK_EMAIL = "tom@northgate.example";
const TRACKING_NUMBER = "1Z7Q4W2X0358204171";

test("First day: from an empty database to a signed delivery", async ({ server, phone }) => {
  test.slow();
  await test.step("the operator creates the company", async () => {
    const options = {
      name: "Northgate Hospital",
      timezone: "Europe/London",
      country: "GB",
      "admin-name": "Maya Okafor",
      "admin-email": ADMIN_EMAIL,
    };
    const flags = Object.entries(options).flatMap(([name, value]) => [`--${name}`, value]);
    await promisify(execFile)("npm", ["run", "admin", "--", "create-company", ...flags], {
      env: { ...process.env, ...server.env },
    });
  });

  const adminPage = await phone(undefined, { viewport: DESKTOP_VIEWPORT });
  await test.step("the admin signs in and sees the set-up checklist", async () => {
    await signIn(adminPage, server, ADMIN_EMAIL);
    await openTab(adminPage, "Settings");
    await tap(adminPage, /^Admin console/);
    await expect(text(adminPage, "1 of 5 steps done")).toBeVisible();
  });

  await test.step("the admin imports 5,000 employees", async () => {
    const recipientRow = ["005000", "Zoë", "Quill", "zoe@northgate.example", "Radiology", "4.20"];
    const workbook = await workbookOf({ Staff: [...staffRows(4999), recipientRow] });
    await getLink(adminPage, "Employees").click();
    await tap(adminPage, "Import a spreadsheet");
    await chooseFile(adminPage, "staff.xlsx", workbook);
    await tap(adminPage, "Save 5,000 changes");
    await expect(text(adminPage, "5,000 people can be assigned parcels")).toBeVisible({
      timeout: 60_000,
    });
  });

  await test.step("the admin generates 600 bins", async () => {
    await getLink(adminPage, "Locations").click();
    await tap(adminPage, "Generate bins");
    await fillBinRanges(adminPage, { zones: "A-C", shelves: "1-10", bins: "1-20" });
    await tap(adminPage, "Generate");
    await expect(button(adminPage, "Print 600 labels")).toBeVisible();
  });

  await test.step("the admin invites a clerk", async () => {
    await getLink(adminPage, "Users").click();
    await tap(adminPage, "Invite user");
    await field(adminPage, "Name").fill("Tom Price");
    await field(adminPage, "Email").fill(CLERK_EMAIL);
    await getSelect(adminPage.getByRole("dialog"), "Role").selectOption("clerk");
    await tap(adminPage, "Send invitation");
    await expect(adminPage.getByRole("dialog")).toBeHidden();
    await server.drainJobs();
    expect((await server.mailbox.next(CLERK_EMAIL)).text).toContain("Northgate Hospital");
  });

  const clerkPage = await phone();
  await test.step("the clerk delivers a parcel", async () => {
    await signIn(clerkPage, server, CLERK_EMAIL);
    await receive(clerkPage, TRACKING_NUMBER);
    await assign(clerkPage, "Zoë Quill");
    await deliver(clerkPage);
    await tap(clerkPage, "Back");
    const deliveredPackagesSql =
      "SELECT FROM packages JOIN users USING (company_id) WHERE status = 'delivered' AND email = $1";
    await expect
      .poll(() => server.context.db.rows(deliveredPackagesSql, [CLERK_EMAIL]))
      .toHaveLength(1);
  });

  await test.step("the console shows the signature", async () => {
    await getLink(adminPage, "Packages").click();
    await getLink(adminPage, TRACKING_NUMBER).click();
    const signature = adminPage.locator('img[alt^="Signature"]');
    await expect(signature).toBeVisible();
    await expect(signature).not.toHaveJSProperty("naturalWidth", 0);
  });

  await test.step("turning the module off removes the clerk's tab at the next refresh", async () => {
    const moduleTab = clerkPage.getByRole("tab", { name: "Internal Ops" });
    await expect(moduleTab).toBeVisible();
    await getLink(adminPage, "Company").click();
    await getSwitch(adminPage, "Internal Ops").click();
    await tap(adminPage, "Turn off");
    await expect(text(adminPage, "Mails to employees")).toBeHidden();
    await clerkPage.reload();
    await expect(clerkPage.getByRole("tab", { name: "Settings" })).toBeVisible();
    await expect(moduleTab).toBeHidden();
  });
});
