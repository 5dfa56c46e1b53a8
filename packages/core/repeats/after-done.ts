import type { Records, Series } from "../records";
import { addDays } from "../time";
import { generateInstance, isUnsettled, type Instance } from "./instances";
import { oneIntervalAfter } from "./occurrences";
import { beginOf, dateIn, laterOf } from "./patterns";

/** The one instance that a rule such as "3 days after done" has next, once the last is settled. */
export function nextAfterDone(records: Records, series: Series, touched: Instance[]): Instance[] {
  const { rule } = series;
  const own = touched.filter((task) => task.occurrenceDate >= series.startDate);
  if (own.length === 0) return [generateInstance(records, series, beginOf(series))];
  if (own.some(isUnsettled) || own.length >= (rule.count ?? Infinity)) return [];

  const last = own.reduce((a, b) =>
    `${a.occurrenceDate}${a.updatedAt}` > `${b.occurrenceDate}${b.updatedAt}` ? a : b,
  );
  const settledOn = dateIn(last.completedAt ?? last.updatedAt, records.settings.timeZone);
  const countedFrom = last.status === "done" ? settledOn : laterOf(settledOn, last.occurrenceDate);
  const date = laterOf(oneIntervalAfter(countedFrom, rule), addDays(last.occurrenceDate, 1));
  if (rule.until !== null && date > rule.until) return [];
  // Named after the one before, so that devices that ticked it on different days agree.
  return [generateInstance(records, series, date, `after ${last.occurrenceDate}`)];
}
