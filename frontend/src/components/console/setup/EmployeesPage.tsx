import { countOf, type Employee, takesParcels } from "@handtrail/domain";
import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { employeePage } from "../../../api/directory";
import { useEmployeeEditor } from "../../../store/directory";
import { useRemoteList } from "../../../store/remote";
import { useWorkView } from "../../../store/shift";
import { Button } from "../../Button";
import { optionsOf } from "../../Chips";
import { EraseDialog } from "../../custody/EraseDialog";
import { EmployeeDialog } from "../../directory/EmployeeDialog";
import { Pill } from "../../Pill";
import { ConsolePage } from "../ConsolePage";
import { DataTable } from "../DataTable";
import { FilterRow, NarrowingFilter, nothingMatches, SearchFilter } from "../filters/FilterBoxes";
import { useFilters } from "../filters/useFilters";
import type { RowButton, TableColumn } from "../TableRows";

const STATUS_OPTIONS = optionsOf({ active: "Active", inactive: "Inactive", deleted: "Deleted" });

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
  const filters = useFilters("query", "standing");
  const [editing, setEditing] = useState<{ employee?: Employee }>();
  const [erasing, setErasing] = useState<Employee>();
  const list = useRemoteList(["/employees", filters.values], (backend, cursor) =>
    backend.call(employeePage({ ...filters.values, cursor })),
  );
  const { employees, complete } = useWorkView().holdings;
  const editButtons: RowButton<Employee>[] = [
    {
      icon: "create-outline",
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
        <>
          <Button
            look="outline"
            label="Add employee"
            icon="add-outline"
            onPress={() => setEditing({})}
          />
          <Button label="Import" icon="cloud-upload-outline" onPress={openImport} />
        </>
      }
    >
      <FilterRow>
        <SearchFilter
          label="Name, department, staff number or email"
          {...filters.control("query")}
        />
        <NarrowingFilter
          label="Status"
          all="Active and inactive"
          options={STATUS_OPTIONS}
          {...filters.control("standing")}
        />
      </FilterRow>
      <DataTable
        label="Employees"
        list={list}
        paging={filters.paging}
        columns={COLUMNS}
        buttons={[
          ...(filters.values.standing === "deleted" ? [] : editButtons),
          { icon: "eye-off-outline", label: ({ name }) => `Erase ${name}`, onPress: setErasing },
        ]}
        blank={
          filters.any
            ? nothingMatches(filters.clear)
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
