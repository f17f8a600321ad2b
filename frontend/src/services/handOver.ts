import {
  parseInput,
  type PickupMatch,
  type PickupProof,
  pickupProofSchema,
  Refusal,
} from "@handtrail/domain";
import { orderCalls } from "../api/orders";
import { keepOrder } from "./orderBook";
import type { Shift } from "./shift";

/** After a refusal the order has a new count or status, which the screen should show with it. */
function catchingUp(shift: Shift): (error: unknown) => Promise<never> {
  return async (error) => {
    if (error instanceof Refusal) await shift.courier.catchUp().catch(() => undefined);
    throw error;
  };
}

/** Under one `key`, the same wrong code counts once however often it is sent. */
export async function checkCode(
  shift: Shift,
  proof: PickupProof,
  key?: string,
): Promise<PickupMatch> {
  const call = orderCalls.verify(parseInput(pickupProofSchema, proof), key);
  const match = await shift
    .online("Checking a code", (backend) => backend.call(call))
    .catch(catchingUp(shift));
  await keepOrder(shift, match.order);
  return match;
}

export async function handOver(shift: Shift, match: PickupMatch, key: string): Promise<void> {
  const order = await shift
    .online("Releasing an order", (backend) => backend.call(orderCalls.release(match, key)))
    .catch(catchingUp(shift));
  await keepOrder(shift, order);
}
