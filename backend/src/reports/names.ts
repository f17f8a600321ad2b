import { binName, type Parcel, type ParcelLine } from "@handtrail/domain";
import type { Sql } from "../db/database";

type Finder<Column extends string> = (id: string | null) => Record<Column, string> | undefined;

/** Reads some columns of the rows that a page of records points to. Archived rows count too. */
async function lookUp<Column extends string>(
  sql: Sql,
  companyId: string,
  table: string,
  columns: Column[],
  pointers: (string | null)[],
): Promise<Finder<Column>> {
  const ids = [...new Set(pointers)].filter((id) => id !== null);
  if (ids.length === 0) return () => undefined;
  const rows = await sql.rows<Record<Column | "id", string>>(
    `SELECT id, ${columns.join(", ")} FROM ${table} WHERE company_id = $1 AND id = ANY($2)`,
    [companyId, ids],
  );
  const byId = new Map<string | null, Record<Column, string>>(rows.map((row) => [row.id, row]));
  return (id) => byId.get(id);
}

export async function withSiteNames<Row extends { siteId: string }>(
  sql: Sql,
  companyId: string,
  rows: Row[],
): Promise<(Row & { siteName: string | null })[]> {
  const site = await lookUp(
    sql,
    companyId,
    "sites",
    ["name"],
    rows.map(({ siteId }) => siteId),
  );
  return rows.map((row) => ({ siteName: site(row.siteId)?.name ?? null, ...row }));
}

export async function parcelLines(
  sql: Sql,
  companyId: string,
  parcels: Parcel[],
): Promise<ParcelLine[]> {
  const named = <Column extends string>(
    table: string,
    columns: Column[],
    pointer: keyof Parcel & `${string}Id`,
  ): Promise<Finder<Column>> =>
    lookUp(
      sql,
      companyId,
      table,
      columns,
      parcels.map((parcel) => parcel[pointer]),
    );
  // One after another, so that an export never takes more than one of the pool's connections.
  const site = await named("sites", ["name"], "siteId");
  const employee = await named("employees", ["name", "department"], "recipientEmployeeId");
  const order = await named("orders", ["order_no", "customer_name"], "orderId");
  const master = await named("masters", ["reference"], "masterId");
  const location = await named("locations", ["zone", "shelf", "bin"], "locationId");
  return parcels.map((parcel) => {
    const recipient = employee(parcel.recipientEmployeeId);
    const bin = location(parcel.locationId);
    return {
      siteName: site(parcel.siteId)?.name ?? null,
      personName: order(parcel.orderId)?.customer_name ?? recipient?.name ?? parcel.addressee,
      department: recipient?.department ?? null,
      binName: bin ? binName(bin) : null,
      orderNo: order(parcel.orderId)?.order_no ?? null,
      masterReference: master(parcel.masterId)?.reference ?? null,
      ...parcel,
    };
  });
}
