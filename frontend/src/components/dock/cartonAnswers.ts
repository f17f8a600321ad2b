import { type Master, readMasterLabel, Refusal } from "@handtrail/domain";
import { explain } from "../../hooks/useTask";
import type { Shift } from "../../services/shift";
import type { ScannedLabel } from "../scan/answerLabel";
import type { ScanAnswer } from "../scan/Scanner";

export interface CartonAnswer extends ScanAnswer {
  /** Of the carton that was scanned, if it was a carton. */
  trackingNo?: string;
}

type CartonLabel = ScannedLabel & { stillHere?: boolean };

const NEW_CARTON = { label: "New carton, same number", insist: { reuseNumber: true } };

/** The refusals that the person with the carton in hand may overrule. */
const WAYS_ON: Record<string, { label: string; insist: Partial<CartonLabel> }> = {
  duplicate_closed: NEW_CARTON,
  duplicate_shipped: NEW_CARTON,
  carton_shipped: { label: "It is here, add it", insist: { stillHere: true } },
};

async function answering(
  label: CartonLabel,
  scan: (label: CartonLabel) => Promise<ScanAnswer>,
): Promise<CartonAnswer> {
  const { trackingNo } = label;
  try {
    return { ...(await scan(label)), trackingNo };
  } catch (error) {
    const code = error instanceof Refusal ? error.problem.code : "";
    const way = WAYS_ON[code];
    return {
      signal: "refused",
      message: explain(error),
      trackingNo: code === "master_label" ? undefined : trackingNo,
      offer: way && { label: way.label, take: () => answering({ ...label, ...way.insist }, scan) },
    };
  }
}

export function loadCarton(
  shift: Shift,
  master: Master,
  label: ScannedLabel,
): Promise<CartonAnswer> {
  return answering(label, async (values) => {
    const { outcome, packages } = await shift.perform("Consolidating", {
      type: "master.child_added",
      recordId: master.id,
      values,
    });
    if (outcome.duplicate)
      return { signal: "duplicate", message: `${label.trackingNo} is already on this master` };
    // A carton that is first seen here takes the id of the scan.
    const isNew = packages.some(({ id }) => id === outcome.id);
    return {
      signal: "good",
      message: `${label.trackingNo} ${isNew ? "received and added" : "added"}`,
    };
  });
}

/** `listed` holds the numbers on the manifest. */
export function unloadCarton(
  shift: Shift,
  master: Master,
  listed: Set<string>,
  label: ScannedLabel,
): CartonAnswer | Promise<CartonAnswer> {
  const { reference, sscc } = readMasterLabel(label.trackingNo);
  // The label that opened the master is often still in front of the camera.
  if ((reference === master.reference || sscc === master.sscc) && !listed.has(label.trackingNo))
    return { signal: "duplicate", message: "That is the master's label. Now scan its cartons." };
  return answering(label, async (values) => {
    const { outcome } = await shift.perform("Receiving a master", {
      type: "master.unloaded",
      recordId: master.id,
      values,
    });
    if (outcome.duplicate)
      return { signal: "duplicate", message: `${label.trackingNo} is already received here` };
    return listed.has(label.trackingNo)
      ? { signal: "good", message: `${label.trackingNo} received` }
      : {
          signal: "duplicate",
          message: `${label.trackingNo} is not on the manifest. Received as extra.`,
        };
  });
}
