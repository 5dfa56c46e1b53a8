import type { CredentialStore } from "@/services/credentials";

export interface MemoryCredentials extends CredentialStore {
  secret: string | null;
  /** The two ways in which a phone's keychain fails. */
  fault: "throws" | "hangs" | null;
}

export function createMemoryCredentials(): MemoryCredentials {
  async function unlock(): Promise<void> {
    if (store.fault === "throws") throw new Error("The keychain is locked");
    if (store.fault === "hangs") await new Promise(() => undefined);
  }
  const store: MemoryCredentials = {
    secret: null,
    fault: null,
    read: () => unlock().then(() => store.secret),
    write: (secret) => unlock().then(() => void (store.secret = secret)),
    remove: () => unlock().then(() => void (store.secret = null)),
  };
  return store;
}
