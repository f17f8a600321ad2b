import { type Parcel, SIZE_NAMES } from "@handtrail/domain";
import type { ComponentProps, ReactNode } from "react";
import { Text } from "react-native";
import { font } from "../../../constants/tokens";
import { fetchingOrder, keptCold } from "../../services/shelving";
import { useWorkView } from "../../store/shift";
import { Card } from "../Card";
import { binOf, DamagePill } from "../parcels/ParcelRow";
import { TrackingNumber } from "../parcels/TrackingNumber";
import { Pill, PillRow } from "../Pill";
import { Row } from "../Row";

interface ShelfListProps {
  parcels: Parcel[];
  /** For reading at arm's length, on the way to the shelves. */
  large?: boolean;
  rowProps?(parcel: Parcel): Partial<ComponentProps<typeof Row>>;
}

/** An order's parcels by their bins, with the chilled ones first. */
export function ShelfList({ parcels, large, rowProps }: ShelfListProps): ReactNode {
  const { ledger } = useWorkView();
  return (
    <Card flush>
      {fetchingOrder(parcels, ledger).map((parcel) => {
        const cold = keptCold(parcel, ledger);
        const bin = binOf(parcel, ledger);
        const face = large ? font.display : font.figure;
        return (
          <Row
            key={parcel.id}
            icon={cold ? "snow-outline" : "cube-outline"}
            tone={cold ? "info" : "brand"}
            title={
              !parcel.finishedAt && (
                <Text style={bin ? face : font.tag}>{bin ?? "Not shelved"}</Text>
              )
            }
            {...rowProps?.(parcel)}
          >
            <TrackingNumber value={parcel.trackingNo} />
            <PillRow>
              {cold && <Pill label="Chilled" tone="info" />}
              {parcel.size && <Pill label={SIZE_NAMES[parcel.size]} tone="neutral" />}
              {parcel.pieces > 1 && <Pill label={`${parcel.pieces} pieces`} tone="accent" />}
              {parcel.damaged && <DamagePill />}
            </PillRow>
          </Row>
        );
      })}
    </Card>
  );
}
