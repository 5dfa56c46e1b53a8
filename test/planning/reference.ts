import { live, type Context, type Moment, type Records, type Task } from "@hourfern/core/records";
import {
  addDays,
  dateAt,
  epochAt,
  HOUR_MS,
  MINUTE_MS,
  toInstant,
  weekdayOf,
} from "@hourfern/core/time";

/** This reference shares no code with the planner. It thinks in cells of five minutes. */
export const CELL_MS = 5 * MINUTE_MS;

/** The context of each cell of the horizon that lies in a window. */
export function cellsOf(records: Records, { now, holidays }: Moment): Map<number, Context> {
  const { timeZone } = records.settings;
  const today = dateAt(now, timeZone);
  const windows = live(records.timeWindow).sort((a, b) => (a.id < b.id ? -1 : 1));
  const cells = new Map<number, Context>();
  for (let day = 0; day < 14; day++) {
    const date = addDays(today, day);
    const isOff = holidays.has(date) || live(records.blockedDate).some((off) => off.date === date);
    for (const { weekday, start, end, context } of windows) {
      if (weekday !== weekdayOf(date) || (isOff && context === "work")) continue;
      const until = epochAt(date, end, timeZone);
      for (let cell = epochAt(date, start, timeZone); cell < until; cell += CELL_MS) {
        cells.set(cell, context);
      }
    }
  }
  return cells;
}

function sortKey(task: Task, now: number): string {
  const hours = task.deadline ? (Date.parse(task.deadline) - now) / HOUR_MS : Infinity;
  const urgency = [60, 40, 25, 10][
    [hours < 0, hours <= 24, hours <= 72, hours <= 168].indexOf(true)
  ];
  const weight = { low: 1, medium: 2, high: 3 }[task.priority];
  const score = 10 * weight + 6 * task.importance + (urgency ?? 0);
  return `${999 - score} ${task.deadline ?? "never"} ${task.createdAt} ${task.id}`;
}

/** The first plan of an account with plain tasks, as "start end taskId". */
export function referencePlan(records: Records, moment: Moment): string[] {
  const free = cellsOf(records, moment);
  const cells = [...free.keys()].filter((cell) => cell >= moment.now).sort((a, b) => a - b);
  const tasks = live(records.task).sort((a, b) =>
    sortKey(a, moment.now) < sortKey(b, moment.now) ? -1 : 1,
  );
  const blocks: string[] = [];
  for (const { id, context, durationMin, splittable } of tasks) {
    let left = durationMin / 5;
    for (const start of cells) {
      let run = 0;
      while (run < left && free.get(start + run * CELL_MS) === context) run++;
      const taken = run === left ? left : Math.min(run, left - 3);
      if (taken === 0 || (taken < left && (!splittable || taken < 3))) continue;
      for (let cell = 0; cell < taken; cell++) free.delete(start + cell * CELL_MS);
      blocks.push(`${toInstant(start)} ${toInstant(start + taken * CELL_MS)} ${id}`);
      left -= taken;
    }
  }
  return blocks.sort();
}
