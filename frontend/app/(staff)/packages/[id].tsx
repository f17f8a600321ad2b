import { moduleSchema } from "@handtrail/domain";
import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { ParcelScreen } from "../../../src/components/parcels/ParcelScreen";

export default function ParcelRoute(): ReactNode {
  const { id, scannedFor } = useLocalSearchParams<{ id: string; scannedFor?: string }>();
  return <ParcelScreen key={id} id={id} scannedFor={moduleSchema.safeParse(scannedFor).data} />;
}
