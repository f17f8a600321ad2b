import { z } from "zod";
import { type EventDetails, eventSkeletonSchema } from "../packages/event";
import { parcelSchema } from "../packages/parcel";
import { hexField, sealSchema } from "./seal";

/** A name, note or image digest with its salt, or the salted digest that erasure left of it. */
const provenDetailSchema = z.union([
  z.strictObject({ salt: hexField(16), value: z.string() }),
  z.strictObject({ digest: hexField(32) }),
]);
export type ProvenDetails = Record<string, z.infer<typeof provenDetailSchema>>;

const chainedEventSchema = z.object({
  event: eventSkeletonSchema,
  details: z.record(z.string(), provenDetailSchema),
  hash: hexField(32),
});
export type ChainedEvent = z.infer<typeof chainedEventSchema>;

const inclusionSchema = z.object({
  seal: z.int(),
  index: z.int().min(0),
  path: z.array(hexField(32)),
});
export type Inclusion = z.infer<typeof inclusionSchema>;

export const custodyBundleSchema = z
  .object({
    format: z.literal("handtrail-custody-1"),
    issuedAt: z.string(),
    company: z.object({ id: z.string(), name: z.string() }),
    package: parcelSchema,
    /** The proof is null for an event that is not sealed yet. */
    events: z.array(chainedEventSchema.extend({ proof: inclusionSchema.nullable() })),
    /** Photos and signatures in base64, by the SHA-256 of their bytes. */
    images: z.record(z.string(), z.string()),
    /** The seals that the proofs lead to, and last the company's latest. */
    seals: z.array(sealSchema),
    publicKey: hexField(32),
    signature: hexField(64),
  })
  .meta({ id: "CustodyBundle" });
export type CustodyBundle = z.infer<typeof custodyBundleSchema>;

/** An event's details, less those that were erased. */
export function keptDetails({ details }: Pick<ChainedEvent, "details">): EventDetails {
  return Object.fromEntries(
    Object.entries(details).flatMap(([field, it]) => ("value" in it ? [[field, it.value]] : [])),
  );
}

export function erasedFields({ details }: ChainedEvent): string[] {
  return Object.entries(details).flatMap(([field, it]) => ("digest" in it ? field : []));
}

export function custodyFileName(parcel: { trackingNo: string }, ending: "pdf" | "json"): string {
  return `custody-${parcel.trackingNo}.${ending}`;
}
