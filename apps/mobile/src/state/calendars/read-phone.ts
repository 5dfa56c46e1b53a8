import { blocksTime, type BusyTime } from "@hourfern/core/busy";
import { dateAt, epochAt, toInstant, type IsoDate } from "@hourfern/core/time";

import type { PhoneCalendar, PhoneCalendarService } from "@/services/phone-calendars";

const MONTHS_READ = 3;

export interface PhoneReading extends PhoneCalendar {
  until: IsoDate;
  times: BusyTime[];
}

/** Reads whole months, so that a day passing changes no record. */
export async function readPhoneCalendar(
  service: PhoneCalendarService,
  calendar: PhoneCalendar,
  zone: string,
  now: number,
): Promise<PhoneReading> {
  const first = `${dateAt(now, zone).slice(0, 7)}-01`;
  const month = new Date(first);
  const until = toInstant(month.setUTCMonth(month.getUTCMonth() + MONTHS_READ, 0)).slice(0, 10);
  const query = { from: epochAt(first, "00:00", zone), to: epochAt(until, "24:00", zone), zone };
  const events = await service.events(calendar.id, query);
  return {
    ...calendar,
    until,
    times: events.filter((event) => event.end > event.start && blocksTime(event)),
  };
}
