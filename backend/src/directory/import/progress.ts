import type { ImportProgress } from "@handtrail/domain";
import type { Sql } from "../../db/database";

// A transaction's rows stay hidden until it commits, but its connection's name does not. So the
// name carries the count, to every server process, and is gone however the import ends.
const prefixFor = (companyId: string): string => `import ${companyId} `;

export async function announceProgress(
  tx: Sql,
  companyId: string,
  { saved, total }: ImportProgress,
): Promise<void> {
  await tx.rows("SELECT set_config('application_name', $1, true)", [
    `${prefixFor(companyId)}${saved} ${total}`,
  ]);
}

export async function importProgress(sql: Sql, companyId: string): Promise<ImportProgress> {
  const [progress] = await sql.rows<ImportProgress>(
    `SELECT split_part(application_name, ' ', 3)::int AS saved, split_part(application_name, ' ', 4)::int AS total
     FROM pg_stat_activity WHERE datname = current_database() AND starts_with(application_name, $1)`,
    [prefixFor(companyId)],
  );
  return progress ?? { saved: 0, total: 0 };
}
