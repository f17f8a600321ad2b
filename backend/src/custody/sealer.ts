import type { Intervention, Seal } from "@handtrail/domain";
import { NIL } from "uuid";
import { bulkWriter } from "../db/columns";
import type { Sql } from "../db/database";
import type { Keyring } from "../secrets";
import { type EventPlace, voucherFor } from "./chain";
import { digestOf } from "./digest";
import { eraseLateArrivals } from "./erasure/lateArrivals";
import { MerkleTree } from "./merkle";
import type { Notary } from "./notary";
import { readOutsideCopy, writeOutsideCopy } from "./outsideCopy";
import { latestSeal } from "./sealLine";
import { publicKeyOf, withSignature } from "./signing";

/** The most events in one seal. It bounds the cost of a proof, and the memory that a backlog takes. */
export const SEAL_SIZE = 1024;

interface Leaf extends EventPlace {
  hash: string;
}

interface WaitingEvent extends Leaf {
  type: string;
  /** Null for an event that is gone, or is sealed already. */
  voucher: string | null;
}

/** Decides whether a waiting event may be sealed. */
type Admission = (event: WaitingEvent) => boolean;

export function vouchedBy(...keyrings: Keyring[]): Admission {
  return (event) => keyrings.some((keys) => voucherFor(keys, event, event.hash) === event.voucher);
}

/** A transaction in which nobody else seals for this company. Writers never take this lock. */
export function whileSealing<T>(
  { db }: Notary,
  companyId: string,
  work: (tx: Sql) => Promise<T>,
): Promise<T> {
  return db.transaction(async (tx) => {
    await tx.rows("SELECT pg_advisory_xact_lock(hashtext('sealing'), hashtext($1))", [companyId]);
    return work(tx);
  });
}

/** Checks the latest seal and brings the outside copy up to it. The lock keeps that from going back. */
async function settleLatest(notary: Notary, tx: Sql, companyId: string): Promise<Seal | undefined> {
  const outside = await readOutsideCopy(notary, companyId);
  const latest = await latestSeal(tx, companyId, outside, [publicKeyOf(notary.keys)]);
  if (latest && latest.number !== outside?.number) await writeOutsideCopy(notary, latest);
  return latest;
}

const insertLeaves = bulkWriter<Leaf & { seal: number; index: number }>(
  "seal_leaves",
  { seal: "integer", index: "integer", packageId: "uuid", seq: "integer", hash: "bytea" },
  "insert",
);

export async function addSeal(
  { keys, clock }: Notary,
  tx: Sql,
  companyId: string,
  before: Seal | undefined,
  { leaves = [], interventions }: { leaves?: Leaf[]; interventions?: Intervention[] },
): Promise<Seal> {
  const seal: Seal = withSignature(keys, {
    format: "handtrail-seal-1",
    companyId,
    number: (before?.number ?? 0) + 1,
    previous: before ? digestOf(before) : null,
    root: new MerkleTree(leaves.map(({ hash }) => hash)).root,
    size: leaves.length,
    sealedAt: clock().toISOString(),
    interventions: interventions ?? before?.interventions ?? [],
  } as const);
  await tx.rows("INSERT INTO seals (company_id, number, body) VALUES ($1, $2, $3)", [
    companyId,
    seal.number,
    seal,
  ]);
  const rows = leaves.map((leaf, index) => ({ ...leaf, seal: seal.number, index }));
  await insertLeaves(tx, companyId, rows);
  return seal;
}

// In this order, no event is sealed before an earlier one of its parcel.
const WAITING = `
  SELECT package_id AS "packageId", seq, written.*
  FROM (
    SELECT package_id, seq FROM unsealed WHERE company_id = $1 AND (package_id, seq) > ($2, $3)
    ORDER BY package_id, seq LIMIT ${SEAL_SIZE}
  ) waiting
  LEFT JOIN LATERAL (
    SELECT type, hash, voucher FROM events
    WHERE (company_id, package_id, seq) = ($1, waiting.package_id, waiting.seq) AND NOT EXISTS (
      SELECT FROM seal_leaves WHERE (company_id, package_id, seq) = ($1, waiting.package_id, waiting.seq))
    LIMIT 1
  ) written ON true
  ORDER BY package_id, seq`;

async function changeWaiting(
  tx: Sql,
  change: string,
  companyId: string,
  places: EventPlace[],
): Promise<void> {
  if (places.length === 0) return;
  await tx.rows(
    `${change} WHERE company_id = $1 AND package_id = ANY($2)
       AND (package_id, seq) IN (SELECT * FROM unnest($2::uuid[], $3::integer[]))`,
    [companyId, places.map(({ packageId }) => packageId), places.map(({ seq }) => seq)],
  );
}

export interface SealTally {
  sealed: number;
  /** Events that were not admitted. They go on waiting, and verifying names them. */
  doubted: number;
}

/** Seals all that a company has waiting, one transaction to a seal. */
export async function sealCompany(
  notary: Notary,
  companyId: string,
  admits: Admission = vouchedBy(notary.keys),
): Promise<SealTally> {
  const tally = { sealed: 0, doubted: 0 };

  /** Gives the place to go on from, if there may be more. */
  async function sealBeyond(tx: Sql, after: EventPlace): Promise<EventPlace | undefined> {
    const latest = await settleLatest(notary, tx, companyId);
    const waiting = await tx.rows<WaitingEvent>(WAITING, [companyId, after.packageId, after.seq]);
    const leaves: WaitingEvent[] = [];
    const doubted: WaitingEvent[] = [];
    for (const event of waiting) (event.voucher && admits(event) ? leaves : doubted).push(event);
    if (leaves.length > 0) {
      await addSeal(notary, tx, companyId, latest, { leaves });
      await eraseLateArrivals(tx, companyId, leaves);
    }
    await changeWaiting(tx, "DELETE FROM unsealed", companyId, leaves);
    await changeWaiting(tx, "UPDATE unsealed SET doubted = true", companyId, doubted);
    tally.sealed += leaves.length;
    tally.doubted += doubted.length;
    return waiting[SEAL_SIZE - 1];
  }

  for (let next: EventPlace | undefined = { packageId: NIL, seq: 0 }; next;) {
    const after: EventPlace = next;
    next = await whileSealing(notary, companyId, (tx) => sealBeyond(tx, after));
  }
  if (tally.sealed > 0)
    await whileSealing(notary, companyId, (tx) => settleLatest(notary, tx, companyId));
  return tally;
}
