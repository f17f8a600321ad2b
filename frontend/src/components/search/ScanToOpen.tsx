import type { ReactNode } from "react";
import { Scanner } from "../scan/Scanner";
import { Screen } from "../Screen";
import { useScanToOpen } from "./useScanToOpen";

export function ScanToOpen(): ReactNode {
  return (
    <Screen title="Scan to open">
      <Scanner
        label="Number"
        prompt="Scan a parcel, an order, a master or a bin."
        onScan={useScanToOpen()}
      />
    </Screen>
  );
}
