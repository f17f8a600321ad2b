import fc from "fast-check";
import { unzipSync, zipSync } from "fflate";
import { describe, expect, test } from "vitest";
import { adminRateLimits } from "../src/company/adminRateLimits";
import {
  csvOf,
  importingCompany,
  staffRows,
  withPart,
  workbookOf,
} from "../../test/support/spreadsheets";
import { useServer } from "../../test/support/useServer";

const server = await useServer();

const HEADINGS = ["Staff number", "Name", "Email", "Department", "Desk"];
const ROWS = [
  ["00123", "José Müller", "jose@example.com", "Sales, North", "2.14"],
  ["00007", "Zoë O’Neil", "zoe@example.com", "R&D", "B7"],
];
const PEOPLE = ROWS.map(([staffNo, name, email, department, desk]) => ({
  staffNo,
  name,
  email,
  department,
  desk,
  active: true,
}));
const TABLE = [HEADINGS, ...ROWS];
const CLEAN = csvOf(TABLE);
const WORKBOOK = await workbookOf({ Staff: TABLE });
const SHEET = "xl/worksheets/sheet1.xml";
const inColumn = (column, change) => [
  HEADINGS,
  ...ROWS.map((row) => row.with(column, change(row[column]))),
];
const withNamesApart = (headings) =>
  csvOf([headings, ...ROWS.map((row) => row.toSpliced(1, 1, ...row[1].split(" ").reverse()))]);

test.each(
  Object.entries({
    "a clean file": CLEAN,
    semicolons: csvOf(TABLE, { delimiter: ";" }),
    "a sep= line": `sep=|\n${csvOf(TABLE, { delimiter: "|" })}`,
    "old Mac line ends": csvOf(TABLE, { newline: "\r" }),
    "a BOM before a quoted heading": `\ufeff${csvOf(TABLE, { quotes: true })}`,
    "Windows-1252": Buffer.from(CLEAN.replace("’", "\x92"), "latin1"),
    "UTF-16 with tabs": Buffer.from(`\ufeff${csvOf(TABLE, { delimiter: "\t" })}`, "utf16le"),
    "big-endian UTF-16": Buffer.from(`\ufeff${CLEAN}`, "utf16le").swap16(),
    "decomposed accents": CLEAN.normalize("NFD"),
    "other words and letter case": csvOf([
      ["EMPLOYEE_ID", " full name ", "E-Mail", "dept.", "Desk #"],
      ...ROWS,
    ]),
    "names apart": withNamesApart(["Staff no", "Surname", "First name", "Email", "Team", "Seat"]),
    "German headings": withNamesApart([
      "Pers.-Nr.",
      "Name",
      "Vorname",
      "E-Mail",
      "Abteilung",
      "Raum",
    ]),
    "a title above semicolons": `Staff list, January, all sites\nDepartment:;All\n\n${csvOf(TABLE, { delimiter: ";" })}`,
    "empty rows": CLEAN.replaceAll("\r\n", "\r\n\n,,,,\n"),
    "an empty first column": csvOf(TABLE.map((row) => ["", ...row, ""])),
    "headings again, and a total": csvOf([HEADINGS, ROWS[0], HEADINGS, ROWS[1], ["", "Total: 2"]]),
    "padded cells": csvOf(TABLE.map((row) => row.map((cell) => `\u00a0${cell}\u200b `))),
    "numbers guarded as formulas": csvOf(inColumn(0, (number) => `="${number}"`)),
    "emails from a mail program": csvOf(inColumn(2, (email) => `Someone <${email.toUpperCase()}>`)),
    "a workbook": WORKBOOK,
    "a workbook with a cover and a title": await workbookOf({
      Cover: [["HR report"]],
      Staff: [["Employees"], [], ...TABLE],
    }),
    "a workbook whose format shows the zeros": await workbookOf({
      Staff: inColumn(0, (number) => ({ value: Number(number), type: Number, format: "00000" })),
    }),
  }),
)("%s gives the same people", async (_, file) => {
  const acme = await importingCompany(server);
  await acme.load(file);
  expect(await acme.stored()).toEqual(PEOPLE);
});

describe("an ambiguous file asks, and takes the answer", async () => {
  test.each([
    [
      /Columns C \(“Email”\) and F \(“E-mail”\)/,
      csvOf([[...HEADINGS, "E-mail"], ...ROWS]),
      "columns=staffNo,name,email,department,desk,-",
    ],
    [
      /where the names are/,
      csvOf([["Numer", "Osoba", "Poczta", "Dział", "Biurko"], ...ROWS]),
      "columns=staffNo,name,email,department,desk",
    ],
    [/where the names are/, csvOf(ROWS), "headerLine=0&columns=staffNo,name,email,department,desk"],
    [
      /“Leavers”, “Staff”/,
      await workbookOf({ Leavers: staffRows(3), Staff: TABLE }),
      "sheet=Staff",
    ],
  ])("%s", async (question, file, answer) => {
    const acme = await importingCompany(server);
    expect((await acme.preview(file)).question).toMatch(question);
    expect((await acme.send(file)).body).toMatchObject({ status: 422, code: "ambiguous_file" });
    await acme.load(file, answer);
    expect(await acme.stored()).toEqual(PEOPLE);
  });
});

test("faulty rows are named by line and cause, and nothing is imported", async () => {
  const acme = await importingCompany(server);
  const rows = [
    ["1,Ann Reed,ann@example.com,yes", null],
    ["", null],
    ["2,,bo@example.com,yes", "The name is missing."],
    ["3,Cy Dunn,cy@,yes", "Email “cy@”: Enter an email address"],
    ["1,Di East,,yes", "Row 2 has the same staff number."],
    [",Ed Ford,ann@example.com,yes", "Row 2 has the same email."],
    ["1.23457E+11,Flo Gray,,yes", "has rounded this number"],
    ["4,Gus Hill,,maybe", "Write Active or Inactive."],
    ["5,Ives, Hal,,yes", "more cells than there are headings"],
    ["6,JosÃ© King,,yes", "garbled"],
    [`7,${"x".repeat(121)},,yes`, "at most 120 characters"],
  ];
  const file = ["Staff no,Name,Email,Active", ...rows.map(([row]) => row)].join("\n");
  const faults = (await acme.preview(file)).rows.filter(({ verdict }) => verdict === "faulty");
  expect(faults).toMatchObject(
    rows.flatMap(([, cause], index) =>
      cause ? { line: index + 2, detail: expect.stringContaining(cause) } : [],
    ),
  );
  expect((await acme.send(file)).body).toMatchObject({
    status: 422,
    details: { "line 4": "The name is missing." },
  });
  expect(await acme.stored()).toEqual([]);
});

test("rows keep their numbers through a long file with quoted line breaks", async () => {
  const acme = await importingCompany(server);
  const rows = staffRows(8000).map((row, index) => (index ? row.with(4, 'Two\r\n"lines"') : row));
  const report = await acme.preview(csvOf([...rows, ["9"]], { quotes: true }));
  expect(report.counts).toMatchObject({ new: 8000, faulty: 1 });
  expect(report.rows).toHaveLength(201);
  expect(report.rows.at(-1).line).toBe(8002);
});

describe("a file that cannot be read is refused with the cause", () => {
  const swollen = withPart(WORKBOOK, "xl/filler.xml", () => " ".repeat(101 * 2 ** 20));
  // Its size stands in the part's own header and again in the index.
  const lying = Buffer.from(swollen);
  lying.writeUInt32LE(100, lying.indexOf("xl/filler.xml") - 8);
  lying.writeUInt32LE(100, lying.lastIndexOf("xl/filler.xml") - 22);
  const unlisted = Buffer.from(swollen);
  for (const at of [14, 12]) unlisted[unlisted.length - at]--;

  test.each([
    ["over 20 MB", Buffer.alloc(21 * 2 ** 20, "a"), 413, "at most 20 MB"],
    ["over 100,000 rows", `Name\n${"Ann\n".repeat(100_001)}`, 413, "at most 100,000 rows"],
    ["a workbook that unpacks to far more", swollen, 413, "unpacks to more"],
    ["one that lies about its sizes", lying, 422, "damaged"],
    ["one that leaves a part out of its index", unlisted, 422, "damaged"],
    [
      "one with a row a billion down",
      withPart(WORKBOOK, SHEET, (xml) => xml.replace('<row r="3"', '<row r="999999999"')),
      413,
      "unpacks to more",
    ],
    [
      "a sparse sheet that passes the grid check and exceeds the converter's heap limit",
      withPart(WORKBOOK, SHEET, (xml) => xml.replace('<row r="3"', "<row r='999999999'")),
      413,
      "unpacks to more",
    ],
    ["half a workbook", WORKBOOK.subarray(0, 900), 422, "damaged"],
    ["another archive", zipSync({ "a.txt": new Uint8Array(3) }), 422, "not an Excel workbook"],
    ["an .xls", Buffer.from("d0cf11e0a1b11ae1", "hex"), 422, "old .xls"],
    [
      "a picture",
      Buffer.from("89504e470d0a1a0a0000000d", "hex"),
      422,
      "neither a workbook nor text",
    ],
    [
      "an open quote",
      `Name\nAnn\n"Bo\n${"Cy\n".repeat(200_000)}`,
      422,
      "Row 3 has a quotation mark",
    ],
    ["nothing", "", 422, "empty"],
    ["only headings", "Name,Email\n", 422, "lists nobody"],
  ])("%s", async (_, file, status, cause) => {
    const acme = await importingCompany(server);
    expect((await acme.send(file)).body).toMatchObject({
      status,
      message: expect.stringContaining(cause),
    });
  });
});

describe("odd input is imported or refused, and never imported twice", () => {
  const awkward = fc.constantFrom(
    "",
    "Ann",
    "ANN",
    "7",
    "007",
    "a@example.com",
    "b@example.com",
    "Name",
    '"',
    "\\",
    "{NULL}",
    "\u0301",
    "\ud800",
    "İ",
    "\ufdfa",
    "=1+1",
    "'; DROP TABLE employees; --",
    "__proto__",
    "\r\n",
    "😀".repeat(61),
  );
  const cell = fc.oneof({ arbitrary: awkward, weight: 3 }, fc.string({ unit: "binary" }));
  const table = fc
    .tuple(
      fc.shuffledSubarray(["Staff no", "Email", "Department", "Desk", "Status"]),
      fc.array(fc.array(cell, { minLength: 6, maxLength: 6 }), { maxLength: 3 }),
    )
    .map(([more, rows]) => [
      ["Name", ...more],
      ...rows.map((row) => row.slice(0, more.length + 1)),
    ]);
  const scratched = (file) =>
    fc
      .array(fc.tuple(fc.nat(file.length - 1), fc.nat(255)), { minLength: 1, maxLength: 3 })
      .map((changes) => {
        const bytes = Buffer.from(file);
        for (const [at, value] of changes) bytes[at] = value;
        return bytes;
      });

  test.each([
    ["cells", table.map((rows) => csvOf(rows)), 200],
    ["bytes", fc.uint8Array({ size: "medium" }), 100],
    ["a scratched CSV", scratched(Buffer.from(CLEAN)), 100],
    [
      "a scratched workbook",
      scratched(zipSync(unzipSync(WORKBOOK), { level: 0, mtime: "2020-01-01" })),
      15,
    ],
  ])("%s", async (_, files, numRuns) => {
    const acme = await importingCompany(server);
    const holds = fc.asyncProperty(files, async (file) => {
      await adminRateLimits.import.restore(server.context.db, acme.admin.id);
      const { status } = await acme.send(file);
      expect([200, 413, 422]).toContain(status);
      if (status === 200)
        expect((await acme.preview(file)).counts).toMatchObject({ new: 0, changed: 0, faulty: 0 });
    });
    await fc.assert(holds, { seed: 6, numRuns });
  });
});
