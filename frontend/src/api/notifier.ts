import type { Channel, CustomerNotification } from "@handtrail/domain";
import { keepOrder } from "../services/orderBook";
import type { Shift } from "../services/shift";
import { orderCalls } from "./orders";

export type ChannelResult = Pick<CustomerNotification, "channel" | "status" | "reason">;

/** Tells a customer that their order is ready. */
export interface Notifier {
  send(orderId: string, channels: Channel[]): Promise<ChannelResult[]>;
}

/** Has the server make the codes and send them. They never reach this phone. */
export function serverNotifier(shift: Shift): Notifier {
  // A call whose answer was lost is repeated under its first key, so the customer hears once.
  const unanswered = new Map<string, string>();
  return {
    async send(orderId, channels) {
      const request = [orderId, ...channels].join();
      const key = unanswered.get(request) ?? shift.device.newId();
      unanswered.set(request, key);
      const order = await shift.online("Notifying a customer", (backend) =>
        backend.call(orderCalls.notify(orderId, channels, key)),
      );
      unanswered.delete(request);
      await keepOrder(shift, order);
      return order.notifications;
    },
  };
}
