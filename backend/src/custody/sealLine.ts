import { type Seal, sealSchema } from "@handtrail/domain";
import type { Sql } from "../db/database";
import { digestOf } from "./digest";
import { BrokenCustody, type Notary } from "./notary";
import { readOutsideCopy } from "./outsideCopy";
import { publicKeyOf, signatureHolds } from "./signing";

const PAGE_SEALS = 500;
const RESUME =
  "the operator can go on from here with: npm run admin -- resume-sealing --reason REASON";

interface SealRow {
  number: number;
  body: unknown;
}

function soundSeal(companyId: string, { number, body }: SealRow): Seal {
  const seal = sealSchema.safeParse(body).data;
  if (seal?.companyId !== companyId || seal.number !== number || !signatureHolds(seal))
    throw new BrokenCustody(`Seal ${number} was altered.`);
  return seal;
}

export async function sealsNumbered(
  sql: Sql,
  companyId: string,
  numbers: number[],
): Promise<Seal[]> {
  const rows = await sql.rows<SealRow>(
    "SELECT number, body FROM seals WHERE company_id = $1 AND number = ANY($2) ORDER BY number",
    [companyId, numbers],
  );
  return rows.map((row) => soundSeal(companyId, row));
}

/** A company's seals in order, each checked against its own key and the one before it. */
export async function* sealsFrom(sql: Sql, companyId: string, first: number): AsyncGenerator<Seal> {
  let before: Seal | undefined;
  let next = first;
  for (;;) {
    const rows = await sql.rows<SealRow>(
      `SELECT number, body FROM seals WHERE company_id = $1 AND number >= $2
       ORDER BY number LIMIT ${PAGE_SEALS}`,
      [companyId, next],
    );
    for (const row of rows) {
      if (row.number !== next) throw new BrokenCustody(`Seal ${next} is missing.`);
      const seal = soundSeal(companyId, row);
      if (before && seal.previous !== digestOf(before))
        throw new BrokenCustody(`Seal ${next} does not follow from seal ${before.number}.`);
      yield seal;
      before = seal;
      next++;
    }
    if (rows.length < PAGE_SEALS) return;
  }
}

/** The latest seal answers for all before it, whatever their keys, so its own must be a known one. */
export function requireTrusted(latest: Seal | undefined, trustedKeys: string[]): void {
  if (!latest || trustedKeys.includes(latest.publicKey)) return;
  throw new BrokenCustody(
    `Seal ${latest.number} was not signed with this server's key. If SECRET_KEY was changed, the operator must run: npm run admin -- change-key`,
  );
}

/**
 * The latest seal, provided that the database extends the outside copy. That copy is written after
 * the commit, so the database may be ahead of it.
 */
export async function latestSeal(
  sql: Sql,
  companyId: string,
  outside: Seal | undefined,
  trustedKeys: string[],
): Promise<Seal | undefined> {
  let latest: Seal | undefined;
  for await (const seal of sealsFrom(sql, companyId, outside?.number ?? 1)) {
    if (!outside && latest) {
      throw new BrokenCustody(
        `The outside copy of the latest seal is missing. If it is lost for good, ${RESUME}`,
      );
    }
    if (outside && !latest && digestOf(seal) !== digestOf(outside)) break;
    latest = seal;
  }
  if (outside && !latest) {
    throw new BrokenCustody(
      `The database lacks seal ${outside.number}, of which a copy is kept outside it. If an older backup was restored on purpose, ${RESUME}`,
    );
  }
  requireTrusted(latest, trustedKeys);
  return latest;
}

/** The latest seal for a reader, who takes no lock and so must read the outside copy first. */
export async function readLatestSeal(notary: Notary, companyId: string): Promise<Seal | undefined> {
  const outside = await readOutsideCopy(notary, companyId);
  return latestSeal(notary.db, companyId, outside, [publicKeyOf(notary.keys)]);
}
