import { CALLS } from "@hourfern/core/contracts";
import { leavePatch, retryPatch } from "@hourfern/core/sync";

import type { Services } from "@/services";

import type { Engine } from "../engine";
import { revoke } from "./api";
import { createProfileCalls, type ProfileCalls } from "./profile";
import { createSession } from "./session";
import { createSignIn, type SignIn } from "./sign-in";
import { createSyncRunner, type SyncRunner } from "./sync-runner";
import { keepInSync } from "./triggers";
import { createVault } from "./vault";

export interface Account extends SyncRunner {
  signIn: SignIn;
  profile: ProfileCalls;
  /** For the open app: from now on it syncs by itself. A headless run calls `syncNow` instead. */
  start: () => () => void;
  /** Syncs, and offers the server what it refused once more. */
  retry: () => Promise<void>;
  /** Edits that the hook makes go out with the last push. */
  onBeforeSignOut: (hook: () => void) => void;
  /** Works offline too. What could not be sent waits with the kept data, or goes with it. */
  signOut: (data: "keep" | "clear") => Promise<void>;
  /** Erases the account on the server, and only then this device. */
  deleteAccount: () => Promise<void>;
}

type AccountServices = Pick<
  Services,
  "backend" | "credentials" | "network" | "clock" | "lifecycle"
>;

export function createAccount(engine: Engine, services: AccountServices): Account {
  const { backend, clock } = services;
  const hooks: (() => void)[] = [];
  const beforeSignOut = (): void => hooks.forEach((hook) => hook());
  const vault = createVault(services);
  const session = createSession(engine, backend, vault, beforeSignOut);
  const runner = createSyncRunner(engine, session, clock);

  /** Also run at each start, since an iPhone's keychain keeps a token through a reinstall. */
  async function discardUnusedToken(): Promise<void> {
    const stored = await vault.read().catch(() => undefined);
    if (stored === null || engine.store.getState().status !== "ready" || session.meta().signedIn)
      return;
    await vault.remove();
    if (stored) revoke(backend, stored);
  }

  return {
    ...runner,
    signIn: createSignIn(engine, services, vault),
    profile: createProfileCalls(session, backend),

    start() {
      void engine.open().then(discardUnusedToken);
      return keepInSync(engine, session, runner, services);
    },

    retry() {
      engine.transact(retryPatch, null);
      return runner.syncNow();
    },

    onBeforeSignOut: (hook) => void hooks.push(hook),

    async signOut(data) {
      beforeSignOut();
      await runner.syncNow();
      if (data === "clear") engine.clear();
      else engine.transact((current) => leavePatch(current, { sessionLost: false }), null);
      await discardUnusedToken();
    },

    async deleteAccount() {
      await session.run(({ api }) => api(CALLS.deleteAccount));
      engine.clear();
      await vault.remove();
    },
  };
}
