import { isOpen } from "../planner";
import type { PlanBlock, Records, Task } from "../records";
import { toInstant, type Instant } from "../time";

/** A finished task, or a finished part of a task that is still open. */
export interface DoneEntry {
  key: string;
  task: Task;
  /** Null for a whole task. */
  part: PlanBlock | null;
  doneAt: Instant;
}

/** What was ticked since `since`, whichever day it was planned for, the latest first. */
export function doneSince(records: Records, since: number): DoneEntry[] {
  const from = toInstant(since);
  const done: DoneEntry[] = [];
  for (const task of records.task.values()) {
    const doneAt = task.completedAt;
    if (doneAt !== null && doneAt >= from && task.status === "done" && !task.deleted) {
      done.push({ key: task.id, task, part: null, doneAt });
    }
  }
  for (const part of records.planBlock.values()) {
    const doneAt = part.doneAt ?? part.updatedAt;
    if (doneAt < from || part.state !== "done" || part.deleted) continue;
    const task = records.task.get(part.taskId);
    if (task && isOpen(task)) {
      done.push({ key: part.id, task, part, doneAt });
    }
  }
  return done.sort((a, b) => Date.parse(b.doneAt) - Date.parse(a.doneAt));
}
