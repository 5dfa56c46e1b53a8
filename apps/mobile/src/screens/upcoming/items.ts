import type { AgendaEntry, DayAgenda, PlanView } from "@hourfern/core/agenda";
import type { Unscheduled } from "@hourfern/core/planner";
import type { Task } from "@hourfern/core/records";
import type { IsoDate } from "@hourfern/core/time";

export const UNSCHEDULED = "unscheduled";

/** One row of Upcoming. Its section is a date, or `UNSCHEDULED`. */
export type Item = { key: string; section: IsoDate } & (
  | { type: "day"; day: DayAgenda }
  | { type: AgendaEntry["kind"]; entry: AgendaEntry }
  | { type: "unscheduled heading"; count: number }
  | { type: "unscheduled"; task: Task; rest: Unscheduled }
);

export function dayItems(days: readonly DayAgenda[], now: number): Item[] {
  return days.flatMap((day): Item[] => [
    { type: "day", key: day.date, section: day.date, day },
    ...day.entries
      .filter((entry) => entry.kind === "block" || entry.end > now)
      .map((entry) => ({ type: entry.kind, key: entry.key, section: day.date, entry })),
  ]);
}

export function unscheduledItems({ records, outlook }: PlanView): Item[] {
  const section = UNSCHEDULED;
  const items = outlook.unscheduled.flatMap((rest): Item[] => {
    const task = records.task.get(rest.taskId);
    return task ? [{ type: "unscheduled", key: task.id, section, task, rest }] : [];
  });
  if (items.length === 0) return [];
  return [{ type: "unscheduled heading", key: section, section, count: items.length }, ...items];
}
