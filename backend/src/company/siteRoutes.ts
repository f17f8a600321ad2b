import { pageOf, pageQuerySchema, siteInputSchema, siteSchema } from "@handtrail/domain";
import { route } from "../http/route";
import { addSite, changeSite, deleteSite } from "./siteChanges";
import { getSite, pageOfSites } from "./sites";

const ONE_SITE = { path: "/sites/:id", access: "admin", reply: siteSchema } as const;

export const siteRoutes = [
  route({
    method: "get",
    path: "/sites",
    summary: "List sites",
    access: "staff",
    query: pageQuerySchema,
    reply: pageOf(siteSchema),
    handle: ({ context, caller, query }) => pageOfSites(context.db, caller.company.id, query),
  }),
  route({
    ...ONE_SITE,
    method: "post",
    path: "/sites",
    summary: "Add a site",
    status: 201,
    body: siteInputSchema,
    handle: ({ context, caller, actionId, body }) => addSite(context, caller, actionId, body),
  }),
  route({
    ...ONE_SITE,
    method: "get",
    summary: "One site",
    access: "staff",
    handle: ({ context, caller, id }) => getSite(context.db, caller.company.id, id),
  }),
  route({
    ...ONE_SITE,
    method: "patch",
    summary: "Change a site",
    body: siteInputSchema.partial(),
    handle: ({ context, caller, id, body }) => changeSite(context, caller, id, body),
  }),
  route({
    ...ONE_SITE,
    method: "delete",
    summary: "Archive a site that has no users and no open work",
    handle: ({ context, caller, id }) => deleteSite(context, caller, id),
  }),
];
