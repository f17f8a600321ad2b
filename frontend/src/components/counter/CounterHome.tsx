import { countOf, type Order, type Parcel } from "@handtrail/domain";
import { router } from "expo-router";
import { type ReactNode, useMemo, useState } from "react";
import { useTask } from "../../hooks/useTask";
import { startOfToday } from "../../lib/times";
import { notifyAll, tallyWords } from "../../services/notifyAll";
import { type CounterPile, counterPiles, looseParcels } from "../../services/orderBook";
import { useNotifier } from "../../store/notifier";
import { usePrompts } from "../../store/prompts";
import { useShift, useWorkView } from "../../store/shift";
import { Button, IconButton } from "../Button";
import { ParcelRow } from "../parcels/ParcelRow";
import { Pill } from "../Pill";
import { type Pile, WorkList } from "../WorkList";
import { OrderRow } from "./OrderRow";
import { OrderSheet } from "./OrderSheet";

const PILES: (Omit<Pile<never>, "items"> & { key: CounterPile })[] = [
  {
    key: "toShelve",
    label: "To shelve",
    icon: "cube-outline",
    tone: "accent",
    blank: { title: "No orders to shelve – tap Receive", hint: "Scan an order number to start." },
  },
  {
    key: "toNotify",
    label: "To notify",
    icon: "notifications-outline",
    tone: "info",
    blank: { title: "Nobody to notify", hint: "Shelve an order, and it shows here." },
  },
  {
    key: "waiting",
    label: "Waiting",
    icon: "hourglass-outline",
    tone: "brand",
    blank: { title: "No order is waiting", hint: "Notify a customer, and their order shows here." },
  },
  {
    key: "overdue",
    label: "Overdue",
    icon: "alarm-outline",
    tone: "warning",
    blank: {
      title: "Nothing is overdue",
      hint: "Orders past their deadline show here, to re-notify or return.",
    },
  },
  {
    key: "locked",
    label: "Locked",
    icon: "lock-closed-outline",
    tone: "bad",
    blank: {
      title: "Nothing is locked",
      hint: "Orders with too many wrong codes show here, to re-notify.",
    },
  },
  {
    key: "done",
    label: "Done today",
    icon: "bag-check-outline",
    tone: "good",
    blank: { title: "Nothing done yet today", hint: "Tap Pickup when a customer comes." },
  },
];

function useNotifyAll(orders: Order[]): Pile<Order>["link"] {
  const shift = useShift();
  const notifier = useNotifier();
  const { ask, toast } = usePrompts();
  const [progress, setProgress] = useState<string>();
  const { run } = useTask(async () => {
    const title = `Notify ${countOf(orders.length, "customer")}?`;
    const message = "Each gets their PIN and QR code by email, text or both.";
    if (!(await ask({ title, message, confirm: "Send" }))) return;
    const tally = await notifyAll(shift, notifier, orders, (done) =>
      setProgress(`Sending ${done + 1} of ${orders.length}`),
    ).finally(() => setProgress(undefined));
    toast(tallyWords(tally), tally.queued + tally.failed > 0 ? "warning" : "good");
  });
  return { label: progress ?? "Notify all", onPress: run };
}

export function CounterHome(): ReactNode {
  const { device } = useShift();
  const view = useWorkView();
  const [finding, setFinding] = useState(false);
  const today = startOfToday(view.profile.company.timezone);
  const { ready, items } = useMemo(() => {
    const piles = counterPiles(view.orders(), view.ledger, device.now(), today);
    const toShelve = [...looseParcels(view.parcels()), ...piles.toShelve];
    return { ready: piles.toNotify, items: { ...piles, toShelve } };
  }, [view, device, today]);
  const notifyReady = useNotifyAll(ready);

  const row = (item: Order | Parcel): ReactNode =>
    "orderNo" in item ? (
      <OrderRow order={item} />
    ) : (
      <ParcelRow parcel={item} view={view} end={<Pill label="No order" tone="warning" />} />
    );
  return (
    <>
      <WorkList
        module="click_collect"
        piles={PILES.map((pile) => ({
          ...pile,
          items: items[pile.key],
          link: pile.key === "toNotify" ? notifyReady : undefined,
        }))}
        row={row}
        tools={
          <IconButton
            icon="search-outline"
            label="Find an order"
            onPress={() => setFinding(true)}
          />
        }
        secondaryButtons={
          <Button
            grow
            look="outline"
            icon="scan-outline"
            label="Receive"
            onPress={() => router.navigate("/counter/receive")}
          />
        }
        primaryButton={
          <Button
            grow
            icon="qr-code-outline"
            label="Pickup"
            onPress={() => router.navigate("/counter/pickup")}
          />
        }
      />
      {finding && (
        <OrderSheet
          title="Find an order"
          orders={view.orders()}
          onPick={({ id }) => router.navigate(`/counter/orders/${id}`)}
          onClose={() => setFinding(false)}
        />
      )}
    </>
  );
}
