import { openDB, type DBSchema, type IDBPDatabase } from "idb";

import type { CredentialStore } from "@/services/credentials";

const KEY = "session";

interface Vault extends DBSchema {
  secrets: { key: typeof KEY; value: string };
}

/** A browser has no keychain. A database of its own keeps the secret apart from the app's data. */
async function inVault<T>(work: (vault: IDBPDatabase<Vault>) => Promise<T>): Promise<T> {
  const vault = await openDB<Vault>("hourfern-session", 1, {
    upgrade: (created) => void created.createObjectStore("secrets"),
  });
  return work(vault).finally(() => vault.close());
}

export const credentials: CredentialStore = {
  read: () => inVault(async (vault) => (await vault.get("secrets", KEY)) ?? null),
  write: (secret) => inVault(async (vault) => void (await vault.put("secrets", secret, KEY))),
  remove: () => inVault((vault) => vault.delete("secrets", KEY)),
};
