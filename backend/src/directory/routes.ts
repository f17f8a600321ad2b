import {
  employeeInputSchema,
  employeeSchema,
  found,
  locationInputSchema,
  locationSchema,
  pageOf,
  searchQuerySchema,
} from "@handtrail/domain";
import { route } from "../http/route";
import { addEmployee, addLocation, changeEmployee, changeLocation } from "./directory";
import { findEmployee, listEmployees } from "./employeeSql";
import { findLocation, listLocations, locationQuerySchema } from "./locationSql";

export const directoryRoutes = [
  route({
    method: "get",
    path: "/employees",
    summary: "List employees, by name or department",
    access: "directory",
    query: searchQuerySchema,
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
