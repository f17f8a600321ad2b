import { isNumberReusable, type Module, type Parcel } from "@handtrail/domain";
import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { type ParcelStory, useParcelStory } from "../../store/parcel";
import { useProfile, useWorkView } from "../../store/shift";
import { ActionGrid } from "../ActionGrid";
import { Awaiting } from "../Blank";
import { Button, IconButton } from "../Button";
import { CustodyActions } from "../custody/CustodyActions";
import { Notice } from "../Notice";
import { Screen } from "../Screen";
import { ParcelFacts } from "./ParcelFacts";
import { ParcelHistory } from "./ParcelHistory";
import { useMoves } from "./useMoves";

interface ParcelScreenProps {
  id: string;
  /** The module in which its number was just scanned as if it were new. */
  scannedFor?: Module;
}

function DuplicateNotice({ parcel, module }: { parcel: Parcel; module: Module }): ReactNode {
  const { ledger } = useWorkView();
  if (!isNumberReusable(ledger, parcel))
    return <Notice tone="warning" message="This number was already received." />;
  const onPress = (): void =>
    router.replace(`/packages/receive?module=${module}&reuse=${parcel.trackingNo}`);
  return (
    <Notice
      tone="warning"
      message="This number belongs to a closed parcel."
      action={{ label: "New parcel, same number", onPress }}
    />
  );
}

function LoadedParcel({
  parcel,
  story,
  scannedFor,
}: {
  parcel: Parcel;
  story: ParcelStory;
  scannedFor?: Module;
}): ReactNode {
  const { main, others, overlay } = useMoves(parcel);
  const { modules } = useProfile();
  const canReceive = modules.includes(parcel.module) && !parcel.orderId;
  const [scannedVersion] = useState(parcel.version);
  return (
    <>
      <Screen
        title="Package"
        tools={
          canReceive && (
            <IconButton
              icon="scan-outline"
              label="Receive another package"
              onPress={() => router.replace(`/packages/receive?module=${parcel.module}`)}
            />
          )
        }
        footer={main && <Button {...main} />}
        gloved={parcel.module === "crossdock"}
      >
        {scannedFor && parcel.version === scannedVersion && (
          <DuplicateNotice parcel={parcel} module={scannedFor} />
        )}
        <ParcelFacts parcel={parcel} />
        <ActionGrid offers={others} />
        <ParcelHistory story={story} />
        <CustodyActions parcel={parcel} />
      </Screen>
      {overlay}
    </>
  );
}

export function ParcelScreen({ id, scannedFor }: ParcelScreenProps): ReactNode {
  const story = useParcelStory(id);
  if (story.parcel)
    return <LoadedParcel parcel={story.parcel} story={story} scannedFor={scannedFor} />;
  return (
    <Screen title="Package">
      <Awaiting error={story.error} retry={story.reload} />
    </Screen>
  );
}
