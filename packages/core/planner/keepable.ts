import type { Layout } from "./layout";
import { withAwaited, type Job } from "./queue";
import { Slack } from "./slack";

const REPAIRS = 4;

export function placeWithAwaited(layout: Layout, job: Job): void {
  if (job.awaits.length === 0) layout.place(job);
  else layout.placeAll(withAwaited(job));
}

/** Earliest deadline first. Among equals, long pieces go first and splittable work fills the gaps. */
function byDeadline(a: Job, b: Job): number {
  return (
    a.deadline - b.deadline ||
    Number(a.task.splittable) - Number(b.task.splittable) ||
    b.workMs - a.workMs ||
    a.rank - b.rank
  );
}

function orderKeepingAll(held: Layout, jobs: readonly Job[]): Job[] | null {
  const order = [...jobs].sort(byDeadline);
  for (let repair = 0; repair <= REPAIRS; repair++) {
    const trial = held.copy();
    const late = order.findIndex((job) => {
      placeWithAwaited(trial, job);
      return trial.isAtRisk(job);
    });
    if (late === -1) return order;
    if (late === 0) break;
    order.unshift(...order.splice(late, 1));
  }
  return null;
}

export function keepableOrder(
  held: Layout,
  kept: readonly Job[],
  late: readonly Job[],
): readonly Job[] {
  const slack = new Slack(held, [...kept, ...late]);
  for (const job of kept) slack.promise(job);
  let order = kept;
  for (const job of late) {
    const withJob = slack.allows(job) && orderKeepingAll(held, [...order, job]);
    if (!withJob) continue;
    order = withJob;
    slack.promise(job);
  }
  return order;
}
