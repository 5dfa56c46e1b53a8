import type { PhoneCalendar, PhoneCalendarService, PhoneEvent } from "@/services/phone-calendars";

export interface ScriptedCalendars extends PhoneCalendarService {
  access: "unasked" | "granted" | "refused";
  calendars: (PhoneCalendar & { events: PhoneEvent[] })[];
}

/** A phone with no calendars, whose user allows access when asked. */
export function createScriptedCalendars(): ScriptedCalendars {
  const phone: ScriptedCalendars = {
    access: "unasked",
    calendars: [],
    hasAccess: () => Promise.resolve(phone.access === "granted"),
    requestAccess() {
      if (phone.access === "unasked") phone.access = "granted";
      return phone.hasAccess();
    },
    list: () =>
      Promise.resolve(phone.calendars.map(({ id, name, account }) => ({ id, name, account }))),
    events(calendarId, { from, to }) {
      const events = phone.calendars.find(({ id }) => id === calendarId)?.events ?? [];
      return Promise.resolve(events.filter(({ start, end }) => start < to && end > from));
    },
  };
  return phone;
}
