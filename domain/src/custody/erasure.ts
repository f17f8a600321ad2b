import { z } from "zod";
import { idField } from "../fields";
import { LIMITS } from "../limits";
import { type Order, orderSchema } from "../orders/order";
import { isSameName } from "./personalDetails";

/** What stands in place of an erased person's name. */
export const ERASED_NAMES = { customer: "Erased customer", employee: "Erased employee" } as const;
export type ErasableKind = keyof typeof ERASED_NAMES;

/** What an admin sees before erasing someone. */
export const erasurePlanSchema = z.object({
  /** A customer's orders: the chosen one, then others with its email address or phone number. */
  orders: z.array(orderSchema),
  /** More orders share those than one erasure takes. */
  more: z.boolean(),
  /** The numbers of an employee's open parcels, which stand in the way. */
  openParcels: z.array(z.string()),
});
export type ErasurePlan = z.infer<typeof erasurePlanSchema>;

export const customerErasureSchema = z.object({
  /** The plan's other orders to erase. Defaults to the result of `listDefaultOrderIds`. */
  otherOrderIds: z.array(idField).max(LIMITS.pageRows).optional(),
});

/** Relatives share contact details, so an order under a different name is opt-in. */
export function listDefaultOrderIds(orders: Order[]): string[] {
  const [chosenOrder, ...otherOrders] = orders;
  if (!chosenOrder) return [];
  return otherOrders
    .filter(({ customerName }) => isSameName(customerName, chosenOrder.customerName))
    .map(({ id }) => id);
}

/** How many records lost details, and how many photos and signatures went. */
export const erasureTallySchema = z.object({ orders: z.int(), parcels: z.int(), images: z.int() });
export type ErasureTally = z.infer<typeof erasureTallySchema>;

const MOST_NAMED = 3;

/** Why someone cannot be erased yet, given the numbers of their open parcels or orders. */
export function erasureObstacle(kind: ErasableKind, open: string[]): string | undefined {
  if (open.length === 0) return undefined;
  const named =
    open.slice(0, MOST_NAMED).join(", ") + (open.length > MOST_NAMED ? " and more" : "");
  const remedy = kind === "customer" ? "Release or return" : "Deliver, reassign or close";
  return `Still open: ${named}. ${remedy} ${open.length === 1 ? "it" : "them"} first.`;
}
