import { mayMove, type Move, type Parcel } from "@handtrail/domain";
import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { Text } from "react-native";
import { font } from "../../../constants/tokens";
import { useTask } from "../../hooks/useTask";
import { goBack } from "../../lib/navigation";
import { trolleyOf } from "../../services/trolley";
import { useShift, useWorkView } from "../../store/shift";
import { ActionToolbar, type Offer } from "../ActionGrid";
import { Blank } from "../Blank";
import { TitleBarButton } from "../Button";
import { CardList, ListTools } from "../CardList";
import { idsOf } from "../parcels/ChosenParcels";
import { STATUS_LOOKS } from "../parcels/looks";
import { ParcelRow } from "../parcels/ParcelRow";
import { numberEnding } from "../parcels/TrackingNumber";
import { useTicks } from "../parcels/useTicks";
import { answerParcel } from "../scan/answerParcel";
import { type ScanAnswer, Scanner } from "../scan/Scanner";
import { useKeptRefusals } from "../scan/useKeptRefusals";
import { Screen } from "../Screen";
import { AssignSheet } from "./AssignSheet";

interface SelectScreenProps {
  parcels: Parcel[];
  /** They are on the trolley, and start out ticked. */
  aboard?: boolean;
}

/** Ticks parcels of a list, by tap or by scan, and does one thing to them all. */
export function SelectScreen({ parcels, aboard }: SelectScreenProps): ReactNode {
  const shift = useShift();
  const view = useWorkView();
  const ticks = useTicks(aboard ? parcels : []);
  const [assigning, setAssigning] = useState(false);
  const chosen = parcels.filter(ticks.has);
  const isAll = chosen.length === parcels.length;

  function tick(parcel: Parcel): ScanAnswer {
    const { id, trackingNo } = parcel;
    if (!parcels.some((listed) => listed.id === id))
      return { signal: "refused", message: `${trackingNo} is not in this list.` };
    ticks.set([parcel], true);
    const signal = ticks.has(parcel) ? "duplicate" : "good";
    return { signal, message: `${numberEnding(trackingNo)} is selected.` };
  }
  const { onScan, refusals } = useKeptRefusals((scan) => answerParcel(scan, shift, tick));

  const load = useTask(async () => {
    await trolleyOf(shift).load(chosen);
    router.dismissTo("/mailroom/round");
  });
  const go = (step: string) => () => router.replace(`/mailroom/${step}?ids=${idsOf(chosen)}`);
  const steps = [
    ["assigned", "Assign", () => setAssigning(true)],
    ["in_transit", "To trolley", load.run],
    ["delivered", "Deliver", go("deliver")],
    ["held", "Hold", go("hold")],
    ["attempted", "Attempted", go("attempted")],
    ["transferred_mailroom", "Transfer", go("transfer")],
  ] as const;
  const suits = (move: Move): boolean =>
    !(aboard && move === "in_transit") &&
    chosen.every((parcel) => mayMove(parcel, move, view.profile.user));
  const offers = steps
    .filter(([move]) => suits(move))
    .map(([move, label, onPress]): Offer => ({ label, onPress, icon: STATUS_LOOKS[move].icon }));

  return (
    <>
      <Screen
        title={chosen.length > 0 ? `${chosen.length} selected` : "Select parcels"}
        body="list"
        tools={
          parcels.length > 0 && (
            <TitleBarButton
              icon={isAll ? "checkbox" : "square-outline"}
              label={isAll ? "Select none" : "Select all"}
              onPress={() => ticks.set(parcels, !isAll)}
            />
          )
        }
        footer={
          chosen.length > 0 ? (
            <ActionToolbar offers={offers} />
          ) : (
            <Text style={font.line}>Tap or scan parcels to select them.</Text>
          )
        }
      >
        <ListTools>
          <Scanner compact noTyping label="Tracking number" onScan={onScan} />
        </ListTools>
        <CardList
          items={parcels}
          header={refusals}
          row={(parcel) => <ParcelRow parcel={parcel} view={view} {...ticks.box(parcel)} />}
          blank={
            <Blank
              icon="albums-outline"
              title="Nothing to select"
              hint="Go back and choose another list."
            />
          }
        />
      </Screen>
      {assigning && (
        <AssignSheet parcels={chosen} onClose={() => setAssigning(false)} onSaved={goBack} />
      )}
    </>
  );
}
