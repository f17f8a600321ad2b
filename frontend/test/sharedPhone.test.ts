import { beforeEach, expect, test, vi } from "vitest";
import { memoryBackend } from "../../test/support/memoryBackend";
import { dataUri } from "../../test/support/memoryDevice";
import { memoryPhone } from "../../test/support/memoryPhone";
import { handIn, workLeftOn } from "../src/services/leftWork";

let backend, ann, phone;
beforeEach(async () => {
  backend = memoryBackend();
  ann = backend.addEmployee("Ann Reed");
  phone = await memoryPhone(backend, backend.clerk);
});

const left = () => workLeftOn(phone.session.device);
const authors = () => backend.events.map(({ userName }) => userName);

async function leaveWork() {
  backend.fail();
  const id = await phone.receive();
  await phone.photograph(id);
  await phone.assign(id, ann);
  await phone.deliver(id);
  await phone.session.signOut();
  backend.heal();
  return id;
}

test("a 401 signs the user out and keeps the outbox; no signal does neither", async () => {
  backend.fail();
  await phone.receive();
  await phone.sync();
  expect(phone.shift).not.toBeNull();
  backend.endSessions();
  backend.heal();
  await phone.sync();
  expect(phone.session.state.get()).toMatchObject({ shift: null, lapsed: true });
  expect(await left()).toMatchObject([{ userName: "Cleo Clerk", count: 1 }]);

  await phone.signIn({ token: backend.signIn(backend.clerk) });
  expect([authors(), await left()]).toEqual([["Cleo Clerk"], []]);
});

test("a second user neither sees nor sends the first one's work", async () => {
  const id = await leaveWork();
  expect([phone.disk.files("records"), phone.disk.secret]).toEqual([[], null]);
  await phone.signIn(backend.hire("clerk", { name: "Sam Second" }));
  await phone.receive();
  await phone.sync();
  expect([authors(), phone.parcel(id)]).toEqual([["Sam Second"], undefined]);
  expect(await left()).toMatchObject([{ userName: "Cleo Clerk", count: 4 }]);
});

test("a sign-out that a kill cuts short is finished at the next start", async () => {
  let writesLeft = Infinity;
  phone = await phone.restart({ beforeWrite: () => expect(writesLeft--).toBeGreaterThan(0) });
  await phone.sync();
  writesLeft = 1;
  await expect(phone.session.signOut()).rejects.toThrow();
  expect(phone.disk.files("records").join()).toContain("Ann Reed");
  writesLeft = Infinity;
  await phone.restart();
  expect([phone.disk.files("records"), phone.disk.values.size]).toEqual([[], 0]);
});

test("an admin hands in a deactivated user's work under both names, and nobody else's", async () => {
  await leaveWork();
  await phone.signIn(backend.admin);
  await expect(handIn(phone.shift, backend.clerk.id)).rejects.toThrow("still active");
  backend.setActive(backend.clerk, false);
  expect(await handIn(phone.shift, backend.clerk.id)).toBe(0);
  const bothNames = { userName: "Cleo Clerk", handedInByName: "Ada Admin", applied: true };
  expect(backend.events).toMatchObject(Array(4).fill(bothNames));
  expect([await left(), phone.disk.files("images")]).toEqual([[], []]);
});

test("handing in an outbox deletes its orphaned images", async () => {
  await phone.shift.outbox.images.keep("orphan", dataUri("a signature"));
  await leaveWork();
  backend.setActive(backend.clerk, false);
  await phone.signIn(backend.admin);
  await handIn(phone.shift, backend.clerk.id);
  expect(phone.disk.files("images")).toEqual([]);
});

test("handed-in work that is refused becomes the admin's to apply again, under both names", async () => {
  const id = await leaveWork();
  backend.setActive(backend.clerk, false);
  backend.addEmployee("Ann Reed", { id: ann.id, active: false });
  await phone.signIn(backend.admin);
  expect(await handIn(phone.shift, backend.clerk.id)).toBe(2);

  backend.addEmployee("Ann Reed", { id: ann.id });
  await phone.sync();
  await Promise.all([phone.shift.applyAgain(id), phone.receive()]);
  await phone.sync();
  expect(backend.events.slice(-2)).toMatchObject([
    { type: "delivered", applied: true, userName: "Cleo Clerk", handedInByName: "Ada Admin" },
    { type: "received", userName: "Ada Admin", handedInBy: null },
  ]);
});

test("a lost module's queued work still syncs, and new work is refused", async () => {
  backend.fail({ only: "sync" });
  const id = await phone.receive();
  await phone.assign(id, ann);
  await phone.deliver(id);
  backend.setModules([]);
  await phone.sync();
  expect(phone.shift.profile.get().modules).toEqual([]);
  await expect(phone.receive()).rejects.toThrow("not enabled");
  backend.heal();
  await phone.sync();
  expect(backend.ledger.packages.get(id).status).toBe("delivered");
});

test("two tabs build on each other's work, send it once, and sign out together", async () => {
  const tab = await memoryPhone(backend, undefined, { disk: phone.disk });
  backend.fail();
  const id = await phone.receive();
  await phone.photograph(id);
  await tab.assign(id, ann);
  await vi.waitUntil(() => phone.parcel(id).status === "assigned");
  await phone.deliver(id);
  backend.heal();
  await tab.sync();
  await vi.waitUntil(() => phone.pending().length === 0);
  expect(backend.events.filter(({ applied }) => applied)).toHaveLength(4);
  expect([phone.lost(), tab.lost(), await left()]).toEqual([[], [], []]);

  backend.fail();
  await tab.session.signOut();
  await vi.waitUntil(() => !phone.shift);
});
