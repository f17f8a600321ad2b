import { prepared, type Sql } from "./database";

type ColumnType =
  "uuid" | "text" | "integer" | "float8" | "boolean" | "timestamptz" | "jsonb" | "bytea";

/** The SQL type of each field of a row. The column is the field's name in snake case. */
export type Columns<Row> = Record<keyof Row & string, ColumnType>;

export function columnOf(field: string): string {
  return field.replace(/[A-Z]/g, (capital) => `_${capital.toLowerCase()}`);
}

/** `packages.tracking_no AS "trackingNo", …` */
export function selectList(table: string, columns: Record<string, ColumnType>): string {
  return Object.keys(columns)
    .map((field) => `${table}.${columnOf(field)} AS "${field}"`)
    .join(", ");
}

/**
 * Writes any number of one company's rows in one statement, as an array for each column.
 * With "replace", a row takes the place of the one with its id.
 */
export function bulkWriter<Row>(
  table: string,
  columns: Columns<Row>,
  mode: "insert" | "replace",
): (sql: Sql, companyId: string, rows: Row[]) => Promise<void> {
  const fields = (Object.keys(columns) as (keyof Row & string)[]).filter(
    (field) => field !== "companyId",
  );
  const names = fields.map(columnOf);
  const arrays = fields.map((field, index) => `$${index + 2}::${columns[field]}[]`);
  const changes = names.filter((name) => name !== "id").map((name) => `${name} = excluded.${name}`);
  const statement = prepared(`
    INSERT INTO ${table} (company_id, ${names.join(", ")})
    SELECT $1::uuid, * FROM unnest(${arrays.join(", ")})
    ${mode === "replace" ? `ON CONFLICT (company_id, id) DO UPDATE SET ${changes.join(", ")}` : ""}`);

  return async (sql, companyId, rows) => {
    if (rows.length === 0) return;
    const values = fields.map((field) =>
      rows.map((row) => (columns[field] === "bytea" ? `\\x${row[field]}` : row[field])),
    );
    await sql.rows(statement, [companyId, ...values]);
  };
}
