import { asEntered, type PlanBlock, type Records } from "../records";
import { MINUTE_MS, toInstant } from "../time";
import { holdsFor } from "./arrange";
import type { Availability } from "./availability";
import { Layout } from "./layout";
import type { Job } from "./queue";
import { scoreParts } from "./score";
import { spanOf } from "./spans";
import { isOpen } from "./transitions";

/** How long an unticked block waits for its tick when its task's deadline cannot wait a day. */
export const TICK_GRACE_MS = 30 * MINUTE_MS;

/** The plan's blocks, without those that have become history or whose task is no longer open. */
export function plannedBlocks(records: Records): PlanBlock[] {
  return records.plan.blocks.filter(({ id, taskId }) => {
    const task = records.task.get(taskId);
    if (!task || records.planBlock.get(id)?.deleted === false) return false;
    // A repeat's instance lapses at midnight, before its block has become missed.
    return isOpen(task.lapsed ? asEntered(task) : task);
  });
}

function waitingCostsDeadline(
  job: Job,
  planned: readonly PlanBlock[],
  queue: readonly Job[],
  availability: Availability,
): boolean {
  const midnight = availability.horizon.today.end;
  const isMet = (layout: Layout, from: number): boolean => {
    layout.place(job, Math.max(from, job.earliest));
    return !layout.isAtRisk(job);
  };
  const stillToday = planned
    .filter(({ taskId }) => taskId === job.task.id)
    .map((held) => ({ ...spanOf(held), job, held }))
    .filter(({ end }) => end > availability.now - TICK_GRACE_MS && end <= midnight);
  const alone = Layout.around(stillToday, availability);
  if (!isMet(alone.copy(), midnight)) return isMet(alone, availability.now);

  // Its hours would do after midnight, but the tasks ahead of it by then may fill them.
  const ahead = queue.slice(0, queue.indexOf(job));
  const scoreThen = (other: Job): number =>
    Math.max(other.score, scoreParts(other.task, midnight, other.deadline).total);
  const aheadThen = ahead.filter((other) => scoreThen(other) >= scoreThen(job));
  const others = holdsFor(planned, queue, availability).filter((hold) => hold.job !== job);
  const held = Layout.around([...others, ...stillToday], availability);
  return (
    !isMet(held.copy().placeAll(aheadThen), midnight) &&
    isMet(held.placeAll(ahead), availability.now)
  );
}

/** The planned blocks that have become missed by now. */
export function missedAmong(
  planned: readonly PlanBlock[],
  queue: readonly Job[],
  availability: Availability,
): PlanBlock[] {
  const { now, horizon } = availability;
  const todayStart = toInstant(horizon.start);
  const endedBy = toInstant(now);
  const graceOverBy = toInstant(now - TICK_GRACE_MS);
  return planned.filter((block) => {
    if (block.start < todayStart) return block.end <= endedBy;
    const job = block.end <= graceOverBy && queue.find(({ task }) => task.id === block.taskId);
    return job && job.deadline < horizon.end && waitingCostsDeadline(job, planned, queue, availability);
  });
}
