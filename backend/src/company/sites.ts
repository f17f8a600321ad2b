import { found, type Site, type SiteInput } from "@handtrail/domain";
import type { Sql } from "../db/database";
import { explainTaken } from "../db/faults";

export const SITE_FIELDS = `sites.id, sites.company_id AS "companyId", sites.name, sites.country, sites.address`;

const nameTaken = explainTaken({ sites_name: ["name", "Another site has this name."] });

export function listSites(sql: Sql, companyId: string): Promise<Site[]> {
  return sql.rows(`SELECT ${SITE_FIELDS} FROM sites WHERE company_id = $1 ORDER BY lower(name)`, [
    companyId,
  ]);
}

export async function getSite(sql: Sql, companyId: string, id: string): Promise<Site> {
  const [site] = await sql.rows<Site>(
    `SELECT ${SITE_FIELDS} FROM sites WHERE company_id = $1 AND id = $2`,
    [companyId, id],
  );
  return found(site, "site");
}

export async function insertSite(
  sql: Sql,
  companyId: string,
  { name, country, address }: SiteInput,
): Promise<Site> {
  const [site] = await sql
    .rows<Site>(
      `INSERT INTO sites (company_id, name, country, address) VALUES ($1, $2, $3, $4) RETURNING ${SITE_FIELDS}`,
      [companyId, name, country, address],
    )
    .catch(nameTaken);
  return found(site, "site");
}
