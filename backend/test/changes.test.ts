import { randomUUID } from "node:crypto";
import { DAY, RECENT } from "@handtrail/domain";
import { beforeEach, expect, test } from "vitest";
import { ok } from "../../test/support/staff";
import { useServer } from "../../test/support/useServer";

const server = await useServer();
const { db } = server.context;
let acme, clerk;
beforeEach(async () => {
  acme = await server.company();
  ({ clerk } = acme);
});

const changes = (user, { cursor = "" } = {}) => ok(user.get(`/changes?cursor=${cursor}`));
const numbers = ({ packages }) => packages.map(({ trackingNo }) => trackingNo).sort();
const touch = (sql, { id }) => sql.rows("UPDATE packages SET pieces = 9 WHERE id = $1", [id]);

async function receiveMany(count) {
  for (let first = 0; first < count; first += 200) {
    const label = (i) => ({ module: "internal_ops", trackingNo: `BULK-${first + i}` });
    await clerk.sync(
      Array.from({ length: 200 }, (_, i) =>
        clerk.action("package.created", randomUUID(), label(i)),
      ),
    );
  }
}

test("a row that commits after a later one is not missed, and holds up no other", async () => {
  const slow = await clerk.receive({ trackingNo: "SLOW-1" });
  const start = await changes(clerk);
  const during = await db.transaction(async (tx) => {
    await touch(tx, slow);
    await clerk.receive({ trackingNo: "FAST-1" });
    return changes(clerk, start);
  });
  const after = await changes(clerk, during);
  expect([during, after, await changes(clerk, after)].map(numbers)).toEqual([
    ["FAST-1"],
    ["SLOW-1"],
    [],
  ]);
});

test.each(["a fresh load", "a catch-up"])(
  "%s comes in pages, and misses nothing that changes between them",
  async (kind) => {
    const start = kind === "a catch-up" ? await changes(clerk) : undefined;
    await receiveMany(1200);
    const first = await changes(clerk, start);
    expect([first.packages.length, first.more, first.reset]).toEqual([1000, true, !start]);

    const [unseen] = await db.rows(
      "SELECT id FROM packages WHERE company_id = $1 AND id <> ALL($2) LIMIT 1",
      [acme.id, first.packages.map(({ id }) => id)],
    );
    await touch(db, first.packages[0]);
    await touch(db, unseen);
    await clerk.receive();
    const second = await changes(clerk, first);
    expect(second).toMatchObject({ more: false, reset: false });
    const pages = [first, second, await changes(clerk, second)];
    const held = new Map(
      pages.flatMap(({ packages }) => packages.map(({ id, pieces }) => [id, pieces])),
    );
    expect([held.size, held.get(first.packages[0].id), held.get(unseen.id)]).toEqual([1201, 9, 9]);
  },
);

test("a cursor that is damaged, or from another role or site, starts a fresh load", async () => {
  await clerk.receive({ trackingNo: "HERE-1" });
  const start = await changes(clerk);
  const away = await acme.hire("clerk", { siteId: (await acme.addSite("Annex")).id });
  const fresh = { reset: true, packages: [{ trackingNo: "HERE-1" }] };
  expect(await changes(clerk, { cursor: `x${start.cursor}` })).toMatchObject(fresh);
  expect(await changes(acme.admin, start)).toMatchObject(fresh);
  expect(await changes(away, start)).toMatchObject({ reset: true, packages: [] });
});

test("a fresh load does not depend on transaction ids, which a restore makes meaningless", async () => {
  await db.rows(
    `INSERT INTO packages SELECT (jsonb_populate_record(packages, $2)).* FROM packages WHERE id = $1`,
    [
      (await clerk.receive()).id,
      { id: randomUUID(), tracking_no: "RESTORED-1", changed_xid: "9000000000" },
    ],
  );
  expect(numbers(await changes(clerk))).toContain("RESTORED-1");
});

test("a user gets only their own company, site and modules", async () => {
  await acme.addEmployee("Ann Reed");
  const start = await changes(acme.dock);
  await clerk.receive({ trackingNo: "MAIL-1" });
  await acme.dock.receive({ trackingNo: "DOCK-1", module: "crossdock" });
  await ok(acme.associate.post("/orders", { orderNo: "W-1", customerName: "Cam Customer" }));
  await (await server.company()).dock.receive({ module: "crossdock" });
  const own = { packages: [{ trackingNo: "DOCK-1" }], orders: [], employees: [] };
  expect([await changes(acme.dock), await changes(acme.dock, start)]).toMatchObject([own, own]);
});

test("a parcel that leaves the site is reported as removed", async () => {
  const parcel = await clerk.receive();
  const start = await changes(clerk);
  const bin = await acme.addBin("1", { siteId: (await acme.addSite("Annex")).id });
  await ok(clerk.event(parcel, "transferred_mailroom", { locationId: bin.id }));
  expect(await changes(clerk, start)).toMatchObject({ packages: [], removed: [parcel.id] });
});

test("a long-finished parcel is left out, and is not sent when it changes", async () => {
  await clerk.receive({ trackingNo: "OPEN-1" });
  const closed = await ok(clerk.event(await clerk.receive(), "closed", { closedReason: "lost" }));
  expect((await changes(clerk)).packages).toHaveLength(2);
  server.travel(RECENT + DAY);
  const start = await changes(clerk);
  expect(numbers(start)).toEqual(["OPEN-1"]);
  await touch(db, closed);
  expect(await changes(clerk, start)).toMatchObject({ packages: [], removed: [closed.id] });
});
