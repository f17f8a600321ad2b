import { LONG_WAIT_DAYS, type Parcel } from "@handtrail/domain";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useMailroomPiles, useWarmDirectory } from "../../store/piles";
import { useWorkView } from "../../store/shift";
import { Button, TitleBarButton } from "../Button";
import { ParcelRow } from "../parcels/ParcelRow";
import { type Pile, WorkList } from "../WorkList";

const ALL_CLEAR = { title: "All clear", hint: "Choose another list." };

function withSelectLink(pile: Pile<Parcel>): Pile<Parcel> {
  const onPress = (): void => router.navigate(`/mailroom/select?pile=${pile.key}`);
  return pile.key === "done" ? pile : { ...pile, link: { label: "Select", onPress } };
}

export function MailroomHome(): ReactNode {
  const view = useWorkView();
  const { toAssign, toDeliver, held, done, unknown, old } = useMailroomPiles();
  const hasOtherParcels = [toDeliver, held, done, unknown].some((list) => list.length > 0);
  useWarmDirectory();

  const piles: Pile<Parcel>[] = [
    {
      key: "toAssign",
      label: "To assign",
      icon: "cube-outline",
      tone: "accent",
      items: toAssign,
      blank: {
        title: hasOtherParcels
          ? "Nothing to assign – tap Receive"
          : "No packages yet – tap Receive",
        hint: "Scan a label to start its trail.",
      },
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
  // These two have a tile only while something is in them.
  const troubles: Pile<Parcel>[] = [
    {
      key: "unknown",
      label: "Unknown",
      icon: "help-outline",
      tone: "warning",
      items: unknown,
      blank: ALL_CLEAR,
    },
    {
      key: "old",
      label: `${LONG_WAIT_DAYS}+ days old`,
      icon: "hourglass-outline",
      tone: "bad",
      items: old,
      blank: ALL_CLEAR,
    },
  ];
  return (
    <WorkList
      module="internal_ops"
      piles={[...piles, ...troubles.filter(({ items }) => items.length > 0)].map(withSelectLink)}
      tools={
        <TitleBarButton
          icon="desktop-outline"
          label="Desk pickup"
          onPress={() => router.navigate("/mailroom/collect")}
        />
      }
      row={(parcel) => <ParcelRow parcel={parcel} view={view} />}
      secondaryButtons={
        <>
          <Button
            grow
            look="outline"
            label="Round"
            onPress={() => router.navigate("/mailroom/round")}
          />
          <Button
            grow
            look="outline"
            label="Scan many"
            onPress={() => router.navigate("/packages/run?module=internal_ops")}
          />
        </>
      }
      primaryButton={
        <Button
          grow
          label="Receive"
          onPress={() => router.navigate("/packages/receive?module=internal_ops")}
        />
      }
    />
  );
}
