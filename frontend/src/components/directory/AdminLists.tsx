import {
  binName,
  type Employee,
  findBins,
  type StorageLocation,
  whereabouts,
} from "@handtrail/domain";
import { type ReactNode, useCallback, useMemo, useState } from "react";
import { createEmployeeSearch } from "../../services/directorySearch";
import { useBins } from "../../store/bins";
import { useEmployeeEditor, useLocationEditor } from "../../store/directory";
import { useProfile, useWorkView, useWorkViewSelector } from "../../store/shift";
import { Blank, Loading } from "../Blank";
import { Button, ButtonRow, IconButton } from "../Button";
import { ListTools } from "../CardList";
import type { IconName } from "../Icon";
import { Row } from "../Row";
import { Screen } from "../Screen";
import { SearchBox } from "../SearchBox";
import { SearchResultList } from "../SearchResultList";
import { BinRow } from "./BinRow";
import { EmployeeDialog } from "./EmployeeDialog";
import { LocationDialog } from "./LocationDialog";

interface KeptListProps<Item> {
  title: string;
  noun: string;
  icon: IconName;
  find(query: string): Item[];
  nameOf(item: Item): string;
  row(item: Item, buttons: ReactNode): ReactNode;
  dialog(item: Item | undefined, onClose: () => void): ReactNode;
  onRemove(item: Item): unknown;
}

/** A list that an admin searches, adds to, edits and deletes from. */
function KeptList<Item extends { id: string }>({
  title,
  noun,
  icon,
  find,
  nameOf,
  row,
  dialog,
  onRemove,
}: KeptListProps<Item>): ReactNode {
  const { complete } = useWorkView().holdings;
  const [query, setQuery] = useState("");
  const [editing, setEditing] = useState<{ item?: Item }>();
  const items = useMemo(() => find(query), [find, query]);
  const renderRow = useCallback(
    (item: Item) =>
      row(
        item,
        <ButtonRow>
          <IconButton
            icon="create-outline"
            label={`Edit ${nameOf(item)}`}
            onPress={() => setEditing({ item })}
          />
          <IconButton
            icon="trash-outline"
            label={`Delete ${nameOf(item)}`}
            onPress={() => onRemove(item)}
          />
        </ButtonRow>,
      ),
    [row, nameOf, onRemove],
  );
  return (
    <Screen
      title={title}
      body="list"
      footer={<Button label={`Add ${noun}`} icon="add-outline" onPress={() => setEditing({})} />}
    >
      <ListTools>
        <SearchBox label={`Search ${noun}s`} value={query} onChangeText={setQuery} />
      </ListTools>
      <SearchResultList
        items={items}
        row={renderRow}
        blank={
          complete ? (
            <Blank
              icon={icon}
              title={query ? `No ${noun} matches` : `No ${noun}s yet`}
              hint={`Tap Add ${noun}, or add many at once in the web console.`}
            />
          ) : (
            <Loading />
          )
        }
      />
      {editing && dialog(editing.item, () => setEditing(undefined))}
    </Screen>
  );
}

export function EmployeeList(): ReactNode {
  const employees = useWorkViewSelector(({ holdings }) => holdings.employees);
  const findEmployees = useMemo(() => createEmployeeSearch(employees), [employees]);
  return (
    <KeptList<Employee>
      title="Employees"
      noun="employee"
      icon="people-outline"
      find={findEmployees}
      nameOf={({ name }) => name}
      row={(employee, buttons) => (
        <Row
          icon="person-outline"
          tone={employee.active ? "brand" : "neutral"}
          title={employee.name}
          facts={[!employee.active && "Inactive", whereabouts(employee)]}
          end={buttons}
        />
      )}
      dialog={(employee, onClose) => <EmployeeDialog employee={employee} onClose={onClose} />}
      onRemove={useEmployeeEditor().remove}
    />
  );
}

export function LocationList(): ReactNode {
  const bins = useBins();
  const { siteId } = useProfile().user;
  return (
    <KeptList<StorageLocation>
      title="Storage locations"
      noun="location"
      icon="location-outline"
      find={(query) => findBins(bins, query)}
      nameOf={binName}
      row={(bin, buttons) => <BinRow bin={bin} end={buttons} />}
      dialog={(location, onClose) => (
        <LocationDialog location={location} siteId={siteId} onClose={onClose} />
      )}
      onRemove={useLocationEditor().remove}
    />
  );
}
