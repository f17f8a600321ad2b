import { countOf, type PickupMatch } from "@handtrail/domain";
import { type ReactNode, useState } from "react";
import { Text } from "react-native";
import { font } from "../../../constants/tokens";
import { isFinal } from "../../api/backend";
import { useAndroidBackButton } from "../../hooks/useAndroidBackButton";
import { explain, useTask } from "../../hooks/useTask";
import { handOver } from "../../services/handOver";
import { useShift } from "../../store/shift";
import { Button } from "../Button";
import { Card, Section } from "../Card";
import { Notice } from "../Notice";
import { Row } from "../Row";
import { Screen } from "../Screen";
import { ShelfList } from "./ShelfList";

interface ReleaseStepProps {
  match: PickupMatch;
  /** The QR code opened another order than the one that was picked. */
  surprise: boolean;
  onReleased(): void;
  onBack(): void;
}

/** What to fetch for a customer whose code was right. */
export function ReleaseStep({ match, surprise, onReleased, onBack }: ReleaseStepProps): ReactNode {
  const shift = useShift();
  const [key] = useState(shift.device.newId);
  const [failure, setFailure] = useState<unknown>();
  const release = useTask(() => handOver(shift, match, key).then(onReleased), setFailure);
  const { customerName, orderNo, packages } = match.order;
  useAndroidBackButton(onBack);
  return (
    <Screen
      title="Customer pickup"
      onBack={onBack}
      fault={failure ? explain(failure) : undefined}
      footer={
        isFinal(failure) ? (
          <Button look="outline" label="Check a code" onPress={onBack} />
        ) : (
          <Button
            delayActivation
            label="Release"
            icon="bag-check-outline"
            busy={release.busy}
            onPress={release.run}
          />
        )
      }
    >
      {surprise && (
        <Notice tone="warning" message="This code is for another order than the one you picked." />
      )}
      <Card flush>
        <Row
          icon="checkmark-circle-outline"
          tone="good"
          caption="The code matches"
          title={<Text style={font.figure}>{customerName}</Text>}
          facts={[`Order ${orderNo}`]}
        />
      </Card>
      <Section title={`Fetch ${countOf(packages.length, "parcel")}`}>
        <ShelfList large parcels={packages} />
      </Section>
    </Screen>
  );
}
