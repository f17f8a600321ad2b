import { found, type Order, orderSearchText, type Parcel } from "@handtrail/domain";
import { bulkWriter, type Columns, selectList } from "../db/columns";
import type { Sql } from "../db/database";
import { PARCEL_FIELDS } from "../packages/parcelSql";
import { REAL_ID } from "../sync/outcomeSql";

const COLUMNS: Columns<Order> = {
  id: "uuid",
  companyId: "uuid",
  siteId: "uuid",
  orderNo: "text",
  customerName: "text",
  customerEmail: "text",
  customerPhone: "text",
  status: "text",
  noticeId: "uuid",
  pinExpiresAt: "timestamptz",
  failedAttempts: "integer",
  createdAt: "timestamptz",
  updatedAt: "timestamptz",
  finishedAt: "timestamptz",
  version: "integer",
};
export const ORDER_FIELDS = selectList("orders", COLUMNS);

const write = bulkWriter<Order & { searchText: string }>(
  "orders",
  { ...COLUMNS, searchText: "text" },
  "replace",
);

export function saveOrders(sql: Sql, companyId: string, orders: Order[]): Promise<void> {
  return write(
    sql,
    companyId,
    orders.map((order) => ({ ...order, searchText: orderSearchText(order) })),
  );
}

export async function getOrder(sql: Sql, companyId: string, id: string, lock = ""): Promise<Order> {
  const [order] = await sql.rows<Order>(
    `SELECT ${ORDER_FIELDS} FROM orders WHERE company_id = $1 AND id = ${REAL_ID} ${lock}`,
    [companyId, id],
  );
  return found(order, "order");
}

/** All that touches an order's codes takes this lock first, and so happens one at a time. */
export function lockOrder(tx: Sql, companyId: string, id: string): Promise<Order> {
  return getOrder(tx, companyId, id, "FOR NO KEY UPDATE");
}

export function parcelsIn(sql: Sql, { companyId, id }: Order): Promise<Parcel[]> {
  return sql.rows(
    `SELECT ${PARCEL_FIELDS} FROM packages WHERE company_id = $1 AND order_id = $2 ORDER BY created_at, id`,
    [companyId, id],
  );
}
