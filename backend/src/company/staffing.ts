import {
  refuse,
  refuseField,
  ROLE_NAMES,
  type User,
  type UserChange,
  type UserInput,
} from "@handtrail/domain";
import type { Caller } from "../auth/caller";
import type { Context } from "../context";
import type { Sql } from "../db/database";
import { Allowance } from "../http/rateLimit";
import { adminChange, soleAdminChange } from "./adminLog";
import { adminRateLimits } from "./adminRateLimits";
import { queueInvitation } from "./jobs";
import { archiveUser, getUser, insertUser, saveUser } from "./users";

const repeatedInvitations = new Allowance("invitations to this user", 3, 60);

const WAYS_TO_SIGN_IN = ["sign_in_codes", "sign_in_grants"];
const ALL_ACCESS = [...WAYS_TO_SIGN_IN, "sessions", "export_links"];

async function revoke(tx: Sql, user: User, tables: string[]): Promise<void> {
  await Promise.all(
    tables.map((table) => tx.rows(`DELETE FROM ${table} WHERE user_id = $1`, [user.id])),
  );
}

async function requireAnAdmin(tx: Sql, companyId: string): Promise<void> {
  const admins = await tx.rows(
    "SELECT FROM users WHERE company_id = $1 AND role = 'admin' AND active LIMIT 1",
    [companyId],
  );
  if (admins.length === 0)
    refuse("last_admin", "This is the last active admin. Make someone else an admin first.");
}

function requireReachable({ texter }: Context, user: User): void {
  if (!user.email && !texter)
    refuseField("email", "Enter an email. This server cannot send sign-in codes by text.");
}

/** Inviting again under the same id gives the first user back, so that a retry adds nobody. */
export async function inviteUser(
  context: Context,
  caller: Caller,
  id: string,
  input: UserInput,
): Promise<User> {
  await adminRateLimits.invitation.spend(context.db, caller.user.id);
  return soleAdminChange(context, caller, async (tx, log) => {
    const companyId = caller.company.id;
    const earlier = await tx.rows("SELECT FROM users WHERE company_id = $1 AND id = $2", [
      companyId,
      id,
    ]);
    if (earlier.length > 0) return getUser(tx, companyId, id);
    const user = await insertUser(tx, companyId, input, id);
    requireReachable(context, user);
    await queueInvitation(tx, user);
    await log(`Invited user as ${ROLE_NAMES[user.role]}`, user);
    return user;
  });
}

export async function inviteAgain(context: Context, caller: Caller, id: string): Promise<User> {
  const user = await getUser(context.db, caller.company.id, id);
  if (!user.active) refuse("user_inactive", "Make this user active before you invite them.");
  requireReachable(context, user);
  await adminRateLimits.invitation.spend(context.db, caller.user.id);
  await repeatedInvitations.spend(context.db, user.id);
  await adminChange(context, caller, async (tx, log) => {
    await queueInvitation(tx, user);
    await log("Invited user again", user);
  });
  return user;
}

function changesInWords(before: User, after: User): string[] {
  return [
    before.name !== after.name && "Renamed user",
    before.email !== after.email && "Changed user's email",
    before.phone !== after.phone && "Changed user's phone",
    before.siteId !== after.siteId && "Moved user to another site",
    before.role !== after.role &&
      `Changed role from ${ROLE_NAMES[before.role]} to ${ROLE_NAMES[after.role]}`,
    before.active !== after.active && (after.active ? "Reactivated user" : "Deactivated user"),
  ].filter((line) => line !== false);
}

export function changeUser(
  context: Context,
  caller: Caller,
  id: string,
  change: UserChange,
): Promise<User> {
  return soleAdminChange(context, caller, async (tx, log) => {
    const before = await getUser(tx, caller.company.id, id);
    const user = await saveUser(tx, { ...before, ...change });
    await requireAnAdmin(tx, user.companyId);
    if (before.email) requireReachable(context, user);

    // Also on reactivation, since a sign-in that raced the deactivation may have left a session.
    if (before.active !== user.active) await revoke(tx, user, ALL_ACCESS);
    // Whoever has the old address may hold a code, or may have signed in with one.
    const lostLogin = [before.email, before.phone].some(
      (login) => login && login !== user.email && login !== user.phone,
    );
    if (lostLogin) await revoke(tx, user, id === caller.user.id ? WAYS_TO_SIGN_IN : ALL_ACCESS);

    for (const line of changesInWords(before, user)) await log(line, user);
    return user;
  });
}

export function deleteUser(context: Context, caller: Caller, id: string): Promise<User> {
  return soleAdminChange(context, caller, async (tx, log) => {
    const user = await archiveUser(tx, await getUser(tx, caller.company.id, id));
    await requireAnAdmin(tx, user.companyId);
    await revoke(tx, user, ALL_ACCESS);
    await log("Deleted user", user);
    return user;
  });
}

export function signOutEverywhere(context: Context, caller: Caller, id: string): Promise<User> {
  return adminChange(context, caller, async (tx, log) => {
    const user = await getUser(tx, caller.company.id, id);
    await revoke(tx, user, ALL_ACCESS);
    await log("Signed user out everywhere", user);
    return user;
  });
}
