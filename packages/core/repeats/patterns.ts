import {
  InputError,
  parseInput,
  patternSchema,
  type Pattern,
  type RepeatRule,
  type Series,
  type Task,
  type TaskDraft,
} from "../records";
import {
  addDays,
  dateAt,
  daysBetween,
  epochAt,
  toInstant,
  wallTimeAt,
  weekdayOf,
  type Instant,
  type IsoDate,
} from "../time";
import { END_OF_TIME, occurrenceDates, occurrences } from "./occurrences";

export const laterOf = (a: IsoDate, b: IsoDate): IsoDate => (a > b ? a : b);
export const dateIn = (instant: Instant, zone: string): IsoDate =>
  dateAt(Date.parse(instant), zone);
export const beginOf = (pattern: Pattern): IsoDate => pattern.appliesFrom ?? pattern.startDate;
export const patternsOf = (series: Series): Pattern[] => [...series.earlier, series];

export function patternOn(series: Series, date: IsoDate): Pattern {
  return patternsOf(series).reduce((found, next) => (beginOf(next) <= date ? next : found));
}

/** The dates that the calendar gives a series, in order. A rule that counts from Done gives none. */
export function* datesOf(series: Series, from: IsoDate, to: IsoDate): Generator<IsoDate> {
  const patterns = series.deleted ? [] : patternsOf(series);
  for (const [index, pattern] of patterns.entries()) {
    if (pattern.rule.afterDone) continue;
    const next = patterns[index + 1];
    const last = next && beginOf(next) <= to ? addDays(beginOf(next), -1) : to;
    yield* occurrences(pattern.rule, pattern.startDate, laterOf(from, beginOf(pattern)), last);
  }
}

/** The earliest start and the deadline of the instance on `date`. */
export function timesOn(
  { startTime, due }: Pattern,
  date: IsoDate,
  zone: string,
): Pick<Task, "notBefore" | "deadline"> {
  return {
    notBefore: toInstant(epochAt(date, startTime, zone)),
    deadline: due && toInstant(epochAt(addDays(date, due.afterDays), due.time, zone)),
  };
}

export function startTimeOf(notBefore: Instant | null, zone: string): Pattern["startTime"] {
  return notBefore === null ? "00:00" : wallTimeAt(Date.parse(notBefore), zone);
}

/** A deadline as seen from an instance's date. One before that date keeps only its weekday. */
export function dueFrom(date: IsoDate, deadline: Instant | null, zone: string): Pattern["due"] {
  if (deadline === null) return null;
  const days = daysBetween(date, dateIn(deadline, zone));
  return {
    afterDays: days < 0 ? ((days % 7) + 7) % 7 : days,
    time: wallTimeAt(Date.parse(deadline), zone),
  };
}

type Model = Omit<TaskDraft, "afterTaskIds" | "repeat">;

/** A repeat counts from the earliest start, else from a deadline that fits the rule, else today. */
export function startDateOf(task: Model, rule: RepeatRule, today: IsoDate, zone: string): IsoDate {
  if (task.notBefore !== null) return dateIn(task.notBefore, zone);
  if (task.deadline === null || rule.afterDone) return today;
  const dueDate = dateIn(task.deadline, zone);
  return rule.weekdays.length === 0 || rule.weekdays.includes(weekdayOf(dueDate)) ? dueDate : today;
}

/** The pattern that repeats `task`. It applies from the date on which that task falls. */
export function patternFor(task: Model, rule: RepeatRule, today: IsoDate, zone: string): Pattern {
  const startDate = startDateOf(task, rule, today, zone);
  const [opening] = occurrences(rule, startDate, startDate, END_OF_TIME);
  if (opening === undefined) {
    throw new InputError("Repeat end must not be before the first date", "repeat");
  }
  // Dates that passed before the repeat was entered were never missed.
  const appliesFrom = rule.afterDone
    ? startDate
    : (occurrenceDates(rule, startDate, startDate, today).pop() ?? opening);
  return parseInput(patternSchema, {
    ...task,
    rule,
    startDate,
    appliesFrom,
    startTime: startTimeOf(task.notBefore, zone),
    due: dueFrom(opening, task.deadline, zone),
  });
}
