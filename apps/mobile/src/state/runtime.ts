import type { Services } from "@/services";

import { createAccount, type Account } from "./account";
import { createCalendars, type Calendars } from "./calendars";
import { createEngine, type Engine } from "./engine";
import { createReminders, type Reminders } from "./reminders";
import { createWidgets, type Widgets } from "./widgets";

/** The running app without its screens. Headless runs use it as it is. */
export interface Runtime {
  services: Services;
  engine: Engine;
  account: Account;
  calendars: Calendars;
  reminders: Reminders;
  widgets: Widgets;
}

export function createRuntime(services: Services): Runtime {
  const engine = createEngine(services);
  const account = createAccount(engine, services);
  const calendars = createCalendars(engine, services);
  const reminders = createReminders(engine, services, account);
  const widgets = createWidgets(engine, services);
  return { services, engine, account, calendars, reminders, widgets };
}
