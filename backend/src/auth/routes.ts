import { type Profile, profileSchema, textField, workModules } from "@handtrail/domain";
import { z } from "zod";
import { listSites } from "../company/sites";
import { openRoute, route } from "../http/route";
import { endSession } from "./sessions";
import { tradeGrant } from "./signIn";

export const authRoutes = [
  openRoute({
    method: "post",
    path: "/auth/token",
    summary: "Trade the deep link's code for a session token",
    body: z.object({
      code: textField(200),
      codeVerifier: textField(200),
      state: textField(256).optional(),
    }),
    reply: z.object({ token: z.string() }),
    handle: async ({ context, body }) => ({ token: await tradeGrant(context, body) }),
  }),
  route({
    method: "post",
    path: "/auth/signout",
    summary: "End this session",
    access: "staff",
    handle: ({ context, response }) => endSession(context, response.req.get("Authorization")),
  }),
  route({
    method: "get",
    path: "/me",
    summary: "The signed-in user, their company, its sites, and the modules that they work in",
    access: "staff",
    reply: profileSchema,
    async handle({ context, caller }): Promise<Profile> {
      const { user, company } = caller;
      return {
        user,
        company,
        modules: workModules(caller),
        sites: await listSites(context.db, company.id),
      };
    },
  }),
];
