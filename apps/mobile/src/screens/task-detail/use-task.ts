import type { Task } from "@hourfern/core/records";

import { useEngineState } from "@/state/runtime-context";

/** Null for a task that was deleted or never existed. */
export function useTask(taskId: string): Task | null {
  const task = useEngineState(({ records }) => records.task.get(taskId));
  return task && !task.deleted ? task : null;
}
