import { EVENT_NAMES, mayMove } from "@handtrail/domain";
import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { useProfile } from "../../store/shift";
import { Card } from "../Card";
import { optionsOf } from "../Chips";
import { Row } from "../Row";
import type { ChosenProps } from "./ChosenParcels";
import { ConfirmStep } from "./ConfirmStep";

const KINDS = optionsOf({
  in_transit: EVENT_NAMES.in_transit,
  attempted: EVENT_NAMES.attempted,
  other: "Other",
});

export function StatusEventStep({ parcels }: ChosenProps): ReactNode {
  const { user } = useProfile();
  const options = KINDS.filter(({ value }) =>
    parcels.every((parcel) => mayMove(parcel, value, user)),
  );
  const [kind, setKind] = useState(
    options.find(({ value }) => value !== parcels[0].status)?.value ?? "other",
  );
  return (
    <ConfirmStep
      parcels={parcels}
      title="Status event"
      confirm="Save event"
      done="Event saved"
      notePlaceholder={kind === "other" ? "What happened?" : undefined}
      intentFor={({ id }, note) => ({ type: `package.${kind}`, recordId: id, values: { note } })}
    >
      <Card flush>
        <View role="radiogroup" aria-label="Event type">
          {options.map(({ value, label }) => (
            <Row
              key={value}
              icon="flag-outline"
              title={label}
              single
              checked={value === kind}
              onPress={() => setKind(value)}
            />
          ))}
        </View>
      </Card>
    </ConfirmStep>
  );
}
