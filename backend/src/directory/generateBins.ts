import { randomUUID } from "node:crypto";
import {
  binName,
  type BinPlace,
  type BinRange,
  binsInRange,
  countOf,
  type GeneratedBins,
  newLocation,
} from "@handtrail/domain";
import type { Caller } from "../auth/caller";
import { adminChange } from "../company/adminLog";
import { getSite } from "../company/sites";
import type { Context } from "../context";
import { locationsAt, saveLocations } from "./locationSql";

const keyOf = (place: BinPlace): string => binName(place).toLowerCase();

/** Bins that the site already has stay as they are, so a range can be widened or sent again. */
export function generateBins(
  context: Context,
  caller: Caller,
  range: BinRange,
): Promise<GeneratedBins> {
  const companyId = caller.company.id;
  const places = binsInRange(range);
  return adminChange(context, caller, async (tx, log) => {
    const site = await getSite(tx, companyId, range.siteId ?? caller.site.id);
    await tx.rows("SELECT pg_advisory_xact_lock(hashtext('bins'), hashtext($1))", [site.id]);
    const taken = new Set((await locationsAt(tx, companyId, site.id)).map(keyOf));
    const added = places
      .filter((place) => !taken.has(keyOf(place)))
      .map((place) => newLocation(site.id, randomUUID(), { ...range, ...place }));
    await saveLocations(tx, companyId, added);
    if (added.length > 0) await log(`Generated ${countOf(added.length, "location")}`, site);
    return { added: added.length, existing: places.length - added.length };
  });
}
