import { MOST_COUNTED_WAITING, type Sealing } from "@handtrail/domain";
import { BrokenCustody, caughtBreak, type Notary } from "./notary";
import { readLatestSeal } from "./sealLine";
import { publicKeyOf } from "./signing";

/** How a company's sealing stands. */
export async function sealingOf(notary: Notary, companyId: string): Promise<Sealing> {
  const latest = await readLatestSeal(notary, companyId).catch(caughtBreak);
  const [counts = { waiting: 0, doubted: 0 }] = await notary.db.rows<
    Pick<Sealing, "waiting" | "doubted">
  >(
    `SELECT count(*)::integer AS waiting, count(*) FILTER (WHERE doubted)::integer AS doubted
     FROM (SELECT doubted FROM unsealed WHERE company_id = $1 LIMIT ${MOST_COUNTED_WAITING}) counted`,
    [companyId],
  );
  const standing =
    latest instanceof BrokenCustody
      ? { lastSeal: null, fault: latest.message }
      : { lastSeal: latest ?? null, fault: null };
  return { publicKey: publicKeyOf(notary.keys), ...counts, ...standing };
}
