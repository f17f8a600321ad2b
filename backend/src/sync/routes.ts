import { changesSchema, syncReplySchema, syncRequestSchema, textField } from "@handtrail/domain";
import { z } from "zod";
import { route } from "../http/route";
import { changesSince } from "./changes";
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
];
