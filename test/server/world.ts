import { randomUUID } from "node:crypto";

import type { AppOptions } from "@hourfern/api/app";
import type { Services } from "@hourfern/api/services";
import type { SignedIn } from "@hourfern/core/contracts";
import { toInstant, type Instant } from "@hourfern/core/time";

import { at, MONDAY_10 } from "../support/builders";
import { createClient, succeeded, type Answer, type Client } from "./client";
import { openInProcessServer, type InProcessServer } from "./in-process";

export type Device = Client & SignedIn & { email: string };

/** An in-process server whose clock stands still until it is moved. */
export interface World extends InProcessServer {
  /** Sends no token. */
  guest: Client;
  pass(ms: number): void;
  /** The server's time, `offsetMs` from now. */
  stamp(offsetMs?: number): Instant;
  requestCode(email: string): Promise<string>;
  verify(email: string, code: string): Promise<Answer<SignedIn>>;
  signInByMail(email?: string, deviceName?: string): Promise<Device>;
  /** A signed-in device, of a new account unless `email` is given. */
  device(email?: string): Promise<Device>;
}

export function newEmail(): string {
  return `${randomUUID()}@example.com`;
}

export async function openWorld(
  given: Partial<Services> = {},
  options?: AppOptions,
): Promise<World> {
  let now = at(MONDAY_10);
  const server = await openInProcessServer({ now: () => now, ...given }, options);
  const guest = createClient("http://localhost", server.fetch);
  const deviceOf = (email: string, signedIn: SignedIn): Device => ({
    ...guest.as(signedIn.token),
    ...signedIn,
    email,
  });

  async function requestCode(email: string): Promise<string> {
    await succeeded(guest.call("POST /auth/code/request", { email }));
    return server.codeFor(email);
  }

  return {
    ...server,
    guest,
    pass(ms) {
      now += ms;
    },
    stamp: (offsetMs = 0) => toInstant(now + offsetMs),
    requestCode,
    verify: (email, code) => guest.call("POST /auth/code/verify", { email, code }),
    async signInByMail(email = newEmail(), deviceName?: string) {
      const body = { email, code: await requestCode(email), deviceName };
      return deviceOf(email, await succeeded(guest.call("POST /auth/code/verify", body)));
    },
    device: async (email = newEmail()) => deviceOf(email, await server.sessionFor(email)),
  };
}

export function times<Item>(count: number, make: (index: number) => Item): Item[] {
  return Array.from({ length: count }, (_, index) => make(index));
}
