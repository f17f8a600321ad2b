import { afterAll, beforeEach } from "vitest";
import { connectGateway, openCounter } from "./counter";
import { startGateway } from "./gateway";
import { useServer } from "./useServer";

/** A server, a gateway and a counter for one test file. Each test starts with all of them well. */
export async function useCounter() {
  const [server, gateway] = [await useServer(), await startGateway()];
  afterAll(() => gateway.stop());
  beforeEach(async () => {
    connectGateway(server, Object.assign(gateway, { answerWith: 202, hold: undefined }));
    server.mailbox.refuseWith = undefined;
    server.travel(-server.travel(0));
    await server.context.db.rows("DELETE FROM graphile_worker._private_jobs");
  });
  const acme = await server.company();
  return { server, gateway, acme, counter: await openCounter(acme, gateway) };
}
