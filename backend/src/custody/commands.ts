import { countOf, interventionWords, lineField, parseInput, SECOND } from "@handtrail/domain";
import { z } from "zod";
import type { Database } from "../db/database";
import { diskStore } from "../media/mediaStore";
import { Keyring } from "../secrets";
import { environment, readSettings, settingsSchema, SetupError } from "../settings";
import { auditDatabase, type AuditTally } from "./audit";
import { changeKey, resumeSealing } from "./interventions";
import { BrokenCustody, caughtBreak, everyCompany, type Notary } from "./notary";
import { companiesLostFrom, setOutsideCopyAside } from "./outsideCopy";
import { sealCompany, type SealTally } from "./sealer";
import { publicKeyOf } from "./signing";
import { readPublicKey, say } from "./terminal";

const PROGRESS_PAUSE = 2 * SECOND;

type Options = Record<string, string | undefined>;

function notaryOn(db: Database): Notary {
  const settings = readSettings(
    settingsSchema.pick({ SECRET_KEY: true, MEDIA_DIR: true, SEAL_DIR: true }),
  );
  const keys = new Keyring(settings.SECRET_KEY);
  return { db, settings, keys, media: diskStore(settings.MEDIA_DIR), clock: () => new Date() };
}

/** Tells how the work went for each company. One whose record is broken stops no other. */
async function forEachCompany(
  db: Database,
  work: (companyId: string) => Promise<string>,
): Promise<void> {
  let failures = 0;
  for (const { id, name } of await everyCompany(db)) {
    const result = await work(id).catch(caughtBreak);
    if (result instanceof BrokenCustody) failures++;
    say(
      result instanceof BrokenCustody ? `FAULT ${name}: ${result.message}` : `${name}: ${result}`,
    );
  }
  if (failures > 0)
    throw new SetupError(`Failed for ${countOf(failures, "company", "companies")}.`);
}

function sealedWords({ sealed, doubted }: SealTally): string {
  const words = `Sealed ${countOf(sealed, "event")}.`;
  if (doubted === 0) return words;
  throw new BrokenCustody(`${words} Left out ${doubted} that this server did not write.`);
}

function checkedWords({ seals, packages, events, images }: AuditTally): string {
  const counts = { seal: seals, package: packages, event: events, image: images };
  const parts = Object.entries(counts).map(([what, count]) => countOf(count, what));
  return `Checked ${parts.join(", ")}`;
}

export async function verifyCommand(db: Database): Promise<void> {
  let shownAt = 0;
  const tally = await auditDatabase(notaryOn(db), {
    fault: (words) => say(`FAULT ${words}`),
    latestSeal({ name }, { number, sealedAt, interventions }) {
      say(`${name}: The latest seal is number ${number}, of ${sealedAt}.`);
      for (const it of interventions) say(`${name}: ${it.at}: ${interventionWords(it)}`);
    },
    progress(soFar) {
      if (Date.now() - shownAt < PROGRESS_PAUSE) return;
      shownAt = Date.now();
      say(`${checkedWords(soFar)} so far.`);
    },
  });
  say(`${checkedWords(tally)}. Not sealed yet: ${countOf(tally.unsealed, "event")}.`);
  if (tally.faults > 0) throw new SetupError(`Found ${countOf(tally.faults, "fault")}.`);
  say("Verified: nothing is wrong.");
}

export function sealCommand(db: Database): Promise<void> {
  const notary = notaryOn(db);
  return forEachCompany(db, (id) => sealCompany(notary, id).then(sealedWords));
}

export async function resumeCommand(db: Database, options: Options): Promise<void> {
  const notary = notaryOn(db);
  if (!options.reason)
    throw new SetupError('--reason is required. Example: --reason "Restored after a disk failure"');
  const { reason } = parseInput(z.object({ reason: lineField(200).min(1, "Say why.") }), options);
  const formerKey = options["former-key"] && readPublicKey(options["former-key"]);
  for (const id of await companiesLostFrom(notary, await everyCompany(db))) {
    await setOutsideCopyAside(notary, id);
    say(`Company ${id} is not in this database. Its last seal is kept as ${id}.json.abandoned.`);
  }
  await forEachCompany(db, async (id) => {
    const recorded = (await resumeSealing(notary, id, reason, formerKey))?.interventions.at(-1);
    return recorded ? interventionWords(recorded) : "No seal is missing, so nothing was changed.";
  });
}

export async function changeKeyCommand(db: Database, options: Options): Promise<void> {
  const notary = notaryOn(db);
  const secret = environment().FORMER_SECRET_KEY;
  const typedKey = options["former-key"];
  const former = secret ? new Keyring(secret) : typedKey && readPublicKey(typedKey);
  if (!former) {
    throw new SetupError(
      "Set SECRET_KEY to the new secret and FORMER_SECRET_KEY to the old. If the old one is lost, give its public key with --former-key.",
    );
  }
  await forEachCompany(db, (id) => changeKey(notary, id, former).then(sealedWords));
  say(`The public key is now ${publicKeyOf(notary.keys)}.`);
}
