import {
  type Module,
  MODULE_NAMES,
  type Overview,
  STATUS_NAMES,
  type Tone,
} from "@handtrail/domain";
import type { ReactNode } from "react";
import { StyleSheet, Text, View } from "react-native";
import { MODULE_TABS } from "../../../../constants/moduleTabs";
import { font, lift, space } from "../../../../constants/tokens";
import { IconSquare } from "../../Icon";
import { Abreast, bordered } from "../ConsolePage";

const LOOKS: Record<Module, { tone: Tone; handover: string }> = {
  internal_ops: { tone: "brand", handover: STATUS_NAMES.delivered },
  click_collect: { tone: "accent", handover: STATUS_NAMES.picked_up },
  crossdock: { tone: "info", handover: STATUS_NAMES.shipped },
};

function Count({ label, count }: { label: string; count: number }): ReactNode {
  return (
    <View style={styles.count}>
      <Text style={styles.value}>{count.toLocaleString("en")}</Text>
      <Text style={font.label}>{label}</Text>
    </View>
  );
}

export function TodayTiles({ today }: Pick<Overview, "today">): ReactNode {
  return (
    <Abreast least={260}>
      {today.map(({ module, received, handedOver, open }) => (
        <View
          key={module}
          role="group"
          aria-label={`${MODULE_NAMES[module]} today`}
          style={styles.tile}
        >
          <View style={styles.row}>
            <IconSquare name={MODULE_TABS[module].icon} tone={LOOKS[module].tone} size={36} />
            <Text style={[font.strong, styles.count]}>{MODULE_NAMES[module]}</Text>
            <Text style={font.tag}>Today</Text>
          </View>
          <View style={styles.row}>
            <Count label="Received" count={received} />
            <Count label={LOOKS[module].handover} count={handedOver} />
            <Count label="Open now" count={open} />
          </View>
        </View>
      ))}
    </Abreast>
  );
}

const styles = StyleSheet.create({
  tile: { ...bordered, padding: space.lg, gap: space.md, boxShadow: lift.card },
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: space.md },
  count: { flexGrow: 1 },
  value: { ...font.display, fontSize: 22, fontVariant: ["tabular-nums"] },
});
