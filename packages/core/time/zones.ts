import { Temporal } from "temporal-polyfill";

import { addDays, toInstant, toWallTime, type Instant, type IsoDate, type WallTime } from "./dates";

function zoned(epochMs: number, zone: string): Temporal.ZonedDateTime {
  return Temporal.Instant.fromEpochMilliseconds(epochMs).toZonedDateTimeISO(zone);
}

export function isTimeZone(zone: string): boolean {
  try {
    zoned(0, zone);
    return true;
  } catch {
    return false;
  }
}

export function dateAt(epochMs: number, zone: string): IsoDate {
  return zoned(epochMs, zone).toPlainDate().toString();
}

export function wallTimeAt(epochMs: number, zone: string): WallTime {
  const { hour, minute } = zoned(epochMs, zone);
  return toWallTime(hour * 60 + minute);
}

/** A skipped wall time moves forward by the gap, and a repeated one means its first occurrence. */
export function epochAt(date: IsoDate, time: WallTime, zone: string): number {
  const wall = time === "24:00" ? `${addDays(date, 1)}T00:00` : `${date}T${time}`;
  return Temporal.PlainDateTime.from(wall).toZonedDateTime(zone).epochMilliseconds;
}

/** The time of a deadline that was given as a date alone. */
export const DATE_ONLY_DEADLINE: WallTime = "23:59";

export function deadlineOn(date: IsoDate, zone: string): Instant {
  return toInstant(epochAt(date, DATE_ONLY_DEADLINE, zone));
}
