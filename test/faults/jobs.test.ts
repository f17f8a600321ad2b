import pg from "pg";
import { expect, onTestFinished, test } from "vitest";
import { serverUrl } from "../../dev/postgres";
import { startProcess } from "../support/serverProcess";
import { apiClient, ok } from "../support/staff";
import { useServer } from "../support/useServer";

const server = await useServer();

/** Closes all connections to the server's database and rejects new ones. */
async function startDatabaseOutage() {
  const [{ name }] = await server.context.db.rows("SELECT current_database() AS name");
  const client = new pg.Client(serverUrl());
  await client.connect();
  await client.query(`ALTER DATABASE ${name} ALLOW_CONNECTIONS false`);
  await client.query(
    "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity WHERE datname = $1 AND usename = user",
    [name],
  );
  await client.end();
}

test("a job that finishes during a database outage does not crash the server", async () => {
  const { admin, siteId } = await server.company();
  const serverProcess = await startProcess(server.env);
  onTestFinished(() => serverProcess.end("SIGKILL"));
  let finishJob;
  server.mailbox.beforeReply = () => new Promise((resolve) => (finishJob = resolve));
  const user = { name: "Ivy Invited", email: "ivy@example.com", role: "clerk", siteId };
  await ok(admin.post("/users", user));
  await server.mailbox.next(user.email);

  await startDatabaseOutage();
  finishJob();

  // These requests outlast the worker's one attempt to mark the job as complete.
  for (let requestCount = 0; requestCount < 20; requestCount++)
    expect((await apiClient(serverProcess.url).get("/ready")).status).toBe(503);
});
