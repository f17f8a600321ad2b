import { strFromU8, strToU8, unzipSync, zipSync } from "fflate";
import Papa from "papaparse";
import writeWorkbook from "write-excel-file/node";
import { ok } from "./staff";

const FIRST_NAMES = ["Amara", "Björn", "Chen", "Dalia", "Émile", "Farah", "Goran", "Hana", "Ivo"];
const NAME_STARTS = ["Ash", "Brook", "Carl", "Dun", "Ell", "Fair", "Gold", "Hart", "Lind", "Mar"];
const NAME_ENDS = ["berg", "by", "field", "ford", "ley", "son", "ton"];
const DEPARTMENTS = ["Finance", "Legal", "Research", "Sales", "Facilities"];

/** An HR export: headings, and so many people. Past 630, some are namesakes. */
export function staffRows(count) {
  const pick = (list, index) => list[index % list.length];
  return [
    ["Employee No.", "First Name", "Last Name", "Work Email", "Department", "Desk"],
    ...Array.from({ length: count }, (_, index) => [
      String(index + 1).padStart(6, "0"),
      pick(FIRST_NAMES, index),
      pick(NAME_STARTS, index) + pick(NAME_ENDS, index),
      `person${index + 1}@example.com`,
      pick(DEPARTMENTS, index >> 3),
      `${1 + (index % 12)}.${index % 97}`,
    ]),
  ];
}

export const csvOf = (rows, options?) => Papa.unparse(rows, options);

/** Takes the rows of each sheet by its name. */
export const workbookOf = (sheets) =>
  writeWorkbook(Object.entries(sheets).map(([sheet, data]) => ({ sheet, data }))).toBuffer();

/** The workbook with one of its parts rewritten. */
export function withPart(workbook, name, rewrite) {
  const parts = unzipSync(workbook);
  const text = rewrite(name in parts ? strFromU8(parts[name]) : "");
  return Buffer.from(zipSync({ ...parts, [name]: strToU8(text) }, { level: 1 }));
}

/** A new company, and the calls of its admin that the import's tests are made of. */
export async function importingCompany(server) {
  const acme = await server.company();
  const send = (file, query = "") => acme.admin.upload(`/employees/import?${query}`, file);
  return {
    ...acme,
    send,
    load: (file, query?) => ok(send(file, query)),
    preview: (file, query = "") => ok(send(file, `dryRun=true&${query}`)),
    async stored() {
      const { items } = await ok(acme.admin.get("/employees?limit=200"));
      return items.map(({ id, companyId, archived, ...person }) => person);
    },
  };
}
