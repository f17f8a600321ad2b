import { channelsOf, countOf, type Order } from "@handtrail/domain";
import { isFinal } from "../api/backend";
import type { ChannelResult, Notifier } from "../api/notifier";
import type { Shift } from "./shift";

export type NotifyTally = Record<ChannelResult["status"], number>;

/** A customer counts by the channel that fared best. */
async function tell(notifier: Notifier, order: Order): Promise<ChannelResult["status"]> {
  try {
    const results = await notifier.send(order.id, channelsOf(order));
    const best = (["sent", "queued"] as const).find((wanted) =>
      results.some(({ status }) => status === wanted),
    );
    return best ?? "failed";
  } catch (error) {
    if (isFinal(error)) return "failed";
    throw error;
  }
}

/** Notifies each order's customer by every channel that they have. */
export async function notifyAll(
  shift: Shift,
  notifier: Notifier,
  orders: Order[],
  onProgress: (done: number) => void,
): Promise<NotifyTally> {
  const tally: NotifyTally = { sent: 0, queued: 0, failed: 0 };
  for (const [done, { id }] of orders.entries()) {
    onProgress(done);
    // A colleague may be working down the same list, and a second notice would end the first's codes.
    await shift.online("Notifying customers", () => shift.courier.catchUp());
    const order = shift.view.get().order(id);
    if (order?.status === "shelved") tally[await tell(notifier, order)] += 1;
  }
  return tally;
}

export function tallyWords({ sent, queued, failed }: NotifyTally): string {
  return [
    `${countOf(sent, "customer")} notified.`,
    queued > 0 && `${queued} queued, to be tried again.`,
    failed > 0 && `${failed} not reached: open the order to see why.`,
  ]
    .filter(Boolean)
    .join(" ");
}
