import {
  type Employee,
  employeeSchema,
  type ErasableKind,
  type ErasurePlan,
  erasurePlanSchema,
  type ErasureTally,
  erasureTallySchema,
  MINUTE,
  type Order,
  orderSchema,
  type Page,
  pageOf,
  type Sealing,
  sealingSchema,
} from "@handtrail/domain";
import type { Endpoint } from "./backend";

/** The last seal, the public key, and whether sealing is in good order. */
export const sealingCall: Endpoint<Sealing> = { path: "/custody/seal", reply: sealingSchema };

export function custodyFileUrl(parcelId: string, ending: "pdf" | "json"): string {
  return `/api/packages/${parcelId}/custody${ending === "pdf" ? "/report" : ""}`;
}

/** A customer is named by one of their orders. */
function erasurePath(kind: ErasableKind, id: string): string {
  return `/${kind === "customer" ? "orders" : "employees"}/${id}/erasure`;
}

export const erasureCalls = {
  searchOrders: (query: string, cursor?: string): Endpoint<Page<Order>> => ({
    path: "/custody/orders",
    query: { query, cursor },
    reply: pageOf(orderSchema),
  }),
  searchEmployees: (query: string, cursor?: string): Endpoint<Page<Employee>> => ({
    path: "/custody/employees",
    query: { query, cursor },
    reply: pageOf(employeeSchema),
  }),
  plan: (kind: ErasableKind, id: string): Endpoint<ErasurePlan> => ({
    path: erasurePath(kind, id),
    reply: erasurePlanSchema,
  }),
  erase: (kind: ErasableKind, id: string, otherOrderIds: string[]): Endpoint<ErasureTally> => ({
    method: "POST",
    path: erasurePath(kind, id),
    body: { otherOrderIds },
    timeout: 2 * MINUTE,
    reply: erasureTallySchema,
  }),
};
