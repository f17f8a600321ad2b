import { SECOND } from "@handtrail/domain";
import type { ReactNode } from "react";
import { sealingCall } from "../../../api/custody";
import { useRemote } from "../../../store/remote";
import { Awaiting } from "../../Blank";
import { Abreast, ConsolePage } from "../ConsolePage";
import { ErasurePanel } from "./ErasurePanel";
import { LastSealPanel, PublicKeyPanel } from "./SealPanels";

const REFETCH_INTERVAL = 30 * SECOND;

export function CustodyPage(): ReactNode {
  const { data: sealing, error, refetch } = useRemote(sealingCall, { every: REFETCH_INTERVAL });
  return (
    <ConsolePage
      title="Custody"
      subtitle="Seals make any later change to the history show. Open a package for its report."
    >
      {sealing ? (
        <Abreast>
          <LastSealPanel sealing={sealing} />
          <PublicKeyPanel sealing={sealing} />
        </Abreast>
      ) : (
        <Awaiting error={error} retry={refetch} />
      )}
      <ErasurePanel />
    </ConsolePage>
  );
}
