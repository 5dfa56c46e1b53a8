import { EMPTY_TASK_DRAFT, type Edit, type Records, type TaskDraft } from "../records";
import { repeatOf } from "../repeats";
import { addTasks } from "../tasks";
import type { IncomingTask } from "./fit-task";
import type { TaskFile } from "./task-file";

export interface KeyedTask extends IncomingTask {
  importKey: string;
}

/** What a task gets where its source has nothing to say. */
export type ImportDefaults = Pick<TaskDraft, "context" | "durationMin" | "priority" | "importance">;

export function usualDefaults({ usualPriority }: TaskFile): ImportDefaults {
  const { context, durationMin, priority, importance } = EMPTY_TASK_DRAFT;
  return { context, durationMin, priority: usualPriority ?? priority, importance };
}

export function draftOf(
  { draft, importKey }: KeyedTask,
  defaults: ImportDefaults,
): TaskDraft & { importKey: string } {
  return { ...EMPTY_TASK_DRAFT, ...defaults, ...draft, importKey };
}

/** A repeat's key is on its first instance, and counts for as long as the repeat goes on. */
export function importedKeys(records: Records): Set<string | null> {
  const kept = [...records.task.values()].filter(
    (task) => !task.deleted || repeatOf(records, task),
  );
  return new Set(kept.map(({ importKey }) => importKey));
}

export function importTasks(tasks: readonly KeyedTask[], defaults: ImportDefaults): Edit {
  return (records, context) => {
    // A sync or another tab may have brought the same import since the preview.
    const imported = importedKeys(records);
    const fresh = tasks.filter(({ importKey }) => !imported.has(importKey));
    return addTasks(fresh.map((task) => draftOf(task, defaults)))(records, context);
  };
}
