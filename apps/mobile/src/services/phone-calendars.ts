import type { BusyTime, EventMarks } from "@hourfern/core/busy";

export interface PhoneCalendar {
  /** The phone's own id for it. */
  id: string;
  name: string;
  account: string;
}

export type PhoneEvent = BusyTime & EventMarks;

export interface EventQuery {
  from: number;
  to: number;
  /** All-day events run from midnight to midnight in this zone. */
  zone: string;
}

/** Reads the calendars of a phone or tablet, and never writes to them. */
export interface PhoneCalendarService {
  hasAccess(): Promise<boolean>;
  /** Shows the system's prompt, unless the user has refused for good. */
  requestAccess(): Promise<boolean>;
  list(): Promise<PhoneCalendar[]>;
  events(calendarId: string, query: EventQuery): Promise<PhoneEvent[]>;
}
