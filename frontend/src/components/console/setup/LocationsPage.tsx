import {
  type BinLabelQuery,
  binName,
  countOf,
  findBins,
  SIZE_NAMES,
  type StorageLocation,
} from "@handtrail/domain";
import { type ReactNode, useState } from "react";
import { binLabelsUrl } from "../../../api/directory";
import { useTask } from "../../../hooks/useTask";
import { printPdf } from "../../../lib/documents";
import { useBins } from "../../../store/bins";
import { useLocationEditor } from "../../../store/directory";
import { useProfile, useShift, useWorkView } from "../../../store/shift";
import { Button } from "../../Button";
import { LocationDialog } from "../../directory/LocationDialog";
import { ChoiceBox } from "../../Field";
import { Pill } from "../../Pill";
import { SearchBox } from "../../SearchBox";
import { Abreast, ConsolePage } from "../ConsolePage";
import { DataTable } from "../DataTable";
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
  const [siteId, setSiteId] = useState(user.siteId);
  const [wantedZone, setZone] = useState("");
  const [query, setQuery] = useState("");
  const [editing, setEditing] = useState<{ location?: StorageLocation }>();
  const [generating, setGenerating] = useState(false);

  const { complete } = useWorkView().holdings;
  const bins = useBins(siteId);
  const zones = [...new Set(bins.map((bin) => bin.zone))];
  const zone = zones.includes(wantedZone) ? wantedZone : "";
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
      <Abreast least={150}>
        {sites.length > 1 && (
          <ChoiceBox
            label="Site"
            options={sites.map(({ id, name }) => ({ value: id, label: name }))}
            value={siteId}
            onChange={setSiteId}
          />
        )}
        <ChoiceBox
          label="Zone"
          options={["", ...zones].map((value) => ({ value, label: value || "All zones" }))}
          value={zone}
          onChange={setZone}
        />
        <SearchBox
          label="Search"
          hideLabel={false}
          placeholder="A-3"
          value={query}
          onChangeText={setQuery}
        />
      </Abreast>
      <DataTable
        key={`${siteId} ${zone} ${query}`}
        label="Locations"
        list={{ items: complete || bins.length > 0 ? shown : undefined }}
        columns={COLUMNS}
        buttons={[
          {
            icon: "print-outline",
            label: (bin) => `Print the label of ${binName(bin)}`,
            onPress: ({ id }) => print.run({ locationId: id }),
          },
          {
            icon: "pencil-outline",
            label: (bin) => `Edit ${binName(bin)}`,
            onPress: (location) => setEditing({ location }),
          },
          { icon: "trash-outline", label: (bin) => `Delete ${binName(bin)}`, onPress: remove },
        ]}
        blank={
          bins.length > 0
            ? {
                icon: "search-outline",
                title: "No location matches",
                hint: "Check the spelling, or choose another zone.",
              }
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
