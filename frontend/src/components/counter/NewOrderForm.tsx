import { orderNoField } from "@handtrail/domain";
import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { useEntry } from "../../hooks/useEntry";
import { usePrompts } from "../../store/prompts";
import { useShift } from "../../store/shift";
import { Button, IconButton } from "../Button";
import { Card } from "../Card";
import { Notice } from "../Notice";
import { Row } from "../Row";
import type { ScannedLabel } from "../scan/answerLabel";
import type { ScanAnswer } from "../scan/Scanner";
import { useScanQueue } from "../scan/useScanQueue";
import { Screen } from "../Screen";
import { answerOrderParcelScan } from "./answerOrderParcelScan";
import { CustomerFields, type CustomerValues } from "./CustomerFields";
import { ParcelLabelScan } from "./ParcelLabelScan";

export interface OrderNumber {
  orderNo: string;
  reuseNumber?: boolean;
}

interface NewOrderFormProps {
  number: OrderNumber;
  /** A parcel that was received before its order. */
  parcel?: ScannedLabel;
  onRescan(): void;
}

export function NewOrderForm({ number, parcel, onRescan }: NewOrderFormProps): ReactNode {
  const shift = useShift();
  const { toast } = usePrompts();
  const [label, setLabel] = useState(parcel);
  const [scanning, setScanning] = useState(false);
  const entry = useEntry<CustomerValues>(
    { customerName: "", customerEmail: "", customerPhone: "" },
    async (customer) => {
      const values = { ...label, ...number, ...customer };
      const [outcome] = await shift.record({
        type: "order.created",
        recordId: shift.device.newId(),
        values,
      });
      if (!outcome?.duplicate) toast(`Order ${number.orderNo} received`);
      router.replace(
        `/counter/orders/${outcome?.recordId}${outcome?.duplicate ? "?scanned=again" : ""}`,
      );
    },
  );

  function acceptLabel(scannedLabel: ScannedLabel): ScanAnswer {
    setLabel(scannedLabel);
    return { signal: "good" };
  }
  const labelScans = useScanQueue((scan) => {
    const isOrderNumber = orderNoField.safeParse(scan.raw).data === number.orderNo;
    if (parcel || isOrderNumber) return { signal: "duplicate" };
    return answerOrderParcelScan(scan, shift, acceptLabel);
  });

  if (scanning)
    return (
      <ParcelLabelScan
        title="Scan the parcel"
        onBack={() => setScanning(false)}
        onLabel={(read) => (setLabel(read), setScanning(false))}
      />
    );
  return (
    <Screen
      title="Receive order"
      fault={entry.fault}
      footer={
        <Button label="Save" icon="checkmark-outline" busy={entry.busy} onPress={entry.submit} />
      }
    >
      <Card flush>
        <Row
          icon="bag-handle-outline"
          caption="Order number"
          title={number.orderNo}
          end={
            !entry.form.formState.isDirty && (
              <IconButton icon="scan-outline" label="Scan again" onPress={onRescan} />
            )
          }
        />
      </Card>
      <CustomerFields
        entry={entry}
        autoFocus={!entry.form.formState.isDirty}
        onScan={(raw) => labelScans.take({ raw })}
      />
      {labelScans.notice && <Notice {...labelScans.notice} />}
      <Card flush>
        <Row
          icon="barcode-outline"
          caption="Parcel label"
          title={label?.trackingNo ?? "Scan it, if there is one"}
          onPress={parcel ? undefined : () => setScanning(true)}
        />
      </Card>
    </Screen>
  );
}
