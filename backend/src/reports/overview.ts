import {
  found,
  type Overview,
  type OverviewQuery,
  type Parcel,
  requireModule,
  workModules,
} from "@handtrail/domain";
import type { Caller } from "../auth/caller";
import { getSite } from "../company/sites";
import type { Context } from "../context";
import { parcelLines } from "./names";
import { OLDEST_OPEN, OVERVIEW_FIGURES } from "./overviewSql";

export function overviewOf(
  { db, clock }: Context,
  caller: Caller,
  { siteId, module, days }: OverviewQuery,
): Promise<Overview> {
  const { id: companyId, timezone } = caller.company;
  if (module) requireModule(caller, module);
  const scope = [companyId, module ? [module] : workModules(caller), siteId];
  return db.transaction(async (tx) => {
    if (siteId) await getSite(tx, companyId, siteId);
    // Compiling so long a statement takes longer than running it.
    await tx.rows("SET LOCAL jit = off");
    const [[figures], oldest] = await Promise.all([
      tx.rows<Omit<Overview, "oldest">>(OVERVIEW_FIGURES, [...scope, clock(), timezone, days]),
      tx.rows<Parcel>(OLDEST_OPEN, scope),
    ]);
    return { ...found(figures, "overview"), oldest: await parcelLines(tx, companyId, oldest) };
  });
}
