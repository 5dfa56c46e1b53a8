import type { PlanBlock } from "../records";
import type { Availability } from "./availability";
import type { Job } from "./queue";
import { Room } from "./room";
import type { Span } from "./spans";

/** Time given to a task. */
export interface Slot extends Span {
  job: Job;
  /** The planned block that holds this time, if the slot was not chosen anew. */
  held: PlanBlock | null;
}

interface Share {
  placedMs: number;
  end: number;
}

/** A plan in the making. Each task in turn takes the earliest room that is left. */
export class Layout {
  private constructor(
    readonly availability: Availability,
    readonly room: Room,
    /** In the order in which they were given out. */
    readonly slots: Slot[],
    private readonly shares: Map<Job, Share>,
  ) {}

  static around(holds: readonly Slot[], availability: Availability): Layout {
    const layout = new Layout(availability, new Room(availability), [], new Map());
    for (const hold of holds) layout.give(hold);
    return layout;
  }

  copy(): Layout {
    return new Layout(this.availability, this.room.copy(), [...this.slots], new Map(this.shares));
  }

  place(job: Job, from = this.readyAt(job)): void {
    for (let span = this.nextSpan(job, from); span; span = this.nextSpan(job, from)) {
      this.give({ start: span.start, end: span.end, job, held: null });
    }
  }

  /** Whether placing the task now would give it any time. */
  hasRoomFor(job: Job): boolean {
    return this.nextSpan(job, this.readyAt(job)) !== undefined;
  }

  placeAll(jobs: readonly Job[]): this {
    for (const job of jobs) this.place(job);
    return this;
  }

  /** When the task may begin, given where those that it waits for have landed. */
  readyAt(job: Job): number {
    let ready = job.earliest;
    for (const awaited of job.awaits) ready = Math.max(ready, this.finishOf(awaited));
    return ready;
  }

  /** The work that has no time yet. */
  restMs(job: Job): number {
    return job.workMs - (this.shares.get(job)?.placedMs ?? 0);
  }

  /** The end of the task's last block, or never while some of it has no time. */
  finishOf(job: Job): number {
    const share = this.shares.get(job);
    return share && share.placedMs >= job.workMs ? share.end : Infinity;
  }

  isAtRisk(job: Job): boolean {
    const { now, horizon } = this.availability;
    return job.deadline < now || (job.deadline < horizon.end && this.finishOf(job) > job.deadline);
  }

  private nextSpan(job: Job, from: number): Span | undefined {
    const { context, splittable } = job.task;
    const restMs = this.restMs(job);
    return restMs > 0 ? this.room.find(context, from, restMs, splittable) : undefined;
  }

  private give(slot: Slot): void {
    const share = this.shares.get(slot.job);
    this.shares.set(slot.job, {
      placedMs: (share?.placedMs ?? 0) + slot.end - slot.start,
      end: Math.max(share?.end ?? 0, slot.end),
    });
    this.room.take(slot.job.task.context, slot);
    this.slots.push(slot);
  }
}
