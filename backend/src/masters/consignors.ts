import type { Master } from "@handtrail/domain";
import type { Caller } from "../auth/caller";
import type { Sql } from "../db/database";

/** The sender of a master, as it was on the day. */
export interface Consignor {
  /** The company, the site and its address, a line each. */
  address: string;
  country: string;
  timezone: string;
}

export async function keepConsignor(
  tx: Sql,
  { company, site }: Caller,
  masterId: string,
): Promise<void> {
  const address = [company.name, site.name, site.address].filter(Boolean).join("\n");
  await tx.rows(
    "INSERT INTO consignors (company_id, master_id, address, country, timezone) VALUES ($1, $2, $3, $4, $5)",
    [company.id, masterId, address, site.country, company.timezone],
  );
}

export async function consignorOf(sql: Sql, master: Master): Promise<Consignor | undefined> {
  const [consignor] = await sql.rows<Consignor>(
    "SELECT address, country, timezone FROM consignors WHERE company_id = $1 AND master_id = $2",
    [master.companyId, master.id],
  );
  return consignor;
}
