import { z } from "zod";

export const imageKindSchema = z.enum(["photo", "signature"], 'Send "photo" or "signature".');
export type ImageKind = z.infer<typeof imageKindSchema>;

/** An uploaded photo or signature. Each belongs to one parcel. */
export interface ParcelImage {
  id: string;
  packageId: string;
  kind: ImageKind;
  /** Unknown on a phone, since the server encodes every image afresh. */
  sha256?: string;
}

export const MIN_SIGNATURE_POINTS = 10;
export const NEEDS_SIGNATURE = "A signature is needed. Ask the recipient to sign in the box.";

const IMAGE_PATH = "/api/media/";

export function imageUrl(imageId: string): string {
  return IMAGE_PATH + imageId;
}

export function imageIdIn(url: string): string {
  return url.slice(IMAGE_PATH.length);
}

export function imageUrlField(message: string): z.ZodString {
  return z
    .string(message)
    .regex(new RegExp(`^${IMAGE_PATH}[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$`), message);
}
