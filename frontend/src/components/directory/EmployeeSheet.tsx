import { type Employee, whereabouts } from "@handtrail/domain";
import { type ComponentProps, type ReactNode, useState } from "react";
import { Text } from "react-native";
import { font } from "../../../constants/tokens";
import { noteRecipient, recentRecipients } from "../../services/recentRecipients";
import { MOST_MATCHES, recipientIndexOf } from "../../services/recipientIndex";
import { useWorkView } from "../../store/shift";
import { Blank } from "../Blank";
import { Button } from "../Button";
import { PickerSheet } from "../PickerSheet";
import { Row } from "../Row";

export interface EmployeeSheetProps extends Pick<
  ComponentProps<typeof PickerSheet>,
  "title" | "header" | "onScan" | "onClose"
> {
  onPick(employee: Employee): unknown;
  /** Offered for a name that is nobody's in the directory. */
  onUnknown?(name: string): unknown;
}

export function EmployeeSheet({ onPick, onUnknown, ...sheet }: EmployeeSheetProps): ReactNode {
  const view = useWorkView();
  // As it was when the sheet opened, so that no row moves under the thumb.
  const [recent] = useState(() => recentRecipients(view));
  const index = recipientIndexOf(view.holdings.employees);
  const keepAsUnknown = (name: string): { label: string; onPress(): unknown } | undefined =>
    name && onUnknown
      ? { label: `Keep as unknown: ${name}`, onPress: () => onUnknown(name) }
      : undefined;

  return (
    <PickerSheet
      {...sheet}
      typeFirst
      searchLabel="Name or department"
      find={(query) => index.find(query, recent)}
      row={(employee) => (
        <Row
          icon={recent.includes(employee.id) ? "time-outline" : "person-outline"}
          title={employee.name}
          facts={[whereabouts(employee)]}
          onPress={() => (noteRecipient(view, employee.id), onPick(employee))}
        />
      )}
      footer={(name, count) => {
        const offer = keepAsUnknown(name);
        return (
          <>
            {count === MOST_MATCHES && <Text style={font.line}>Type more to find others.</Text>}
            {offer && <Button look="outline" {...offer} />}
          </>
        );
      }}
      blank={(name) => (
        <Blank
          icon="people-outline"
          title={name ? "Nobody matches" : "No employees yet"}
          hint={
            name ? "Try the surname or the department alone." : "An admin can add them in Settings."
          }
          action={keepAsUnknown(name)}
        />
      )}
    />
  );
}
