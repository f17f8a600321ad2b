import { type Employee, takesParcels, whereabouts } from "@handtrail/domain";
import type { ReactNode } from "react";
import { findEmployees } from "../../services/directorySearch";
import { useWorkView } from "../../store/shift";
import { Blank } from "../Blank";
import { PickerSheet } from "../PickerSheet";
import { Row } from "../Row";

interface EmployeeSheetProps {
  title: string;
  onPick(employee: Employee): unknown;
  /** Offered when nobody matches what was typed. */
  onUnknown?(name: string): unknown;
  onClose(): void;
}

export function EmployeeSheet({ onPick, onUnknown, ...sheet }: EmployeeSheetProps): ReactNode {
  const { employees } = useWorkView().holdings;
  return (
    <PickerSheet
      {...sheet}
      typeFirst
      searchLabel="Name or department"
      find={(query) => findEmployees(employees, query).filter(takesParcels)}
      row={(employee) => (
        <Row
          icon="person-outline"
          title={employee.name}
          facts={[whereabouts(employee)]}
          onPress={() => onPick(employee)}
        />
      )}
      blank={(name) => (
        <Blank
          icon="people-outline"
          title={name ? "Nobody matches" : "No employees yet"}
          hint={
            name ? "Try the surname or the department alone." : "An admin can add them in Settings."
          }
          action={
            name && onUnknown
              ? { label: `Keep as unknown: ${name}`, onPress: () => onUnknown(name) }
              : undefined
          }
        />
      )}
    />
  );
}
