import { type ImageKind, LIMITS, NEEDS_SIGNATURE, Refusal, refuseField } from "@handtrail/domain";
import sharp from "sharp";

// Only the decoders for what cameras and signature pads make are exposed to uploads.
sharp.block({ operation: ["VipsForeignLoad"] });
sharp.unblock({
  operation: ["VipsForeignLoadJpegBuffer", "VipsForeignLoadPngBuffer", "VipsForeignLoadWebpBuffer"],
});
sharp.cache(false);

/** How far, of 255, some pixel must differ from the corner for a signature not to be blank. */
const INK_CONTRAST = 32;

const unreadable = (): never =>
  refuseField("file", "This file is not a whole JPEG, PNG or WebP image.");

/** Encodes an upload afresh: upright, within the size limit, and without location or other metadata. */
export async function cleanImage(upload: Buffer, kind: ImageKind): Promise<Buffer> {
  if (upload.length === 0) unreadable();
  const { width, height } = await sharp(upload, { limitInputPixels: false })
    .metadata()
    .catch(unreadable);
  if (width * height > LIMITS.imagePixels) {
    throw new Refusal(
      413,
      "too_large",
      `An image can have at most ${LIMITS.imagePixels / 1e6} megapixels.`,
    );
  }
  const image = sharp(upload, { autoOrient: true, failOn: "error" })
    .resize(LIMITS.photoLongEdge, LIMITS.photoLongEdge, { fit: "inside", withoutEnlargement: true })
    .flatten({ background: "white" });
  if (kind === "photo") return image.jpeg({ quality: 82 }).toBuffer().catch(unreadable);

  const signature = await image.toColourspace("b-w").png().toBuffer().catch(unreadable);
  const pixels = await sharp(signature).extractChannel(0).raw().toBuffer();
  const [corner = 0] = pixels;
  if (!pixels.some((pixel) => Math.abs(pixel - corner) >= INK_CONTRAST))
    refuseField("file", NEEDS_SIGNATURE);
  return signature;
}
