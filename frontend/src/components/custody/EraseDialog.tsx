import {
  countOf,
  type ErasableKind,
  erasureObstacle,
  listDefaultOrderIds,
  type Order,
} from "@handtrail/domain";
import { type ReactNode, useState } from "react";
import { Text, View } from "react-native";
import { font } from "../../../constants/tokens";
import { erasureCalls } from "../../api/custody";
import { explain, useTask } from "../../hooks/useTask";
import { useAdminChange } from "../../store/editor";
import { usePrompts } from "../../store/prompts";
import { useRemote } from "../../store/remote";
import { Awaiting } from "../Blank";
import { Button } from "../Button";
import { Dialog } from "../Dialog";
import { Notice } from "../Notice";
import { Row } from "../Row";

export interface ErasureSubject {
  kind: ErasableKind;
  /** The employee's id, or that of one of the customer's orders. */
  id: string;
  name: string;
  onErased?(): void;
}

const WHAT_GOES: Record<ErasableKind, string> = {
  customer:
    "Their name and contact details go for good, with the notes and photos on their orders.",
  employee:
    "They leave the directory. Their name, contact details and signatures go for good, with the notes and photos on their parcels.",
};

export function EraseDialog({
  kind,
  id,
  name,
  onErased,
  onClose,
}: ErasureSubject & { onClose(): void }): ReactNode {
  const send = useAdminChange();
  const { toast } = usePrompts();
  const { data: plan, error, refetch } = useRemote(erasureCalls.plan(kind, id));
  const [checkedByOrderId, setCheckedByOrderId] = useState<Record<string, boolean>>({});
  const [fault, setFault] = useState<string>();

  const { orders = [], openParcels = [] } = plan ?? {};
  const others = orders.filter((order) => order.id !== id);
  const defaultOrderIds = listDefaultOrderIds(orders);
  const isChecked = (order: Order): boolean =>
    checkedByOrderId[order.id] ?? defaultOrderIds.includes(order.id);
  const toggleOrder = (order: Order): void =>
    setCheckedByOrderId({ ...checkedByOrderId, [order.id]: !isChecked(order) });
  const otherOrderIds = others.filter(isChecked).map((order) => order.id);

  const erase = useTask(
    async () => {
      const { orders, parcels } = await send(erasureCalls.erase(kind, id, otherOrderIds));
      const from =
        kind === "customer"
          ? countOf(orders, "order")
          : `the directory and ${countOf(parcels, "parcel")}`;
      toast(`Erased from ${from}`);
      onClose();
      onErased?.();
    },
    (failure) => setFault(explain(failure)),
  );

  const openOrders = orders.filter(
    (order) => !order.finishedAt && (order.id === id || isChecked(order)),
  );
  const obstacle = erasureObstacle(kind, [...openParcels, ...openOrders.map((it) => it.orderNo)]);

  return (
    <Dialog
      title={`Erase ${name}?`}
      fault={fault}
      onClose={onClose}
      footer={
        <>
          <Button grow look="outline" label="Cancel" onPress={onClose} />
          <Button
            grow
            look="danger"
            label="Erase for good"
            disabled={!plan || !!obstacle}
            busy={erase.busy}
            onPress={erase.run}
          />
        </>
      }
    >
      <Text style={font.body}>{WHAT_GOES[kind]} This cannot be undone.</Text>
      <Text style={font.line}>
        Which staff handled each parcel, when and where stays on record and can still be verified.
      </Text>
      {!plan && <Awaiting error={error} retry={refetch} />}
      {!!obstacle && <Notice tone="warning" message={obstacle} />}
      {others.length > 0 && (
        <View>
          <Text style={font.label}>
            These orders have the same email or phone. Tick those that are theirs, to erase them
            too.
          </Text>
          {others.map((order) => (
            <Row
              key={order.id}
              icon="bag-handle-outline"
              title={order.customerName}
              facts={[order.orderNo, order.customerEmail, order.customerPhone]}
              checked={isChecked(order)}
              onPress={() => toggleOrder(order)}
            />
          ))}
        </View>
      )}
      {plan?.more && (
        <Notice
          tone="info"
          message="Yet more orders have this email or phone. Search again afterwards to erase those."
        />
      )}
    </Dialog>
  );
}
