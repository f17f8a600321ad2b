import { readFile } from "node:fs/promises";
import { resolve } from "node:path";
import { parseArgs } from "node:util";
import { countOf, interventionWords, standingName } from "@handtrail/domain";
import { runCommand } from "./command";
import { bundleFaults } from "./custody/bundleCheck";
import { readBundle } from "./custody/bundleFile";
import { readPublicKey, say } from "./custody/terminal";
import { faultCode } from "./db/faults";
import { SetupError } from "./settings";

const USAGE = "Usage: npm run verify-custody -- FILE --key PUBLIC_KEY";

runCommand(async () => {
  const { values, positionals } = parseArgs({
    options: { key: { type: "string" } },
    allowPositionals: true,
  });
  const [file, ...others] = positionals;
  if (!file || others.length > 0 || !values.key) throw new SetupError(USAGE);
  const publicKey = readPublicKey(values.key);
  // npm runs a script in the project's root, wherever it was called from.
  const bytes = await readFile(resolve(process.env.INIT_CWD ?? "", file)).catch(
    (error: unknown) => {
      throw new SetupError(`Cannot read ${file} (${faultCode(error)}).`);
    },
  );

  const bundle = readBundle(bytes);
  const faults = bundleFaults(bundle, publicKey);
  for (const fault of faults) say(`FAULT ${fault}`);
  if (faults.length > 0) throw new SetupError("This bundle does not verify.");

  const { company, package: parcel, events, images, seals, issuedAt } = bundle;
  const unsealed = events.filter(({ proof }) => !proof).length;
  const imageCount = countOf(Object.keys(images).length, "image");
  say(
    `Verified: ${parcel.trackingNo} of ${company.name}, marked "${standingName(parcel)}" as of ${issuedAt}.`,
  );
  say(`${countOf(events.length, "event")} (${events.length - unsealed} sealed), ${imageCount}.`);
  if (unsealed > 0)
    say(`Not sealed yet, and covered by the bundle's signature alone: the last ${unsealed}.`);
  for (const { event } of events)
    if (event.type === "erased") say(`${event.recordedAt}: Personal details were erased.`);
  for (const it of seals.at(-1)?.interventions ?? []) say(`${it.at}: ${interventionWords(it)}`);
});
