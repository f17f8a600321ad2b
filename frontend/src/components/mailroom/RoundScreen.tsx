import { countOf, mayMove, type Parcel, whereabouts } from "@handtrail/domain";
import { router } from "expo-router";
import { type ReactNode, useMemo, useRef, useState } from "react";
import { Text } from "react-native";
import { font } from "../../../constants/tokens";
import { type DeskCall, deskCalls, trolleyOf } from "../../services/trolley";
import { useTrolleyLoad } from "../../store/piles";
import { useShift, useWorkView } from "../../store/shift";
import { Blank } from "../Blank";
import { Button, ButtonRow } from "../Button";
import { Section } from "../Card";
import { CardList, ListTools } from "../CardList";
import { idsOf } from "../parcels/ChosenParcels";
import { numberEnding } from "../parcels/TrackingNumber";
import { Pill } from "../Pill";
import { Row } from "../Row";
import { answerParcel } from "../scan/answerParcel";
import { type ScanAnswer, Scanner, type ScanTaker } from "../scan/Scanner";
import { useKeptRefusals } from "../scan/useKeptRefusals";
import { Screen } from "../Screen";
import { AssignSheet } from "./AssignSheet";

function openSelection(pile: "toDeliver" | "trolley"): void {
  router.navigate(`/mailroom/select?pile=${pile}`);
}

function DeskCallRow({ call, onPress }: { call: DeskCall; onPress(): void }): ReactNode {
  const { employee, parcels } = call;
  const missed = parcels.every(({ status }) => status === "attempted");
  return (
    <Row
      icon={missed ? "repeat-outline" : "person-outline"}
      tone={missed ? "warning" : "info"}
      caption={whereabouts(employee)}
      title={employee.name}
      facts={[missed && "Attempted", ...parcels.map(({ trackingNo }) => numberEnding(trackingNo))]}
      end={<Pill tone={missed ? "warning" : "info"} label={countOf(parcels.length, "parcel")} />}
      onPress={onPress}
    />
  );
}

/** Scan parcels onto the trolley, then call at each desk in turn. */
export function RoundScreen(): ReactNode {
  const shift = useShift();
  const { ledger, profile } = useWorkView();
  const aboard = useTrolleyLoad();
  const calls = useMemo(() => deskCalls(aboard, ledger), [aboard, ledger]);
  const [unassigned, setUnassigned] = useState<Parcel>();
  const [loadingRequested, setLoadingRequested] = useState(false);
  // A round that already has parcels opens in delivery mode, with the camera off.
  const isLoadingTrolley = loadingRequested || aboard.length === 0;
  const scanner = useRef<ScanTaker>(null);

  function openDelivery({ parcels }: DeskCall): void {
    setLoadingRequested(false);
    router.navigate(`/mailroom/deliver?ids=${idsOf(parcels)}`);
  }

  async function handleParcelScan(parcel: Parcel): Promise<ScanAnswer> {
    const { trackingNo, status, recipientEmployeeId } = parcel;
    const call = calls.find(({ parcels }) => parcels.some(({ id }) => id === parcel.id));
    if (call && !isLoadingTrolley) {
      openDelivery(call);
      return { signal: "good" };
    }
    setLoadingRequested(true);
    if (status === "received" && mayMove(parcel, "assigned", profile.user)) {
      const take = (): ScanAnswer => (setUnassigned(parcel), { signal: "good" });
      const message = `${trackingNo} has no recipient yet.`;
      return { signal: "refused", message, offer: { label: "Assign", take } };
    }
    const whose = `${numberEnding(trackingNo)} for ${ledger.employees.get(recipientEmployeeId ?? "")?.name}`;
    return (await trolleyOf(shift).load([parcel]))
      ? { signal: "good", message: `${whose} is on the trolley.` }
      : { signal: "duplicate", message: `${whose} was on the trolley already.` };
  }
  const { onScan, refusals } = useKeptRefusals((scan) =>
    answerParcel(scan, shift, handleParcelScan),
  );

  return (
    <>
      <Screen
        title={aboard.length > 0 ? `Round · ${countOf(aboard.length, "parcel")}` : "Round"}
        body="list"
        footer={
          isLoadingTrolley ? (
            <ButtonRow>
              <Button
                grow
                look="outline"
                label="Load from list"
                onPress={() => openSelection("toDeliver")}
              />
              {aboard.length > 0 && (
                <Button
                  grow
                  icon="cart-outline"
                  label="Set off"
                  onPress={() => setLoadingRequested(false)}
                />
              )}
            </ButtonRow>
          ) : (
            <ButtonRow>
              <Button
                grow
                look="outline"
                label="Add parcels"
                onPress={() => setLoadingRequested(true)}
              />
              <Button
                grow
                look="outline"
                label="Unload the rest"
                onPress={() => openSelection("trolley")}
              />
            </ButtonRow>
          )
        }
      >
        <ListTools>
          <Scanner
            ref={scanner}
            compact
            wedgeOnly={!isLoadingTrolley}
            label="Tracking number"
            onScan={onScan}
          />
        </ListTools>
        <CardList
          items={calls}
          row={(call) => <DeskCallRow call={call} onPress={() => openDelivery(call)} />}
          header={
            isLoadingTrolley ? (
              refusals
            ) : (
              <>
                {refusals}
                <Section title={`${countOf(calls.length, "desk")} to visit`}>
                  <Text style={font.line}>Tap a person to deliver their parcels.</Text>
                </Section>
              </>
            )
          }
          blank={
            <Blank
              icon="cart-outline"
              title="The trolley is empty"
              hint="Scan each parcel as you load it. They line up by department and desk."
            />
          }
        />
      </Screen>
      {unassigned && (
        <AssignSheet
          parcels={[unassigned]}
          onScan={(raw) => scanner.current?.take({ raw })}
          onClose={() => setUnassigned(undefined)}
          onSaved={(employee) => {
            setUnassigned(undefined);
            if (employee) void scanner.current?.take({ raw: unassigned.trackingNo });
          }}
        />
      )}
    </>
  );
}
