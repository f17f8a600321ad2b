import type { ImportReport, ImportRow, ImportVerdict } from "@handtrail/domain";
import { type ReactNode, useState } from "react";
import { Text } from "react-native";
import { font } from "../../../../constants/tokens";
import { Chips, optionsOf } from "../../Chips";
import { DataTable } from "../DataTable";

const DETAIL_HEADINGS: Partial<Record<ImportVerdict, string>> = {
  faulty: "Cause",
  changed: "Change",
};
/** The first of these that has rows is shown, until the admin chooses another. */
const BY_URGENCY: ImportVerdict[] = ["faulty", "changed", "new"];

/** The rows of a preview, by what would become of them. */
export function ImportRows({
  preview: { counts, rows },
  deactivateMissing,
}: {
  preview: ImportReport;
  deactivateMissing: boolean;
}): ReactNode {
  const [chosen, choose] = useState<ImportVerdict>();
  const verdict = chosen ?? BY_URGENCY.find((one) => counts[one] > 0) ?? "unchanged";
  const names: Record<ImportVerdict, string> = {
    new: "New",
    faulty: "Faulty",
    changed: "Changed",
    unchanged: "Unchanged",
    missing: deactivateMissing ? "To deactivate" : "Not in the file",
  };
  const items = rows
    .filter((row) => row.verdict === verdict)
    .map((row, index) => ({ ...row, id: String(index) }));

  return (
    <>
      <Chips
        label="Rows to show"
        options={optionsOf(names).map((option) => ({ ...option, count: counts[option.value] }))}
        value={verdict}
        onChange={choose}
      />
      <DataTable<ImportRow & { id: string }>
        key={verdict}
        label={names[verdict]}
        list={{ items }}
        columns={[
          { heading: "Name", share: 3, cell: ({ name }) => name },
          { heading: "Row", cell: ({ line }) => line },
          // Not plain text, which the table would cut short.
          {
            heading: DETAIL_HEADINGS[verdict] ?? "Details",
            share: 8,
            cell: ({ detail }) => detail && <Text style={font.line}>{detail}</Text>,
          },
        ]}
        blank={{ icon: "list-outline", title: "None", hint: "Choose another group above." }}
      />
      {items.length < counts[verdict] && (
        <Text style={font.line}>The first {items.length} are listed.</Text>
      )}
    </>
  );
}
