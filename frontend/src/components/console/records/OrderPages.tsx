import { orderStatusSchema, STATUS_NAMES } from "@handtrail/domain";
import type { ReactNode } from "react";
import { registerCalls } from "../../../api/reports";
import { useOrderFile } from "../../../store/order";
import { OrderPill } from "../../counter/OrderRow";
import { OrderStory } from "../../counter/OrderStory";
import { EraseButton } from "../../custody/EraseButton";
import { useWhen } from "../useWhen";
import { openRecord, RecordPage, useRecordId } from "./RecordPage";
import { RegisterPage } from "./RegisterPage";

export function OrderListPage(): ReactNode {
  const when = useWhen();
  return (
    <RegisterPage
      title="Orders"
      calls={registerCalls.orders}
      searchLabel="Order number, name, email or phone"
      statuses={orderStatusSchema.options.map((value) => ({ value, label: STATUS_NAMES[value] }))}
      columns={[
        { heading: "Order", share: 1.2, cell: (line) => line.orderNo },
        { heading: "Status", cell: (line) => <OrderPill order={line} /> },
        { heading: "Customer", share: 1.2, cell: (line) => line.customerName },
        {
          heading: "Contact",
          share: 1.6,
          cell: (line) => [line.customerEmail, line.customerPhone].filter(Boolean).join("\n"),
        },
        { heading: "Site", cell: (line) => line.siteName },
        { heading: "Received", cell: (line) => when(line.createdAt) },
      ]}
      blank={{
        icon: "bag-handle-outline",
        title: "No orders yet",
        hint: "Receive one on the app's Click & Collect tab, and it shows here.",
      }}
    />
  );
}

export function OrderPage(): ReactNode {
  const id = useRecordId();
  const { order, reload } = useOrderFile(id);
  return (
    <RecordPage
      title="Order"
      register="orders"
      inApp={order && `/counter/orders/${id}`}
      actions={
        order && (
          <EraseButton kind="customer" id={order.id} name={order.customerName} onErased={reload} />
        )
      }
    >
      <OrderStory id={id} onOpenParcel={(parcel) => openRecord("packages", parcel.id)} />
    </RecordPage>
  );
}
