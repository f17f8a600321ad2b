import {
  binName,
  carrierName,
  daysOverlong,
  type LedgerView,
  type Parcel,
  standingName,
} from "@handtrail/domain";
import { router } from "expo-router";
import type { ComponentProps, ReactNode } from "react";
import { timeAgo } from "../../lib/times";
import type { WorkView } from "../../services/workView";
import { useShift } from "../../store/shift";
import { Pill, PillRow } from "../Pill";
import { Row } from "../Row";
import { STATUS_LOOKS } from "./looks";
import { TrackingNumber } from "./TrackingNumber";

export function StandingPill({
  parcel,
}: {
  parcel: Pick<Parcel, "status" | "closedReason">;
}): ReactNode {
  return (
    <Pill
      label={standingName(parcel)}
      tone={parcel.closedReason ? "neutral" : STATUS_LOOKS[parcel.status].tone}
    />
  );
}

export function PendingPill(): ReactNode {
  return <Pill label="Pending" tone="neutral" icon="cloud-upload-outline" />;
}

export function DamagePill(): ReactNode {
  return <Pill label="Damaged" tone="bad" icon="warning-outline" />;
}

/** The employee, the customer, or the name on the label. */
export function personOf(parcel: Parcel, ledger: LedgerView): string | null | undefined {
  if (parcel.orderId) return ledger.orders.get(parcel.orderId)?.customerName;
  return parcel.recipientEmployeeId
    ? ledger.employees.get(parcel.recipientEmployeeId)?.name
    : parcel.addressee;
}

export function binOf({ locationId }: Parcel, ledger: LedgerView): string | undefined {
  const location = locationId && ledger.locations.get(locationId);
  return location ? binName(location) : undefined;
}

type ParcelRowProps = { parcel: Parcel; view: WorkView } & Partial<ComponentProps<typeof Row>>;

/** Opens the parcel, unless it is told to do something else. */
export function ParcelRow({ parcel, view, ...row }: ParcelRowProps): ReactNode {
  const pending = view.isPending(parcel.id);
  const days = daysOverlong(parcel, useShift().device.now());
  return (
    <Row
      {...STATUS_LOOKS[parcel.status]}
      title={<TrackingNumber value={parcel.trackingNo} />}
      facts={[
        binOf(parcel, view.ledger),
        personOf(parcel, view.ledger) ?? carrierName(parcel.carrier),
        !days && timeAgo(parcel.statusAt),
      ]}
      end={<StandingPill parcel={parcel} />}
      onPress={() => router.navigate(`/packages/${parcel.id}`)}
      {...row}
    >
      {(pending || parcel.damaged || days) && (
        <PillRow>
          {days && <Pill label={`${days} days old`} tone="bad" icon="hourglass-outline" />}
          {parcel.damaged && <DamagePill />}
          {pending && <PendingPill />}
        </PillRow>
      )}
    </Row>
  );
}
