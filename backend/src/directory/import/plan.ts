import { randomUUID } from "node:crypto";
import {
  type Employee,
  IMPORT_FIELD_NAMES,
  type ImportReport,
  type ImportRow,
  type ImportVerdict,
  LIMITS,
  newEmployee,
  whereabouts,
} from "@handtrail/domain";
import { matchPeople } from "./matching";
import { forEachSharing } from "./pairing";
import type { Person } from "./people";

/** What an import would do: the records to save, and the same in words. */
export class ImportPlan {
  readonly counts: ImportReport["counts"] = {
    new: 0,
    changed: 0,
    unchanged: 0,
    faulty: 0,
    missing: 0,
  };
  readonly rows: ImportRow[] = [];
  readonly toSave: Employee[] = [];

  note(
    verdict: ImportVerdict,
    { name, line }: { name: string; line?: number },
    detail: string,
  ): void {
    if (++this.counts[verdict] <= LIMITS.pageRows)
      this.rows.push({ verdict, line: line ?? null, name, detail });
  }
}

const COMPARED = ["name", "staffNo", "email", "department", "desk", "active"] as const;

function inWords(value: string | boolean | null): string {
  if (typeof value === "boolean") return value ? "Active" : "Inactive";
  return value || "none";
}

function particulars(employee: Employee): string {
  const { staffNo, email, active } = employee;
  return [staffNo, email, whereabouts(employee), !active && inWords(active)]
    .filter(Boolean)
    .join(" · ");
}

function differences(before: Employee, after: Employee): string {
  return COMPARED.filter((field) => before[field] !== after[field])
    .map(
      (field) =>
        `${IMPORT_FIELD_NAMES[field]}: ${inWords(before[field])} → ${inWords(after[field])}`,
    )
    .join(" · ");
}

function updated(employee: Employee, person: Person, listsEveryone: boolean): Employee {
  const {
    name,
    department = employee.department,
    desk = employee.desk,
    email = employee.email,
    staffNo = employee.staffNo,
    // So the right file undoes what a wrong one deactivated.
    active = employee.active || listsEveryone,
  } = person;
  return { ...employee, name, department, desk, email, staffNo, active };
}

export async function planImport(
  companyId: string,
  people: Person[],
  directory: Employee[],
  deactivateMissing: boolean,
): Promise<ImportPlan> {
  const { pairs, unlisted } = await matchPeople(people, directory);
  const plan = new ImportPlan();
  await forEachSharing(people, (person) => {
    if (person.fault) return plan.note("faulty", person, person.fault);
    const before = pairs.get(person);
    const after = before
      ? updated(before, person, deactivateMissing)
      : newEmployee(companyId, randomUUID(), person);
    const changes = before && differences(before, after);
    if (changes === "") return plan.note("unchanged", person, particulars(after));
    plan.note(before ? "changed" : "new", person, changes ?? particulars(after));
    plan.toSave.push(after);
  });
  // Someone whose row is faulty has not left.
  const faultyNames = new Set(people.filter(({ fault }) => fault).map(({ name }) => name));
  await forEachSharing(unlisted, (employee) => {
    if (!employee.active || faultyNames.has(employee.name)) return;
    plan.note("missing", employee, particulars(employee));
    if (deactivateMissing) plan.toSave.push({ ...employee, active: false });
  });
  return plan;
}
