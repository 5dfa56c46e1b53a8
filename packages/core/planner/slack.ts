import { CONTEXTS, type Context } from "../records";
import type { Layout } from "./layout";
import type { Job } from "./queue";

/**
 * How much more could be promised for each deadline if all work were splittable. It rules out most
 * of a large backlog's late tasks without a trial layout.
 */
class Slack {
  /** By deadline, the latest first. */
  private readonly spareMs: Map<number, number>;

  constructor(
    deadlines: readonly number[],
    capacityMs: (deadline: number) => number,
    private readonly needMs: (job: Job) => number,
  ) {
    this.spareMs = new Map(deadlines.map((deadline) => [deadline, capacityMs(deadline)]));
  }

  allows(job: Job): boolean {
    return this.needMs(job) <= (this.spareMs.get(job.deadline) ?? 0);
  }

  promise(job: Job): void {
    const needMs = this.needMs(job);
    if (needMs === 0) return;
    // What is due earlier also takes time from everything that is due later.
    let leastMs = Infinity;
    for (const [deadline, spareMs] of this.spareMs) {
      leastMs = Math.min(leastMs, deadline >= job.deadline ? spareMs - needMs : spareMs);
      this.spareMs.set(deadline, leastMs);
    }
  }
}

/** The slack in work hours, in private hours and under the daily limit. */
export function slacksOf(held: Layout, dated: readonly Job[]): Slack[] {
  const { horizon, breakMs } = held.availability;
  const deadlines = [...new Set(dated.map((job) => job.deadline))].sort((a, b) => b - a);
  const needIn =
    (context: Context, extraMs: number) =>
    (job: Job): number => {
      const restMs = job.task.context === context ? held.restMs(job) : 0;
      return restMs === 0 ? 0 : restMs + extraMs;
    };
  const allowanceUntil = (deadline: number): number =>
    horizon.days
      .filter(({ start }) => start < deadline)
      .reduce((sum, { start }) => sum + Math.max(0, held.room.allowanceMs("work", start)), 0);
  const inHours = (context: Context): Slack =>
    new Slack(deadlines, (until) => held.room.capacityMs(context, until), needIn(context, breakMs));
  return [...CONTEXTS.map(inHours), new Slack(deadlines, allowanceUntil, needIn("work", 0))];
}
