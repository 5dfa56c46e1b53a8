import {
  isGenerated,
  MAX_EARLIER_PATTERNS,
  parseInput,
  patternSchema,
  type Change,
  type Pattern,
  type Records,
  type Series,
} from "../records";
import { addDays, type IsoDate } from "../time";
import { isInstance, isUnsettled, seriesOf, wantedUntil, type Instance } from "./instances";

/** An instance, seen as the point from which "this and all that follow" applies. */
export interface Cut {
  task: Instance;
  series: Series;
  /** The other instances that are neither done, skipped nor deleted. */
  others: Instance[];
}

export function cutAt(records: Records, taskId: string): Cut | null {
  const task = records.task.get(taskId);
  const series = task && seriesOf(records, task);
  if (!series || !isInstance(task)) return null;
  const others = [...records.task.values()]
    .filter(isInstance)
    .filter((other) => other.seriesId === series.id && other !== task && isUnsettled(other));
  return { task, series, others };
}

/** The later open instances that the user has touched, and that so outlive a change of rule. */
export function touchedFollowing(records: Records, taskId: string): Instance[] {
  const cut = cutAt(records, taskId);
  if (!cut) return [];
  return cut.others.filter(
    (other) => other.occurrenceDate > cut.task.occurrenceDate && !isGenerated(other),
  );
}

export function hasOpenPast({ task, others }: Cut, today: IsoDate): boolean {
  const isEarlier = (other: Instance): boolean => other.occurrenceDate < task.occurrenceDate;
  return task.occurrenceDate > today && others.some((other) => isEarlier(other) && !other.lapsed);
}

/**
 * Keeps missed instances from reopening once nothing covers them. It is noted on the series, since
 * a write to one of them could undo a Done that this device has not heard of.
 */
export function withPastClosed({ series, others }: Cut, zone: string): Series {
  const closings = others
    .filter(({ lapsed }) => lapsed)
    .map((task) => addDays(wantedUntil(task, zone), 1));
  return { ...series, closedBefore: closings.sort().pop() ?? series.closedBefore };
}

/** The series with these patterns, oldest first, in place of its own. */
export function withPatterns(series: Series, patterns: readonly Pattern[]): Change {
  const earlier = patterns
    .slice(-MAX_EARLIER_PATTERNS - 1)
    .map((pattern) => parseInput(patternSchema, pattern));
  const latest = earlier.pop();
  return { kind: "series", record: { ...series, ...latest, earlier } };
}
