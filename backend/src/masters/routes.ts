import {
  type ActionType,
  masterDetailSchema,
  type MasterPaper,
  masterQuerySchema,
  masterSchema,
  nextLegSchema,
  pageOf,
  paperFileName,
} from "@handtrail/domain";
import { type Route, route } from "../http/route";
import { sendPdf } from "../pdf/document";
import { actionRoute } from "../sync/actionRoute";
import { consignmentOf } from "./consignment";
import { manifestOf, masterDetail } from "./detail";
import { labelPdf } from "./labelPdf";
import { manifestPdf } from "./manifestPdf";
import { masterById } from "./masterSql";
import { searchMasters } from "./search";
import { shipMaster } from "./shipping";

function verbRoute(verb: string, action: ActionType, summary: string): Route {
  return actionRoute({ method: "post", path: `/masters/:id/${verb}`, summary, actions: [action] });
}

function paperRoute(paper: MasterPaper, summary: string): Route {
  return route({
    method: "get",
    path: `/masters/:id/${paper}.pdf`,
    summary,
    access: "crossdock",
    reply: "application/pdf",
    async handle({ context: { db }, caller, id, response }) {
      const master = await masterById(db, caller.company.id, id);
      const consignment = await consignmentOf(db, master);
      const bytes =
        paper === "label"
          ? await labelPdf(consignment)
          : await manifestPdf(consignment, await manifestOf(db, master));
      sendPdf(response, paperFileName(master, paper), bytes);
    },
  });
}

export const masterRoutes = [
  route({
    method: "get",
    path: "/masters",
    summary: "List master shipments, or search by reference, SSCC, destination or carrier",
    access: "crossdock",
    query: masterQuerySchema,
    reply: pageOf(masterSchema),
    handle: ({ context, caller, query }) => searchMasters(context.db, caller.company.id, query),
  }),
  route({
    method: "get",
    path: "/masters/:id",
    summary: "A master with its cartons, and what became of each",
    access: "crossdock",
    reply: masterDetailSchema,
    handle: ({ context, caller, id }) => masterDetail(context.db, caller.company.id, id),
  }),
  actionRoute({
    method: "post",
    path: "/masters",
    summary: "Start a master shipment",
    status: 201,
    actions: ["master.created"],
  }),
  verbRoute("children", "master.child_added", "Scan a carton on to a master"),
  verbRoute("remove", "master.child_removed", "Take a carton off an open master"),
  verbRoute("close", "master.closed", "Close a master"),
  verbRoute("reopen", "master.reopened", "Reopen a master that has not shipped"),
  verbRoute("discard", "master.discarded", "Discard an empty master"),
  route({
    method: "post",
    path: "/masters/:id/label",
    summary: "Ship a closed master and make its label. A second call changes nothing",
    access: "crossdock",
    body: nextLegSchema,
    reply: masterSchema,
    handle: ({ context, caller, id, body, actionId }) =>
      shipMaster(context, caller, id, body, actionId),
  }),
  paperRoute("label", "A shipped master's 4 × 6 inch label"),
  paperRoute("manifest", "A shipped master's manifest"),
  verbRoute("unload", "master.unloaded", "Scan a carton off a master at the next site"),
  verbRoute(
    "arrive",
    "master.arrived",
    "Accept the cartons left on a master, or record them as short",
  ),
];
