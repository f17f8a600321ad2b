import {
  type Employee,
  type LedgerView,
  mayMove,
  type Parcel,
  refuse,
  standingName,
} from "@handtrail/domain";
import { z } from "zod";
import { compareNaturalOrder } from "./naturalOrder";
import { Observable } from "./observable";
import type { Shift } from "./shift";
import { readStored } from "./stored";
import { fileUnder } from "./wordIndex";
import type { WorkView } from "./workView";

/** One recipient on a round, with their parcels. */
export interface DeskCall {
  id: string;
  employee: Employee;
  parcels: Parcel[];
}

/** Of the parcels that were loaded, those still to be got rid of. An attempted one rides on. */
export function stillAboard(ids: readonly string[], view: WorkView): Parcel[] {
  return [...new Set(ids.flatMap((id) => view.parcel(id) ?? []))].filter(
    ({ status, finishedAt }) => !finishedAt && (status === "in_transit" || status === "attempted"),
  );
}

/** By department, then desk. */
export function deskCalls(parcels: Parcel[], { employees }: LedgerView): DeskCall[] {
  const byRecipient = new Map<string, Parcel[]>();
  for (const parcel of parcels) fileUnder(byRecipient, parcel.recipientEmployeeId ?? "", parcel);
  return [...byRecipient]
    .flatMap(([id, theirs]) => {
      const employee = employees.get(id);
      return employee ? { id, employee, parcels: theirs } : [];
    })
    .sort(
      ({ employee: a }, { employee: b }) =>
        compareNaturalOrder(a.department, b.department) ||
        compareNaturalOrder(a.desk, b.desk) ||
        compareNaturalOrder(a.name, b.name),
    );
}

/** The parcels that one clerk has taken on a round. The list is this phone's, and outlasts a restart. */
export class Trolley {
  readonly ids = new Observable<readonly string[]>([]);
  private readonly key: string;
  private readonly read: Promise<void>;

  constructor(private readonly shift: Shift) {
    this.key = `trolley|${shift.profile.get().user.id}`;
    this.read = shift.device.keyValues.multiGet([this.key]).then(
      ([pair]) => this.ids.set(readStored(z.array(z.string()), pair?.[1] ?? null) ?? []),
      () => undefined,
    );
  }

  /** Puts parcels in transit, all or none. False if they were all aboard and in transit already. */
  async load(parcels: Parcel[]): Promise<boolean> {
    const { shift } = this;
    const stuck = parcels.find(
      (parcel) => !mayMove(parcel, "in_transit", shift.profile.get().user),
    );
    if (stuck) {
      const standing = standingName(stuck).toLowerCase();
      refuse("wrong_status", `${stuck.trackingNo} cannot go out: it is marked “${standing}”.`);
    }
    await this.read;
    const resting = parcels.filter(({ status }) => status !== "in_transit");
    await shift.record(
      ...resting.map(({ id }) => ({ type: "package.in_transit" as const, recordId: id })),
    );
    const before = stillAboard(this.ids.get(), shift.view.get());
    const ids = [...new Set([...before, ...parcels].map(({ id }) => id))];
    this.ids.set(ids);
    await shift.device.keyValues.multiSet([[this.key, JSON.stringify(ids)]]);
    return resting.length > 0 || ids.length > before.length;
  }
}

const trolleys = new WeakMap<Shift, Trolley>();

export function trolleyOf(shift: Shift): Trolley {
  const trolley = trolleys.get(shift) ?? new Trolley(shift);
  trolleys.set(shift, trolley);
  return trolley;
}
