import type { Parcel } from "@handtrail/domain";

export type MailroomPile = "toAssign" | "toDeliver" | "held" | "done";

function pileOf({ status, finishedAt }: Parcel, today: string): MailroomPile | undefined {
  if (finishedAt) return finishedAt >= today ? "done" : undefined;
  if (status === "held") return "held";
  return status === "assigned" || status === "in_transit" || status === "attempted"
    ? "toDeliver"
    : "toAssign";
}

/** Sorts the mailroom's parcels by what they wait for, the latest first. */
export function mailroomPiles(parcels: Parcel[], today: string): Record<MailroomPile, Parcel[]> {
  const piles: Record<MailroomPile, Parcel[]> = { toAssign: [], toDeliver: [], held: [], done: [] };
  for (const parcel of parcels) {
    const pile = parcel.module === "internal_ops" && pileOf(parcel, today);
    if (pile) piles[pile].push(parcel);
  }
  for (const pile of Object.values(piles)) pile.sort((a, b) => (a.statusAt < b.statusAt ? 1 : -1));
  return piles;
}
