import { hash } from "node:crypto";
import { type ChainedEvent, imageIdIn, keptDetails, type Parcel } from "@handtrail/domain";
import type { Database, Sql } from "../db/database";
import { imagesOf, mediaKeyOf, type StoredImage } from "../media/imageSql";
import { type MediaStore, unlessMissing } from "../media/mediaStore";
import { PARCEL_FIELDS } from "../packages/parcelSql";
import type { Keyring } from "../secrets";
import { voucherFor } from "./chain";
import { historyFaults } from "./historyCheck";
import { historiesOf, type StoredEvent } from "./historySql";

/** All that the database holds on one parcel. */
export interface Dossier {
  parcel: Parcel;
  chainHead: string;
  history: StoredEvent[];
  images: StoredImage[];
}

/** Reads that all see the database as it was at one moment. */
export function atOneMoment<T>(db: Database, read: (tx: Sql) => Promise<T>): Promise<T> {
  return db.transaction(async (tx) => {
    await tx.rows("SET TRANSACTION ISOLATION LEVEL REPEATABLE READ, READ ONLY");
    return read(tx);
  });
}

/** For a dossier that agrees with itself, take the lock or read at one moment. */
export async function readDossiers(
  tx: Sql,
  companyId: string,
  ids: string[],
  lock: "FOR NO KEY UPDATE" | "" = "",
): Promise<Map<string, Dossier>> {
  const [parcels, histories, images] = await Promise.all([
    tx.rows<Parcel & { chainHead: string }>(
      `SELECT ${PARCEL_FIELDS}, chain_head AS "chainHead" FROM packages
       WHERE company_id = $1 AND id = ANY($2) ORDER BY id ${lock}`,
      [companyId, ids],
    ),
    historiesOf(tx, companyId, ids),
    imagesOf(tx, companyId, ids),
  ]);
  const dossiers = new Map<string, Dossier>();
  for (const { chainHead, ...parcel } of parcels) {
    const history = histories.get(parcel.id) ?? [];
    dossiers.set(parcel.id, { parcel, chainHead, history, images: [] });
  }
  for (const image of images) dossiers.get(image.packageId)?.images.push(image);
  return dossiers;
}

/** The id of an event's photo or signature, or "" if it has none. */
export function imageIdOf(link: Pick<ChainedEvent, "details">): string {
  const { photoUrl, signatureUrl } = keptDetails(link);
  return imageIdIn(String(photoUrl ?? signatureUrl ?? ""));
}

/** The bytes of those of a parcel's images whose files are there, by id. */
export async function readImageFiles(
  media: MediaStore,
  { images }: Dossier,
): Promise<Map<string, Buffer>> {
  const files = new Map<string, Buffer>();
  for (const image of images) {
    const bytes = await media.read(mediaKeyOf(image)).catch(unlessMissing);
    if (bytes) files.set(image.id, bytes);
  }
  return files;
}

function standingFault(keys: Keyring, link: StoredEvent, lastSeal: number): string | undefined {
  const { event, leaf, voucher, waiting } = link;
  if (leaf && (leaf.seal < 1 || leaf.seal > lastSeal)) return "names a seal that does not exist";
  if (leaf) return leaf.hash === link.hash ? undefined : `is not the one in seal ${leaf.seal}`;
  if (voucher !== voucherFor(keys, event, link.hash)) return "was not written by this server";
  return waiting ? undefined : "is neither sealed nor waiting for a seal";
}

/** What is wrong with a stored parcel, provided that the leaves of its seals are sound. */
export function dossierFaults(
  keys: Keyring,
  { parcel, chainHead, history }: Dossier,
  files: Map<string, Buffer>,
  lastSeal: number,
): string[] {
  const faults = historyFaults({
    companyId: parcel.companyId,
    parcel,
    history,
    isSealed: ({ leaf }) => leaf !== null,
    imageDigest(link) {
      const bytes = files.get(imageIdOf(link));
      return bytes && hash("sha256", bytes);
    },
  });
  for (const link of history) {
    const fault = standingFault(keys, link, lastSeal);
    if (fault) faults.push(`Event ${link.event.seq} ${fault}.`);
  }
  if (history.at(-1)?.hash !== chainHead) faults.push("Its record names another last event.");
  return faults;
}
