import { MODULE_NAMES } from "@handtrail/domain";
import type { ReactNode } from "react";
import { useProfile } from "../../../store/shift";
import { Pill, PillRow } from "../../Pill";
import { ConsolePage } from "../ConsolePage";

export function OverviewPage(): ReactNode {
  return (
    <ConsolePage title="Overview">
      <PillRow>
        {useProfile().modules.map((module) => (
          <Pill key={module} label={MODULE_NAMES[module]} tone="brand" />
        ))}
      </PillRow>
    </ConsolePage>
  );
}
