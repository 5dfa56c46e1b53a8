import { casual, Chrono, GB, type ParsedResult, type Parser } from "chrono-node/en";

import { mapInSteps, type Steps } from "../steps";
import { dateAt, minutesOf, toWallTime, wallTimeAt, type IsoDate, type WallTime } from "../time";
import type { CaptureContext } from "./context";
import type { TextSpan } from "./phrases";

export interface DateAndTime {
  date: IsoDate;
  time: WallTime | null;
}

export interface DateMention extends TextSpan, DateAndTime {
  /** False for a time alone, and for a month or a year without a day. */
  namesDay: boolean;
  /** The end of a range such as "Mon to Fri". */
  until: DateAndTime | null;
}

/** "15.3." and "15.3.2027", which chrono-node doesn't know. */
function dottedDates(dayFirst: boolean): Parser {
  return {
    pattern: () => /(?<![\d.:]|at )(\d{1,2})\.(\d{1,2})\.(\d{4}|\d{2})?(?![\d.:])/i,
    extract(_context, [, first, second, year]) {
      const inOrder = Number(dayFirst ? second : first) <= 12;
      const [day, month] = dayFirst === inOrder ? [first, second] : [second, first];
      const date = { day: Number(day), month: Number(month) };
      return year ? { ...date, year: Number(year.padStart(4, "20")) } : date;
    },
  };
}

function withDottedDates(base: Chrono, dayFirst: boolean): Chrono {
  const chrono = base.clone();
  chrono.parsers.unshift(dottedDates(dayFirst));
  return chrono;
}

const DAY_FIRST = withDottedDates(GB, true);
const MONTH_FIRST = withDottedDates(casual, false);

function getChrono(dateOrder: CaptureContext["dateOrder"]): Chrono {
  return dateOrder === "dmy" ? DAY_FIRST : MONTH_FIRST;
}

/** Runs each of chrono-node's parsers on `text`, one per step. */
export function runDateParsers(text: string, { dateOrder }: CaptureContext): Steps<unknown> {
  return mapInSteps(getChrono(dateOrder).parsers, (parser) =>
    new Chrono({ parsers: [parser], refiners: [] }).parse(text),
  );
}

/** Nobody means the small hours by "at 3". */
const BARE_AFTERNOON_HOUR = /\bat [1-6](?![\d:.]| ?[ap]\.?m)/i;

function partsOf(parts: ParsedResult["start"], text: string): DateAndTime {
  const [year, month, day] = (["year", "month", "day"] as const).map((part) =>
    String(parts.get(part)).padStart(2, "0"),
  );
  const hour = parts.get("hour") ?? 0;
  const afternoon = hour < 12 && BARE_AFTERNOON_HOUR.test(text);
  const time = toWallTime((afternoon ? hour + 12 : hour) * 60 + (parts.get("minute") ?? 0));
  return { date: `${year}-${month}-${day}`, time: parts.isCertain("hour") ? time : null };
}

/** Every date or time that chrono-node sees in `text`, as the next such moment. */
export function findDateMentions(
  text: string,
  { now, zone, dateOrder }: CaptureContext,
): DateMention[] {
  const chrono = getChrono(dateOrder);
  // chrono-node ignores zone names, so it gets the zone's wall clock and gives wall clocks back.
  const parseAt = (time: WallTime): ParsedResult[] =>
    chrono.parse(text, new Date(`${dateAt(now, zone)}T${time}:00`), { forwardDate: true });
  // Counted from midnight, "Friday" on a Friday is today. Only a time can have passed.
  const byDay = parseAt("00:00");
  const timed = byDay.some(({ start }) => start.isCertain("hour"));
  // chrono-node reads "at 1" as 01:00, so the reference time moves back by the same 12 hours.
  const shiftMin = BARE_AFTERNOON_HOUR.test(text) ? 12 * 60 : 0;
  const referenceMin = Math.max(minutesOf(wallTimeAt(now, zone)) - shiftMin, 0);
  return (timed ? parseAt(toWallTime(referenceMin)) : byDay)
    .map((result) => ({
      start: result.index,
      end: result.index + result.text.length,
      ...partsOf(result.start, result.text),
      namesDay:
        result.start.isCertain("day") ||
        result.start.isCertain("weekday") ||
        /\b(?:in|within|next|end)\b/i.test(result.text),
      until: result.end ? partsOf(result.end, result.text) : null,
    }))
    .filter(({ date, until }) => [date, until?.date ?? date].every((day) => /^2\d{3}-/.test(day)));
}

/** The date of a text that is a date and nothing else. */
export function readDate(text: string, context: CaptureContext): DateAndTime | null {
  const cell = text.trim();
  const [mention] = findDateMentions(cell, context);
  const whole = mention?.start === 0 && mention.end === cell.length;
  return whole && (mention.namesDay || mention.time)
    ? { date: mention.date, time: mention.time }
    : null;
}
