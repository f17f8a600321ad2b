import { carrierName, MODULE_NAMES, type Overview, WAIT_BANDS } from "@handtrail/domain";
import type { ReactNode } from "react";
import { Text } from "react-native";
import { font, palette, tones } from "../../../../constants/tokens";
import { timeAgo } from "../../../lib/times";
import { Section } from "../../Card";
import { Notice } from "../../Notice";
import { Panel } from "../ConsolePage";
import { DataTable } from "../DataTable";
import { PARCEL_COLUMNS } from "../records/ParcelPages";
import { ShareBars } from "./ShareBars";

/** Keeps a low damage rate from filling the whole track. */
const MIN_DAMAGE_SCALE_PERCENT = 20;

const oneDecimal = (value: number): string =>
  value.toLocaleString("en", { maximumFractionDigits: 1 });

function waitInWords(minutes: number): string {
  if (minutes < 60) return minutes < 1 ? "under 1 min" : `${minutes} min`;
  const hours = minutes / 60;
  return hours < 48 ? `${oneDecimal(hours)} h` : `${oneDecimal(hours / 24)} days`;
}

function WaitBars({
  counts,
  color,
  none,
}: {
  counts: number[];
  color: string;
  none: string;
}): ReactNode {
  if (counts.every((count) => count === 0)) return <Notice tone="neutral" message={none} />;
  const bars = WAIT_BANDS.map(({ name }, band) => {
    const size = counts[band] ?? 0;
    return { label: name, size, figure: size.toLocaleString("en") };
  });
  return <ShareBars bars={bars} color={color} />;
}

export function HandoverPanel({ handoverTimes, handoverBands }: Overview): ReactNode {
  return (
    <Panel
      title="From receipt to handover"
      hint="Packages delivered, picked up or shipped in the period"
    >
      <WaitBars
        counts={handoverBands}
        color={palette.teal}
        none="Nothing was handed over in this period."
      />
      {handoverTimes.map(({ module, medianMinutes, ninetiethMinutes }) => (
        <Text key={module} style={font.line}>
          <Text style={font.label}>{MODULE_NAMES[module]}:</Text> half within{" "}
          {waitInWords(medianMinutes)}, 90% within {waitInWords(ninetiethMinutes)}
        </Text>
      ))}
    </Panel>
  );
}

export function AgeingPanel({ ageBands }: Overview): ReactNode {
  return (
    <Panel title="Ageing" hint="Packages open now, by time since they were first received">
      <WaitBars counts={ageBands} color={palette.orange} none="No package is open." />
    </Panel>
  );
}

export function OldestTable({ oldest }: Overview): ReactNode {
  if (oldest.length === 0) return null;
  return (
    <Section title="Waiting longest">
      <DataTable
        label="Waiting longest"
        list={{ items: oldest }}
        columns={[
          ...PARCEL_COLUMNS,
          { heading: "Received", cell: (line) => timeAgo(line.createdAt) },
        ]}
        hrefOf={({ id }) => `/console/packages/${id}`}
      />
    </Section>
  );
}

export function DamagePanel({ damage }: Overview): ReactNode {
  const bars = damage.map(({ carrier, received, damaged }) => {
    const size = (100 * damaged) / received;
    return {
      label: carrierName(carrier),
      size,
      figure: `${oneDecimal(size)}% (${oneDecimal(damaged)}/${oneDecimal(received)})`,
    };
  });
  return (
    <Panel
      title="Damage by carrier"
      hint="Share of each carrier's packages marked as damaged in the period"
    >
      {bars.length > 0 ? (
        <ShareBars bars={bars} color={tones.bad.text} minScale={MIN_DAMAGE_SCALE_PERCENT} />
      ) : (
        <Notice tone="good" message="Nothing from this period is marked as damaged." />
      )}
    </Panel>
  );
}
