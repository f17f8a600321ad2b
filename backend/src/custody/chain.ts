import { randomBytes } from "node:crypto";
import type { EventDetails, EventEntry, EventSkeleton } from "@handtrail/domain";
import canonicalize from "canonicalize";
import { sha256 } from "../secrets";

/** An event with the hashes that tie it into its parcel's chain. All are lower-case hex. */
export interface ChainLink extends EventEntry {
  salt: string;
  detailsDigest: string;
  hash: string;
}

/** SHA-256 of the RFC 8785 form. */
function digestOf(value: object): string {
  return sha256(canonicalize(value) ?? "").toString("hex");
}

/** Salted, so that nobody can guess erased details from the digest that stays behind. */
export function detailsDigestOf(salt: string, details: EventDetails): string {
  return digestOf({ salt, details });
}

export function eventHashOf(
  companyId: string,
  event: EventSkeleton,
  detailsDigest: string,
  previous: string | null,
): string {
  return digestOf({ companyId, event, detailsDigest, previous });
}

/** Links new events on to their parcels' chains, and moves `heads` on. */
export function extendChains(
  companyId: string,
  entries: EventEntry[],
  heads: Map<string, string>,
): ChainLink[] {
  return entries.map(({ skeleton, details }) => {
    const salt = randomBytes(16).toString("hex");
    const detailsDigest = detailsDigestOf(salt, details);
    const hash = eventHashOf(
      companyId,
      skeleton,
      detailsDigest,
      heads.get(skeleton.packageId) ?? null,
    );
    heads.set(skeleton.packageId, hash);
    return { skeleton, details, salt, detailsDigest, hash };
  });
}
