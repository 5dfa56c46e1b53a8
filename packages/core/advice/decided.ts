import type { Job, Outlook } from "../planner";
import type { Task } from "../records";

/** An open task as the planner saw it. */
export function jobIn({ decision }: Outlook, taskId: string): Job | undefined {
  return decision.queue.find(({ task }) => task.id === taskId);
}

export function quoted({ title }: Pick<Task, "title">): string {
  return `“${title}”`;
}
