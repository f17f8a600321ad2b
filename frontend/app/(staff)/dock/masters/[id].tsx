import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { MasterScreen } from "../../../../src/components/dock/MasterScreen";

export default function MasterRoute(): ReactNode {
  const { id, scanned } = useLocalSearchParams<{ id: string; scanned?: string }>();
  return <MasterScreen key={id} id={id} scanned={!!scanned} />;
}
