import { hash } from "node:crypto";
import {
  believedTime,
  carrierName,
  countOf,
  DAMAGE_NAMES,
  erasedFields,
  eventOf,
  eventParticulars,
  eventTitle,
  interventionWords,
  keptDetails,
  MINUTE,
  palette,
  type ParcelEvent,
  standingName,
  tones,
} from "@handtrail/domain";
import type { Caller } from "../auth/caller";
import { drawQr } from "../pdf/barcodes";
import { findUnprintableCharacter, makePdf, numberPages, paperIn } from "../pdf/document";
import { printedTime } from "../pdf/text";
import { imageIdOf } from "./dossier";
import type { Proof } from "./proof";
import { aside, type Line, type Picture, ReportSheet } from "./reportSheet";

const MOST_FAULTS_SHOWN = 8;
const PICTURE_HEIGHTS = { Signatures: 100, Photos: 188 };

type Clock = (at: string) => string;

const warning = (text: string): Line => ({ ...aside(text), color: tones.warning.text });

function shown(link: Proof["events"][number]): ParcelEvent {
  const entry = { skeleton: link.event, details: keptDetails(link) };
  return eventOf(entry, erasedFields(link).length > 0);
}

function facts(sheet: ReportSheet, rows: Record<string, string | undefined>): void {
  for (const [label, text] of Object.entries(rows)) {
    if (!text) continue;
    sheet.row([
      { indent: 0, lines: [{ text: label, color: palette.secondary }] },
      { indent: 90, lines: [{ text }] },
    ]);
  }
}

function verdict(sheet: ReportSheet, { faults, events, seals }: Proof, time: Clock): void {
  const unsealed = events.filter(({ proof }) => !proof).length;
  if (faults.length > 0) {
    const title = "This record fails its check. Do not rely on it.";
    sheet.banner("bad", title, faults.slice(0, MOST_FAULTS_SHOWN));
  } else if (unsealed > 0) {
    sheet.banner(
      "info",
      `Sealed so far: ${events.length - unsealed} of ${countOf(events.length, "event")}.`,
      ["New events are sealed within minutes. Make this report again then."],
    );
  } else {
    sheet.banner(
      "good",
      "Every event is sealed, and matched its seal when this report was made.",
      [],
    );
  }
  // What was done before the parcel came cannot have touched it.
  const since = events[0]?.event.recordedAt ?? "";
  for (const it of seals.at(-1)?.interventions.filter(({ at }) => at >= since) ?? [])
    sheet.banner("warning", time(it.at), [interventionWords(it)]);
}

function summary(sheet: ReportSheet, { package: parcel, events }: Proof, time: Clock): void {
  const applied = events.map(shown).filter((event) => event.applied);
  const addressed = applied.findLast(
    (it) => it.recipientName && it.recipientEmployeeId === parcel.recipientEmployeeId,
  );
  sheet.heading("Package");
  facts(sheet, {
    Status: `${standingName(parcel)}, ${time(parcel.finishedAt ?? parcel.statusAt)}`,
    Received: time(parcel.createdAt),
    Carrier: carrierName(parcel.carrier),
    Contents: countOf(parcel.pieces, "piece") + (parcel.weightKg ? `, ${parcel.weightKg} kg` : ""),
    [parcel.status === "desk_pickup" ? "From" : "For"]: addressed?.recipientName,
    Order: applied.findLast((it) => it.facts.orderNo)?.facts.orderNo,
    Master: applied.findLast((it) => it.type === "shipped")?.facts.masterReference,
    Damage: parcel.damaged ? DAMAGE_NAMES[parcel.damageType ?? "other"] : "None recorded",
  });
}

function history(sheet: ReportSheet, { events }: Proof, time: Clock): void {
  sheet.heading("History");
  for (const link of events) {
    const event = shown(link);
    const { applied, note, clockSuspect, recordedAt, handedInByName } = event;
    const sentLate = Date.parse(recordedAt) - Date.parse(believedTime(event)) >= MINUTE;
    const particulars = eventParticulars(event).join(" · ");
    const when = [
      { text: time(believedTime(event)) },
      sentLate && aside(`Reached the server ${time(recordedAt)}`),
      clockSuspect && warning(`The phone's clock was wrong: it said ${time(event.at)}`),
      link.proof ? aside(`Seal ${link.proof.seal}`) : warning("Not sealed"),
    ];
    const who = [
      { text: event.userName ?? "Automatic" },
      event.siteName && aside(event.siteName),
      handedInByName && aside(`Handed in by ${handedInByName}`),
    ];
    const what = [
      { text: eventTitle(event), font: "bold" } as const,
      !applied && {
        ...aside("Not applied: someone else changed it first."),
        color: tones.bad.text,
      },
      particulars && { text: particulars },
      note && { text: `“${note}”` },
      findUnprintableCharacter(Object.values(keptDetails(link)).join(" ")) &&
        warning("Some characters do not print correctly. The signed bundle has the exact text."),
      event.erased && aside("Personal details were erased."),
    ];
    const cells = [
      { indent: 0, lines: [{ text: String(event.seq), color: palette.secondary }] },
      { indent: 34, lines: when },
      { indent: 150, lines: who },
      { indent: 265, lines: what },
    ];
    sheet.row(cells, { ruled: true });
  }
}

function gallery(sheet: ReportSheet, { events, files }: Proof, time: Clock): void {
  const pictures: Record<keyof typeof PICTURE_HEIGHTS, Picture[]> = { Signatures: [], Photos: [] };
  for (const link of events) {
    const event = shown(link);
    const bytes = files.get(imageIdOf(link));
    // An altered image is no evidence, and the verdict has named it.
    if (!bytes || hash("sha256", bytes) !== event.imageSha256) continue;
    const by = event.photoUrl ? `Taken by ${event.userName}` : `Signed by ${event.signedBy}`;
    const standing = event.applied ? "" : " (not applied)";
    const caption = `Event ${event.seq}${standing} · ${by} · ${time(believedTime(event))}`;
    pictures[event.photoUrl ? "Photos" : "Signatures"].push({ bytes, caption });
  }
  for (const kind of ["Signatures", "Photos"] as const) {
    if (pictures[kind].length === 0) continue;
    sheet.heading(kind, PICTURE_HEIGHTS[kind] + 62);
    sheet.pictures(pictures[kind], PICTURE_HEIGHTS[kind]);
  }
}

function howToCheck(sheet: ReportSheet, proof: Proof, time: Clock, publicUrl: string): void {
  const used = new Set(proof.events.map((link) => link.proof?.seal));
  const seals = proof.seals.filter(({ number }) => used.has(number));
  const advice = `This report is a readable copy, and proves nothing by itself. Ask ${proof.company.name} for this package's signed bundle. Anyone can check that file, without access to their systems, with Handtrail's verifier and the public key.`;
  sheet.heading("How to check this record", 130);
  sheet.row([{ indent: 0, lines: [{ text: advice }] }]);
  facts(sheet, {
    Command: "npm run verify-custody -- FILE --key PUBLIC_KEY",
    "Public key": proof.publicKey,
    "Published at": `${publicUrl}/api/custody/key`,
    "Last event's hash": proof.events.at(-1)?.hash,
    Seals: seals.map(({ number, sealedAt }) => `${number} (${time(sealedAt)})`).join(", "),
  });
}

/** Who held a parcel, when and where, with its pictures: for a dispute or a damage claim. */
export function custodyReport(proof: Proof, caller: Caller, publicUrl: string): Promise<Buffer> {
  const { trackingNo } = proof.package;
  const { name, timezone } = caller.company;
  const time: Clock = (at) => printedTime(at, timezone);
  const title = `Custody report ${trackingNo}`;
  const size = paperIn(caller.site.country);
  return makePdf({ title, size, margin: 48, date: new Date(proof.issuedAt) }, (pdf) => {
    const sheet = new ReportSheet(pdf);
    const code = 72;
    const corner = { x: sheet.left + sheet.width - code + 8, y: pdf.y - 8 };
    drawQr(pdf, trackingNo, { ...corner, width: code, height: code });
    const head: Line[] = [
      { text: "CUSTODY REPORT", font: "bold", color: palette.teal },
      { text: trackingNo, font: "bold", size: trackingNo.length > 26 ? 13 : 20 },
      { text: name, size: 11 },
      aside(`Made by ${caller.user.name} on ${time(proof.issuedAt)}. Times are in ${timezone}.`),
    ];
    sheet.row([
      { indent: 0, lines: head },
      { indent: sheet.width - code + 8, lines: [] },
    ]);
    for (const part of [verdict, summary, history, gallery]) part(sheet, proof, time);
    howToCheck(sheet, proof, time, publicUrl);
    numberPages(pdf, title);
  });
}
