import { EVENT_NAMES, mayMove } from "@handtrail/domain";
import { type ReactNode, useState } from "react";
import { useProfile } from "../../store/shift";
import { Chips, optionsOf } from "../Chips";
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
      intentFor={({ id }, note) => ({ type: `package.${kind}`, recordId: id, values: { note } })}
    >
      <Chips label="Event type" options={options} value={kind} onChange={setKind} />
    </ConfirmStep>
  );
}
