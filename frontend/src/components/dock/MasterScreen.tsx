import type { Master } from "@handtrail/domain";
import { type ReactNode, useState } from "react";
import { useMaster } from "../../store/master";
import { useProfile } from "../../store/shift";
import { Awaiting } from "../Blank";
import { Button } from "../Button";
import { Screen } from "../Screen";
import { ArrivalScreen } from "./ArrivalScreen";
import { ConsolidateScreen } from "./ConsolidateScreen";
import { MasterStory } from "./MasterStory";
import { PrintButtons } from "./PrintButtons";

interface MasterScreenProps {
  id: string;
  /** Its label was just scanned, so it is on this dock, wherever it was sent. */
  scanned: boolean;
}

/** Opens a master on the work that it is waiting for at this site. */
export function MasterScreen({ id, scanned }: MasterScreenProps): ReactNode {
  const { siteId } = useProfile().user;
  const isLoadingHere = (each: Master): boolean =>
    each.siteId === siteId && each.status !== "shipped";
  const { master, lines, error, reload } = useMaster(id, (held) => !isLoadingHere(held));
  const [unloading, setUnloading] = useState<boolean>();

  if (master && isLoadingHere(master)) return <ConsolidateScreen master={master} />;
  const shipped = master?.status === "shipped";
  const inbound = shipped && master.siteId !== siteId;
  const due = inbound && !master.arrivedAt && (scanned || master.destinationSiteId === siteId);
  const arriving = unloading ?? due;
  if (master && lines && arriving)
    return <ArrivalScreen master={master} lines={lines} onDone={() => setUnloading(false)} />;
  if (!master || arriving) {
    return (
      <Screen gloved title={master?.reference ?? "Master shipment"}>
        <Awaiting error={error} retry={reload} />
      </Screen>
    );
  }

  return (
    <Screen
      gloved
      title="Master shipment"
      footer={
        shipped && (
          <>
            {inbound && (
              <Button
                look="outline"
                icon="scan-outline"
                label="Scan cartons off"
                onPress={() => setUnloading(true)}
              />
            )}
            <PrintButtons master={master} />
          </>
        )
      }
    >
      <MasterStory id={id} />
    </Screen>
  );
}
