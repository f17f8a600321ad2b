import { countOf, kindOf } from "@handtrail/domain";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { timeAgo } from "../../lib/times";
import type { LostWork } from "../../services/attention";
import { imageKindOf, isPhoto, type OutboxItem, type Save } from "../../services/outboxItem";
import { stepName } from "../../services/stepWords";
import { useObserved } from "../../store/session";
import { useShift } from "../../store/shift";
import { TrackingNumber } from "../parcels/TrackingNumber";
import { Pill, PillRow } from "../Pill";
import { Row } from "../Row";

function titleOf({ action, label }: OutboxItem): ReactNode {
  return kindOf(action.type) === "packages" ? <TrackingNumber value={label} /> : label;
}

const stepNames = (items: OutboxItem[]): string => [...new Set(items.map(stepName))].join(", ");

export function PendingRow({ save: { items } }: { save: Save }): ReactNode {
  const underWay = useObserved(useShift().dispatcher.uploading);
  const [first] = items;
  const uploading = items.some(({ action }) => underWay.includes(action.id));
  const attempts = Math.max(...items.map((item) => item.attempts));
  const photos = items.filter(isPhoto).length;
  const signed = items.some(({ action }) => imageKindOf(action) === "signature");
  const images = photos > 0 ? countOf(photos, "photo") : signed && "Signature";
  return (
    <Row
      icon="cloud-upload-outline"
      tone="neutral"
      title={titleOf(first)}
      facts={[
        stepNames(items),
        timeAgo(first.action.at),
        attempts > 0 && countOf(attempts, "try", "tries"),
      ]}
      end={
        <Pill label={uploading ? "Uploading" : "Waiting"} tone={uploading ? "info" : "neutral"} />
      }
    >
      {images && (
        <PillRow>
          <Pill label={`${images} to upload`} tone="neutral" />
        </PillRow>
      )}
    </Row>
  );
}

export function LostWorkRow({ work: { id, items } }: { work: LostWork }): ReactNode {
  const [first] = items;
  const isConflict = first.parked?.result === "conflict";
  const tone = isConflict ? "warning" : "bad";
  return (
    <Row
      icon={isConflict ? "git-compare-outline" : "close-circle-outline"}
      tone={tone}
      title={titleOf(first)}
      facts={[stepNames(items), first.onBehalfOf && first.userName, timeAgo(first.action.at)]}
      end={<Pill label={isConflict ? "Conflict" : "Refused"} tone={tone} />}
      onPress={() => router.navigate(`/sync/${id}`)}
    />
  );
}
