import type { Clearance, Company, Module, Site, User } from "@handtrail/domain";
import { COMPANY_FIELDS } from "../company/companies";
import { SITE_FIELDS } from "../company/sites";
import { USER_FIELDS } from "../company/users";
import type { Sql } from "../db/database";

/** The user behind a request, with all that access checks need. */
export interface Caller extends Clearance {
  user: User;
  company: Company;
  site: Site;
  /** The company's modules at each revision, from the first. */
  moduleHistory: Module[][];
}

export const CALLER_FIELDS = `
  users.role, companies.module_history -> -1 AS subscribed, companies.module_history AS "moduleHistory",
  (SELECT to_json(u) FROM (SELECT ${USER_FIELDS}) u) AS "user",
  (SELECT to_json(s) FROM (SELECT ${SITE_FIELDS}) s) AS site,
  (SELECT to_json(c) FROM (SELECT ${COMPANY_FIELDS}) c) AS company`;

export const CALLER_TABLES = `
  users
  JOIN companies ON companies.id = users.company_id
  JOIN sites ON sites.company_id = users.company_id AND sites.id = users.site_id`;

export async function findCaller(
  sql: Sql,
  companyId: string,
  userId: string,
): Promise<Caller | undefined> {
  const [caller] = await sql.rows<Caller>(
    `SELECT ${CALLER_FIELDS} FROM ${CALLER_TABLES} WHERE users.company_id = $1 AND users.id = $2`,
    [companyId, userId],
  );
  return caller;
}
