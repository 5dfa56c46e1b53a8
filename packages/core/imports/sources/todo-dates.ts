import {
  dateOf,
  epochOf,
  parseLength,
  propertiesOf,
  roughMs,
  timesOf,
  type Entry,
  type IcalTime,
  type Zones,
} from "../../ical";
import type { RepeatRule } from "../../records";
import { occurrenceDates } from "../../repeats";
import { addDays, DAY_MS, daysBetween, type IsoDate } from "../../time";
import { dateFields, isRealDate, whenAt, type When } from "../cells/dates";
import { readRrule } from "../cells/rrule";
import { valueReader, type FoundTask, type ReadContext, type SourceFields } from "../task-file";

/** The first date of a repeat after `doneOn`, with the rule for what is left of it. */
function remainder(
  rule: RepeatRule,
  first: IsoDate,
  doneOn: IsoDate,
): [IsoDate, RepeatRule] | undefined {
  const [next] = occurrenceDates(
    rule,
    first,
    addDays(doneOn, 1),
    addDays(doneOn, 366 * rule.interval),
  );
  if (next === undefined) return undefined;
  const count = rule.count && rule.count - occurrenceDates(rule, first, first, doneOn).length;
  return [next, { ...rule, count }];
}

/**
 * A to-do's dates and repeat, moved past its `finished` instances. Null if none is left. It throws
 * if a date can't be read.
 */
export function todoDates(
  todo: Entry,
  finished: readonly Entry[],
  zones: Zones,
  context: ReadContext,
): Pick<FoundTask, "fields" | "unread"> | null {
  const [start] = timesOf(todo, "DTSTART", zones);
  const [span] = propertiesOf(todo, "DURATION");
  const [due = start && span && { ...start, wall: start.wall + roughMs(parseLength(span.value)) }] =
    timesOf(todo, "DUE", zones);

  function datesAfter(days: number): SourceFields {
    const when = (time: IcalTime): When | undefined => {
      if (!isRealDate(dateOf(time))) return undefined;
      const moved = { ...time, wall: time.wall + days * DAY_MS };
      return time.isDate ? { date: dateOf(moved), time: null } : whenAt(epochOf(moved, zones.home));
    };
    return dateFields(start && when(start), due && when(due), context.zone);
  }

  const { read, unread } = valueReader();
  const dates = datesAfter(0);
  const rrule = propertiesOf(todo, "RRULE")[0]?.value ?? "";
  const repeat = read("Repeat", rrule, (text) => readRrule(text, dates, context));
  const first = start ?? due;
  const doneOn = finished
    .flatMap((entry) => timesOf(entry, "RECURRENCE-ID", zones).map(dateOf))
    .sort()
    .pop();
  if (!repeat || !first || !doneOn || doneOn < dateOf(first))
    return { fields: { ...dates, repeat }, unread };

  const [next, rest] = remainder(repeat, dateOf(first), doneOn) ?? [];
  if (next === undefined) return null;
  return { fields: { ...datesAfter(daysBetween(dateOf(first), next)), repeat: rest }, unread };
}
