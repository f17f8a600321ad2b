import {
  checklistSchema,
  companyChangeSchema,
  companySchema,
  logLineSchema,
  moduleSchema,
  openWorkSchema,
  pageOf,
  pageQuerySchema,
  testMessageSchema,
} from "@handtrail/domain";
import { z } from "zod";
import { route } from "../http/route";
import { readAdminLog } from "./adminLog";
import { checklistOf } from "./checklist";
import { changeCompany } from "./companyChanges";
import { openWorkIn } from "./openWork";
import { siteRoutes } from "./siteRoutes";
import { sendTestMessage } from "./testMessage";
import { userRoutes } from "./userRoutes";

export const companyRoutes = [
  ...siteRoutes,
  ...userRoutes,
  route({
    method: "get",
    path: "/company",
    summary: "The company and its settings",
    access: "staff",
    reply: companySchema,
    handle: ({ caller }) => caller.company,
  }),
  route({
    method: "patch",
    path: "/company",
    summary: "Change the company's settings or modules",
    access: "admin",
    body: companyChangeSchema,
    reply: companySchema,
    handle: ({ context, caller, body }) => changeCompany(context, caller, body),
  }),
  route({
    method: "get",
    path: "/company/open-work",
    summary: "What turning a module off would leave unfinished",
    access: "admin",
    query: z.object({ module: moduleSchema }),
    reply: openWorkSchema,
    handle: ({ context, caller, query }) => openWorkIn(context.db, caller.company.id, query.module),
  }),
  route({
    method: "get",
    path: "/company/checklist",
    summary: "Which steps of setting up are done",
    access: "admin",
    reply: checklistSchema,
    handle: ({ context, caller }) => checklistOf(context.db, caller.company.id),
  }),
  route({
    method: "post",
    path: "/company/test-message",
    summary: "Send a test mail or text. A failure is refused with its reason",
    access: "admin",
    body: testMessageSchema,
    reply: testMessageSchema,
    handle: ({ context, caller, body }) => sendTestMessage(context, caller, body),
  }),
  route({
    method: "get",
    path: "/company/log",
    summary: "What admins have changed, newest first",
    access: "admin",
    query: pageQuerySchema,
    reply: pageOf(logLineSchema),
    handle: ({ context, caller, query }) => readAdminLog(context.db, caller.company.id, query),
  }),
];
