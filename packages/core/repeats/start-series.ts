import { UNSTAMPED, type Edit, type Pattern, type RepeatRule, type Task } from "../records";
import { dateAt, type IsoDate } from "../time";
import { beginOf, patternFor, timesOn } from "./patterns";

/** Puts `task` on the first date of its pattern. A task that was already overdue stays so. */
export function asFirstInstance(task: Task, pattern: Pattern, today: IsoDate, zone: string): Task {
  const occurrenceDate = beginOf(pattern);
  const { notBefore, deadline } = timesOn(pattern, occurrenceDate, zone);
  const keepsDeadline = occurrenceDate <= today;
  return { ...task, occurrenceDate, notBefore, deadline: keepsDeadline ? task.deadline : deadline };
}

/** Makes a task, new or stored, the first instance of a repeat. It keeps its id and history. */
export function startSeries(task: Task, rule: RepeatRule): Edit {
  return ({ settings: { timeZone } }, { now, newId }) => {
    const today = dateAt(now, timeZone);
    const pattern = patternFor(task, rule, today, timeZone);
    const id = newId();
    const { createdAt } = task;
    return [
      {
        kind: "task",
        record: { ...asFirstInstance(task, pattern, today, timeZone), seriesId: id },
      },
      {
        kind: "series",
        record: { ...UNSTAMPED, ...pattern, id, deleted: false, earlier: [], createdAt },
      },
    ];
  };
}
