import type { ManifestLine, Master, MasterDetail } from "@handtrail/domain";
import type { Sql } from "../db/database";
import { masterById } from "./masterSql";

const CARTON = `packages.id, tracking_no AS "trackingNo", status, version`;
const MEASURES = `weight_kg AS "weightKg", pieces, damage_type AS "damageType"`;

const LOADED = `
  SELECT ${CARTON}, ${MEASURES}, 'loaded' AS fate
  FROM packages WHERE company_id = $1 AND master_id = $2 ORDER BY tracking_no`;

// A carton that is received again at the site that shipped it ($3) has not arrived.
const SHIPPED = `
  SELECT ${CARTON},
    facts -> 'weightKg' AS "weightKg", facts -> 'pieces' AS pieces, facts -> 'damageType' AS "damageType",
    CASE
      WHEN arrived THEN 'arrived'
      WHEN master_id IS DISTINCT FROM $2 THEN 'elsewhere'
      WHEN short THEN 'short'
      WHEN closed_reason IS NOT NULL THEN 'elsewhere'
      ELSE 'in_transit'
    END AS fate
  FROM (
    SELECT package_id,
      jsonb_agg(facts) FILTER (WHERE type = 'shipped') -> 0 AS facts,
      bool_or(type = 'received' AND site_id <> $3) AS arrived,
      bool_or(type = 'short') AS short
    FROM events
    WHERE company_id = $1 AND master_id = $2 AND type IN ('shipped', 'received', 'short') AND applied
    GROUP BY package_id
  ) journeys
  JOIN packages ON company_id = $1 AND id = package_id
  WHERE facts IS NOT NULL ORDER BY tracking_no`;

const EXTRA = `
  SELECT ${CARTON}, ${MEASURES}, 'extra' AS fate
  FROM packages
  WHERE company_id = $1
    AND id IN (SELECT package_id FROM events WHERE company_id = $1 AND master_id = $2 AND type = 'extra')
  ORDER BY tracking_no`;

export function manifestOf(
  sql: Sql,
  { companyId, id, siteId, status }: Master,
): Promise<ManifestLine[]> {
  return status === "shipped"
    ? sql.rows(SHIPPED, [companyId, id, siteId])
    : sql.rows(LOADED, [companyId, id]);
}

export async function masterDetail(sql: Sql, companyId: string, id: string): Promise<MasterDetail> {
  const master = await masterById(sql, companyId, id);
  return {
    ...master,
    children: await manifestOf(sql, master),
    extras: master.extraCount > 0 ? await sql.rows(EXTRA, [companyId, id]) : [],
  };
}
