import {
  numberSought,
  orderQueryReadings,
  type Page,
  type Parcel,
  type ParcelQuery,
  requireModule,
  searchWords,
  workModules,
  type Module,
} from "@handtrail/domain";
import type { Caller } from "../auth/caller";
import type { Sql } from "../db/database";
import { newestFirst } from "../db/paging";
import { allOf, type Bind, Bindings, holdsWords } from "../db/search";
import { PARCEL_FIELDS } from "./parcelSql";

// As in the index packages_by_status.
const STANDING = "(CASE WHEN closed_reason IS NULL THEN status ELSE 'closed' END)";

/** One condition for each way in which a query can match. Each has an index; an OR of them would use none. */
function waysToMatch(query: string, modules: Module[], company: string, bind: Bind): string[] {
  const number = numberSought(query);
  const among = (table: string, words: string[]): string =>
    `(SELECT id FROM ${table} WHERE company_id = ${company} AND ${holdsWords("search_text", words, bind)})`;
  const byName = modules.includes("internal_ops") && /\p{L}/u.test(query);
  return [
    number ? holdsWords("tracking_no", [number], bind) : "false",
    byName && `recipient_employee_id IN ${among("employees", searchWords(query))}`,
    byName && `strpos(lower(addressee), lower(${bind(query)})) > 0 AND addressee IS NOT NULL`,
    ...(modules.includes("click_collect") ? orderQueryReadings(query) : []).map(
      (words) => `order_id IN ${among("orders", words)}`,
    ),
  ].filter((way) => way !== false);
}

export async function searchParcels(
  sql: Sql,
  caller: Caller,
  request: ParcelQuery,
): Promise<Page<Parcel>> {
  if (request.module) requireModule(caller, request.module);
  const modules = request.module ? [request.module] : workModules(caller);
  const { bind, values } = new Bindings();
  const company = bind(caller.company.id);
  const keyset = newestFirst(request, bind);
  const filters = allOf(
    `company_id = ${company} AND module = ANY(${bind(modules)})`,
    request.status && `${STANDING} = ${bind(request.status)}`,
    request.siteId && `site_id = ${bind(request.siteId)}`,
    keyset.beyond,
  );
  const ways = request.query ? waysToMatch(request.query, modules, company, bind) : ["true"];
  const matches = ways.map(
    (way) => `(SELECT * FROM packages WHERE ${filters} AND ${way} ${keyset.tail})`,
  );
  return keyset.page(
    await sql.rows<Parcel>(
      `SELECT ${PARCEL_FIELDS} FROM (${matches.join(" UNION ")}) packages ${keyset.tail}`,
      values,
    ),
  );
}
