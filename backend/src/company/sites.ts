import { randomUUID } from "node:crypto";
import { found, type Page, type Site, type SiteInput } from "@handtrail/domain";
import { bulkWriter, type Columns, selectList } from "../db/columns";
import type { Sql } from "../db/database";
import { explainTaken } from "../db/faults";
import { alphabetical } from "../db/paging";
import { allOf, Bindings } from "../db/search";

const COLUMNS: Columns<Site> = {
  id: "uuid",
  companyId: "uuid",
  name: "text",
  country: "text",
  address: "text",
};
export const SITE_FIELDS = selectList("sites", COLUMNS);
const writeSites = bulkWriter<Site>("sites", COLUMNS, "replace");

const nameTaken = explainTaken({ sites_name: ["name", "Another site has this name."] });

export function listSites(sql: Sql, companyId: string): Promise<Site[]> {
  return sql.rows(
    `SELECT ${SITE_FIELDS} FROM sites WHERE company_id = $1 AND NOT archived ORDER BY lower(name)`,
    [companyId],
  );
}

export async function getSite(sql: Sql, companyId: string, id: string): Promise<Site> {
  const [site] = await sql.rows<Site>(
    `SELECT ${SITE_FIELDS} FROM sites WHERE company_id = $1 AND id = $2 AND NOT archived`,
    [companyId, id],
  );
  return found(site, "site");
}

export async function pageOfSites(
  sql: Sql,
  companyId: string,
  request: { cursor?: string; limit: number },
): Promise<Page<Site>> {
  const { bind, values } = new Bindings();
  const keyset = alphabetical<Site>(request, bind, "name", ({ name }) => name);
  const filters = allOf(`company_id = ${bind(companyId)} AND NOT archived`, keyset.beyond);
  return keyset.page(
    await sql.rows<Site>(
      `SELECT ${SITE_FIELDS} FROM sites WHERE ${filters} ${keyset.tail}`,
      values,
    ),
  );
}

export async function saveSite(sql: Sql, site: Site): Promise<Site> {
  await writeSites(sql, site.companyId, [site]).catch(nameTaken);
  return site;
}

export function insertSite(
  sql: Sql,
  companyId: string,
  input: SiteInput,
  id: string = randomUUID(),
): Promise<Site> {
  return saveSite(sql, { ...input, id, companyId, address: input.address ?? null });
}
