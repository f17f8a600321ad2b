import type { Step } from "../actions/step";
import type { Parcel } from "../packages/parcel";
import type { Master } from "./master";

/** Keeps a master's totals running, so that a scan costs the same on a full pallet. */
export function addLoad(step: Step, master: Master, cartons: number, weightKg: number): Master {
  return step.changeMaster(master, {
    childCount: master.childCount + cartons,
    weightKg: Math.max(0, Math.round((master.weightKg + weightKg) * 1000) / 1000),
  });
}

/** Passes a carton's corrected weight on to the master that it is being loaded on. */
export function reweigh(step: Step, carton: Parcel, weightKg: number | null): void {
  const master = carton.status === "consolidated" && step.masterOf(carton);
  if (master) addLoad(step, master, 0, (weightKg ?? 0) - (carton.weightKg ?? 0));
}
