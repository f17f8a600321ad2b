import { auditDatabase } from "../../backend/src/custody/audit";
import { sealCompany } from "../../backend/src/custody/sealer";

/** Seals the company's remaining events, then runs the check behind `npm run admin -- verify`. */
export async function verifyCustody(context, companyId) {
  await sealCompany(context, companyId);
  const failures = [];
  const tally = await auditDatabase(context, { fault: (message) => failures.push(message) });
  if (tally.unsealed > 0) failures.push(`${tally.unsealed} events are still unsealed`);
  return { failures, counts: { seals: tally.seals, "verified events": tally.events } };
}
