import { dequal } from "dequal";

import {
  deletion,
  InputError,
  isGenerated,
  MAX_EARLIER_PATTERNS,
  parseInput,
  patternSchema,
  stampAfter,
  type Change,
  type Edit,
  type Pattern,
  type Records,
  type RepeatRule,
  type Series,
  type TaskDraft,
} from "../records";
import { addDays, dateAt, wallTimeAt, type IsoDate } from "../time";
import { isInstance, isUnsettled, seriesOf, type Instance } from "./instances";
import { occurrenceDates } from "./occurrences";
import { beginOf, dateIn, dueFrom, patternFor, patternOn, patternsOf, timesOn } from "./patterns";
import { asFirstInstance } from "./start-series";

/** An instance, seen as the point at which its series is cut. */
interface Cut {
  task: Instance;
  series: Series;
  /** The other instances that are neither done, skipped nor deleted. */
  others: Instance[];
}

function cutAt(records: Records, taskId: string): Cut | null {
  const task = records.task.get(taskId);
  const series = task && seriesOf(records, task);
  if (!series || !isInstance(task)) return null;
  const others = [...records.task.values()]
    .filter(isInstance)
    .filter((other) => other.seriesId === series.id && other !== task && isUnsettled(other));
  return { task, series, others };
}

const touchedAfter = ({ task, others }: Cut): Instance[] =>
  others.filter((other) => other.occurrenceDate > task.occurrenceDate && !isGenerated(other));

/** The later open instances that the user has touched, and that so outlive a change of rule. */
export function touchedFollowing(records: Records, taskId: string): Instance[] {
  const cut = cutAt(records, taskId);
  return cut ? touchedAfter(cut) : [];
}

function hasOpenPast({ task, others }: Cut, today: IsoDate): boolean {
  const isEarlier = (other: Instance): boolean => other.occurrenceDate < task.occurrenceDate;
  return task.occurrenceDate > today && others.some((other) => isEarlier(other) && !other.lapsed);
}

/** Missed instances would reopen once nothing covers them, so they are archived for good. */
function closePast({ others }: Cut): Change[] {
  return others
    .filter((other) => other.lapsed && !isGenerated(other))
    .map((other) => ({ kind: "task", record: { ...other, lapsed: false } }));
}

function patternsBefore(series: Series, date: IsoDate): Pattern[] {
  return patternsOf(series)
    .filter((pattern) => beginOf(pattern) < date)
    .slice(-MAX_EARLIER_PATTERNS)
    .map((pattern) => patternSchema.parse(pattern));
}

function endedBefore(pattern: Pattern, date: IsoDate): Pattern {
  const { rule } = pattern;
  const until = rule.until !== null && rule.until < date ? rule.until : addDays(date, -1);
  return { ...pattern, rule: { ...rule, until } };
}

/** Ends a series before this instance, which becomes a plain task. */
export function stopRepeating(taskId: string): Edit {
  return (records, { now }) => {
    const cut = cutAt(records, taskId);
    if (!cut) return [];
    const { task, series } = cut;
    const record = { ...task, seriesId: null, occurrenceDate: null, covers: 1, lapsed: false };
    const earlier = patternsBefore(series, task.occurrenceDate);
    const last = earlier.pop();
    const ending: Change[] =
      last && hasOpenPast(cut, dateAt(now, records.settings.timeZone))
        ? [
            {
              kind: "series",
              record: { ...series, ...endedBefore(last, task.occurrenceDate), earlier },
            },
          ]
        : [deletion("series", series), ...closePast(cut)];
    return [{ kind: "task", record }, ...ending];
  };
}

const rhythmOf = (rule: RepeatRule): RepeatRule => ({ ...rule, until: null, count: null });

/** The pattern from `task` on. It keeps counting from its old start unless the dates change. */
function revise(cut: Cut, fields: Partial<TaskDraft>, today: IsoDate, zone: string): Pattern {
  const { task, series } = cut;
  const date = task.occurrenceDate;
  const old = patternOn(series, date);
  const rule = fields.repeat ?? old.rule;
  const { notBefore, deadline } = { ...timesOn(old, date, zone), ...fields };
  const keepsDate = notBefore === null || dateIn(notBefore, zone) === date;

  if (keepsDate && dequal(rhythmOf(rule), rhythmOf(old.rule))) {
    if (rule.until !== null && rule.until < date) {
      throw new InputError("Repeat end must not be before this task's date", "repeat");
    }
    const startTime = notBefore === null ? "00:00" : wallTimeAt(Date.parse(notBefore), zone);
    const due = dueFrom(date, deadline, zone);
    return parseInput(patternSchema, {
      ...old,
      ...fields,
      rule,
      appliesFrom: date,
      startTime,
      due,
    });
  }
  const used = occurrenceDates(old.rule, old.startDate, old.startDate, addDays(date, -1)).length;
  const keepsCount = rule.count !== null && rule.count === old.rule.count;
  const count = keepsCount ? Math.max(1, Number(rule.count) - used) : rule.count;
  const model = { ...old, ...fields, notBefore, deadline };
  return patternFor(model, { ...rule, count }, today, zone);
}

/** Hands an edit of one instance on to the untouched ones that follow it. */
export function editFollowing(taskId: string, fields: Partial<TaskDraft>): Edit {
  return (records, context) => {
    const cut = cutAt(records, taskId);
    if (!cut) return [];
    const { series } = cut;
    // Touched even if only the rule changes, so that it keeps its id under any new rule.
    const task = { ...cut.task, updatedAt: stampAfter(cut.task.updatedAt, context) };
    const zone = records.settings.timeZone;
    const today = dateAt(context.now, zone);
    const pattern = revise(cut, fields, today, zone);
    const begin = beginOf(pattern);
    const moves = begin !== task.occurrenceDate;
    const stillCovers = !moves && !pattern.rule.afterDone;
    const keepsPast = stillCovers || hasOpenPast(cut, today);
    const cutDate = begin < task.occurrenceDate ? begin : task.occurrenceDate;
    const earlier = keepsPast ? patternsBefore(series, cutDate) : [];
    const appliesFrom = keepsPast ? cutDate : begin;
    return [
      { kind: "series", record: { ...series, ...pattern, appliesFrom, earlier } },
      { kind: "task", record: moves ? asFirstInstance(task, pattern, today, zone) : task },
      ...(keepsPast ? [] : closePast(cut)),
    ];
  };
}

/** What an edit of "all that follow" changes in a later instance, once its series has it. */
export function fieldsForLater(
  records: Records,
  later: Instance,
  fields: Partial<TaskDraft>,
): Partial<TaskDraft> {
  const series = seriesOf(records, later);
  if (!series) return {};
  const handedOn = {
    ...series,
    ...timesOn(series, later.occurrenceDate, records.settings.timeZone),
  };
  return Object.fromEntries(Object.entries(handedOn).filter(([name]) => name in fields));
}
