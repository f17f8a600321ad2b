import type { Step } from "../actions/step";
import type { LabelInput } from "../packages/inputs";
import { parcelByNumber, parcelOnLabel } from "../packages/intake";
import { isClosed, type Parcel } from "../packages/parcel";
import { found, refuse } from "../refusal";
import { DAY } from "../time";
import { masterOnLabel } from "./label";
import type { Master } from "./master";

/** After this, a shipped carton's number more likely stands for another carton. */
const LONG_SHIPPED_DAYS = 30;

export function masterUnder(step: Step, carton: Parcel): Master {
  return found(step.masterOf(carton), "master shipment");
}

export function refuseAsTaken(step: Step, carton: Parcel): never {
  refuse(
    "carton_taken",
    `${carton.trackingNo} is on master ${masterUnder(step, carton).reference}.`,
  );
}

/** The known carton that was scanned at a master, or undefined if it is a new one. */
export function scannedCarton(
  step: Step,
  master: Master,
  label: LabelInput & { trackingNo: string; stillHere?: boolean },
): Parcel | undefined {
  const named = masterOnLabel(step.ledger, label.trackingNo);
  const match = parcelByNumber(step.ledger, label.trackingNo);
  // Whatever its destination, a shipped carton may have been left behind or may be arriving here.
  const isShipped = match?.status === "shipped" && !isClosed(match);
  const carton = isShipped ? match : parcelOnLabel(step.ledger, label, "crossdock");
  // A master may be named after one of its cartons, so a known carton comes first.
  if (named && !carton)
    refuse("master_label", `That is the label of master ${named.reference}. Scan a carton.`);
  if (carton?.status !== "shipped" || carton.masterId === master.id || label.stillHere)
    return carton;

  const days = Math.floor((Date.parse(step.at) - Date.parse(carton.statusAt)) / DAY);
  if (days < LONG_SHIPPED_DAYS) return carton;
  if (!label.reuseNumber)
    refuse(
      "duplicate_shipped",
      `${carton.trackingNo} belongs to a carton shipped ${days} days ago.`,
    );
  return undefined;
}
