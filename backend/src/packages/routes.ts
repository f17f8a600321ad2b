import {
  type ActionType,
  pageOf,
  parcelDetailSchema,
  parcelQuerySchema,
  parcelSchema,
} from "@handtrail/domain";
import { route } from "../http/route";
import { actionRoute } from "../sync/actionRoute";
import { parcelDetail } from "./detail";
import { searchParcels } from "./search";

const EVENT_ACTIONS: [ActionType, ...ActionType[]] = [
  "package.assigned",
  "package.addressee_unknown",
  "package.in_transit",
  "package.attempted",
  "package.held",
  "package.delivered",
  "package.desk_pickup",
  "package.transferred_mailroom",
  "package.received",
  "package.relocated",
  "package.other",
  "package.damaged",
  "package.closed",
  "package.reopened",
  "package.moved_to_mailroom",
];

export const parcelRoutes = [
  route({
    method: "get",
    path: "/packages",
    summary: "Find packages by number, employee, order or customer",
    access: "staff",
    query: parcelQuerySchema,
    reply: pageOf(parcelSchema),
    handle: ({ context, caller, query }) => searchParcels(context.db, caller, query),
  }),
  route({
    method: "get",
    path: "/packages/:id",
    summary: "One package, with its events and photos",
    access: "staff",
    reply: parcelDetailSchema,
    handle: ({ context, caller, id }) => parcelDetail(context.db, caller, id),
  }),
  actionRoute({
    method: "post",
    path: "/packages",
    summary: "Receive a package. A duplicate gives 200 and the existing one",
    status: 201,
    actions: ["package.created"],
  }),
  actionRoute({
    method: "post",
    path: "/packages/desk-pickup",
    summary: "Log a package collected from a desk",
    status: 201,
    actions: ["package.collected"],
  }),
  actionRoute({
    method: "post",
    path: "/packages/:id/events",
    summary: "Record what happened to a package",
    actions: EVENT_ACTIONS,
  }),
  actionRoute({
    method: "patch",
    path: "/packages/:id",
    summary: "Correct the carrier, weight, pieces or damage",
    actions: ["package.edited", "package.damaged"],
    choose: (body) =>
      "damaged" in body || "damageType" in body ? "package.damaged" : "package.edited",
  }),
];
