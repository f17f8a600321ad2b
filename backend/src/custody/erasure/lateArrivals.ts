import { detailsOfPerson, idField } from "@handtrail/domain";
import { z } from "zod";
import type { Sql } from "../../db/database";
import { enqueue, type Job } from "../../jobs/queue";
import type { EventPlace } from "../chain";
import { Erasure } from "./records";

const payload = z.object({ companyId: idField, packageId: idField, subjectId: idField });

/** The subject is an erased employee or order. Their name is gone, so this goes by the id alone. */
export const eraseAgain: Job<z.infer<typeof payload>> = {
  name: "erase_again",
  payload,
  run({ db, keys, clock }, { companyId, packageId, subjectId }) {
    const sieve = detailsOfPerson({
      employeeId: subjectId,
      orderIds: [subjectId],
      names: [],
      contacts: [],
      hasNamesake: () => false,
    });
    const occasion = { companyId, keys, at: clock(), cause: "request" } as const;
    return db.transaction((tx) => new Erasure(tx, occasion).fromParcels([packageId], sieve));
  },
};

const ERASED_SUBJECTS = `
  SELECT DISTINCT fresh.id AS "packageId", subject.id AS "subjectId"
  FROM unnest($2::uuid[]) fresh (id), LATERAL (
    SELECT (SELECT id FROM orders WHERE company_id = $1 AND id = order_id AND erased)
    FROM packages WHERE company_id = $1 AND id = fresh.id AND order_id IS NOT NULL
    UNION
    SELECT (SELECT id FROM employees WHERE company_id = $1 AND id = recipient_employee_id AND erased)
    FROM (SELECT DISTINCT recipient_employee_id FROM events WHERE company_id = $1 AND package_id = fresh.id) named
  ) subject (id)
  WHERE subject.id IS NOT NULL`;

/**
 * A phone that was offline can bring a signature or a note after its person was erased. Sealing
 * meets every event once, so it looks for those, at no cost to the write path.
 */
export async function eraseLateArrivals(
  tx: Sql,
  companyId: string,
  events: (EventPlace & { type: string })[],
): Promise<void> {
  const ids = new Set(
    events.flatMap(({ type, packageId }) => (type === "erased" ? [] : packageId)),
  );
  const late = await tx.rows<{ packageId: string; subjectId: string }>(ERASED_SUBJECTS, [
    companyId,
    [...ids],
  ]);
  for (const arrival of late) await enqueue(tx, eraseAgain, { companyId, ...arrival });
}
