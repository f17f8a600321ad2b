import { ok, unique } from "../support/staff";
import {
  activateByKeyboard,
  getConsoleOptions,
  getLink,
  getRow,
  getSelect,
  getSwitch,
} from "./consoleSteps";
import { expect, test } from "./fixtures";
import { button, field, tap, text } from "./steps";

const fetchCompany = (admin) => ok(admin.get("/company"));

test.describe("company settings", () => {
  test("the checklist leads an admin with no modules to turn one on", async ({ server, phone }) => {
    const { admin } = await server.company({ modules: [] });
    const page = await phone(admin, getConsoleOptions());

    await tap(page, /^Turn on a module/);
    await getSwitch(page, "Internal Ops").click();
    await expect(getLink(page, "Packages")).toBeVisible();
    await tap(page, "Back to the app");

    await expect(page.getByRole("tab", { name: "Internal Ops" })).toBeVisible();
  });

  test("turning a module off first shows its open work", async ({ acme, phone }) => {
    await acme.clerk.receive();
    const page = await phone(acme.admin, getConsoleOptions("/company"));

    await getSwitch(page, "Internal Ops").click();
    await expect(page.getByRole("dialog")).toContainText("1 open package");
    await tap(page, "Cancel");

    await expect(getSwitch(page, "Internal Ops")).toBeChecked();
  });

  test("two switches toggled in quick succession are both saved", async ({ acme, phone }) => {
    const page = await phone(acme.admin, getConsoleOptions("/company"));

    await getSwitch(page, "Reminder").click();
    await getSwitch(page, "Parcel arrived").click();

    await expect
      .poll(() => fetchCompany(acme.admin))
      .toMatchObject({ recipientMails: ["held", "attempted", "signed_for"] });
  });

  test("a retention period is saved only after confirmation", async ({ acme, phone }) => {
    const page = await phone(acme.admin, getConsoleOptions("/company"));

    await tap(page, "Edit retention");
    await field(page, "Days to keep").fill("90");
    await tap(page, "Save");
    await expect(text(page, "This cannot be undone")).toBeVisible();
    expect(await fetchCompany(acme.admin)).toMatchObject({ retentionDays: null });
    await tap(page, "Start erasing");

    await expect(text(page, "Erased after 90 days")).toBeVisible();
  });

  test("a changed time zone appears in the admin log", async ({ acme, phone }) => {
    const page = await phone(acme.admin, getConsoleOptions("/company"));

    await tap(page, "Edit details");
    await getSelect(page, "Time zone").selectOption("Europe/Stockholm");
    await tap(page, "Save");
    await getLink(page, "Admin log").click();

    await expect(getRow(page, "Set the time zone to Europe/Stockholm")).toBeVisible();
  });

  test("a rejected test mail shows the reason and can be sent again", async ({
    acme,
    phone,
    server,
  }) => {
    const page = await phone(acme.admin, getConsoleOptions("/company"));
    await tap(page, "Send a test mail");

    server.mailbox.refuseWith = 550;
    await tap(page, "Send");
    await expect(text(page, "SMTP 550")).toBeVisible();
    server.mailbox.refuseWith = undefined;
    await tap(page, "Send");

    expect((await server.mailbox.next(acme.admin.email)).subject).toBe("Handtrail test mail");
  });
});

test.describe("users", () => {
  test("a user is invited by keyboard alone", async ({ acme, phone }) => {
    const page = await phone(acme.admin, getConsoleOptions());

    await activateByKeyboard(page, getLink(page, "Users"));
    await activateByKeyboard(page, button(page, "Invite user"));
    await expect(field(page, "Name")).toBeFocused();
    await page.keyboard.type("Nina Berg");
    await page.keyboard.press("Tab");
    await page.keyboard.type(`${unique("nina")}@example.com`);
    await page.keyboard.press("Enter");

    await expect(getRow(page, "Nina Berg")).toContainText("Mailroom clerk");
  });

  test("a user is deactivated by keyboard alone", async ({ acme, phone }) => {
    const page = await phone(acme.admin, getConsoleOptions("/users"));

    await activateByKeyboard(page, button(page, "Access for Cleo Clerk"));
    await activateByKeyboard(page, button(page, /^Deactivate/));

    await expect(getRow(page, "Cleo Clerk")).toContainText("Deactivated");
  });

  test("Escape closes a dialog and returns the focus to its button", async ({ acme, phone }) => {
    const page = await phone(acme.admin, getConsoleOptions("/users"));
    await activateByKeyboard(page, button(page, "Invite user"));
    await expect(field(page, "Name")).toBeFocused();

    await page.keyboard.press("Escape");

    await expect(button(page, "Invite user")).toBeFocused();
  });

  test("an invitation typed while offline is kept and can be sent after reconnecting", async ({
    acme,
    phone,
  }) => {
    const page = await phone(acme.admin, getConsoleOptions("/users"));
    await tap(page, "Invite user");
    await field(page, "Name").fill("Nina Berg");
    await field(page, "Email").fill(`${unique("nina")}@example.com`);

    await page.context().setOffline(true);
    await tap(page, "Send invitation");
    await expect(page.getByRole("dialog").getByRole("alert")).toContainText("connection");
    await page.context().setOffline(false);
    await tap(page, "Send invitation");

    await expect(getRow(page, "Nina Berg")).toHaveCount(1);
  });

  test("the last admin cannot be deleted", async ({ acme, phone }) => {
    const page = await phone(acme.admin, getConsoleOptions("/users"));

    await tap(page, "Access for Ada Admin");
    await tap(page, /^Delete/);
    await tap(page, "Delete");

    await expect(text(page, "This is the last active admin")).toBeVisible();
  });
});

test.describe("sites", () => {
  test("a double click on Save adds one site", async ({ acme, phone }) => {
    const page = await phone(acme.admin, getConsoleOptions("/sites"));

    await tap(page, "Add site");
    await field(page, "Name").fill("Depot");
    await button(page, "Save").dblclick();

    await expect(page.getByRole("dialog")).toBeHidden();
    await expect(getRow(page, "Depot")).toHaveCount(1);
  });

  test("an unused site is deleted", async ({ acme, phone }) => {
    await acme.addSite("Depot");
    const page = await phone(acme.admin, getConsoleOptions("/sites"));

    await tap(page, "Delete Depot");
    await tap(page, "Delete");

    await expect(getRow(page, "Depot")).toBeHidden();
  });

  test("a site that has users cannot be deleted", async ({ acme, phone }) => {
    const page = await phone(acme.admin, getConsoleOptions("/sites"));

    await tap(page, "Delete Main site");
    await tap(page, "Delete");

    await expect(text(page, "cannot be deleted while it has 4 users")).toBeVisible();
  });
});
