import { once } from "node:events";
import { Writable } from "node:stream";
import { setImmediate as nextTurn } from "node:timers/promises";
import fc from "fast-check";
import Papa from "papaparse";
import { expect, test } from "vitest";
import { ok } from "../../test/support/staff";
import { useServer } from "../../test/support/useServer";
import { asText, sendCsv } from "../src/reports/csv";

const server = await useServer();
const rowsOf = (bytes) => Papa.parse(bytes.toString(), { header: true, skipEmptyLines: true }).data;
const exported = async (admin, address) => rowsOf(await ok(admin.get(address)));

test.each([
  "=1+1",
  "+447400123456",
  "-2",
  "@SUM(A1)",
  " =1",
  "＝1",
  "9400111899223104726586",
  "123456789012",
  "0042",
  "12E45",
  "1-2-3",
  "MAR-1",
  "1-SEPT-24",
])("%s is marked as text", (text) => expect(asText(text)).toBe(`'${text}`));

test.each([
  "1Z7Q4W2X0358204171",
  "ABC-1234",
  "1001",
  "E-1-2",
  "A-1-2",
  "May",
  "O'Brien, Zoë",
  "ann@example.com",
  "",
])("%s is left alone", (text) => expect(asText(text)).toBe(text));

test("no cell starts a formula, whichever separator the spreadsheet expects", () => {
  const texts = fc.string({ unit: fc.constantFrom(...'=+-@;,\t\n\r" a1'), maxLength: 8 });
  fc.assert(
    fc.property(texts, fc.constantFrom(",", ";", "\t"), (text, delimiter) => {
      const cells = Papa.parse(Papa.unparse([["first", asText(text)]]), { delimiter }).data.flat();
      expect(cells.filter((cell) => /^\s*[=+\-@]/.test(cell))).toEqual([]);
    }),
    { seed: 1, numRuns: 2000 },
  );
});

test("an export waits for a slow reader, and stops for one who leaves", async () => {
  let [asked, closed] = [0, false];
  async function* endless() {
    try {
      for (; ; asked++) yield ["x".repeat(100_000)];
    } finally {
      closed = true;
    }
  }
  const reader = new Writable({ write: () => reader.emit("stalled") });
  const stalled = once(reader, "stalled");
  const file = {
    name: "endless",
    cells: { Text: (line) => line },
    times: {},
    timezone: "UTC",
    madeAt: new Date(),
  };
  const sending = sendCsv({ attachment: () => reader }, file, endless());
  await stalled;
  await nextTurn();
  expect(asked).toBeLessThan(2);
  reader.destroy();
  await sending;
  expect(closed).toBe(true);
});

test("packages come out with names and local times, and the export is logged", async () => {
  const { admin, clerk, addEmployee, addBin } = await server.company({ timezone: "Asia/Kolkata" });
  const parcel = await clerk.assign(
    await clerk.receive({ trackingNo: "9400111899223104726586", weightKg: 1.5 }),
    await addEmployee('=HYPERLINK("x"), Zoë'),
  );
  await ok(clerk.event(parcel, "held", { locationId: (await addBin("7")).id }));
  await clerk.receive();

  const { headers, body } = await admin.get("/reports/packages.csv?status=held");
  expect(headers.get("Content-Type")).toBe("text/csv; charset=utf-8");
  expect([...body.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
  const inIndia = new Date(Date.parse(parcel.createdAt) + 5.5 * 3_600_000).toISOString();
  expect(rowsOf(body)).toMatchObject([
    {
      "Tracking number": "'9400111899223104726586",
      Status: "Held",
      Site: "Main site",
      Recipient: `'=HYPERLINK("x"), Zoë`,
      Location: "A-1-7",
      "Weight (kg)": "1.5",
      "Received (Asia/Kolkata)": inIndia.slice(0, 19).replace("T", " "),
      "Finished (Asia/Kolkata)": "",
    },
  ]);
  expect((await ok(admin.get("/company/log"))).items[0].summary).toBe("Exported packages");
});

test("an export of several batches holds each row once", async () => {
  const { admin, clerk } = await server.company();
  const at = new Date().toISOString();
  const numbers = Array.from({ length: 2200 }, (_, i) => `BULK-${1000 + i}`);
  const actions = numbers.map((trackingNo) =>
    clerk.action(
      "package.created",
      crypto.randomUUID(),
      { module: "internal_ops", trackingNo, carrier: "ups" },
      { at },
    ),
  );
  while (actions.length > 0) await clerk.sync(actions.splice(0, 200));
  for (const filters of ["", "query=bulk&from=2020-01-01&to=2999-01-01"]) {
    const rows = await exported(admin, `/reports/packages.csv?${filters}`);
    expect(rows.map((row) => row["Tracking number"]).sort()).toEqual(numbers);
  }
});

test("orders and masters are exported while the company has their module", async () => {
  const { admin, setModules } = await server.company();
  await ok(
    admin.post("/orders", {
      orderNo: "000123",
      customerName: "Cy Young",
      customerPhone: "07400 123456",
    }),
  );
  await ok(admin.post("/masters", { reference: "PALLET-1" }));
  expect(await exported(admin, "/reports/orders.csv")).toMatchObject([
    { "Order number": "'000123", Phone: "'+447400123456" },
  ]);
  expect(await exported(admin, "/reports/packages.csv")).toMatchObject([
    { Order: "'000123", Recipient: "Cy Young" },
  ]);
  expect(await exported(admin, "/reports/masters.csv")).toMatchObject([
    { Reference: "PALLET-1", Status: "Open" },
  ]);

  await setModules(["crossdock"]);
  expect((await admin.get("/reports/orders.csv")).body.code).toBe("module_off");
  expect(await exported(admin, "/reports/packages.csv")).toEqual([]);
});

test("a link works once, for a minute, while its maker is still an admin", async () => {
  const { admin, clerk, hire } = await server.company();
  const maker = await hire("admin");
  await Promise.all([clerk.receive({ trackingNo: "WANTED-1" }), clerk.receive()]);
  const link = async () =>
    (await ok(maker.post("/reports/packages/link", { query: "wanted" }))).url;
  const statusAfter = async (something) => {
    const url = await link();
    await something(url);
    return (await server.stranger.get(url)).status;
  };
  expect(await exported(server.stranger, await link())).toMatchObject([
    { "Tracking number": "WANTED-1" },
  ]);
  expect(await statusAfter((url) => server.stranger.get(url))).toBe(401);
  expect(await statusAfter(() => server.travel(61_000))).toBe(401);
  expect(await statusAfter(() => admin.patch(`/users/${maker.id}`, { role: "clerk" }))).toBe(403);
  expect(
    (await admin.post("/reports/packages/link", { from: "2026-02-02", to: "2026-02-01" })).body,
  ).toHaveProperty("details.to");
});
