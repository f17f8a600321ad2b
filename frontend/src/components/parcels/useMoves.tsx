import { expectedMove, isClosed, mayMove, type Move, type Parcel } from "@handtrail/domain";
import { router } from "expo-router";
import { type ComponentType, type ReactNode, useState } from "react";
import { useTask } from "../../hooks/useTask";
import { goBack } from "../../lib/navigation";
import { isLooseCarton } from "../../services/dockPiles";
import { usePrompts } from "../../store/prompts";
import { useProfile, useShift } from "../../store/shift";
import type { Offer } from "../ActionGrid";
import { AddToMasterSheet } from "../dock/AddToMasterSheet";
import { AssignSheet } from "../mailroom/AssignSheet";
import {
  CloseParcelDialog,
  CorrectParcelDialog,
  type ParcelDialogProps,
  ReopenParcelDialog,
} from "./ParcelDialogs";

interface Moves {
  /** The likely next step. */
  main: Offer | undefined;
  others: Offer[];
  /** The sheet or dialog of the move under way. Render it after the screen. */
  overlay: ReactNode;
}

function AssignOne({ parcel, onClose }: ParcelDialogProps): ReactNode {
  return <AssignSheet parcels={[parcel]} onClose={onClose} />;
}

/** A click-and-collect parcel goes wherever its order goes. */
function orderStep(parcel: Parcel): Offer | undefined {
  const { module, orderId, trackingNo } = parcel;
  if (module !== "click_collect" || isClosed(parcel)) return undefined;
  return orderId
    ? {
        label: "Open order",
        icon: "bag-handle-outline",
        onPress: () => router.navigate(`/counter/orders/${orderId}`),
      }
    : {
        label: "Add to order",
        icon: "bag-add-outline",
        onPress: () => router.navigate(`/counter/receive?trackingNo=${trackingNo}`),
      };
}

/** The buttons for what the status table allows on a parcel. */
export function useMoves(parcel: Parcel): Moves {
  const shift = useShift();
  const { user, company, modules } = useProfile();
  const { toast, ask } = usePrompts();
  const [open, setOpen] = useState<{ Overlay: ComponentType<ParcelDialogProps> }>();
  const show = (Overlay: ComponentType<ParcelDialogProps>) => () => setOpen({ Overlay });
  const go = (path: string) => () => router.navigate(`${path}?ids=${parcel.id}`);

  const receiveHere = useTask(async () => {
    await shift.record({ type: "package.received", recordId: parcel.id });
    toast("Received here");
  });
  const moveToMailroom = useTask(async () => {
    const message = "It leaves the dock’s lists, and the mailroom takes it from here.";
    if (!(await ask({ title: "Move to mailroom?", message, confirm: "Move" }))) return;
    await shift.perform("Moving a carton", {
      type: "package.moved_to_mailroom",
      recordId: parcel.id,
    });
    toast("Moved to the mailroom");
    if (!modules.includes("internal_ops")) goBack();
  });

  const offers: (Offer & { move: Move })[] = [
    {
      move: "delivered",
      label: "Deliver",
      icon: "checkmark-done-outline",
      onPress: go("/mailroom/deliver"),
    },
    { move: "received", label: "Receive here", icon: "download-outline", onPress: receiveHere.run },
    {
      move: "assigned",
      label: parcel.status === "received" ? "Assign" : "Reassign",
      icon: "person-add-outline",
      onPress: show(AssignOne),
    },
    {
      move: "held",
      label: parcel.status === "held" ? "Change bin" : "Hold",
      icon: "file-tray-full-outline",
      onPress: go("/mailroom/hold"),
    },
    { move: "other", label: "Status event", icon: "flag-outline", onPress: go("/packages/status") },
    {
      move: "photo",
      label: "Photo & damage",
      icon: "camera-outline",
      onPress: go("/packages/photos"),
    },
    {
      move: "desk_pickup",
      label: "Desk pickup",
      icon: "desktop-outline",
      onPress: go("/mailroom/desk-pickup"),
    },
    {
      move: "transferred_mailroom",
      label: "Transfer",
      icon: "swap-horizontal-outline",
      onPress: go("/mailroom/transfer"),
    },
    {
      move: "moved_to_mailroom",
      label: "Move to mailroom",
      icon: "mail-outline",
      onPress: moveToMailroom.run,
    },
    { move: "edited", label: "Edit", icon: "create-outline", onPress: show(CorrectParcelDialog) },
    {
      move: "closed",
      label: "Close",
      icon: "close-circle-outline",
      onPress: show(CloseParcelDialog),
    },
    {
      move: "reopened",
      label: "Reopen",
      icon: "refresh-outline",
      onPress: show(ReopenParcelDialog),
    },
  ];
  const allowed = offers.filter(
    ({ move }) =>
      modules.includes(parcel.module) &&
      mayMove(parcel, move, user) &&
      (move !== "moved_to_mailroom" || company.modules.includes("internal_ops")),
  );
  const canConsolidate =
    modules.includes("crossdock") && isLooseCarton(parcel) && parcel.siteId === user.siteId;
  const addToMaster: Offer = {
    label: "Add to master",
    icon: "layers-outline",
    onPress: show(AddToMasterSheet),
  };
  const main =
    (canConsolidate ? addToMaster : undefined) ??
    (modules.includes("click_collect") ? orderStep(parcel) : undefined) ??
    allowed.find(({ move }) => move === expectedMove(parcel, user));
  return {
    main,
    others: allowed.filter((offer) => offer !== main),
    overlay: open && <open.Overlay parcel={parcel} onClose={() => setOpen(undefined)} />,
  };
}
