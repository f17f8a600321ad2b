import {
  type BinLabelQuery,
  binName,
  countOf,
  findBins,
  SIZE_NAMES,
  type StorageLocation,
} from "@handtrail/domain";
import { useQuery } from "@tanstack/react-query";
import { type ReactNode, useState } from "react";
import { binLabelsUrl } from "../../../api/directory";
import { useTask } from "../../../hooks/useTask";
import { printPdf } from "../../../lib/documents";
import { useBins } from "../../../store/bins";
import { useLocationEditor } from "../../../store/directory";
import { useProfile, useShift, useWorkView } from "../../../store/shift";
import { Button } from "../../Button";
import { LocationDialog } from "../../directory/LocationDialog";
import { Pill } from "../../Pill";
import { ConsolePage } from "../ConsolePage";
import { DataTable } from "../DataTable";
import {
  ChoiceFilter,
  FilterRow,
  NarrowingFilter,
  nothingMatches,
  SearchFilter,
  useSiteOptions,
} from "../filters/FilterBoxes";
import { useFilters } from "../filters/useFilters";
import type { TableColumn } from "../TableRows";
import { BinRangeDialog } from "./BinRangeDialog";

const COLUMNS: TableColumn<StorageLocation>[] = [
  { heading: "Location", share: 2, cell: binName },
  { heading: "Size", cell: ({ size }) => SIZE_NAMES[size] },
  {
    heading: "Storage",
    cell: ({ chilled }) =>
      chilled ? <Pill tone="info" icon="snow-outline" label="Chilled" /> : "Ambient",
  },
];

export function LocationsPage(): ReactNode {
  const shift = useShift();
  const { user, sites } = useProfile();
  const { remove } = useLocationEditor();
  const filters = useFilters("query", "zone", "siteId");
  const siteOptions = useSiteOptions();
  const siteId = sites.find(({ id }) => id === filters.values.siteId)?.id ?? user.siteId;
  const query = filters.values.query ?? "";
  const [editing, setEditing] = useState<{ location?: StorageLocation }>();
  const [generating, setGenerating] = useState(false);

  const { complete } = useWorkView().holdings;
  // The rows come from the working set. This query only reports a failure of its first download.
  const firstSync = useQuery({
    queryKey: ["first sync"],
    queryFn: () => shift.courier.catchUp().then(() => null),
    enabled: !complete,
  });
  const bins = useBins(siteId);
  const zones = [...new Set(bins.map((bin) => bin.zone))];
  const zone = zones.find((name) => name === filters.values.zone) ?? "";
  const shown = findBins(bins, query).filter((bin) => !zone || bin.zone === zone);
  const print = useTask(async (which: BinLabelQuery) => {
    const url = binLabelsUrl({ siteId, ...which });
    await printPdf(
      "bin-labels.pdf",
      await shift.online("Printing", (backend) => backend.download(url)),
    );
  });

  return (
    <ConsolePage
      title="Locations"
      subtitle="The zones, shelves and bins where parcels wait"
      actions={
        <>
          {shown.length > 0 && (
            <Button
              look="outline"
              icon="print-outline"
              label={`Print ${countOf(shown.length, "label")}`}
              busy={print.busy}
              onPress={() => print.run({ zone, query })}
            />
          )}
          <Button
            look="outline"
            icon="add-outline"
            label="Add location"
            onPress={() => setEditing({})}
          />
          <Button icon="grid-outline" label="Generate bins" onPress={() => setGenerating(true)} />
        </>
      }
    >
      <FilterRow>
        <SearchFilter label="Search locations" {...filters.control("query")} />
        <NarrowingFilter
          label="Zone"
          all="All zones"
          options={zones.map((value) => ({ value, label: value }))}
          value={zone}
          onChange={filters.control("zone").onChange}
        />
        {siteOptions.length > 1 && (
          <ChoiceFilter
            label="Site"
            options={siteOptions}
            value={siteId}
            onChange={filters.control("siteId").onChange}
          />
        )}
      </FilterRow>
      <DataTable
        label="Locations"
        list={{
          items: complete || bins.length > 0 ? shown : undefined,
          error: complete ? null : firstSync.error,
          reload: firstSync.refetch,
        }}
        paging={filters.paging}
        columns={COLUMNS}
        buttons={[
          {
            icon: "print-outline",
            label: (bin) => `Print the label of ${binName(bin)}`,
            onPress: ({ id }) => print.run({ locationId: id }),
          },
          {
            icon: "create-outline",
            label: (bin) => `Edit ${binName(bin)}`,
            onPress: (location) => setEditing({ location }),
          },
          { icon: "trash-outline", label: (bin) => `Delete ${binName(bin)}`, onPress: remove },
        ]}
        blank={
          bins.length > 0
            ? nothingMatches(() => filters.control("query").onChange(""))
            : {
                icon: "location-outline",
                title: "No locations yet",
                hint: "Press Generate bins to add whole zones at once.",
              }
        }
      />
      {editing && (
        <LocationDialog {...editing} siteId={siteId} onClose={() => setEditing(undefined)} />
      )}
      {generating && <BinRangeDialog siteId={siteId} onClose={() => setGenerating(false)} />}
    </ConsolePage>
  );
}
