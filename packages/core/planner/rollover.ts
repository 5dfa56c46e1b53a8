import { asEntered, type PlanBlock, type Records } from "../records";
import { MINUTE_MS, toInstant } from "../time";
import { holdsFor } from "./arrange";
import type { Availability } from "./availability";
import { nextBlockId } from "./blocks";
import { HOLD_AHEAD_MS } from "./holds";
import { Layout, type Slot } from "./layout";
import type { Job } from "./queue";
import { scoreParts } from "./score";
import { spanOf, type Span } from "./spans";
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

function isPastGrace({ end }: Slot, now: number): boolean {
  return end + TICK_GRACE_MS <= now;
}

/** Whether the task's unticked work would be on time if planned now, and late from midnight. */
function waitingCostsDeadline(
  job: Job,
  holds: readonly Slot[],
  queue: readonly Job[],
  availability: Availability,
): boolean {
  const { now, horizon } = availability;
  const midnight = horizon.today.end;
  if (job.deadline >= horizon.end) return false;
  const isMet = (layout: Layout, from: number): boolean => {
    layout.place(job, Math.max(from, job.earliest));
    return !layout.isAtRisk(job);
  };
  const staying = holds.filter((hold) => hold.job !== job || !isPastGrace(hold, now));
  const alone = Layout.around(
    staying.filter((hold) => hold.job === job),
    availability,
  );
  if (!isMet(alone.copy(), midnight)) return isMet(alone, now);

  // Its hours would do after midnight, but the tasks that are ahead of it by then may fill them.
  const ahead = queue.slice(0, job.rank);
  const scoreThen = (other: Job): number =>
    Math.max(other.score, scoreParts(other.task, midnight, other.deadline).total);
  const aheadThen = ahead.filter((other) => scoreThen(other) >= scoreThen(job));
  const held = Layout.around(staying, availability);
  return !isMet(held.copy().placeAll(aheadThen), midnight) && isMet(held.placeAll(ahead), now);
}

/** The planned blocks that become missed next. Without them, others may follow. */
export function missedAmong(
  planned: readonly PlanBlock[],
  queue: readonly Job[],
  availability: Availability,
): PlanBlock[] {
  const { now, horizon } = availability;
  const midnight = toInstant(horizon.today.end);
  const untilTonight = planned
    .filter(({ start }) => start < midnight)
    .map((held) => ({ ...spanOf(held), held }));
  if (untilTonight.every(({ start }) => start >= now)) return [];

  const isOver = ({ start, end }: Span): boolean => start < horizon.start && end <= now;
  if (untilTonight.some(isOver)) return untilTonight.filter(isOver).map(({ held }) => held);

  // A hold has the length that a changed duration gives its block.
  const holds = holdsFor(planned, queue, availability);
  return holds.flatMap((hold) => {
    const { job } = hold;
    const laterToday = untilTonight
      .filter(({ held, start }) => held.taskId === job.task.id && start > now + HOLD_AHEAD_MS)
      .map((part) => ({ ...part, job }));
    const isMissed =
      isOver(hold) ||
      (isPastGrace(hold, now) &&
        waitingCostsDeadline(job, [...holds, ...laterToday], queue, availability));
    return isMissed && hold.held ? hold.held : [];
  });
}

/** Parts the plan's blocks into those that stay planned and those that are missed by now. */
export function rollOver(
  records: Records,
  queue: readonly Job[],
  availability: Availability,
): { planned: PlanBlock[]; missed: PlanBlock[] } {
  let planned = plannedBlocks(records);
  const taken = new Set(planned.map(({ id }) => id));
  const missed: PlanBlock[] = [];
  for (;;) {
    const next = missedAmong(planned, queue, availability);
    if (next.length === 0) return { planned, missed };
    planned = planned.filter((block) => !next.includes(block));
    for (const block of next) {
      // The tombstone of a tick that was undone would win over a miss with its id.
      const id = records.planBlock.has(block.id)
        ? nextBlockId(records, block.taskId, taken)
        : block.id;
      taken.add(id);
      missed.push({ ...block, id });
    }
  }
}
