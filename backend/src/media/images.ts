import { extname } from "node:path";
import {
  clearanceUnder,
  found,
  imageUrl,
  Refusal,
  refuse,
  requireModule,
  type UploadFields,
  type UploadReply,
} from "@handtrail/domain";
import type { Caller } from "../auth/caller";
import type { Context } from "../context";
import { prepared, type Sql } from "../db/database";
import { readParcel } from "../packages/detail";
import { findParcel } from "../packages/parcelSql";
import { sha256 } from "../secrets";
import { outboxActor } from "../sync/actor";
import { applyOne, writing } from "../sync/writePath";
import { cleanImage } from "./cleanImage";
import { findImage, insertImages, mediaKeyOf, type StoredImage } from "./imageSql";
import { unlessMissing } from "./mediaStore";

const EVENT_OF_IMAGE = prepared(
  "SELECT FROM events WHERE company_id = $1 AND package_id = $2 AND action_id = $3 AND type = $4",
);

async function wasErased(
  sql: Sql,
  { companyId, packageId, id, kind }: StoredImage,
): Promise<boolean> {
  const type = kind === "photo" ? "photo" : "delivered";
  return (await sql.rows(EVENT_OF_IMAGE, [companyId, packageId, id, type])).length > 0;
}

/** Stores a parcel's signature, or its photo together with the photo's event. */
export async function addImage(
  context: Context,
  caller: Caller,
  packageId: string,
  id: string,
  upload: Buffer,
  fields: UploadFields,
): Promise<UploadReply> {
  const { db, media, log } = context;
  const { kind, at, siteId, revision = caller.company.revision } = fields;
  const companyId = caller.company.id;
  const actor = await outboxActor(context, caller, fields);
  const parcel = found(await findParcel(db, companyId, packageId), "package");
  requireModule(clearanceUnder(actor, revision), parcel.module);

  const bytes = await cleanImage(upload, kind);
  const image = {
    id,
    companyId,
    packageId: parcel.id,
    kind,
    sha256: sha256(bytes).toString("hex"),
  };
  const url = imageUrl(id);
  const record = await writing(db, async (tx) => {
    const earlier = await findImage(tx, companyId, id);
    if (earlier && (earlier.packageId !== parcel.id || earlier.kind !== kind)) {
      refuse("id_reused", "This Idempotency-Key was used for another image.");
    }
    // An image whose action is done and whose row is gone was erased, and must stay so.
    if (earlier || (await wasErased(tx, image))) return parcel;
    await insertImages(tx, companyId, [image]);
    if (kind === "photo") {
      const photo = {
        id,
        type: "package.photo",
        recordId: parcel.id,
        at,
        siteId,
        revision,
        payload: { photoUrl: url },
      } as const;
      const { outcome } = await applyOne(tx, caller, actor, photo);
      if (outcome.problem) throw Refusal.of(outcome.problem);
    }
    // Before the commit, so that no record ever names a file that is not there.
    await media.put(mediaKeyOf(image), bytes).catch((error: unknown) => {
      log.error({ err: error }, "media folder cannot be written");
      throw new Refusal(
        503,
        "media_unavailable",
        "The server cannot store images just now. Try again later.",
      );
    });
    return found(await findParcel(tx, companyId, parcel.id), "package");
  });
  return { url, record };
}

export async function readImage(
  { db, media, log }: Context,
  caller: Caller,
  id: string,
): Promise<{ type: string; bytes: Buffer }> {
  const image = found(await findImage(db, caller.company.id, id), "image");
  await readParcel(db, caller, image.packageId);
  const key = mediaKeyOf(image);
  const bytes = await media.read(key).catch(unlessMissing);
  if (!bytes) log.error({ mediaKey: key }, "image file is missing from MEDIA_DIR");
  return { type: extname(key), bytes: found(bytes, "image") };
}
