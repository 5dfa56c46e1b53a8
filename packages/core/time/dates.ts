/** A calendar date, "YYYY-MM-DD". Dates compare correctly as text. */
export type IsoDate = string;
/** A moment in UTC with milliseconds, as `toISOString` writes it. Instants compare correctly as text. */
export type Instant = string;
/** A wall-clock time, "HH:mm". The end of a day is "24:00". */
export type WallTime = string;

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
export const DAY_MIN = 24 * 60;

export function toInstant(epochMs: number): Instant {
  return new Date(epochMs).toISOString();
}

// Date arithmetic runs on UTC midnights, where every day has 24 hours.
export function addDays(date: IsoDate, days: number): IsoDate {
  return toInstant(Date.parse(date) + days * DAY_MS).slice(0, 10);
}

export function daysBetween(from: IsoDate, to: IsoDate): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

/** 1 is Monday and 7 is Sunday. */
export function weekdayOf(date: IsoDate): number {
  return new Date(date).getUTCDay() || 7;
}

export function minutesOf(time: WallTime): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));
}

export function toWallTime(minutes: number): WallTime {
  const pad = (part: number): string => String(part).padStart(2, "0");
  return `${pad(Math.floor(minutes / 60))}:${pad(minutes % 60)}`;
}

/** "45 min", "2 h", "3 h 10 min". */
export function formatDuration(minutes: number): string {
  const hours = Math.floor(minutes / 60);
  const rest = minutes % 60;
  if (hours === 0) return `${rest} min`;
  return rest === 0 ? `${hours} h` : `${hours} h ${rest} min`;
}
