import { busyTimes } from "@hourfern/core/busy";
import { importCalendar, readCalendar, type CalendarReading } from "@hourfern/core/ical";
import { withChanges, type Records } from "@hourfern/core/records";
import { finish } from "@hourfern/core/steps";
import { dateAt, wallTimeAt } from "@hourfern/core/time";

import { at, BERLIN, momentAt, MONDAY_10, recordsOf } from "./builders";

export function readingOf(text: string, name = "work.ics", zone = BERLIN): CalendarReading {
  return finish(readCalendar({ name, text }, zone, at(MONDAY_10)));
}

export function withCalendar(records: Records, text: string, name?: string): Records {
  const edit = importCalendar(readingOf(text, name, records.settings.timeZone));
  return withChanges(records, edit(records, momentAt(MONDAY_10)));
}

/** The busy times of 2027 on the user's clock, such as "01-11 10:00–11:00". */
export function busyList(records: Records): string[] {
  const zone = records.settings.timeZone;
  const day = (time: number): string => `${dateAt(time, zone).slice(5)} `;
  return busyTimes(records, at("2027-01-01 00:00"), at("2028-01-01 00:00")).map(
    ({ start, end }) => {
      const endDay = day(end) === day(start) ? "" : day(end);
      return `${day(start)}${wallTimeAt(start, zone)}–${endDay}${wallTimeAt(end, zone)}`;
    },
  );
}

export function busyIn(text: string, timeZone = BERLIN): string[] {
  return busyList(withCalendar(recordsOf({ settings: { timeZone } }), text));
}
