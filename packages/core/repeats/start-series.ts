import { UNSTAMPED, type Edit, type RepeatRule, type Task } from "../records";
import { dateAt } from "../time";
import { beginOf, patternFor, timesOn } from "./patterns";

/** Makes a task, new or stored, the first instance of a repeat. It keeps its id and history. */
export function startSeries(task: Task, rule: RepeatRule): Edit {
  return ({ settings: { timeZone } }, { now, newId }) => {
    const today = dateAt(now, timeZone);
    const pattern = patternFor(task, rule, today, timeZone);
    const series = {
      ...UNSTAMPED,
      ...pattern,
      id: newId(),
      deleted: false,
      earlier: [],
      closedBefore: null,
      createdAt: task.createdAt,
    };

    const occurrenceDate = beginOf(pattern);
    const times = timesOn(pattern, occurrenceDate, timeZone);
    // A task that was already overdue stays so.
    const deadline = occurrenceDate <= today ? task.deadline : times.deadline;
    return [
      {
        kind: "task",
        record: { ...task, ...times, deadline, occurrenceDate, seriesId: series.id },
      },
      { kind: "series", record: series },
    ];
  };
}
