import { type Changes, seesDirectory, workModules } from "@handtrail/domain";
import type { Caller } from "../auth/caller";
import type { Bind } from "../db/search";
import { EMPLOYEE_FIELDS } from "../directory/employeeSql";
import { LOCATION_FIELDS } from "../directory/locationSql";
import { MASTER_FIELDS } from "../masters/masterSql";
import { ORDER_FIELDS } from "../orders/orderSql";
import { PARCEL_FIELDS } from "../packages/parcelSql";

/** One table's share of a phone's working set. */
export interface Feed {
  table: keyof Changes & ("employees" | "locations" | "orders" | "masters" | "packages");
  fields: string;
  /** The condition for a row that this user's phone holds. */
  held(bind: Bind): string;
  /** Whether its rows have `finished_at`, and leave the working set some days after. */
  finishes: boolean;
}

/** What a user's working set is made of, with what is referred to before what refers to it. */
export function feedsFor(caller: Caller): Feed[] {
  const modules = workModules(caller);
  const site = caller.site.id;
  const feeds: (Feed | false)[] = [
    { table: "locations", fields: LOCATION_FIELDS, finishes: false, held: () => "true" },
    seesDirectory(caller) && {
      table: "employees",
      fields: EMPLOYEE_FIELDS,
      finishes: false,
      held: () => "true",
    },
    modules.includes("click_collect") && {
      table: "orders",
      fields: ORDER_FIELDS,
      finishes: true,
      held: (bind) => `site_id = ${bind(site)}`,
    },
    modules.includes("crossdock") && {
      table: "masters",
      fields: MASTER_FIELDS,
      finishes: true,
      held: (bind) => `${bind(site)} IN (site_id, destination_site_id)`,
    },
    {
      table: "packages",
      fields: PARCEL_FIELDS,
      finishes: true,
      held: (bind) => `site_id = ${bind(site)} AND module = ANY(${bind(modules)})`,
    },
  ];
  return feeds.filter((feed) => feed !== false);
}
