import type { Outlook, Unscheduled } from "../planner";
import type { PlanBlock, Records, Task } from "../records";
import type { Instant } from "../time";

/** Where a plan has put one task. */
export interface Landing {
  task: Task;
  blocks: PlanBlock[];
  unscheduled: Unscheduled | null;
  /** Its earliest start, if that lies beyond the horizon. */
  startsLater: Instant | null;
}

export function landingOf(
  { records, outlook }: { records: Records; outlook: Outlook },
  taskId: string | undefined,
): Landing | null {
  const task = taskId && records.task.get(taskId);
  if (!task) return null;
  const isBeyond = (start: Instant): boolean =>
    outlook.days.every(({ end }) => end <= Date.parse(start));
  return {
    task,
    startsLater: task.notBefore !== null && isBeyond(task.notBefore) ? task.notBefore : null,
    blocks: records.plan.blocks.filter((block) => block.taskId === taskId),
    unscheduled: outlook.unscheduled.find((entry) => entry.taskId === taskId) ?? null,
  };
}
