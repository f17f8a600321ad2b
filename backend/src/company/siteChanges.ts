import { countOf, openWorkInWords, refuse, type Site, type SiteInput } from "@handtrail/domain";
import type { Caller } from "../auth/caller";
import type { Context } from "../context";
import { soleAdminChange } from "./adminLog";
import { openWorkAt } from "./openWork";
import { getSite, insertSite, listSites, saveSite } from "./sites";

/** Adding again under the same id gives the first site back. */
export function addSite(
  context: Context,
  caller: Caller,
  id: string,
  input: SiteInput,
): Promise<Site> {
  const companyId = caller.company.id;
  return soleAdminChange(context, caller, async (tx, log) => {
    const isNew = (await listSites(tx, companyId)).every((site) => site.id !== id);
    if (isNew) await log("Added site", await insertSite(tx, companyId, input, id));
    return getSite(tx, companyId, id);
  });
}

export function changeSite(
  context: Context,
  caller: Caller,
  id: string,
  change: Partial<SiteInput>,
): Promise<Site> {
  return soleAdminChange(context, caller, async (tx, log) => {
    const site = await saveSite(tx, { ...(await getSite(tx, caller.company.id, id)), ...change });
    await log("Changed site", site);
    return site;
  });
}

/** Archives a site with its locations: history names it, and so may work that is still on a phone. */
export function deleteSite(context: Context, caller: Caller, id: string): Promise<Site> {
  const key = [caller.company.id, id];
  return soleAdminChange(context, caller, async (tx, log) => {
    const site = await getSite(tx, caller.company.id, id);
    const work = await openWorkAt(tx, site);
    const left = [
      ...(work.users > 0 ? [countOf(work.users, "user")] : []),
      ...openWorkInWords(work),
    ];
    if (left.length > 0)
      refuse("site_in_use", `${site.name} cannot be deleted while it has ${left.join(", ")}.`);
    await tx.rows("UPDATE sites SET archived = true WHERE company_id = $1 AND id = $2", key);
    await tx.rows(
      "UPDATE locations SET archived = true WHERE company_id = $1 AND site_id = $2 AND NOT archived",
      key,
    );
    await log("Deleted site", site);
    return site;
  });
}
