import { believedTime, eventTitle, kindOf, STATUS_NAMES } from "@handtrail/domain";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { isFinal } from "../../api/backend";
import { clockTime } from "../../lib/times";
import type { LostWork } from "../../services/attention";
import { useParcelStory } from "../../store/parcel";
import { useWorkView } from "../../store/shift";
import { Awaiting } from "../Blank";
import { Card, Section } from "../Card";
import { STATUS_LOOKS } from "../parcels/looks";
import { ParcelRow, personOf } from "../parcels/ParcelRow";
import { Pill } from "../Pill";
import { Row } from "../Row";

function Standing({ children }: { children: ReactNode }): ReactNode {
  return (
    <Section title="As it stands now">
      <Card flush>{children}</Card>
    </Section>
  );
}

function ParcelNow({ id }: { id: string }): ReactNode {
  const view = useWorkView();
  const { parcel, events, error, reload } = useParcelStory(id);
  if (!parcel) return !isFinal(error) && <Awaiting error={error} retry={reload} />;
  const last = events.findLast(
    ({ applied, type }) => applied && type !== "other" && type !== "photo",
  );
  return (
    <Standing>
      <ParcelRow parcel={parcel} view={view} facts={[]} />
      <Row
        icon="person-outline"
        caption="Recipient now"
        title={personOf(parcel, view.ledger) ?? "Nobody yet"}
      />
      {last && (
        <Row
          icon="time-outline"
          caption="Last change"
          title={eventTitle(last)}
          facts={[last.userName, clockTime(believedTime(last), view.profile.company.timezone)]}
        />
      )}
    </Standing>
  );
}

function OrderNow({ id }: { id: string }): ReactNode {
  const order = useWorkView().order(id);
  if (!order) return null;
  const look = STATUS_LOOKS[order.status];
  return (
    <Standing>
      <Row
        {...look}
        title={`Order ${order.orderNo}`}
        facts={[order.customerName]}
        end={<Pill label={STATUS_NAMES[order.status]} tone={look.tone} />}
        onPress={() => router.navigate(`/counter/orders/${order.id}`)}
      />
    </Standing>
  );
}

/** The record that lost work was meant for, or the one that has its number. */
export function RecordNow({ work }: { work: LostWork }): ReactNode {
  const [{ action, parked }] = work.items;
  const isHeldParcel = !!useWorkView().parcel(parked?.recordId ?? "");
  // An action without a version was to make its record, so there is none unless a twin is named.
  const id = parked?.recordId ?? (action.version ? work.id : undefined);
  if (!id) return null;
  return isHeldParcel || kindOf(action.type) === "packages" ? (
    <ParcelNow id={id} />
  ) : (
    <OrderNow id={id} />
  );
}
