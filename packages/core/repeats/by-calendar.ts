import type { Records, Series } from "../records";
import { addDays, type IsoDate } from "../time";
import { generateInstance, isUnsettled, wantedUntil, type Instance } from "./instances";
import { END_OF_TIME } from "./occurrences";
import { beginOf, dateIn, datesOf, laterOf } from "./patterns";

/** A missed instance stays this long, so that its blocks keep their title in the review. */
const LAPSED_KEPT_DAYS = 14;

export interface Horizon {
  today: IsoDate;
  lastDate: IsoDate;
  /** The tasks whose block is under way. None of them lapses at midnight. */
  runningIds: readonly string[];
}

const arrivedCache = new WeakMap<Series, { today: IsoDate; dates: IsoDate[] }>();

/** The series' dates up to today, latest first. */
function arrivedDates(series: Series, today: IsoDate): IsoDate[] {
  const cached = arrivedCache.get(series);
  if (cached?.today === today) return cached.dates;
  const dates = [...datesOf(series, beginOf(series.earlier[0] ?? series), today)].reverse();
  arrivedCache.set(series, { today, dates });
  return dates;
}

/** Every unsettled instance that a series with fixed dates should have today. */
export function instancesByCalendar(
  records: Records,
  series: Series,
  touched: Instance[],
  { today, lastDate, runningIds }: Horizon,
): Instance[] {
  const zone = records.settings.timeZone;
  const touchedOn = new Map<IsoDate, Instance>();
  for (const task of touched) {
    const rival = touchedOn.get(task.occurrenceDate);
    if (!rival || rival.id < task.id) touchedOn.set(task.occurrenceDate, task);
  }
  const isFree = (date: IsoDate): boolean => !touchedOn.has(date);

  // The latest date to arrive covers the missed ones, unless it was settled ahead of time.
  const arrived = arrivedDates(series, today);
  const current = arrived.find((date) => {
    const task = touchedOn.get(date);
    return !task || isUnsettled(task) || dateIn(task.completedAt ?? task.updatedAt, zone) >= date;
  });
  const closedBefore = laterOf(current ?? "", series.closedBefore ?? "");
  const lapses = (task: Instance): boolean =>
    wantedUntil(task, zone) < closedBefore && !runningIds.includes(task.id);

  const coveredBy = (date: IsoDate): number => {
    const before = arrived.slice(arrived.indexOf(date) + 1);
    const missed = before.findIndex((earlier) => {
      const task = touchedOn.get(earlier);
      return task && !(isUnsettled(task) && lapses(task));
    });
    return 1 + (missed < 0 ? before.length : missed);
  };

  const keptFrom = addDays(today, -LAPSED_KEPT_DAYS);
  const from = current !== undefined && current < keptFrom ? current : keptFrom;
  const generated = [...datesOf(series, from, lastDate)]
    .filter(isFree)
    .map((date) => generateInstance(records, series, date));
  const instances = [...touched.filter(isUnsettled), ...generated].map((task): Instance => {
    const lapsed = lapses(task);
    const covers = task.occurrenceDate === current ? coveredBy(current) : 1;
    return { ...task, lapsed, covers, status: lapsed ? "archived" : "open" };
  });
  if (instances.some((task) => !task.lapsed)) return instances;

  // A yearly task must be there to find and edit, so its next instance exists however far off.
  for (const date of datesOf(series, addDays(lastDate, 1), END_OF_TIME)) {
    if (isFree(date)) return [...instances, generateInstance(records, series, date)];
  }
  return instances;
}
