import { MINUTE_MS } from "../time";
import type { Availability } from "./availability";
import { Layout, type Slot } from "./layout";
import type { Job } from "./queue";
import { overlaps, padded } from "./spans";

const NEW_TASK_MS = 5 * MINUTE_MS;

function isNew({ task }: Job, now: number): boolean {
  // A task from a device whose clock runs a day fast must not count as new for a day.
  return Math.abs(now - Date.parse(task.createdAt)) < NEW_TASK_MS;
}

/** A hold that would start before the end of a task that it waits for. */
function outOfOrder(holds: readonly Slot[], availability: Availability): Slot | undefined {
  const layout = Layout.around(holds, availability);
  return holds.find(
    (hold) =>
      !hold.held?.pinned &&
      hold.job.awaits.some((awaited) => layout.finishOf(awaited) > hold.start),
  );
}

/** A new task's hold whose slot a higher-scored task would take. */
function outscored(
  holds: readonly Slot[],
  queue: readonly Job[],
  availability: Availability,
): Slot | undefined {
  const { now, breakMs } = availability;
  const yielding = holds
    .filter(({ held, end, job }) => !held?.pinned && end > now && isNew(job, now))
    .sort((a, b) => b.job.score - a.job.score);
  return yielding.find((hold) => {
    const isHigher = (job: Job): boolean => job.score > hold.job.score;
    const firm = holds.filter((other) => !yielding.includes(other) || isHigher(other.job));
    const { slots } = Layout.around(firm, availability).placeAll(queue.filter(isHigher));
    return slots.slice(firm.length).some((slot) => overlaps(padded(slot, breakMs), hold));
  });
}

/** Ends the holds that have to give way to another task. Each that ends may unsettle the next. */
export function afterGivingWay(
  holds: readonly Slot[],
  queue: readonly Job[],
  availability: Availability,
): readonly Slot[] {
  const ended = outOfOrder(holds, availability) ?? outscored(holds, queue, availability);
  if (!ended) return holds;
  const rest = holds.filter((hold) => hold !== ended);
  return afterGivingWay(rest, queue, availability);
}
