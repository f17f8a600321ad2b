import { type Lookup, Table } from "@handtrail/domain";
import { columnOf } from "../db/columns";
import { hideFromPlanner, prepared, type Sql, type Statement } from "../db/database";

/** How to fetch a table's rows by id, and by each field in `Key`. */
export interface RowSource<Key> {
  keys: Key[];
  statements: Map<Key | "id", Statement>;
}

export function rowSource<Key extends string = never>(
  table: string,
  fields: string,
  keys: Key[] = [],
  lock = "",
): RowSource<Key> {
  function prepareLookup(key: string): Statement {
    const values = hideFromPlanner("$2", /^id$|Id$/.test(key) ? "uuid[]" : "text[]");
    return prepared(`
      SELECT ${fields} FROM ${table}
      WHERE company_id = $1 AND ${columnOf(key)} = ANY(${values}) ${lock}`);
  }
  return {
    keys,
    statements: new Map((["id", ...keys] as const).map((key) => [key, prepareLookup(key)])),
  };
}

/** A table as far as it has been fetched. It notes every lookup that it cannot answer yet. */
export class StoredRows<
  Row extends { id: string },
  Key extends keyof Row = never,
> implements Lookup<Row, Key> {
  readonly fetched: Table<Row, Key>;
  private readonly requested = new Set<string>();
  private pending = new Map<Key | "id", string[]>();

  constructor(private readonly source: RowSource<Key>) {
    this.fetched = new Table(source.keys);
  }

  get(id: string): Row | undefined {
    const row = this.fetched.get(id);
    if (!row) this.requestLookup("id", id);
    return row;
  }

  where(field: Key, value: string): Row[] {
    this.requestLookup(field, value);
    return this.fetched.where(field, value);
  }

  /** Starts one query for each field with pending lookups. Each resolves to its row count. */
  fetchPending(tx: Sql, companyId: string): Promise<number>[] {
    const { pending } = this;
    if (pending.size === 0) return [];
    this.pending = new Map();
    return [...this.source.statements]
      .filter(([field]) => pending.has(field))
      .map(async ([field, statement]) => {
        const rows = await tx.rows<Row>(statement, [companyId, pending.get(field)]);
        for (const row of rows) this.fetched.put(row);
        return rows.length;
      });
  }

  private requestLookup(field: Key | "id", value: string): void {
    const lookupKey = `${String(field)} ${value}`;
    if (this.requested.has(lookupKey)) return;
    this.requested.add(lookupKey);
    if (!this.pending.get(field)?.push(value)) this.pending.set(field, [value]);
  }
}
