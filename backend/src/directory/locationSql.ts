import {
  binName,
  idField,
  type Page,
  searchQuerySchema,
  type StorageLocation,
} from "@handtrail/domain";
import type { z } from "zod";
import { bulkWriter, type Columns, selectList } from "../db/columns";
import type { Sql } from "../db/database";
import { explainTaken } from "../db/faults";
import { alphabetical } from "../db/paging";
import { allOf, Bindings } from "../db/search";

const COLUMNS: Columns<StorageLocation> = {
  id: "uuid",
  siteId: "uuid",
  zone: "text",
  shelf: "text",
  bin: "text",
  size: "text",
  chilled: "boolean",
  archived: "boolean",
};
export const LOCATION_FIELDS = selectList("locations", COLUMNS);

const BIN_NAME = "concat_ws('-', zone, shelf, bin)";
const write = bulkWriter<StorageLocation>("locations", COLUMNS, "replace");

export function saveLocations(
  sql: Sql,
  companyId: string,
  locations: StorageLocation[],
): Promise<void> {
  return write(sql, companyId, locations).catch(
    explainTaken({ locations_name: ["bin", "This site already has that zone, shelf and bin."] }),
  );
}

export async function findLocation(
  sql: Sql,
  companyId: string,
  id: string,
  lock?: "FOR NO KEY UPDATE",
): Promise<StorageLocation | undefined> {
  const [location] = await sql.rows<StorageLocation>(
    `SELECT ${LOCATION_FIELDS} FROM locations WHERE company_id = $1 AND id = $2 ${lock ?? ""}`,
    [companyId, id],
  );
  return location;
}

export function locationsAt(
  sql: Sql,
  companyId: string,
  siteId: string,
): Promise<StorageLocation[]> {
  return sql.rows(
    `SELECT ${LOCATION_FIELDS} FROM locations WHERE company_id = $1 AND site_id = $2 AND NOT archived`,
    [companyId, siteId],
  );
}

export const locationQuerySchema = searchQuerySchema.extend({ siteId: idField.optional() });

export async function listLocations(
  sql: Sql,
  companyId: string,
  request: z.infer<typeof locationQuerySchema>,
): Promise<Page<StorageLocation>> {
  const { bind, values } = new Bindings();
  const keyset = alphabetical<StorageLocation>(request, bind, BIN_NAME, binName);
  const conditions = allOf(
    `company_id = ${bind(companyId)} AND NOT archived`,
    request.siteId && `site_id = ${bind(request.siteId)}`,
    request.query && `strpos(lower(${BIN_NAME}), lower(${bind(request.query)})) > 0`,
    keyset.beyond,
  );
  return keyset.page(
    await sql.rows<StorageLocation>(
      `SELECT ${LOCATION_FIELDS} FROM locations WHERE ${conditions} ${keyset.tail}`,
      values,
    ),
  );
}
