import { Camera } from "expo-camera";
import { useEffect, useState } from "react";
import { AppState } from "react-native";

interface CameraPermission {
  /** Undefined until the system, or the user at its prompt, has answered. */
  isGranted: boolean | undefined;
  requestPermission(): Promise<void>;
}

async function hasPermission(): Promise<boolean> {
  return (await Camera.getCameraPermissionsAsync()).granted;
}

/** Checks first: on Android, even a request for a granted permission pauses the activity. */
async function ensurePermission(): Promise<boolean> {
  return (await hasPermission()) || (await Camera.requestCameraPermissionsAsync()).granted;
}

/** Asks for the camera on mount, and notices a permission granted later in the system's settings. */
export function useCameraPermission(): CameraPermission {
  const [isGranted, setIsGranted] = useState<boolean>();
  useEffect(() => void ensurePermission().then(setIsGranted), []);
  useEffect(() => {
    if (isGranted !== false) return;
    const subscription = AppState.addEventListener("change", (state) => {
      if (state === "active") void hasPermission().then(setIsGranted);
    });
    return () => subscription.remove();
  }, [isGranted]);
  return { isGranted, requestPermission: () => ensurePermission().then(setIsGranted) };
}
