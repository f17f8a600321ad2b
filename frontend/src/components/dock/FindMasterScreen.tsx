import { router } from "expo-router";
import { type ReactNode, useRef } from "react";
import { lookUpMaster } from "../../services/dockWork";
import { useShift } from "../../store/shift";
import { type Scan, type ScanAnswer, Scanner } from "../scan/Scanner";
import { Screen } from "../Screen";

export function FindMasterScreen(): ReactNode {
  const shift = useShift();
  // A label has two codes, and the camera may report both.
  const opened = useRef(false);

  async function open({ raw }: Scan): Promise<ScanAnswer> {
    const master = await lookUpMaster(shift, raw);
    if (!master)
      return {
        signal: "refused",
        message: "No master has that label. Scan the pallet's own label, not a carton's.",
      };
    if (!opened.current) router.replace(`/dock/masters/${master.id}?scanned=1`);
    opened.current = true;
    return { signal: "good" };
  }

  return (
    <Screen gloved title="Scan a master">
      <Scanner label="Reference or SSCC" prompt="Scan the label on the pallet." onScan={open} />
    </Screen>
  );
}
