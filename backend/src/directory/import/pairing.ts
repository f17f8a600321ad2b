import { setImmediate as breathe } from "node:timers/promises";
import type { Employee } from "@handtrail/domain";
import type { Person } from "./people";

export type KeyOf = (one: Person | Employee) => string | null | undefined | false;

const AT_A_STRETCH = 2000;

/** Like `forEach`, but other requests get their turn meanwhile. */
export async function forEachSharing<T>(
  items: Iterable<T>,
  visit: (item: T) => void,
): Promise<void> {
  let count = 0;
  for (const item of items) {
    visit(item);
    if (++count % AT_A_STRETCH === 0) await breathe();
  }
}

export async function groupsOf<T>(
  items: Iterable<T>,
  keyOf: (item: T) => ReturnType<KeyOf>,
): Promise<Map<string, [T, ...T[]]>> {
  const groups = new Map<string, [T, ...T[]]>();
  await forEachSharing(items, (item) => {
    const key = keyOf(item);
    if (key && !groups.get(key)?.push(item)) groups.set(key, [item]);
  });
  return groups;
}

/** The rows and the employees that share a key, and that nothing has paired yet. */
export interface Meeting {
  people: [Person, ...Person[]];
  employees: [Employee, ...Employee[]];
}

/** Which row is which employee. Each is paired once at most, so the surest keys go first. */
export class Pairing {
  readonly pairs = new Map<Person, Employee>();
  readonly unlisted: Set<Employee>;
  private readonly unpaired: Set<Person>;

  constructor(people: Person[], employees: Employee[]) {
    this.unpaired = new Set(people.filter(({ fault }) => !fault));
    this.unlisted = new Set(employees);
  }

  pair(person: Person, employee: Employee): void {
    this.pairs.set(person, employee);
    this.unpaired.delete(person);
    this.unlisted.delete(employee);
  }

  doubt(people: Person[], cause: string): void {
    for (const person of people) {
      person.fault = cause;
      this.unpaired.delete(person);
    }
  }

  async meet(
    keyOf: KeyOf,
    settle: (meeting: Meeting) => void,
    employeeKeyOf = keyOf,
  ): Promise<void> {
    if (this.unlisted.size === 0) return;
    const rows = await groupsOf(this.unpaired, keyOf);
    if (rows.size === 0) return;
    const stored = await groupsOf(this.unlisted, employeeKeyOf);
    await forEachSharing(rows, ([key, people]) => {
      const employees = stored.get(key);
      if (employees) settle({ people, employees });
    });
  }
}
