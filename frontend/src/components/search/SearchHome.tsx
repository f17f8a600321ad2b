import { type ParcelQuery, statusFilters } from "@handtrail/domain";
import { type ReactNode, useMemo, useState } from "react";
import { useSettled } from "../../hooks/useSettled";
import { matchingParcels } from "../../services/parcelSearch";
import { useRemoteList } from "../../store/remote";
import { useWorkView } from "../../store/shift";
import { Blank, Loading } from "../Blank";
import { CardList, ListTools } from "../CardList";
import { Chips } from "../Chips";
import { Notice } from "../Notice";
import { ParcelRow } from "../parcels/ParcelRow";
import { Screen } from "../Screen";
import { SearchBox } from "../SearchBox";

export function SearchHome(): ReactNode {
  const view = useWorkView();
  const [typed, setTyped] = useState("");
  const [status, setStatus] = useState<ParcelQuery["status"]>();
  const query = useSettled(typed.trim());
  const remote = useRemoteList(["/packages", query, status], (backend, cursor) =>
    backend.searchParcels({ query, status, cursor }),
  );
  const parcels = useMemo(
    () => matchingParcels(view, { query, status }, remote.items),
    [view, query, status, remote.items],
  );

  return (
    <Screen title="Search" subtitle="By tracking number, order, employee or customer" body="list">
      <ListTools>
        <SearchBox
          label="Search"
          placeholder="Number or name"
          value={typed}
          onChangeText={setTyped}
        />
        <Chips
          label="Status"
          options={[{ value: undefined, label: "All" }, ...statusFilters(view.profile.modules)]}
          value={status}
          onChange={setStatus}
        />
        {remote.error && (
          <Notice
            tone="info"
            message="Showing only what this phone holds."
            action={{ label: "Try again", onPress: remote.reload }}
          />
        )}
      </ListTools>
      <CardList
        items={parcels}
        row={(parcel) => <ParcelRow parcel={parcel} view={view} />}
        onEndReached={remote.loadMore}
        blank={
          remote.loading ? (
            <Loading />
          ) : (
            <Blank
              icon="search-outline"
              title="Nothing found"
              hint="Try the last digits of the number, a surname, or another status."
            />
          )
        }
      />
    </Screen>
  );
}
