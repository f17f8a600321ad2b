import type { Alias, KeptOutcome } from "@handtrail/domain";
import { bulkWriter, type Columns, selectList } from "../db/columns";

const OUTCOME_COLUMNS: Columns<KeptOutcome> = {
  id: "uuid",
  gist: "text",
  result: "text",
  recordId: "uuid",
  basis: "integer",
  duplicate: "boolean",
  problem: "jsonb",
};
const ALIAS_COLUMNS: Columns<Alias> = { id: "uuid", recordId: "uuid" };

export const OUTCOME_FIELDS = selectList("outcomes", OUTCOME_COLUMNS);
export const ALIAS_FIELDS = selectList("aliases", ALIAS_COLUMNS);

export const keepOutcomes = bulkWriter<KeptOutcome>("outcomes", OUTCOME_COLUMNS, "insert");
export const keepAliases = bulkWriter<Alias>("aliases", ALIAS_COLUMNS, "insert");

/** The record that the id in $2 stands for, in company $1. */
export const REAL_ID =
  "coalesce((SELECT record_id FROM aliases WHERE company_id = $1 AND id = $2), $2)";
