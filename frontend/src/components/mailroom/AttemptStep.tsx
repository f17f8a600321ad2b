import { EVENT_NAMES } from "@handtrail/domain";
import type { ReactNode } from "react";
import type { ChosenProps } from "../parcels/ChosenParcels";
import { ConfirmStep } from "../parcels/ConfirmStep";

export function AttemptStep({ parcels }: ChosenProps): ReactNode {
  return (
    <ConfirmStep
      parcels={parcels}
      title={EVENT_NAMES.attempted}
      confirm="Confirm attempt"
      done="Attempt recorded"
      intentFor={({ id }, note) => ({ type: "package.attempted", recordId: id, values: { note } })}
    />
  );
}
