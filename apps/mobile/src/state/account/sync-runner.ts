import { createStore, type StoreApi } from "zustand/vanilla";

import { createQueue } from "@/lib/queue";
import type { ClockService } from "@/services/clock";

import type { Engine } from "../engine";
import { asAccountError, type AccountError } from "./account-error";
import { exchange } from "./exchange";
import type { Session } from "./session";

export interface SyncState {
  /** What the system says. A connection does not mean that the server can be reached. */
  connected: boolean;
  syncing: boolean;
  /** Why the last sync failed, until one works. */
  failure: AccountError | null;
  /** The end of the last sync that worked since the app started. */
  syncedAt: number | null;
}

export interface SyncRunner {
  status: StoreApi<SyncState>;
  /** Resolves after a whole sync that began after the call. It never rejects: see `status`. */
  syncNow: () => Promise<void>;
}

export function createSyncRunner(
  engine: Engine,
  session: Session,
  clock: ClockService,
): SyncRunner {
  const status = createStore<SyncState>(() => ({
    connected: true,
    syncing: false,
    failure: null,
    syncedAt: null,
  }));
  const inTurn = createQueue();
  let next: Promise<void> | undefined;

  async function sync(): Promise<void> {
    next = undefined;
    if (engine.store.getState().status !== "ready" || !session.meta().signedIn) return;
    status.setState({ syncing: true });
    try {
      await session.run((connection) => exchange(engine, connection, clock));
      status.setState({ syncing: false, failure: null, syncedAt: clock.now() });
    } catch (error) {
      const failure = asAccountError(error);
      status.setState({ syncing: false, failure: session.meta().signedIn ? failure : null });
    }
  }

  engine.store.subscribe(({ local }, before) => {
    if (local.sync.signedIn !== before.local.sync.signedIn)
      status.setState({ failure: null, syncedAt: null });
  });

  return { status, syncNow: () => (next ??= inTurn(sync)) };
}
