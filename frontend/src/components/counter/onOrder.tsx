import type { Order } from "@handtrail/domain";
import { useLocalSearchParams } from "expo-router";
import type { ComponentType, ReactNode } from "react";
import { type OrderFile, useOrderFile } from "../../store/order";
import { Awaiting } from "../Blank";
import { Screen } from "../Screen";

export interface OrderProps {
  order: Order;
  file: OrderFile;
}

/** Makes a route of a screen about the order whose `id` is in the address. */
export function onOrder(Loaded: ComponentType<OrderProps>): ComponentType {
  return function OrderRoute(): ReactNode {
    const { id = "none" } = useLocalSearchParams<{ id?: string }>();
    const file = useOrderFile(id);
    if (file.order) return <Loaded key={id} order={file.order} file={file} />;
    return (
      <Screen title="Order">
        <Awaiting error={file.error} retry={file.reload} />
      </Screen>
    );
  };
}
