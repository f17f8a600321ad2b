import type { ReactNode } from "react";
import { Text } from "react-native";
import { font } from "../../../constants/tokens";
import { Scanner } from "../scan/Scanner";
import { Screen } from "../Screen";
import { useScanToOpen } from "./useScanToOpen";

export function ScanToOpen(): ReactNode {
  return (
    <Screen title="Scan to open">
      <Scanner label="Number" onScan={useScanToOpen()} />
      <Text style={font.line}>Scan a parcel, an order, a master’s label or a bin.</Text>
    </Screen>
  );
}
