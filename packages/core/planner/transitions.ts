import type { Change, PlanBlock, Task } from "../records";
import { toInstant } from "../time";

export function isOpen(task: Task): boolean {
  return task.status === "open" && !task.deleted;
}

export function finished(task: Task, now: number): Change {
  return { kind: "task", record: { ...task, status: "done", completedAt: toInstant(now) } };
}

/** Planned blocks keep their id, times and `planVersion` as they become done, missed or released. */
export function intoHistory(
  blocks: readonly PlanBlock[],
  outcome: Pick<PlanBlock, "state" | "doneAt">,
): Change[] {
  return blocks.map((block) => ({ kind: "planBlock", record: { ...block, ...outcome } }));
}
