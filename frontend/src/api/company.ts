import {
  type Checklist,
  checklistSchema,
  type Company,
  type CompanyChange,
  companySchema,
  type ListedUser,
  listedUserSchema,
  type LogLine,
  logLineSchema,
  type Module,
  type OpenWork,
  openWorkSchema,
  type Page,
  pageOf,
  parseInput,
  siteInputSchema,
  siteSchema,
  type TestMessage,
  testMessageSchema,
  type User,
  userInputSchema,
  userSchema,
} from "@handtrail/domain";
import type { Endpoint } from "./backend";
import { resource } from "./resource";

export const siteCalls = resource("/sites", siteSchema, siteInputSchema);

export const userCalls = {
  ...resource("/users", userSchema, userInputSchema),
  list: (query: Endpoint<unknown>["query"]): Endpoint<Page<ListedUser>> => ({
    path: "/users",
    query,
    reply: pageOf(listedUserSchema),
  }),
  setActive: (id: string, active: boolean): Endpoint<User> => ({
    method: "PATCH",
    path: `/users/${id}`,
    body: { active },
    reply: userSchema,
  }),
  act: (id: string, verb: "invite" | "signout"): Endpoint<User> => ({
    method: "POST",
    path: `/users/${id}/${verb}`,
    reply: userSchema,
  }),
};

export const companyCalls = {
  read: (): Endpoint<Company> => ({ path: "/company", reply: companySchema }),
  change: (body: CompanyChange): Endpoint<Company> => ({
    method: "PATCH",
    path: "/company",
    body,
    reply: companySchema,
  }),
  openWork: (module: Module): Endpoint<OpenWork> => ({
    path: "/company/open-work",
    query: { module },
    reply: openWorkSchema,
  }),
  checklist: (): Endpoint<Checklist> => ({ path: "/company/checklist", reply: checklistSchema }),
  testMessage: (typed: TestMessage): Endpoint<TestMessage> => ({
    method: "POST",
    path: "/company/test-message",
    body: parseInput(testMessageSchema, typed),
    reply: testMessageSchema,
  }),
  log: (cursor?: string): Endpoint<Page<LogLine>> => ({
    path: "/company/log",
    query: { cursor },
    reply: pageOf(logLineSchema),
  }),
};
