import { actionRoute } from "../sync/actionRoute";

export const masterRoutes = [
  actionRoute({
    method: "post",
    path: "/masters",
    summary: "Start a master shipment",
    status: 201,
    actions: ["master.created"],
  }),
  actionRoute({
    method: "post",
    path: "/masters/:id/children",
    summary: "Scan a carton on to a master",
    actions: ["master.child_added"],
  }),
  actionRoute({
    method: "post",
    path: "/masters/:id/close",
    summary: "Close a master",
    actions: ["master.closed"],
  }),
];
