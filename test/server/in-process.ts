import { setImmediate } from "node:timers/promises";

import { buildApp, type AppOptions } from "@hourfern/api/app";
import { startSession } from "@hourfern/api/auth/sessions";
import type { App } from "@hourfern/api/http/route";
import type { Mail } from "@hourfern/api/mail/mailer";
import type { Services } from "@hourfern/api/services";
import type { Call, SignedIn } from "@hourfern/core/contracts";

import { createMemoryStore } from "../../dev/server/memory-store";
import { latestCode } from "./mailbox";

export type Fetch = (url: string, init?: RequestInit) => Promise<Response>;

export interface InProcessServer {
  app: App;
  services: Services;
  /** Reaches the routes without a socket, whatever host the address names. Answers can stream. */
  fetch: Fetch;
  mails: Mail[];
  codeFor(email: string): string;
  /** A session without the mail and its slow hashes, for tests that are not about signing in. */
  sessionFor(email: string): Promise<SignedIn>;
  close(): Promise<void>;
}

function fetchFrom(app: App): Fetch {
  return async (url, { method = "GET", headers, body, signal } = {}) => {
    // Like a real call, this one lets others run, or a loop of pulls would starve every push.
    await setImmediate();
    signal?.throwIfAborted();
    const reply = await app.inject({
      url,
      method: method as Call["method"],
      headers: Object.fromEntries(new Headers(headers)),
      body: body as string | undefined,
      payloadAsStream: true,
    });
    const stream = reply.stream();
    signal?.addEventListener("abort", () => {
      stream.destroy();
      reply.raw.res.destroy();
    });
    return new Response(reply.statusCode === 204 ? null : stream, {
      status: reply.statusCode,
      headers: reply.headers as Record<string, string>,
    });
  };
}

/** The real routes in this process, on the in-memory store unless given another. */
export async function openInProcessServer(
  given: Partial<Services> = {},
  options?: AppOptions,
): Promise<InProcessServer> {
  const mails: Mail[] = [];
  const services: Services = {
    store: createMemoryStore(),
    mailer: { send: async (mail) => void mails.push(mail) },
    now: Date.now,
    ...given,
  };
  const app = await buildApp(services, options);
  return {
    app,
    services,
    fetch: fetchFrom(app),
    mails,
    codeFor: (email) => latestCode(mails, email),
    async sessionFor(email) {
      const account = await services.store.accounts.findOrCreate(email);
      return startSession(services, account.id, "code");
    },
    close: () => app.close(),
  };
}
