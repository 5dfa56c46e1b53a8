import { plannedEntries, type BlockEntry } from "../agenda";
import { isOpen, plannedBlock } from "../planner";
import {
  UNSTAMPED,
  withChanges,
  type Edit,
  type PlanBlock,
  type Records,
  type Task,
} from "../records";
import { finishBlock, releaseBlock } from "../tasks";
import { dateAt, toInstant } from "../time";
import type { ShownBlock } from "./shown-block-schema";

// An answer from a reminder or a widget can come late, and twice. Where it has nothing left to do,
// these edits change nothing.

/** The block's entry in the plan, unless it has left the plan or moved. */
export function stillPlanned(records: Records, shown: ShownBlock): BlockEntry | undefined {
  return plannedEntries(records).find(
    ({ block, start }) => block.id === shown.blockId && start === shown.start,
  );
}

function asShown(records: Records, task: Task, { blockId, start, end }: ShownBlock): PlanBlock {
  const block = plannedBlock(task, {
    id: blockId,
    date: dateAt(start, records.settings.timeZone),
    start: toInstant(start),
    end: toInstant(end),
    updatedAt: UNSTAMPED.updatedAt,
  });
  return { ...block, planVersion: records.plan.planVersion };
}

/** Finishes the part that the user saw at `doneAt`, though it may have been missed or moved since. */
export function finishShownBlock(shown: ShownBlock, doneAt: number): Edit {
  return (records, context) => {
    const task = records.task.get(shown.taskId);
    const past = records.planBlock.get(shown.blockId);
    if (!task || !isOpen(task) || past?.state === "done" || past?.deleted) return [];

    const block = stillPlanned(records, shown)?.block ?? asShown(records, task, shown);
    const whilePlanned = withChanges(
      records,
      [{ kind: "plan", record: { ...records.plan, blocks: [block] } }],
      past && [`planBlock:${block.id}`],
    );
    return finishBlock(block.id)(whilePlanned, { ...context, now: Math.min(doneAt, context.now) });
  };
}

export function releaseShownBlock(shown: ShownBlock): Edit {
  return (records, context) =>
    stillPlanned(records, shown) ? releaseBlock(shown.blockId)(records, context) : [];
}
