import { type Master, masterStage, type Parcel } from "@handtrail/domain";
import type { WorkView } from "./workView";

type MasterPile = "open" | "closed" | "shipped" | "inbound" | "arrived";
export type DockPiles = { cartons: Parcel[] } & Record<MasterPile, Master[]>;

function pileOf(master: Master, siteId: string): MasterPile | undefined {
  if (master.siteId !== siteId) return master.arrivedAt ? "arrived" : "inbound";
  return masterStage(master) === "discarded" ? undefined : master.status;
}

/** Whether the parcel is an open crossdock carton that is on no master. */
export function isLooseCarton({ module, masterId, finishedAt }: Parcel): boolean {
  return module === "crossdock" && !masterId && !finishedAt;
}

/** Sorts the dock's loose cartons and masters by what they wait for, the latest first. */
export function dockPiles(view: WorkView): DockPiles {
  const cartons = view.parcels().filter(isLooseCarton);
  const piles: DockPiles = {
    cartons: latestFirst(cartons),
    open: [],
    closed: [],
    shipped: [],
    inbound: [],
    arrived: [],
  };
  for (const master of view.masters().sort((a, b) => (a.updatedAt < b.updatedAt ? 1 : -1))) {
    const pile = pileOf(master, view.profile.user.siteId);
    if (pile) piles[pile].push(master);
  }
  return piles;
}

export function latestFirst(cartons: Parcel[]): Parcel[] {
  return cartons.sort((a, b) => (a.statusAt < b.statusAt ? 1 : -1));
}

export interface PastLeg {
  nextCarrier: string;
  destination: string;
}

/** The outside addresses that this dock shipped to last, to save typing in gloves. */
export function recentLegs(view: WorkView, most: number): PastLeg[] {
  const legs = new Map<string, PastLeg>();
  for (const { nextCarrier, destination, destinationSiteId } of dockPiles(view).shipped) {
    if (nextCarrier && destination && !destinationSiteId && !legs.has(destination))
      legs.set(destination, { nextCarrier, destination });
  }
  return [...legs.values()].slice(0, most);
}
