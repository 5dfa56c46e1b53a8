import { Temporal } from "temporal-polyfill";

import { addDays, toInstant, type Instant, type IsoDate, type WallTime } from "./dates";

/** How far the zone's clocks are ahead of UTC. */
export function offsetAt(epochMs: number, zone: string): number {
  const zoned = Temporal.Instant.fromEpochMilliseconds(epochMs).toZonedDateTimeISO(zone);
  return zoned.offsetNanoseconds / 1e6;
}

export function isTimeZone(zone: string): boolean {
  try {
    offsetAt(0, zone);
    return true;
  } catch {
    return false;
  }
}

export function dateAt(epochMs: number, zone: string): IsoDate {
  return toInstant(epochMs + offsetAt(epochMs, zone)).slice(0, 10);
}

export function wallTimeAt(epochMs: number, zone: string): WallTime {
  return toInstant(epochMs + offsetAt(epochMs, zone)).slice(11, 16);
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
