import { randomSixDigits } from "../../backend/src/secrets";
import { connectGateway, openCounter } from "../support/counter";
import { startGateway } from "../support/gateway";
import { test as base } from "./fixtures";

/** Adds a local SMS gateway and API helpers for orders to the base fixtures. */
export const test = base.extend({
  gateway: async ({ server }, use) => {
    const gateway = await startGateway();
    connectGateway(server, gateway);
    await use(gateway);
    server.context.sixDigits = randomSixDigits;
    await gateway.stop();
  },
  counter: async ({ acme, gateway }, use) => use(await openCounter(acme, gateway)),
  openOrder: ({ acme, phone }, use) =>
    use((order) => phone(acme.associate, { path: `/counter/orders/${order.id}` })),
});
