import { readScan } from "@handtrail/domain";
import { Redirect, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { ReceiveFlow } from "../../../src/components/parcels/ReceiveFlow";
import { useProfile } from "../../../src/store/shift";

/** `reuse` is a closed parcel's number that a new parcel bears too. */
export default function ReceiveRoute(): ReactNode {
  const { module: asked, reuse } = useLocalSearchParams<{ module?: string; reuse?: string }>();
  const module = useProfile().modules.find((own) => own === asked);
  if (!module) return <Redirect href="/" />;
  const reusing = reuse
    ? { carrier: null, ...readScan(reuse), trackingNo: reuse, verbatim: true, reuseNumber: true }
    : undefined;
  return <ReceiveFlow module={module} reusing={reusing} />;
}
