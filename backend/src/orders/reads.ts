import {
  type Order,
  type OrderDetail,
  type OrderQuery,
  orderQueryReadings,
  type OrderWithParcels,
  type Page,
} from "@handtrail/domain";
import type { Sql } from "../db/database";
import { listNewestFirst, matchWords } from "../db/listNewestFirst";
import { eventsOf } from "../packages/eventSql";
import { notificationsOf } from "./noticeSql";
import { getOrder, ORDER_FIELDS, parcelsIn } from "./orderSql";

export function searchOrders(
  sql: Sql,
  companyId: string,
  { query = "", orderNo, status, siteId, cursor, limit }: OrderQuery,
): Promise<Page<Order>> {
  return listNewestFirst(sql, {
    cursor,
    limit,
    table: "orders",
    fields: ORDER_FIELDS,
    companyId,
    buildFilters: (bind) => [
      orderNo && `order_no = ${bind(orderNo)}`,
      status && `status = ${bind(status)}`,
      siteId && `site_id = ${bind(siteId)}`,
    ],
    query,
    matchers: orderQueryReadings(query).map((words) => matchWords("search_text", words)),
  });
}

export async function orderWithParcels(
  sql: Sql,
  companyId: string,
  id: string,
): Promise<OrderWithParcels> {
  const order = await getOrder(sql, companyId, id);
  return { ...order, packages: await parcelsIn(sql, order) };
}

export async function orderDetail(sql: Sql, companyId: string, id: string): Promise<OrderDetail> {
  const order = await orderWithParcels(sql, companyId, id);
  const packageIds = order.packages.map((parcel) => parcel.id);
  return {
    ...order,
    events: await eventsOf(sql, companyId, packageIds),
    notifications: await notificationsOf(sql, order),
  };
}
