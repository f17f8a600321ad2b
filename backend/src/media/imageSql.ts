import type { ParcelImage } from "@handtrail/domain";
import { bulkWriter, type Columns, selectList } from "../db/columns";
import type { Sql } from "../db/database";

export interface StoredImage extends Required<ParcelImage> {
  companyId: string;
}

const COLUMNS: Columns<StoredImage> = {
  id: "uuid",
  companyId: "uuid",
  packageId: "uuid",
  kind: "text",
  sha256: "bytea",
};
export const IMAGE_FIELDS = selectList("images", COLUMNS);

export const insertImages = bulkWriter<StoredImage>("images", COLUMNS, "insert");

export async function findImage(
  sql: Sql,
  companyId: string,
  id: string,
): Promise<StoredImage | undefined> {
  const [image] = await sql.rows<StoredImage>(
    `SELECT ${IMAGE_FIELDS} FROM images WHERE company_id = $1 AND id = $2`,
    [companyId, id],
  );
  return image;
}

/** Where an image is in the media store. With the digest in the name, no upload can replace another's bytes. */
export function mediaKeyOf({ companyId, id, kind, sha256 }: StoredImage): string {
  return `${companyId}/${id.slice(0, 2)}/${id}-${sha256.slice(0, 16)}.${kind === "photo" ? "jpg" : "png"}`;
}

export function imagesOf(
  sql: Sql,
  companyId: string,
  packageIds: string[],
): Promise<StoredImage[]> {
  return sql.rows(
    `SELECT ${IMAGE_FIELDS} FROM images WHERE company_id = $1 AND package_id = ANY($2)`,
    [companyId, packageIds],
  );
}
