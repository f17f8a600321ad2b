import type { Seal } from "@handtrail/domain";
import type { Sql } from "../db/database";
import type { EventPlace } from "./chain";
import { atOneMoment, dossierFaults, readDossiers, readImageFiles } from "./dossier";
import { describeRemovedEvent } from "./historyCheck";
import { MerkleTree } from "./merkle";
import { caughtBreak, type KeptCompany, everyCompany, type Notary } from "./notary";
import { companiesLostFrom } from "./outsideCopy";
import { SEAL_SIZE } from "./sealer";
import { readLatestSeal, sealsFrom } from "./sealLine";

const PAGE_PARCELS = 500;

export interface AuditTally {
  seals: number;
  packages: number;
  events: number;
  unsealed: number;
  images: number;
  faults: number;
}

/** Hears of everything as it is found, so that nothing piles up in memory. */
export interface AuditListener {
  fault(words: string): void;
  progress?(tally: AuditTally): void;
  latestSeal?(company: KeptCompany, seal: Seal): void;
}

const LEAVES = `
  SELECT index, package_id AS "packageId", seq, hash, (
    SELECT true FROM events WHERE (company_id, package_id, seq) = ($1, leaf.package_id, leaf.seq) LIMIT 1
  ) IS NULL AS missing
  FROM seal_leaves leaf WHERE company_id = $1 AND seal = $2 ORDER BY index LIMIT ${SEAL_SIZE + 1}`;

// Events are asked too, since their package's row may be gone.
const NEXT_PARCELS = `
  (SELECT id FROM packages WHERE company_id = $1 AND (id > $2 OR $2 IS NULL) ORDER BY id LIMIT ${PAGE_PARCELS})
  UNION
  (SELECT DISTINCT package_id FROM events WHERE company_id = $1 AND (package_id > $2 OR $2 IS NULL)
   ORDER BY package_id LIMIT ${PAGE_PARCELS})
  ORDER BY id LIMIT ${PAGE_PARCELS}`;

async function lastSealNumber(sql: Sql, companyId: string): Promise<number> {
  const [last] = await sql.rows<{ number: number }>(
    "SELECT number FROM seals WHERE company_id = $1 ORDER BY number DESC LIMIT 1",
    [companyId],
  );
  return last?.number ?? 0;
}

class CompanyAudit {
  constructor(
    private readonly notary: Notary,
    private readonly company: KeptCompany,
    private readonly tally: AuditTally,
    private readonly listener: AuditListener,
  ) {}

  async run(): Promise<void> {
    const breaks = new Set<string>();
    const note = (error: unknown): unknown => breaks.add(caughtBreak(error).message);
    await this.checkLatestSeal().catch(note);
    await this.checkSeals().catch(note);
    for (const words of breaks) this.blame(words);

    for (let after: string | null = null; ;) {
      const page = await this.notary.db.rows<{ id: string }>(NEXT_PARCELS, [
        this.company.id,
        after,
      ]);
      const ids: string[] = page.map(({ id }) => id);
      after = ids.at(-1) ?? null;
      if (!after) return;
      await this.checkParcels(ids, true);
      this.listener.progress?.(this.tally);
    }
  }

  private blame(words: string): void {
    this.tally.faults++;
    this.listener.fault(`${this.company.name}: ${words}`);
  }

  private async checkLatestSeal(): Promise<void> {
    const latest = await readLatestSeal(this.notary, this.company.id);
    if (latest) this.listener.latestSeal?.(this.company, latest);
  }

  /** Each seal's leaves must give its root, and each leaf must still have its event. */
  private async checkSeals(): Promise<void> {
    const { db } = this.notary;
    for await (const { companyId, number, root } of sealsFrom(db, this.company.id, 1)) {
      const leaves = await db.rows<EventPlace & { index: number; hash: string; missing: boolean }>(
        LEAVES,
        [companyId, number],
      );
      const inPlace = leaves.every((leaf, index) => leaf.index === index);
      if (!inPlace || new MerkleTree(leaves.map(({ hash }) => hash)).root !== root)
        this.blame(`The events listed under seal ${number} are not the ones that it sealed.`);
      for (const { packageId, seq } of leaves.filter(({ missing }) => missing))
        this.blame(`Package ${packageId}: ${describeRemovedEvent(seq, number)}`);
      this.tally.seals++;
      this.listener.progress?.(this.tally);
    }
  }

  private async checkParcels(ids: string[], firstLook: boolean): Promise<void> {
    const { notary, company, tally } = this;
    const [dossiers, lastSeal] = await atOneMoment(notary.db, (tx) =>
      Promise.all([readDossiers(tx, company.id, ids), lastSealNumber(tx, company.id)]),
    );
    for (const id of ids) {
      const dossier = dossiers.get(id);
      if (!dossier) {
        this.blame(`Package ${id}: It has events, but its record was removed.`);
        continue;
      }
      const files = await readImageFiles(notary.media, dossier);
      // An erasure may have taken a file since the rows were read.
      if (firstLook && files.size < dossier.images.length) {
        await this.checkParcels([id], false);
        continue;
      }
      for (const fault of dossierFaults(notary.keys, dossier, files, lastSeal))
        this.blame(`Package ${dossier.parcel.trackingNo} (${id}): ${fault}`);
      tally.packages++;
      tally.events += dossier.history.length;
      tally.unsealed += dossier.history.filter(({ leaf }) => !leaf).length;
      tally.images += files.size;
    }
  }
}

/** Checks every seal, event, record and image. It takes no lock, so the server may be running. */
export async function auditDatabase(notary: Notary, listener: AuditListener): Promise<AuditTally> {
  const tally = { seals: 0, packages: 0, events: 0, unsealed: 0, images: 0, faults: 0 };
  const companies = await everyCompany(notary.db);
  for (const id of await companiesLostFrom(notary, companies)) {
    tally.faults++;
    listener.fault(`Company ${id} has a seal outside the database, but is not in the database.`);
  }
  for (const company of companies) await new CompanyAudit(notary, company, tally, listener).run();
  return tally;
}
