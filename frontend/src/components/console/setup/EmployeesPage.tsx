import { countOf, type Employee, type EmployeeQuery, takesParcels } from "@handtrail/domain";
import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { employeePage } from "../../../api/directory";
import { useSettled } from "../../../hooks/useSettled";
import { useEmployeeEditor } from "../../../store/directory";
import { useRemoteList } from "../../../store/remote";
import { useWorkView } from "../../../store/shift";
import { Button, ButtonRow } from "../../Button";
import { Chips, type Option, optionsOf } from "../../Chips";
import { EraseDialog } from "../../custody/EraseDialog";
import { EmployeeDialog } from "../../directory/EmployeeDialog";
import { Pill } from "../../Pill";
import { SearchBox } from "../../SearchBox";
import { Abreast, ConsolePage } from "../ConsolePage";
import { DataTable } from "../DataTable";
import type { RowButton, TableColumn } from "../TableRows";

const STANDINGS: Option<EmployeeQuery["standing"]>[] = [
  { value: undefined, label: "All" },
  ...optionsOf({ active: "Active", inactive: "Inactive", deleted: "Deleted" }),
];

function Standing({ employee }: { employee: Employee }): ReactNode {
  if (takesParcels(employee)) return <Pill tone="good" label="Active" />;
  return <Pill tone="neutral" label={employee.archived ? "Deleted" : "Inactive"} />;
}

const COLUMNS: TableColumn<Employee>[] = [
  { heading: "Name", share: 2, cell: ({ name }) => name },
  { heading: "Staff no.", cell: ({ staffNo }) => staffNo },
  { heading: "Department", share: 1.5, cell: ({ department }) => department },
  { heading: "Desk", share: 0.8, cell: ({ desk }) => desk },
  { heading: "Email", share: 2.6, cell: ({ email }) => email },
  { heading: "Status", cell: (employee) => <Standing employee={employee} /> },
];

const openImport = (): void => router.navigate("/console/employees/import");

export function EmployeesPage(): ReactNode {
  const [typed, setTyped] = useState("");
  const [standing, setStanding] = useState<EmployeeQuery["standing"]>();
  const [editing, setEditing] = useState<{ employee?: Employee }>();
  const [erasing, setErasing] = useState<Employee>();
  const query = useSettled(typed.trim());
  const list = useRemoteList(["/employees", query, standing], (backend, cursor) =>
    backend.call(employeePage({ query, standing, cursor })),
  );
  const { employees, complete } = useWorkView().holdings;
  const keeping: RowButton<Employee>[] = [
    {
      icon: "pencil-outline",
      label: ({ name }) => `Edit ${name}`,
      onPress: (employee) => setEditing({ employee }),
    },
    {
      icon: "trash-outline",
      label: ({ name }) => `Delete ${name}`,
      onPress: useEmployeeEditor().remove,
    },
  ];

  return (
    <ConsolePage
      title="Employees"
      subtitle={`${complete ? countOf(employees.filter(takesParcels).length, "person", "people") : "The people who"} can be assigned parcels`}
      actions={
        <ButtonRow>
          <Button
            look="outline"
            label="Add employee"
            icon="add-outline"
            onPress={() => setEditing({})}
          />
          <Button label="Import" icon="cloud-upload-outline" onPress={openImport} />
        </ButtonRow>
      }
    >
      <Abreast least={320}>
        <SearchBox
          label="Name, department, staff number or email"
          value={typed}
          onChangeText={setTyped}
        />
        <Chips label="Status" options={STANDINGS} value={standing} onChange={setStanding} />
      </Abreast>
      <DataTable
        key={`${standing} ${query}`}
        label="Employees"
        list={list}
        columns={COLUMNS}
        buttons={[
          ...(standing === "deleted" ? [] : keeping),
          { icon: "eye-off-outline", label: ({ name }) => `Erase ${name}`, onPress: setErasing },
        ]}
        blank={
          query || standing
            ? {
                icon: "search-outline",
                title: "Nobody matches",
                hint: "Check the spelling, or choose another status.",
              }
            : {
                icon: "people-outline",
                title: "No employees yet",
                hint: "Import your HR spreadsheet, or add people one by one.",
                action: { label: "Import a spreadsheet", onPress: openImport },
              }
        }
      />
      {editing && <EmployeeDialog {...editing} onClose={() => setEditing(undefined)} />}
      {erasing && (
        <EraseDialog
          kind="employee"
          id={erasing.id}
          name={erasing.name}
          onClose={() => setErasing(undefined)}
        />
      )}
    </ConsolePage>
  );
}
