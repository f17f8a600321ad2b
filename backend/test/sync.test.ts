import { randomUUID } from "node:crypto";
import { beforeEach, expect, test } from "vitest";
import { installFailingInsertTrigger } from "../../test/support/failingInserts";
import { photo } from "../../test/support/images";
import { ok } from "../../test/support/staff";
import { useServer } from "../../test/support/useServer";

const server = await useServer();
const { db } = server.context;
let acme, clerk, admin;
beforeEach(async () => {
  acme = await server.company();
  ({ clerk, admin } = acme);
});

await installFailingInsertTrigger(db);

const receive = (trackingNo) =>
  clerk.action("package.created", randomUUID(), { module: "internal_ops", trackingNo });
const stored = async () =>
  (await ok(clerk.get("/packages"))).items.map(({ trackingNo }) => trackingNo);
const conflicts = (query = "") => ok(admin.get(`/conflicts?${query}`));

async function lose(user) {
  const parcel = await user.receive();
  await ok(user.event(parcel, "desk_pickup"));
  const stale = user.action("package.transferred_mailroom", parcel.id, {}, { version: 1 });
  await user.sync([stale]);
  return stale.id;
}

test("a batch that fails is run singly, and stops at the action at fault", async () => {
  const { outcomes } = await clerk.sync(["GOOD-1", "FAIL-22000", "GOOD-2"].map(receive));
  expect(outcomes.map(({ result }) => result)).toEqual(["applied", "fault"]);
  expect(await stored()).toEqual(["GOOD-1"]);
});

test("an outage is a 503 for the batch, and no action's fault", async () => {
  const { status } = await clerk.post("/sync", { actions: ["GOOD-1", "FAIL-53100"].map(receive) });
  expect([status, await stored()]).toEqual([503, []]);
});

test("one batch sent several times at once is applied once, with the same outcomes for all", async () => {
  const received = receive("RACE-1");
  const note = clerk.action(
    "package.other",
    received.recordId,
    { note: "Heavy" },
    { after: received.id },
  );
  const [first, ...rest] = await Promise.all([1, 2, 3, 4].map(() => clerk.sync([received, note])));
  expect(rest.map(({ outcomes }) => outcomes)).toEqual(Array(3).fill(first.outcomes));
  expect((await ok(clerk.get(`/packages/${received.recordId}`))).events).toHaveLength(2);
});

test("a batch of more than 200 is refused whole", async () => {
  const actions = Array.from({ length: 201 }, (_, i) => receive(`MANY-${i}`));
  const { status, body } = await clerk.post("/sync", { actions });
  expect([status, body.details, await stored()]).toEqual([
    400,
    { actions: "A batch holds at most 200 actions." },
    [],
  ]);
});

test("a photo that is sent again after its erasure stays erased", async () => {
  const [{ id }, key, bytes] = [await clerk.receive(), randomUUID(), await photo()];
  const send = () => ok(clerk.upload(`/packages/${id}/photos`, bytes, {}, { key }));
  await send();
  await db.rows("DELETE FROM images WHERE id = $1", [key]);
  expect((await clerk.get((await send()).url)).status).toBe(404);
});

test("open conflicts are listed newest first, in pages and by site", async () => {
  const annex = await acme.addSite("Annex");
  const ids = [
    await lose(clerk),
    await lose(await acme.hire("clerk", { siteId: annex.id })),
    await lose(clerk),
  ];
  const first = await conflicts("limit=2");
  const second = await conflicts(`limit=2&cursor=${first.next}`);
  expect([...first.items, ...second.items].map(({ id }) => id)).toEqual(ids.toReversed());
  expect(await conflicts(`siteId=${annex.id}`)).toMatchObject({
    items: [{ id: ids[1] }],
    next: null,
  });
});

test("a lost action on an order with two parcels is one conflict", async () => {
  const { associate } = acme;
  const { id } = await ok(associate.post("/orders", { orderNo: "W-1", customerName: "Cam" }));
  const stale = associate.action(
    "order.shelved",
    id,
    { locationId: (await acme.addBin("1")).id },
    { version: 1 },
  );
  await associate.sync([associate.action("order.parcel_added", id, {}, { version: 1 }), stale]);
  expect((await conflicts()).items).toMatchObject([
    { event: { type: "shelved", facts: { orderNo: "W-1" } } },
  ]);
  expect((await admin.post(`/conflicts/${stale.id}/dismiss`)).status).toBe(204);
});

test("only the company's admin dismisses a conflict, which is logged once", async () => {
  const path = `/conflicts/${await lose(clerk)}/dismiss`;
  const statuses = [];
  for (const user of [clerk, (await server.company()).admin, admin, admin])
    statuses.push((await user.post(path)).status);
  expect([statuses, (await conflicts()).items]).toEqual([[403, 404, 204, 204], []]);
  const logged = "SELECT FROM admin_log WHERE company_id = $1 AND summary = 'Dismissed conflict'";
  expect(await db.rows(logged, [acme.id])).toHaveLength(1);
});
