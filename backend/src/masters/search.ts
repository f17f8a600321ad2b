import {
  type Master,
  type MasterQuery,
  masterSearchWords,
  type Page,
  readMasterLabel,
} from "@handtrail/domain";
import type { Sql } from "../db/database";
import { listNewestFirst, matchWords } from "../db/listNewestFirst";
import type { Bind } from "../db/search";
import { MASTER_FIELDS } from "./masterSql";

function hasLabel(label: string, bind: Bind): string {
  const { reference, sscc = null } = readMasterLabel(label);
  return `(reference = ${bind(reference)} OR sscc = ${bind(sscc)})`;
}

export function searchMasters(
  sql: Sql,
  companyId: string,
  { query = "", label, status, siteId, cursor, limit }: MasterQuery,
): Promise<Page<Master>> {
  // A company's SSCCs share most of their fragments, so a whole one goes by its own index.
  const isSscc = Boolean(readMasterLabel(query).sscc);
  return listNewestFirst(sql, {
    cursor,
    limit,
    table: "masters",
    fields: MASTER_FIELDS,
    companyId,
    buildFilters: (bind) => [
      isSscc && hasLabel(query, bind),
      label && hasLabel(label, bind),
      status && `status = ${bind(status)}`,
      siteId && `site_id = ${bind(siteId)}`,
    ],
    query: isSscc ? "" : query,
    matchers: [matchWords("search_text", masterSearchWords(query))],
  });
}
