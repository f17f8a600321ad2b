import { parsePhoneNumberFromString } from "libphonenumber-js";
import type { EventDetails, EventType } from "../packages/event";
import type { Parcel } from "../packages/parcel";
import { foldName } from "../words";
import { type ChainedEvent, keptDetails } from "./bundle";

type DetailField = keyof EventDetails;

const SIGNATURE: DetailField[] = ["signedBy", "signatureUrl", "imageSha256"];
const PHOTO: DetailField[] = ["photoUrl", "imageSha256"];

/** Chooses what to erase from each event of a parcel. It may name fields that an event lacks. */
export type Sieve = (
  parcel: Parcel,
  history: ChainedEvent[],
) => (link: ChainedEvent) => DetailField[];

/** Staff and site names stay: who handled a parcel, and where, is the record itself. */
export const allPersonalDetails: Sieve = () => () => [
  "recipientName",
  "note",
  ...SIGNATURE,
  ...PHOTO,
];

// Cut, since an index entry has a limit and a note may be one long word.
const wordsIn = (text = ""): string[] => foldName(text).match(/[\p{L}\p{M}\p{N}]{1,60}/gu) ?? [];

/** What staff typed on an event, in the form in which names are looked for. */
export function typedWordsOf(type: EventType, details: EventDetails): string | null {
  const label = type === "addressee_unknown" ? details.recipientName : undefined;
  const typed = [details.note, details.signedBy, label].filter(Boolean);
  return typed.length > 0 ? wordsIn(typed.join(" ")).join(" ") : null;
}

export interface Person {
  employeeId?: string;
  orderIds: string[];
  names: string[];
  /** Email addresses and phone numbers. */
  contacts: string[];
  /** Whether their name, on this parcel, could mean somebody else. */
  hasNamesake(parcel: Parcel): boolean;
}

/** Ignores case, accents and word order. */
export function isSameName(first: string, second: string): boolean {
  return wordsIn(first).sort().join(" ") === wordsIn(second).sort().join(" ");
}

/** Returns the formats in which staff commonly type the E.164 number `phone`. */
export function listPhoneFormats(phone: string): string[] {
  const parsed = parsePhoneNumberFromString(phone);
  if (!parsed) return [phone];
  const national = parsed.formatNational();
  return [phone, parsed.formatInternational(), national, national.replace(/\D/g, "")];
}

/** The runs of words that point to a person. A name of one word could be anybody, or anything. */
export function marksOf({ names, contacts }: Pick<Person, "names" | "contacts">): string[] {
  const fullNames = names.map((name) => wordsIn(name)).filter((words) => words.length > 1);
  const surnameFirst = fullNames.map((words) => [...words.slice(-1), ...words.slice(0, -1)]);
  const marks = [...fullNames, ...surnameFirst, ...contacts.map((contact) => wordsIn(contact))];
  return [...new Set(marks.map((words) => words.join(" ")))];
}

/**
 * One person's details. Photos and damage notes are about the goods, so they belong to whoever the
 * parcel was last meant for. Names, signatures and other notes belong to the recipient of the time.
 */
export function detailsOfPerson(person: Person): Sieve {
  const { employeeId, orderIds, contacts } = person;
  return (parcel, history) => {
    const lastRecipient = history
      .flatMap(({ event }) => (event.applied && event.recipientEmployeeId) || [])
      .pop();
    // An open parcel from a desk pickup has no recipient yet, and its photos are still needed.
    const ownerId = parcel.finishedAt ? lastRecipient : parcel.recipientEmployeeId;
    const owns = parcel.orderId
      ? orderIds.includes(parcel.orderId)
      : !!employeeId && ownerId === employeeId;
    const involved = history.some(({ event }) => event.recipientEmployeeId === employeeId);
    const names = person.hasNamesake(parcel) ? [] : person.names;
    const marks = marksOf({ names, contacts });
    const mentions = (text?: string): boolean =>
      marks.some((mark) => ` ${wordsIn(text).join(" ")} `.includes(` ${mark} `));
    const nameParts = wordsIn(names.join(" ")).filter((part) => involved && part.length > 2);

    return (link) => {
      const { type, recipientEmployeeId } = link.event;
      const { note, signedBy, recipientName } = keptDetails(link);
      const addressed = recipientEmployeeId ? recipientEmployeeId === employeeId : owns;
      const aboutGoods = type === "photo" || type === "damaged";
      // On a parcel that was once theirs, a first name is enough, unless its recipient shares it.
      const hinted = nameParts.some(
        (part) =>
          wordsIn(note).includes(part) && (addressed || !wordsIn(recipientName).includes(part)),
      );
      const fields: DetailField[] = [];
      if (addressed || (type === "addressee_unknown" && mentions(recipientName)))
        fields.push("recipientName");
      if ((aboutGoods ? owns : addressed) || hinted || mentions(note)) fields.push("note");
      if (signedBy && (addressed || mentions(signedBy))) fields.push(...SIGNATURE);
      if (type === "photo" && owns) fields.push(...PHOTO);
      return fields;
    };
  };
}
