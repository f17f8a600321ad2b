import { carrierName, isClosed, mayMove } from "@handtrail/domain";
import { router } from "expo-router";
import { memo, type ReactNode } from "react";
import { StyleSheet, Text, View } from "react-native";
import { corner, font, palette, space, tones } from "../../../constants/tokens";
import { useTask } from "../../hooks/useTask";
import { signalScan } from "../../lib/feedback";
import type { Arrival, ReceivingRun, Snag } from "../../services/receivingRun";
import { useProfile, useWorkViewSelector } from "../../store/shift";
import { Button, IconButton } from "../Button";
import { Row } from "../Row";
import { SIGNAL_TONES } from "../scan/useScanQueue";
import { STATUS_LOOKS } from "./looks";
import { personOf } from "./ParcelRow";
import { numberEnding, TrackingNumber } from "./TrackingNumber";

function WithButtons({ row, children }: { row: ReactNode; children: ReactNode }): ReactNode {
  return (
    <View style={styles.line}>
      <View style={styles.row}>{row}</View>
      {children}
    </View>
  );
}

export const ArrivalRow = memo(function ArrivalRow({
  arrival,
  run,
}: {
  arrival: Arrival;
  run: ReceivingRun;
}): ReactNode {
  const { user } = useProfile();
  const parcel = useWorkViewSelector((view) => view.parcel(arrival.id));
  const personName = useWorkViewSelector(({ ledger }) => parcel && personOf(parcel, ledger));
  const { id, trackingNo } = arrival;
  const undo = useTask(() => run.undo(arrival));
  const title = <TrackingNumber value={trackingNo} />;
  if (arrival.isUndone) {
    const facts = ["Undone. Scan it again to receive it."];
    return <Row icon="arrow-undo-outline" tone="neutral" title={title} facts={facts} />;
  }
  // The server knows more numbers than the phone, so it may still find a scan to be a duplicate.
  if (!parcel) {
    const facts = ["Not accepted. See “Needs attention” in Settings."];
    return <Row icon="alert-circle-outline" tone="bad" title={title} facts={facts} />;
  }
  const isTwin = parcel.id !== id;
  return (
    <WithButtons
      row={
        <Row
          {...STATUS_LOOKS[parcel.status]}
          {...(isTwin && { icon: "copy-outline", tone: "warning", caption: "Duplicate" })}
          title={title}
          facts={[
            parcel.addressee ? `Unknown: ${parcel.addressee}` : personName,
            carrierName(parcel.carrier),
          ]}
          end={false}
          onPress={() => router.navigate(`/packages/${parcel.id}`)}
        />
      }
    >
      {mayMove(parcel, "assigned", user) && (
        <IconButton
          icon="person-add-outline"
          label={`Assign ${trackingNo}`}
          color={palette.teal}
          onPress={() => run.change({ unnamed: [id] })}
        />
      )}
      {arrival.isNew && !isTwin && !isClosed(parcel) && (
        <IconButton icon="arrow-undo-outline" label={`Undo ${trackingNo}`} onPress={undo.run} />
      )}
    </WithButtons>
  );
});

export function SnagRow({ snag, run }: { snag: Snag; run: ReceivingRun }): ReactNode {
  const { signal, trackingNo, message, parcelId, insist, after, times } = snag;
  const isDuplicate = signal === "duplicate";
  const tone = SIGNAL_TONES[signal];
  const overrule = useTask(async () => insist && signalScan(await run.receive(insist)));
  const caption = [
    isDuplicate ? "Duplicate" : "Refused",
    times > 1 && `${times} times`,
    after && `after ${numberEnding(after)}`,
  ];
  return (
    <View role="alert" style={[styles.snag, { backgroundColor: tones[tone].wash }]}>
      <WithButtons
        row={
          <Row
            icon={isDuplicate ? "copy-outline" : "alert-circle-outline"}
            tone={tone}
            caption={caption.filter(Boolean).join(" · ")}
            title={trackingNo && <TrackingNumber value={trackingNo} />}
            end={false}
            onPress={parcelId ? () => router.navigate(`/packages/${parcelId}`) : undefined}
          >
            <Text style={font.fact}>{message}</Text>
          </Row>
        }
      >
        <IconButton
          icon="close-outline"
          label={`Dismiss ${trackingNo ?? "this scan"}`}
          onPress={() => run.dismiss(snag)}
        />
      </WithButtons>
      {insist && (
        <View style={styles.offer}>
          <Button
            look="plain"
            label={isDuplicate ? "New parcel, same number" : "Use it anyway"}
            onPress={overrule.run}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", alignItems: "center" },
  row: { flex: 1 },
  snag: { borderRadius: corner.lg },
  offer: { alignItems: "flex-end", marginTop: -space.md },
});
