import { hash } from "node:crypto";
import { type CustodyBundle, formerKeysOf, keptDetails } from "@handtrail/domain";
import { digestOf } from "./digest";
import { historyFaults } from "./historyCheck";
import { rootByPath } from "./merkle";
import { signatureHolds } from "./signing";

/** What is wrong with a bundle's seals, and with the proofs that lead to them. */
export function proofFaults(
  { company, events, seals }: Pick<CustodyBundle, "company" | "events" | "seals">,
  publicKey: string,
): string[] {
  const faults: string[] = [];
  const latest = seals.at(-1);
  for (const [index, seal] of seals.entries()) {
    const before = seals[index - 1];
    const trusted = seal === latest ? [publicKey] : [publicKey, ...formerKeysOf(latest)];
    const gap = seal.number - (before?.number ?? 0);
    if (seal.companyId !== company.id || !signatureHolds(seal))
      faults.push(`Seal ${seal.number} was altered.`);
    else if (!trusted.includes(seal.publicKey))
      faults.push(`Seal ${seal.number} was signed with an unknown key.`);
    else if (before && (gap < 1 || (gap === 1 && seal.previous !== digestOf(before))))
      faults.push(`Seal ${seal.number} does not follow from seal ${before.number}.`);
  }
  const byNumber = new Map(seals.map((seal) => [seal.number, seal]));
  for (const { event, hash: entry, proof } of events) {
    if (!proof) continue;
    const seal = byNumber.get(proof.seal);
    if (!seal || rootByPath(entry, proof.index, seal.size, proof.path) !== seal.root)
      faults.push(`Event ${event.seq} is not in seal ${proof.seal}.`);
  }
  return faults;
}

function findUnreferencedImageFaults({ events, images }: CustodyBundle): string[] {
  const referencedDigests = new Set(events.map((entry) => keptDetails(entry).imageSha256));
  return Object.keys(images)
    .filter((digest) => !referencedDigests.has(digest))
    .map((digest) => `Image ${digest} belongs to no event.`);
}

/** All that is wrong with a bundle, for someone who trusts one public key and nothing else. */
export function bundleFaults(bundle: CustodyBundle, publicKey: string): string[] {
  if (bundle.publicKey !== publicKey)
    return [`It names the key ${bundle.publicKey}, which is not the one given.`];
  return [
    ...(signatureHolds(bundle) ? [] : ["It was altered after it was signed."]),
    ...historyFaults({
      companyId: bundle.company.id,
      parcel: bundle.package,
      history: bundle.events,
      isSealed: ({ proof }) => proof !== null,
      imageDigest(link) {
        const image = bundle.images[keptDetails(link).imageSha256 ?? ""];
        return typeof image === "string" ? hash("sha256", Buffer.from(image, "base64")) : undefined;
      },
    }),
    ...findUnreferencedImageFaults(bundle),
    ...proofFaults(bundle, publicKey),
  ];
}
