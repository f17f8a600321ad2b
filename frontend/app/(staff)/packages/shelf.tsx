import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { ShelfCheck } from "../../../src/components/parcels/ShelfCheck";

export default function ShelfRoute(): ReactNode {
  const { bin } = useLocalSearchParams<{ bin?: string }>();
  return <ShelfCheck key={bin} binId={bin} />;
}
