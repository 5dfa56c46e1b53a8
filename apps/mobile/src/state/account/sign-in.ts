import { CALLS, type SignedIn } from "@hourfern/core/contracts";
import { holdsOtherAccount, joinPatch } from "@hourfern/core/sync";

import type { Services } from "@/services";

import type { Engine } from "../engine";
import { createApi, revoke } from "./api";
import { pullAll } from "./exchange";
import type { Vault } from "./vault";

export interface Identity {
  email: string;
  /** Null for the server in the app's config. */
  server: string | null;
}

/** The server has accepted the user. The device is not signed in until it joins with this. */
export type Admission = Identity & SignedIn;

export interface SentCode extends Identity {
  /** When another code may be asked for, by the device's clock. */
  resendAt: number;
}

export interface SignIn {
  requestCode: (identity: Identity) => Promise<SentCode>;
  prove: (identity: Identity, proof: { code: string } | { password: string }) => Promise<Admission>;
  /** Whether joining would clear what the device has kept of another account. */
  wouldClear: (admission: Admission) => boolean;
  /** Merges the device's records with the account's. If it fails, nothing has changed. */
  join: (admission: Admission) => Promise<void>;
  /** Gives the admission back unused, and calls off a join that is under way. */
  decline: (admission: Admission) => void;
}

export function createSignIn(
  engine: Engine,
  services: Pick<Services, "backend" | "clock">,
  vault: Vault,
): SignIn {
  const { backend, clock } = services;
  const settled = new WeakSet<Admission>();

  return {
    async requestCode(identity) {
      const sent = await createApi(backend, identity)(CALLS.requestCode, {
        body: { email: identity.email },
      });
      return { ...identity, resendAt: clock.now() + sent.resendAfterSec * 1000 };
    },

    async prove({ email, server }, proof) {
      const call = "code" in proof ? CALLS.signInWithCode : CALLS.signInWithPassword;
      const body = { email, deviceName: backend.deviceName, ...proof };
      return { email, server, ...(await createApi(backend, { server })(call, { body })) };
    },

    wouldClear: ({ userId }) => holdsOtherAccount(engine.store.getState(), userId),

    async join(admission) {
      const { email, server, userId } = admission;
      const pull = await pullAll({ api: createApi(backend, admission), userId }, null, clock);
      if (!settled.has(admission)) await vault.write(admission);
      if (settled.has(admission)) return;
      settled.add(admission);
      engine.transact((data, moment) => joinPatch(data, { email, server }, pull, moment), "merge");
    },

    decline(admission) {
      if (!settled.has(admission)) revoke(backend, admission);
      settled.add(admission);
    },
  };
}
