import { type ChainedEvent, keptDetails, type Parcel, type Sieve } from "@handtrail/domain";
import type { StoredImage } from "../../media/imageSql";
import { detailDigests } from "../chain";
import { type Dossier, imageIdOf } from "../dossier";

/** An event as it stands once some fields are down to their digests. */
export interface Cut {
  link: ChainedEvent;
  fields: string[];
}

interface Redaction {
  /** The record, less what it repeated of the erased details. */
  parcel: Parcel;
  cuts: Cut[];
  /** Those that go. */
  images: StoredImage[];
}

function cutFrom(link: ChainedEvent, wanted: string[]): Cut {
  const fields = Object.keys(keptDetails(link)).filter((field) => wanted.includes(field));
  const details = { ...link.details };
  for (const [field, digest] of Object.entries(detailDigests(link.details)))
    if (fields.includes(field)) details[field] = { digest };
  return { link: { ...link, details }, fields };
}

export function redact({ parcel, history, images }: Dossier, sieve: Sieve): Redaction {
  const choose = sieve(parcel, history);
  const cuts = history.map((link) => cutFrom(link, choose(link)));
  const after = cuts.map(({ link }) => link);
  const label = after.findLast(({ event }) => event.applied && event.type === "addressee_unknown");
  const usedBefore = new Set(history.map(imageIdOf));
  const usedAfter = new Set(after.map(imageIdOf));
  return {
    parcel: {
      ...parcel,
      addressee: label && keptDetails(label).recipientName ? parcel.addressee : null,
      photoCount: after.filter((link) => keptDetails(link).photoUrl).length,
    },
    cuts: cuts.filter(({ fields }) => fields.length > 0),
    // A signature that no event names may be about to be used, unless the parcel is finished.
    images: images.filter(
      ({ id }) => !usedAfter.has(id) && (usedBefore.has(id) || parcel.finishedAt),
    ),
  };
}
