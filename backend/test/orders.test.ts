import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import { ok } from "../../test/support/staff";
import { useCounter } from "../../test/support/useCounter";

const { acme, counter } = await useCounter();
const { associate } = acme;
const post = (order, fields) =>
  associate.post(`/orders/${order.id}/events`, { version: order.version, ...fields });

test("receiving makes the order and its first parcel, and reads the phone in the site's country", async () => {
  const order = await counter.receive({ orderNo: "]C1web #77\r\n", customerPhone: "07400 123456" });
  expect(await counter.read(order)).toMatchObject({
    orderNo: "WEB #77",
    customerPhone: "+447400123456",
    status: "received",
    packages: [{ module: "click_collect", trackingNo: expect.stringMatching(/^HT-/) }],
    events: [{ type: "received" }],
    notifications: [],
  });
  const again = await associate.post("/orders", { orderNo: "web #77", customerName: "Someone" });
  expect([again.status, again.body.id]).toEqual([200, order.id]);
});

test.each([
  ["customerPhone", "12345"],
  ["customerEmail", "maya@"],
  ["customerName", " "],
  ["orderNo", "PICKUP:0123456789ABCDEF0123456789ABCDEF"],
])("a bad %s is refused beside its field", async (name, value) => {
  const { status, body } = await associate.post("/orders", {
    orderNo: "BAD-1",
    customerName: "Maya",
    [name]: value,
  });
  expect([status, Object.keys(body.details)]).toEqual([400, [name]]);
});

test("an order is shelved once all its parcels are, each in its own bin", async () => {
  const fridge = await acme.addBin("F", { chilled: true });
  const loose = await associate.receive({ module: "click_collect" });
  const grown = await counter.event(await counter.shelved(), "parcel_added", {
    trackingNo: loose.trackingNo,
  });
  expect(grown.status).toBe("received");
  await counter.event(grown, "shelved", { locationId: fridge.id, chilled: true });
  expect(await counter.read(grown)).toMatchObject({
    status: "shelved",
    packages: [
      { id: loose.id, status: "shelved", locationId: fridge.id, chilled: true },
      { status: "shelved", locationId: counter.bin.id, chilled: false },
    ],
  });
});

test("relocating needs another bin and the current version, and logs the move", async () => {
  const [order, other] = [await counter.shelved(), await acme.addBin("9")];
  expect((await post(order, { type: "relocated", locationId: counter.bin.id })).body.code).toBe(
    "same_location",
  );
  await counter.event(order, "relocated", { locationId: other.id });
  expect((await counter.read(order)).events.at(-1)).toMatchObject({
    type: "relocated",
    fromLocationId: counter.bin.id,
    toLocationId: other.id,
  });
  expect((await post(order, { type: "relocated", locationId: counter.bin.id })).status).toBe(409);
});

test("a return needs a reason, frees the bins and lets the number be used again", async () => {
  const order = await counter.shelved();
  expect((await post(order, { type: "returned" })).status).toBe(400);
  await counter.event(order, "returned", { note: "Not collected" });
  expect((await counter.read(order)).packages).toMatchObject([
    { status: "returned", locationId: null },
  ]);
  expect((await counter.receive({ orderNo: order.orderNo, reuseNumber: true })).id).not.toBe(
    order.id,
  );
});

test("a second phone's id for an order reads, and is shelved, as the first", async () => {
  const [order, alias] = [await counter.receive(), randomUUID()];
  const received = associate.action("order.created", alias, {
    orderNo: order.orderNo,
    customerName: "Maya",
  });
  await associate.sync([
    received,
    associate.action(
      "order.shelved",
      alias,
      { locationId: counter.bin.id, packageIds: [received.id] },
      { after: received.id },
    ),
  ]);
  expect(await counter.read({ id: alias })).toMatchObject({ id: order.id, status: "shelved" });
});

test("search finds an order by number, name, email or phone, as people say them", async () => {
  const order = await counter.receive({
    orderNo: "ZQ-550X1",
    customerName: "Zoë Łukasz",
    customerEmail: "zl@shop.example",
    customerPhone: "+44 7401 987654",
  });
  const find = async (filters) =>
    (await ok(associate.get(`/orders?${new URLSearchParams(filters)}`))).items.map(({ id }) => id);
  for (const query of [
    "zq-550x1",
    "0X1",
    "lukasz zoe",
    "zl@shop",
    "1987654",
    "07401 987654",
    "(0044) 7401-987654",
  ])
    expect(await find({ query }), query).toEqual([order.id]);
  expect(await find({ orderNo: "zq-550x1" })).toEqual([order.id]);
  for (const filters of [{ query: "zoe", status: "shelved" }, { query: "%" }, { orderNo: "ZQ" }])
    expect(await find(filters)).toEqual([]);
});

test("pages hold every order once, and only for those who work the counter", async () => {
  await Promise.all([counter.receive(), counter.receive(), counter.receive()]);
  const paged = [];
  for (let cursor = ""; cursor !== null;) {
    const page = await ok(associate.get(`/orders?limit=2&cursor=${cursor}`));
    paged.push(...page.items);
    cursor = page.next;
  }
  expect(paged).toEqual((await ok(associate.get("/orders"))).items);
  expect((await acme.clerk.get(`/orders/${paged[0].id}`)).status).toBe(403);
});
