import { LIMITS, refuse } from "@handtrail/domain";
import { getDocumentAsync } from "expo-document-picker";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";

/** Gives the address of a JPEG copy that is within the limit on its long edge. */
export async function shrinkPhoto(uri: string): Promise<string> {
  const editor = ImageManipulator.manipulate(uri);
  const { width, height } = await editor
    .renderAsync()
    .catch(() => refuse("not_a_photo", "That file cannot be read as a photo."));
  const edge = Math.min(LIMITS.photoLongEdge, Math.max(width, height));
  const shrunk = await editor
    .resize(width > height ? { width: edge } : { height: edge })
    .renderAsync();
  return (await shrunk.saveAsync({ format: SaveFormat.JPEG, compress: 0.8 })).uri;
}

export async function choosePhotoFile(): Promise<string | undefined> {
  return (await getDocumentAsync({ type: "image/*" })).assets?.[0]?.uri;
}
