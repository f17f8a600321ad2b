import { readdir, rename } from "node:fs/promises";
import { basename, join } from "node:path";
import { idField, type Seal, sealSchema } from "@handtrail/domain";
import { diskStore, unlessMissing } from "../media/mediaStore";
import { BrokenCustody, type Notary } from "./notary";

const folderOf = ({ settings }: Notary): string =>
  settings.SEAL_DIR ?? join(settings.MEDIA_DIR, "seals");
const fileOf = (companyId: string): string => `${companyId}.json`;

/** A company's latest seal, as it is kept where the database cannot reach. */
export async function readOutsideCopy(
  notary: Notary,
  companyId: string,
): Promise<Seal | undefined> {
  const bytes = await diskStore(folderOf(notary)).read(fileOf(companyId)).catch(unlessMissing);
  try {
    return bytes && sealSchema.parse(JSON.parse(bytes.toString()));
  } catch {
    throw new BrokenCustody(
      `The outside copy of the latest seal, ${fileOf(companyId)}, is damaged. Restore or remove it.`,
    );
  }
}

export function writeOutsideCopy(notary: Notary, seal: Seal): Promise<void> {
  const bytes = Buffer.from(JSON.stringify(seal, null, 2));
  return diskStore(folderOf(notary)).put(fileOf(seal.companyId), bytes);
}

/** Keeps the copy of a company that the database no longer has, under another name. */
export function setOutsideCopyAside(notary: Notary, companyId: string): Promise<void> {
  const path = join(folderOf(notary), fileOf(companyId));
  return rename(path, `${path}.abandoned`);
}

/** The ids of the companies that have an outside copy, but are not among these. */
export async function companiesLostFrom(
  notary: Notary,
  known: { id: string }[],
): Promise<string[]> {
  const files = (await readdir(folderOf(notary)).catch(unlessMissing)) ?? [];
  const ids = new Set(known.map(({ id }) => id));
  return files
    .flatMap((file) => idField.safeParse(basename(file, ".json")).data ?? [])
    .filter((id) => !ids.has(id));
}
