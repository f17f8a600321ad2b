import {
  countOf,
  formerKeysOf,
  interventionWords,
  MOST_COUNTED_WAITING,
  SEAL_MINUTES,
  type Sealing,
} from "@handtrail/domain";
import type { ReactNode } from "react";
import { Platform, StyleSheet, Text, View } from "react-native";
import { corner, font, palette, space } from "../../../../constants/tokens";
import { clockTime } from "../../../lib/times";
import { useProfile, useShift } from "../../../store/shift";
import { IconSquare } from "../../Icon";
import { Notice, type NoticeProps } from "../../Notice";
import { Panel } from "../ConsolePage";

function CodeField({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <View style={styles.field}>
      <Text style={font.label}>{label}</Text>
      <Text selectable style={styles.code}>
        {value}
      </Text>
    </View>
  );
}

function getStatusNotice({ fault, doubted, waiting, lastSeal }: Sealing): NoticeProps {
  if (fault) return { tone: "bad", message: `Sealing has stopped. ${fault}` };
  if (doubted > 0) {
    const message = `The database holds ${countOf(doubted, "event")} that this server did not write. Ask its operator to run: npm run admin -- verify`;
    return { tone: "bad", message };
  }
  if (waiting > 0) {
    const suffix = waiting < MOST_COUNTED_WAITING ? "" : " or more";
    const message = `Waiting for the next seal: ${countOf(waiting, "event")}${suffix}.`;
    return { tone: "info", message };
  }
  return lastSeal
    ? { tone: "good", message: "Every event is sealed." }
    : { tone: "info", message: "No seal yet. The first comes after a parcel is received." };
}

export function LastSealPanel({ sealing }: { sealing: Sealing }): ReactNode {
  const { timezone } = useProfile().company;
  const { lastSeal } = sealing;
  return (
    <Panel title="Last seal" hint={`New events are sealed every ${SEAL_MINUTES} minutes.`}>
      {lastSeal && (
        <View style={styles.summary}>
          <IconSquare name="shield-checkmark-outline" />
          <View style={styles.summaryText}>
            <Text style={font.figure}>{clockTime(lastSeal.sealedAt, timezone)}</Text>
            <Text style={font.line}>
              Seal {lastSeal.number} · {countOf(lastSeal.size, "event")}
            </Text>
          </View>
        </View>
      )}
      <Notice {...getStatusNotice(sealing)} />
      {lastSeal?.interventions.map((intervention, index) => (
        <Notice
          key={index}
          tone="warning"
          message={`${clockTime(intervention.at, timezone)}: ${interventionWords(intervention)}`}
        />
      ))}
      {lastSeal && <CodeField label="Merkle root" value={lastSeal.root} />}
    </Panel>
  );
}

export function PublicKeyPanel({ sealing }: { sealing: Sealing }): ReactNode {
  const { server } = useShift();
  return (
    <Panel title="Public key" hint="With it, a carrier or an auditor can check a signed bundle.">
      <CodeField label="Key" value={sealing.publicKey} />
      <CodeField label="Published at" value={`${server}/api/custody/key`} />
      <CodeField
        label="To check a bundle"
        value="npm run verify-custody -- FILE --key PUBLIC_KEY"
      />
      {formerKeysOf(sealing.lastSeal).map((formerKey) => (
        <CodeField key={formerKey} label="Former key, for older bundles" value={formerKey} />
      ))}
    </Panel>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: "row", alignItems: "center", gap: space.md },
  summaryText: { flex: 1 },
  field: { gap: space.xs },
  code: {
    ...font.line,
    fontFamily: Platform.select({ ios: "Menlo", default: "monospace" }),
    color: palette.text,
    padding: space.md,
    borderRadius: corner.md,
    backgroundColor: palette.muted,
  },
});
