import { dequal } from "dequal";

import { taskDraftSchema, type Records, type Task, type TaskDraft } from "../records";
import { repeatOf } from "../repeats";

export function draftOf(records: Records, task: Task): TaskDraft {
  return taskDraftSchema.parse({ ...task, repeat: repeatOf(records, task) });
}

/** Saving only these lets whatever a sync changed in the meantime stand. */
export function changedFields(before: TaskDraft, after: TaskDraft): Partial<TaskDraft> {
  const names = Object.keys(after) as (keyof TaskDraft)[];
  const changed = names.filter((name) => !dequal(before[name], after[name]));
  return Object.fromEntries(changed.map((name) => [name, after[name]]));
}
