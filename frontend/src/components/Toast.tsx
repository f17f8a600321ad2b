import { createContext, type ReactNode, useContext } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { corner, lift, space } from "../../constants/tokens";
import { Notice, type NoticeProps } from "./Notice";

export const ToastContext = createContext<NoticeProps | undefined>(undefined);

/** Draws the current toast, if there is one, at the top of a full-window parent. */
export function Toast(): ReactNode {
  const toast = useContext(ToastContext);
  const { top } = useSafeAreaInsets();
  if (!toast) return null;
  return (
    <View style={[styles.container, { top: top + space.xs }]}>
      <View style={styles.toast}>
        <Notice {...toast} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Over the title bar, clear of the main action. Touches pass through it.
  container: {
    position: "absolute",
    left: space.sm,
    right: space.sm,
    alignItems: "flex-end",
    pointerEvents: "none",
  },
  toast: { width: "100%", maxWidth: 420, borderRadius: corner.md, boxShadow: lift.raised },
});
