import { randomUUID } from "node:crypto";
import { DAY, LIMITS } from "@handtrail/domain";
import { describe, expect, test } from "vitest";
import { cartonNumbers, dockAt, dockHand, setGs1Prefix } from "../../test/support/dock";
import { pdfPages } from "../../test/support/pdf";
import { ok } from "../../test/support/staff";
import { useServer } from "../../test/support/useServer";

const server = await useServer();
const acme = await server.company();
await setGs1Prefix(server, acme, "5012345");
const dan = dockHand(acme.dock);
const lee = await dockAt(acme, "Leeds");
const codeOf = async (call) => (await call).body.code;

describe("consolidating", () => {
  test("a reference is made unless one is typed, and is never used twice", async () => {
    expect((await dan.load([])).reference).toMatch(/^M-[0-9A-F]{8}$/);
    expect((await dan.load([], { reference: " pal-7 " })).reference).toBe("PAL-7");
    for (const reference of ["PAL-7", "P7", "W".repeat(31), "PAL/7"])
      expect((await dan.post("/masters", { reference })).body.details).toHaveProperty("reference");
  });

  test("a form that is sent twice starts one master", async () => {
    const id = randomUUID();
    const first = await dan.post("/masters", { id });
    expect(await dan.post("/masters", { id })).toMatchObject({ status: 200, body: first.body });
  });

  test("one scan receives and adds an unknown carton, and a second changes nothing", async () => {
    const master = await dan.load(["]C01z7q4w2x0358204171\r"]);
    expect(master.children).toMatchObject([
      { trackingNo: "1Z7Q4W2X0358204171", status: "consolidated" },
    ]);
    const again = await ok(dan.add(master, "1Z7Q4W2X0358204171"));
    expect(again).toMatchObject({ childCount: 1, version: master.version });
    expect(await dan.history(master.children[0])).toEqual(["received", "consolidated"]);
  });

  test("the totals follow adding, weighing and removing", async () => {
    const [light, heavy, bare] = await Promise.all(
      [0.1, 0.2, null].map((weightKg) => dan.receive({ weightKg })),
    );
    const master = await dan.load([light, heavy, bare].map(({ trackingNo }) => trackingNo));
    expect(master).toMatchObject({ childCount: 3, weightKg: 0.3, unweighedCount: 1 });

    await ok(dan.patch(`/packages/${bare.id}`, { version: 2, weightKg: 5 }));
    const lighter = await ok(dan.act(master, "remove", { packageId: heavy.id }));
    expect(lighter).toMatchObject({ childCount: 2, weightKg: 5.1, unweighedCount: 0 });
    expect(await dan.carton(heavy)).toMatchObject({ status: "received", masterId: null });
  });

  test("a carton on another master is refused with that master's name", async () => {
    const [number] = cartonNumbers(1);
    const { reference } = await dan.load([number]);
    expect((await dan.add(await dan.load([]), number)).body.message).toBe(
      `${number} is on master ${reference}.`,
    );
  });

  test("a closed master takes no change until it is reopened, and a shipped one never", async () => {
    const master = await dan.load(cartonNumbers(1));
    const [carton] = master.children;
    await ok(dan.act(master, "close"));
    expect(await codeOf(dan.add(master, "LATE-0001"))).toBe("master_closed");
    expect(await codeOf(dan.act(master, "remove", { packageId: carton.id }))).toBe("master_closed");
    expect((await ok(dan.get("/packages?query=LATE-0001"))).items).toEqual([]);

    await ok(dan.act(master, "reopen"));
    await ok(dan.add(master, "LATE-0001"));
    await ok(dan.label(await ok(dan.act(master, "close"))));
    expect(await codeOf(dan.act(master, "reopen"))).toBe("master_shipped");
    expect((await dan.history(carton)).slice(2)).toEqual([
      "master_closed",
      "master_reopened",
      "master_closed",
      "shipped",
    ]);
  });

  test("only an empty master can be discarded", async () => {
    expect(await codeOf(dan.act(await dan.load(cartonNumbers(1)), "discard"))).toBe(
      "master_not_empty",
    );
    expect((await ok(dan.act(await dan.load([]), "discard"))).finishedAt).not.toBeNull();
  });

  test("a master is loaded and shipped only at its own site", async () => {
    expect(await codeOf(lee.add(await dan.load([]), "FAR-0001"))).toBe("wrong_site");
    expect(await codeOf(lee.label(await dan.loadAndClose(cartonNumbers(1))))).toBe("wrong_site");
  });

  test("a master's label is not taken for a carton", async () => {
    const shipped = await dan.ship(cartonNumbers(1));
    const open = await dan.load([]);
    for (const scan of [open.reference, shipped.reference, `]C100${shipped.sscc}`]) {
      expect(await codeOf(dan.add(open, scan))).toBe("master_label");
      expect(await codeOf(lee.unload(shipped, scan))).toBe("master_label");
    }
  });

  test("a master may be named after a carton that goes on it", async () => {
    const { trackingNo } = await dan.receive();
    expect((await dan.load([trackingNo], { reference: trackingNo })).childCount).toBe(1);
  });
});

describe("a number that was seen before", () => {
  test("a closed parcel's number goes to a new carton on request", async () => {
    const old = await dan.receive();
    await ok(dan.event(old, "closed", { closedReason: "lost" }));
    const master = await dan.load([]);
    expect(await codeOf(dan.add(master, old.trackingNo))).toBe("duplicate_closed");
    await ok(dan.add(master, old.trackingNo, { reuseNumber: true }));
    expect((await dan.read(master)).children[0].id).not.toBe(old.id);
  });

  test("a carton that was left behind goes on the next master, and stays on the first manifest", async () => {
    const first = await dan.ship(cartonNumbers(1));
    const [carton] = first.children;
    const next = await dan.load([]);
    expect(await codeOf(dan.add(next, carton.trackingNo, { reuseNumber: true }))).toBe(
      "carton_shipped",
    );
    await ok(dan.add(next, carton.trackingNo, { stillHere: true }));
    expect((await dan.history(carton)).slice(-3)).toEqual(["shipped", "received", "consolidated"]);
    expect((await dan.read(first)).children).toMatchObject([{ id: carton.id, fate: "elsewhere" }]);
  });

  test("a long-shipped carton's number goes to a new carton on request", async ({
    onTestFinished,
  }) => {
    const company = await server.company();
    const first = await dockHand(company.dock).ship(["TOTE-0042"]);
    server.travel(45 * DAY);
    onTestFinished(() => void server.travel(-45 * DAY));
    const hand = dockHand(await company.hire("dock"));
    const next = await hand.load([]);
    expect((await hand.add(next, "TOTE-0042")).body.message).toContain("shipped 45 days ago");
    await ok(hand.add(next, "TOTE-0042", { reuseNumber: true }));
    expect(await hand.carton(first.children[0])).toMatchObject({
      status: "shipped",
      masterId: first.id,
    });

    const far = await dockAt(company, "Perth");
    expect((await ok(far.act(first, "arrive", { whole: true }))).shortCount).toBe(1);
  });
});

describe("shipping", () => {
  test("it needs a closed master, a carton, a carrier and a destination", async () => {
    expect(await codeOf(dan.label(await dan.load(cartonNumbers(1))))).toBe("master_open");
    expect(await codeOf(dan.label(await dan.loadAndClose([])))).toBe("master_empty");
    const master = await dan.loadAndClose(cartonNumbers(1));
    for (const leg of [
      { nextCarrier: "" },
      { destination: " " },
      { destinationSiteId: acme.siteId },
    ])
      expect(Object.keys((await dan.label(master, leg)).body.details)).toEqual(Object.keys(leg));
    const { siteId: foreign } = await server.company();
    expect((await dan.label(master, { destinationSiteId: foreign })).status).toBe(404);
    expect(await codeOf(dan.get(`/masters/${master.id}/label.pdf`))).toBe("master_not_shipped");
  });

  test("an add that races a close ends on one side of it", async () => {
    for (let round = 0; round < 6; round++) {
      const master = await dan.load([]);
      const calls = cartonNumbers(5).map((number) => () => dan.add(master, number));
      calls.splice(round, 0, () => dan.act(master, "close"));
      const answers = await Promise.all(calls.map((call) => call()));
      const [closed] = answers.splice(round, 1);
      const refused = answers.filter(({ body }) => body.code === "master_closed");

      const { children } = await dan.read(master);
      expect([children.length, closed.body.childCount]).toEqual([
        5 - refused.length,
        5 - refused.length,
      ]);
      for (const carton of children)
        expect((await dan.history(carton)).at(-1)).toBe("master_closed");
    }
  });

  test("of two masters that race for a carton, one gets it", async () => {
    const masters = [await dan.load([]), await dan.load([])];
    for (const number of [...cartonNumbers(1), (await dan.receive()).trackingNo]) {
      const codes = await Promise.all(masters.map((master) => codeOf(dan.add(master, number))));
      expect(codes.sort()).toEqual(["carton_taken", undefined]);
    }
  });

  test("label calls that race ship once, on one serial number", async () => {
    const master = await dan.loadAndClose(cartonNumbers(2));
    const [first, ...rest] = await Promise.all(
      ["Hull", "York", "Bath"].map((destination) => ok(dan.label(master, { destination }))),
    );
    expect(rest).toEqual([first, first]);
    for (const carton of (await dan.read(master)).children)
      expect((await dan.history(carton)).filter((type) => type === "shipped")).toHaveLength(1);
    const serialOf = ({ sscc }) => Number(sscc.slice(8, 17));
    expect(serialOf(await dan.ship(cartonNumbers(1)))).toBe(serialOf(first) + 1);
  });

  test(
    "a full master refuses one more, and its manifest lists every carton",
    { timeout: 120_000 },
    async () => {
      const numbers = Array.from({ length: LIMITS.masterChildren }, (_, i) => `FULL-${10_000 + i}`);
      const master = await dan.load(numbers);
      expect(await codeOf(dan.add(master, "ONE-MORE"))).toBe("master_full");
      await ok(dan.label(await ok(dan.act(master, "close"))));

      const pages = await pdfPages(await ok(dan.get(`/masters/${master.id}/manifest.pdf`)));
      expect(pages.join(" ").match(/FULL-\d+/g)).toEqual(numbers);
      for (const page of pages) expect(page).toContain("Tracking number");
      expect(pages.at(-1)).toContain(`Page ${pages.length} of ${pages.length}`);
    },
  );
});

test("search finds a master by reference, SSCC as scanned, destination and carrier", async () => {
  const company = await server.company();
  await setGs1Prefix(server, company, "5012345");
  const hand = dockHand(company.dock);
  const { sscc } = await hand.ship(["CTN-0001"], {
    reference: "PAL-1",
    destination: "Magazyn\nŁódź",
    nextCarrier: "Raben",
  });
  await hand.load([], { reference: "PAL-10" });
  const page = (filters) => ok(hand.get(`/masters?${new URLSearchParams(filters)}`));
  const find = async (filters) => (await page(filters)).items.map(({ reference }) => reference);

  for (const query of [`]C100${sscc}`, `(00) ${sscc}`, sscc, sscc.slice(-5), "lodz MAG", "raben"])
    expect(await find({ query }), query).toEqual(["PAL-1"]);
  expect(await find({ query: "]C0pal-1" })).toEqual(["PAL-10", "PAL-1"]);
  expect(await find({ label: "]C0pal-1" })).toEqual(["PAL-1"]);
  expect(await find({ query: "%" })).toEqual([]);
  expect(await find({ status: "open" })).toEqual(["PAL-10"]);
  expect(await find({ cursor: (await page({ limit: 1 })).next })).toEqual(["PAL-1"]);
});

test("masters and their papers are closed to other roles and companies", async () => {
  const { id, labelUrl } = await dan.ship(cartonNumbers(1));
  const rival = (await server.company()).dock;
  for (const path of [`/masters/${id}`, labelUrl, `/masters/${id}/manifest.pdf`]) {
    const answers = await Promise.all(
      [server.stranger, acme.clerk, rival, lee].map((who) => who.get(path)),
    );
    expect(answers.map(({ status }) => status)).toEqual([401, 403, 404, 200]);
  }
});
