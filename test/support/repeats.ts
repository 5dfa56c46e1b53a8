import { replan, tryEdit } from "@hourfern/core/planner";
import {
  EMPTY_TASK_DRAFT,
  live,
  repeatRuleSchema,
  type Edit,
  type Records,
  type RepeatRule,
  type Task,
  type TaskDraft,
} from "@hourfern/core/records";
import { addTasks } from "@hourfern/core/tasks";

import { momentAt, recordsOf } from "./builders";

export const aRule = (fields: Partial<RepeatRule>): RepeatRule => repeatRuleSchema.parse(fields);

/** The records after an edit, or after time alone, at 08:00 on a date of 2027 such as "01-12". */
export function on(day: string, records: Records, edit?: Edit): Records {
  const moment = momentAt(`2027-${day} 08:00`);
  const current = replan(records, moment).records;
  return edit ? tryEdit(current, edit, moment).records : current;
}

/** An account with one repeating private task, entered on Monday 11 January. */
export function repeating(rule: Partial<RepeatRule>, fields: Partial<TaskDraft> = {}): Records {
  const draft = { ...EMPTY_TASK_DRAFT, title: "Water the plants", repeat: aRule(rule) };
  return on("01-11", recordsOf(), addTasks([{ ...draft, context: "private", ...fields }]));
}

export function openTasks(records: Records): Task[] {
  return live(records.task)
    .filter(({ status }) => status === "open")
    .sort((a, b) => String(a.occurrenceDate).localeCompare(String(b.occurrenceDate)));
}

/** The dates of the open instances, without their year. */
export function openDays(records: Records): (string | undefined)[] {
  return openTasks(records).map(({ occurrenceDate }) => occurrenceDate?.slice(5));
}

export function instanceOf(records: Records, day: string): Task {
  const task = live(records.task).find(({ occurrenceDate }) => occurrenceDate === `2027-${day}`);
  if (!task) throw new Error(`No instance falls on ${day}`);
  return task;
}

/** Runs an edit of the instance of `day`, on the morning of `today`. */
export function withInstance(
  records: Records,
  { today, day = today }: { today: string; day?: string },
  edit: (taskId: string) => Edit,
): Records {
  const current = on(today, records);
  return on(today, current, edit(instanceOf(current, day).id));
}
