import { randomInt } from "node:crypto";
import { gatewayTexter } from "../../backend/src/messaging/texter";
import { ok, unique } from "./staff";

export const someMobile = () => `+447400${String(randomInt(1_000_000)).padStart(6, "0")}`;

export const codesIn = (words) => ({
  pin: words.match(/(?<=PIN |\n)\d{6}\b/)?.[0],
  link: words.match(/http\S+#\w+/)?.[0],
  token: words.match(/(?<=#)\w{32}/)?.[0],
});

/** Any PIN but this one. */
export const otherPin = (pin, by = 1) => String((Number(pin) + by) % 1e6).padStart(6, "0");

/** Has a running server send its texts, through the real gateway code, to a local gateway. */
export function connectGateway({ context }, gateway, settings = {}) {
  context.texter = gatewayTexter({ ...context.settings, SMS_URL: gateway.url, ...settings });
}

/** A company's counter with one bin, worked over HTTP by its associate. */
export async function openCounter(company, gateway) {
  const { associate } = company;
  const bin = await company.addBin("1");
  const event = (order, type, fields = {}) =>
    ok(associate.post(`/orders/${order.id}/events`, { type, version: order.version, ...fields }));
  const receive = (fields = {}) =>
    ok(
      associate.post("/orders", {
        orderNo: unique("WEB"),
        customerName: "Maya Chen",
        customerEmail: `${unique("maya")}@example.com`,
        customerPhone: someMobile(),
        ...fields,
      }),
    );
  const shelved = async (fields?) =>
    event(await receive(fields), "shelved", { locationId: bin.id });
  const notify = (order, channels = ["sms"], options?) =>
    associate.post(`/orders/${order.id}/notify`, { channels }, options);
  const lastCodes = (order) => codesIn(gateway.to(order.customerPhone).at(-1));
  return {
    bin,
    event,
    receive,
    shelved,
    notify,
    lastCodes,
    /** A notified order, with the codes that its customer got. */
    async notified(fields?) {
      const order = await ok(notify(await shelved(fields)));
      return { order, ...lastCodes(order) };
    },
    read: (order) => ok(associate.get(`/orders/${order.id}`)),
    verify: (proof, options?) => associate.post("/orders/verify", proof, options),
    release: (order, ticket, options?) =>
      associate.post(`/orders/${order.id}/release`, { ticket }, options),
  };
}
