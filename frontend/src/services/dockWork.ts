import {
  type ManifestLine,
  type Master,
  type MasterDetail,
  masterOnLabel,
  nextLegSchema,
  parseInput,
  readMasterLabel,
  refuse,
} from "@handtrail/domain";
import { masterCalls } from "../api/masters";
import type { Shift } from "./shift";
import type { WorkView } from "./workView";

/** No reference or SSCC is longer. A carrier's 2D code, with its names, never goes into an address. */
const LONGEST_LABEL = 30;

/** The master that a label names. The phone holds only its own site's, so it asks the server too. */
export async function lookUpMaster(shift: Shift, raw: string): Promise<Master | undefined> {
  const held = masterOnLabel(shift.view.get().ledger, raw);
  const label = readMasterLabel(raw).reference;
  if (held || !label || label.length > LONGEST_LABEL) return held;
  const { items } = await shift.online("Finding this master", (backend) =>
    backend.call(masterCalls.search({ label })),
  );
  return items[0];
}

export async function shipNext(shift: Shift, masterId: string, values: unknown): Promise<Master> {
  const leg = parseInput(nextLegSchema, values);
  const call = masterCalls.label(masterId, leg);
  const master = await shift.online("Making a label", (backend) => backend.call(call));
  await shift.workingSet.absorb({ masters: [master] });
  // Brings its cartons, which have shipped with it.
  void shift.courier.syncNow();
  const samePlace = leg.destinationSiteId
    ? master.destinationSiteId === leg.destinationSiteId
    : master.destination === leg.destination;
  if (!samePlace || master.nextCarrier !== leg.nextCarrier)
    refuse(
      "master_shipped",
      `Master ${master.reference} has already shipped, with another carrier or destination. Go back to see it.`,
    );
  return master;
}

/** What still needs a person comes first. */
const URGENCY: ManifestLine["fate"][] = [
  "short",
  "in_transit",
  "extra",
  "elsewhere",
  "loaded",
  "arrived",
];

/**
 * A master's cartons, with the scans since they were fetched laid over them, so that unloading
 * need not fetch the whole manifest again after each one.
 */
export function manifestNow(detail: MasterDetail, view: WorkView): ManifestLine[] {
  const children = detail.children.map((line): ManifestLine => {
    const held = view.parcel(line.id);
    const awaited = line.fate === "in_transit" || line.fate === "short";
    const came = held && held.version > line.version && held.siteId !== detail.siteId;
    return awaited && came ? { ...line, fate: "arrived" } : line;
  });
  return [...children, ...detail.extras].sort(
    (a, b) => URGENCY.indexOf(a.fate) - URGENCY.indexOf(b.fate),
  );
}
