import { hash, randomBytes } from "node:crypto";
import type { EventDetails, EventEntry, EventSkeleton, ProvenDetails } from "@handtrail/domain";
import type { Keyring } from "../secrets";
import { digestOf } from "./digest";

const SALT_BYTES = 16;
const VOUCHER_BYTES = 16;

export type EventPlace = Pick<EventSkeleton, "packageId" | "seq">;

/** A new event, with the seed of its salts and the hash that ties it into its parcel's chain. */
export interface ChainLink extends EventEntry {
  seed: string;
  hash: string;
}

/** An event's details as they are stored: with a seed until some are erased, and then without. */
export interface SaltedDetails {
  details: EventDetails | null;
  seed: string | null;
  keptSalts?: Record<string, string> | null;
  erasedDigests?: Record<string, string> | null;
}

/** Each field has its own salt, so that those which stay give no help in guessing an erased one. */
export function proveDetails(stored: SaltedDetails): ProvenDetails {
  const { details, seed, keptSalts, erasedDigests } = stored;
  const saltOf = (field: string): string =>
    seed ? hash("sha256", seed + field).slice(0, SALT_BYTES * 2) : (keptSalts?.[field] ?? "");
  const proven: ProvenDetails = {};
  for (const [field, digest] of Object.entries(erasedDigests ?? {})) proven[field] = { digest };
  for (const [field, value] of Object.entries(details ?? {}))
    if (value !== undefined) proven[field] = { salt: saltOf(field), value };
  return proven;
}

export function detailDigests(details: ProvenDetails): Record<string, string> {
  return Object.fromEntries(
    Object.entries(details).map(([field, it]) => [
      field,
      "digest" in it ? it.digest : digestOf([it.salt, it.value]),
    ]),
  );
}

export function eventHashOf(
  companyId: string,
  event: EventSkeleton,
  details: ProvenDetails,
  previous: string | null,
): string {
  return digestOf({ companyId, event, details: detailDigests(details), previous });
}

/** Shows that this server wrote an event, for as long as no seal does. */
export function voucherFor(keys: Keyring, place: EventPlace, eventHash: string): string {
  return keys
    .mac("event voucher", place.packageId, String(place.seq), eventHash)
    .toString("hex", 0, VOUCHER_BYTES);
}

/** Links new events on to their parcels' chains, and moves `heads` on. */
export function extendChains(
  companyId: string,
  entries: EventEntry[],
  heads: Map<string, string>,
): ChainLink[] {
  const seeds = randomBytes(SALT_BYTES * entries.length);
  return entries.map(({ skeleton, details }, index) => {
    const seed = seeds.toString("hex", SALT_BYTES * index, SALT_BYTES * (index + 1));
    const previous = heads.get(skeleton.packageId) ?? null;
    const head = eventHashOf(companyId, skeleton, proveDetails({ seed, details }), previous);
    heads.set(skeleton.packageId, head);
    return { skeleton, details, seed, hash: head };
  });
}
