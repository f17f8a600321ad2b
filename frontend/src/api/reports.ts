import {
  exportLinkSchema,
  masterLineSchema,
  orderLineSchema,
  type Overview,
  overviewSchema,
  type Page,
  pageOf,
  parcelLineSchema,
  type RegisterName,
} from "@handtrail/domain";
import type { z } from "zod";
import type { Endpoint } from "./backend";

type Filters = Endpoint<unknown>["query"];

export const overviewCall = (query: Filters): Endpoint<Overview> => ({
  path: "/reports/overview",
  query,
  reply: overviewSchema,
});

export interface RegisterCalls<Line> {
  name: RegisterName;
  page(query: Filters): Endpoint<Page<Line>>;
  exportLink(filters: Filters): Endpoint<{ url: string }>;
}

function register<Line>(name: RegisterName, line: z.ZodType<Line>): RegisterCalls<Line> {
  const path = `/reports/${name}`;
  return {
    name,
    page: (query) => ({ path, query, reply: pageOf(line) }),
    exportLink: (body) => ({ method: "POST", path: `${path}/link`, body, reply: exportLinkSchema }),
  };
}

export const registerCalls = {
  packages: register("packages", parcelLineSchema),
  orders: register("orders", orderLineSchema),
  masters: register("masters", masterLineSchema),
};
