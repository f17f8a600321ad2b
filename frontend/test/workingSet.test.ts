import { randomUUID } from "node:crypto";
import { DAY, RECENT } from "@handtrail/domain";
import { afterEach, beforeEach, expect, test, vi } from "vitest";
import { memoryBackend } from "../../test/support/memoryBackend";
import { memoryDevice } from "../../test/support/memoryDevice";
import { memoryPhone } from "../../test/support/memoryPhone";
import { WorkingSet } from "../src/services/workingSet";

let backend, ann, phone;
beforeEach(async () => {
  backend = memoryBackend();
  ann = backend.addEmployee("Ann Reed", { email: "ann@example.com" });
  phone = await memoryPhone(backend, backend.admin);
});
afterEach(() => vi.useRealTimers());

const journal = () => phone.disk.files("records");

async function delivered() {
  const id = await phone.receive();
  await phone.assign(id, ann);
  await phone.deliver(id);
  await phone.sync();
  return id;
}

test("a cold start without signal has the profile and the records, and spots a duplicate", async () => {
  const id = await phone.receive("ABC-1234");
  await phone.sync();
  const asOf = phone.shift.workingSet.asOf.get();
  backend.fail();
  phone = await phone.restart();
  expect(phone.shift.view.get().holdings).toMatchObject({ complete: true, employees: [ann] });
  expect(phone.shift.workingSet.asOf.get()).toBe(asOf);
  expect(await phone.receive("abc-1234")).toBe(id);
});

test("a torn page is fetched again", async () => {
  for (const name of ["Bob Lund", "Cyd Moss"]) {
    backend.addEmployee(name);
    await phone.sync();
  }
  for (const files of phone.disk.folders.values())
    for (const [name, text] of files) if (text.includes("Bob")) files.set(name, text.slice(0, 40));
  phone = await phone.restart();
  await phone.sync();
  expect(phone.shift.view.get().holdings.employees).toHaveLength(3);
});

test("a page whose rows have another release's shape is fetched again", async () => {
  for (const files of phone.disk.folders.values())
    for (const [name, text] of files) files.set(name, text.replaceAll('"desk"', '"room"'));
  phone = await phone.restart();
  await phone.sync();
  expect(phone.shift.view.get().holdings.employees).toEqual([ann]);
});

test("the cached parcel list includes each newly queued receive", async () => {
  backend.fail();
  for (const expectedCount of [1, 2]) {
    await phone.receive();
    expect(phone.shift.view.get().parcels()).toHaveLength(expectedCount);
  }
});

test("the journal stays short, and loses nothing by it", async () => {
  for (let i = 0; i < 250; i++) {
    backend.addBin(String(i));
    await phone.sync();
  }
  expect(journal().length).toBeLessThan(100);
  backend.fail();
  expect((await phone.restart()).shift.view.get().holdings.locations).toHaveLength(250);
});

test("an answer that overtakes a fresh load is not lost by it", async () => {
  const page = await phone.shift.backend.changes(null);
  const parcel = phone.parcel(await delivered());
  const workingSet = new WorkingSet(memoryDevice(), "someone");
  await workingSet.catchUp({
    async changes() {
      await workingSet.absorb({ packages: [parcel] });
      return page;
    },
  });
  expect(workingSet.holdings.get().ledger.packages.own()).toEqual([parcel]);
});

test("finished records go by the server's clock, whatever the phone's says", async () => {
  const id = await delivered();
  phone = await phone.restart({ now: () => Date.now() + 3650 * DAY });
  backend.setModules(["internal_ops"]);
  await phone.sync();
  expect(phone.parcel(id)).toBeDefined();

  vi.setSystemTime(Date.now() + RECENT + DAY);
  phone = await phone.restart({ now: () => 0 });
  await phone.sync();
  expect(phone.parcel(id)).toBeUndefined();
  expect(journal().join()).not.toContain(id);
});

test("an erased employee leaves the disk", async () => {
  expect(journal().join()).toContain("ann@example.com");
  backend.addEmployee("Erased", { id: ann.id, archived: true });
  await phone.sync();
  expect(journal().join()).not.toMatch(/Ann Reed|ann@example.com/);
});

test.each(["erased", "removed"])(
  "a customer leaves the disk when their order comes %s",
  async (how) => {
    const id = randomUUID();
    await phone.record("order.created", id, { orderNo: "W-1", customerName: "Cam Customer" });
    await phone.sync();
    expect(journal().join()).toContain("Cam Customer");
    const order = { ...backend.ledger.orders.get(id), customerName: "Erased" };
    await phone.shift.workingSet.catchUp({
      changes: async (cursor) => ({
        ...(await phone.shift.backend.changes(cursor)),
        ...(how === "erased" ? { orders: [order] } : { removed: [id] }),
      }),
    });
    expect(journal().join()).not.toContain("Cam Customer");
  },
);

test("an erasure that a kill cuts short is finished at the next start", async () => {
  let writesLeft = Infinity;
  phone = await phone.restart({ beforeWrite: () => expect(writesLeft--).toBeGreaterThan(0) });
  await phone.sync();
  backend.addEmployee("Erased", { id: ann.id, archived: true });
  writesLeft = 1;
  await phone.sync();
  expect(journal().join()).toContain("Ann Reed");
  writesLeft = Infinity;
  backend.fail();
  await phone.restart();
  expect(journal().join()).not.toContain("Ann Reed");
});
