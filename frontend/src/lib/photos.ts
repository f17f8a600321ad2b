import { LIMITS, refuse } from "@handtrail/domain";
import { getDocumentAsync } from "expo-document-picker";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { deleteCachedFile, moveToTemporaryFiles } from "./temporaryFiles";

/** Replaces the cached image at `uri` with a JPEG within the long-edge limit, and returns its URI. */
export async function shrinkPhoto(uri: string): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  const original = await context
    .renderAsync()
    .catch(() => refuse("not_a_photo", "That file cannot be read as a photo."))
    .finally(() => deleteCachedFile(uri));
  const { width, height } = original;
  const edge = Math.min(LIMITS.photoLongEdge, Math.max(width, height));
  const resized = await context
    .resize(width > height ? { width: edge } : { height: edge })
    .renderAsync();
  const saved = await resized.saveAsync({ format: SaveFormat.JPEG, compress: 0.8 });
  // A 12-megapixel bitmap holds 48 MB of native memory until it is released or garbage-collected.
  for (const nativeObject of [context, original, resized]) nativeObject.release();
  return moveToTemporaryFiles(saved.uri);
}

export async function choosePhotoFile(): Promise<string | undefined> {
  return (await getDocumentAsync({ type: "image/*" })).assets?.[0]?.uri;
}
