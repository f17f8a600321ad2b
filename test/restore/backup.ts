import { execFile } from "node:child_process";
import { randomBytes } from "node:crypto";
import { join } from "node:path";
import { promisify } from "node:util";
import { onTestFinished, vi } from "vitest";
import { openDatabase } from "../../backend/src/db/database";
import { dropDatabase, ensureDatabase } from "../../dev/postgres";
import { ok } from "../support/staff";

const runProgram = promisify(execFile);

/** Runs pg_dump on the server's database and returns the path of the dump. */
export async function dumpDatabase({ env }) {
  const dumpPath = join(env.MEDIA_DIR, "backup.dump");
  await runProgram("pg_dump", ["--format=custom", `--file=${dumpPath}`, env.DATABASE_URL]);
  return dumpPath;
}

/** Simulates a new cluster, whose transaction counter is far behind the restored xid8 values. */
async function advanceStoredTransactionIds(db) {
  const columns = await db.rows(
    "SELECT table_name, column_name FROM information_schema.columns WHERE udt_name = 'xid8'",
  );
  for (const { table_name, column_name } of columns)
    await db.rows(`UPDATE ${table_name} SET ${column_name} = '9000000000000'`);
}

/** Restores `dumpPath` into a new database and restarts the server on it. */
export async function restoreIntoNewDatabase(server, dumpPath) {
  const databaseName = `handtrail_test_${randomBytes(6).toString("hex")}`;
  const databaseUrl = await ensureDatabase(databaseName);
  onTestFinished(() => dropDatabase(databaseName));
  const restoredDb = openDatabase(databaseUrl, 5);

  const restoreArgs = [`--dbname=${databaseUrl}`, "--exit-on-error", dumpPath];
  await runProgram("pg_restore", ["--section=pre-data", "--section=data", ...restoreArgs]);
  // The post-data section creates the triggers that would overwrite these values.
  await advanceStoredTransactionIds(restoredDb);
  await runProgram("pg_restore", ["--section=post-data", ...restoreArgs]);

  const { context, env } = server;
  const originalDb = context.db;
  context.db = restoredDb;
  context.settings.DATABASE_URL = databaseUrl;
  env.DATABASE_URL = databaseUrl;
  await server.restart();
  await originalDb.pool.end();
  // The first request can fail on a keep-alive socket that the restart closed.
  await vi.waitFor(() => ok(server.stranger.get("/ready")), { timeout: 30_000 });
}
