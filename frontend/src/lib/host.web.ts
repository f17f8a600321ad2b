import type { Device, Vault } from "../services/device";

const TOKEN_KEY = "handtrail.session";
const PENDING_SIGN_IN_KEY = "handtrail.pendingSignIn";

export const vault: Vault = {
  read: async () => localStorage.getItem(TOKEN_KEY),
  async write(secret) {
    localStorage.setItem(TOKEN_KEY, secret);
    // Asks the browser not to evict the outbox when the disk runs low.
    void navigator.storage?.persist();
  },
  clear: async () => localStorage.removeItem(TOKEN_KEY),
};

export const pendingSignInVault: Vault = {
  read: async () => sessionStorage.getItem(PENDING_SIGN_IN_KEY),
  write: async (secret) => sessionStorage.setItem(PENDING_SIGN_IN_KEY, secret),
  clear: async () => sessionStorage.removeItem(PENDING_SIGN_IN_KEY),
};

export const watchKeys: Device["watchKeys"] = (listener) => {
  const onStorage = ({ key }: StorageEvent): void => listener(key ?? "");
  window.addEventListener("storage", onStorage);
  return () => window.removeEventListener("storage", onStorage);
};

export const homeServer: string | null = window.location.origin;

export const openSystemSettings: (() => Promise<void>) | null = null;
