import {
  emailField,
  found,
  MINUTE,
  readPhone,
  Refusal,
  refuseField,
  type User,
} from "@handtrail/domain";
import { USER_FIELDS } from "../company/users";
import type { Context } from "../context";
import type { Sql } from "../db/database";
import { Allowance } from "../http/rateLimit";
import { letter } from "../messaging/letter";
import { randomToken, sha256 } from "../secrets";
import { startSession } from "./sessions";

const CODE_MINUTES = 10;
const CODE_TRIES = 5;
const GRANT_LIFE = MINUTE;

// Counted for each account, not each address: a whole hospital shares one address.
const requests = new Allowance("codes requested", 5, 15);
const guesses = new Allowance("wrong codes", CODE_TRIES, 15);

type CodeContext = Pick<Context, "db" | "keys" | "clock" | "sixDigits">;

function readLogin(typed: string): string {
  const login = emailField.safeParse(typed).data ?? readPhone(typed.trim());
  return (
    login ??
    refuseField(
      "login",
      "Enter your work email, or your phone number starting with + and the country code.",
    )
  );
}

async function userByLogin(sql: Sql, login: string): Promise<User | undefined> {
  const [user] = await sql.rows<User>(
    `SELECT ${USER_FIELDS} FROM users WHERE (email = $1 OR phone = $1) AND active`,
    [login],
  );
  return user;
}

/** An unknown login is limited just like a known one, so that the answers tell nothing. */
async function account(
  { db, keys }: Context,
  typed: string,
): Promise<{ login: string; user?: User; key: string }> {
  const login = readLogin(typed);
  const user = await userByLogin(db, login);
  return { login, user, key: user?.id ?? keys.mac("unknown login", login).toString("hex") };
}

async function issueCode(
  { db, keys, clock, sixDigits }: CodeContext,
  user: User,
  source: "sent" | "operator",
): Promise<string> {
  const code = sixDigits();
  await db.rows(
    `INSERT INTO sign_in_codes (company_id, user_id, source, code_mac, expires_at) VALUES ($1, $2, $3, $4, $5)
     ON CONFLICT (user_id, source) DO UPDATE SET code_mac = $4, expires_at = $5, tries = 0`,
    [
      user.companyId,
      user.id,
      source,
      keys.mac("sign-in code", user.id, code),
      new Date(clock().getTime() + CODE_MINUTES * MINUTE),
    ],
  );
  return code;
}

export async function issueOperatorCode(context: CodeContext, typed: string): Promise<string> {
  return issueCode(
    context,
    found(await userByLogin(context.db, readLogin(typed)), "active user"),
    "operator",
  );
}

async function sendCode(context: Context, user: User, login: string): Promise<void> {
  const code = await issueCode(context, user, "sent");
  const terms = `It works once, for ${CODE_MINUTES} minutes.`;
  if (login !== user.phone) {
    const blocks = [
      "Your sign-in code is:",
      { code },
      `${terms} If you did not ask for it, you can ignore this mail.`,
    ];
    return context.mailer.send(letter(login, "Handtrail", "Your Handtrail sign-in code", blocks));
  }
  if (!context.texter) throw new Error("A user asked for a code by text, and SMS_URL is not set.");
  await context.texter.send(login, `${code} is your Handtrail sign-in code. ${terms}`);
}

export async function requestCode(context: Context, typed: string): Promise<void> {
  const { login, user, key } = await account(context, typed);
  await requests.spend(context.db, key);
  // Not awaited: the time taken, or a failure, would show that the account exists.
  if (user)
    sendCode(context, user, login).catch((error: unknown) =>
      context.log.error({ err: error }, "sign-in code not sent"),
    );
}

async function useCode({ db, keys, clock }: Context, user: User, code: string): Promise<boolean> {
  await db.rows("UPDATE sign_in_codes SET tries = tries + 1 WHERE user_id = $1", [user.id]);
  const used = await db.rows(
    "DELETE FROM sign_in_codes WHERE user_id = $1 AND code_mac = $2 AND expires_at > $3 AND tries <= $4 RETURNING 1",
    [user.id, keys.mac("sign-in code", user.id, code.replace(/\s/g, "")), clock(), CODE_TRIES],
  );
  return used.length > 0;
}

/** Takes a typed code, and gives the one-use grant for the deep link. */
export async function grantFor(
  context: Context,
  typed: string,
  code: string,
  app: { state: string; code_challenge: string },
): Promise<string> {
  const { db, clock } = context;
  const { user, key } = await account(context, typed);
  await guesses.spend(db, key);
  if (!user || !(await useCode(context, user, code)))
    refuseField("code", "That code is wrong or has expired.");
  await Promise.all([guesses.restore(db, key), requests.restore(db, key)]);
  const grant = randomToken();
  await db.rows(
    "INSERT INTO sign_in_grants (code_hash, company_id, user_id, challenge, state, expires_at) VALUES ($1, $2, $3, $4, $5, $6)",
    [
      sha256(grant),
      user.companyId,
      user.id,
      app.code_challenge,
      app.state,
      new Date(clock().getTime() + GRANT_LIFE),
    ],
  );
  return grant;
}

export async function tradeGrant(
  context: Context,
  proof: { code: string; codeVerifier: string; state?: string },
): Promise<string> {
  const [user] = await context.db.rows<Pick<User, "id" | "companyId">>(
    `DELETE FROM sign_in_grants WHERE code_hash = $1 AND challenge = $2 AND state = coalesce($3, state) AND expires_at > $4
     RETURNING user_id AS id, company_id AS "companyId"`,
    [
      sha256(proof.code),
      sha256(proof.codeVerifier).toString("base64url"),
      proof.state,
      context.clock(),
    ],
  );
  if (!user) throw new Refusal(400, "sign_in_expired", "This sign-in has expired. Try again.");
  return startSession(context, user);
}
