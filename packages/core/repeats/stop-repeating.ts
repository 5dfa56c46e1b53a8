import { deletion, type Edit, type Pattern } from "../records";
import { addDays, dateAt, type IsoDate } from "../time";
import { cutAt, hasOpenPast, withPastClosed, withPatterns } from "./cut";
import { beginOf, patternsOf } from "./patterns";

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
    const zone = records.settings.timeZone;
    const earlier = patternsOf(series).filter((pattern) => beginOf(pattern) < task.occurrenceDate);
    const last = earlier.pop();
    const ending =
      last && hasOpenPast(cut, dateAt(now, zone))
        ? withPatterns(series, [...earlier, endedBefore(last, task.occurrenceDate)])
        : deletion("series", withPastClosed(cut, zone));
    const record = { ...task, seriesId: null, occurrenceDate: null, covers: 1, lapsed: false };
    return [{ kind: "task", record }, ending];
  };
}
