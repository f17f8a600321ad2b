/** Rows that can be looked up by id, and by the fields named in `Key`. */
export interface Lookup<Row, Key> {
  get(id: string): Row | undefined;
  where(field: Key, value: string): Row[];
}

/** Indexed rows in memory. Laid over another lookup, it holds only what differs from that. */
export class Table<Row extends { id: string }, Key extends keyof Row = never> implements Lookup<
  Row,
  Key
> {
  private readonly rows = new Map<string, Row>();
  private readonly indexes: Map<Key, Map<unknown, Set<Row>>>;

  constructor(
    keys: readonly Key[],
    private readonly beneath?: Lookup<Row, Key>,
  ) {
    this.indexes = new Map(keys.map((key) => [key, new Map()]));
  }

  get(id: string): Row | undefined {
    return this.rows.get(id) ?? this.beneath?.get(id);
  }

  where(field: Key, value: string): Row[] {
    const lower = this.beneath?.where(field, value).filter((row) => !this.rows.has(row.id)) ?? [];
    return [...lower, ...(this.indexes.get(field)?.get(value) ?? [])];
  }

  put(row: Row): void {
    this.remove(row.id);
    this.rows.set(row.id, row);
    for (const [field, index] of this.indexes) {
      const value = row[field];
      if (value !== null) index.set(value, (index.get(value) ?? new Set<Row>()).add(row));
    }
  }

  /** Removes a row from this layer. */
  remove(id: string): void {
    const row = this.rows.get(id);
    if (!row) return;
    this.rows.delete(id);
    for (const [field, index] of this.indexes) {
      const alike = index.get(row[field]);
      if (alike?.delete(row) && alike.size === 0) index.delete(row[field]);
    }
  }

  /** Whether this layer, rather than the one beneath, holds the row. */
  holds(id: string): boolean {
    return this.rows.has(id);
  }

  /** The rows of this layer alone. */
  own(): Row[] {
    return [...this.rows.values()];
  }
}
