import { believedTime, eventParticulars, eventTitle, type ParcelEvent } from "@handtrail/domain";
import type { ReactNode } from "react";
import { StyleSheet, Text, View } from "react-native";
import { corner, font, palette, space, tones } from "../../../constants/tokens";
import { clockTime } from "../../lib/times";
import { useWorkView } from "../../store/shift";
import { Icon } from "../Icon";
import { Pill, PillRow } from "../Pill";
import { ParcelPicture } from "./ParcelPicture";
import { PendingPill } from "./ParcelRow";

const SETBACKS: ParcelEvent["type"][] = ["attempted", "short", "pickup_locked"];

function Dot({ event, isNow }: { event: ParcelEvent; isNow: boolean }): ReactNode {
  const failed = !event.applied || SETBACKS.includes(event.type);
  if (isNow && !failed) return <View style={[styles.dot, styles.ring]} />;
  return (
    <View style={[styles.dot, failed && styles.failed]}>
      <Icon name={failed ? "close" : "checkmark"} size={14} color={palette.card} />
    </View>
  );
}

/** Events, oldest first. While the story is `ongoing`, its last event is ringed as the present. */
export function Timeline({
  events,
  ongoing,
}: {
  events: ParcelEvent[];
  ongoing: boolean;
}): ReactNode {
  const { profile, ledger } = useWorkView();
  return (
    <View role="list" aria-label="Timeline">
      {events.map((event, index) => {
        const isLast = index === events.length - 1;
        const particulars = eventParticulars(event).join(" · ");
        const who = [event.userName, event.handedInByName && `handed in by ${event.handedInByName}`]
          .filter(Boolean)
          .join(", ");
        return (
          <View key={`${event.id} ${event.actionId}`} role="listitem" style={styles.event}>
            <View style={styles.rail}>
              <Dot event={event} isNow={isLast && ongoing} />
              {!isLast && <View style={styles.line} />}
            </View>
            <View style={[styles.words, !isLast && styles.spaced]}>
              <Text style={font.strong}>{eventTitle(event)}</Text>
              {!!particulars && <Text style={styles.particulars}>{particulars}</Text>}
              {!!event.note && <Text style={styles.note}>{event.note}</Text>}
              <Text style={font.fact}>
                {[clockTime(believedTime(event), profile.company.timezone), who, event.siteName]
                  .filter(Boolean)
                  .join(" · ")}
              </Text>
              {event.clockSuspect && (
                <Text style={font.fact}>
                  The phone’s clock was wrong, so this is the server’s time.
                </Text>
              )}
              {!!event.signatureUrl && (
                <ParcelPicture
                  wide
                  url={event.signatureUrl}
                  label={`Signature of ${event.signedBy}`}
                />
              )}
              <PillRow>
                {!event.applied && <Pill label="Not applied: changed elsewhere first" tone="bad" />}
                {event.erased && <Pill label="Personal details erased" tone="neutral" />}
                {ledger.outcomes.holds(event.actionId) && <PendingPill />}
              </PillRow>
            </View>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  event: { minHeight: 44, flexDirection: "row", gap: space.md },
  rail: { alignItems: "center" },
  dot: {
    width: 22,
    height: 22,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: corner.pill,
    backgroundColor: palette.teal,
  },
  ring: { borderWidth: 5, borderColor: palette.teal, backgroundColor: palette.card },
  failed: { backgroundColor: tones.bad.text },
  line: { flex: 1, width: 2, backgroundColor: palette.rule },
  words: { flex: 1, gap: 2 },
  spaced: { paddingBottom: space.md },
  particulars: { ...font.line, color: palette.text },
  note: {
    ...font.line,
    color: palette.text,
    padding: space.sm,
    borderRadius: corner.sm,
    backgroundColor: palette.muted,
  },
});
