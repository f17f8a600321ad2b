import { allPersonalDetails, countOf, DAY, type Order } from "@handtrail/domain";
import { writeAdminLog } from "../../company/adminLog";
import type { Sql } from "../../db/database";
import { ORDER_FIELDS } from "../../orders/orderSql";
import type { Notary } from "../notary";
import { Erasure, ERASURE_PAGE } from "./records";

// A record that is in somebody's hands just now waits for the next run.
const ONE_PAGE = `LIMIT ${ERASURE_PAGE} FOR NO KEY UPDATE SKIP LOCKED`;

/** Erases from one page of what is due, and gives that page's length. */
type Sweep = (tx: Sql, erasure: Erasure, due: [companyId: string, before: Date]) => Promise<number>;

const sweepOrders: Sweep = async (tx, erasure, due) => {
  const orders = await tx.rows<Order>(
    `SELECT ${ORDER_FIELDS} FROM orders WHERE company_id = $1 AND finished_at < $2 AND NOT erased
     ORDER BY finished_at ${ONE_PAGE}`,
    due,
  );
  await erasure.fromOrders(orders);
  return orders.length;
};

const sweepParcels: Sweep = async (tx, erasure, due) => {
  const rows = await tx.rows<{ id: string }>(
    `SELECT id FROM packages WHERE company_id = $1 AND finished_at < $2 AND swept_events < event_count
     ORDER BY finished_at ${ONE_PAGE}`,
    due,
  );
  const ids = rows.map(({ id }) => id);
  await erasure.fromParcels(ids, allPersonalDetails);
  await tx.rows(
    "UPDATE packages SET swept_events = event_count WHERE company_id = $1 AND id = ANY($2)",
    [due[0], ids],
  );
  return ids.length;
};

const sweepEmployees: Sweep = async (tx, erasure, due) => {
  const employees = await tx.rows<{ id: string }>(
    `SELECT id FROM employees WHERE company_id = $1 AND archived AND found_deleted_at < $2 AND NOT erased
       AND (SELECT true FROM packages WHERE company_id = $1 AND recipient_employee_id = employees.id
              AND swept_events < event_count ORDER BY created_at DESC LIMIT 1) IS NULL
     ${ONE_PAGE}`,
    due,
  );
  await erasure.fromEmployees(employees);
  return employees.length;
};

/** Erases what is personal from all that finished, and all who were deleted, over `days` ago. */
export async function applyRetention(
  { db, keys, clock }: Notary,
  companyId: string,
  days: number,
): Promise<void> {
  const before = new Date(clock().getTime() - days * DAY);
  async function sweepAll(sweep: Sweep): Promise<number> {
    for (let total = 0; ;) {
      const occasion = { companyId, keys, at: clock(), cause: "retention" } as const;
      const count = await db.transaction((tx) =>
        sweep(tx, new Erasure(tx, occasion), [companyId, before]),
      );
      total += count;
      if (count < ERASURE_PAGE) return total;
    }
  }

  await db.rows(
    `UPDATE employees SET found_deleted_at = CASE WHEN archived THEN $2::timestamptz END
     WHERE company_id = $1 AND NOT erased AND archived = (found_deleted_at IS NULL)`,
    [companyId, clock()],
  );
  const counts = {
    order: await sweepAll(sweepOrders),
    package: await sweepAll(sweepParcels),
    "deleted employee": await sweepAll(sweepEmployees),
  };
  const swept = Object.entries(counts).flatMap(([what, n]) => (n > 0 ? countOf(n, what) : []));
  if (swept.length === 0) return;
  const summary = `Erased personal data past the retention period: ${swept.join(", ")}`;
  await writeAdminLog(db, { companyId, userId: null, at: clock(), summary });
}
