import { formerKeysOf, type Intervention, refuse, type Seal } from "@handtrail/domain";
import { writeAdminLog } from "../company/adminLog";
import type { Sql } from "../db/database";
import type { Keyring } from "../secrets";
import { digestOf } from "./digest";
import { BrokenCustody, caughtBreak, type Notary } from "./notary";
import { readOutsideCopy, writeOutsideCopy } from "./outsideCopy";
import { addSeal, sealCompany, type SealTally, vouchedBy, whileSealing } from "./sealer";
import { latestSeal, requireTrusted, sealsFrom } from "./sealLine";
import { publicKeyOf, signatureHolds } from "./signing";

const LOG_LINES: Record<Intervention["type"], string> = {
  key_changed: "Changed the key that signs custody seals",
  resumed: "Resumed custody sealing after a restore",
};

/** Puts an intervention in the admin log, and in a seal of its own, from which later seals copy it. */
async function recordIntervention(
  notary: Notary,
  tx: Sql,
  companyId: string,
  latest: Seal | undefined,
  intervention: Intervention,
  earlier = latest?.interventions ?? [],
): Promise<Seal> {
  const summary = LOG_LINES[intervention.type];
  await writeAdminLog(tx, { companyId, userId: null, at: notary.clock(), summary });
  return addSeal(notary, tx, companyId, latest, { interventions: [...earlier, intervention] });
}

/**
 * Has the present key take over a company's seals. `former` is the old secret's keyring or, where
 * that is lost, its public key as the operator knows it. The database's word is not taken for it.
 */
export async function changeKey(
  notary: Notary,
  companyId: string,
  former: Keyring | string,
): Promise<SealTally> {
  const secretLost = typeof former === "string";
  const formerKey = secretLost ? former : publicKeyOf(former);
  const presentKey = publicKeyOf(notary.keys);
  if (formerKey === presentKey) refuse("same_key", "SECRET_KEY is still the old one. Set the new.");
  await whileSealing(notary, companyId, async (tx) => {
    const outside = await readOutsideCopy(notary, companyId);
    const trustedKeys = [formerKey, presentKey];
    if (outside && !trustedKeys.includes(outside.publicKey)) {
      throw new BrokenCustody(
        `Seal ${outside.number} was not signed with the given former key. Check FORMER_SECRET_KEY or --former-key.`,
      );
    }
    const latest = await latestSeal(tx, companyId, outside, trustedKeys);
    const at = notary.clock().toISOString();
    const change = { type: "key_changed", at, formerKey, secretLost } as const;
    await recordIntervention(notary, tx, companyId, latest, change);
  });
  return sealCompany(notary, companyId, secretLost ? () => true : vouchedBy(notary.keys, former));
}

/**
 * Goes on from the seals that the database has, though the outside copy is later or lost. Those
 * seals must be whole and ours. Gives the seal that records this, or nothing if all was well.
 */
export async function resumeSealing(
  notary: Notary,
  companyId: string,
  reason: string,
  formerKey?: string,
): Promise<Seal | undefined> {
  const presentKey = publicKeyOf(notary.keys);
  const given = formerKey ? [presentKey, formerKey] : [presentKey];
  const seal = await whileSealing(notary, companyId, async (tx) => {
    const outside = await readOutsideCopy(notary, companyId);
    const standing = await latestSeal(tx, companyId, outside, given).catch(caughtBreak);
    if (!(standing instanceof BrokenCustody)) return undefined;
    if (outside && !signatureHolds(outside))
      throw new BrokenCustody("The outside copy of the latest seal was altered.");
    requireTrusted(outside, given);

    let latest: Seal | undefined;
    for await (const kept of sealsFrom(tx, companyId, 1)) latest = kept;
    requireTrusted(latest, [...given, ...formerKeysOf(outside)]);

    const at = notary.clock().toISOString();
    const known = outside ?? latest;
    const earlier = [...(known?.interventions ?? [])];
    if (formerKey && !formerKeysOf(known).includes(formerKey))
      earlier.push({ type: "key_changed", at, formerKey, secretLost: false });
    const abandoned = outside
      ? { number: outside.number, hash: digestOf(outside), sealedAt: outside.sealedAt }
      : null;
    const fromSeal = latest?.number ?? 0;
    const resumed = { type: "resumed", at, reason, fromSeal, abandoned } as const;
    return recordIntervention(notary, tx, companyId, latest, resumed, earlier);
  });
  if (seal) await whileSealing(notary, companyId, () => writeOutsideCopy(notary, seal));
  return seal;
}
