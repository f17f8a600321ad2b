import { useIsFocused } from "@react-navigation/native";
import { CameraView, type CameraViewProps } from "expo-camera";
import { type ReactNode, type Ref, useState } from "react";
import { StyleSheet, View } from "react-native";
import { corner, palette, space, target } from "../../../constants/tokens";
import { useCameraPermission } from "../../hooks/useCameraPermission";
import { useKeyboardTop } from "../../hooks/useKeyboard";
import { openSystemSettings } from "../../lib/host";
import { isZebraHandheld } from "../../lib/zebra";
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

function CameraPreview({ height, instead, ...camera }: ViewfinderProps): ReactNode {
  const { isGranted, requestPermission } = useCameraPermission();
  const [torch, setTorch] = useState(false);
  const [broken, setBroken] = useState(false);
  const focused = useIsFocused();
  const isKeyboardOpen = useKeyboardTop() !== undefined;
  const { ask } = usePrompts();

  if (isGranted === false) {
    const onPress =
      openSystemSettings ?? (async () => (await ask(BROWSER_HELP)) && requestPermission());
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
  // On a small phone, a full-height preview pushes the number field behind the keyboard.
  const isCollapsed = isKeyboardOpen && !!camera.onBarcodeScanned;
  return (
    <View style={[styles.finder, { height: isCollapsed ? target.glove : height }]}>
      {isGranted && focused && (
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

/** The camera with its torch, or why there is none. It runs only while its screen is in front. */
export function Viewfinder(props: ViewfinderProps): ReactNode {
  // A running camera can block the built-in imager, so on a Zebra camera scanning is opt-in.
  const [usesImager, setUsesImager] = useState(!!props.onBarcodeScanned && isZebraHandheld());
  if (!usesImager) return <CameraPreview {...props} />;
  return (
    <Notice
      tone="info"
      icon="barcode-outline"
      message="Press the scan button."
      action={{ label: "Use camera", onPress: () => setUsesImager(false) }}
    />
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
