import { randomBytes } from "node:crypto";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { runOnce } from "graphile-worker";
import { realContext } from "../../backend/src/context";
import { migrate } from "../../backend/src/db/migrate";
import { workerOptions } from "../../backend/src/jobs/runner";
import { createLog } from "../../backend/src/log";
import { listen } from "../../backend/src/server";
import { readSettings, settingsSchema } from "../../backend/src/settings";
import { dropDatabase, ensureDatabase } from "../../dev/postgres";
import { startMailbox } from "./mailbox";
import { waitUntil } from "./waitUntil";
import { findFreePort } from "./ports";
import { apiClient, foundCompany } from "./staff";

/**
 * The real server, on a throwaway database and media folder, mailing by SMTP to a local mailbox.
 * A test may replace parts of `context`, such as `sixDigits`. Jobs run only when it drains them.
 */
export async function startServer({ webRoot, env: extraEnv = {} } = {}) {
  const database = `handtrail_test_${randomBytes(6).toString("hex")}`;
  const DATABASE_URL = await ensureDatabase(database);
  await migrate(DATABASE_URL);
  const mailbox = await startMailbox();
  const port = await findFreePort();
  const env = {
    DATABASE_URL,
    DATABASE_POOL_SIZE: "5",
    PORT: String(port),
    PUBLIC_URL: `http://127.0.0.1:${port}`,
    SECRET_KEY: randomBytes(32).toString("hex"),
    MEDIA_DIR: await mkdtemp(join(tmpdir(), "handtrail-media-")),
    SMTP_URL: mailbox.url,
    MAIL_FROM: "Handtrail <parcels@example.com>",
    ...extraEnv,
  };
  const logLines = [];
  let clockShift = 0;
  const context = {
    ...realContext(readSettings(settingsSchema, env)),
    log: createLog("info", { write: (line) => logLines.push(line) }),
    clock: () => new Date(Date.now() + clockShift),
  };
  let listening = await listen(context, { webRoot });

  return {
    url: env.PUBLIC_URL,
    env,
    context,
    mailbox,
    logLines,
    stranger: apiClient(env.PUBLIC_URL),
    company: (options?) => foundCompany(context, options),
    /** Moves the server's clock, in milliseconds. */
    travel: (by) => (clockShift += by),
    /** Runs the jobs that are due within some milliseconds of the server's clock. */
    async drainJobs(within = 0) {
      await context.db.rows(
        "UPDATE graphile_worker._private_jobs SET run_at = now() WHERE run_at > now() AND run_at <= $1",
        [new Date(context.clock().getTime() + within)],
      );
      await runOnce({ ...workerOptions(context), concurrency: 1 });
      // runOnce can return before the last job's result is saved.
      const lockedJobsQuery = "SELECT FROM graphile_worker.jobs WHERE locked_at IS NOT NULL";
      await waitUntil(
        async () => (await context.db.rows(lockedJobsQuery)).length === 0,
        "all jobs to be unlocked",
      );
    },
    async restart() {
      await listening.stop();
      listening = await listen(context, { webRoot });
    },
    async stop() {
      await Promise.all([listening.stop(), mailbox.stop()]);
      await context.db.pool.end();
      await Promise.all([
        dropDatabase(database),
        rm(env.MEDIA_DIR, { recursive: true, force: true }),
      ]);
    },
  };
}
