import {
  type ConflictQuery,
  type OpenConflict,
  openConflictSchema,
  type Page,
  pageOf,
} from "@handtrail/domain";
import { z } from "zod";
import type { Endpoint } from "./backend";

export const openConflicts = (query: Partial<ConflictQuery>): Endpoint<Page<OpenConflict>> => ({
  path: "/conflicts",
  query,
  reply: pageOf(openConflictSchema),
});

export const conflictDismissal = (id: string): Endpoint<unknown> => ({
  method: "POST",
  path: `/conflicts/${id}/dismiss`,
  reply: z.unknown(),
});
