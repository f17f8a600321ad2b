import { Redirect, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { RunScreen } from "../../../src/components/parcels/RunScreen";
import { useProfile } from "../../../src/store/shift";

export default function RunRoute(): ReactNode {
  const { module: asked } = useLocalSearchParams<{ module?: string }>();
  const module = useProfile().modules.find((own) => own === asked);
  return module ? <RunScreen module={module} /> : <Redirect href="/" />;
}
