import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { LostWorkScreen } from "../../../src/components/sync/LostWorkScreen";

export default function LostWorkRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <LostWorkScreen id={id} />;
}
