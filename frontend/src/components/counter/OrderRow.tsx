import { isLocked, isOverdue, type Order, parcelsOfOrder, STATUS_NAMES } from "@handtrail/domain";
import { router } from "expo-router";
import type { ComponentProps, ReactNode } from "react";
import { timeAgo } from "../../lib/times";
import { useShift, useWorkView } from "../../store/shift";
import { STATUS_LOOKS } from "../parcels/looks";
import { binOf, DamagePill, PendingPill } from "../parcels/ParcelRow";
import { Pill, PillRow } from "../Pill";
import { Row } from "../Row";

export function OrderPill({ order }: { order: Order }): ReactNode {
  const { device } = useShift();
  if (isLocked(order)) return <Pill label="Locked" tone="bad" />;
  if (isOverdue(order, device.now())) return <Pill label="Overdue" tone="warning" />;
  return <Pill label={STATUS_NAMES[order.status]} tone={STATUS_LOOKS[order.status].tone} />;
}

interface OrderRowProps extends Partial<ComponentProps<typeof Row>> {
  order: Order;
  /** Shows the number's last digits, to tell two customers of one name apart. */
  withPhone?: boolean;
}

/** Opens the order, unless it is told to do something else. */
export function OrderRow({ order, withPhone, ...row }: OrderRowProps): ReactNode {
  const view = useWorkView();
  const parcels = parcelsOfOrder(view.ledger, order.id);
  const bins = new Set(parcels.flatMap((parcel) => binOf(parcel, view.ledger) ?? []));
  const damaged = parcels.some((parcel) => parcel.damaged);
  const pending = view.isPending(order.id);
  return (
    <Row
      {...STATUS_LOOKS[order.status]}
      title={order.customerName}
      facts={[
        order.orderNo,
        withPhone && order.customerPhone && `phone …${order.customerPhone.slice(-4)}`,
        parcels.length > 1 && `${parcels.length} parcels`,
        [...bins].join(", "),
        timeAgo(order.finishedAt ?? order.createdAt),
      ]}
      end={<OrderPill order={order} />}
      onPress={() => router.navigate(`/counter/orders/${order.id}`)}
      {...row}
    >
      {(pending || damaged) && (
        <PillRow>
          {damaged && <DamagePill />}
          {pending && <PendingPill />}
        </PillRow>
      )}
    </Row>
  );
}
