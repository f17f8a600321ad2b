import {
  countOf,
  loadWeight,
  type Master,
  MASTER_STAGE_NAMES,
  type MasterStage,
  masterStage,
  type Tone,
} from "@handtrail/domain";
import { router } from "expo-router";
import type { ComponentProps, ReactNode } from "react";
import { timeAgo } from "../../lib/times";
import { useProfile } from "../../store/shift";
import type { IconName } from "../Icon";
import { Pill, PillRow } from "../Pill";
import { Row } from "../Row";

export const STAGE_LOOKS: Record<MasterStage, { tone: Tone; icon: IconName }> = {
  open: { tone: "info", icon: "layers-outline" },
  closed: { tone: "warning", icon: "lock-closed-outline" },
  discarded: { tone: "neutral", icon: "trash-outline" },
  shipped: { tone: "good", icon: "paper-plane-outline" },
  arrived: { tone: "good", icon: "checkmark-done-outline" },
};

export function StagePill({ master }: { master: Master }): ReactNode {
  const stage = masterStage(master);
  return <Pill label={MASTER_STAGE_NAMES[stage]} tone={STAGE_LOOKS[stage].tone} />;
}

type MasterRowProps = { master: Master } & Partial<ComponentProps<typeof Row>>;

/** Opens the master, unless it is told to do something else. */
export function MasterRow({ master, ...row }: MasterRowProps): ReactNode {
  const { user, sites } = useProfile();
  const { childCount, shortCount, extraCount, destination } = master;
  const origin = sites.find(({ id }) => id === master.siteId && id !== user.siteId);
  const outbound = destination && master.destinationSiteId !== user.siteId;
  return (
    <Row
      {...STAGE_LOOKS[masterStage(master)]}
      title={master.reference}
      facts={[
        countOf(childCount, "carton"),
        master.weightKg > 0 && loadWeight(master),
        origin && `From ${origin.name}`,
        outbound && `To ${destination.split("\n")[0]}`,
        timeAgo(master.arrivedAt ?? master.shippedAt ?? master.updatedAt),
      ]}
      end={<StagePill master={master} />}
      onPress={() => router.navigate(`/dock/masters/${master.id}`)}
      {...row}
    >
      {shortCount + extraCount > 0 && (
        <PillRow>
          {shortCount > 0 && <Pill label={`Came ${shortCount} short`} tone="bad" />}
          {extraCount > 0 && <Pill label={`${extraCount} extra`} tone="warning" />}
        </PillRow>
      )}
    </Row>
  );
}
