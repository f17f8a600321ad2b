import {
  type ErasableKind,
  ERASED_NAMES,
  type Page,
  STATUS_NAMES,
  whereabouts,
} from "@handtrail/domain";
import type { Backend } from "../../../api/backend";
import { erasureCalls } from "../../../api/custody";
import type { ErasureSubject } from "../../custody/EraseDialog";

export interface ErasureCandidate extends ErasureSubject {
  contact: string | null;
  /** A customer's order number, or an employee's department and desk. */
  detail: string;
  status: string;
}

interface ErasureSearch {
  label: string;
  detailHeading: string;
  fetchPage(backend: Backend, query: string, cursor?: string): Promise<Page<ErasureCandidate>>;
}

export const ERASURE_SEARCHES: Record<ErasableKind, ErasureSearch> = {
  customer: {
    label: "Name, email, phone or order",
    detailHeading: "Order",
    async fetchPage(backend, query, cursor) {
      const page = await backend.call(erasureCalls.searchOrders(query, cursor));
      const items = page.items
        .filter((order) => order.customerName !== ERASED_NAMES.customer)
        .map((order): ErasureCandidate => ({
          kind: "customer",
          id: order.id,
          name: order.customerName,
          contact: [order.customerEmail, order.customerPhone].filter(Boolean).join("\n"),
          detail: order.orderNo,
          status: STATUS_NAMES[order.status],
        }));
      return { ...page, items };
    },
  },
  employee: {
    label: "Name or department",
    detailHeading: "Department",
    async fetchPage(backend, query, cursor) {
      const page = await backend.call(erasureCalls.searchEmployees(query, cursor));
      const items = page.items.map((employee): ErasureCandidate => ({
        kind: "employee",
        id: employee.id,
        name: employee.name,
        contact: employee.email,
        detail: whereabouts(employee),
        status: employee.archived ? "Deleted" : "In the directory",
      }));
      return { ...page, items };
    },
  },
};
