import type { PlanBlock } from "../records";
import { MINUTE_MS, toInstant } from "../time";
import type { Availability, Stretches } from "./availability";
import { Layout, type Slot } from "./layout";
import type { Job } from "./queue";
import { MIN_PART_MS } from "./room";
import { byStart, covers, overlaps, padded, spanOf, totalMs } from "./spans";

export const HOLD_AHEAD_MS = 30 * MINUTE_MS;

interface Hold extends Slot {
  held: PlanBlock;
}

/** A block that the user started may lie in a day that "Done for today" has closed. */
function timeOpenTo({ held }: Hold, { open, unbooked }: Availability): Stretches {
  return held.pinned ? unbooked : open;
}

function stillStands(hold: Hold, availability: Availability): boolean {
  const { context, notBefore } = hold.job.task;
  if ((hold.held.taskContext ?? context) !== context) return false;
  if (notBefore !== null && notBefore > hold.held.start) return false;
  const ahead = { start: Math.max(hold.start, availability.now), end: hold.end };
  return ahead.end <= ahead.start || covers(timeOpenTo(hold, availability)[context], ahead);
}

function canGrow(
  hold: Hold,
  extraMs: number,
  holds: readonly Hold[],
  availability: Availability,
): boolean {
  const { context } = hold.job.task;
  const extra = { start: hold.end, end: hold.end + extraMs };
  const isInTheWay = (other: Hold): boolean =>
    other.start >= hold.end && overlaps(padded(other, availability.breakMs), extra);
  return (
    covers(timeOpenTo(hold, availability)[context], extra) &&
    !holds.some(isInTheWay) &&
    extraMs <= Layout.around(holds, availability).room.allowanceMs(context, hold.start)
  );
}

function shrunk(own: readonly Hold[], workMs: number): Hold[] {
  const kept: Hold[] = [];
  for (const hold of own) {
    const restMs = workMs - totalMs(kept);
    if (restMs < (kept.length === 0 ? 0 : MIN_PART_MS)) break;
    kept.push({ ...hold, end: Math.min(hold.end, hold.start + restMs) });
  }
  return kept;
}

/** A task's holds, fitted to the work that it has left. None means that it is placed anew. */
function resized(
  job: Job,
  holds: readonly Hold[],
  planned: readonly PlanBlock[],
  availability: Availability,
): Hold[] {
  const { id, durationMin, splittable } = job.task;
  const before = holds.filter((hold) => hold.job === job);
  const own = totalMs(before) > job.workMs ? shrunk(before, job.workMs) : before;
  const restMs = job.workMs - totalMs(own);
  const last = own.at(-1);
  if (!last || restMs === 0) return own;

  const restStandsAlone =
    (splittable && Math.min(restMs, last.end - last.start) >= MIN_PART_MS) ||
    own.some(({ held }) => held.pinned);
  const wasLengthened =
    last.held.taskDurationMin !== durationMin &&
    !planned.some((block) => block.taskId === id && block.start > last.held.start);
  if ((wasLengthened || !restStandsAlone) && canGrow(last, restMs, holds, availability)) {
    return [...own.slice(0, -1), { ...last, end: last.end + restMs }];
  }
  if (restStandsAlone) return own;

  const endLeavingPart = last.end - (MIN_PART_MS - restMs);
  const canShrink =
    splittable && restMs < MIN_PART_MS && endLeavingPart - last.start >= MIN_PART_MS;
  return canShrink ? [...own.slice(0, -1), { ...last, end: endLeavingPart }] : [];
}

/** The planned blocks that have started or are about to, and whose time is still theirs. */
export function holdsAmong(
  planned: readonly PlanBlock[],
  queue: readonly Job[],
  availability: Availability,
): Hold[] {
  const latestStart = toInstant(availability.now + HOLD_AHEAD_MS);
  let holds: Hold[] = [];
  for (const held of planned) {
    const job = held.start <= latestStart && queue.find(({ task }) => task.id === held.taskId);
    if (!job) continue;
    const { start, end } = spanOf(held);
    const hold = { start, end, job, held };
    if (stillStands(hold, availability) && !holds.some((other) => overlaps(other, hold))) {
      holds.push(hold);
    }
  }
  for (const job of new Set(holds.sort(byStart).map((hold) => hold.job))) {
    const others = holds.filter((hold) => hold.job !== job);
    holds = [...others, ...resized(job, holds, planned, availability)];
  }
  return holds.sort(byStart);
}
