import { randomUUID } from "node:crypto";
import { rm, writeFile } from "node:fs/promises";
import { join } from "node:path";
import pg from "pg";
import { expect, onTestFinished, test } from "vitest";
import { serverUrl } from "../../dev/postgres";
import { photo } from "../support/images";
import { waitUntil } from "../support/waitUntil";
import { findFreePort } from "../support/ports";
import { startProcess } from "../support/serverProcess";
import { apiClient, ok } from "../support/staff";
import { useServer } from "../support/useServer";

const server = await useServer();

test("dropped database connections give 503, and then the server and its jobs recover", async () => {
  const { clerk } = await server.company();
  const running = await startProcess(server.env);
  const client = apiClient(running.url, clerk.token);
  const [{ name }] = await server.context.db.rows("SELECT current_database() AS name");
  const operator = new pg.Client(serverUrl());
  await operator.connect();
  onTestFinished(() => Promise.all([running.end("SIGKILL"), operator.end()]));

  await operator.query(`ALTER DATABASE ${name} ALLOW_CONNECTIONS false`);
  await operator.query(
    "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity WHERE datname = $1 AND usename = user",
    [name],
  );
  const batch = {
    actions: [
      clerk.action("package.created", randomUUID(), {
        module: "internal_ops",
        trackingNo: "OUT-0001",
      }),
    ],
  };
  expect((await client.post("/sync", batch)).body).toMatchObject({
    status: 503,
    code: "unavailable",
  });
  expect([(await client.get("/health")).status, (await client.get("/ready")).status]).toEqual([
    200, 503,
  ]);

  await operator.query(`ALTER DATABASE ${name} ALLOW_CONNECTIONS true`);
  expect((await ok(client.post("/sync", batch))).outcomes).toMatchObject([{ result: "applied" }]);
  const [{ id }] = await server.context.db.rows(
    "SELECT id FROM graphile_worker.add_job('sweep_sign_ins')",
  );
  await waitUntil(
    async () =>
      (await server.context.db.rows("SELECT FROM graphile_worker.jobs WHERE id = $1", [id]))
        .length === 0,
    "a job to run",
  );
});

test("with the mail server down, a notice is queued and other work goes on", async () => {
  const { admin } = await server.company();
  const running = await startProcess({
    ...server.env,
    SMTP_URL: `smtp://127.0.0.1:${await findFreePort()}`,
  });
  onTestFinished(() => running.end("SIGKILL"));
  const client = apiClient(running.url, admin.token);
  const { id } = await ok(
    client.post("/orders", {
      orderNo: "W-1",
      customerName: "Cas",
      customerEmail: "cas@example.com",
    }),
  );
  await ok(client.post(`/orders/${id}/notify`, { channels: ["email"] }));
  expect(await ok(client.get(`/orders/${id}`))).toMatchObject({
    status: "received",
    notifications: [{ status: "queued" }],
  });
  expect(
    (await client.post("/packages", { module: "internal_ops", trackingNo: "OUT-0002" })).status,
  ).toBe(201);
});

test("a media folder that cannot be written gives 503, records nothing, and takes the retry", async () => {
  const { id, clerk } = await server.company();
  const parcel = await clerk.receive();
  const key = randomUUID();
  const upload = async () =>
    (await clerk.upload(`/packages/${parcel.id}/photos`, await photo(), { kind: "photo" }, { key }))
      .status;
  // A file in the folder's place stops root too, as permissions would not.
  const folder = join(server.env.MEDIA_DIR, id);
  await writeFile(folder, "");
  expect(await upload()).toBe(503);
  expect((await ok(clerk.get(`/packages/${parcel.id}`))).photos).toEqual([]);

  await rm(folder);
  expect(await upload()).toBe(201);
  expect((await ok(clerk.get(`/packages/${parcel.id}`))).photos).toHaveLength(1);
});
