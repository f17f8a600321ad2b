import type { Notifier } from "../../frontend/src/api/notifier";

/** A notifier that sends nothing, says "sent", and keeps what it was asked. */
export function localNotifier(): Notifier & { requests: unknown[] } {
  const requests = [];
  return {
    requests,
    async send(orderId, channels) {
      requests.push({ orderId, channels });
      return channels.map((channel) => ({ channel, status: "sent", reason: null }));
    },
  };
}
