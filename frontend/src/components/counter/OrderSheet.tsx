import type { Order } from "@handtrail/domain";
import type { ReactNode } from "react";
import { findOrders } from "../../services/orderBook";
import { Blank } from "../Blank";
import { PickerSheet } from "../PickerSheet";
import { OrderRow } from "./OrderRow";

interface OrderSheetProps {
  title: string;
  orders: Order[];
  onPick(order: Order): void;
  /** Takes what a hand scanner types into the search box. */
  onScan?(raw: string): unknown;
  onClose(): void;
}

export function OrderSheet({ title, orders, onPick, onScan, onClose }: OrderSheetProps): ReactNode {
  return (
    <PickerSheet
      typeFirst
      title={title}
      searchLabel="Name, order number or phone"
      onScan={onScan}
      onClose={onClose}
      find={(query) => findOrders(orders, query)}
      row={(order) => (
        <OrderRow withPhone order={order} onPress={() => (onClose(), onPick(order))} />
      )}
      blank={() => (
        <Blank
          icon="bag-handle-outline"
          title="No such order here"
          hint="Try the last digits of the phone number. The Search tab has older orders and other sites."
        />
      )}
    />
  );
}
