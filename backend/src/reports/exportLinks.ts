import { MINUTE, Refusal, type RegisterName, requireAdmin } from "@handtrail/domain";
import { type Caller, findCaller } from "../auth/caller";
import type { Context } from "../context";
import { randomToken, sha256 } from "../secrets";

/** The filters stay here, out of the link, since a search may hold a name. */
export async function issueExportLink(
  { db, clock }: Context,
  { user }: Caller,
  register: RegisterName,
  filters: unknown,
): Promise<string> {
  const ticket = randomToken();
  await db.rows(
    `INSERT INTO export_links (company_id, user_id, ticket_hash, register, filters, expires_at)
     VALUES ($1, $2, $3, $4, $5, $6)
     ON CONFLICT (user_id) DO UPDATE SET ticket_hash = $3, register = $4, filters = $5, expires_at = $6`,
    [
      user.companyId,
      user.id,
      sha256(ticket),
      register,
      JSON.stringify(filters),
      new Date(clock().getTime() + MINUTE),
    ],
  );
  return `/api/reports/${register}/download?ticket=${ticket}`;
}

/** Uses a link up, and gives whose export it is and of what. */
export async function redeemExportLink(
  { db, clock }: Context,
  register: RegisterName,
  ticket: string,
): Promise<{ caller: Caller; filters: unknown }> {
  const [link] = await db.rows<{ companyId: string; userId: string; filters: unknown }>(
    `DELETE FROM export_links WHERE ticket_hash = $1 AND register = $2 AND expires_at > $3
     RETURNING company_id AS "companyId", user_id AS "userId", filters`,
    [sha256(ticket), register, clock()],
  );
  const caller = link && (await findCaller(db, link.companyId, link.userId));
  if (!link || !caller?.user.active)
    throw new Refusal(401, "link_expired", "This link has expired. Start the export again.");
  requireAdmin(caller);
  return { caller, filters: link.filters };
}
