import {
  binLabelQuerySchema,
  binRangeSchema,
  employeeInputSchema,
  employeeQuerySchema,
  employeeSchema,
  found,
  generatedBinsSchema,
  importProgressSchema,
  importQuerySchema,
  importReportSchema,
  LIMITS,
  locationInputSchema,
  locationSchema,
  pageOf,
} from "@handtrail/domain";
import { adminRateLimits } from "../company/adminRateLimits";
import { route } from "../http/route";
import { sendPdf } from "../pdf/document";
import { binLabels } from "./binLabels";
import { addEmployee, addLocation, changeEmployee, changeLocation } from "./directory";
import { findEmployee, listEmployees } from "./employeeSql";
import { generateBins } from "./generateBins";
import { importEmployees } from "./import/importEmployees";
import { importProgress } from "./import/progress";
import { findLocation, listLocations, locationQuerySchema } from "./locationSql";

export const directoryRoutes = [
  route({
    method: "get",
    path: "/employees",
    summary: "List employees, by name, department, staff number or email",
    access: "directory",
    query: employeeQuerySchema,
    reply: pageOf(employeeSchema),
    handle: ({ context, caller, query }) => listEmployees(context.db, caller.company.id, query),
  }),
  route({
    method: "get",
    path: "/employees/:id",
    summary: "One employee",
    access: "directory",
    reply: employeeSchema,
    handle: async ({ context, caller, id }) =>
      found(await findEmployee(context.db, caller.company.id, id), "employee"),
  }),
  route({
    method: "post",
    path: "/employees",
    summary: "Add an employee",
    access: "admin",
    status: 201,
    body: employeeInputSchema,
    reply: employeeSchema,
    handle: ({ context, caller, actionId, body }) => addEmployee(context, caller, actionId, body),
  }),
  route({
    method: "patch",
    path: "/employees/:id",
    summary: "Change an employee",
    access: "admin",
    body: employeeInputSchema.partial(),
    reply: employeeSchema,
    handle: ({ context, caller, id, body }) => changeEmployee(context, caller, id, body),
  }),
  route({
    method: "delete",
    path: "/employees/:id",
    summary: "Archive an employee",
    access: "admin",
    reply: employeeSchema,
    handle: ({ context, caller, id }) =>
      changeEmployee(context, caller, id, { active: false, archived: true }),
  }),
  route({
    method: "post",
    path: "/employees/import",
    summary: "Import employees from a CSV or xlsx file: every row, or none",
    access: "admin",
    uploadLimit: LIMITS.importBytes,
    query: importQuerySchema,
    reply: importReportSchema,
    async handle({ context, caller, file, query }) {
      await adminRateLimits.import.spend(context.db, caller.user.id);
      return importEmployees(context, caller, file, query);
    },
  }),
  route({
    method: "get",
    path: "/employees/import",
    summary: "How far the company's running import has come",
    access: "admin",
    reply: importProgressSchema,
    handle: ({ context, caller }) => importProgress(context.db, caller.company.id),
  }),
  route({
    method: "post",
    path: "/locations/generate",
    summary: "Add every bin in ranges of zones, shelves and bins",
    access: "admin",
    body: binRangeSchema,
    reply: generatedBinsSchema,
    async handle({ context, caller, body }) {
      await adminRateLimits.binGeneration.spend(context.db, caller.user.id);
      return generateBins(context, caller, body);
    },
  }),
  route({
    method: "get",
    path: "/locations/labels",
    summary: "Sheets of barcode labels for a site's bins",
    access: "admin",
    query: binLabelQuerySchema,
    reply: "application/pdf",
    async handle({ context, caller, query, response }) {
      await adminRateLimits.binLabels.spend(context.db, caller.user.id);
      return sendPdf(response, "bin-labels.pdf", await binLabels(context, caller, query));
    },
  }),
  route({
    method: "get",
    path: "/locations",
    summary: "List storage locations",
    access: "staff",
    query: locationQuerySchema,
    reply: pageOf(locationSchema),
    handle: ({ context, caller, query }) => listLocations(context.db, caller.company.id, query),
  }),
  route({
    method: "get",
    path: "/locations/:id",
    summary: "One storage location",
    access: "staff",
    reply: locationSchema,
    handle: async ({ context, caller, id }) =>
      found(await findLocation(context.db, caller.company.id, id), "location"),
  }),
  route({
    method: "post",
    path: "/locations",
    summary: "Add a storage location",
    access: "admin",
    status: 201,
    body: locationInputSchema,
    reply: locationSchema,
    handle: ({ context, caller, actionId, body }) => addLocation(context, caller, actionId, body),
  }),
  route({
    method: "patch",
    path: "/locations/:id",
    summary: "Change a storage location",
    access: "admin",
    body: locationInputSchema.partial(),
    reply: locationSchema,
    handle: ({ context, caller, id, body }) => changeLocation(context, caller, id, body),
  }),
  route({
    method: "delete",
    path: "/locations/:id",
    summary: "Archive a storage location",
    access: "admin",
    reply: locationSchema,
    handle: ({ context, caller, id }) => changeLocation(context, caller, id, { archived: true }),
  }),
];
