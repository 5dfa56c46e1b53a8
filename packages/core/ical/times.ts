import ICAL from "ical.js";

import { DAY_MS, HOUR_MS, MINUTE_MS, toInstant, type IsoDate } from "../time";
import { propertiesOf, type Entry } from "./entry";
import { UTC, type Wall, type Zone, type Zones } from "./zones";

export interface IcalTime {
  wall: Wall;
  isDate: boolean;
  /** Missing on a date and on a floating time. */
  zone: Zone | undefined;
}

const TIME = /^(\d{4})-?(\d\d)-?(\d\d)(?:T(\d\d):?(\d\d):?(\d\d)?(Z)?)?$/;

export function parseTime(text: string, zone?: Zone): IcalTime {
  const [, year, month, day, hour, minute = "00", second = "00", utc] = TIME.exec(text) ?? [];
  const wall = Date.parse(`${year}-${month}-${day}T${hour ?? "00"}:${minute}:${second}Z`);
  if (new Date(`${year}-${month}-${day}`).getUTCDate() !== Number(day) || Number.isNaN(wall)) {
    throw new RangeError(`Not an iCalendar time: ${text}`);
  }
  if (hour === undefined) return { wall, isDate: true, zone: undefined };
  return { wall, isDate: false, zone: utc ? UTC : zone };
}

export function dateOf({ wall }: IcalTime): IsoDate {
  return toInstant(wall).slice(0, 10);
}

const EASTMOST_OFFSET_MS = 13 * HOUR_MS;

/** The whole day that a time stands for. Exchange gives its midnight, which in UTC may be on the eve. */
export function dayMeant(time: IcalTime): IsoDate {
  const isMidnightSomewhere = time.zone === UTC && time.wall % (15 * MINUTE_MS) === 0;
  return dateOf(isMidnightSomewhere ? { ...time, wall: time.wall + EASTMOST_OFFSET_MS } : time);
}

export function epochOf({ wall, zone }: IcalTime, floatingZone: Zone): number {
  return (zone ?? floatingZone)(wall);
}

export interface ListedTime extends IcalTime {
  /** For a period: its end or its duration, as written. */
  periodEnd: string | undefined;
}

export function timesOf(entry: Entry, name: string, zones: Zones): ListedTime[] {
  return propertiesOf(entry, name).flatMap(({ parameters: { tzid }, value }) => {
    const zone = tzid ? zones.named(tzid.trim()) : undefined;
    return (value.match(/[^\s,]+/g) ?? []).map((item) => {
      const [start = "", periodEnd] = item.split("/");
      return { ...parseTime(start, zone), periodEnd };
    });
  });
}

/** Days keep the wall time over a clock change, while the rest is real time. */
export interface Length {
  days: number;
  ms: number;
}

export function parseLength(duration: string): Length {
  const parsed = ICAL.Duration.fromString(duration);
  const days = (parsed.weeks * 7 + parsed.days) * (parsed.isNegative ? -1 : 1);
  return { days, ms: parsed.toSeconds() * 1000 - days * DAY_MS };
}

export function roughMs({ days, ms }: Length): number {
  return days * DAY_MS + ms;
}

export function lengthBetween(start: IcalTime, end: IcalTime, floatingZone: Zone): Length {
  if (start.isDate)
    return { days: Math.max(1, Math.round((end.wall - start.wall) / DAY_MS)), ms: 0 };
  return { days: 0, ms: epochOf(end, floatingZone) - epochOf(start, floatingZone) };
}
