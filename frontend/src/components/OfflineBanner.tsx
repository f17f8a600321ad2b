import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { column, space } from "../../constants/tokens";
import { countSaves } from "../services/outboxItem";
import { useOffline, useShift, useWorkView } from "../store/shift";
import { Notice } from "./Notice";

export function OfflineBanner(): ReactNode {
  const { courier } = useShift();
  const offline = useOffline();
  const { items } = useWorkView();
  if (!offline) return null;
  return (
    <View style={styles.place}>
      <Notice
        tone="warning"
        icon="cloud-offline-outline"
        message={`Offline – ${countSaves(items.filter((item) => !item.parked))} pending`}
        action={{ label: "Sync now", onPress: () => courier.syncNow() }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  place: { ...column, paddingHorizontal: space.lg, paddingTop: space.sm },
});
