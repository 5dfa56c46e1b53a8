import type { Services } from "@/services";

import { AccountError } from "./account-error";
import { credentialSchema, type Credential } from "./credential";

const PATIENCE_MS = 5_000;

const LOCKED = {
  code: "locked",
  message: "This device’s secure storage can’t be opened. If that lasts, sign out and in again.",
} as const;

export interface Vault {
  read(): Promise<Credential | null>;
  write(credential: Credential): Promise<void>;
  /** Never fails. A token that is left behind is not used, and is removed at the next start. */
  remove(): Promise<void>;
}

export function createVault({
  credentials,
  clock,
}: Pick<Services, "credentials" | "clock">): Vault {
  function patiently<T>(work: Promise<T>): Promise<T> {
    return new Promise((resolve, reject) => {
      const fail = (): void => reject(new AccountError(LOCKED));
      void work.then(resolve, fail).finally(clock.after(PATIENCE_MS, fail));
    });
  }

  const parse = (text: string | null): Credential | null =>
    text === null ? null : credentialSchema.parse(JSON.parse(text));

  return {
    read: () => patiently(credentials.read().then(parse)),
    write: ({ userId, token, server }) =>
      patiently(credentials.write(JSON.stringify({ userId, token, server }))),
    remove: () => patiently(credentials.remove()).catch(() => undefined),
  };
}
