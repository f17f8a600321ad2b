import { countOf, mayMove, type Parcel, whereabouts } from "@handtrail/domain";
import { router } from "expo-router";
import { type ReactNode, useMemo, useRef, useState } from "react";
import { type DeskCall, deskCalls, trolleyOf } from "../../services/trolley";
import { useTrolleyLoad } from "../../store/piles";
import { useShift, useWorkView } from "../../store/shift";
import { Blank } from "../Blank";
import { Button, ButtonRow } from "../Button";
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

function DeskCallRow({ call: { employee, parcels } }: { call: DeskCall }): ReactNode {
  const missed = parcels.every(({ status }) => status === "attempted");
  return (
    <Row
      icon={missed ? "repeat-outline" : "person-outline"}
      tone={missed ? "warning" : "info"}
      caption={whereabouts(employee)}
      title={employee.name}
      facts={[missed && "Attempted", ...parcels.map(({ trackingNo }) => numberEnding(trackingNo))]}
      end={<Pill tone={missed ? "warning" : "info"} label={countOf(parcels.length, "parcel")} />}
      onPress={() => router.navigate(`/mailroom/deliver?ids=${idsOf(parcels)}`)}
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
  const scanner = useRef<ScanTaker>(null);

  async function load(parcel: Parcel): Promise<ScanAnswer> {
    const { trackingNo, status, recipientEmployeeId } = parcel;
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
  const { onScan, refusals } = useKeptRefusals((scan) => answerParcel(scan, shift, load));

  return (
    <>
      <Screen
        title={aboard.length > 0 ? `Round · ${countOf(aboard.length, "parcel")}` : "Round"}
        body="list"
        footer={
          <ButtonRow>
            <Button
              grow
              look="outline"
              label="Load from list"
              onPress={() => router.navigate("/mailroom/select?pile=toDeliver")}
            />
            {aboard.length > 0 && (
              <Button
                grow
                label="Unload the rest"
                onPress={() => router.navigate("/mailroom/select?pile=trolley")}
              />
            )}
          </ButtonRow>
        }
      >
        <ListTools>
          <Scanner ref={scanner} compact label="Tracking number" onScan={onScan} />
        </ListTools>
        <CardList
          items={calls}
          row={(call) => <DeskCallRow call={call} />}
          header={refusals}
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
