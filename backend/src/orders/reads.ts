import {
  type Order,
  type OrderDetail,
  type OrderQuery,
  orderQueryReadings,
  type OrderWithParcels,
  type Page,
} from "@handtrail/domain";
import type { Sql } from "../db/database";
import { newestFirst } from "../db/paging";
import { allOf, Bindings, holdsWords } from "../db/search";
import { eventsOf } from "../packages/eventSql";
import { notificationsOf } from "./noticeSql";
import { getOrder, ORDER_FIELDS, parcelsIn } from "./orderSql";

export async function searchOrders(
  sql: Sql,
  companyId: string,
  request: OrderQuery,
): Promise<Page<Order>> {
  const { bind, values } = new Bindings();
  const keyset = newestFirst(request, bind);
  const matching = (query: string): string =>
    orderQueryReadings(query)
      .map((words) => holdsWords("search_text", words, bind))
      .join(" OR ");
  const filters = allOf(
    `company_id = ${bind(companyId)}`,
    request.orderNo && `order_no = ${bind(request.orderNo)}`,
    request.status && `status = ${bind(request.status)}`,
    request.siteId && `site_id = ${bind(request.siteId)}`,
    request.query && `(${matching(request.query)})`,
    keyset.beyond,
  );
  return keyset.page(
    await sql.rows<Order>(
      `SELECT ${ORDER_FIELDS} FROM orders WHERE ${filters} ${keyset.tail}`,
      values,
    ),
  );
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
