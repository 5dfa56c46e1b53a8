import type { SyncMeta } from "@hourfern/core/device";
import { leavePatch } from "@hourfern/core/sync";

import type { BackendService } from "@/services/backend";

import type { Engine } from "../engine";
import { AccountError } from "./account-error";
import { createApi, type Api, type Endpoint } from "./api";
import type { Vault } from "./vault";

export interface Connection {
  userId: string;
  endpoint: Endpoint;
  api: Api;
}

export interface Session {
  meta: () => SyncMeta;
  /** Runs calls as the signed-in user. A 401 ends sync and keeps the data. */
  run: <T>(work: (connection: Connection) => Promise<T>) => Promise<T>;
}

const SIGNED_OUT = { code: "signed_out", message: "You are signed out. Sign in again." } as const;

export function createSession(
  engine: Engine,
  backend: BackendService,
  vault: Vault,
  beforeSignOut: () => void,
): Session {
  const meta = (): SyncMeta => engine.store.getState().local.sync;

  /** Ends the session, unless another tab has replaced it with one that works. */
  async function giveUp(deadToken?: string): Promise<void> {
    await engine.refresh();
    const stored = await vault.read();
    const isRenewed = stored?.userId === meta().ownerId && stored.token !== deadToken;
    if (isRenewed || !meta().signedIn) return;
    beforeSignOut();
    engine.transact((data) => leavePatch(data, { sessionLost: true }), null);
    if (stored?.token === deadToken) await vault.remove();
  }

  return {
    meta,

    async run(work) {
      const stored = await vault.read();
      const { signedIn, ownerId } = meta();
      if (!signedIn || stored?.userId !== ownerId) {
        await giveUp();
        throw new AccountError(SIGNED_OUT);
      }
      try {
        return await work({ userId: ownerId, endpoint: stored, api: createApi(backend, stored) });
      } catch (error) {
        if (error instanceof AccountError && error.code === "signed_out")
          await giveUp(stored.token);
        throw error;
      }
    },
  };
}
