import { hash } from "node:crypto";
import { SECOND } from "@handtrail/domain";
import pg from "pg";

export type Statement = string | { name: string; text: string };

/** The pool, or one transaction. */
export interface Sql {
  rows<Row = never>(statement: Statement, values?: unknown[]): Promise<Row[]>;
}

export interface Database extends Sql {
  readonly pool: pg.Pool;
  /** Resolves after the commit. Anything thrown rolls back. */
  transaction<T>(work: (tx: Sql) => Promise<T>): Promise<T>;
}

/** For hot statements whose best plan does not depend on their values. */
export function prepared(text: string): Statement {
  return { name: hash("sha1", text), text };
}

/**
 * Wraps a placeholder of a `prepared` statement so that its value cannot affect the cost estimate.
 * PostgreSQL replans on every execution while the values give a lower estimate than the generic plan.
 */
export function hideFromPlanner(placeholder: string, sqlType: string): string {
  return `(SELECT ${placeholder}::${sqlType})::${sqlType}`;
}

// Rows come back as the API shows them: times as ISO text, and hashes as hex.
const { builtins, getTypeParser } = pg.types;
const parseTime: (text: string) => Date = getTypeParser(builtins.TIMESTAMPTZ);
const UTC_TIMESTAMP = /^(\d{4}-\d\d-\d\d) (\d\d:\d\d:\d\d)\.?(\d{0,3})\d*\+00$/;

/** Going through a Date is a large part of the cost of a list, and a UTC timestamp needs none. */
function convertToIso(timestamp: string): string {
  const match = UTC_TIMESTAMP.exec(timestamp);
  if (!match) return parseTime(timestamp).toISOString();
  const [, date, time, fraction = ""] = match;
  return `${date}T${time}.${fraction.padEnd(3, "0")}Z`;
}

const types = new pg.TypeOverrides();
types.setTypeParser(builtins.TIMESTAMPTZ, convertToIso);
types.setTypeParser(builtins.BYTEA, (text: string) => text.slice("\\x".length));

function sqlOn(client: pg.Pool | pg.PoolClient): Sql {
  return {
    async rows(statement, values) {
      const query = typeof statement === "string" ? { text: statement } : statement;
      return (await client.query({ values, ...query })).rows;
    },
  };
}

export function openDatabase(connectionString: string, poolSize = 10): Database {
  const pool = new pg.Pool({
    connectionString,
    max: poolSize,
    types,
    // Statements that a transaction sends together cost one round trip.
    pipeline: true,
    keepAlive: true,
    connectionTimeoutMillis: 10 * SECOND,
    statement_timeout: 30 * SECOND,
    idle_in_transaction_session_timeout: 60 * SECOND,
  });
  // A dropped connection fails its queries, which report it. Unheard, it would end the process.
  const ignore = (): void => undefined;
  pool.on("error", ignore).on("connect", (client) => client.on("error", ignore));

  return {
    ...sqlOn(pool),
    pool,
    async transaction(work) {
      const client = await pool.connect();
      let broken = false;
      try {
        await client.query("BEGIN");
        const result = await work(sqlOn(client));
        await client.query("COMMIT");
        return result;
      } catch (error) {
        await client.query("ROLLBACK").catch(() => (broken = true));
        throw error;
      } finally {
        client.release(broken);
      }
    },
  };
}
