import { expect, test } from "vitest";
import { photo } from "../../test/support/images";
import { ok } from "../../test/support/staff";
import { useServer } from "../../test/support/useServer";

const server = await useServer();
const setClock = (time) => (server.context.clock = () => new Date(time));
const overview = (admin, query = "") => ok(admin.get(`/reports/overview?${query}`));

test("days are the company's, also over a change of the clocks", async () => {
  setClock("2031-03-07T23:59:00-05:00");
  const { admin, clerk } = await server.company({
    timezone: "America/New_York",
    modules: ["internal_ops"],
  });
  for (const time of [
    "07T23:59:59-05:00",
    "08T00:00:00-05:00",
    "09T00:30:00-05:00",
    "09T23:59:00-04:00",
    "10T00:00:00-04:00",
    "10T21:00:00-04:00",
    "10T23:00:00-04:00",
  ]) {
    setClock(`2031-03-${time}`);
    await clerk.receive();
  }
  expect(await overview(admin, "days=3")).toMatchObject({
    today: [{ module: "internal_ops", received: 3, handedOver: 0, open: 7 }],
    volume: [
      { day: "2031-03-08", received: 1 },
      { day: "2031-03-09", received: 2 },
      { day: "2031-03-10", received: 3 },
    ],
    ageBands: [1, 1, 2, 3, 0, 0],
  });
  const within = async (span) => (await ok(admin.get(`/reports/packages?${span}`))).items.length;
  expect([
    await within("from=2031-03-09&to=2031-03-09"),
    await within("to=2031-03-07"),
    await within("from=2031-03-10"),
  ]).toEqual([2, 1, 3]);
});

test("handover times, ageing and damage leave out mis-scans and reopened deliveries", async () => {
  setClock("2031-05-01T08:00:00Z");
  const { admin, clerk, addEmployee } = await server.company();
  const ann = await addEmployee("Ann Reed");
  const parcels = [];
  for (let i = 0; i < 4; i++) parcels.push(await clerk.assign(await clerk.receive(), ann));
  await ok(
    clerk.event(await clerk.receive({ carrier: "dhl" }), "closed", { closedReason: "mis_scan" }),
  );

  let delivered;
  for (const [i, time] of ["08:30", "10:00", "18:00", "19:00"].entries()) {
    setClock(`2031-05-01T${time}:00Z`);
    delivered = await clerk.deliver(parcels[i]);
  }
  await ok(admin.event(delivered, "reopened", { note: "Wrong desk" }));
  const [wet] = [await clerk.receive({ carrier: "dhl" }), await clerk.receive({ carrier: "dhl" })];
  await ok(clerk.upload(`/packages/${wet.id}/photos`, await photo(), { kind: "photo" }));
  await ok(clerk.event(wet, "damaged", { damageType: "wet" }));

  const figures = await overview(admin, "days=1&module=internal_ops");
  expect(figures).toMatchObject({
    today: [{ received: 6, handedOver: 3, open: 3 }],
    handoverTimes: [
      { module: "internal_ops", count: 3, medianMinutes: 120, ninetiethMinutes: 600 },
    ],
    handoverBands: [1, 1, 1, 0, 0, 0],
    ageBands: [2, 0, 1, 0, 0, 0],
    damage: [{ carrier: "dhl", received: 2, damaged: 1 }],
  });
  expect(figures.oldest[0]).toMatchObject({ id: delivered.id, personName: "Ann Reed" });
});

test("a site keeps its figures after its cartons have arrived at the next", async () => {
  setClock("2031-05-01T08:00:00Z");
  const { admin, dock, siteId, addSite, hire } = await server.company({ modules: ["crossdock"] });
  const depot = await addSite("Depot");
  const master = await ok(dock.post("/masters", {}));
  await ok(dock.post(`/masters/${master.id}/children`, { trackingNo: "CARTON-1" }));
  await ok(dock.post(`/masters/${master.id}/close`));
  setClock("2031-05-01T10:00:00Z");
  await ok(
    dock.post(`/masters/${master.id}/label`, { nextCarrier: "dhl", destinationSiteId: depot.id }),
  );
  await (
    await hire("dock", { siteId: depot.id })
  ).receive({ module: "crossdock", trackingNo: "CARTON-2" });
  await ok(
    (await hire("dock", { siteId: depot.id })).post(`/masters/${master.id}/arrive`, {
      whole: true,
    }),
  );

  expect(await overview(admin, `siteId=${siteId}`)).toMatchObject({
    today: [{ received: 1, handedOver: 1, open: 0 }],
    handoverTimes: [{ medianMinutes: 120 }],
  });
  expect((await overview(admin, `siteId=${depot.id}`)).today).toMatchObject([
    { received: 2, handedOver: 0, open: 2 },
  ]);
});

test("it is empty without modules, and refuses a stranger's site or a long period", async () => {
  const { admin } = await server.company({ modules: [] });
  expect(await overview(admin)).toMatchObject({
    today: [],
    oldest: [],
    damage: [],
    handoverTimes: [],
  });
  const status = async (query) => (await admin.get(`/reports/overview?${query}`)).status;
  expect(await status(`siteId=${(await server.company()).siteId}`)).toBe(404);
  expect(await status("module=crossdock")).toBe(403);
  expect(await status("days=365")).toBe(400);
});
