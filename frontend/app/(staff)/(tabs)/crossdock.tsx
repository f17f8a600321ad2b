import { router } from "expo-router";
import type { ReactNode } from "react";
import { Button } from "../../../src/components/Button";
import { ParcelRow } from "../../../src/components/parcels/ParcelRow";
import { WorkList } from "../../../src/components/WorkList";
import { useWorkView } from "../../../src/store/shift";

export default function DockHome(): ReactNode {
  const view = useWorkView();
  const items = view
    .parcels()
    .filter(({ module, finishedAt }) => module === "crossdock" && !finishedAt);
  const blank = {
    title: "No packages yet – tap Receive",
    hint: "Scan a label to start its trail.",
  };
  return (
    <WorkList
      module="crossdock"
      piles={[
        { key: "received", label: "Received", icon: "cube-outline", tone: "accent", items, blank },
      ]}
      row={(parcel) => <ParcelRow parcel={parcel} view={view} />}
      footer={
        <Button
          icon="scan-outline"
          label="Receive"
          onPress={() => router.navigate("/packages/receive?module=crossdock")}
        />
      }
    />
  );
}
