import {
  addDays,
  dateAt,
  daysBetween,
  MINUTE_MS,
  minutesOf,
  toWallTime,
  wallTimeAt,
  type Instant,
  type IsoDate,
  type WallTime,
} from "@hourfern/core/time";

export interface DeviceLocale {
  locale: string;
  /** Left out, the locale decides. */
  hour12?: boolean;
}

type When = number | Instant;
type Length = "short" | "long";
interface Casing {
  /** "today" in place of "Today". */
  inSentence?: boolean;
}

export interface Format {
  zone: string;
  today: IsoDate;
  hour12: boolean;
  /** "17:00" or "5:00 PM". */
  time: (when: When) => string;
  timeRange: (start: When, end: When) => string;
  wallTime: (time: WallTime) => string;
  wallRange: (start: WallTime, end: WallTime) => string;
  /** A mark on a time axis: "09" or "9 AM". */
  hour: (hour: number) => string;
  /** 1 is Monday. */
  weekday: (weekday: number, length?: Length) => string;
  /** "Mon–Wed, Fri", for weekdays in order. */
  weekdays: (weekdays: readonly number[]) => string;
  /** "Fri 15 Jan", with the year if it is not this one. */
  date: (date: IsoDate) => string;
  /** "Monday 11 January". */
  longDate: (date: IsoDate) => string;
  /** "8–12 Feb". */
  dateRange: (first: IsoDate, last: IsoDate, month?: Length) => string;
  /** "Yesterday", "Today", "Tomorrow" or the date. */
  day: (date: IsoDate, casing?: Casing) => string;
  /** "Today, 17:00". */
  dayTime: (when: When, casing?: Casing) => string;
  dayTimeRange: (start: When, end: When, casing?: Casing) => string;
}

const A_SUNDAY = "2023-12-31";
const NEAR_DAYS: Record<number, string> = { [-1]: "Yesterday", 0: "Today", 1: "Tomorrow" };

// Building a formatter is slow on phones. All work in UTC on wall values, since iOS refuses some
// valid zone names.
const formatters = new Map<string, Intl.DateTimeFormat>();

function formatter(locale: string, options: Intl.DateTimeFormatOptions): Intl.DateTimeFormat {
  const key = locale + JSON.stringify(options);
  const made =
    formatters.get(key) ?? new Intl.DateTimeFormat(locale, { ...options, timeZone: "UTC" });
  formatters.set(key, made);
  return made;
}

const epochOf = (when: When): number => (typeof when === "number" ? when : Date.parse(when));

/** Dates and times in the device's style and the Settings time zone. */
export function createFormat(options: DeviceLocale & { zone: string; today: IsoDate }): Format {
  const { locale, zone, today } = options;
  const hour12 =
    options.hour12 ?? formatter(locale, { hour: "numeric" }).resolvedOptions().hour12 === true;
  const clock: Intl.DateTimeFormatOptions = hour12
    ? { hour: "numeric", hourCycle: "h12" }
    : { hour: "2-digit", hourCycle: "h23" };
  const clockWithMinutes = formatter(locale, { ...clock, minute: "2-digit" });

  const wallTime: Format["wallTime"] = (time) =>
    time === "24:00" && !hour12 ? time : clockWithMinutes.format(minutesOf(time) * MINUTE_MS);

  const wallRange: Format["wallRange"] = (start, end) => {
    const [from, to] = [wallTime(start), wallTime(end)];
    // "9:00–11:00 AM" names its half of the day once.
    const half = /\s\D+$/.exec(to)?.[0];
    return `${half && start < end && end !== "24:00" ? from.replace(half, "") : from}–${to}`;
  };

  const calendar = (date: IsoDate, parts: Intl.DateTimeFormatOptions): Intl.DateTimeFormat => {
    const year = date.slice(0, 4) === today.slice(0, 4) ? undefined : "numeric";
    return formatter(locale, { day: "numeric", year, ...parts });
  };
  const named = (date: IsoDate, length: Length): string =>
    calendar(date, { weekday: length, month: length }).format(Date.parse(date));

  const dateRange: Format["dateRange"] = (first, last, month = "short") => {
    const whole = (date: IsoDate): string => calendar(date, { month }).format(Date.parse(date));
    if (first === last) return whole(first);
    if (first.slice(0, 7) !== last.slice(0, 7)) return `${whole(first)} – ${whole(last)}`;
    const partsOf = (date: IsoDate): Intl.DateTimeFormatPart[] =>
      calendar(date, { month }).formatToParts(Date.parse(date));
    const from = partsOf(first);
    return partsOf(last)
      .map(({ type, value }, index) => (type === "day" ? `${from[index]?.value}–${value}` : value))
      .join("");
  };

  const day: Format["day"] = (date, casing) => {
    const near = NEAR_DAYS[daysBetween(today, date)];
    if (!near) return named(date, "short");
    return casing?.inSentence ? near.toLowerCase() : near;
  };

  const weekday: Format["weekday"] = (number, length = "short") =>
    formatter(locale, { weekday: length }).format(Date.parse(addDays(A_SUNDAY, number)));

  const weekdays: Format["weekdays"] = (numbers) =>
    numbers
      .filter((number) => !numbers.includes(number - 1))
      .map((first) => {
        const last = numbers.find((number) => number >= first && !numbers.includes(number + 1));
        return last && last > first ? `${weekday(first)}–${weekday(last)}` : weekday(first);
      })
      .join(", ");

  const wallOf = (when: When): WallTime => wallTimeAt(epochOf(when), zone);
  const dayOf = (when: When, casing?: Casing): string => day(dateAt(epochOf(when), zone), casing);
  const time: Format["time"] = (when) => wallTime(wallOf(when));
  const timeRange: Format["timeRange"] = (start, end) => wallRange(wallOf(start), wallOf(end));

  return {
    zone,
    today,
    hour12,
    time,
    timeRange,
    wallTime,
    wallRange,
    hour: (hour) =>
      hour12
        ? formatter(locale, clock).format(hour * 60 * MINUTE_MS)
        : toWallTime(hour * 60).slice(0, 2),
    weekday,
    weekdays,
    date: (date) => named(date, "short"),
    longDate: (date) => named(date, "long"),
    dateRange,
    day,
    dayTime: (when, casing) => `${dayOf(when, casing)}, ${time(when)}`,
    dayTimeRange: (start, end, casing) => `${dayOf(start, casing)}, ${timeRange(start, end)}`,
  };
}
