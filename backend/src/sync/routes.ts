import {
  changesSchema,
  conflictQuerySchema,
  openConflictSchema,
  pageOf,
  syncReplySchema,
  syncRequestSchema,
  textField,
} from "@handtrail/domain";
import { z } from "zod";
import { route } from "../http/route";
import { changesSince } from "./changes";
import { dismissConflict, listConflicts } from "./conflicts";
import { receiveBatch } from "./outboxes";

export const syncRoutes = [
  route({
    method: "post",
    path: "/sync",
    summary: "Apply actions in order, with an outcome for each",
    access: "staff",
    body: syncRequestSchema,
    reply: syncReplySchema,
    handle: ({ context, caller, body }) => receiveBatch(context, caller, body),
  }),
  route({
    method: "get",
    path: "/changes",
    summary: "What changed in the user's working set since a cursor",
    access: "staff",
    query: z.object({ cursor: textField(8000).optional() }),
    reply: changesSchema,
    handle: ({ context, caller, query }) => changesSince(context, caller, query.cursor),
  }),
  route({
    method: "get",
    path: "/conflicts",
    summary: "Conflicts that nobody has dismissed or applied again, newest first",
    access: "admin",
    query: conflictQuerySchema,
    reply: pageOf(openConflictSchema),
    handle: ({ context, caller, query }) => listConflicts(context.db, caller.company.id, query),
  }),
  route({
    method: "post",
    path: "/conflicts/:id/dismiss",
    summary: "Dismiss a conflict. Its event stays in the history",
    access: "admin",
    handle: ({ context, caller, id }) => dismissConflict(context, caller, id),
  }),
];
