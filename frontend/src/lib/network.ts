import { addNetworkStateListener } from "expo-network";

// On iOS, expo-network cancels its path monitor when the last listener is removed and cannot
// restart it. This permanent listener keeps it running from one user's session to the next.
addNetworkStateListener(() => undefined);

/** Calls `listener` whenever the device joins or leaves a network. */
export function addNetworkListener(listener: () => void): { remove(): void } {
  return addNetworkStateListener(listener);
}
