import { doneBlocksOf, finished, isOpen, minutesIn } from "../planner";
import {
  deletion,
  parseInput,
  taskDraftSchema,
  taskSchema,
  UNSTAMPED,
  type Change,
  type Edit,
  type Task,
  type TaskDraft,
} from "../records";
import { startSeries } from "../repeats";
import { toInstant } from "../time";
import { taskById } from "./look-up";
import { refuseCycle } from "./order";

export type TaskFields = Partial<Omit<TaskDraft, "repeat">>;

export function addTasks(drafts: readonly (TaskDraft & Partial<Pick<Task, "importKey">>)[]): Edit {
  return (records, context) =>
    drafts.flatMap((draft, index): Change[] => {
      const fields = parseInput(taskDraftSchema, draft);
      const record = parseInput(taskSchema, {
        id: context.newId(),
        status: "open",
        rescheduleCount: 0,
        atRisk: false,
        completedAt: null,
        // A millisecond apart, so that equal tasks are planned in the order of their list.
        createdAt: toInstant(context.now + index),
        importKey: draft.importKey,
        ...fields,
        ...UNSTAMPED,
      });
      if (fields.repeat) return startSeries(record, fields.repeat)(records, context);
      return [{ kind: "task", record }];
    });
}

/** A duration at or below the time already done finishes the task. */
export function updateTask(taskId: string, fields: TaskFields): Edit {
  return (records, { now }) => {
    const task = parseInput(taskSchema, { ...taskById(records, taskId), ...fields });
    refuseCycle(records, task);
    const isUsedUp = isOpen(task) && minutesIn(doneBlocksOf(records, taskId)) >= task.durationMin;
    return [isUsedUp ? finished(task, now) : { kind: "task", record: task }];
  };
}

export function deleteTask(taskId: string): Edit {
  return (records) => [deletion("task", taskById(records, taskId))];
}

export function archiveTask(taskId: string): Edit {
  return (records) => [
    { kind: "task", record: { ...taskById(records, taskId), status: "archived" } },
  ];
}
