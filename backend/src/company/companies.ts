import { randomUUID } from "node:crypto";
import { type NewCompany, recipientMailSchema, type User } from "@handtrail/domain";
import type { Database } from "../db/database";
import { insertSite } from "./sites";
import { insertUser } from "./users";

export const COMPANY_FIELDS = `
  companies.id, companies.name, companies.timezone, companies.module_history -> -1 AS modules,
  jsonb_array_length(companies.module_history) AS revision, companies.gs1_prefix AS "gs1Prefix",
  companies.recipient_mails AS "recipientMails", companies.retention_days AS "retentionDays"`;

/** Makes a company with its first site, and returns its first admin. */
export function createCompany(
  db: Database,
  company: NewCompany,
  siteName = "Main site",
): Promise<User> {
  return db.transaction(async (tx) => {
    const id = randomUUID();
    await tx.rows(
      "INSERT INTO companies (id, name, timezone, module_history, recipient_mails) VALUES ($1, $2, $3, $4, $5)",
      [
        id,
        company.name,
        company.timezone,
        JSON.stringify([[...new Set(company.modules)]]),
        recipientMailSchema.options,
      ],
    );
    const site = await insertSite(tx, id, { name: siteName, country: company.country });
    return insertUser(tx, id, {
      name: company.adminName,
      email: company.adminEmail,
      role: "admin",
      siteId: site.id,
    });
  });
}
