import type { WorkView } from "./workView";

const MOST = 100;
/** By working set, so that its parcels are gone through once and not for each search. */
const known = new WeakMap<object, string[]>();

/** The ids of those who were last given a parcel at this site, the latest first. */
export function recentRecipients(view: WorkView): string[] {
  const kept = known.get(view.holdings.ledger);
  if (kept) return kept;
  const ids = view
    .parcels()
    .filter(({ recipientEmployeeId }) => recipientEmployeeId)
    .sort((a, b) => (a.createdAt < b.createdAt ? 1 : -1))
    .flatMap(({ recipientEmployeeId }) => recipientEmployeeId ?? []);
  return keep(view, ids);
}

export function noteRecipient(view: WorkView, id: string): void {
  keep(view, [id, ...recentRecipients(view)]);
}

function keep(view: WorkView, ids: string[]): string[] {
  const recent = [...new Set(ids)].slice(0, MOST);
  known.set(view.holdings.ledger, recent);
  return recent;
}
