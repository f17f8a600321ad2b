import { IMPORT_FIELD_NAMES, type ImportField } from "@handtrail/domain";
import type { ReactNode } from "react";
import { Section } from "../../Card";
import { DataTable } from "../DataTable";

const FIELD_EXAMPLES: { id: ImportField; example: string; note: string }[] = [
  { id: "name", example: "Ann Reed", note: "Required. First and last name can be two columns." },
  { id: "staffNo", example: "00123", note: "Finds the same person in the next import." },
  { id: "email", example: "ann@example.com", note: "Where mails about their parcels go." },
  { id: "department", example: "Finance", note: "Clerks can search by it." },
  { id: "desk", example: "2.14", note: "Where clerks deliver." },
  { id: "active", example: "Active", note: "Inactive employees cannot be assigned parcels." },
];

/** Lists the columns that an import file can have. */
export function ImportExample(): ReactNode {
  return (
    <Section title="Columns, in any order">
      <DataTable
        label="Columns"
        list={{ items: FIELD_EXAMPLES }}
        columns={[
          { heading: "Column", cell: ({ id }) => IMPORT_FIELD_NAMES[id] },
          { heading: "Example", cell: ({ example }) => example },
          { heading: "Use", share: 2.5, cell: ({ note }) => note },
        ]}
      />
    </Section>
  );
}
