import { dequal } from "dequal";

import {
  isGenerated,
  withChanges,
  type Change,
  type Moment,
  type RecordKey,
  type Records,
  type Series,
} from "../records";
import { addDays, dateAt, toInstant, type IsoDate } from "../time";
import { nextAfterDone } from "./after-done";
import { instancesByCalendar, type Horizon } from "./by-calendar";
import { isInstance, type Instance } from "./instances";

/** To be saved on this device, and neither stamped nor synced. */
export interface DueInstances {
  derived: Change[];
  dropped: RecordKey[];
}

function wantedInstances(
  records: Records,
  series: Series,
  stored: Instance[],
  horizon: Horizon,
): Instance[] {
  const touched = stored.filter((task) => !isGenerated(task));
  const byCalendar = instancesByCalendar(records, series, touched, horizon);
  return series.rule.afterDone && !series.deleted
    ? [...byCalendar, ...nextAfterDone(records, series, touched)]
    : byCalendar;
}

/**
 * Brings the instances of every repeat up to date. They follow from the series, the instances that
 * the user touched and the date, so each device works them out alone and a stale one has nothing to
 * send that could undo a user's work elsewhere.
 */
export function dueInstances(
  records: Records,
  moment: Pick<Moment, "now">,
  today: IsoDate,
  lastDate: IsoDate,
): DueInstances {
  const due: DueInstances = { derived: [], dropped: [] };
  if (records.series.size === 0) return due;

  const storedBySeries = new Map([...records.series.keys()].map((id) => [id, [] as Instance[]]));
  for (const task of records.task.values()) {
    if (isInstance(task)) storedBySeries.get(task.seriesId)?.push(task);
  }
  const now = toInstant(moment.now);
  const running = records.plan.blocks.filter(({ start, end }) => start <= now && now < end);
  const horizon = { today, lastDate, runningIds: running.map(({ taskId }) => taskId) };

  for (const series of records.series.values()) {
    const stored = storedBySeries.get(series.id) ?? [];
    const wanted = wantedInstances(records, series, stored, horizon);
    for (const task of wanted) {
      const before = records.task.get(task.id);
      const { atRisk, rescheduleCount } = before ?? task;
      const record = { ...task, atRisk, rescheduleCount };
      if (!dequal(before, record)) due.derived.push({ kind: "task", record });
    }
    const wantedIds = new Set(wanted.map(({ id }) => id));
    for (const task of stored) {
      if (isGenerated(task) && !wantedIds.has(task.id)) due.dropped.push(`task:${task.id}`);
    }
  }
  return due;
}

/** Adds the instances that the stored plan refers to, for a reader that never replans. */
export function withPlannedInstances(records: Records): Records {
  const now = Date.parse(records.plan.updatedAt);
  const today = dateAt(now, records.settings.timeZone);
  const lastDate = records.plan.blocks.at(-1)?.date ?? addDays(today, -1);
  const { derived, dropped } = dueInstances(records, { now }, today, lastDate);
  return withChanges(records, derived, dropped);
}
