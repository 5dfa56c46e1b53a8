import { leastRoomMs, longestMs, type Job, type Layout, type Outlook } from "../planner";
import { formatDuration, MINUTE_MS } from "../time";
import { jobIn, quoted } from "./decided";

function lackOfRoom(job: Job, layout: Layout): string {
  const { context, splittable } = job.task;
  const { hours, horizon, workAllowanceMs } = layout.availability;
  const leastMs = leastRoomMs(job.workMs, splittable);
  const needs = `It needs ${formatDuration(leastMs / MINUTE_MS)} in one piece`;
  const longest = longestMs(hours[context]);
  const awaited = job.awaits.find((other) => layout.restMs(other) > 0);

  if (longest === 0) return `You have no ${context} hours in the next 14 days.`;
  if (longest < leastMs) {
    return `${needs}, and your longest ${context} window is ${formatDuration(longest / MINUTE_MS)}.`;
  }
  if (awaited) return `It waits for ${quoted(awaited.task)}, which is not fully planned.`;
  if (job.earliest >= (hours[context].at(-1)?.end ?? horizon.end)) {
    return `It may not start within the ${context} hours of the next 14 days.`;
  }
  if (context === "work" && workAllowanceMs?.every((allowance) => allowance < leastMs)) {
    return `${needs}, which is more than your daily limit.`;
  }
  const rest = formatDuration(Math.ceil(layout.restMs(job) / MINUTE_MS));
  return splittable
    ? `Your ${context} hours have no room left for ${rest} of it in the next 14 days.`
    : `${needs}, and no gap that long is left in the next 14 days.`;
}

/** Why all or part of a task found no time. Null if it is fully planned. */
export function whyUnscheduled(outlook: Outlook, taskId: string): string | null {
  const { layout } = outlook.decision;
  const job = jobIn(outlook, taskId);
  return job && layout.restMs(job) > 0 ? lackOfRoom(job, layout) : null;
}
