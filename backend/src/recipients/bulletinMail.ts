import { carrierName, countOf, type RecipientMail, recipientMailSchema } from "@handtrail/domain";
import { letter } from "../messaging/letter";
import type { Mail } from "../messaging/mailer";
import type { Bulletin, NewsItem } from "./bulletin";

const COLLECT = "Please come to the mailroom.";

/** What is said of one parcel and of several, and what follows from it. */
const WORDING: Record<RecipientMail, { one: string; many: string; advice: string }> = {
  arrived: {
    one: "has arrived for you",
    many: "have arrived for you",
    advice: "There is nothing you need to do yet.",
  },
  held: { one: "is held for you", many: "are held for you", advice: COLLECT },
  reminder: { one: "is still held for you", many: "are still held for you", advice: COLLECT },
  attempted: {
    one: "could not be delivered to you",
    many: "could not be delivered to you",
    advice: "The mailroom came by and missed you.",
  },
  signed_for: {
    one: "was signed for on your behalf",
    many: "were signed for on your behalf",
    advice: "Ask the person who signed.",
  },
};

function lineOf({ parcel, siteName, bin, signedBy }: NewsItem): string {
  return [
    `${parcel.trackingNo} (${carrierName(parcel.carrier)})`,
    parcel.pieces > 1 && countOf(parcel.pieces, "piece"),
    parcel.damaged && "marked damaged",
    signedBy ? `signed by ${signedBy}` : `at ${siteName}`,
    bin && `bin ${bin}`,
  ]
    .filter(Boolean)
    .join(", ");
}

export function bulletinMail({ email, employeeName, companyName, items }: Bulletin): Mail {
  const sections = recipientMailSchema.options.flatMap((kind) => {
    const lines = items.filter((item) => item.kind === kind).map(lineOf);
    const { one, many, advice } = WORDING[kind];
    const headline =
      lines.length === 1 ? `A parcel ${one}` : `${countOf(lines.length, "parcel")} ${many}`;
    return lines.length > 0
      ? { headline, blocks: [`${headline}. ${advice}`, { items: lines }] }
      : [];
  });
  const only = sections.length === 1 ? sections[0] : undefined;
  return letter(
    email,
    companyName,
    only?.headline ?? `News of your ${countOf(items.length, "parcel")}`,
    [`Hello ${employeeName},`, ...sections.flatMap(({ blocks }) => blocks)],
  );
}
