import { refuse } from "@handtrail/domain";
import { type ReactNode, useRef } from "react";
import { goBack } from "../../lib/navigation";
import { usePrompts } from "../../store/prompts";
import { useShift } from "../../store/shift";
import type { ScannedLabel } from "../scan/answerLabel";
import type { OrderProps } from "./onOrder";
import { ParcelLabelScan } from "./ParcelLabelScan";

export function AddParcel({ order }: OrderProps): ReactNode {
  const shift = useShift();
  const { toast } = usePrompts();
  // A label has several barcodes, and the camera may read a second while the screen is leaving.
  const added = useRef(false);

  async function add(label?: ScannedLabel): Promise<void> {
    if (added.current) return;
    const [outcome] = await shift.record({
      type: "order.parcel_added",
      recordId: order.id,
      values: label,
    });
    if (outcome?.duplicate) refuse("duplicate", "That parcel is already part of this order.");
    added.current = true;
    toast("Parcel added");
    goBack();
  }
  return <ParcelLabelScan title={`Add a parcel to ${order.orderNo}`} onLabel={add} />;
}
