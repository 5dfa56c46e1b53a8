import type { Priority, Task } from "../records";
import { DAY_MS } from "../time";

const PRIORITY_WEIGHT: Record<Priority, number> = { low: 1, medium: 2, high: 3 };
const OVERDUE_URGENCY = 60;
const URGENCY_STEPS = [
  { withinMs: DAY_MS, urgency: 40 },
  { withinMs: 3 * DAY_MS, urgency: 25 },
  { withinMs: 7 * DAY_MS, urgency: 10 },
];

type Weighed = Pick<Task, "priority" | "importance" | "deadline">;

/** The points that each of a task's weights adds to its score. */
export interface ScoreParts {
  priority: number;
  importance: number;
  urgency: number;
  total: number;
}

/** In epoch milliseconds. A task without a deadline is never due. */
export function deadlineOf({ deadline }: Weighed): number {
  return deadline === null ? Infinity : Date.parse(deadline);
}

function urgencyOf(leftMs: number): number {
  if (leftMs < 0) return OVERDUE_URGENCY;
  return URGENCY_STEPS.find(({ withinMs }) => leftMs <= withinMs)?.urgency ?? 0;
}

export function scoreParts(task: Weighed, now: number, deadline = deadlineOf(task)): ScoreParts {
  const priority = 10 * PRIORITY_WEIGHT[task.priority];
  const importance = 6 * task.importance;
  const urgency = urgencyOf(deadline - now);
  return { priority, importance, urgency, total: priority + importance + urgency };
}

/** The first moment after `now` at which a deadline becomes more urgent. */
export function nextUrgencyAt(deadline: number, now: number): number {
  if (deadline < now || deadline === Infinity) return Infinity;
  const step = URGENCY_STEPS.findLast(({ withinMs }) => deadline - withinMs > now);
  return step ? deadline - step.withinMs : deadline + 1;
}
