import { type Checklist, found } from "@handtrail/domain";
import type { Sql } from "../db/database";

export async function checklistOf(sql: Sql, companyId: string): Promise<Checklist> {
  // max() always reads the index, where EXISTS may choose to scan other companies' packages.
  const [steps] = await sql.rows<Checklist>(
    `SELECT module_history -> -1 <> '[]' AS modules,
       EXISTS (SELECT FROM employees WHERE company_id = $1 AND NOT archived) AS employees,
       EXISTS (SELECT FROM locations WHERE company_id = $1 AND NOT archived) AS locations,
       (SELECT count(*) > 1 FROM users WHERE company_id = $1 AND NOT archived) AS users,
       (SELECT max(created_at) IS NOT NULL FROM packages WHERE company_id = $1) AS packages
     FROM companies WHERE id = $1`,
    [companyId],
  );
  return found(steps, "company");
}
