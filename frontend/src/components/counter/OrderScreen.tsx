import { channelsOf, pickupObstacle } from "@handtrail/domain";
import { router, useLocalSearchParams } from "expo-router";
import { type ComponentType, type ReactNode, useState } from "react";
import { type CounterPile, pileOf } from "../../services/orderBook";
import { useShift, useWorkView } from "../../store/shift";
import { ActionGrid, type Offer } from "../ActionGrid";
import { Button, IconButton } from "../Button";
import { Notice } from "../Notice";
import { Screen } from "../Screen";
import type { OrderProps } from "./onOrder";
import {
  CorrectCustomerDialog,
  type OrderDialogProps,
  RemoveParcelDialog,
  ReturnOrderDialog,
} from "./OrderDialogs";
import { OrderFacts, OrderHistory } from "./OrderStory";

export function OrderScreen({ order, file }: OrderProps): ReactNode {
  const { scanned } = useLocalSearchParams<{ scanned?: string }>();
  const { ledger } = useWorkView();
  const now = useShift().device.now();
  const [scannedVersion] = useState(order.version);
  const [open, setOpen] = useState<{ Dialog: ComponentType<OrderDialogProps> }>();
  const { parcels } = file;

  const step = (label: string, icon: Offer["icon"], path: string): Offer => ({
    label,
    icon,
    onPress: () => router.navigate(`/counter/${path}?id=${order.id}`),
  });
  const dialog = (
    label: string,
    icon: Offer["icon"],
    Dialog: ComponentType<OrderDialogProps>,
  ): Offer => ({ label, icon, onPress: () => setOpen({ Dialog }) });

  const shelve = step("Shelve", "file-tray-stacked-outline", "shelve");
  const notify = step(order.noticeId ? "Re-notify" : "Notify", "notifications-outline", "notify");
  const pickup = step("Pickup", "qr-code-outline", "pickup");
  const addParcel = step("Add parcel", "add-circle-outline", "add-parcel");
  const editCustomer = dialog("Edit customer", "create-outline", CorrectCustomerDialog);
  const nextSteps: Record<CounterPile, Offer | undefined> = {
    toShelve: shelve,
    toNotify: notify,
    waiting: pickup,
    overdue: notify,
    locked: notify,
    done: undefined,
  };
  const main = nextSteps[pileOf(order, ledger, now)];
  const obstacle = pickupObstacle(order, now);
  const offers = [
    !obstacle && pickup,
    parcels.some(({ locationId }) => !locationId) && shelve,
    parcels.some(({ locationId }) => locationId) &&
      step("Relocate", "swap-horizontal-outline", "relocate"),
    notify,
    addParcel,
    parcels.length > 1 && dialog("Remove parcel", "remove-circle-outline", RemoveParcelDialog),
    editCustomer,
    dialog("Return", "return-up-back-outline", ReturnOrderDialog),
  ].filter((offer) => offer !== false);

  return (
    <>
      <Screen
        title="Order"
        tools={
          <IconButton
            icon="scan-outline"
            label="Receive another order"
            onPress={() => router.replace("/counter/receive")}
          />
        }
        footer={main && <Button {...main} />}
      >
        {main && !!scanned && order.version === scannedVersion && (
          <Notice
            tone="warning"
            message="This order was already received."
            action={{ ...addParcel, label: "Add a parcel to it" }}
          />
        )}
        {!!order.noticeId && obstacle && <Notice tone="warning" message={obstacle.message} />}
        {main && channelsOf(order).length === 0 && (
          <Notice
            tone="info"
            message="Add an email or a phone number before you notify."
            action={{ ...editCustomer, label: "Add" }}
          />
        )}
        <OrderFacts order={order} />
        {main && <ActionGrid offers={offers.filter((offer) => offer !== main)} />}
        <OrderHistory file={file} />
      </Screen>
      {open && <open.Dialog order={order} file={file} onClose={() => setOpen(undefined)} />}
    </>
  );
}
