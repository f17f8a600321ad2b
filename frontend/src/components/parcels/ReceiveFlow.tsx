import { masterOnLabel, type Module } from "@handtrail/domain";
import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { useEntry } from "../../hooks/useEntry";
import { lookUpNumber } from "../../services/lookUp";
import { usePrompts } from "../../store/prompts";
import { useShift } from "../../store/shift";
import { Button, IconButton } from "../Button";
import { Card } from "../Card";
import { Row } from "../Row";
import { answerLabel, type ScannedLabel } from "../scan/answerLabel";
import { type ScanAnswer, Scanner } from "../scan/Scanner";
import { Screen } from "../Screen";
import { MeasureFields, type Measures } from "./MeasureFields";
import { TrackingNumber } from "./TrackingNumber";

function ReceiveForm({
  module,
  label,
  onRescan,
}: {
  module: Module;
  label: ScannedLabel;
  onRescan(): void;
}): ReactNode {
  const shift = useShift();
  const { toast } = usePrompts();
  const { form, submit, busy, fault } = useEntry<Measures>(
    { carrier: label.carrier ?? "other", weightKg: "", pieces: "1", note: "" },
    async (measures) => {
      const [outcome] = await shift.record({
        type: "package.created",
        recordId: shift.device.newId(),
        values: { ...label, ...measures, module },
      });
      toast(`${label.trackingNo} received`);
      router.replace(`/packages/${outcome?.recordId}`);
    },
  );
  return (
    <Screen
      title="Receive"
      gloved={module === "crossdock"}
      fault={fault}
      footer={<Button label="Save" icon="checkmark-outline" busy={busy} onPress={submit} />}
    >
      <Card flush>
        <Row
          icon="barcode-outline"
          caption="Tracking number"
          title={<TrackingNumber value={label.trackingNo} />}
          end={<IconButton icon="scan-outline" label="Scan again" onPress={onRescan} />}
        />
      </Card>
      <MeasureFields form={form} />
    </Screen>
  );
}

/** Scan, then confirm. A number that the company already has opens that parcel instead. */
export function ReceiveFlow({
  module,
  reusing,
}: {
  module: Module;
  reusing?: ScannedLabel;
}): ReactNode {
  const shift = useShift();
  const [label, setLabel] = useState(reusing);

  async function accept(read: ScannedLabel): Promise<ScanAnswer> {
    const twin = await lookUpNumber(shift, read.trackingNo);
    const master =
      module === "crossdock" && masterOnLabel(shift.view.get().ledger, read.trackingNo);
    if (twin) router.replace(`/packages/${twin.id}?scannedFor=${module}`);
    else if (master) router.replace(`/dock/masters/${master.id}?scanned=1`);
    else setLabel((first) => first ?? read);
    return { signal: twin ? "duplicate" : "good" };
  }

  if (label)
    return <ReceiveForm module={module} label={label} onRescan={() => setLabel(undefined)} />;
  return (
    <Screen title="Scan" gloved={module === "crossdock"}>
      <Scanner
        label="Tracking number"
        prompt="Scan the tracking barcode on the label."
        onScan={(scan) => answerLabel(scan, accept)}
      />
    </Screen>
  );
}
