import { type Order, orderNoField, STATUS_NAMES } from "@handtrail/domain";
import { router, useLocalSearchParams } from "expo-router";
import { type ReactNode, useState } from "react";
import { useTask } from "../../hooks/useTask";
import { lookUpOrder } from "../../services/orderBook";
import { usePrompts } from "../../store/prompts";
import { useShift, useWorkView } from "../../store/shift";
import { Button } from "../Button";
import { type Scan, type ScanAnswer, Scanner } from "../scan/Scanner";
import { Screen } from "../Screen";
import { NewOrderForm, type OrderNumber } from "./NewOrderForm";
import { OrderSheet } from "./OrderSheet";

/** Scan the number, then say whose it is. With `trackingNo`, that received parcel joins the order. */
export function ReceiveOrder(): ReactNode {
  const { trackingNo } = useLocalSearchParams<{ trackingNo?: string }>();
  const shift = useShift();
  const view = useWorkView();
  const { toast } = usePrompts();
  const [number, setNumber] = useState<OrderNumber>();
  const [choosing, setChoosing] = useState(false);
  const parcel = trackingNo ? { trackingNo, carrier: null, verbatim: true } : undefined;

  async function joinTo(order: Order): Promise<void> {
    await shift.record({ type: "order.parcel_added", recordId: order.id, values: parcel });
    toast(`Added to order ${order.orderNo}`);
    router.replace(`/counter/orders/${order.id}`);
  }
  const join = useTask(joinTo);

  function begin(read: OrderNumber): ScanAnswer {
    setNumber((first) => first ?? read);
    return { signal: "good" };
  }

  async function onScan({ raw }: Scan): Promise<ScanAnswer> {
    const { data: orderNo, error } = orderNoField.safeParse(raw);
    if (!orderNo) return { signal: "refused", message: error?.issues[0]?.message };
    const twin = await lookUpOrder(shift, orderNo);
    if (!twin) return begin({ orderNo });
    if (twin.finishedAt) {
      return {
        signal: "duplicate",
        message: `Order ${orderNo} was already ${STATUS_NAMES[twin.status].toLowerCase()}.`,
        offer: {
          label: "New order, same number",
          take: () => begin({ orderNo, reuseNumber: true }),
        },
      };
    }
    if (parcel) await joinTo(twin);
    else router.replace(`/counter/orders/${twin.id}?scanned=again`);
    return { signal: parcel ? "good" : "duplicate" };
  }

  if (number)
    return <NewOrderForm number={number} parcel={parcel} onRescan={() => setNumber(undefined)} />;
  const otherWay = parcel
    ? { label: "Choose an open order", onPress: () => setChoosing(true) }
    : {
        label: "Receive a package with no order",
        onPress: () => router.replace("/packages/receive?module=click_collect"),
      };
  return (
    <>
      <Screen
        title={parcel ? "Add to an order" : "Receive order"}
        footer={<Button look="outline" {...otherWay} />}
      >
        <Scanner
          label="Order number"
          prompt={
            parcel
              ? `Scan the number of the order that ${trackingNo} belongs to.`
              : "Scan the order number."
          }
          onScan={onScan}
        />
      </Screen>
      {choosing && (
        <OrderSheet
          title="Choose an order"
          orders={view.orders().filter(({ finishedAt }) => !finishedAt)}
          onPick={join.run}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}
