import {
  countOf,
  type Employee,
  type ImportQuery,
  type ImportReport,
  importTally,
  LIMITS,
  Refusal,
  refuse,
} from "@handtrail/domain";
import type { Caller } from "../../auth/caller";
import { adminChange } from "../../company/adminLog";
import type { Context } from "../../context";
import type { Sql } from "../../db/database";
import { saveEmployees, wholeDirectory } from "../employeeSql";
import { findLayout, type Layout } from "./layout";
import { type Person, readPeople } from "./people";
import { ImportPlan, planImport } from "./plan";
import { announceProgress } from "./progress";
import { sheetsIn } from "./sheet";

const SAVED_AT_ONCE = 1000;
/** Each pending import holds its file, of up to `LIMITS.importBytes`, in memory. */
const MAX_PENDING_IMPORTS = 8;

function reportOf(
  layout: Layout,
  { counts, rows }: ImportPlan,
  skippedLines: number[],
): ImportReport {
  return {
    sheets: layout.sheetNames,
    sheet: layout.sheetInDoubt ? null : layout.sheet.name,
    headerLine: layout.header?.line ?? 0,
    columns: layout.columns,
    question: layout.question ?? null,
    skippedLines: skippedLines.slice(0, LIMITS.pageRows),
    counts,
    rows,
  };
}

function requireNoFaults({ counts, rows }: ImportPlan): void {
  const faults = rows.filter(({ verdict }) => verdict === "faulty");
  const [first] = faults;
  if (!first) return;
  refuse(
    "faulty_rows",
    `Nothing was imported: the file has ${countOf(counts.faulty, "faulty row")}. Row ${first.line}: ${first.detail}`,
    Object.fromEntries(faults.map(({ line, detail }) => [`line ${line}`, detail])),
  );
}

async function saveAll(tx: Sql, companyId: string, employees: Employee[]): Promise<void> {
  const total = employees.length;
  for (let start = 0; start < total; start += SAVED_AT_ONCE) {
    const batch = employees.slice(start, start + SAVED_AT_ONCE);
    await saveEmployees(tx, companyId, batch);
    await announceProgress(tx, companyId, { saved: start + batch.length, total });
  }
}

function carryOut(
  context: Context,
  caller: Caller,
  people: Person[],
  deactivateMissing: boolean,
): Promise<ImportPlan> {
  const companyId = caller.company.id;
  return adminChange(context, caller, async (tx, log) => {
    // Of two imports at once, the second must see whom the first added.
    await tx.rows("SELECT pg_advisory_xact_lock(hashtext('import'), hashtext($1))", [companyId]);
    // Locked, so that nobody who is edited or erased meanwhile is written back as they were.
    const directory = await wholeDirectory(tx, companyId, "FOR NO KEY UPDATE");
    const plan = await planImport(companyId, people, directory, deactivateMissing);
    requireNoFaults(plan);
    await saveAll(tx, companyId, plan.toSave);
    await log(`Imported employees: ${importTally(plan.counts, deactivateMissing)}`);
    return plan;
  });
}

async function runImport(
  context: Context,
  caller: Caller,
  file: Buffer,
  { dryRun, deactivateMissing, ...choices }: ImportQuery,
): Promise<ImportReport> {
  const layout = findLayout(await sheetsIn(file), choices);
  if (layout.question)
    return dryRun
      ? reportOf(layout, new ImportPlan(), [])
      : refuse("ambiguous_file", layout.question);
  const { people, skippedLines } = await readPeople(layout);
  const { id } = caller.company;
  const plan = dryRun
    ? await planImport(id, people, await wholeDirectory(context.db, id), deactivateMissing)
    : await carryOut(context, caller, people, deactivateMissing);
  return reportOf(layout, plan, skippedLines);
}

let lastImport: Promise<unknown> = Promise.resolve();
let pendingImportCount = 0;

/** Runs one import at a time per process, which bounds memory and database connections. */
export const importEmployees: typeof runImport = async (...call) => {
  if (pendingImportCount >= MAX_PENDING_IMPORTS)
    throw new Refusal(
      429,
      "too_many",
      "The server is busy with other imports. Try again in a minute.",
    );
  pendingImportCount++;
  const report = lastImport.then(() => runImport(...call));
  lastImport = Promise.allSettled([report]).then(() => pendingImportCount--);
  return report;
};
