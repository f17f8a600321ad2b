import { type Lookup, Table } from "@handtrail/domain";
import { columnOf } from "../db/columns";
import { prepared, type Sql, type Statement } from "../db/database";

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
  const statementFor = (key: string): Statement =>
    prepared(
      `SELECT ${fields} FROM ${table} WHERE company_id = $1 AND ${columnOf(key)} = ANY($2) ${lock}`,
    );
  return {
    keys,
    statements: new Map((["id", ...keys] as const).map((key) => [key, statementFor(key)])),
  };
}

/** A table as far as it has been fetched. It notes every lookup that it cannot answer yet. */
export class StoredRows<
  Row extends { id: string },
  Key extends keyof Row = never,
> implements Lookup<Row, Key> {
  readonly fetched: Table<Row, Key>;
  private readonly asked = new Set<string>();
  private wanted = new Map<Key | "id", string[]>();

  constructor(private readonly source: RowSource<Key>) {
    this.fetched = new Table(source.keys);
  }

  get(id: string): Row | undefined {
    const row = this.fetched.get(id);
    if (!row) this.want("id", id);
    return row;
  }

  where(field: Key, value: string): Row[] {
    this.want(field, value);
    return this.fetched.where(field, value);
  }

  /** Starts one query for each field that was asked for in vain. */
  fetchWanted(tx: Sql, companyId: string): Promise<void>[] {
    const { wanted } = this;
    if (wanted.size === 0) return [];
    this.wanted = new Map();
    return [...this.source.statements]
      .filter(([field]) => wanted.has(field))
      .map(async ([field, statement]) => {
        for (const row of await tx.rows<Row>(statement, [companyId, wanted.get(field)]))
          this.fetched.put(row);
      });
  }

  private want(field: Key | "id", value: string): void {
    const question = `${String(field)} ${value}`;
    if (this.asked.has(question)) return;
    this.asked.add(question);
    if (!this.wanted.get(field)?.push(value)) this.wanted.set(field, [value]);
  }
}
