import { actionRoute } from "../sync/actionRoute";

export const orderRoutes = [
  actionRoute({
    method: "post",
    path: "/orders",
    summary: "Receive an order. A duplicate gives 200 and the existing one",
    status: 201,
    actions: ["order.created"],
  }),
  actionRoute({
    method: "patch",
    path: "/orders/:id",
    summary: "Correct the customer's details",
    actions: ["order.edited"],
  }),
  actionRoute({
    method: "post",
    path: "/orders/:id/events",
    summary: "Shelve, relocate or return an order, or change its parcels",
    actions: [
      "order.shelved",
      "order.relocated",
      "order.returned",
      "order.parcel_added",
      "order.parcel_removed",
    ],
  }),
];
