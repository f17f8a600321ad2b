import { existsSync } from "node:fs";
import { userInfo } from "node:os";
import pg from "pg";
import { databaseAdvice } from "../backend/src/db/advice";
import { environment, readSettings, settingsSchema, SetupError } from "../backend/src/settings";

/** DATABASE_URL, or else the local socket, which Linux packages and Homebrew keep in different places. */
export function serverUrl(): string {
  if (environment().DATABASE_URL)
    return readSettings(settingsSchema.pick({ DATABASE_URL: true })).DATABASE_URL;
  const host = existsSync("/var/run/postgresql") ? "/var/run/postgresql" : "/tmp";
  return `postgresql:///postgres?${new URLSearchParams({ host, user: userInfo().username })}`;
}

export function databaseUrl(name: string): string {
  return serverUrl().replace(/^(\w+:\/\/[^/?]*)[^?]*/, `$1/${name}`);
}

async function onServer(work: (client: pg.Client) => Promise<unknown>): Promise<void> {
  const connectionString = serverUrl();
  const client = new pg.Client({ connectionString, connectionTimeoutMillis: 10_000 });
  try {
    await client.connect();
    await work(client);
  } catch (error) {
    const advice = databaseAdvice(error, connectionString);
    throw advice ? new SetupError(advice) : error;
  } finally {
    await client.end();
  }
}

/** Creates a database unless it exists, and gives its address. */
export async function ensureDatabase(name: string): Promise<string> {
  await onServer(async (client) => {
    const { rowCount } = await client.query("SELECT FROM pg_database WHERE datname = $1", [name]);
    if (!rowCount)
      await client.query(
        `CREATE DATABASE ${pg.escapeIdentifier(name)} ENCODING 'UTF8' TEMPLATE template0`,
      );
  });
  return databaseUrl(name);
}

export function dropDatabase(name: string): Promise<void> {
  return onServer(async (client) => {
    // WITH (FORCE) fails for a role that is not a superuser while autovacuum is connected.
    await client.query(
      "SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = $1 AND usename = current_user",
      [name],
    );
    await client.query(`DROP DATABASE IF EXISTS ${pg.escapeIdentifier(name)}`);
  });
}
