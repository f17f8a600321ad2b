import type { ComponentProps, ReactNode } from "react";
import { useAndroidBackButton } from "../../hooks/useAndroidBackButton";
import { useTask } from "../../hooks/useTask";
import { useShift } from "../../store/shift";
import { Button } from "../Button";
import type { ScannedLabel } from "../scan/answerLabel";
import { type ScanAnswer, Scanner } from "../scan/Scanner";
import { Screen } from "../Screen";
import { answerOrderParcelScan } from "./answerOrderParcelScan";

interface ParcelLabelScanProps extends Pick<ComponentProps<typeof Screen>, "title" | "onBack"> {
  /** Gets nothing for a parcel without a label. What it throws is shown as a refusal. */
  onLabel(label?: ScannedLabel): unknown;
}

/** A screen that reads the label of one of an order's parcels. */
export function ParcelLabelScan({ onLabel, ...screen }: ParcelLabelScanProps): ReactNode {
  const shift = useShift();
  useAndroidBackButton(screen.onBack);

  async function take(label?: ScannedLabel): Promise<ScanAnswer> {
    await onLabel(label);
    return { signal: "good" };
  }
  const unlabelled = useTask(take);

  return (
    <Screen
      {...screen}
      footer={
        <Button
          look="outline"
          label="It has no label"
          busy={unlabelled.busy}
          onPress={unlabelled.run}
        />
      }
    >
      <Scanner
        label="Tracking number"
        prompt="Scan the parcel’s own label."
        onScan={(scan) => answerOrderParcelScan(scan, shift, take)}
      />
    </Screen>
  );
}
