import { randomUUID } from "node:crypto";
import { expect, onTestFinished, test } from "vitest";
import { waitUntil } from "../support/waitUntil";
import { startProcess } from "../support/serverProcess";
import { apiClient, ok, unique } from "../support/staff";
import { useServer } from "../support/useServer";

const server = await useServer();
const { db } = server.context;

async function started() {
  const running = await startProcess(server.env);
  onTestFinished(() => running.end("SIGKILL"));
  return running;
}

/** Receives from eight clients until the server goes away. */
async function receiveUntilGone(client, acknowledged, unanswered) {
  async function oneClient() {
    for (let sent = 0; sent < 2000; sent++) {
      const request = {
        key: randomUUID(),
        body: { module: "internal_ops", trackingNo: unique("KILL") },
      };
      const answer = await client.post("/packages", request.body, request).catch(() => undefined);
      if (!answer) return void unanswered.push(request);
      expect(answer.status).toBe(201);
      acknowledged.push(answer.body.id);
    }
  }
  await Promise.all(Array.from({ length: 8 }, oneClient));
}

const stored = (company) =>
  db.rows(
    `SELECT id, (SELECT count(*)::int FROM events WHERE company_id = $1 AND package_id = id) AS events
     FROM packages WHERE company_id = $1`,
    [company.id],
  );

test("two processes share the load, and after a mail outage send each message once", async () => {
  const { clerk, associate } = await server.company();
  const processes = await Promise.all([started(), started()]);
  const via = (user, index) => apiClient(processes[index % 2].url, user.token);

  const twice = await Promise.all(
    Array.from({ length: 40 }, (_, i) =>
      ok(via(clerk, i).post("/packages", { module: "internal_ops", trackingNo: `TWIN-${i >> 1}` })),
    ),
  );
  expect(new Set(twice.map(({ id }) => id)).size).toBe(20);

  server.mailbox.refuseWith = 421;
  const orders = await Promise.all(
    Array.from({ length: 8 }, async (_, i) => {
      const order = await ok(
        via(associate, i).post("/orders", {
          orderNo: `W-${i}`,
          customerName: "Cas",
          customerEmail: `cas${i}@example.com`,
        }),
      );
      const key = randomUUID();
      await Promise.all(
        [0, 1].map((n) =>
          ok(
            via(associate, n).post(`/orders/${order.id}/notify`, { channels: ["email"] }, { key }),
          ),
        ),
      );
      return order;
    }),
  );
  const details = () => Promise.all(orders.map(({ id }) => ok(associate.get(`/orders/${id}`))));
  for (const order of await details())
    expect(order).toMatchObject({ status: "received", notifications: [{ status: "queued" }] });

  server.mailbox.refuseWith = undefined;
  await waitUntil(async () => {
    await db.rows(
      "UPDATE graphile_worker._private_jobs SET run_at = now() WHERE run_at < now() + '1 hour'",
    );
    return (await details()).every(({ status }) => status === "notified");
  }, "the retries");
  expect(await Promise.all(processes.map(({ end }) => end()))).toEqual([0, 0]);
  expect(orders.map(({ customerEmail }) => server.mailbox.to(customerEmail).length)).toEqual(
    Array(8).fill(1),
  );
});

test("kill -9 in the middle of writes loses nothing acknowledged, and a retry doubles nothing", async () => {
  const acme = await server.company();
  const victim = await started();
  const [acknowledged, unanswered] = [[], []];
  const writes = receiveUntilGone(
    apiClient(victim.url, acme.clerk.token),
    acknowledged,
    unanswered,
  );
  await waitUntil(() => acknowledged.length > 100);
  await Promise.all([victim.end("SIGKILL"), writes]);

  expect(unanswered).toHaveLength(8);
  for (const request of unanswered)
    acknowledged.push((await ok(acme.clerk.post("/packages", request.body, request))).id);
  const parcels = await stored(acme);
  expect(parcels.map(({ id }) => id).sort()).toEqual(acknowledged.sort());
  expect(parcels.filter(({ events }) => events !== 1)).toEqual([]);
});

test("on SIGTERM the requests in hand are answered, and the process ends cleanly", async () => {
  const acme = await server.company();
  const leaving = await started();
  const acknowledged = [];
  const writes = receiveUntilGone(apiClient(leaving.url, acme.clerk.token), acknowledged, []);
  await waitUntil(() => acknowledged.length > 50);
  const [code] = await Promise.all([leaving.end(), writes]);
  expect(code).toBe(0);
  expect(acknowledged.length).toBeLessThan(8 * 2000);
  expect(await stored(acme)).toHaveLength(acknowledged.length);
});
