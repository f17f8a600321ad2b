import { countOf, type ErasableKind } from "@handtrail/domain";
import { type ReactNode, useState } from "react";
import { useSettled } from "../../../hooks/useSettled";
import { useRemoteList } from "../../../store/remote";
import { useProfile } from "../../../store/shift";
import { Chips, optionsOf } from "../../Chips";
import { EraseDialog } from "../../custody/EraseDialog";
import { SearchBox } from "../../SearchBox";
import { Panel } from "../ConsolePage";
import { DataTable } from "../DataTable";
import { ERASURE_SEARCHES, type ErasureCandidate } from "./erasureSearch";

const KIND_OPTIONS = optionsOf<ErasableKind>({ customer: "Customers", employee: "Employees" });

export function ErasurePanel(): ReactNode {
  const { retentionDays, modules } = useProfile().company;
  const [kind, setKind] = useState<ErasableKind>(
    modules.includes("click_collect") ? "customer" : "employee",
  );
  const [searchText, setSearchText] = useState("");
  const [selected, setSelected] = useState<ErasureCandidate>();
  const query = useSettled(searchText.trim());
  const search = ERASURE_SEARCHES[kind];
  const candidates = useRemoteList(
    ["/custody", kind, query],
    (backend, cursor) => search.fetchPage(backend, query, cursor),
    query !== "",
  );
  const retentionHint = retentionDays
    ? `Personal data is also erased automatically, ${countOf(retentionDays, "day")} after a parcel or order is closed.`
    : "To erase old personal data automatically, set a retention period under Company.";

  return (
    <Panel title="Erase a person" hint={`For someone who asks to be forgotten. ${retentionHint}`}>
      <Chips label="Who" options={KIND_OPTIONS} value={kind} onChange={setKind} />
      <SearchBox label={search.label} value={searchText} onChangeText={setSearchText} />
      {query !== "" && (
        <DataTable<ErasureCandidate>
          key={kind + query}
          label="People"
          list={candidates}
          columns={[
            { heading: "Name", cell: ({ name }) => name },
            { heading: "Contact", share: 1.5, cell: ({ contact }) => contact },
            { heading: search.detailHeading, cell: ({ detail }) => detail },
            { heading: "Status", cell: ({ status }) => status },
          ]}
          buttons={[
            { icon: "trash-outline", label: ({ name }) => `Erase ${name}`, onPress: setSelected },
          ]}
          blank={{ icon: "search-outline", title: "Nobody found", hint: "Try a part of the name." }}
        />
      )}
      {selected && <EraseDialog {...selected} onClose={() => setSelected(undefined)} />}
    </Panel>
  );
}
