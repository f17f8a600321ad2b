import type { Parcel } from "@handtrail/domain";
import { bulkWriter, type Columns, selectList } from "../db/columns";
import { prepared, type Sql } from "../db/database";
import { REAL_ID } from "../sync/outcomeSql";

const COLUMNS: Columns<Parcel> = {
  id: "uuid",
  companyId: "uuid",
  siteId: "uuid",
  module: "text",
  trackingNo: "text",
  carrier: "text",
  weightKg: "float8",
  pieces: "integer",
  status: "text",
  closedReason: "text",
  recipientEmployeeId: "uuid",
  addressee: "text",
  orderId: "uuid",
  masterId: "uuid",
  locationId: "uuid",
  size: "text",
  chilled: "boolean",
  damaged: "boolean",
  damageType: "text",
  photoCount: "integer",
  eventCount: "integer",
  createdAt: "timestamptz",
  updatedAt: "timestamptz",
  statusAt: "timestamptz",
  finishedAt: "timestamptz",
  version: "integer",
};
export const PARCEL_FIELDS = selectList("packages", COLUMNS);

export const saveParcels = bulkWriter<Parcel & { chainHead?: string }>(
  "packages",
  { ...COLUMNS, chainHead: "bytea" },
  "replace",
);

const ONE_PARCEL = prepared(
  `SELECT ${PARCEL_FIELDS} FROM packages WHERE company_id = $1 AND id = ${REAL_ID}`,
);

export async function findParcel(
  sql: Sql,
  companyId: string,
  id: string,
): Promise<Parcel | undefined> {
  const [parcel] = await sql.rows<Parcel>(ONE_PARCEL, [companyId, id]);
  return parcel;
}
