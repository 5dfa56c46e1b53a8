import { keepableOrder, placeWithAwaited } from "./keepable";
import type { Layout } from "./layout";
import type { Job } from "./queue";

/**
 * Lays the queue out in score order, but lets a protected task go first wherever the next one
 * would make it late. `safeOrder` is an order in which all protected tasks are on time.
 */
function inScoreOrderKeeping(
  safeOrder: readonly Job[],
  held: Layout,
  queue: readonly Job[],
): Layout {
  const layout = held.copy();
  // Invariant: placed next, in this order, all of these are on time.
  let waiting = safeOrder;

  const commit = (job: Job): void => {
    placeWithAwaited(layout, job);
    waiting = waiting.filter((other) => other !== job);
  };
  /** The highest protected task that would be late if `job` went next. */
  const harmedBy = (job: Job): Job | undefined => {
    if (job === waiting[0]) return undefined;
    const trial = layout.copy();
    placeWithAwaited(trial, job);
    let harmed: Job | undefined;
    for (const other of waiting) {
      placeWithAwaited(trial, other);
      if (trial.isAtRisk(other) && other.rank < (harmed?.rank ?? Infinity)) harmed = other;
    }
    return harmed;
  };
  /** Follows who would harm whom to a task that harms none. In a circle, the safe order decides. */
  const nextBefore = (job: Job): Job => {
    const asked = new Set([job]);
    for (const candidate of asked) {
      const harmed = harmedBy(candidate);
      if (!harmed) return candidate;
      asked.add(harmed);
    }
    return waiting[0] ?? job;
  };

  for (const job of queue) {
    while (layout.hasRoomFor(job)) commit(nextBefore(job));
  }
  return layout;
}

/** The plan in score order, changed only where moving a task forward saves its deadline. */
export function withDeadlinesKept(held: Layout, byScore: Layout, queue: readonly Job[]): Layout {
  const { now, horizon } = held.availability;
  const dated = queue.filter(({ deadline }) => deadline >= now && deadline < horizon.end);
  const kept = dated.filter((job) => !byScore.isAtRisk(job));
  const late = dated.filter((job) => byScore.isAtRisk(job));
  const safeOrder = keepableOrder(held, kept, late);
  return safeOrder.length > kept.length ? inScoreOrderKeeping(safeOrder, held, queue) : byScore;
}
