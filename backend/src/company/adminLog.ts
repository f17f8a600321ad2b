import type { Caller } from "../auth/caller";
import type { Context } from "../context";
import type { Sql } from "../db/database";

interface Subject {
  id: string;
  name: string;
}

interface LogEntry {
  companyId: string;
  userId: string | null;
  at: Date;
  /** What was done, without anybody's name: "Added employee". */
  summary: string;
  subject?: Subject;
}

export async function writeAdminLog(
  sql: Sql,
  { companyId, userId, at, summary, subject }: LogEntry,
): Promise<void> {
  await sql.rows(
    "INSERT INTO admin_log (company_id, user_id, created_at, summary, subject_id, subject_name) VALUES ($1, $2, $3, $4, $5, $6)",
    [companyId, userId, at, summary, subject?.id, subject?.name],
  );
}

type WriteLog = (summary: string, subject?: Subject) => Promise<void>;

/** The transaction of an admin's change, in which its line in the log commits too. */
export function adminChange<T>(
  { db, clock }: Context,
  { company, user }: Caller,
  work: (tx: Sql, log: WriteLog) => Promise<T>,
): Promise<T> {
  return db.transaction((tx) =>
    work(tx, (summary, subject) =>
      writeAdminLog(tx, { companyId: company.id, userId: user.id, at: clock(), summary, subject }),
    ),
  );
}
