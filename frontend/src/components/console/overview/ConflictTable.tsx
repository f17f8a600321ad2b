import { eventTitle, type OpenConflict, standingName } from "@handtrail/domain";
import type { ReactNode } from "react";
import { conflictDismissal, openConflicts } from "../../../api/conflicts";
import { useTask } from "../../../hooks/useTask";
import { useAdminChange } from "../../../store/editor";
import { usePrompts } from "../../../store/prompts";
import { useRemoteList } from "../../../store/remote";
import { Section } from "../../Card";
import { Notice } from "../../Notice";
import { StandingPill } from "../../parcels/ParcelRow";
import { TrackingNumber } from "../../parcels/TrackingNumber";
import { DataTable } from "../DataTable";
import { useWhen } from "../useWhen";

/** Scans that lost to someone else's, until a person has looked at them. */
export function ConflictTable({ siteId }: { siteId?: string }): ReactNode {
  const when = useWhen();
  const send = useAdminChange();
  const { ask } = usePrompts();
  const list = useRemoteList(["/conflicts", siteId], (backend, cursor) =>
    backend.call(openConflicts({ siteId, cursor })),
  );
  const dismiss = useTask(async ({ id, package: parcel }: OpenConflict) => {
    const message = `${parcel.trackingNo} stays "${standingName(parcel)}". The scan that lost stays in its history, marked as not applied.`;
    if (await ask({ title: "Dismiss this conflict?", message, confirm: "Dismiss" }))
      await send(conflictDismissal(id));
  });

  if (list.items?.length === 0 && !list.error)
    return <Notice tone="good" message="No open sync conflicts" />;
  return (
    <Section title="Open sync conflicts">
      <DataTable
        label="Open sync conflicts"
        list={list}
        pageRows={5}
        hrefOf={(conflict) => `/console/packages/${conflict.package.id}`}
        columns={[
          {
            heading: "Tracking number",
            share: 1.6,
            cell: (conflict) => <TrackingNumber value={conflict.package.trackingNo} />,
          },
          {
            heading: "Not applied",
            share: 1.4,
            cell: ({ event }) =>
              [eventTitle(event), event.signedBy ?? event.recipientName]
                .filter(Boolean)
                .join(" · "),
          },
          { heading: "Stands as", cell: (conflict) => <StandingPill parcel={conflict.package} /> },
          {
            heading: "By",
            cell: ({ event }) => [event.userName, event.siteName].filter(Boolean).join("\n"),
          },
          { heading: "When", cell: ({ createdAt }) => when(createdAt) },
        ]}
        buttons={[
          {
            icon: "checkmark-outline",
            label: (conflict) => `Dismiss conflict on ${conflict.package.trackingNo}`,
            onPress: dismiss.run,
          },
        ]}
      />
    </Section>
  );
}
