import { changesSchema, type Ledger, RECENT, type Table } from "@handtrail/domain";
import { z } from "zod";

/**
 * Validates only the first row of a stored array, which detects a release with another row shape.
 * Every row was validated when the server sent it; doing so again would dominate a cold start.
 */
function createSampledSchema<Row>(rowsSchema: z.ZodType<Row[]>): z.ZodType<Row[]> {
  return z.custom<Row[]>(
    (rows) => Array.isArray(rows) && rowsSchema.safeParse(rows.slice(0, 1)).success,
  );
}

/** Records that the phone has heard of: a page of the change feed, or part of an answer. */
export const heardSchema = changesSchema
  .extend({
    packages: createSampledSchema(changesSchema.shape.packages),
    orders: createSampledSchema(changesSchema.shape.orders),
    employees: createSampledSchema(changesSchema.shape.employees),
    aliases: z.array(z.object({ id: z.string(), recordId: z.string() })),
    /** The cursor that the page follows. */
    follows: z.string().nullable(),
  })
  .partial();
export type Heard = z.infer<typeof heardSchema>;

/** Answers arrive in any order, so a row replaces only one that is no newer. */
function putNewer<Row extends { id: string; updatedAt: string }, Key extends keyof Row>(
  table: Table<Row, Key>,
  rows: Row[] = [],
  changes: (row: Row) => number,
): void {
  for (const row of rows) {
    const held = table.get(row.id);
    const lead = held ? changes(row) - changes(held) : 1;
    if (lead > 0 || (held && lead === 0 && held.updatedAt <= row.updatedAt)) table.put(row);
  }
}

export function post(heard: Heard, ledger: Ledger): void {
  const { packages, orders, masters } = ledger;
  putNewer(packages, heard.packages, (parcel) => parcel.eventCount);
  putNewer(orders, heard.orders, (order) => order.version);
  putNewer(masters, heard.masters, (master) => master.version);
  for (const employee of heard.employees ?? []) ledger.employees.put(employee);
  for (const location of heard.locations ?? []) ledger.locations.put(location);
  for (const alias of heard.aliases ?? []) ledger.aliases.put(alias);
  for (const id of heard.removed ?? [])
    for (const table of [packages, orders, masters]) table.remove(id);
}

/** Whether posting this takes away something said of a person, as an erasure on the server does. */
export function withdrawsDetails(heard: Heard, { packages, orders, employees }: Ledger): boolean {
  function withdraws<Row extends { id: string }>(
    table: { get(id: string): Row | undefined },
    rows: Row[] = [],
    ...fields: (keyof Row)[]
  ): boolean {
    const differs = (id: string, row?: Row): boolean => {
      const held = table.get(id);
      return fields.some((field) => held?.[field] && held[field] !== row?.[field]);
    };
    return rows.some((row) => differs(row.id, row)) || !!heard.removed?.some((id) => differs(id));
  }
  return (
    withdraws(employees, heard.employees, "name", "email", "staffNo", "department", "desk") ||
    withdraws(orders, heard.orders, "customerName", "customerEmail", "customerPhone") ||
    withdraws(packages, heard.packages, "addressee")
  );
}

/** Drops what was finished too long before the server's time `asOf`. */
export function dropFinished({ packages, orders, masters, aliases }: Ledger, asOf: string): void {
  const oldest = new Date(Date.parse(asOf) - RECENT).toISOString();
  for (const table of [packages, orders, masters]) {
    for (const { id, finishedAt } of table.own())
      if (finishedAt && finishedAt < oldest) table.remove(id);
  }
  for (const { id, recordId } of aliases.own())
    if (!packages.get(recordId) && !orders.get(recordId)) aliases.remove(id);
}

export function everythingIn(ledger: Ledger): Heard {
  return {
    packages: ledger.packages.own(),
    orders: ledger.orders.own(),
    masters: ledger.masters.own(),
    employees: ledger.employees.own(),
    locations: ledger.locations.own(),
    aliases: ledger.aliases.own(),
  };
}
