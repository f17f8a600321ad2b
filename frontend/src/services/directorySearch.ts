import { type Employee, foldName, searchWords } from "@handtrail/domain";

const folded = new WeakMap<Employee, string>();

function textOf(employee: Employee): string {
  const text = folded.get(employee) ?? foldName(`${employee.name} ${employee.department}`);
  folded.set(employee, text);
  return text;
}

/** The employees whose name or department holds every word of a query, by name. */
export function findEmployees(employees: Employee[], query: string): Employee[] {
  const words = searchWords(query);
  return employees
    .filter(
      (employee) => !employee.archived && words.every((word) => textOf(employee).includes(word)),
    )
    .sort((a, b) => (textOf(a) < textOf(b) ? -1 : 1));
}
