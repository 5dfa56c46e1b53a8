import type { Change, Records, Task } from "../records";
import { MINUTE_MS } from "../time";
import type { Availability } from "./availability";
import { missedDatesByTask } from "./history";
import type { Layout } from "./layout";
import type { Outlook, Unscheduled } from "./outlook";
import type { Job } from "./queue";
import { TICK_GRACE_MS } from "./rollover";
import { leastRoomMs } from "./room";
import { nextUrgencyAt } from "./score";
import { longestMs } from "./spans";
import { isOpen } from "./transitions";

/** Whether `task` is a repeat instance dated after the last hours of its context in the horizon. */
function isInstanceBeyondHorizon(
  { occurrenceDate, context }: Task,
  { horizon, hours }: Availability,
): boolean {
  if (occurrenceDate === null || occurrenceDate <= horizon.today.date) return false;
  const day = horizon.days.find(({ date }) => date === occurrenceDate);
  return !day || day.start >= (hours[context].at(-1)?.end ?? horizon.end);
}

function listUnscheduled(layout: Layout, queue: readonly Job[]): Unscheduled[] {
  const { hours } = layout.availability;
  const longest = { work: longestMs(hours.work), private: longestMs(hours.private) };
  const unscheduled: Unscheduled[] = [];
  for (const job of queue) {
    const restMs = layout.restMs(job);
    const { id, context, splittable } = job.task;
    if (restMs === 0) continue;
    if (isInstanceBeyondHorizon(job.task, layout.availability) && !layout.isAtRisk(job)) continue;
    const hasWindow = leastRoomMs(job.workMs, splittable) <= longest[context];
    unscheduled.push({
      taskId: id,
      reason: hasWindow ? "horizon full" : "no matching time window",
      minutes: Math.ceil(restMs / MINUTE_MS),
    });
  }
  return unscheduled;
}

function expiryOf(layout: Layout, queue: readonly Job[]): number {
  const { now, horizon } = layout.availability;
  let expiry = horizon.today.end;
  for (const { deadline } of queue) expiry = Math.min(expiry, nextUrgencyAt(deadline, now));
  for (const { start, end, job } of layout.slots) {
    if (start < horizon.start) expiry = Math.min(expiry, end);
    if (job.deadline < horizon.end && end + TICK_GRACE_MS > now) {
      expiry = Math.min(expiry, end + TICK_GRACE_MS);
    }
  }
  return expiry;
}

export function outlookOf(layout: Layout, queue: readonly Job[]): Outlook {
  const { horizon, busy } = layout.availability;
  return {
    today: horizon.today.date,
    days: horizon.days,
    busy,
    unscheduled: listUnscheduled(layout, queue),
    expiresAt: expiryOf(layout, queue),
    decision: { queue, layout },
  };
}

/** The tasks whose `atRisk` or `rescheduleCount` is out of date, with the right values. */
export function derivedChanges(records: Records, layout: Layout, queue: readonly Job[]): Change[] {
  const missedDates = missedDatesByTask(records);
  const changes: Change[] = [];
  const update = (task: Task, atRisk: boolean): void => {
    const rescheduleCount = missedDates.get(task.id)?.length ?? 0;
    if (task.atRisk === atRisk && task.rescheduleCount === rescheduleCount) return;
    changes.push({ kind: "task", record: { ...task, atRisk, rescheduleCount } });
  };
  for (const job of queue) update(job.task, layout.isAtRisk(job));
  for (const task of records.task.values()) {
    if (!isOpen(task) && !task.deleted) update(task, false);
  }
  return changes;
}
