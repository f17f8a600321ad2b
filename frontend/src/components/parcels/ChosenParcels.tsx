import { countOf, type Parcel } from "@handtrail/domain";
import { Redirect, useLocalSearchParams } from "expo-router";
import type { ComponentType, ReactNode } from "react";
import { useWorkView } from "../../store/shift";
import { Card } from "../Card";
import { Row } from "../Row";
import { ParcelRow } from "./ParcelRow";
import { numberEnding } from "./TrackingNumber";

export interface ChosenProps {
  parcels: [Parcel, ...Parcel[]];
}

export const idsOf = (parcels: Parcel[]): string => parcels.map(({ id }) => id).join(",");

/** Makes a route of a screen that works on the parcels named in `?ids=a,b`. */
export function onChosenParcels(Step: ComponentType<ChosenProps>): () => ReactNode {
  return function ChosenParcelsRoute() {
    const { ids = "" } = useLocalSearchParams<{ ids?: string }>();
    const view = useWorkView();
    const [first, ...rest] = ids.split(",").flatMap((id) => view.parcel(id) ?? []);
    return first ? <Step parcels={[first, ...rest]} /> : <Redirect href="/" />;
  };
}

/** Says what a step is about to be done to. */
export function ChosenParcels({ parcels }: ChosenProps): ReactNode {
  const view = useWorkView();
  return (
    <Card flush>
      {parcels.length === 1 ? (
        <ParcelRow parcel={parcels[0]} view={view} onPress={undefined} />
      ) : (
        <Row
          icon="albums-outline"
          title={countOf(parcels.length, "parcel")}
          facts={parcels.map(({ trackingNo }) => numberEnding(trackingNo))}
        />
      )}
    </Card>
  );
}
