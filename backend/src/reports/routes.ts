import {
  type DaySpan,
  exportLinkSchema,
  overviewQuerySchema,
  overviewSchema,
  pageOf,
  parseInput,
  textField,
} from "@handtrail/domain";
import { z } from "zod";
import { adminRateLimits } from "../company/adminRateLimits";
import { openRoute, type Route, route } from "../http/route";
import { issueExportLink, redeemExportLink } from "./exportLinks";
import { overviewOf } from "./overview";
import { exportRegister, type Register, registerPage } from "./register";
import { masterRegister, orderRegister, parcelRegister } from "./registers";

function routesOf<Filters extends DaySpan, Row extends { createdAt: string }, Line>(
  register: Register<Filters, Row, Line>,
): Route[] {
  const { name, filters } = register;
  const path = `/reports/${name}`;
  return [
    route({
      method: "get",
      path,
      summary: `List ${name} with their names, newest first`,
      access: "admin",
      query: register.pageQuery,
      reply: pageOf(register.line),
      handle: ({ context, caller, query }) => registerPage(register, context.db, caller, query),
    }),
    route({
      method: "get",
      path: `${path}.csv`,
      summary: `Export ${name}`,
      access: "admin",
      query: filters,
      reply: "text/csv",
      async handle({ context, caller, query, response }) {
        await adminRateLimits.export.spend(context.db, caller.user.id);
        await exportRegister(register, context, caller, query, response);
      },
    }),
    route({
      method: "post",
      path: `${path}/link`,
      summary: `Make a link to an export of ${name}, for a browser. It works once, for a minute`,
      access: "admin",
      body: filters,
      reply: exportLinkSchema,
      async handle({ context, caller, body }) {
        // Whatever would refuse the download is refused now, where the console can show it.
        await adminRateLimits.export.spend(context.db, caller.user.id);
        await registerPage(register, context.db, caller, { ...body, limit: 1 });
        return { url: await issueExportLink(context, caller, name, body) };
      },
    }),
    openRoute({
      method: "get",
      path: `${path}/download`,
      summary: `Follow a link to an export of ${name}`,
      query: z.object({ ticket: textField(200).default("") }),
      reply: "text/csv",
      async handle({ context, query, response }) {
        const link = await redeemExportLink(context, name, query.ticket);
        await exportRegister(
          register,
          context,
          link.caller,
          parseInput(filters, link.filters),
          response,
        );
      },
    }),
  ];
}

export const reportRoutes = [
  route({
    method: "get",
    path: "/reports/overview",
    summary:
      "Today's counts, volume, handover times, ageing and damage, in the company's time zone",
    access: "admin",
    query: overviewQuerySchema,
    reply: overviewSchema,
    handle: ({ context, caller, query }) => overviewOf(context, caller, query),
  }),
  ...routesOf(parcelRegister),
  ...routesOf(orderRegister),
  ...routesOf(masterRegister),
];
