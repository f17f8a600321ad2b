import { type Employee, foldName, searchWords } from "@handtrail/domain";

/**
 * Returns a function that finds the employees whose name or department contains every word of a
 * query, sorted by name. Normalising and sorting happen once here, not on each keystroke.
 */
export function createEmployeeSearch(employees: Employee[]): (query: string) => Employee[] {
  const entries = employees
    .filter(({ archived }) => !archived)
    .map((employee) => ({ employee, text: foldName(`${employee.name} ${employee.department}`) }))
    .sort((left, right) => (left.text < right.text ? -1 : 1));

  return (query) => {
    let matches = entries;
    for (const word of searchWords(query))
      matches = matches.filter(({ text }) => text.includes(word));
    return matches.map(({ employee }) => employee);
  };
}
