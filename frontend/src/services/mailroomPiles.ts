import { daysOverlong, ON_ITS_WAY, type Parcel } from "@handtrail/domain";

export type MailroomPile = "toAssign" | "toDeliver" | "held" | "done" | "unknown" | "old";

function pileOf(parcel: Parcel, today: string): MailroomPile | undefined {
  const { status, finishedAt, closedReason, addressee } = parcel;
  if (finishedAt) return finishedAt >= today && closedReason !== "mis_scan" ? "done" : undefined;
  if (status === "held") return "held";
  if (ON_ITS_WAY.includes(status)) return "toDeliver";
  return addressee ? "unknown" : "toAssign";
}

/** Sorts the mailroom's parcels by what they wait for, the latest first. Old ones are also in "old", the oldest first. */
export function mailroomPiles(
  parcels: Parcel[],
  today: string,
  now: number,
): Record<MailroomPile, Parcel[]> {
  const piles: Record<MailroomPile, Parcel[]> = {
    toAssign: [],
    toDeliver: [],
    held: [],
    done: [],
    unknown: [],
    old: [],
  };
  for (const parcel of parcels) {
    const pile = parcel.module === "internal_ops" && pileOf(parcel, today);
    if (pile) piles[pile].push(parcel);
  }
  for (const pile of Object.values(piles)) pile.sort((a, b) => (a.statusAt < b.statusAt ? 1 : -1));
  piles.old = parcels
    .filter((parcel) => daysOverlong(parcel, now))
    .sort((a, b) => (a.createdAt < b.createdAt ? -1 : 1));
  return piles;
}

/** The other parcels here that the same people could sign for. */
export function othersFor(chosen: Parcel[], parcels: Parcel[]): Parcel[] {
  const ids = new Set(chosen.map(({ id }) => id));
  const people = new Set(chosen.map(({ recipientEmployeeId }) => recipientEmployeeId));
  return parcels.filter(
    ({ id, recipientEmployeeId, status, finishedAt }) =>
      people.has(recipientEmployeeId) && !ids.has(id) && !finishedAt && ON_ITS_WAY.includes(status),
  );
}
