import {
  type Carrier,
  isNumberReusable,
  type LabelInput,
  masterOnLabel,
  mayMove,
  type Module,
  parcelByNumber,
  type QueueableType,
  refuse,
} from "@handtrail/domain";
import { SAME_LABEL_INTERVAL_MS } from "./cameraScanFilter";
import type { Intent } from "./intents";
import { Observable } from "./observable";
import type { Shift } from "./shift";

/** Whom a scanned parcel is for: nobody yet, whoever is picked for it, or the last one picked. */
export type Addressing = "later" | "ask" | "keep";

export interface Arrival {
  /** The parcel's. */
  id: string;
  trackingNo: string;
  /** False for a logged parcel that came back in, whose record a mis-scan must not close. */
  isNew: boolean;
  /** An undone arrival keeps its row, so that a double tap cannot undo the next one. */
  isUndone?: boolean;
}

/** A scan that brought no parcel in. It stays in the list until the clerk has dealt with it. */
export interface Snag {
  id: string;
  signal: "duplicate" | "refused";
  trackingNo: string | null;
  message: string;
  /** The parcel that it is a duplicate of. */
  parcelId?: string;
  /** What to receive if the clerk insists. */
  insist?: Label;
  /** The number scanned before it, which helps to find the parcel in the pile. */
  after?: string;
  times: number;
  /** Receiving a parcel before this time dismisses the entry: both barcodes were on one label. */
  autoDismissDeadline?: number;
}

export type Label = LabelInput & { trackingNo: string; carrier: Carrier | null };

export interface RunState {
  /** The latest first. */
  arrivals: Arrival[];
  snags: Snag[];
  /** For a label that does not tell its carrier: the last one that did, or the clerk's choice. */
  carrier: string;
  addressing: Addressing;
  lastRecipientId?: string;
  /** The parcels whose recipient is being asked for, the earliest first. */
  unnamed: string[];
}

/** Receives parcel after parcel. It reads only what the phone holds, so no scan waits for signal. */
export class ReceivingRun {
  readonly state = new Observable<RunState>({
    arrivals: [],
    snags: [],
    carrier: "other",
    addressing: "later",
    unnamed: [],
  });

  constructor(
    private readonly shift: Shift,
    private readonly module: Module,
  ) {}

  change(change: Partial<RunState>): void {
    this.state.set({ ...this.state.get(), ...change });
  }

  async receive(label: Label): Promise<"good" | "duplicate"> {
    const { shift, module } = this;
    const { trackingNo } = label;
    const { ledger, profile } = shift.view.get();
    const match = parcelByNumber(ledger, trackingNo);
    const canReuseNumber = match && isNumberReusable(ledger, match);
    const twin = canReuseNumber && label.reuseNumber ? undefined : match;
    if (twin && !(twin.module === module && mayMove(twin, "received", profile.user))) {
      this.snag({
        signal: "duplicate",
        trackingNo,
        parcelId: twin.id,
        message: canReuseNumber ? "This number belongs to a closed parcel." : "Already received.",
        insist: canReuseNumber ? { ...label, reuseNumber: true } : undefined,
      });
      return "duplicate";
    }

    if (module === "crossdock" && !twin && masterOnLabel(ledger, trackingNo))
      refuse("master_label", "That is a master’s label. Open the master to check its cartons in.");

    const { addressing, lastRecipientId, carrier: keptCarrier } = this.state.get();
    const carrier = label.carrier ?? keptCarrier;
    const recordId = twin?.id ?? shift.device.newId();
    const recipientEmployeeId = addressing === "keep" ? lastRecipientId : undefined;
    const intents: Intent<QueueableType>[] = [
      twin
        ? { type: "package.received", recordId }
        : { type: "package.created", recordId, values: { ...label, carrier, module } },
    ];
    if (recipientEmployeeId)
      intents.push({ type: "package.assigned", recordId, values: { recipientEmployeeId } });
    await shift.record(...intents);

    const { arrivals, snags, unnamed } = this.state.get();
    this.change({
      ...(label.carrier && { carrier }),
      arrivals: [{ id: recordId, trackingNo, isNew: !twin }, ...without(arrivals, recordId)],
      snags: without(snags, trackingNo).filter(
        ({ autoDismissDeadline = 0 }) => autoDismissDeadline < shift.device.now(),
      ),
      unnamed: addressing === "later" || recipientEmployeeId ? unnamed : [...unnamed, recordId],
    });
    return "good";
  }

  /** Repeats count on one line: every parcel for one address has the same routing barcode. */
  snag(
    snag: Omit<Snag, "id" | "after" | "times" | "autoDismissDeadline">,
    { autoDismiss = false } = {},
  ): void {
    const { arrivals, snags } = this.state.get();
    const id = snag.trackingNo ?? snag.message;
    const existing = snags.find((other) => other.id === id);
    const times = (existing?.times ?? 0) + 1;
    // An entry that also counts an earlier scan may stand for a parcel that was never received.
    const autoDismissDeadline =
      autoDismiss && !existing ? this.shift.device.now() + SAME_LABEL_INTERVAL_MS : undefined;
    const entry = { ...snag, id, times, after: arrivals[0]?.trackingNo, autoDismissDeadline };
    this.change({ snags: [entry, ...without(snags, id)] });
  }

  dismiss({ id }: Snag): void {
    this.change({ snags: without(this.state.get().snags, id) });
  }

  /** The record is closed as a mis-scan, so that its number can be received again. */
  async undo({ id }: Arrival): Promise<void> {
    await this.shift.record({
      type: "package.closed",
      recordId: id,
      values: { closedReason: "mis_scan" },
    });
    const { arrivals } = this.state.get();
    this.change({
      arrivals: arrivals.map((arrival) =>
        arrival.id === id ? { ...arrival, isUndone: true } : arrival,
      ),
    });
  }

  /** A parcel that was asked about has its recipient, or is known to have none in the directory. */
  named(parcelId: string, employeeId?: string): void {
    const { unnamed } = this.state.get();
    this.change({ unnamed: unnamed.filter((id) => id !== parcelId), lastRecipientId: employeeId });
  }
}

function without<Line extends { id: string }>(lines: Line[], id: string): Line[] {
  return lines.filter((line) => line.id !== id);
}
