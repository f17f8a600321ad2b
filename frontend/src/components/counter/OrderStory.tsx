import { attemptsLeft, countOf, isLocked, type Order, type Parcel } from "@handtrail/domain";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, Text } from "react-native";
import { font } from "../../../constants/tokens";
import { clockTime } from "../../lib/times";
import { type OrderFile, useOrderFile } from "../../store/order";
import { useWorkView } from "../../store/shift";
import { Awaiting, Loading } from "../Blank";
import { Card, Section } from "../Card";
import { Notice } from "../Notice";
import { PendingPill } from "../parcels/ParcelRow";
import { Timeline } from "../parcels/Timeline";
import { Pill, PillRow } from "../Pill";
import { MessageRow } from "./MessageRow";
import { OrderPill } from "./OrderRow";
import { ShelfList } from "./ShelfList";

/** Whose an order is, and how it stands. */
export function OrderFacts({ order }: { order: Order }): ReactNode {
  const view = useWorkView();
  const { company, sites, user } = view.profile;
  const site = order.siteId !== user.siteId && sites.find(({ id }) => id === order.siteId);
  const contacts = [order.customerEmail, order.customerPhone].filter(Boolean).join(" · ");
  const lines = [
    `Order ${order.orderNo}${site ? `, at ${site.name}` : ""}`,
    contacts || "No email or phone number",
    order.pinExpiresAt && `Collect by ${clockTime(order.pinExpiresAt, company.timezone)}`,
  ];
  return (
    <Card>
      <Text selectable style={font.figure}>
        {order.customerName}
      </Text>
      <PillRow>
        <OrderPill order={order} />
        {order.failedAttempts > 0 && !isLocked(order) && (
          <Pill label={`${countOf(attemptsLeft(order), "attempt")} left`} tone="warning" />
        )}
        {view.isPending(order.id) && <PendingPill />}
      </PillRow>
      <Text selectable style={styles.lines}>
        {lines.filter(Boolean).join("\n")}
      </Text>
    </Card>
  );
}

interface ParcelOpener {
  /** Left out, a parcel opens on its phone screen, where its photos and damage are. */
  onOpenParcel?(parcel: Parcel): void;
}

/** An order's parcels, messages and timeline. */
export function OrderHistory({
  file: { order, parcels, notifications, events, loading, error, reload },
  onOpenParcel = ({ id }) => router.navigate(`/packages/${id}`),
}: ParcelOpener & { file: OrderFile }): ReactNode {
  const { timezone } = useWorkView().profile.company;
  return (
    <>
      <Section title={countOf(parcels.length, "parcel")}>
        <ShelfList
          parcels={parcels}
          rowProps={(parcel) => ({ onPress: () => onOpenParcel(parcel) })}
        />
      </Section>
      {notifications.length > 0 && (
        <Section title="Messages">
          <Card flush>
            {notifications.map(({ id, kind, at, ...message }) => (
              <MessageRow
                key={id}
                {...message}
                facts={[kind === "pickup" ? "Pickup codes" : "Reminder", clockTime(at, timezone)]}
              />
            ))}
          </Card>
        </Section>
      )}
      <Section title="Timeline">
        {error && (
          <Notice
            tone="info"
            message="Messages and the full history need a connection."
            action={{ label: "Try again", onPress: reload }}
          />
        )}
        {loading && <Loading />}
        {events.length > 0 && (
          <Card>
            <Timeline events={events} ongoing={!order?.finishedAt} />
          </Card>
        )}
      </Section>
    </>
  );
}

/** All about one order, to read. */
export function OrderStory({ id, onOpenParcel }: ParcelOpener & { id: string }): ReactNode {
  const file = useOrderFile(id);
  if (!file.order) return <Awaiting error={file.error} retry={file.reload} />;
  return (
    <>
      <OrderFacts order={file.order} />
      <OrderHistory file={file} onOpenParcel={onOpenParcel} />
    </>
  );
}

const styles = StyleSheet.create({
  lines: { ...font.line, lineHeight: 20 },
});
