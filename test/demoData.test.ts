import { expect, test } from "vitest";
import { LOGINS } from "../dev/demo/cast";
import { insertDemoData } from "../dev/demo/seed";
import { Inbox } from "../dev/inbox";
import { useServer } from "./support/useServer";

const { context } = await useServer();
const { mailer, texter } = new Inbox();
await insertDemoData({ ...context, mailer, texter });

async function selectDistinct(column, table) {
  const rows = await context.db.rows(`SELECT DISTINCT ${column} AS value FROM ${table}`);
  return rows.map(({ value }) => value).sort();
}

test("the demo data has a user for each printed login", async () => {
  const expectedEmails = Object.values(LOGINS).map(({ email }) => email);
  expect(await selectDistinct("email", "users")).toEqual(expectedEmails.sort());
});

test.each([
  ["packages", ["received", "assigned", "held", "delivered"]],
  ["orders", ["received", "shelved", "notified", "picked_up", "returned"]],
  ["masters", ["open", "closed", "shipped"]],
])("the demo data has %s in each main status", async (table, expectedStatuses) => {
  expect(await selectDistinct("status", table)).toEqual(expect.arrayContaining(expectedStatuses));
});
