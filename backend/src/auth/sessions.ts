import { DAY, HOUR, Refusal, type User } from "@handtrail/domain";
import DataLoader from "dataloader";
import type { Context } from "../context";
import { hideFromPlanner, prepared, type Sql } from "../db/database";
import { randomToken, sha256 } from "../secrets";
import { type Caller, CALLER_FIELDS, CALLER_TABLES } from "./caller";

export const SESSION_IDLE_LIMIT = 30 * DAY;

interface Session extends Caller {
  tokenHash: string;
  usedAt: string;
}

const SESSIONS = prepared(`
  SELECT ${CALLER_FIELDS}, sessions.token_hash AS "tokenHash", sessions.used_at AS "usedAt"
  FROM ${CALLER_TABLES}
  JOIN sessions ON sessions.company_id = users.company_id AND sessions.user_id = users.id
  WHERE sessions.token_hash = ANY(${hideFromPlanner("$1", "bytea[]")}) AND users.active`);

const sessionLoaders = new WeakMap<Sql, DataLoader<Buffer, Session | undefined>>();

async function readSessions(
  sql: Sql,
  tokenHashes: readonly Buffer[],
): Promise<(Session | undefined)[]> {
  const sessions = await sql.rows<Session>(SESSIONS, [tokenHashes]);
  const sessionsByHash = new Map(sessions.map((session) => [session.tokenHash, session]));
  return tokenHashes.map((tokenHash) => sessionsByHash.get(tokenHash.toString("hex")));
}

/**
 * Requests that arrive in one turn of the event loop share a query. Nothing is cached, so a
 * sign-out or a deactivation applies to the next request.
 */
function findSession(sql: Sql, tokenHash: Buffer): Promise<Session | undefined> {
  let loader = sessionLoaders.get(sql);
  if (!loader) {
    loader = new DataLoader((tokenHashes) => readSessions(sql, tokenHashes), {
      cache: false,
      batchScheduleFn: setImmediate,
    });
    sessionLoaders.set(sql, loader);
  }
  return loader.load(tokenHash);
}

const hashOfBearer = (authorization = ""): Buffer =>
  sha256(/^Bearer (\S+)$/i.exec(authorization)?.[1] ?? "");

export async function startSession(
  { db, clock }: Pick<Context, "db" | "clock">,
  user: Pick<User, "id" | "companyId">,
): Promise<string> {
  const token = randomToken();
  await db.rows(
    "INSERT INTO sessions (token_hash, company_id, user_id, used_at) VALUES ($1, $2, $3, $4)",
    [sha256(token), user.companyId, user.id, clock()],
  );
  return token;
}

export async function authenticate(
  { db, clock }: Context,
  authorization?: string,
): Promise<Caller> {
  const tokenHash = hashOfBearer(authorization);
  const session = await findSession(db, tokenHash);
  const idle = session ? clock().getTime() - Date.parse(session.usedAt) : Infinity;
  if (!session || idle > SESSION_IDLE_LIMIT)
    throw new Refusal(401, "signed_out", "Sign in to continue.");
  // Hourly is exact enough for a limit in days, and keeps reads from writing.
  if (idle > HOUR)
    await db.rows("UPDATE sessions SET used_at = $2 WHERE token_hash = $1", [tokenHash, clock()]);
  return session;
}

export async function endSession({ db }: Context, authorization?: string): Promise<void> {
  await db.rows("DELETE FROM sessions WHERE token_hash = $1", [hashOfBearer(authorization)]);
}
