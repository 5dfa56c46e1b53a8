import { CONTEXTS, type Context } from "../records";
import type { Layout } from "./layout";
import type { Job } from "./queue";

/**
 * How much more work could be promised for each deadline if all of it were splittable. It rules out
 * most of a large backlog's late tasks without a trial layout.
 */
export class Slack {
  /** By deadline, the latest first. */
  private readonly spareMs: Record<Context, Map<number, number>> = {
    work: new Map(),
    private: new Map(),
  };

  constructor(
    private readonly held: Layout,
    dated: readonly Job[],
  ) {
    for (const context of CONTEXTS) {
      const own = dated.filter(({ task }) => task.context === context);
      for (const deadline of [...new Set(own.map((job) => job.deadline))].sort((a, b) => b - a)) {
        this.spareMs[context].set(deadline, held.room.capacityMs(context, deadline));
      }
    }
  }

  allows(job: Job): boolean {
    return this.needMs(job) <= (this.spareMs[job.task.context].get(job.deadline) ?? 0);
  }

  promise(job: Job): void {
    const byDeadline = this.spareMs[job.task.context];
    const needMs = this.needMs(job);
    // What is due earlier also takes time from everything that is due later.
    let leastMs = Infinity;
    for (const [deadline, spareMs] of byDeadline) {
      leastMs = Math.min(leastMs, deadline >= job.deadline ? spareMs - needMs : spareMs);
      byDeadline.set(deadline, leastMs);
    }
  }

  private needMs(job: Job): number {
    const restMs = this.held.restMs(job);
    return restMs === 0 ? 0 : restMs + this.held.availability.breakMs;
  }
}
