import { live, type Context, type Moment, type Records, type TimeWindow } from "../records";
import {
  addDays,
  dateAt,
  DAY_MS,
  epochAt,
  MINUTE_MS,
  minutesOf,
  offsetAt,
  weekdayOf,
  type IsoDate,
  type WallTime,
} from "../time";
import { compare } from "./compare";
import { byStart, without, type Span } from "./spans";

const HORIZON_DAYS = 14;

export interface HorizonDay extends Span {
  date: IsoDate;
  /** Why the day has no work windows, if it has lost them. */
  dayOff: { reason: "holiday" | "manual"; label: string } | null;
  /** The day's windows as real time, in order. */
  hours: readonly (Span & { context: Context })[];
}

export interface Horizon extends Span {
  today: HorizonDay;
  lastDate: IsoDate;
  days: readonly HorizonDay[];
}

function newestFirst<T extends { id: string; updatedAt: string }>(a: T, b: T): number {
  return compare(b.updatedAt, a.updatedAt) || compare(b.id, a.id);
}

/** Where windows overlap, after a sync or a clock change, the first in `windows` keeps the time. */
function hoursOn(
  day: Span & { date: IsoDate },
  windows: readonly TimeWindow[],
  zone: string,
): HorizonDay["hours"] {
  const clockChanges = day.end - day.start !== DAY_MS;
  const epochOf = (time: WallTime): number =>
    clockChanges ? epochAt(day.date, time, zone) : day.start + minutesOf(time) * MINUTE_MS;

  const hours: (Span & { context: Context })[] = [];
  for (const window of windows) {
    const span = { start: epochOf(window.start), end: Math.min(epochOf(window.end), day.end) };
    if (span.end <= span.start) continue;
    for (const { start, end } of without([span], hours)) {
      hours.push({ start, end, context: window.context });
    }
  }
  return hours.sort(byStart);
}

/** Today and the next 13 dates in the Settings zone. */
export function horizonOf(records: Records, { now, holidays }: Moment): Horizon {
  const { timeZone, skipHolidays } = records.settings;
  const windows = live(records.timeWindow).sort(newestFirst);
  const blockedDates = live(records.blockedDate);
  // Zone conversions are slow, and needed only around a clock change.
  const offsetMs = offsetAt(now - 2 * DAY_MS, timeZone);
  const clockChanges = offsetMs !== offsetAt(now + (HORIZON_DAYS + 1) * DAY_MS, timeZone);
  const midnightOf = (date: IsoDate): number =>
    clockChanges ? epochAt(date, "00:00", timeZone) : Date.parse(date) - offsetMs;

  const dayOffOn = (date: IsoDate): HorizonDay["dayOff"] => {
    const holiday = skipHolidays ? holidays.get(date) : undefined;
    if (holiday !== undefined) return { reason: "holiday", label: holiday };
    const [blocked] = blockedDates.filter((entry) => entry.date === date).sort(newestFirst);
    return blocked ? { reason: blocked.reason, label: blocked.label } : null;
  };
  const dayFrom = (date: IsoDate, start: number): HorizonDay => {
    const end = clockChanges ? epochAt(date, "24:00", timeZone) : start + DAY_MS;
    const dayOff = dayOffOn(date);
    const weekday = weekdayOf(date);
    const open = windows.filter(
      (window) => window.weekday === weekday && !(dayOff && window.context === "work"),
    );
    return { date, start, end, dayOff, hours: hoursOn({ date, start, end }, open, timeZone) };
  };

  const date = dateAt(now, timeZone);
  const today = dayFrom(date, midnightOf(date));
  const days = [today];
  let last = today;
  while (days.length < HORIZON_DAYS) {
    last = dayFrom(addDays(last.date, 1), last.end);
    days.push(last);
  }
  return { start: today.start, end: last.end, today, lastDate: last.date, days };
}
