import { z } from "zod";

/** Bytes as lower-case hex. */
export function hexField(bytes: number): z.ZodString {
  return z.string().regex(new RegExp(`^[0-9a-f]{${bytes * 2}}$`), `Use ${bytes * 2} hex digits.`);
}

/** How often new events are sealed. */
export const SEAL_MINUTES = 2;

/** Something that the operator did to the line of seals. */
const interventionSchema = z.discriminatedUnion("type", [
  z.object({
    type: z.literal("key_changed"),
    at: z.string(),
    formerKey: hexField(32),
    /** The old secret was lost, so the events that were waiting were sealed unchecked. */
    secretLost: z.boolean(),
  }),
  z.object({
    type: z.literal("resumed"),
    at: z.string(),
    reason: z.string(),
    /** The last seal that the database still had, or 0. */
    fromSeal: z.int(),
    /** The outside copy that was given up. Null if it was that copy which was lost. */
    abandoned: z.object({ number: z.int(), hash: hexField(32), sealedAt: z.string() }).nullable(),
  }),
]);
export type Intervention = z.infer<typeof interventionSchema>;

export const sealSchema = z
  .object({
    format: z.literal("handtrail-seal-1"),
    companyId: z.string(),
    /** Its place among the company's seals, from 1. */
    number: z.int().min(1),
    /** The hash of the seal before it. */
    previous: hexField(32).nullable(),
    /** The Merkle root of its events' hashes, and how many those are. */
    root: hexField(32),
    size: z.int().min(0),
    sealedAt: z.string(),
    /** All so far, so that the latest seal alone tells of every one. */
    interventions: z.array(interventionSchema),
    publicKey: hexField(32),
    signature: hexField(64),
  })
  .meta({ id: "Seal" });
export type Seal = z.infer<typeof sealSchema>;

export const custodyKeySchema = z.object({ publicKey: hexField(32) });

/** Waiting events are counted no further than this. */
export const MOST_COUNTED_WAITING = 10_000;

export const sealingSchema = custodyKeySchema.extend({
  lastSeal: sealSchema.nullable(),
  waiting: z.int(),
  /** Waiting events that this server did not write, and will not seal. */
  doubted: z.int(),
  /** Why sealing has stopped. */
  fault: z.string().nullable(),
});
export type Sealing = z.infer<typeof sealingSchema>;

export function formerKeysOf(seal: Seal | null | undefined): string[] {
  const keys = seal?.interventions.flatMap((it) => (it.type === "key_changed" ? it.formerKey : []));
  return [...new Set(keys)];
}

export function interventionWords(intervention: Intervention): string {
  if (intervention.type === "key_changed") {
    return intervention.secretLost
      ? "The signing key was lost and replaced. Events then waiting were sealed unchecked."
      : "The signing key was changed.";
  }
  const { abandoned, fromSeal, reason } = intervention;
  const what = abandoned
    ? `The record went on from an older backup, giving up its seals after ${fromSeal}, up to ${abandoned.number}.`
    : `The outside copy of the latest seal was lost, and sealing went on from seal ${fromSeal}.`;
  return `${what} Reason given: ${reason}`;
}
