import { countOf, MINUTE } from "@handtrail/domain";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { sealingCall } from "../../../api/custody";
import { useRemote } from "../../../store/remote";
import { Awaiting } from "../../Blank";
import { Notice } from "../../Notice";
import { Row } from "../../Row";
import { Panel, PanelRows } from "../ConsolePage";
import { useWhen } from "../useWhen";

export function SealPanel(): ReactNode {
  const when = useWhen();
  const { data, error, refetch } = useRemote(sealingCall, { every: MINUTE });
  const trouble =
    data?.fault ??
    (data?.doubted ? `${countOf(data.doubted, "event")} did not come from this server.` : null);
  return (
    <Panel title="Last seal" hint="A seal reveals any later change to the history">
      {!!trouble && <Notice tone="bad" message={trouble} />}
      {data ? (
        <PanelRows>
          <Row
            icon="shield-checkmark-outline"
            tone={data.lastSeal && !trouble ? "good" : "neutral"}
            title={
              data.lastSeal
                ? `Seal ${data.lastSeal.number} · ${when(data.lastSeal.sealedAt)}`
                : "Nothing is sealed yet"
            }
            facts={[
              data.waiting > 0
                ? `${countOf(data.waiting, "event")} not sealed yet`
                : "Every event is sealed",
            ]}
            onPress={() => router.navigate("/console/custody")}
          />
        </PanelRows>
      ) : (
        <Awaiting error={error} retry={refetch} />
      )}
    </Panel>
  );
}
