import { type ReactNode, useMemo, useState } from "react";
import { useTask } from "../../hooks/useTask";
import { clockTime } from "../../lib/times";
import { type LostWork, lostWorkIn } from "../../services/attention";
import { pendingSaves, type Save } from "../../services/outboxItem";
import { usePrompts } from "../../store/prompts";
import { useObserved } from "../../store/session";
import { useOffline, useShift, useWorkView } from "../../store/shift";
import { Blank } from "../Blank";
import { Button } from "../Button";
import { Card, Section } from "../Card";
import { CardList } from "../CardList";
import { CountTiles } from "../CountTiles";
import { Pill } from "../Pill";
import { Row } from "../Row";
import { Screen } from "../Screen";
import { ColleaguesWork } from "./ColleaguesWork";
import { LostWorkRow, PendingRow } from "./OutboxRows";

const LISTS = {
  pending: {
    label: "Pending",
    icon: "cloud-upload-outline",
    blank: {
      icon: "cloud-done-outline",
      title: "Everything is sent",
      hint: "Keep working without signal. What you save waits here, and goes by itself.",
    },
  },
  lost: {
    label: "Needs attention",
    icon: "alert-circle-outline",
    blank: {
      icon: "checkmark-circle-outline",
      title: "Nothing needs attention",
      hint: "A change that the server cannot apply waits here for you to apply again or dismiss.",
    },
  },
} as const;

function LastSync(): ReactNode {
  const { workingSet, profile } = useShift();
  const asOf = useObserved(workingSet.asOf);
  const offline = useOffline();
  return (
    <Card flush>
      <Row
        icon="sync-outline"
        caption="Last sync"
        title={asOf ? clockTime(asOf, profile.get().company.timezone) : "Not yet"}
        end={<Pill label={offline ? "Offline" : "Online"} tone={offline ? "warning" : "good"} />}
      />
    </Card>
  );
}

export function SyncScreen(): ReactNode {
  const { courier } = useShift();
  const { toast } = usePrompts();
  const view = useWorkView();
  const rows = useMemo(
    () => ({ pending: pendingSaves(view.items), lost: lostWorkIn(view) }),
    [view],
  );
  const [picked, pick] = useState<keyof typeof LISTS>();
  const chosen = picked ?? (rows.lost.length > 0 ? "lost" : "pending");

  const sync = useTask(async () => {
    if (await courier.syncNow()) return;
    const cause = courier.link.get().offline ? "cannot be reached" : "could not take everything";
    toast(`The server ${cause}. Your work is safe on this phone, which keeps trying.`, "warning");
  });

  return (
    <Screen
      title="Sync"
      body="list"
      footer={<Button label="Sync now" icon="sync-outline" busy={sync.busy} onPress={sync.run} />}
    >
      <CardList<Save | LostWork>
        items={rows[chosen]}
        row={(row) => ("whole" in row ? <LostWorkRow work={row} /> : <PendingRow save={row} />)}
        onRefresh={sync.run}
        header={
          <>
            <LastSync />
            <CountTiles<keyof typeof LISTS>
              chosen={chosen}
              onChoose={pick}
              tiles={[
                { ...LISTS.pending, key: "pending", count: rows.pending.length, tone: "info" },
                { ...LISTS.lost, key: "lost", count: rows.lost.length, tone: "accent" },
              ]}
            />
            <ColleaguesWork />
            <Section title={LISTS[chosen].label} />
          </>
        }
        blank={<Blank {...LISTS[chosen].blank} />}
      />
    </Screen>
  );
}
