import {
  found,
  type Module,
  type OpenWork,
  roleSchema,
  type Site,
  workModules,
} from "@handtrail/domain";
import type { Sql } from "../db/database";

/** As in the indexes `…_at_work`. */
export const FINISHED = "coalesce(finished_at, 'infinity')";

/** Each condition picks rows of its table. $1 is the company. */
async function countWork(
  sql: Sql,
  where: Record<keyof OpenWork, string>,
  values: unknown[],
): Promise<OpenWork> {
  const counts = Object.entries(where).map(([table, condition]) => {
    const current = table === "users" ? "NOT archived" : `${FINISHED} = 'infinity'`;
    return `(SELECT count(*)::int FROM ${table} WHERE company_id = $1 AND ${current} AND ${condition}) AS ${table}`;
  });
  const [work] = await sql.rows<OpenWork>(`SELECT ${counts.join(", ")}`, values);
  return found(work, "company");
}

/** Its users are those who have no other module to work in. */
export function openWorkIn(sql: Sql, companyId: string, module: Module): Promise<OpenWork> {
  const roles = roleSchema.options.filter(
    (role) => role !== "admin" && workModules({ role, subscribed: [module] }).length > 0,
  );
  const where = {
    packages: "module = $2",
    orders: "$2 = 'click_collect'",
    masters: "$2 = 'crossdock'",
    users: "active AND role = ANY($3)",
  };
  return countWork(sql, where, [companyId, module, roles]);
}

export function openWorkAt(sql: Sql, site: Site): Promise<OpenWork> {
  const here = "site_id = $2";
  const masters = "$2 IN (site_id, destination_site_id)";
  return countWork(sql, { packages: here, orders: here, masters, users: here }, [
    site.companyId,
    site.id,
  ]);
}
