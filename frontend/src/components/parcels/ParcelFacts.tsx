import { carrierName, countOf, DAMAGE_NAMES, type Parcel, whereabouts } from "@handtrail/domain";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { Text } from "react-native";
import { font } from "../../../constants/tokens";
import { useWorkView } from "../../store/shift";
import { Card } from "../Card";
import { PillRow } from "../Pill";
import { Row } from "../Row";
import { binOf, DamagePill, PendingPill, StandingPill } from "./ParcelRow";
import { TrackingNumber } from "./TrackingNumber";

interface ParcelFactsProps {
  parcel: Parcel;
  /** Opens its order or its master. */
  onOpen?(kind: "orders" | "masters", id: string): void;
}

function openInApp(kind: "orders" | "masters", id: string): void {
  router.navigate(`/${kind === "orders" ? "counter" : "dock"}/${kind}/${id}`);
}

/** What a parcel is, whose it is, and where. */
export function ParcelFacts({ parcel, onOpen = openInApp }: ParcelFactsProps): ReactNode {
  const view = useWorkView();
  const { ledger, profile } = view;
  const { recipientEmployeeId, orderId, masterId, addressee, damageType } = parcel;
  const employee = recipientEmployeeId ? ledger.employees.get(recipientEmployeeId) : undefined;
  const order = orderId ? ledger.orders.get(orderId) : undefined;
  const bin = binOf(parcel, ledger);
  const otherSite = profile.sites.find(
    ({ id }) => id === parcel.siteId && id !== profile.user.siteId,
  );
  const measures = [
    carrierName(parcel.carrier),
    countOf(parcel.pieces, "piece"),
    parcel.weightKg && `${parcel.weightKg} kg`,
  ];

  const rows = [
    employee && (
      <Row
        key="employee"
        icon="person-outline"
        caption={parcel.status === "desk_pickup" ? "Collected from" : "Recipient"}
        title={employee.name}
        facts={[whereabouts(employee)]}
      />
    ),
    addressee && (
      <Row
        key="addressee"
        icon="help-outline"
        tone="warning"
        caption="Name on the label"
        title={addressee}
      />
    ),
    orderId && (
      <Row
        key="order"
        icon="bag-handle-outline"
        caption="Customer"
        title={order?.customerName ?? "Open the order"}
        facts={[order && `Order ${order.orderNo}`]}
        onPress={() => onOpen("orders", orderId)}
      />
    ),
    masterId && (
      <Row
        key="master"
        icon="layers-outline"
        caption="Master shipment"
        title={ledger.masters.get(masterId)?.reference ?? "Open the master"}
        onPress={() => onOpen("masters", masterId)}
      />
    ),
    bin && (
      <Row
        key="bin"
        icon="location-outline"
        caption="Location"
        title={<Text style={font.figure}>{bin}</Text>}
      />
    ),
    otherSite && (
      <Row
        key="site"
        icon="business-outline"
        tone="info"
        caption="At another site"
        title={otherSite.name}
      />
    ),
    damageType && (
      <Row
        key="damage"
        icon="warning-outline"
        tone="bad"
        caption="Damage"
        title={DAMAGE_NAMES[damageType]}
      />
    ),
  ].filter(Boolean);

  return (
    <>
      <Card>
        <TrackingNumber whole value={parcel.trackingNo} />
        <PillRow>
          <StandingPill parcel={parcel} />
          {parcel.damaged && <DamagePill />}
          {view.isPending(parcel.id) && <PendingPill />}
        </PillRow>
        <Text style={font.line}>{measures.filter(Boolean).join(" · ")}</Text>
      </Card>
      {rows.length > 0 && <Card flush>{rows}</Card>}
    </>
  );
}
