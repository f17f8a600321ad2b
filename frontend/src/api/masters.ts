import {
  type Master,
  type MasterDetail,
  masterDetailSchema,
  type MasterQuery,
  masterSchema,
  type NextLeg,
  type Page,
  pageOf,
} from "@handtrail/domain";
import type { Endpoint } from "./backend";

export const masterCalls = {
  search: (query: Partial<MasterQuery>): Endpoint<Page<Master>> => ({
    path: "/masters",
    query,
    reply: pageOf(masterSchema),
  }),
  detail: (id: string): Endpoint<MasterDetail> => ({
    path: `/masters/${encodeURIComponent(id)}`,
    reply: masterDetailSchema,
  }),
  label: (id: string, leg: NextLeg): Endpoint<Master> => ({
    method: "POST",
    path: `/masters/${id}/label`,
    body: leg,
    reply: masterSchema,
  }),
};
