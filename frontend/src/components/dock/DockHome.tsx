import type { Master, Parcel } from "@handtrail/domain";
import { router } from "expo-router";
import { type ReactNode, useMemo, useState } from "react";
import { dockPiles, type DockPiles } from "../../services/dockPiles";
import { useWorkView } from "../../store/shift";
import { Button, TitleBarButton } from "../Button";
import { ParcelRow } from "../parcels/ParcelRow";
import { type Pile, WorkList } from "../WorkList";
import { MasterRow, STAGE_LOOKS } from "./MasterRow";
import { NewMasterDialog } from "./NewMasterDialog";

type PileLook = Omit<Pile<never>, "items"> & { key: keyof DockPiles };

const OUTBOUND: PileLook[] = [
  {
    key: "cartons",
    label: "To consolidate",
    icon: "cube-outline",
    tone: "accent",
    blank: {
      title: "No packages yet – tap Receive",
      hint: "Or tap New master, and scan cartons straight on to it.",
    },
  },
  {
    key: "open",
    label: "Open",
    ...STAGE_LOOKS.open,
    blank: { title: "No open masters", hint: "Tap New master to start a pallet." },
  },
  {
    key: "closed",
    label: "Closed",
    ...STAGE_LOOKS.closed,
    blank: { title: "Nothing is ready to ship", hint: "Close an open master, and it shows here." },
  },
  {
    key: "shipped",
    label: "Shipped",
    ...STAGE_LOOKS.shipped,
    blank: {
      title: "Nothing shipped lately",
      hint: "Open a closed master and tap Ship next. Search finds older ones.",
    },
  },
];

const INBOUND: PileLook[] = [
  {
    key: "inbound",
    label: "Coming here",
    icon: "enter-outline",
    tone: "brand",
    blank: {
      title: "Nothing is on its way",
      hint: "If a pallet turns up all the same, scan its label.",
    },
  },
  {
    key: "arrived",
    label: "Arrived",
    ...STAGE_LOOKS.arrived,
    blank: { title: "Nothing arrived lately", hint: "Scan a master's label to receive it." },
  },
];

const receiveBy = (flow: "receive" | "run") => (): void =>
  router.navigate(`/packages/${flow}?module=crossdock`);

export function DockHome(): ReactNode {
  const view = useWorkView();
  const piles = useMemo(() => dockPiles(view), [view]);
  const [starting, setStarting] = useState(false);
  const looks = view.profile.sites.length > 1 ? [...OUTBOUND, ...INBOUND] : OUTBOUND;
  return (
    <WorkList<Parcel | Master>
      module="crossdock"
      piles={looks.map((look) => ({ ...look, items: piles[look.key] }))}
      row={(item) =>
        "reference" in item ? <MasterRow master={item} /> : <ParcelRow parcel={item} view={view} />
      }
      tools={
        <TitleBarButton
          icon="barcode-outline"
          label="Scan master"
          onPress={() => router.navigate("/dock/scan")}
        />
      }
      secondaryButtons={
        <>
          <Button grow look="outline" label="Receive" onPress={receiveBy("receive")} />
          <Button grow look="outline" label="Scan many" onPress={receiveBy("run")} />
        </>
      }
      primaryButton={
        <>
          <Button grow label="New master" onPress={() => setStarting(true)} />
          {starting && <NewMasterDialog onClose={() => setStarting(false)} />}
        </>
      }
    />
  );
}
