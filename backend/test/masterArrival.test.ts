import { expect, test } from "vitest";
import { cartonNumbers, dockAt, dockHand } from "../../test/support/dock";
import { ok } from "../../test/support/staff";
import { useServer } from "../../test/support/useServer";

const server = await useServer();
const acme = await server.company();
const dan = dockHand(acme.dock);
const lee = await dockAt(acme, "Leeds", { address: "9 Canal Street, Leeds" });
const toLeeds = (count) => dan.ship(cartonNumbers(count), { destinationSiteId: lee.siteId });
const fates = async (master) => (await lee.read(master)).children.map(({ fate }) => fate);

test("a master for a site is addressed to it, and reaches that site's phones", async () => {
  const master = await toLeeds(1);
  expect(master.destination).toBe("Leeds\n9 Canal Street, Leeds");
  expect((await ok(lee.get("/changes"))).masters.map(({ id }) => id)).toContain(master.id);
});

test("accepting a pallet whole receives every carton, once", async () => {
  const master = await toLeeds(2);
  await Promise.all([1, 2].map(() => ok(lee.act(master, "arrive", { whole: true }))));
  expect(await fates(master)).toEqual(["arrived", "arrived"]);
  for (const carton of master.children) {
    expect(await lee.carton(carton)).toMatchObject({
      status: "received",
      siteId: lee.siteId,
      masterId: null,
    });
    expect((await lee.history(carton)).slice(-2)).toEqual(["shipped", "received"]);
  }
});

test("short and extra cartons are recorded, and a short one can turn up later", async () => {
  const master = await toLeeds(2);
  const [present, missing] = master.children;
  for (const number of [present.trackingNo, "STRAY-0001", present.trackingNo, "STRAY-0001"])
    await ok(lee.unload(master, number));
  expect(await fates(master)).toEqual(["arrived", "in_transit"]);

  await ok(lee.act(master, "arrive", { whole: false }));
  const arrived = await dan.read(master);
  expect(arrived).toMatchObject({
    shortCount: 1,
    extraCount: 1,
    childCount: 2,
    extras: [{ trackingNo: "STRAY-0001" }],
  });
  expect(await fates(master)).toEqual(["arrived", "short"]);
  expect(await lee.history(arrived.extras[0])).toEqual(["extra"]);

  await ok(lee.unload(master, missing.trackingNo));
  expect(await fates(master)).toEqual(["arrived", "arrived"]);
  expect((await lee.history(missing)).slice(-3)).toEqual(["shipped", "short", "received"]);
});

test("a carton that rode on the wrong pallet is extra there, and is not awaited on its own", async () => {
  const [right, wrong] = [await toLeeds(1), await toLeeds(1)];
  await ok(lee.unload(wrong, right.children[0].trackingNo));
  expect((await lee.read(wrong)).extras).toMatchObject([{ id: right.children[0].id }]);
  expect(await fates(right)).toEqual(["elsewhere"]);
  expect((await ok(lee.act(right, "arrive", { whole: false }))).shortCount).toBe(0);
});

test("a carton that arrives ahead of its own master is taken off that master", async () => {
  const waiting = await dan.load(cartonNumbers(2));
  const [carton] = waiting.children;
  await ok(lee.unload(await toLeeds(1), carton.trackingNo));
  expect((await dan.read(waiting)).childCount).toBe(1);
  expect((await lee.history(carton)).slice(-2)).toEqual(["unconsolidated", "extra"]);
});

test("a master arrives only after it has shipped, and not where it started", async () => {
  const closed = await dan.loadAndClose(cartonNumbers(1));
  expect((await lee.act(closed, "arrive", { whole: true })).body.code).toBe("master_not_shipped");
  expect((await dan.act(await toLeeds(1), "arrive", { whole: true })).body.code).toBe("wrong_site");
});

test("cartons keep one timeline, on to another master or into the mailroom, and the manifest stands", async () => {
  const master = await toLeeds(2);
  const [onward, local] = master.children;
  const manifest = () => ok(dan.get(`/masters/${master.id}/manifest.pdf`));
  const printed = await manifest();

  const second = await lee.ship([onward.trackingNo]);
  const legs = (await lee.carton(onward)).events.filter(({ type }) => type === "shipped");
  expect(legs.map(({ masterId }) => masterId)).toEqual([master.id, second.id]);

  await ok(lee.act(master, "arrive", { whole: true }));
  const { version } = await lee.carton(local);
  const weighed = await ok(lee.patch(`/packages/${local.id}`, { version, weightKg: 9 }));
  expect((await ok(lee.event(weighed, "moved_to_mailroom"))).module).toBe("internal_ops");

  expect(await fates(master)).toEqual(["arrived", "arrived"]);
  expect((await manifest()).equals(printed)).toBe(true);
});

test("a master cannot be shipped to a deleted site", async () => {
  const site = await acme.addSite("Former depot");
  await ok(acme.admin.delete(`/sites/${site.id}`));
  const master = await dan.loadAndClose(cartonNumbers(1));

  expect((await dan.label(master, { destinationSiteId: site.id })).status).toBe(404);
  expect((await dan.read(master)).status).toBe("closed");
});

test("a carton cannot be moved to the mailroom of a company without Internal Ops", async () => {
  const { dock } = await server.company({ modules: ["crossdock"] });
  const carton = await dock.receive({ module: "crossdock" });
  expect((await dock.event(carton, "moved_to_mailroom")).body.code).toBe("module_off");
});
