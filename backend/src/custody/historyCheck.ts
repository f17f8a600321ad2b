import {
  type ChainedEvent,
  erasedFields,
  fieldsAtOdds,
  keptDetails,
  type Parcel,
} from "@handtrail/domain";
import { eventHashOf } from "./chain";

/** What the checks need of one parcel, whether it comes from a bundle or from the database. */
interface Evidence<Link extends ChainedEvent> {
  companyId: string;
  parcel: Parcel;
  history: Link[];
  isSealed(link: Link): boolean;
  /** The SHA-256 of the bytes that are at hand for an event's image. */
  imageDigest(link: Link): string | undefined;
}

/** What is wrong with a parcel's chain, erasures, images and record. Seals are the caller's to check. */
export function historyFaults<Link extends ChainedEvent>(evidence: Evidence<Link>): string[] {
  const { companyId, parcel, history, isSealed, imageDigest } = evidence;
  if (history.length === 0) return ["It has no events."];
  const faults: string[] = [];
  let altered = false;

  for (const [index, link] of history.entries()) {
    const { event, details, hash } = link;
    const before = history[index - 1];
    const expected = (before?.event.seq ?? 0) + 1;
    const rightHash = eventHashOf(companyId, event, details, before?.hash ?? null);
    const blame = (fault: string): number => faults.push(`Event ${event.seq} ${fault}.`);

    altered ||= hash !== rightHash;
    if (event.packageId !== parcel.id) blame("belongs to another package");
    if (event.seq !== expected) blame(`stands where event ${expected} should`);
    else if (hash !== rightHash) blame("does not match its hash: it or its details were altered");
    else if (event.statusBefore !== (before?.event.statusAfter ?? null))
      blame("starts from a status that no event led to");
    if (before && isSealed(link) && !isSealed(before))
      blame("is sealed, but the event before it is not");

    const { imageSha256 } = keptDetails(link);
    const digest = imageSha256 && imageDigest(link);
    if (digest !== imageSha256) blame(digest ? "has an image that was altered" : "lacks its image");
  }
  // What follows takes the events at their word.
  if (altered) return faults;

  const recorded = new Set(
    history
      .flatMap(({ event }) => (event.type === "erased" && event.facts.erased) || [])
      .flatMap(({ seq, fields }) => fields.map((field) => `${seq} ${field}`)),
  );
  for (const link of history) {
    const { seq } = link.event;
    const hidden = erasedFields(link).filter((field) => !recorded.has(`${seq} ${field}`));
    if (hidden.length > 0)
      faults.push(`Event ${seq} lost ${hidden.join(", ")} without a recorded erasure.`);
  }
  const atOdds = fieldsAtOdds(parcel, history);
  if (atOdds.length > 0) faults.push(`Its record and its events differ in ${atOdds.join(", ")}.`);
  return faults;
}

export function describeRemovedEvent(seq: number, sealNumber: number): string {
  return `Event ${seq} is in seal ${sealNumber}, but was removed.`;
}
