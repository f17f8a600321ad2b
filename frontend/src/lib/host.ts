import * as Linking from "expo-linking";
import * as SecureStore from "expo-secure-store";
import type { Device, Vault } from "../services/device";

const TOKEN_KEY = "handtrail.session";

export const vault: Vault = {
  read: () => SecureStore.getItemAsync(TOKEN_KEY),
  write: (secret) =>
    SecureStore.setItemAsync(TOKEN_KEY, secret, {
      keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    }),
  clear: () => SecureStore.deleteItemAsync(TOKEN_KEY),
};

/** A phone runs one copy of the app, so nothing else changes its storage. */
export const watchKeys: Device["watchKeys"] = () => () => undefined;

/** The server that the app was loaded from. An installed app has none. */
export const homeServer: string | null = null;

/** Null where the system has no settings page that an app can open. */
export const openSystemSettings: (() => Promise<void>) | null = Linking.openSettings;
