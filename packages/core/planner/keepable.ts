import type { Layout } from "./layout";
import { withAwaited, type Job } from "./queue";
import { slacksOf } from "./slack";

const REPAIRS = 4;

export function placeWithAwaited(layout: Layout, job: Job): void {
  if (job.awaits.length === 0) layout.place(job);
  else layout.placeAll(withAwaited(job));
}

/** Earliest deadline first. Among equals, long pieces lead and splittable work fills their gaps. */
function byDeadline(a: Job, b: Job): number {
  return (
    a.deadline - b.deadline ||
    Number(a.task.splittable) - Number(b.task.splittable) ||
    b.workMs - a.workMs ||
    a.rank - b.rank
  );
}

function firstLate(held: Layout, order: readonly Job[]): Job | undefined {
  const trial = held.copy();
  return order.find((job) => {
    placeWithAwaited(trial, job);
    return trial.isAtRisk(job);
  });
}

/** Deadline order can waste the ends of windows, so a task that is late in it gets first choice. */
function repaired(held: Layout, order: readonly Job[], repairs = REPAIRS): readonly Job[] | null {
  const late = firstLate(held, order);
  if (!late) return order;
  if (repairs === 0) return null;
  return repaired(held, [late, ...order.filter((job) => job !== late)], repairs - 1);
}

function withJobAdded(held: Layout, order: readonly Job[], job: Job): readonly Job[] | null {
  if (firstLate(held, [job])) return null;
  return repaired(held, [...order, job].sort(byDeadline)) ?? repaired(held, [job, ...order], 1);
}

/** Whether `job` needs at least the room that `other` needs, with no more time to find it in. */
function isAsHardAs(job: Job, other: Job, held: Layout): boolean {
  return (
    job.deadline <= other.deadline &&
    job.earliest >= other.earliest &&
    held.restMs(job) >= held.restMs(other) &&
    job.task.context === other.task.context &&
    (other.task.splittable || !job.task.splittable) &&
    other.awaits.length === 0
  );
}

/**
 * An order in which all of `kept` are on time, and with them each of `late` that can be added when
 * its turn comes.
 */
export function keepableOrder(
  held: Layout,
  kept: readonly Job[],
  late: readonly Job[],
): readonly Job[] {
  const slacks = slacksOf(held, [...kept, ...late]);
  for (const job of kept) for (const slack of slacks) slack.promise(job);
  let order = kept;
  const givenUp: Job[] = [];
  for (const job of late) {
    if (!slacks.every((slack) => slack.allows(job))) continue;
    if (givenUp.some((other) => isAsHardAs(job, other, held))) continue;
    const longer = withJobAdded(held, order, job);
    if (longer) {
      order = longer;
      for (const slack of slacks) slack.promise(job);
    } else {
      givenUp.push(job);
    }
  }
  return order;
}
