import { ssccFor } from "@handtrail/domain";
import sharp from "sharp";
import { expect, test } from "vitest";
import { cartonNumbers, dockAt, dockHand, setGs1Prefix } from "../../test/support/dock";
import { photo } from "../../test/support/images";
import { pdfBarcodes, pdfPages, pdfPicture, pdfText } from "../../test/support/pdf";
import { ok } from "../../test/support/staff";
import { useServer } from "../../test/support/useServer";

const server = await useServer();
const dan = dockHand((await server.company()).dock);
const millimetres = (dots) => (dots * 25.4) / 203;
const lettersOf = (text) => text.replace(/[\s,]/g, "");

async function labelled(hand, leg = {}) {
  const master = await hand.ship(cartonNumbers(1), leg);
  return { ...master, pdf: await ok(hand.get(master.labelUrl)) };
}

test("the label is one 4 × 6 inch page that says from, to, carrier, count, weight and date", async () => {
  const cartons = [await dan.receive({ weightKg: 1200 }), await dan.receive({ weightKg: 0.5 })];
  const master = await dan.ship(cartons.map(({ trackingNo }) => trackingNo));
  const { headers, body: pdf } = await dan.get(master.labelUrl);
  expect(headers.get("Content-Type")).toBe("application/pdf");
  expect(await sharp(await pdfPicture(pdf)).metadata()).toMatchObject({ width: 812, height: 1218 });

  const [page, ...others] = await pdfPages(pdf);
  const date = new Date(master.shippedAt).toLocaleDateString("en-GB", {
    dateStyle: "medium",
    timeZone: "Europe/London",
  });
  for (const words of [
    "Acme Ltd",
    "Northgate Depot 4 Quay Road Hull HU1 2AB",
    "DHL",
    "CARTONS 2",
    "1,200.5 kg",
    date,
  ])
    expect(page).toContain(words);
  expect(page).not.toContain("SSCC");
  expect(others).toEqual([]);
});

test.each(["PAL1", "W".repeat(30), "1A".repeat(15), "1234".padEnd(30, "5")])(
  "without a GS1 prefix, %s reads back at 203 dpi",
  async (reference) => {
    expect(await pdfBarcodes((await labelled(dan, { reference })).pdf)).toMatchObject([
      { format: "QRCode", text: reference },
      { symbologyIdentifier: "]C0", text: reference },
    ]);
  },
);

test("with a GS1 prefix, the lowest barcode is an SSCC in GS1-128 of the standard size", async () => {
  const company = await server.company();
  await setGs1Prefix(server, company, "4012345");
  const { sscc, pdf } = await labelled(dockHand(company.dock), { sscc: "999999999999999999" });
  expect(sscc).toBe("040123450000000016");
  expect(await pdfText(pdf)).toContain(`(00) ${sscc}`);

  const { position, ...lowest } = (await pdfBarcodes(pdf)).at(-1);
  expect(lowest).toMatchObject({ symbologyIdentifier: "]C1", text: `00${sscc}` });
  const { topLeft, topRight, bottomLeft } = position;
  expect(millimetres(topRight.x - topLeft.x) / 156).toBeCloseTo(0.5, 2);
  expect(millimetres(bottomLeft.y - topLeft.y)).toBeGreaterThanOrEqual(31.75);
  expect(millimetres(Math.min(topLeft.x, 812 - topRight.x))).toBeGreaterThanOrEqual(5);
});

test("serial numbers run on into the extension digit, and then stop", () => {
  expect(ssccFor("4012345", 3_000_000_001)).toBe("340123450000000017");
  expect(ssccFor("401234567890", 99_999)).toMatch(/^94012345678909999\d$/);
  expect(() => ssccFor("401234567890", 100_000)).toThrow("Every SSCC");
});

test("masters that ship at once get different SSCCs", async () => {
  const company = await server.company();
  await setGs1Prefix(server, company, "4012345");
  const shipped = await Promise.all(
    [1, 2, 3, 4].map(() => dockHand(company.dock).ship(cartonNumbers(1))),
  );
  expect(new Set(shipped.map(({ sscc }) => sscc)).size).toBe(4);
});

test("a reprint is the same file after the company and its sites have changed", async () => {
  const company = await server.company();
  const hand = dockHand(company.dock);
  const { id: destinationSiteId } = await company.addSite("Leeds");
  const { labelUrl, pdf } = await labelled(hand, { destinationSiteId });
  const { db } = server.context;
  await db.rows("UPDATE sites SET name = name || ' 2', address = 'Moved' WHERE company_id = $1", [
    company.id,
  ]);
  await db.rows(
    "UPDATE companies SET name = 'Zenith', timezone = 'Pacific/Kiritimati', gs1_prefix = '4012345' WHERE id = $1",
    [company.id],
  );
  expect((await ok(hand.get(labelUrl))).equals(pdf)).toBe(true);
});

test.each([
  ["Polish, Greek and Cyrillic", "Żółć Sp. z o.o., Łódź\nΑποθήκη Θεσσαλονίκης\nСклад «Їжак», Київ"],
  ["300 wide letters", "WWWWWWWWW ".repeat(30).trim()],
  ["one unbroken word", "Ш".repeat(300)],
  ["many lines", Array.from({ length: 30 }, (_, i) => `Line ${i}`).join("\r\n")],
  ["tabs and PDF syntax", "Unit (4)\t\\) Tj ET\n\n<b>Hull</b>"],
])("a destination of %s prints in full", async (_, destination) => {
  const { pdf } = await labelled(dan, { destination });
  expect((await pdfPages(pdf)).map(lettersOf)).toEqual([
    expect.stringContaining(lettersOf(destination)),
  ]);
  expect(await pdfBarcodes(pdf)).toHaveLength(2);
});

test("the longest names and addresses of a company and its sites print in full", async () => {
  const long = (words, length) => words.repeat(20).slice(0, length).trim();
  const name = long("Przedsiębiorstwo Spedycyjne ", 120);
  const [from, to] = [long("Αποθήκη Πειραιά ", 120), long("Распределительный центр ", 120)];
  const address = long("Aleja Jana Pawła II 175, Łódź, ", 300);
  const nextCarrier = long("Międzynarodowy Transport ", 60);
  const company = await server.company({ name });
  const { id: destinationSiteId } = await company.addSite(to, { address });
  const hand = await dockAt(company, from, { address });
  const { id, pdf } = await labelled(hand, { destinationSiteId, nextCarrier });
  for (const paper of [pdf, await ok(hand.get(`/masters/${id}/manifest.pdf`))]) {
    const text = lettersOf(await pdfText(paper));
    for (const words of [name + from + address, name + to + address, nextCarrier])
      expect(text).toContain(lettersOf(words));
  }
});

test("the manifest gives each carton's damage, and a partial weight as such", async () => {
  const carton = await dan.receive({ trackingNo: "AAA-0001", weightKg: 2.5, pieces: 3 });
  await ok(dan.upload(`/packages/${carton.id}/photos`, await photo(), { kind: "photo" }));
  await ok(dan.event(carton, "damaged", { damageType: "crushed" }));
  const { id } = await dan.ship(["W".repeat(40), "AAA-0001"]);
  const text = await pdfText(await ok(dan.get(`/masters/${id}/manifest.pdf`)));
  for (const words of [
    "1 AAA-0001 3 2.5 kg Crushed",
    `2 ${"W".repeat(40)} 1 – None`,
    "Over 2.5 kg",
  ])
    expect(text).toContain(words);
});

test.each(["東京都", "תל אביב"])("the unprintable destination %s is rejected", async (city) => {
  const master = await dan.loadAndClose(cartonNumbers(1));

  const { body } = await dan.label(master, { destination: `Depot 4\n${city}` });

  expect(body.details.destination).toContain(`cannot print "${city[0]}"`);
  expect((await dan.read(master)).status).toBe("closed");
});
