import {
  derivedId,
  isGenerated,
  UNSTAMPED,
  type Records,
  type RepeatRule,
  type Series,
  type Task,
} from "../records";
import { daysBetween, toInstant, type IsoDate } from "../time";
import { dateIn, laterOf, patternOn, timesOn } from "./patterns";

export type Instance = Task & { seriesId: string; occurrenceDate: IsoDate };

export function isInstance(task: Task): task is Instance {
  return task.seriesId !== null && task.occurrenceDate !== null;
}

/** A task whose series was deleted, or ended before it, is a plain task again. */
export function seriesOf(records: Records, task: Task): Series | null {
  if (!isInstance(task)) return null;
  const series = records.series.get(task.seriesId);
  if (!series || series.deleted) return null;
  return task.occurrenceDate <= (series.rule.until ?? task.occurrenceDate) ? series : null;
}

/** The rule by which a task repeats, if it does. */
export function repeatOf(records: Records, task: Task): RepeatRule | null {
  const series = seriesOf(records, task);
  return series && isInstance(task) ? patternOn(series, task.occurrenceDate).rule : null;
}

/** The instance of `date`, the same on every device. `name` tells it from the series' others. */
export function generateInstance(
  records: Records,
  series: Series,
  date: IsoDate,
  name: string = date,
): Instance {
  // An instance that the user moved to another date, or out of the series, took its id along.
  let id = derivedId(`${series.id} ${name}`);
  for (let other; (other = records.task.get(id)) && !isGenerated(other);) id = derivedId(id);

  const pattern = patternOn(series, date);
  // A millisecond for each day settles ties between instances in date order.
  const order = Math.max(0, daysBetween(series.createdAt.slice(0, 10), date) + 1);
  return {
    ...UNSTAMPED,
    ...timesOn(pattern, date, records.settings.timeZone),
    id,
    userId: series.userId,
    deleted: false,
    title: pattern.title,
    notes: pattern.notes,
    context: pattern.context,
    durationMin: pattern.durationMin,
    priority: pattern.priority,
    importance: pattern.importance,
    splittable: pattern.splittable,
    afterTaskIds: [],
    status: "open",
    rescheduleCount: 0,
    atRisk: false,
    completedAt: null,
    createdAt: toInstant(Date.parse(series.createdAt) + order),
    seriesId: series.id,
    occurrenceDate: date,
    covers: 1,
    lapsed: false,
    importKey: null,
  };
}

/** The last date for which the user wanted an instance: its own, or a later one by their edit. */
export function wantedUntil(task: Instance, zone: string): IsoDate {
  if (isGenerated(task)) return task.occurrenceDate;
  const editedFor = dateIn(laterOf(task.updatedAt, task.notBefore ?? task.updatedAt), zone);
  return laterOf(task.occurrenceDate, editedFor);
}

/** Neither done, skipped nor deleted by the user. It may have lapsed. */
export function isUnsettled(task: Task): boolean {
  return !task.deleted && (task.status === "open" || (task.lapsed && task.status === "archived"));
}
