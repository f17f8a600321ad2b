import { countOf, loadWeight, MASTER_STAGE_NAMES, masterStatusSchema } from "@handtrail/domain";
import type { ReactNode } from "react";
import { registerCalls } from "../../../api/reports";
import { useMaster } from "../../../store/master";
import { StagePill } from "../../dock/MasterRow";
import { MasterStory } from "../../dock/MasterStory";
import { useWhen } from "../useWhen";
import { openRecord, RecordPage, useRecordId } from "./RecordPage";
import { RegisterPage } from "./RegisterPage";

export function MasterListPage(): ReactNode {
  const when = useWhen();
  return (
    <RegisterPage
      title="Masters"
      calls={registerCalls.masters}
      searchLabel="Reference, SSCC, destination or carrier"
      statuses={masterStatusSchema.options.map((value) => ({
        value,
        label: MASTER_STAGE_NAMES[value],
      }))}
      columns={[
        { heading: "Reference", share: 1.4, cell: (line) => line.reference },
        { heading: "Status", share: 0.8, cell: (line) => <StagePill master={line} /> },
        {
          heading: "Load",
          cell: (line) => `${countOf(line.childCount, "carton")}\n${loadWeight(line)}`,
        },
        { heading: "From", cell: (line) => line.siteName },
        { heading: "To", share: 1.4, cell: (line) => line.destination },
        { heading: "Opened", cell: (line) => when(line.createdAt) },
      ]}
      blank={{
        icon: "layers-outline",
        title: "No master shipments yet",
        hint: "Start one on the app's Crossdock tab, and it shows here.",
      }}
    />
  );
}

export function MasterPage(): ReactNode {
  const id = useRecordId();
  const { master } = useMaster(id);
  return (
    <RecordPage title="Master shipment" register="masters" inApp={master && `/dock/masters/${id}`}>
      <MasterStory id={id} onOpenCarton={(carton) => openRecord("packages", carton)} />
    </RecordPage>
  );
}
