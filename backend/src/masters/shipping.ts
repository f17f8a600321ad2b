import { found, type Master, type NextLeg, refuseField, ssccFor } from "@handtrail/domain";
import type { Caller } from "../auth/caller";
import { getSite } from "../company/sites";
import type { Context } from "../context";
import type { Sql } from "../db/database";
import { findUnprintableCharacter } from "../pdf/document";
import { perform, writing } from "../sync/writePath";
import { keepConsignor } from "./consignors";
import { masterById } from "./masterSql";

const NEXT_SERIAL = `
  INSERT INTO sscc_serials (company_id, last_serial) VALUES ($1, 1)
  ON CONFLICT (company_id) DO UPDATE SET last_serial = sscc_serials.last_serial + 1
  RETURNING last_serial AS serial`;

async function allocateSscc(tx: Sql, { company }: Caller): Promise<string | undefined> {
  if (!company.gs1Prefix) return undefined;
  for (;;) {
    const [next] = await tx.rows<{ serial: number }>(NEXT_SERIAL, [company.id]);
    const sscc = ssccFor(company.gs1Prefix, found(next, "serial number").serial);
    // An earlier, longer prefix may have given out the same digits.
    const holders = await tx.rows("SELECT FROM masters WHERE company_id = $1 AND sscc = $2", [
      company.id,
      sscc,
    ]);
    if (holders.length === 0) return sscc;
  }
}

/** Shipping is irreversible, so a deleted site or an unprintable address is rejected first. */
async function validateDestination(tx: Sql, companyId: string, leg: NextLeg): Promise<void> {
  if (leg.destinationSiteId) {
    await getSite(tx, companyId, leg.destinationSiteId);
    return;
  }
  const unprintable = findUnprintableCharacter(leg.destination ?? "");
  if (unprintable) {
    refuseField(
      "destination",
      `The label cannot print "${unprintable}". Write the address in Latin, Greek or Cyrillic letters.`,
    );
  }
}

/** Ships a closed master and fixes what its label says. One that has shipped is left as it is. */
export function shipMaster(
  context: Pick<Context, "db" | "clock" | "keys">,
  caller: Caller,
  masterId: string,
  leg: NextLeg,
  actionId?: string,
): Promise<Master> {
  return writing(context.db, async (tx) => {
    const { status } = await masterById(tx, caller.company.id, masterId, "FOR NO KEY UPDATE");
    if (status === "closed") await validateDestination(tx, caller.company.id, leg);
    const sscc = status === "closed" ? await allocateSscc(tx, caller) : undefined;
    const { masters } = await perform(context, tx, caller, {
      id: actionId,
      type: "master.shipped",
      recordId: masterId,
      payload: { ...leg, sscc },
    });
    if (status === "closed") await keepConsignor(tx, caller, masterId);
    return found(masters[0], "master shipment");
  });
}
