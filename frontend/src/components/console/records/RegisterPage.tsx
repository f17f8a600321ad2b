import { openURL } from "expo-linking";
import type { ReactNode } from "react";
import type { RegisterCalls } from "../../../api/reports";
import { useTask } from "../../../hooks/useTask";
import { usePrompts } from "../../../store/prompts";
import { useRemoteList } from "../../../store/remote";
import { useShift } from "../../../store/shift";
import type { BlankProps } from "../../Blank";
import { Button } from "../../Button";
import type { Option } from "../../Chips";
import { ConsolePage } from "../ConsolePage";
import { DataTable } from "../DataTable";
import { CollapsibleFilters } from "../filters/CollapsibleFilters";
import {
  DayFilter,
  FilterRow,
  ModuleFilter,
  NarrowingFilter,
  nothingMatches,
  SearchFilter,
  SiteFilter,
} from "../filters/FilterBoxes";
import { useFilters } from "../filters/useFilters";
import type { TableColumn } from "../TableRows";

interface RegisterPageProps<Line> {
  title: string;
  calls: RegisterCalls<Line>;
  searchLabel: string;
  statuses: Option<string>[];
  byModule?: boolean;
  columns: TableColumn<Line>[];
  /** For a company that has none yet. */
  blank: BlankProps;
}

/** All records of one kind: to search, filter, page through and export. */
export function RegisterPage<Line extends { id: string }>({
  title,
  calls,
  searchLabel,
  statuses,
  byModule,
  columns,
  blank,
}: RegisterPageProps<Line>): ReactNode {
  const shift = useShift();
  const { toast } = usePrompts();
  const { values, any, control, clear, paging } = useFilters(
    "query",
    "module",
    "status",
    "siteId",
    "from",
    "to",
  );
  const list = useRemoteList([`/reports/${calls.name}`, values], (backend, cursor) =>
    backend.call(calls.page({ ...values, cursor })),
  );

  const download = useTask(async () => {
    const { url } = await shift.online("An export", (backend) =>
      backend.call(calls.exportLink(values)),
    );
    // The browser writes a link to disk as it comes, so the page never holds the file.
    await openURL(shift.server + url);
    toast("Export started. It is in your browser's downloads.");
  });

  return (
    <ConsolePage
      title={title}
      subtitle="Newest first. An export holds every row that matches."
      actions={
        <Button
          look="outline"
          icon="download-outline"
          label="Export CSV"
          busy={download.busy}
          disabled={list.items?.length === 0}
          onPress={download.run}
        />
      }
    >
      <FilterRow>
        <SearchFilter label={searchLabel} {...control("query")} />
      </FilterRow>
      <CollapsibleFilters
        activeCount={Object.keys(values).filter((name) => name !== "query").length}
      >
        <DayFilter label="From" {...control("from")} />
        <DayFilter label="To" {...control("to")} />
        {byModule && <ModuleFilter {...control("module")} />}
        <NarrowingFilter
          label="Status"
          all="Any status"
          options={statuses}
          {...control("status")}
        />
        <SiteFilter {...control("siteId")} />
      </CollapsibleFilters>
      <DataTable
        label={title}
        list={list}
        paging={paging}
        columns={columns}
        hrefOf={({ id }) => `/console/${calls.name}/${id}`}
        blank={any ? nothingMatches(clear) : blank}
      />
    </ConsolePage>
  );
}
