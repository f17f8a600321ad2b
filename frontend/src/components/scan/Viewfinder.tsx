import { useIsFocused } from "@react-navigation/native";
import { CameraView, type CameraViewProps, useCameraPermissions } from "expo-camera";
import { type ReactNode, type Ref, useEffect, useState } from "react";
import { AppState, StyleSheet, View } from "react-native";
import { corner, palette, space } from "../../../constants/tokens";
import { openSystemSettings } from "../../lib/host";
import { usePrompts } from "../../store/prompts";
import { IconButton } from "../Button";
import { Notice } from "../Notice";

interface ViewfinderProps extends Pick<
  CameraViewProps,
  "barcodeScannerSettings" | "onBarcodeScanned" | "onCameraReady"
> {
  ref?: Ref<CameraView>;
  height: number;
  /** How to go on without the camera: "Type the number instead." */
  instead: string;
}

const BROWSER_HELP = {
  title: "Allow the camera",
  message: "Open the site settings beside the browser's address bar, and set Camera to Allow.",
  confirm: "Try again",
};

/** The camera with its torch, or why there is none. It runs only while its screen is in front. */
export function Viewfinder({ height, instead, ...camera }: ViewfinderProps): ReactNode {
  const [permission, request, check] = useCameraPermissions({ request: true });
  const [torch, setTorch] = useState(false);
  const [broken, setBroken] = useState(false);
  const focused = useIsFocused();
  const { ask } = usePrompts();
  useEffect(() => {
    const returning = AppState.addEventListener(
      "change",
      (state) => state === "active" && void check(),
    );
    return () => returning.remove();
  }, [check]);

  if (permission && !permission.granted) {
    const onPress = openSystemSettings ?? (async () => (await ask(BROWSER_HELP)) && request());
    return (
      <Notice
        tone="info"
        icon="videocam-off-outline"
        message={`Camera access is off. ${instead}`}
        action={{ label: "Open settings", onPress }}
      />
    );
  }
  if (broken) {
    return (
      <Notice
        tone="info"
        icon="videocam-off-outline"
        message={`The camera is not available. ${instead}`}
        action={{ label: "Try again", onPress: () => setBroken(false) }}
      />
    );
  }
  return (
    <View style={[styles.finder, { height }]}>
      {permission && focused && (
        <CameraView
          facing="back"
          enableTorch={torch}
          onMountError={() => setBroken(true)}
          style={StyleSheet.absoluteFill}
          {...camera}
        />
      )}
      {camera.onBarcodeScanned && <View style={styles.aim} />}
      <View style={styles.torch}>
        <IconButton
          icon={torch ? "flashlight" : "flashlight-outline"}
          label={torch ? "Turn torch off" : "Turn torch on"}
          color={palette.card}
          onPress={() => setTorch(!torch)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  finder: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: corner.lg,
    overflow: "hidden",
    backgroundColor: palette.night,
  },
  aim: {
    width: "64%",
    height: "60%",
    borderRadius: corner.md,
    borderWidth: 2,
    borderColor: palette.tealLight,
  },
  torch: {
    position: "absolute",
    right: space.xs,
    bottom: space.xs,
    borderRadius: corner.pill,
    backgroundColor: palette.scrim,
  },
});
