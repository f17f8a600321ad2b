import { carrierName, type ParcelLine, statusFilters } from "@handtrail/domain";
import type { ReactNode } from "react";
import { registerCalls } from "../../../api/reports";
import { useParcelStory } from "../../../store/parcel";
import { useProfile } from "../../../store/shift";
import { Awaiting } from "../../Blank";
import { CustodyActions } from "../../custody/CustodyActions";
import { ParcelFacts } from "../../parcels/ParcelFacts";
import { ParcelHistory } from "../../parcels/ParcelHistory";
import { DamagePill, StandingPill } from "../../parcels/ParcelRow";
import { TrackingNumber } from "../../parcels/TrackingNumber";
import { PillRow } from "../../Pill";
import { Abreast } from "../ConsolePage";
import { useFilters } from "../filters/useFilters";
import type { TableColumn } from "../TableRows";
import { useWhen } from "../useWhen";
import { RecordPage, useRecordId } from "./RecordPage";
import { RegisterPage } from "./RegisterPage";

export const PARCEL_COLUMNS: TableColumn<ParcelLine>[] = [
  {
    heading: "Tracking number",
    share: 1.8,
    cell: (line) => <TrackingNumber value={line.trackingNo} />,
  },
  {
    heading: "Status",
    cell: (line) => (
      <PillRow>
        <StandingPill parcel={line} />
        {line.damaged && <DamagePill />}
      </PillRow>
    ),
  },
  { heading: "Recipient", share: 1.2, cell: (line) => line.personName },
  { heading: "Carrier", share: 0.7, cell: (line) => carrierName(line.carrier) },
  { heading: "Where", cell: (line) => [line.siteName, line.binName].filter(Boolean).join("\n") },
];

export function ParcelListPage(): ReactNode {
  const when = useWhen();
  const { module, status } = useFilters("module", "status").values;
  const { modules } = useProfile();
  const moduleStatuses = statusFilters(modules.filter((name) => !module || name === module));
  // The selected status stays listed after switching to a module that does not have it.
  const statuses = statusFilters(modules).filter(
    ({ value }) => value === status || moduleStatuses.some((option) => option.value === value),
  );
  return (
    <RegisterPage
      byModule
      title="Packages"
      calls={registerCalls.packages}
      searchLabel="Number, employee, order or customer"
      statuses={statuses}
      columns={[...PARCEL_COLUMNS, { heading: "Received", cell: (line) => when(line.createdAt) }]}
      blank={{
        icon: "cube-outline",
        title: "No packages yet",
        hint: "Tap Receive in the app, and the package shows here.",
      }}
    />
  );
}

export function ParcelPage(): ReactNode {
  const story = useParcelStory(useRecordId());
  const { parcel } = story;
  return (
    <RecordPage title="Package" register="packages" inApp={parcel && `/packages/${parcel.id}`}>
      {parcel ? (
        <Abreast>
          <>
            <ParcelFacts parcel={parcel} />
            <CustodyActions parcel={parcel} />
          </>
          <ParcelHistory story={story} />
        </Abreast>
      ) : (
        <Awaiting error={story.error} retry={story.reload} />
      )}
    </RecordPage>
  );
}
