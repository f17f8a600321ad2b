import type { Overview } from "@handtrail/domain";
import moment from "moment";
import { type ReactNode, useState } from "react";
import { Pressable, StyleSheet, Text, View } from "react-native";
import { corner, font, palette, space } from "../../../../constants/tokens";
import { IconButton } from "../../Button";
import { Panel } from "../ConsolePage";
import { DataTable } from "../DataTable";

type Volume = Pick<Overview, "volume">;
type DayFlow = Overview["volume"][number];

const SERIES = [
  { key: "received", name: "Received", color: palette.teal },
  { key: "handedOver", name: "Handed over", color: palette.orange },
] as const;

const dayName = (day: string): string => moment(day).format("ddd D MMM");

/** The least round number above every bar whose half is whole too. */
function scaleTop({ volume }: Volume): number {
  const half = Math.max(2, ...volume.flatMap((flow) => SERIES.map(({ key }) => flow[key]))) / 2;
  const step = 10 ** Math.floor(Math.log10(half));
  return 2 * step * Math.ceil(half / step);
}

function DayBars({ volume }: Volume): ReactNode {
  const [pointed, setPointed] = useState<DayFlow>();
  const top = scaleTop({ volume });
  const summed = pointed ? [pointed] : volume;
  return (
    <>
      <View style={styles.legend}>
        {SERIES.map(({ key, name, color }) => (
          <View key={key} style={styles.entry}>
            <View style={[styles.swatch, { backgroundColor: color }]} />
            <Text style={font.label}>
              {name} {summed.reduce((sum, flow) => sum + flow[key], 0).toLocaleString("en")}
            </Text>
          </View>
        ))}
        <Text style={font.line}>{pointed ? dayName(pointed.day) : `in ${volume.length} days`}</Text>
      </View>
      <View
        role="img"
        aria-label="Bar chart of packages received and handed over each day"
        style={styles.chart}
      >
        <View style={styles.scale}>
          {[top, top / 2, 0].map((mark) => (
            <Text key={mark} style={styles.mark}>
              {mark.toLocaleString("en")}
            </Text>
          ))}
        </View>
        <View style={styles.fill}>
          <View style={styles.plot}>
            <View style={styles.midline} />
            {volume.map((flow) => (
              <Pressable
                key={flow.day}
                tabIndex={-1}
                onPress={() => setPointed(flow)}
                onHoverIn={() => setPointed(flow)}
                onHoverOut={() => setPointed(undefined)}
                style={[styles.day, flow === pointed && styles.pointed]}
              >
                {SERIES.map(({ key, color }) => (
                  <View
                    key={key}
                    style={[
                      styles.bar,
                      { height: `${(100 * flow[key]) / top}%`, backgroundColor: color },
                    ]}
                  />
                ))}
              </Pressable>
            ))}
          </View>
          <View style={styles.days}>
            {[volume[0], volume[volume.length >> 1], volume.at(-1)].map(
              (flow, place) =>
                flow && (
                  <Text key={place} style={font.fact}>
                    {dayName(flow.day)}
                  </Text>
                ),
            )}
          </View>
        </View>
      </View>
    </>
  );
}

export function VolumePanel({ volume }: Volume): ReactNode {
  const [asTable, setAsTable] = useState(false);
  const swap = (
    <IconButton
      icon={asTable ? "bar-chart-outline" : "list-outline"}
      label={asTable ? "Show as a chart" : "Show as a table"}
      onPress={() => setAsTable(!asTable)}
    />
  );
  return (
    <Panel title="Volume by day" end={swap}>
      {asTable ? (
        <DataTable
          label="Volume by day"
          list={{ items: volume.map((flow) => ({ id: flow.day, ...flow })).reverse() }}
          columns={[
            { heading: "Day", cell: ({ day }) => dayName(day) },
            ...SERIES.map(({ key, name }) => ({
              heading: name,
              cell: (flow: DayFlow) => flow[key],
            })),
          ]}
        />
      ) : (
        <DayBars volume={volume} />
      )}
    </Panel>
  );
}

const CHART_HEIGHT = 200;

const styles = StyleSheet.create({
  fill: { flex: 1, gap: space.xs },
  legend: { flexDirection: "row", flexWrap: "wrap", columnGap: space.md, rowGap: space.xs },
  entry: { flexDirection: "row", alignItems: "center", gap: space.xs },
  swatch: { width: 10, height: 10, borderRadius: corner.pill },
  chart: { flexDirection: "row", gap: space.sm, paddingTop: space.sm },
  scale: { height: CHART_HEIGHT + space.lg, marginTop: -space.sm, justifyContent: "space-between" },
  mark: { ...font.fact, lineHeight: space.lg, textAlign: "right" },
  plot: {
    height: CHART_HEIGHT,
    flexDirection: "row",
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: palette.rule,
  },
  midline: {
    position: "absolute",
    top: "50%",
    left: 0,
    right: 0,
    height: 1,
    backgroundColor: palette.rule,
  },
  day: { flex: 1, flexDirection: "row", alignItems: "flex-end", justifyContent: "center" },
  pointed: { backgroundColor: palette.muted },
  bar: { width: "36%", maxWidth: 36, borderTopLeftRadius: 3, borderTopRightRadius: 3 },
  days: { flexDirection: "row", justifyContent: "space-between" },
});
