import { z } from "zod";
import { idField, textField } from "../fields";
import { Refusal } from "../refusal";
import { bareScan } from "../scan/readScan";
import {
  isLocked,
  isOverdue,
  type Order,
  orderWithParcelsSchema,
  PICKUP_ATTEMPTS,
  PICKUP_DAYS,
} from "./order";

export const PIN_DIGITS = 6;
export const TOKEN_BYTES = 16;

/** The customer's page. It is short because a text message is. */
export const PICKUP_PAGE = "/p";

/** What a customer's QR code holds. The colon keeps it from being taken for a tracking number. */
export function pickupCode(token: string): string {
  return `PICKUP:${token}`;
}

/** A browser never sends the fragment, so no server or proxy can log the token. */
export function pickupLink(publicUrl: string, token: string): string {
  return `${publicUrl}${PICKUP_PAGE}#${token}`;
}

/** The token in a bare scan, or null if it is not a customer's QR code. */
export function readPickupCode(payload: string): string | null {
  const [code, prefix] = [payload.toUpperCase(), pickupCode("")];
  return code.startsWith(prefix) ? code.slice(prefix.length) : null;
}

/** A QR code as it was scanned, or its token alone. */
export const qrTokenField = textField(2000)
  .min(1, "Scan the customer's QR code.")
  .overwrite(bareScan)
  .overwrite((scan) => readPickupCode(scan) ?? scan.toUpperCase());

const BAD_PIN = `A PIN has ${PIN_DIGITS} digits.`;

export const pickupProofSchema = z
  .object({
    orderId: idField.optional(),
    qrToken: qrTokenField.optional(),
    pin: z
      .string(BAD_PIN)
      .overwrite((typed) => typed.replace(/\s/g, ""))
      .regex(new RegExp(`^\\d{${PIN_DIGITS}}$`), BAD_PIN)
      .optional(),
  })
  .refine(({ qrToken, pin }) => !qrToken !== !pin, "Send either a qrToken or a pin.")
  // A miss must count against something, and a typo must never open a stranger's order.
  .refine(({ orderId, pin }) => !pin || !!orderId, {
    path: ["orderId"],
    message: "Choose the order that this PIN is for.",
  });
export type PickupProof = z.infer<typeof pickupProofSchema>;

export const pickupMatchSchema = z.object({ order: orderWithParcelsSchema, ticket: z.string() });
export type PickupMatch = z.infer<typeof pickupMatchSchema>;

const NEEDS_TICKET = "Check the customer's QR code or PIN first.";

export const releaseRequestSchema = z.object({
  ticket: z.string(NEEDS_TICKET).min(1).max(200),
});

export function attemptsLeft(order: Order): number {
  return PICKUP_ATTEMPTS - order.failedAttempts;
}

/** Why no code, not even the right one, opens an open order just now. */
export function pickupObstacle(order: Order, now: number): Refusal | undefined {
  const because = (code: string, message: string): Refusal =>
    new Refusal(422, code, message, { recordId: order.id });
  const remedy = "Re-notify the customer to send a new PIN and QR code.";
  if (!order.noticeId)
    return because("not_notified", "This order has no codes yet. Notify the customer first.");
  if (isLocked(order))
    return because(
      "order_locked",
      `This order is locked after ${PICKUP_ATTEMPTS} wrong codes. ${remedy}`,
    );
  if (isOverdue(order, now))
    return because("codes_expired", `The codes expired after ${PICKUP_DAYS} days. ${remedy}`);
  return undefined;
}
