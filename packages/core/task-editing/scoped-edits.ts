import type { Edit, Records, TaskDraft } from "../records";
import {
  editFollowing,
  fieldsForLater,
  repeatOf,
  startSeries,
  stopRepeating,
  touchedFollowing,
} from "../repeats";
import { deleteTask, taskById, updateTask } from "../tasks";
import { inTurn } from "./in-turn";

/** How far a change to an instance of a repeat reaches. */
export type Scope = "one" | "following";

/** Whether a change to this task could also be meant for others that follow it. */
export function hasFollowing(records: Records, taskId: string): boolean {
  const task = records.task.get(taskId);
  return task?.status === "open" && repeatOf(records, task) !== null;
}

/** A new rule always reaches those that follow, and what a task waits for never does. */
export function needsScope(records: Records, taskId: string, fields: Partial<TaskDraft>): boolean {
  const names = Object.keys(fields).filter((name) => name !== "afterTaskIds");
  return hasFollowing(records, taskId) && names.length > 0 && !names.includes("repeat");
}

function reviseSeries(taskId: string, fields: Partial<TaskDraft>, scope: Scope): Edit {
  const reachLater: Edit = (records, context) =>
    touchedFollowing(records, taskId).flatMap((later) =>
      updateTask(later.id, fieldsForLater(records, later, fields))(records, context),
    );
  return (records, context) => {
    const { repeat } = fields;
    const task = taskById(records, taskId);
    if (repeat === null) return stopRepeating(taskId)(records, context);
    if (repeat && !repeatOf(records, task)) return startSeries(task, repeat)(records, context);
    if (!repeat && scope === "one") return [];
    return inTurn([editFollowing(taskId, fields), reachLater])(records, context);
  };
}

/** Saves the editor's changes, which may also start, alter or end a repeat. */
export function reviseTask(taskId: string, fields: Partial<TaskDraft>, scope: Scope): Edit {
  return inTurn([updateTask(taskId, fields), reviseSeries(taskId, fields, scope)]);
}

/** Finished instances stay, whatever the scope. */
export function removeTask(taskId: string, scope: Scope): Edit {
  if (scope === "one") return deleteTask(taskId);
  return (records, context) => {
    const later = touchedFollowing(records, taskId).map(({ id }) => deleteTask(id));
    return inTurn([stopRepeating(taskId), deleteTask(taskId), ...later])(records, context);
  };
}
