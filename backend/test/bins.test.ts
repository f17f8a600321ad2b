import { binName, readBinCode } from "@handtrail/domain";
import { expect, test } from "vitest";
import { pdfBarcodes, pdfPages } from "../../test/support/pdf";
import { ok } from "../../test/support/staff";
import { useServer } from "../../test/support/useServer";

const server = await useServer();
const generate = ({ admin }, range) => admin.post("/locations/generate", range);
const binsOf = async ({ admin }) => (await ok(admin.get("/locations?limit=200"))).items;

test("a range adds only the bins that are missing, also when it is sent twice at once", async () => {
  const acme = await server.company();
  await acme.addBin("2", { zone: "a", size: "S" });
  const range = { zones: "A-B", shelves: "1", bins: "1-2", size: "L", chilled: true };
  const answers = await Promise.all([ok(generate(acme, range)), ok(generate(acme, range))]);
  expect(answers.sort((a, b) => a.added - b.added)).toEqual([
    { added: 0, existing: 4 },
    { added: 3, existing: 1 },
  ]);
  const bins = (await binsOf(acme)).map((bin) => `${binName(bin)} ${bin.size} ${bin.chilled}`);
  expect(bins.sort()).toEqual(["A-1-1 L true", "B-1-1 L true", "B-1-2 L true", "a-1-2 S false"]);
});

test("another company's site gets no bins and gives no labels", async () => {
  const [acme, other] = [await server.company(), await server.company()];
  await other.addBin("1");
  const range = { zones: "A", shelves: "1", bins: "2", siteId: other.siteId };
  expect((await generate(acme, range)).status).toBe(404);
  expect((await acme.admin.get(`/locations/labels?siteId=${other.siteId}`)).status).toBe(404);
});

test.each([
  ["GB", 21],
  ["US", 30],
])(
  "in %s a sheet holds %i labels in shelf order, and each scans as its bin",
  async (country, perSheet) => {
    const acme = await server.company({ country });
    await ok(generate(acme, { zones: "A, Kühl", shelves: "1", bins: "1-31" }));
    const pdf = await ok(acme.admin.get("/locations/labels?zone=Kühl"));
    const firstSheet = Array.from({ length: perSheet }, (_, index) => `Kühl-1-${index + 1}`);
    const pages = await pdfPages(pdf);
    expect(pages).toHaveLength(2);
    expect(pages[0].match(/\S+-1-\d+/g)).toEqual(firstSheet);
    const bins = await binsOf(acme);
    const scanned = (await pdfBarcodes(pdf, { dpi: 300 })).map(({ text }) =>
      binName(readBinCode(text, bins)),
    );
    expect(scanned.sort()).toEqual(firstSheet.sort());
  },
);

test("one bin's label outlives its renaming", async () => {
  const acme = await server.company();
  const [{ id }] = [await acme.addBin("1"), await acme.addBin("2")];
  const codes = await pdfBarcodes(await ok(acme.admin.get(`/locations/labels?locationId=${id}`)));
  await ok(acme.admin.patch(`/locations/${id}`, { zone: "Z" }));
  const bins = await binsOf(acme);
  expect(codes.map(({ text }) => binName(readBinCode(text, bins)))).toEqual(["Z-1-1"]);
});

test("no labels, or too many, are refused with what to do", async () => {
  const acme = await server.company();
  expect((await acme.admin.get("/locations/labels")).body.code).toBe("no_bins");
  await ok(generate(acme, { zones: "B", shelves: "1-20", bins: "1-100" }));
  await acme.addBin("1");
  expect((await acme.admin.get("/locations/labels")).body.message).toContain("Choose a zone");
});
