import type { Services } from "@/services";

import { createAccount, type Account } from "./account";
import { createCalendars, type Calendars } from "./calendars";
import { createEngine, type Engine } from "./engine";

/** The running app without its screens. Headless runs use it as it is. */
export interface Runtime {
  services: Services;
  engine: Engine;
  account: Account;
  calendars: Calendars;
}

export function createRuntime(services: Services): Runtime {
  const engine = createEngine(services);
  const account = createAccount(engine, services);
  const calendars = createCalendars(engine, services);
  return { services, engine, account, calendars };
}
