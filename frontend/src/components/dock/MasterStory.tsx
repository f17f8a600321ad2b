import { carrierName, countOf, loadWeight, type Master } from "@handtrail/domain";
import { type ReactNode, useState } from "react";
import { Text } from "react-native";
import { font } from "../../../constants/tokens";
import { clockTime } from "../../lib/times";
import { useMaster } from "../../store/master";
import { useProfile } from "../../store/shift";
import { Awaiting } from "../Blank";
import { Button } from "../Button";
import { Card, Section } from "../Card";
import { PillRow } from "../Pill";
import { Row } from "../Row";
import { CartonRow } from "./CartonRow";
import { StagePill } from "./MasterRow";

const CARTONS_AT_A_TIME = 100;

function MasterCard({ master }: { master: Master }): ReactNode {
  const { reference, childCount, sscc } = master;
  return (
    <Card>
      <Text selectable style={font.figure}>
        {reference}
      </Text>
      <PillRow>
        <StagePill master={master} />
      </PillRow>
      <Text selectable style={font.line}>
        {countOf(childCount, "carton")} · {loadWeight(master)}
        {sscc && `\nSSCC (00) ${sscc}`}
      </Text>
    </Card>
  );
}

function Journey({ master }: { master: Master }): ReactNode {
  const { company, sites } = useProfile();
  const { createdAt, shippedAt, arrivedAt, destination, nextCarrier } = master;
  const when = (at: string): string => clockTime(at, company.timezone);
  return (
    <Card flush>
      <Row
        icon="business-outline"
        caption={shippedAt ? "Shipped from" : "Started at"}
        title={sites.find(({ id }) => id === master.siteId)?.name ?? "Another site"}
        facts={[when(shippedAt ?? createdAt), nextCarrier && carrierName(nextCarrier)]}
      />
      {!!destination && (
        <Row
          icon="location-outline"
          caption="Destination"
          title={destination}
          facts={[arrivedAt && "Arrived", arrivedAt && when(arrivedAt)]}
        />
      )}
    </Card>
  );
}

interface MasterStoryProps {
  id: string;
  /** In place of opening the carton's screen. */
  onOpenCarton?(id: string): void;
}

/** A master's facts and cartons, to read. It goes inside something that scrolls. */
export function MasterStory({ id, onOpenCarton }: MasterStoryProps): ReactNode {
  const { master, lines, error, reload } = useMaster(id);
  const [shown, setShown] = useState(CARTONS_AT_A_TIME);
  const awaiting = <Awaiting error={error} retry={reload} />;
  if (!master) return awaiting;
  return (
    <>
      <MasterCard master={master} />
      <Journey master={master} />
      {master.childCount > 0 && (
        <Section title="Cartons">
          <Card flush>
            {lines
              ?.slice(0, shown)
              .map((line) => (
                <CartonRow
                  key={line.id + line.fate}
                  carton={line}
                  fate={line.fate}
                  {...(onOpenCarton && { onPress: () => onOpenCarton(line.id) })}
                />
              )) ?? awaiting}
          </Card>
          {lines && lines.length > shown && (
            <Button
              look="outline"
              label="Show more cartons"
              onPress={() => setShown(shown + CARTONS_AT_A_TIME)}
            />
          )}
        </Section>
      )}
    </>
  );
}
