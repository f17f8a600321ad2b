import type { Step } from "../actions/step";
import type { LedgerView } from "../ledger/ledger";
import { isClosed, type Parcel } from "../packages/parcel";
import type { Master } from "./master";

/** The cartons that are on a master now: loaded, or shipped and not yet taken off. */
export function cartonsOn(ledger: LedgerView, masterId: string): Parcel[] {
  return ledger.packages.where("masterId", masterId).filter((carton) => !isClosed(carton));
}

type Totals = Pick<Master, "childCount" | "weightKg" | "unweighedCount">;

/** Totals are kept running, so that a scan costs the same on a full pallet. */
function counting(totals: Totals, sign: 1 | -1, weightKg: number | null): Totals {
  const childCount = totals.childCount + sign;
  const unweighedCount = totals.unweighedCount + (weightKg === null ? sign : 0);
  // In whole grams, so that adding and taking away leave no remainder.
  const grams = Math.round(totals.weightKg * 1000) + sign * Math.round((weightKg ?? 0) * 1000);
  return { childCount, unweighedCount, weightKg: grams / 1000 };
}

export function putOn(step: Step, master: Master, carton: Parcel): void {
  step.move(carton, "consolidated", {
    status: "consolidated",
    masterId: master.id,
    locationId: null,
  });
  step.changeMaster(master, counting(master, 1, carton.weightKg));
}

export function takeOff(step: Step, master: Master, carton: Parcel): Parcel {
  step.changeMaster(master, counting(master, -1, carton.weightKg));
  return step.move(carton, "unconsolidated", { status: "received", masterId: null });
}

/** Passes a carton's corrected weight on to the master that it is being loaded on. */
export function reweigh(step: Step, carton: Parcel, weightKg: number | null): void {
  const master = carton.status === "consolidated" && step.masterOf(carton);
  if (master)
    step.changeMaster(master, counting(counting(master, -1, carton.weightKg), 1, weightKg));
}
