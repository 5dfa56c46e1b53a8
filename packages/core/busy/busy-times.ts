import { live, type Appointment, type Records } from "../records";
import { occurrenceDates } from "../repeats";
import { dateAt, epochAt, toInstant } from "../time";
import { inTimeOrder, spanKey, type BusyTime } from "./busy-time";

function appointmentTimes(appointment: Appointment, from: number, to: number): BusyTime[] {
  const { title, date, start, end, timeZone, repeat } = appointment;
  const first = dateAt(from, timeZone);
  const last = dateAt(to, timeZone);
  const dates = repeat
    ? occurrenceDates(repeat, date, first, last)
    : [date].filter((only) => only >= first && only <= last);
  return dates
    .map((day) => ({
      start: epochAt(day, start, timeZone),
      end: epochAt(day, end, timeZone),
      title,
    }))
    .filter((busy) => busy.start < to && busy.end > Math.max(from, busy.start));
}

interface CalendarEvent {
  calendarId: string;
  busy: BusyTime;
}

function calendarEvents(records: Records, from: number, to: number): CalendarEvent[] {
  const [first, last] = [toInstant(from), toInstant(to)];
  return live(records.busyMonth)
    .filter(({ calendarId, month }) => month <= last && !records.calendar.get(calendarId)?.deleted)
    .flatMap(({ calendarId, events }) =>
      events
        .filter(({ start, end }) => start < last && end > first)
        .map(({ start, end, title }) => ({
          calendarId,
          busy: { start: Date.parse(start), end: Date.parse(end), title },
        })),
    );
}

/** An event that two calendars hold, such as a phone's and a tablet's, is listed once. */
function withoutTwins(events: CalendarEvent[]): BusyTime[] {
  const listedBy = new Map<string, string>();
  const titledFirst = events.sort((a, b) => Number(!a.busy.title) - Number(!b.busy.title));
  return titledFirst.flatMap(({ calendarId, busy }) => {
    const untitled = `${spanKey(busy)} `;
    if ((listedBy.get(untitled + busy.title) ?? calendarId) !== calendarId) return [];
    listedBy.set(untitled + busy.title, calendarId).set(untitled, calendarId);
    return busy;
  });
}

/** The appointments and calendar events that touch the range, whole and in order. */
export function busyTimes(records: Records, from: number, to: number): BusyTime[] {
  return [
    ...live(records.appointment).flatMap((appointment) => appointmentTimes(appointment, from, to)),
    ...withoutTwins(calendarEvents(records, from, to)),
  ].sort(inTimeOrder);
}
