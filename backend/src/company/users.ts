import { found, refuseField, requirePhone, type User, type UserInput } from "@handtrail/domain";
import type { Sql } from "../db/database";
import { explainTaken } from "../db/faults";
import { getSite } from "./sites";

export const USER_FIELDS = `
  users.id, users.company_id AS "companyId", users.site_id AS "siteId", users.name, users.role,
  users.email, users.phone, users.active`;

const loginTaken = explainTaken({
  users_email: ["email", "Another user signs in with this email."],
  users_phone: ["phone", "Another user signs in with this phone number."],
});

export async function insertUser(sql: Sql, companyId: string, input: UserInput): Promise<User> {
  if (!input.email && !input.phone)
    refuseField("email", "Enter an email or a phone number to sign in with.");
  const site = await getSite(sql, companyId, input.siteId);
  const phone = input.phone ? requirePhone("phone", input.phone, site.country) : null;
  const [user] = await sql
    .rows<User>(
      `INSERT INTO users (company_id, site_id, name, role, email, phone) VALUES ($1, $2, $3, $4, $5, $6) RETURNING ${USER_FIELDS}`,
      [companyId, site.id, input.name, input.role, input.email, phone],
    )
    .catch(loginTaken);
  return found(user, "user");
}
