import { DAY } from "@handtrail/domain";
import { afterEach, beforeEach, describe, expect, test } from "vitest";
import { openCounter } from "../../../test/support/counter";
import {
  createDeliveredParcel,
  findDatabaseFaults,
  runCronJob,
} from "../../../test/support/custody";
import { countImageFiles, fetchEvent, searchStoredData } from "../../../test/support/erasure";
import { ok } from "../../../test/support/staff";
import { useServer } from "../../../test/support/useServer";

const server = await useServer();

let acme, admin, clerk, employee, parcel;
beforeEach(async () => {
  acme = await server.company();
  ({ admin, clerk } = acme);
  employee = await acme.addEmployee("Ann Reed");
  parcel = await createDeliveredParcel(acme, employee);
});
// Every erasure must leave a database that verifies.
afterEach(async () => {
  await runCronJob(server, "seal_custody");
  expect(await findDatabaseFaults(server)).toEqual([]);
});

function runRetentionAfterDays(dayCount) {
  server.travel(dayCount * DAY);
  return runCronJob(server, "apply_retention");
}

test("nothing is erased until a retention period is set", async () => {
  await runRetentionAfterDays(400);
  expect(await countImageFiles(server, acme)).toBe(2);
});

describe("with a retention period of 10 days", () => {
  beforeEach(() =>
    server.context.db.rows("UPDATE companies SET retention_days = 10 WHERE id = $1", [acme.id]),
  );

  test("a parcel closed 9 days ago is kept", async () => {
    await runRetentionAfterDays(9);
    expect((await fetchEvent(admin, parcel, "delivered")).signedBy).toBe(employee.name);
  });

  test("a parcel closed 11 days ago loses names, notes and images", async () => {
    await runRetentionAfterDays(11);

    const { events } = await ok(admin.get(`/packages/${parcel.id}`));
    expect(JSON.stringify(events)).not.toMatch(/Ann Reed|Corner crushed/);
    expect(await countImageFiles(server, acme)).toBe(0);
  });

  test("the erasure is recorded once, without a user", async () => {
    await runRetentionAfterDays(11);
    await runRetentionAfterDays(1);

    const { events } = await ok(admin.get(`/packages/${parcel.id}`));
    expect(events.filter(({ type }) => type === "erased")).toMatchObject([
      { userId: null, facts: { erasedFor: "retention" } },
    ]);
  });

  test("an open parcel is kept", async () => {
    const openParcel = await clerk.receive({ note: "Still here" });
    await runRetentionAfterDays(11);
    expect((await fetchEvent(admin, openParcel, "received")).note).toBe("Still here");
  });

  test("a note added after the erasure is erased by the next run", async () => {
    await runRetentionAfterDays(11);
    await ok(clerk.event(parcel, "other", { note: "A late note" }));

    await runRetentionAfterDays(1);

    expect((await fetchEvent(admin, parcel, "other")).note).toBeUndefined();
  });

  test("an order closed 11 days ago loses its customer", async () => {
    const counter = await openCounter(acme);
    const order = await counter.receive({ customerName: "Yan Yesteryear" });
    await counter.event(order, "returned", { note: "Not collected" });

    await runRetentionAfterDays(11);

    expect(await searchStoredData(server, /yesteryear/i)).toEqual([]);
  });

  test("a deleted employee is erased one period after the first run that finds them", async () => {
    const { id } = await acme.addEmployee("Ola Oldham");
    await ok(admin.delete(`/employees/${id}`));

    await runRetentionAfterDays(11);
    expect(await searchStoredData(server, /oldham/i)).toEqual(["admin_log", "employees"]);
    await runRetentionAfterDays(11);
    expect(await searchStoredData(server, /oldham/i)).toEqual([]);
  });
});
