import { countOf } from "@handtrail/domain";
import { router, useNavigation } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { column, space } from "../../constants/tokens";
import { useOffline, useShift } from "../store/shift";
import { useAttentionCount, usePendingCount } from "../store/sync";
import { Notice } from "./Notice";

function NoSignal(): ReactNode {
  const { courier } = useShift();
  return (
    <View style={styles.place}>
      <Notice
        tone="warning"
        icon="cloud-offline-outline"
        message={`Offline – ${usePendingCount()} pending`}
        action={{ label: "Sync now", onPress: () => courier.syncNow() }}
      />
    </View>
  );
}

function Unapplied(): ReactNode {
  const count = useAttentionCount();
  if (count === 0) return null;
  return (
    <View style={styles.place}>
      <Notice
        tone="accent"
        icon="alert-circle-outline"
        message={`${countOf(count, "record needs", "records need")} attention`}
        action={{ label: "Review", onPress: () => router.navigate("/sync") }}
      />
    </View>
  );
}

/** Lost work is announced only on the tabs, where it interrupts no scan or signature. */
export function OfflineBanner(): ReactNode {
  const onTab = useNavigation().getState()?.type === "tab";
  return (
    <>
      {useOffline() && <NoSignal />}
      {onTab && <Unapplied />}
    </>
  );
}

const styles = StyleSheet.create({
  place: { ...column, paddingHorizontal: space.lg, paddingTop: space.sm },
});
