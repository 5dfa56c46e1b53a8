import { dequal } from "dequal";

import {
  InputError,
  stampAfter,
  type Edit,
  type Pattern,
  type Records,
  type RepeatRule,
  type TaskDraft,
} from "../records";
import { addDays, dateAt, type IsoDate } from "../time";
import { cutAt, hasOpenPast, withPastClosed, withPatterns, type Cut } from "./cut";
import { seriesOf, type Instance } from "./instances";
import { occurrenceDates } from "./occurrences";
import {
  beginOf,
  dateIn,
  dueFrom,
  patternFor,
  patternOn,
  patternsOf,
  startTimeOf,
  timesOn,
} from "./patterns";

type Fields = Partial<TaskDraft>;

const rhythmOf = (rule: RepeatRule): RepeatRule => ({ ...rule, until: null, count: null });

function changesDates({ task, series }: Cut, { notBefore, repeat }: Fields, zone: string): boolean {
  const { rule } = patternOn(series, task.occurrenceDate);
  if (notBefore && dateIn(notBefore, zone) !== task.occurrenceDate) return true;
  return !dequal(rhythmOf(repeat ?? rule), rhythmOf(rule));
}

/** The dates stay, so every pattern from the cut on keeps counting from its own start. */
function onSameDates({ task, series }: Cut, fields: Fields, zone: string): Pattern[] {
  const date = task.occurrenceDate;
  const { repeat, notBefore, deadline, ...content } = fields;
  if (repeat?.until && repeat.until < date) {
    throw new InputError("Repeat end must not be before this task’s date", "repeat");
  }
  const revise = (pattern: Pattern): Pattern => ({
    ...pattern,
    ...content,
    ...(repeat && { rule: repeat }),
    ...(notBefore !== undefined && { startTime: startTimeOf(notBefore, zone) }),
    ...(deadline !== undefined && { due: dueFrom(date, deadline, zone) }),
  });
  const patterns = patternsOf(series);
  return [
    ...patterns.filter((pattern) => beginOf(pattern) < date),
    revise({ ...patternOn(series, date), appliesFrom: date }),
    ...patterns.filter((pattern) => !repeat && beginOf(pattern) > date).map(revise),
  ];
}

/** A pattern that counts afresh, for as many times as the old one had left. */
function onNewDates({ task, series }: Cut, fields: Fields, today: IsoDate, zone: string): Pattern {
  const date = task.occurrenceDate;
  const old = patternOn(series, date);
  const rule = fields.repeat ?? old.rule;
  const used = occurrenceDates(old.rule, old.startDate, old.startDate, addDays(date, -1)).length;
  const count =
    rule.count !== null && rule.count === old.rule.count
      ? Math.max(1, rule.count - used)
      : rule.count;
  const model = { ...old, ...timesOn(old, date, zone), ...fields };
  const pattern = patternFor(model, { ...rule, count }, today, zone);
  return fields.deadline === undefined ? { ...pattern, due: old.due } : pattern;
}

/** Hands an edit of one instance on to the untouched ones that follow it. */
export function editFollowing(taskId: string, fields: Fields): Edit {
  return (records, context) => {
    const cut = cutAt(records, taskId);
    if (!cut) return [];
    const { series } = cut;
    const zone = records.settings.timeZone;
    // Touched even if only the rule changes, so that it keeps its id under any new rule.
    const task = { ...cut.task, updatedAt: stampAfter(cut.task.updatedAt, context) };
    if (!changesDates(cut, fields, zone)) {
      return [withPatterns(series, onSameDates(cut, fields, zone)), { kind: "task", record: task }];
    }

    const today = dateAt(context.now, zone);
    const pattern = onNewDates(cut, fields, today, zone);
    const date = beginOf(pattern);
    const moved = {
      kind: "task",
      record: { ...task, ...timesOn(pattern, date, zone), occurrenceDate: date },
    } as const;
    if (!hasOpenPast(cut, today)) {
      return [withPatterns(withPastClosed(cut, zone), [pattern]), moved];
    }

    const appliesFrom = date < task.occurrenceDate ? date : task.occurrenceDate;
    const earlier = patternsOf(series).filter((old) => beginOf(old) < appliesFrom);
    return [withPatterns(series, [...earlier, { ...pattern, appliesFrom }]), moved];
  };
}

/** What an edit of "all that follow" changes in a later instance, once its series has it. */
export function fieldsForLater(records: Records, later: Instance, fields: Fields): Fields {
  const series = seriesOf(records, later);
  if (!series) return {};
  const pattern = patternOn(series, later.occurrenceDate);
  const handedOn = {
    ...pattern,
    ...timesOn(pattern, later.occurrenceDate, records.settings.timeZone),
  };
  return Object.fromEntries(Object.entries(handedOn).filter(([name]) => name in fields));
}
