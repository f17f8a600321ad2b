import {
  MASTER_STAGE_NAMES,
  masterStatusSchema,
  type Module,
  orderStatusSchema,
  type RecordKind,
  STATUS_NAMES,
  statusFilters,
} from "@handtrail/domain";
import { router } from "expo-router";
import { memo, type ReactNode, useState } from "react";
import { Keyboard } from "react-native";
import { useSettled } from "../../hooks/useSettled";
import { usePrompts } from "../../store/prompts";
import { useProfile, useWorkView } from "../../store/shift";
import { Blank, Loading } from "../Blank";
import { Button, ButtonRow } from "../Button";
import { CardList, ListTools } from "../CardList";
import { Chips, type Option } from "../Chips";
import { OrderRow } from "../counter/OrderRow";
import { MasterRow } from "../dock/MasterRow";
import { Notice } from "../Notice";
import { ParcelRow } from "../parcels/ParcelRow";
import { useScannableField } from "../scan/useScannableField";
import { useScanQueue } from "../scan/useScanQueue";
import { WedgeInput } from "../scan/WedgeInput";
import { Screen } from "../Screen";
import { SearchBox } from "../SearchBox";
import { type Sought, useFindings } from "./useFindings";
import { useScanToOpen } from "./useScanToOpen";

const KINDS: (Option<RecordKind> & { module?: Module })[] = [
  { value: "packages", label: "Everything" },
  { value: "orders", label: "Orders", module: "click_collect" },
  { value: "masters", label: "Masters", module: "crossdock" },
];

const NO_MATCHES_MESSAGE = {
  title: "Nothing found",
  hint: "Try the last digits of the number, a surname, or another status.",
};
const NO_RECORDS_MESSAGE = {
  title: "Nothing to search yet",
  hint: "Receive a parcel, and it shows here.",
};

function statusesOf(kind: RecordKind, modules: Module[]): Option<string>[] {
  if (kind === "packages") return statusFilters(modules);
  if (kind === "masters")
    return masterStatusSchema.options.map((value) => ({ value, label: MASTER_STAGE_NAMES[value] }));
  return orderStatusSchema.options.map((value) => ({ value, label: STATUS_NAMES[value] }));
}

const Findings = memo(function Findings(sought: Sought): ReactNode {
  const view = useWorkView();
  const { items, error, loading, loadMore, reload } = useFindings(sought);
  const emptyMessage = sought.query || sought.status ? NO_MATCHES_MESSAGE : NO_RECORDS_MESSAGE;
  return (
    <CardList
      items={items}
      row={(record) => {
        if ("orderNo" in record) return <OrderRow order={record} />;
        if ("reference" in record) return <MasterRow master={record} />;
        return <ParcelRow parcel={record} view={view} />;
      }}
      onEndReached={loadMore}
      header={
        error && (
          <Notice
            tone="info"
            message="Showing only what this phone holds."
            action={{ label: "Try again", onPress: reload }}
          />
        )
      }
      blank={loading ? <Loading /> : <Blank icon="search-outline" {...emptyMessage} />}
    />
  );
});

export function SearchHome(): ReactNode {
  const { modules } = useProfile();
  const { toast } = usePrompts();
  const [typed, setTyped] = useState("");
  const [{ kind, status }, setFilter] = useState<Omit<Sought, "query">>({ kind: "packages" });
  const query = useSettled(typed.trim());
  const kinds = KINDS.filter(({ module }) => !module || modules.includes(module));

  const open = useScanToOpen(setTyped);
  const { take } = useScanQueue(async (scan) => {
    const answer = await open(scan);
    if (answer.message) toast(answer.message, "warning");
    return answer;
  });
  const onScan = (raw: string): unknown => take({ raw });
  const typing = useScannableField({
    value: typed,
    onChangeText: setTyped,
    onScan,
    onEnter: Keyboard.dismiss,
  });

  return (
    <Screen
      title="Search"
      subtitle="By tracking number, order, employee or customer"
      body="list"
      footer={
        <ButtonRow>
          <Button
            grow
            look="outline"
            icon="file-tray-stacked-outline"
            label="Shelf check"
            onPress={() => router.navigate("/packages/shelf")}
          />
          <Button
            grow
            icon="scan-outline"
            label="Scan"
            onPress={() => router.navigate("/packages/scan")}
          />
        </ButtonRow>
      }
    >
      <WedgeInput onScan={onScan} />
      <ListTools>
        <SearchBox {...typing} label="Search" placeholder="Number or name" />
        {kinds.length > 1 && (
          <Chips
            fullBleed
            label="Look for"
            options={kinds}
            value={kind}
            onChange={(chosen) => setFilter({ kind: chosen })}
          />
        )}
        <Chips
          fullBleed
          label="Status"
          options={[{ value: undefined, label: "All" }, ...statusesOf(kind, modules)]}
          value={status}
          onChange={(chosen) => setFilter({ kind, status: chosen })}
        />
      </ListTools>
      <Findings query={query} kind={kind} status={status} />
    </Screen>
  );
}
