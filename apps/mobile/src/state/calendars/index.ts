import { createStore, type StoreApi } from "zustand/vanilla";

import { createQueue } from "@/lib/queue";
import type { LifecycleService } from "@/services/lifecycle";
import type { PhoneCalendar, PhoneCalendarService } from "@/services/phone-calendars";

import type { Engine } from "../engine";
import { chooseCalendar, keepTitlesHere, takeReadings } from "./patches";
import { readPhoneCalendar } from "./read-phone";

interface CalendarsState {
  status: "checking" | "unsupported" | "no access" | "refused" | "ready" | "failed";
  available: readonly PhoneCalendar[];
}

/** Keeps the busy times of the phone's chosen calendars up to date. */
export interface Calendars {
  store: StoreApi<CalendarsState>;
  /** Never prompts and never rejects. What can't be read keeps the busy times that it had. */
  refresh(): Promise<void>;
  requestAccess(): Promise<void>;
  choose(phoneId: string, isChosen: boolean): Promise<void>;
  shareTitles(isShared: boolean): Promise<void>;
}

interface CalendarServices {
  phoneCalendars: PhoneCalendarService | null;
  lifecycle: LifecycleService;
}

export function createCalendars(engine: Engine, services: CalendarServices): Calendars {
  const { phoneCalendars: phone, lifecycle } = services;
  const store = createStore<CalendarsState>(() => ({
    status: phone ? "checking" : "unsupported",
    available: [],
  }));
  const inTurn = createQueue();

  async function read(): Promise<void> {
    if (!phone || engine.store.getState().status !== "ready") return;
    if (!(await phone.hasAccess())) {
      if (store.getState().status !== "refused")
        store.setState({ status: "no access", available: [] });
      return;
    }
    const available = await phone.list();
    const { local, records } = engine.store.getState();
    const { now } = engine.context();
    const readings = await Promise.all(
      available
        .filter(({ id }) => id in local.phoneCalendars)
        .map((calendar) => readPhoneCalendar(phone, calendar, records.settings.timeZone, now)),
    );
    const update = takeReadings(readings);
    if (update(engine.store.getState(), engine.context()).local) engine.transact(update, "edit");
    store.setState({ status: "ready", available });
  }

  function refresh(): Promise<void> {
    return inTurn(read).catch(() => store.setState({ status: "failed" }));
  }

  lifecycle.onResume(() => void refresh());
  engine.store.subscribe(({ status, records }, before) => {
    const isNewZone = records.settings.timeZone !== before.records.settings.timeZone;
    if (status !== before.status || isNewZone) void refresh();
  });

  return {
    store,
    refresh,
    async requestAccess() {
      if (await phone?.requestAccess()) await refresh();
      else store.setState({ status: "refused" });
    },
    choose(phoneId, isChosen) {
      engine.transact(chooseCalendar(phoneId, isChosen), "edit");
      return refresh();
    },
    shareTitles(isShared) {
      if (isShared) engine.setLocal({ sharesCalendarTitles: true });
      else engine.transact(keepTitlesHere, "edit");
      return refresh();
    },
  };
}
