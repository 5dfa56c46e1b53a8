import type { RepeatRule } from "../records";
import { addDays, DAY_MS, toInstant, weekdayOf, type IsoDate } from "../time";

const LONGEST_DAYS = { day: 1, week: 7, month: 31, year: 366 };
export const END_OF_TIME: IsoDate = "9999-12-31";

/** The UTC midnight that lies `steps` intervals on. The 31st falls on a short month's last day. */
function midnightAfter(date: IsoDate, { unit, interval }: RepeatRule, steps: number): number {
  const units = steps * interval;
  if (unit === "day" || unit === "week")
    return Date.parse(date) + units * LONGEST_DAYS[unit] * DAY_MS;
  const target = new Date(date);
  const dayOfMonth = target.getUTCDate();
  target.setUTCMonth(target.getUTCMonth() + (unit === "year" ? 12 * units : units) + 1, 0);
  return target.setUTCDate(Math.min(dayOfMonth, target.getUTCDate()));
}

const dateOf = (midnight: number): IsoDate => toInstant(midnight).slice(0, 10);

export function oneIntervalAfter(date: IsoDate, rule: RepeatRule): IsoDate {
  return dateOf(midnightAfter(date, rule, 1));
}

/** As `occurrenceDates`, one at a time. */
export function* occurrences(
  rule: RepeatRule,
  startDate: IsoDate,
  from: IsoDate,
  to: IsoDate,
): Generator<IsoDate> {
  const byWeekday = rule.unit === "week" && rule.weekdays.length > 0;
  const origin = byWeekday ? addDays(startDate, 1 - weekdayOf(startDate)) : startDate;
  const offsets = byWeekday ? [...new Set(rule.weekdays)].sort().map((day) => day - 1) : [0];
  const start = Date.parse(startDate);
  const first = Date.parse(from);
  const last = Date.parse(rule.until !== null && rule.until < to ? rule.until : to);

  // A counted rule is walked from its start. Any other leaps to just before `from`.
  const stepMs = LONGEST_DAYS[rule.unit] * rule.interval * DAY_MS;
  const leap = rule.count === null ? Math.floor((first - Date.parse(origin)) / stepMs) : 0;
  let left = rule.count ?? Infinity;
  for (let step = Math.max(0, leap); ; step++) {
    const period = midnightAfter(origin, rule, step);
    for (const offset of offsets) {
      const midnight = period + offset * DAY_MS;
      if (midnight < start) continue;
      if (!(midnight <= last && left-- > 0)) return;
      if (midnight >= first) yield dateOf(midnight);
    }
  }
}

/** The dates of a rule between `from` and `to`, both included. Weeks begin on Monday. */
export function occurrenceDates(
  rule: RepeatRule,
  startDate: IsoDate,
  from: IsoDate,
  to: IsoDate,
): IsoDate[] {
  return [...occurrences(rule, startDate, from, to)];
}
