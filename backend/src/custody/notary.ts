import { type Company, Refusal } from "@handtrail/domain";
import type { Context } from "../context";
import type { Sql } from "../db/database";
import type { Settings } from "../settings";

/** What sealing and verifying use of the world. The command line has this much too. */
export interface Notary extends Pick<Context, "db" | "keys" | "clock" | "media"> {
  settings: Pick<Settings, "MEDIA_DIR" | "SEAL_DIR">;
}

/** The stored record is not what was sealed. */
export class BrokenCustody extends Refusal {
  constructor(message: string) {
    super(422, "custody_broken", message);
  }
}

/** For `.catch`: gives a broken record back as a value, and throws anything else on. */
export function caughtBreak(error: unknown): BrokenCustody {
  if (error instanceof BrokenCustody) return error;
  throw error;
}

export type KeptCompany = Pick<Company, "id" | "name" | "retentionDays">;

export function everyCompany(sql: Sql): Promise<KeptCompany[]> {
  return sql.rows(
    `SELECT id, name, retention_days AS "retentionDays" FROM companies ORDER BY name`,
  );
}
