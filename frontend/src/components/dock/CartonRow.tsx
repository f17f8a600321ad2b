import {
  type CartonFate,
  countOf,
  DAMAGE_NAMES,
  kilograms,
  type ManifestLine,
  type Tone,
} from "@handtrail/domain";
import { router } from "expo-router";
import type { ComponentProps, ReactNode } from "react";
import type { IconName } from "../Icon";
import { TrackingNumber } from "../parcels/TrackingNumber";
import { Pill, PillRow } from "../Pill";
import { Row } from "../Row";

const FATES: Record<CartonFate, { label: string; tone: Tone; icon: IconName }> = {
  loaded: { label: "Consolidated", tone: "info", icon: "cube-outline" },
  in_transit: { label: "Shipped", tone: "info", icon: "paper-plane-outline" },
  arrived: { label: "Arrived", tone: "good", icon: "checkmark-outline" },
  short: { label: "Short", tone: "bad", icon: "help-outline" },
  extra: { label: "Extra", tone: "warning", icon: "add-outline" },
  elsewhere: { label: "Elsewhere", tone: "neutral", icon: "shuffle-outline" },
};

interface CartonRowProps extends Partial<ComponentProps<typeof Row>> {
  carton: Omit<ManifestLine, "fate">;
  fate: CartonFate;
}

export function CartonRow({ carton, fate, ...row }: CartonRowProps): ReactNode {
  const { id, trackingNo, weightKg, pieces, damageType } = carton;
  const { label, tone, icon } = FATES[fate];
  return (
    <Row
      icon={icon}
      tone={tone}
      title={<TrackingNumber value={trackingNo} />}
      facts={[weightKg !== null && kilograms(weightKg), pieces > 1 && countOf(pieces, "piece")]}
      end={<Pill label={label} tone={tone} />}
      onPress={() => router.navigate(`/packages/${id}`)}
      {...row}
    >
      {damageType && (
        <PillRow>
          <Pill
            label={`Damage: ${DAMAGE_NAMES[damageType].toLowerCase()}`}
            tone="bad"
            icon="warning-outline"
          />
        </PillRow>
      )}
    </Row>
  );
}
