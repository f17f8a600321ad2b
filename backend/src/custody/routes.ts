import {
  custodyBundleSchema,
  custodyFileName,
  custodyKeySchema,
  customerErasureSchema,
  employeeSchema,
  erasurePlanSchema,
  erasureTallySchema,
  orderQuerySchema,
  orderSchema,
  pageOf,
  sealingSchema,
  searchQuerySchema,
} from "@handtrail/domain";
import { openRoute, route, type Route } from "../http/route";
import { searchOrders } from "../orders/reads";
import { sendPdf } from "../pdf/document";
import { customerPlan, employeePlan, eraseCustomer, eraseEmployee } from "./erasure/people";
import { findErasableEmployees } from "./erasure/peopleSql";
import { gatherProof, signBundle } from "./proof";
import { custodyReport } from "./report";
import { sealingOf } from "./sealStatus";
import { publicKeyOf } from "./signing";

export const custodyRoutes: Route[] = [
  openRoute({
    method: "get",
    path: "/custody/key",
    summary: "The public key that signs seals and bundles",
    reply: custodyKeySchema,
    handle: ({ context }) => ({ publicKey: publicKeyOf(context.keys) }),
  }),
  route({
    method: "get",
    path: "/custody/seal",
    summary: "The company's last seal, and what waits for the next",
    access: "admin",
    reply: sealingSchema,
    handle: ({ context, caller }) => sealingOf(context, caller.company.id),
  }),
  route({
    method: "get",
    path: "/packages/:id/custody",
    summary: "A package's signed custody bundle",
    access: "staff",
    reply: custodyBundleSchema,
    handle: async ({ context, caller, id }) =>
      signBundle(context, await gatherProof(context, caller, id)),
  }),
  route({
    method: "get",
    path: "/packages/:id/custody/report",
    summary: "A package's custody report",
    access: "staff",
    reply: "application/pdf",
    async handle({ context, caller, id, response }) {
      const proof = await gatherProof(context, caller, id);
      const report = await custodyReport(proof, caller, context.settings.PUBLIC_URL);
      sendPdf(response, custodyFileName(proof.package, "pdf"), report);
    },
  }),
  route({
    method: "get",
    path: "/custody/employees",
    summary: "Find employees who can be erased, deleted ones too",
    access: "admin",
    query: searchQuerySchema,
    reply: pageOf(employeeSchema),
    handle: ({ context, caller, query }) =>
      findErasableEmployees(context.db, caller.company.id, query),
  }),
  route({
    method: "get",
    path: "/custody/orders",
    summary: "Find a customer to erase, also once the company has given up Click & Collect",
    access: "admin",
    query: orderQuerySchema,
    reply: pageOf(orderSchema),
    handle: ({ context, caller, query }) => searchOrders(context.db, caller.company.id, query),
  }),
  route({
    method: "get",
    path: "/employees/:id/erasure",
    summary: "What stands in the way of erasing an employee",
    access: "admin",
    reply: erasurePlanSchema,
    handle: ({ context, caller, id }) => employeePlan(context.db, caller.company.id, id),
  }),
  route({
    method: "post",
    path: "/employees/:id/erasure",
    summary: "Erase an employee's personal data for good",
    access: "admin",
    reply: erasureTallySchema,
    handle: ({ context, caller, id }) => eraseEmployee(context, caller, id),
  }),
  route({
    method: "get",
    path: "/orders/:id/erasure",
    summary: "The orders that erasing this order's customer would reach",
    access: "admin",
    reply: erasurePlanSchema,
    handle: ({ context, caller, id }) => customerPlan(context.db, caller.company.id, id),
  }),
  route({
    method: "post",
    path: "/orders/:id/erasure",
    summary: "Erase the personal data of this order's customer for good",
    access: "admin",
    body: customerErasureSchema,
    reply: erasureTallySchema,
    handle: ({ context, caller, id, body }) =>
      eraseCustomer(context, caller, id, body.otherOrderIds),
  }),
];
