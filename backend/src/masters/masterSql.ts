import { found, type Master, masterSearchText } from "@handtrail/domain";
import { bulkWriter, type Columns, selectList } from "../db/columns";
import type { Sql } from "../db/database";

const COLUMNS: Columns<Master> = {
  id: "uuid",
  companyId: "uuid",
  siteId: "uuid",
  reference: "text",
  status: "text",
  childCount: "integer",
  weightKg: "float8",
  unweighedCount: "integer",
  shortCount: "integer",
  extraCount: "integer",
  nextCarrier: "text",
  destination: "text",
  destinationSiteId: "uuid",
  sscc: "text",
  labelUrl: "text",
  createdAt: "timestamptz",
  updatedAt: "timestamptz",
  shippedAt: "timestamptz",
  arrivedAt: "timestamptz",
  finishedAt: "timestamptz",
  version: "integer",
};
export const MASTER_FIELDS = selectList("masters", COLUMNS);

const write = bulkWriter<Master & { searchText: string }>(
  "masters",
  { ...COLUMNS, searchText: "text" },
  "replace",
);

export function saveMasters(tx: Sql, companyId: string, masters: Master[]): Promise<void> {
  const rows = masters.map((master) => ({ ...master, searchText: masterSearchText(master) }));
  return write(tx, companyId, rows);
}

export async function masterById(
  sql: Sql,
  companyId: string,
  id: string,
  lock: "" | "FOR NO KEY UPDATE" = "",
): Promise<Master> {
  const [master] = await sql.rows<Master>(
    `SELECT ${MASTER_FIELDS} FROM masters WHERE company_id = $1 AND id = $2 ${lock}`,
    [companyId, id],
  );
  return found(master, "master shipment");
}
