import type { Parcel } from "@handtrail/domain";
import { router } from "expo-router";
import { type ReactNode, useMemo } from "react";
import { startOfToday } from "../../lib/times";
import { mailroomPiles } from "../../services/mailroomPiles";
import { useWorkView } from "../../store/shift";
import { Button, ButtonRow } from "../Button";
import { ParcelRow } from "../parcels/ParcelRow";
import { type Pile, WorkList } from "../WorkList";

export function MailroomHome(): ReactNode {
  const view = useWorkView();
  const today = startOfToday(view.profile.company.timezone);
  const { toAssign, toDeliver, held, done } = useMemo(
    () => mailroomPiles(view.parcels(), today),
    [view, today],
  );

  const piles: Pile<Parcel>[] = [
    {
      key: "toAssign",
      label: "To assign",
      icon: "cube-outline",
      tone: "accent",
      items: toAssign,
      blank: { title: "No packages yet – tap Receive", hint: "Scan a label to start its trail." },
    },
    {
      key: "toDeliver",
      label: "To deliver",
      icon: "cart-outline",
      tone: "info",
      items: toDeliver,
      blank: { title: "Nothing to deliver", hint: "Assign a received parcel, and it shows here." },
    },
    {
      key: "held",
      label: "Held",
      icon: "file-tray-full-outline",
      tone: "warning",
      items: held,
      blank: {
        title: "Nothing is held",
        hint: "Open a parcel and tap Hold to keep it for pickup.",
      },
    },
    {
      key: "done",
      label: "Done today",
      icon: "checkmark-done-outline",
      tone: "good",
      items: done,
      blank: { title: "Nothing done yet today", hint: "Deliver a parcel, and it shows here." },
    },
  ];
  return (
    <WorkList
      module="internal_ops"
      piles={piles}
      row={(parcel) => <ParcelRow parcel={parcel} view={view} />}
      footer={
        <ButtonRow>
          <Button
            grow
            look="outline"
            icon="desktop-outline"
            label="Desk pickup"
            onPress={() => router.navigate("/mailroom/collect")}
          />
          <Button
            grow
            icon="scan-outline"
            label="Receive"
            onPress={() => router.navigate("/packages/receive?module=internal_ops")}
          />
        </ButtonRow>
      }
    />
  );
}
