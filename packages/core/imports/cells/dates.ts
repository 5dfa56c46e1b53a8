import { z } from "zod";

import { cached } from "../../cache";
import { readDate, type CaptureContext } from "../../capture";
import type { TaskDraft } from "../../records";
import {
  DATE_ONLY_DEADLINE,
  dateAt,
  DAY_MIN,
  DAY_MS,
  epochAt,
  isTimeZone,
  MINUTE_MS,
  toInstant,
  toWallTime,
  type Instant,
  type IsoDate,
  type WallTime,
} from "../../time";
import { DAY_AND_MONTH } from "./date-order";

/** A date as a source gives it. Without a zone of its own it is in the user's. */
export interface When {
  date: IsoDate;
  time: WallTime | null;
  zone?: string;
}

export const knownZone = cached((name: string) => (isTimeZone(name) ? name : undefined));

export function whenAt(epochMs: number): When {
  const instant = toInstant(epochMs);
  return { date: instant.slice(0, 10), time: instant.slice(11, 16), zone: "UTC" };
}

function instantOf({ date, time, zone }: When, usualTime: WallTime, home: string): Instant {
  if (time === null) return toInstant(epochAt(date, usualTime, home));
  return toInstant(
    zone === "UTC" ? Date.parse(`${date}T${time}Z`) : epochAt(date, time, zone ?? home),
  );
}

/** Several programs set the start equal to the due date, and that is no earliest start. */
export function dateFields(
  start: When | undefined,
  due: When | undefined,
  zone: string,
): Partial<Pick<TaskDraft, "deadline" | "notBefore">> {
  const deadline = due && instantOf(due, DATE_ONLY_DEADLINE, zone);
  if (!start || (start.date === due?.date && start.time === due.time)) return { deadline };
  const notBefore = instantOf(start, "00:00", zone);
  return deadline && notBefore >= deadline ? { deadline } : { deadline, notBefore };
}

const YEAR_FIRST = /^(\d{4})(?:[./-] ?(\d\d?)[./-] ?(\d\d?)\.?|(\d\d)(\d\d))(?!\d)/;
const TIME_OF_DAY =
  /^(?:t|,?\s+)(\d\d?)[:.]?([0-5]\d)(?::?\d\d(?:[.,]\d+)?)?\s*(?:([ap])\.?\s?m\.?)?\s*(z|utc|gmt)?([+-][01]\d(?::?[0-5]\d)?)?$/i;

/** Spreadsheets count days from here, and show that count when a cell loses its date format. */
const SERIAL_EPOCH = Date.parse("1899-12-30");
const SERIAL_DATE = /^[3-6]\d{4}([.,]\d+)?$/;

/** Outlook writes 4501 for "none", and databases 0001 or 9999. */
export function isRealDate(date: IsoDate): boolean {
  return date > "1901" && date < "3000";
}

/** Lists hold overdue tasks, so a date without a year may lie this far back. */
const MAX_OVERDUE_MS = 90 * DAY_MS;
const NAMES_MONTH = /jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec/i;

const isoDate = z.iso.date();

function dateInWords(text: string, context: CaptureContext): When | null {
  const now = context.now - (NAMES_MONTH.test(text) ? MAX_OVERDUE_MS : 0);
  return readDate(text, { ...context, now });
}

/** The date in digits with which a cell starts, and what follows it. */
function numericDate(text: string, context: CaptureContext): [IsoDate, string] | undefined {
  const join = (...parts: unknown[]): IsoDate =>
    parts.map((part) => String(part).padStart(2, "0")).join("-");
  const iso = YEAR_FIRST.exec(text);
  if (iso) return [join(iso[1], iso[2] ?? iso[4], iso[3] ?? iso[5]), text.slice(iso[0].length)];

  const match = DAY_AND_MONTH.exec(text);
  if (!match) return undefined;
  const [written, first, , second, year] = match;
  const isDayFirst = Number(first) > 12 || (Number(second) <= 12 && context.dateOrder === "dmy");
  const [month, day] = isDayFirst ? [second, first] : [first, second];
  const rest = text.slice(written.length);
  if (year) return [join(year.padStart(4, "20"), month, day), rest];
  const earliest = dateAt(context.now - MAX_OVERDUE_MS, context.zone);
  const hasPassed = join(month, day) < earliest.slice(5);
  return [join(Number(earliest.slice(0, 4)) + Number(hasPassed), month, day), rest];
}

/** Reads a whole cell as a date, in digits or in words. Null if it is none. */
export function readWhen(text: string, context: CaptureContext): When | null | undefined {
  if (SERIAL_DATE.test(text)) {
    const minutes = Math.round(Number(text.replace(",", ".")) * DAY_MIN);
    return readWhen(toInstant(SERIAL_EPOCH + minutes * MINUTE_MS).slice(0, 19), context);
  }
  const [date, rest] = numericDate(text, context) ?? [];
  if (date === undefined || rest === undefined) return dateInWords(text, context);
  if (!isoDate.safeParse(date).success) return null;
  if (!isRealDate(date)) return undefined;
  if (rest === "") return { date, time: null };

  const [, hours, minutes, half, utc, offset] = TIME_OF_DAY.exec(rest) ?? [];
  if (hours === undefined) return readDate(date + rest, context);
  const hour = half ? (Number(hours) % 12) + (/p/i.test(half) ? 12 : 0) : Number(hours);
  const time = toWallTime(hour * 60 + Number(minutes));
  if (time > "24:00") return null;
  // Spreadsheets and databases add midnight to a date that had no time. Our own export means it.
  if (time === "00:00" && text !== `${date} 00:00`) return { date, time: null };
  return { date, time, zone: offset ?? (utc && "UTC") };
}
