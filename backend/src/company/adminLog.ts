import type { LogLine, Page } from "@handtrail/domain";
import type { Caller } from "../auth/caller";
import type { Context } from "../context";
import type { Sql } from "../db/database";
import { newestFirst } from "../db/paging";
import { allOf, Bindings } from "../db/search";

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

/** An `adminChange` that waits for the company's other such changes, for a rule that spans rows. */
export const soleAdminChange: typeof adminChange = (context, caller, work) =>
  adminChange(context, caller, async (tx, log) => {
    // This lock lets foreign keys be checked, so it holds up nobody's scans.
    await tx.rows("SELECT FROM companies WHERE id = $1 FOR NO KEY UPDATE", [caller.company.id]);
    return work(tx, log);
  });

export async function readAdminLog(
  sql: Sql,
  companyId: string,
  request: { cursor?: string; limit: number },
): Promise<Page<LogLine>> {
  const { bind, values } = new Bindings();
  const keyset = newestFirst(request, bind);
  const lines = await sql.rows<LogLine>(
    `SELECT id, created_at AS "createdAt", summary, subject_name AS "subjectName",
       (SELECT name FROM users WHERE company_id = admin_log.company_id AND id = user_id) AS "userName"
     FROM admin_log WHERE ${allOf(`company_id = ${bind(companyId)}`, keyset.beyond)} ${keyset.tail}`,
    values,
  );
  return keyset.page(lines);
}
