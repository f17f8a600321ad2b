import { hash } from "node:crypto";
import {
  type CustodyBundle,
  found,
  type Inclusion,
  type Parcel,
  type Seal,
} from "@handtrail/domain";
import type { Caller } from "../auth/caller";
import type { Sql } from "../db/database";
import { readParcel } from "../packages/detail";
import { atOneMoment, dossierFaults, imageIdOf, readDossiers, readImageFiles } from "./dossier";
import { proofFaults } from "./bundleCheck";
import { describeRemovedEvent } from "./historyCheck";
import type { StoredEvent } from "./historySql";
import { MerkleTree } from "./merkle";
import { BrokenCustody, caughtBreak, type Notary } from "./notary";
import { SEAL_SIZE } from "./sealer";
import { readLatestSeal, sealsNumbered } from "./sealLine";
import { publicKeyOf, withSignature } from "./signing";

/** One parcel's custody, gathered and checked. The bundle and the report are both made from it. */
export interface Proof extends Omit<CustodyBundle, "format" | "images" | "signature"> {
  /** The bytes of its images, by id. */
  files: Map<string, Buffer>;
  faults: string[];
}

async function treeOf(sql: Sql, { companyId, number }: Seal): Promise<MerkleTree> {
  const leaves = await sql.rows<{ hash: string }>(
    `SELECT hash FROM seal_leaves WHERE company_id = $1 AND seal = $2 ORDER BY index LIMIT ${SEAL_SIZE}`,
    [companyId, number],
  );
  return new MerkleTree(leaves.map((leaf) => leaf.hash));
}

/** The seals that cover some events, and last the company's latest. */
async function sealsOver(
  notary: Notary,
  companyId: string,
  history: StoredEvent[],
): Promise<Seal[]> {
  const latest = await readLatestSeal(notary, companyId);
  if (!latest) return [];
  const numbers = history.flatMap(({ leaf }) => leaf?.seal ?? []);
  return sealsNumbered(notary.db, companyId, [...numbers, latest.number]);
}

/** Detects sealed events beyond `eventCount`. If their leaves were deleted too, only the audit does. */
async function findTruncationFaults(
  tx: Sql,
  { companyId, id, eventCount }: Parcel,
): Promise<string[]> {
  const leaves = await tx.rows<{ seq: number; seal: number }>(
    "SELECT seq, seal FROM seal_leaves WHERE company_id = $1 AND package_id = $2 AND seq > $3",
    [companyId, id, eventCount],
  );
  return leaves.map(({ seq, seal }) => describeRemovedEvent(seq, seal));
}

export async function gatherProof(notary: Notary, caller: Caller, id: string): Promise<Proof> {
  const { db, keys, media, clock } = notary;
  const company = { id: caller.company.id, name: caller.company.name };
  const { id: packageId } = await readParcel(db, caller, id);
  const { dossier, truncationFaults } = await atOneMoment(db, async (tx) => {
    const dossiers = await readDossiers(tx, company.id, [packageId]);
    const dossier = found(dossiers.get(packageId), "package");
    return { dossier, truncationFaults: await findTruncationFaults(tx, dossier.parcel) };
  });
  const files = await readImageFiles(media, dossier);

  const line = await sealsOver(notary, company.id, dossier.history).catch(caughtBreak);
  const seals = line instanceof BrokenCustody ? [] : line;
  const proofs = new Map<number, Inclusion>();
  for (const seal of seals) {
    let tree: MerkleTree | undefined;
    for (const { event, leaf } of dossier.history) {
      if (leaf?.seal !== seal.number) continue;
      tree ??= await treeOf(db, seal);
      proofs.set(event.seq, { seal: leaf.seal, index: leaf.index, path: tree.pathOf(leaf.index) });
    }
  }

  const publicKey = publicKeyOf(keys);
  const events = dossier.history.map(({ voucher, waiting, leaf, ...link }) => ({
    ...link,
    proof: proofs.get(link.event.seq) ?? null,
  }));
  const faults =
    line instanceof BrokenCustody
      ? [line.message]
      : [
          ...truncationFaults,
          ...dossierFaults(keys, dossier, files, seals.at(-1)?.number ?? 0),
          ...proofFaults({ company, events, seals }, publicKey),
        ];
  const issuedAt = clock().toISOString();
  return { issuedAt, company, package: dossier.parcel, events, seals, publicKey, files, faults };
}

/** The server puts its name only to a record that passes its own check. */
export function signBundle({ keys }: Notary, { files, faults, ...content }: Proof): CustodyBundle {
  if (faults.length > 0)
    throw new BrokenCustody(`This record fails its check, so it cannot be signed. ${faults[0]}`);
  const images = content.events
    .flatMap((link) => files.get(imageIdOf(link)) ?? [])
    .map((bytes): [string, string] => [hash("sha256", bytes), bytes.toString("base64")]);
  return withSignature(keys, {
    format: "handtrail-custody-1",
    ...content,
    images: Object.fromEntries(images),
  } as const);
}
