import { foldName, type Order } from "@handtrail/domain";
import { bulkWriter, type Columns, selectList } from "../db/columns";
import type { Sql } from "../db/database";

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

function searchTextOf({ orderNo, customerName, customerEmail, customerPhone }: Order): string {
  return foldName([orderNo, customerName, customerEmail, customerPhone].join(" "));
}

export function saveOrders(sql: Sql, companyId: string, orders: Order[]): Promise<void> {
  return write(
    sql,
    companyId,
    orders.map((order) => ({ ...order, searchText: searchTextOf(order) })),
  );
}
