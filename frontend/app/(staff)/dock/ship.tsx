import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { ShipScreen } from "../../../src/components/dock/ShipScreen";

export default function ShipRoute(): ReactNode {
  return <ShipScreen id={useLocalSearchParams<{ id: string }>().id} />;
}
