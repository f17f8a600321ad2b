import * as Linking from "expo-linking";
import * as SecureStore from "expo-secure-store";
import type { Device, Vault } from "../services/device";

function createVault(key: string): Vault {
  return {
    read: () => SecureStore.getItemAsync(key),
    write: (secret) =>
      SecureStore.setItemAsync(key, secret, {
        keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      }),
    clear: () => SecureStore.deleteItemAsync(key),
  };
}

export const vault = createVault("handtrail.session");

/** Holds the PKCE verifier of the sign-in in progress. */
export const pendingSignInVault = createVault("handtrail.pendingSignIn");

/** A phone runs one copy of the app, so nothing else changes its storage. */
export const watchKeys: Device["watchKeys"] = () => () => undefined;

/** The server that the app was loaded from. An installed app has none. */
export const homeServer: string | null = null;

/** Null where the system has no settings page that an app can open. */
export const openSystemSettings: (() => Promise<void>) | null = Linking.openSettings;
