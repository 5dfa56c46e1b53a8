import {
  CALLS,
  type AccountInfo,
  type NewPassword,
  type SignedInDevice,
} from "@hourfern/core/contracts";

import type { BackendService } from "@/services/backend";

import { addressOf } from "./api";
import type { Session } from "./session";

export type Profile = AccountInfo & { devices: SignedInDevice[] };

/** What only the server knows of an account. All of it needs a connection. */
export interface ProfileCalls {
  load: () => Promise<Profile>;
  setPassword: (passwords: NewPassword) => Promise<void>;
  signOutDevice: (id: string) => Promise<void>;
  /** Gives the calendar feed's new address. Any earlier one stops working. */
  startFeed: () => Promise<string>;
  stopFeed: () => Promise<void>;
}

export function createProfileCalls({ run }: Session, backend: BackendService): ProfileCalls {
  return {
    load: () =>
      run(async ({ api }) => {
        const [info, list] = await Promise.all([api(CALLS.readAccount), api(CALLS.listDevices)]);
        return { ...info, ...list };
      }),
    setPassword: (body) => run(({ api }) => api(CALLS.setPassword, { body })),
    signOutDevice: (id) => run(({ api }) => api(CALLS.signOutDevice, { id })),
    startFeed: () =>
      run(
        async ({ api, endpoint }) =>
          addressOf(backend, endpoint) + (await api(CALLS.startFeed)).path,
      ),
    stopFeed: () => run(({ api }) => api(CALLS.stopFeed)),
  };
}
