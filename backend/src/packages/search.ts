import {
  type Module,
  numberSought,
  orderQueryReadings,
  type Page,
  type Parcel,
  type ParcelQuery,
  requireModule,
  searchWords,
  workModules,
} from "@handtrail/domain";
import type { Caller } from "../auth/caller";
import type { Sql } from "../db/database";
import { listNewestFirst, type Matcher, matchWords } from "../db/listNewestFirst";
import { buildFragmentQuery, containsWords, holdsWords, type TypedBind } from "../db/search";
import { PARCEL_FIELDS } from "./parcelSql";

// As in the index packages_by_status.
const STATUS_OR_CLOSED = "(CASE WHEN closed_reason IS NULL THEN status ELSE 'closed' END)";

function matchRecipient(companyId: string, words: string[]): Matcher {
  const selectEmployeeIds = (bind: TypedBind): string => `
    SELECT id FROM employees
    WHERE company_id = ${bind(companyId, "uuid")} AND ${holdsWords("search_text", words, bind)}`;
  return {
    buildRowCondition: (bind) => `recipient_employee_id IN (${selectEmployeeIds(bind)})`,
    buildIndexCondition: (bind) => `
      company_id = ${bind(companyId, "uuid")}
      AND recipient_employee_id = ANY(ARRAY(${selectEmployeeIds(bind)}))`,
  };
}

function matchAddressee(query: string): Matcher {
  const buildRowCondition = (bind: TypedBind): string =>
    `strpos(lower(addressee), lower(${bind(query, "text")})) > 0`;
  return {
    buildRowCondition,
    buildIndexCondition: (bind) => `
      ${buildRowCondition(bind)}
      AND fragments(lower(addressee)) @@ lower(${bind(buildFragmentQuery([query]), "text")})::tsquery`,
  };
}

function matchOrder(companyId: string, words: string[]): Matcher {
  return {
    buildRowCondition: (bind) => `
      order_id IS NOT NULL AND (
        SELECT ${containsWords("search_text", words, bind)}
        FROM orders WHERE company_id = packages.company_id AND id = packages.order_id)`,
    buildIndexCondition: (bind) => `
      company_id = ${bind(companyId, "uuid")}
      AND order_id = ANY(ARRAY(
        SELECT id FROM (SELECT * FROM orders WHERE ${holdsWords("search_text", words, bind)} OFFSET 0) orders
        WHERE company_id = ${bind(companyId, "uuid")}))`,
  };
}

function buildMatchers(companyId: string, modules: Module[], query: string): Matcher[] {
  const trackingNo = numberSought(query);
  const matchers = [matchWords("tracking_no", trackingNo ? [trackingNo] : [])];
  if (modules.includes("internal_ops") && /\p{L}/u.test(query))
    matchers.push(matchRecipient(companyId, searchWords(query)), matchAddressee(query));
  if (modules.includes("click_collect"))
    matchers.push(...orderQueryReadings(query).map((words) => matchOrder(companyId, words)));
  return matchers;
}

export async function searchParcels(
  sql: Sql,
  caller: Caller,
  { query = "", module, status, siteId, cursor, limit }: ParcelQuery,
): Promise<Page<Parcel>> {
  if (module) requireModule(caller, module);
  const modules = module ? [module] : workModules(caller);
  const companyId = caller.company.id;
  return listNewestFirst<Parcel>(sql, {
    cursor,
    limit,
    table: "packages",
    fields: PARCEL_FIELDS,
    companyId,
    buildFilters: (bind) => [
      // Only an equality lets packages_by_module return its rows in page order.
      modules.length === 1 ? `module = ${bind(modules[0])}` : `module = ANY(${bind(modules)})`,
      status && `${STATUS_OR_CLOSED} = ${bind(status)}`,
      siteId && `site_id = ${bind(siteId)}`,
    ],
    query,
    matchers: buildMatchers(companyId, modules, query),
  });
}
