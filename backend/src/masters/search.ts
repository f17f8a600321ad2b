import {
  type Master,
  type MasterQuery,
  masterSearchWords,
  type Page,
  readMasterLabel,
} from "@handtrail/domain";
import type { Sql } from "../db/database";
import { newestFirst } from "../db/paging";
import { allOf, type Bind, Bindings, holdsWords } from "../db/search";
import { MASTER_FIELDS } from "./masterSql";

function bearsLabel(label: string, bind: Bind): string {
  const { reference, sscc = null } = readMasterLabel(label);
  return `(reference = ${bind(reference)} OR sscc = ${bind(sscc)})`;
}

function matches(query: string, bind: Bind): string {
  // A company's SSCCs share most of their fragments, so a whole one goes by its own index.
  return readMasterLabel(query).sscc
    ? bearsLabel(query, bind)
    : holdsWords("search_text", masterSearchWords(query), bind);
}

export async function searchMasters(
  sql: Sql,
  companyId: string,
  { query, label, status, siteId, ...paging }: MasterQuery,
): Promise<Page<Master>> {
  const { bind, values } = new Bindings();
  const { beyond, tail, page } = newestFirst(paging, bind);
  const conditions = allOf(
    `company_id = ${bind(companyId)}`,
    query && matches(query, bind),
    label && bearsLabel(label, bind),
    status && `status = ${bind(status)}`,
    siteId && `site_id = ${bind(siteId)}`,
    beyond,
  );
  return page(
    await sql.rows<Master>(
      `SELECT ${MASTER_FIELDS} FROM masters WHERE ${conditions} ${tail}`,
      values,
    ),
  );
}
