import { UNSTAMPED } from "./defaults";
import type { Task } from "./task";

/** The task as the user left it, without what each device works out for itself. */
export function asEntered(task: Task): Task {
  const status = task.lapsed && task.status === "archived" ? "open" : task.status;
  return { ...task, status, atRisk: false, rescheduleCount: 0, covers: 1, lapsed: false };
}

/**
 * An instance of a repeat that the user has not touched. Every device makes these for itself and
 * none is synced. They carry no stamp, so they lose to any version that a user saved.
 */
export function isGenerated(task: Task): boolean {
  return task.seriesId !== null && task.updatedAt === UNSTAMPED.updatedAt;
}
