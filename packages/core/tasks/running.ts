import {
  availabilityOf,
  doneBlocksOf,
  isOpen,
  leastRoomMs,
  minutesIn,
  nextBlockId,
  overlaps,
  padded,
  partMs,
  plannedBlock,
  plannedBlocks,
  revisedPlan,
  spanOf,
  type Outlook,
  type Span,
} from "../planner";
import {
  InputError,
  MAX_DURATION_MIN,
  stampAfter,
  type Change,
  type Edit,
  type Moment,
  type PlanBlock,
  type Records,
  type Task,
} from "../records";
import { dateAt, formatDuration, MINUTE_MS, toInstant } from "../time";
import { plannedBlockById, plannedBlocksOf, taskById } from "./look-up";

const EXTENSION_MIN = 15;

function stretchAt(stretches: readonly Span[], now: number): Span | undefined {
  return stretches.find(({ start, end }) => start <= now && now < end);
}

/**
 * Puts the block that the user asked for among `others`. If it runs into one of them, all that
 * are still to come lose their place, so that they move on together.
 */
function pin(records: Records, block: PlanBlock, others: PlanBlock[], moment: Moment): Change {
  const taken = padded(spanOf(block), records.settings.breakMin * MINUTE_MS);
  const hasEnded = (other: PlanBlock): boolean => Date.parse(other.end) <= moment.now;
  const pushes = others.some((other) => !hasEnded(other) && overlaps(spanOf(other), taken));
  const blocks = [...(pushes ? others.filter(hasEnded) : others), { ...block, pinned: true }];
  return { kind: "plan", record: revisedPlan(records.plan, blocks, moment) };
}

/** Whether `now` lies in the task's own hours, and in no appointment. */
export function canStartNow(task: Task, outlook: Outlook, now: number): boolean {
  const { unbooked } = outlook.decision.layout.availability;
  return isOpen(task) && stretchAt(unbooked[task.context], now) !== undefined;
}

/** What does not fit before the next appointment or the end of its hours is planned later. */
export function startNow(taskId: string): Edit {
  return (records, context) => {
    const task = taskById(records, taskId);
    const workMs = (task.durationMin - minutesIn(doneBlocksOf(records, taskId))) * MINUTE_MS;
    if (!isOpen(task) || workMs <= 0) throw new InputError("Only an open task can be started");
    const stretch = stretchAt(availabilityOf(records, context).unbooked[task.context], context.now);
    if (!stretch) throw new InputError(`This task can start only in free ${task.context} hours`);

    const start = context.now - (context.now % MINUTE_MS);
    const roomMs = stretch.end - start;
    const lengthMs = roomMs < leastRoomMs(workMs, true) ? roomMs : partMs(workMs, roomMs);
    const block = plannedBlock(task, {
      id: plannedBlocksOf(records, taskId)[0]?.id ?? nextBlockId(records, taskId),
      date: dateAt(start, records.settings.timeZone),
      start: toInstant(start),
      end: toInstant(start + lengthMs),
      updatedAt: stampAfter(undefined, context),
    });
    const others = plannedBlocks(records).filter((other) => other.taskId !== taskId);
    const plan = pin(records, block, others, context);
    const startsEarly = task.notBefore !== null && task.notBefore > block.start;
    return startsEarly ? [{ kind: "task", record: { ...task, notBefore: null } }, plan] : [plan];
  };
}

function canExtend(task: Task): boolean {
  return task.durationMin + EXTENSION_MIN <= MAX_DURATION_MIN;
}

/** "+15 min" on a running block. Where its free hours end first, the rest is planned later. */
export function extendBlock(blockId: string): Edit {
  return (records, context) => {
    const block = plannedBlockById(records, blockId);
    const task = taskById(records, block.taskId);
    if (!canExtend(task)) {
      const message = `A task can take at most ${formatDuration(MAX_DURATION_MIN)}`;
      throw new InputError(message, "durationMin");
    }
    const { end } = spanOf(block);
    const stretch = stretchAt(availabilityOf(records, context).unbooked[task.context], end);
    const longer = { ...task, durationMin: task.durationMin + EXTENSION_MIN };
    const extended = plannedBlock(longer, {
      ...block,
      end: toInstant(Math.min(end + EXTENSION_MIN * MINUTE_MS, stretch?.end ?? end)),
      updatedAt: stampAfter(block.updatedAt, context),
    });
    const others = plannedBlocks(records).filter(({ id }) => id !== blockId);
    return [{ kind: "task", record: longer }, pin(records, extended, others, context)];
  };
}
