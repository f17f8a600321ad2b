import { MINUTE } from "@handtrail/domain";
import type { ReactNode } from "react";
import { companyCalls } from "../../../api/company";
import { overviewCall } from "../../../api/reports";
import { explain } from "../../../hooks/useTask";
import { useRemote } from "../../../store/remote";
import { useProfile } from "../../../store/shift";
import { Awaiting } from "../../Blank";
import { Notice } from "../../Notice";
import { Abreast, ConsolePage } from "../ConsolePage";
import { ChoiceFilter, FilterRow, ModuleFilter, SiteFilter } from "../filters/FilterBoxes";
import { useFilters } from "../filters/useFilters";
import { ConflictTable } from "./ConflictTable";
import { AgeingPanel, DamagePanel, HandoverPanel, OldestTable } from "./FigurePanels";
import { SealPanel } from "./SealPanel";
import { SetUpSteps } from "./SetUpSteps";
import { TodayTiles } from "./TodayTiles";
import { VolumePanel } from "./VolumePanel";

const PERIODS = [
  { value: "7", label: "Last 7 days" },
  { value: "", label: "Last 30 days" },
  { value: "90", label: "Last 90 days" },
];

function Figures(): ReactNode {
  const { values, control } = useFilters("days", "siteId", "module");
  const { data, error, isPlaceholderData, refetch } = useRemote(overviewCall(values), {
    every: 5 * MINUTE,
  });
  return (
    <>
      <FilterRow>
        <ChoiceFilter label="Period" options={PERIODS} {...control("days")} />
        <SiteFilter {...control("siteId")} />
        <ModuleFilter {...control("module")} />
      </FilterRow>
      {/* One site's figures must never stand under another's name. */}
      {!data || isPlaceholderData ? (
        <Awaiting error={error} retry={refetch} />
      ) : (
        <>
          {error && (
            <Notice
              tone="warning"
              message={`These figures are not the latest. ${explain(error)}`}
              action={{ label: "Try again", onPress: refetch }}
            />
          )}
          <TodayTiles today={data.today} />
          <ConflictTable key={values.siteId} siteId={values.siteId} />
          <VolumePanel volume={data.volume} />
          <Abreast>
            <HandoverPanel {...data} />
            <AgeingPanel {...data} />
          </Abreast>
          <OldestTable {...data} />
          <Abreast>
            <DamagePanel {...data} />
            <SealPanel />
          </Abreast>
        </>
      )}
    </>
  );
}

export function OverviewPage(): ReactNode {
  const { company } = useProfile();
  const {
    data: done,
    error,
    refetch,
  } = useRemote(companyCalls.checklist(), { stamp: company.revision, every: MINUTE });
  const isNew = done && !(done.modules && done.packages);
  return (
    <ConsolePage
      title="Overview"
      subtitle={
        isNew
          ? "Figures show here once parcels come in."
          : `Dates and times are in the ${company.timezone.replaceAll("_", " ")} time zone.`
      }
    >
      {!done && <Awaiting error={error} retry={refetch} />}
      {done && (isNew ? <SetUpSteps done={done} /> : <Figures />)}
    </ConsolePage>
  );
}
