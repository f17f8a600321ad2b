import { randomUUID } from "node:crypto";
import { beforeEach, expect, test } from "vitest";
import { memoryBackend } from "../../test/support/memoryBackend";
import { memoryPhone } from "../../test/support/memoryPhone";
import { openConflicts } from "../src/api/conflicts";

let backend, ann, bob, phone, other, signal;
beforeEach(async () => {
  backend = memoryBackend();
  [ann, bob] = [backend.addEmployee("Ann Reed"), backend.addEmployee("Bob Lund")];
  signal = { sync: true, upload: true, changes: true };
  // Only this phone loses its signal.
  const connect = (...args) => {
    const api = backend.connect(...args);
    const gated = (name) => [
      name,
      (...sent) => (signal[name] || backend.fail({ only: name, times: 1 }), api[name](...sent)),
    ];
    return { ...api, ...Object.fromEntries(Object.keys(signal).map(gated)) };
  };
  phone = await memoryPhone({ ...backend, connect }, backend.hire("admin"));
  other = await memoryPhone(backend, backend.admin);
});

const goOffline = () => (signal = { sync: false, upload: false, changes: false });
const reconnect = () => ((signal = { sync: true, upload: true, changes: true }), phone.sync());
const history = (id) =>
  backend.events
    .filter(({ packageId }) => packageId === id)
    .map(({ type, applied }) => (applied ? type : `(${type})`));
const open = async () => (await other.shift.backend.call(openConflicts({}))).items;
const typesIn = ({ items }) => items.map(({ action }) => action.type.split(".")[1]);

async function sharedParcel() {
  const id = await other.receive();
  await other.sync();
  await phone.sync();
  return id;
}

/** This phone assigns Ann and has her sign, offline, while the other assigns Bob. */
async function rivals() {
  const id = await sharedParcel();
  goOffline();
  await phone.assign(id, ann);
  await phone.deliver(id, "Ann's signature");
  await other.assign(id, bob);
  await other.sync();
  return id;
}

test("a chain loses whole, so that Ann's signature does not close Bob's parcel", async () => {
  const id = await rivals();
  await reconnect();
  expect(history(id)).toEqual(["received", "assigned", "(assigned)", "(delivered)"]);
  expect(phone.parcel(id)).toMatchObject({ status: "assigned", recipientEmployeeId: bob.id });
  expect((await phone.restart()).lost().map(typesIn)).toEqual([["assigned", "delivered"]]);
  expect(await open()).toHaveLength(2);
});

test("applying again, also offline, sends the chain under new ids with its signature and time", async () => {
  const id = await rivals();
  await reconnect();
  goOffline();
  await phone.shift.applyAgain(id);
  phone = await phone.restart();
  expect([phone.parcel(id).status, phone.lost()]).toEqual(["delivered", []]);
  expect(await open()).toHaveLength(2);

  await reconnect();
  const [lost, , won] = backend.events.slice(-3);
  expect(won).toMatchObject({
    type: "delivered",
    applied: true,
    recipientName: "Ann Reed",
    at: lost.at,
  });
  expect(won.actionId).not.toBe(lost.actionId);
  expect(Buffer.from(await other.shift.backend.download(won.signatureUrl)).toString()).toBe(
    "Ann's signature",
  );
  expect([await open(), phone.shift.outbox.items.get(), phone.disk.files("images")]).toEqual([
    [],
    [],
    [],
  ]);
});

test("dismissing offline closes the conflict once the phone is back", async () => {
  const id = await rivals();
  await reconnect();
  goOffline();
  await phone.shift.dismiss(id);
  expect([phone.lost(), phone.pending()]).toEqual([[], []]);
  await reconnect();
  expect([await open(), history(id).length]).toEqual([[], 4]);
});

test("steps that the rules no longer allow are not sent again, and stay parked", async () => {
  const id = await rivals();
  backend.addEmployee("Ann Reed", { id: ann.id, active: false });
  await reconnect();
  expect(phone.shift.rehearse(phone.lost()[0]).map(({ obstacle }) => obstacle)).toEqual([
    "That employee is no longer active. Choose someone else.",
    "The parcel is someone else's now.",
  ]);
  await expect(phone.shift.applyAgain(id)).rejects.toThrow("no longer active");
  expect(phone.lost().map(typesIn)).toEqual([["assigned", "delivered"]]);
});

test("new work builds on the server's record, not on an unsent step that must lose", async () => {
  const id = await sharedParcel();
  signal.changes = false;
  await other.assign(id, bob);
  await other.sync();
  signal.upload = false;
  await Promise.all([phone.assign(id, ann), phone.deliver(id)]);
  await phone.sync();
  expect(phone.lost()).toMatchObject([{ whole: false }]);
  await expect(phone.shift.applyAgain(id)).rejects.toThrow("yet to be sent");

  await phone.record("package.held", id);
  await reconnect();
  expect(history(id).slice(2)).toEqual(["(assigned)", "(delivered)", "held"]);
});

test("an online action loses with the queued one that it was made on", async () => {
  const recordId = await sharedParcel();
  goOffline();
  await phone.assign(recordId, ann);
  await other.assign(recordId, bob);
  await other.sync();
  signal.sync = true;
  const edit = phone.shift.perform("Editing", { type: "package.edited", recordId });
  await expect(edit).rejects.toThrow("Someone else changed this first");
});

test("a refusal parks what follows it on that record, and the rest go on", async () => {
  const id = await sharedParcel();
  goOffline();
  await phone.assign(id, ann);
  await phone.record("package.in_transit", id);
  const next = await phone.receive();
  backend.addEmployee("Ann Reed", { id: ann.id, active: false });
  await reconnect();
  expect(phone.lost().map(typesIn)).toEqual([["assigned", "in_transit"]]);
  expect([history(id), history(next), await open()]).toEqual([["received"], ["received"], []]);
});

test("a number that two phones receive is one parcel, with the second's work on it", async () => {
  goOffline();
  const mine = await phone.receive("TWIN-1");
  await phone.photograph(mine);
  await phone.assign(mine, ann);
  const first = await other.receive("TWIN-1");
  await other.sync();
  await reconnect();
  expect(history(first)).toEqual(["received", "assigned", "photo"]);
  expect((await phone.restart()).parcel(mine).id).toBe(first);
});

test("a closed twin parks the receive with its photo, for 'New parcel, same number'", async () => {
  goOffline();
  const mine = await phone.receive("TWIN-1");
  await phone.photograph(mine);
  await phone.assign(mine, ann);
  await phone.deliver(mine);
  const first = await other.receive("TWIN-1");
  await other.record("package.closed", first, { closedReason: "lost" });
  await other.sync();
  await reconnect();
  expect(phone.lost().map(typesIn)).toEqual([["created", "photo", "assigned", "delivered"]]);

  await phone.shift.applyAgain(mine);
  await phone.sync();
  expect(history(mine)).toEqual(["received", "assigned", "delivered", "photo"]);
  expect([history(first), phone.lost()]).toEqual([["received", "closed"], []]);
});

/** Closes a parcel and reuses its number offline, while another phone assigns that parcel. */
async function reuseNumberAfterConflictingClose() {
  const [oldId, newId] = [await sharedParcel(), randomUUID()];
  const { trackingNo, module } = phone.parcel(oldId);
  goOffline();
  await phone.record("package.closed", oldId, { closedReason: "lost" });
  await phone.record("package.created", newId, { trackingNo, module, reuseNumber: true });
  await other.assign(oldId, bob);
  await other.sync();
  await reconnect();
  return { oldId, newId };
}

test("a reused number is refused, not aliased, while its previous parcel is open", async () => {
  const { newId } = await reuseNumberAfterConflictingClose();
  await expect(phone.shift.applyAgain(newId)).rejects.toThrow("still open");
});

test("a reused number becomes a new parcel once the close is applied again", async () => {
  const { oldId, newId } = await reuseNumberAfterConflictingClose();
  await phone.shift.applyAgain(oldId);
  await phone.shift.applyAgain(newId);
  await phone.sync();
  expect(history(oldId).at(-1)).toBe("closed");
  expect(history(newId)).toEqual(["received"]);
});

test("an order that is applied again takes its parcel's shelving and photo along", async () => {
  const bin = backend.addBin("1");
  await phone.sync();
  goOffline();
  const [mine, first, order] = [
    randomUUID(),
    randomUUID(),
    { orderNo: "W-1", customerName: "Cam" },
  ];
  const { id: parcelId } = await phone.record("order.created", mine, order);
  await phone.record("order.shelved", mine, { locationId: bin.id, packageIds: [parcelId] });
  await phone.photograph(parcelId);
  await other.record("order.created", first, order);
  await other.shift.perform("Returning", {
    type: "order.returned",
    recordId: first,
    values: { note: "Late" },
  });
  await reconnect();
  expect(phone.lost().map(typesIn)).toEqual([["created", "shelved", "photo"]]);

  await phone.shift.applyAgain(mine);
  await phone.sync();
  expect(backend.ledger.packages.where("orderId", mine)).toMatchObject([
    { status: "shelved", photoCount: 1 },
  ]);
});
