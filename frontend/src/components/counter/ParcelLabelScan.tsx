import type { ComponentProps, ReactNode } from "react";
import { answerLabel, type ScannedLabel } from "../scan/answerLabel";
import { type ScanAnswer, Scanner } from "../scan/Scanner";
import { Screen } from "../Screen";

interface ParcelLabelScanProps extends Omit<ComponentProps<typeof Screen>, "children"> {
  /** What it throws is shown as the scan's refusal. */
  onLabel(label: ScannedLabel): unknown;
}

/** A screen that reads one parcel's label. */
export function ParcelLabelScan({ onLabel, ...screen }: ParcelLabelScanProps): ReactNode {
  async function accept(label: ScannedLabel): Promise<ScanAnswer> {
    await onLabel(label);
    return { signal: "good" };
  }
  return (
    <Screen {...screen}>
      <Scanner label="Tracking number" onScan={(scan) => answerLabel(scan, accept)} />
    </Screen>
  );
}
