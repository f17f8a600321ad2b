import { runMigrations } from "graphile-worker";
import { runner } from "node-pg-migrate";
import pg from "pg";
import { MIGRATIONS_DIR } from "../paths";

/** Brings the schema up to date. Processes that start together wait for each other. */
export async function migrate(connectionString: string): Promise<void> {
  const dbClient = new pg.Client({ connectionString });
  try {
    await dbClient.connect();
    // Held until we disconnect, so that it covers the job queue's schema too.
    await dbClient.query("SELECT pg_advisory_lock(hashtext('handtrail migrations'))");
    await runner({
      dbClient,
      dir: MIGRATIONS_DIR,
      direction: "up",
      migrationsTable: "migrations",
      noLock: true,
      log: () => undefined,
    });
    await runMigrations({ connectionString, maxPoolSize: 2 });
  } finally {
    await dbClient.end();
  }
}
