import type { Master } from "@handtrail/domain";
import { bulkWriter, type Columns, selectList } from "../db/columns";

const COLUMNS: Columns<Master> = {
  id: "uuid",
  companyId: "uuid",
  siteId: "uuid",
  reference: "text",
  status: "text",
  childCount: "integer",
  weightKg: "float8",
  nextCarrier: "text",
  destination: "text",
  destinationSiteId: "uuid",
  sscc: "text",
  labelUrl: "text",
  createdAt: "timestamptz",
  updatedAt: "timestamptz",
  shippedAt: "timestamptz",
  arrivedAt: "timestamptz",
  finishedAt: "timestamptz",
  version: "integer",
};
export const MASTER_FIELDS = selectList("masters", COLUMNS);

export const saveMasters = bulkWriter<Master>("masters", COLUMNS, "replace");
