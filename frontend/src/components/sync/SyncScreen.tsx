import { type ReactNode, useMemo, useState } from "react";
import { useTask } from "../../hooks/useTask";
import { clockTime } from "../../lib/times";
import { type LostWork, lostWorkIn } from "../../services/attention";
import { pendingSaves, type Save } from "../../services/outboxItem";
import { usePrompts } from "../../store/prompts";
import { useObserved, useSession } from "../../store/session";
import { useOffline, useShift, useWorkView } from "../../store/shift";
import { Blank } from "../Blank";
import { Button } from "../Button";
import { Card } from "../Card";
import { CardList } from "../CardList";
import { Chips } from "../Chips";
import { Pill } from "../Pill";
import { Row } from "../Row";
import { Screen } from "../Screen";
import { ColleaguesWork } from "./ColleaguesWork";
import { LostWorkRow, PendingRow } from "./OutboxRows";

const EMPTY_LIST_MESSAGES = {
  pending: {
    icon: "cloud-done-outline",
    title: "Everything is sent",
    hint: "Keep working without signal. What you save waits here, and goes by itself.",
  },
  lost: {
    icon: "checkmark-circle-outline",
    title: "Nothing needs attention",
    hint: "A change that the server cannot apply waits here for you to apply again or dismiss.",
  },
} as const;
type ListKey = keyof typeof EMPTY_LIST_MESSAGES;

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
  const session = useSession();
  const { courier } = useShift();
  const { toast } = usePrompts();
  const view = useWorkView();
  const rows = useMemo(
    () => ({ pending: pendingSaves(view.items), lost: lostWorkIn(view) }),
    [view],
  );
  const [selectedList, setSelectedList] = useState<ListKey>();
  const activeList = selectedList ?? (rows.lost.length > 0 ? "lost" : "pending");

  const sync = useTask(async () => {
    const isSynced = await courier.syncNow();
    // A 401 ends the session, and the sign-in screen reports that.
    if (isSynced || !session.state.get().shift) return;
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
        items={rows[activeList]}
        row={(row) => ("whole" in row ? <LostWorkRow work={row} /> : <PendingRow save={row} />)}
        onRefresh={sync.run}
        header={
          <>
            <LastSync />
            <ColleaguesWork />
            <Chips<ListKey>
              label="Lists"
              value={activeList}
              onChange={setSelectedList}
              options={[
                { value: "pending", label: "Pending", count: rows.pending.length },
                { value: "lost", label: "Needs attention", count: rows.lost.length },
              ]}
            />
          </>
        }
        blank={<Blank {...EMPTY_LIST_MESSAGES[activeList]} />}
      />
    </Screen>
  );
}
