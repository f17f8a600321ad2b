import { DAY } from "@handtrail/domain";
import { afterEach, beforeEach, describe, expect, test } from "vitest";
import { openCounter } from "../../../test/support/counter";
import { addPhoto, findDatabaseFaults, runCronJob } from "../../../test/support/custody";
import {
  connectPhone,
  countImageFiles,
  fetchEvent,
  searchStoredData,
  syncAndReadStorage,
} from "../../../test/support/erasure";
import { ok } from "../../../test/support/staff";
import { useCounter } from "../../../test/support/useCounter";

const CUSTOMER = {
  customerName: "Evander Tolhurst",
  customerEmail: "tolhurst@example.com",
  customerPhone: "07400 555123",
};
const PERSONAL_DATA = /evander|tolhurst|7400 ?555123/i;

const { server, gateway } = await useCounter();

let acme, admin, counter;
beforeEach(async () => {
  acme = await server.company();
  admin = acme.admin;
  counter = await openCounter(acme, gateway);
});
// Every erasure must leave a database that verifies.
afterEach(async () => {
  await runCronJob(server, "seal_custody");
  expect(await findDatabaseFaults(server)).toEqual([]);
});

const eraseCustomer = (order, body?) => ok(admin.post(`/orders/${order.id}/erasure`, body));

async function createReturnedOrder(fields, note = "Not collected") {
  return counter.event(await counter.receive(fields), "returned", { note });
}

async function releaseOrder({ order, pin }) {
  const { ticket } = await ok(counter.verify({ orderId: order.id, pin }));
  return ok(counter.release(order, ticket));
}

test("erasure removes a customer's data from every table, file and log, across orders", async () => {
  const order = await releaseOrder(await counter.notified(CUSTOMER));
  await addPhoto(admin, order.packages[0]);
  await createReturnedOrder({
    customerName: "EVANDER TOLHURST",
    customerPhone: CUSTOMER.customerPhone,
  });

  expect(await eraseCustomer(order)).toEqual({ orders: 2, parcels: 2, images: 1 });

  expect(await searchStoredData(server, PERSONAL_DATA)).toEqual([]);
  expect(await countImageFiles(server, acme)).toBe(0);
});

test.each([
  "Probably for Evander Tolhurst",
  "Ask TOLHURST@example.com",
  "Call 07400 555123",
  "Call 07400555123",
  "Call +44 7400 555123",
])("the note %j is erased from a parcel without an order", async (note) => {
  const order = await createReturnedOrder(CUSTOMER);
  const parcel = await admin.receive({ module: "click_collect", note });

  await eraseCustomer(order);

  expect((await fetchEvent(admin, parcel, "received")).note).toBeUndefined();
});

test("erasure removes the customer's data from a phone's storage", async () => {
  const order = await createReturnedOrder(CUSTOMER);
  const phone = await connectPhone(server, acme.associate);
  expect(await syncAndReadStorage(phone)).toMatch(PERSONAL_DATA);

  await eraseCustomer(order);

  await expect
    .poll(() => syncAndReadStorage(phone), { timeout: 30_000 })
    .not.toMatch(PERSONAL_DATA);
});

test("a queued message and a scheduled reminder are not sent after erasure", async () => {
  const notified = await counter.notified(CUSTOMER);
  gateway.answerWith = 503;
  await ok(counter.notify(notified.order));
  await eraseCustomer(await releaseOrder(notified));
  const callCount = gateway.calls.length;

  await server.drainJobs(30 * DAY);

  expect(gateway.calls).toHaveLength(callCount);
});

describe("with a relative's open order on the same phone number", () => {
  let order, relativeOrder;
  beforeEach(async () => {
    order = await createReturnedOrder({ customerName: "Maya Chen" });
    const { customerPhone } = order;
    relativeOrder = await counter.receive({ customerName: "Li Chen", customerPhone });
  });

  test("the plan lists both orders", async () => {
    const plan = await ok(admin.get(`/orders/${order.id}/erasure`));
    expect(plan.orders.map(({ id }) => id)).toEqual([order.id, relativeOrder.id]);
  });

  test("erasure is refused if `otherOrderIds` lists the open order", async () => {
    await expect(eraseCustomer(order, { otherOrderIds: [relativeOrder.id] })).rejects.toThrow(
      `Still open: ${relativeOrder.orderNo}`,
    );
  });

  test("erasure includes that order once it is closed and listed in `otherOrderIds`", async () => {
    await counter.event(relativeOrder, "returned", { note: "Not collected" });

    await eraseCustomer(order, { otherOrderIds: [relativeOrder.id] });

    expect((await counter.read(relativeOrder)).customerName).toBe("Erased customer");
  });

  test("erasure skips the relative's order by default", async () => {
    await eraseCustomer(order);

    expect((await counter.read(order)).customerName).toBe("Erased customer");
    expect((await counter.read(relativeOrder)).customerName).toBe("Li Chen");
  });
});

test("a note on the order of another customer with the same name is kept", async () => {
  const order = await createReturnedOrder({ customerName: "Maya Chen" });
  const other = await createReturnedOrder({ customerName: "Maya Chen" }, "Maya Chen cancelled");

  await eraseCustomer(order);

  expect((await counter.read(other)).events.at(-1).note).toBe("Maya Chen cancelled");
});

test("only an admin of the order's company can erase its customer", async () => {
  const path = `/orders/${(await createReturnedOrder({})).id}/erasure`;
  const otherCompany = await server.company();

  expect((await acme.associate.post(path)).status).toBe(403);
  expect((await otherCompany.admin.post(path)).status).toBe(404);
});

test("a customer can be found and erased after Click & Collect is disabled", async () => {
  const order = await createReturnedOrder({ customerName: "Maya Chen" });
  await acme.setModules([]);

  expect((await ok(admin.get("/custody/orders?query=maya"))).items).toHaveLength(1);
  expect((await eraseCustomer(order)).orders).toBe(1);
});
