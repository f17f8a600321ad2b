import { useSegments } from "expo-router";
import { createContext, type ReactNode, useContext } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { corner, lift, space, target } from "../../constants/tokens";
import { Notice, type NoticeProps } from "./Notice";

export const ToastContext = createContext<NoticeProps | undefined>(undefined);

function VisibleToast(toast: NoticeProps): ReactNode {
  const { top } = useSafeAreaInsets();
  const routeSegments: string[] = useSegments();
  // Screens other than the tabs have a back button, which stays visible.
  const left = routeSegments.includes("(tabs)") ? space.sm : target.glove;
  return (
    <View style={[styles.container, { top: top + space.xs, left }]}>
      <View style={styles.toast}>
        <Notice {...toast} />
      </View>
    </View>
  );
}

/** Draws the current toast, if there is one, at the top of a full-window parent. */
export function Toast(): ReactNode {
  const toast = useContext(ToastContext);
  return toast && <VisibleToast {...toast} />;
}

const styles = StyleSheet.create({
  // Over the title bar, clear of the main action. Touches pass through it.
  container: {
    position: "absolute",
    right: space.sm,
    alignItems: "flex-end",
    pointerEvents: "none",
  },
  toast: { width: "100%", maxWidth: 420, borderRadius: corner.md, boxShadow: lift.raised },
});
