import { HOUR_MS } from "@hourfern/core/time";

import { endLapsedSessions } from "./auth/sessions";
import type { App } from "./http/route";
import type { Services } from "./services";

/** Clears out what has expired. Nothing expired is honoured meanwhile, and any process may run it. */
export async function keepHouse(services: Services): Promise<void> {
  await services.store.codes.removeExpired(services.now());
  await services.store.counters.removeExpired(services.now());
  await endLapsedSessions(services);
}

export function scheduleHousekeeping(app: App, services: Services): void {
  const timer = setInterval(() => {
    keepHouse(services).catch((err: unknown) => app.log.warn({ err }, "Housekeeping failed"));
  }, HOUR_MS).unref();
  app.addHook("onClose", (_app, done) => {
    clearInterval(timer);
    done();
  });
}
