import { DAY, HOUR, Refusal, type User } from "@handtrail/domain";
import type { Context } from "../context";
import { prepared } from "../db/database";
import { randomToken, sha256 } from "../secrets";
import { type Caller, CALLER_FIELDS, CALLER_TABLES } from "./caller";

export const SESSION_IDLE_LIMIT = 30 * DAY;

const SESSION = prepared(`
  SELECT ${CALLER_FIELDS}, sessions.used_at AS "usedAt"
  FROM ${CALLER_TABLES}
  JOIN sessions ON sessions.company_id = users.company_id AND sessions.user_id = users.id
  WHERE sessions.token_hash = $1 AND users.active`);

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
  const [session] = await db.rows<Caller & { usedAt: string }>(SESSION, [tokenHash]);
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
