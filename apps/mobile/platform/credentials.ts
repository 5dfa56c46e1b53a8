import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from "expo-secure-store";

import type { CredentialStore } from "@/services/credentials";

const KEY = "hourfern.session";

// The default can't be read while an iPhone is locked, which is when the background refresh runs.
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const credentials: CredentialStore = {
  read: () => getItemAsync(KEY, OPTIONS),
  write: (secret) => setItemAsync(KEY, secret, OPTIONS),
  remove: () => deleteItemAsync(KEY, OPTIONS),
};
