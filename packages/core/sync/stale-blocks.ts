import { applyPatch } from "../device";
import { replan } from "../planner";
import {
  deletion,
  lookUp,
  withChanges,
  type Change,
  type Moment,
  type PlanBlock,
  type RecordKey,
} from "../records";
import { dateAt } from "../time";
import type { Draft } from "./draft";
import { restamped, stampOf } from "./merge";

type Pulled = ReadonlyMap<RecordKey, Change>;

export function missedBlockIn(change: Change | undefined): PlanBlock | null {
  const isMissed = change?.kind === "planBlock" && change.record.state === "missed";
  return isMissed && !change.record.deleted ? change.record : null;
}

function holds(plan: Change | null | undefined, block: PlanBlock): boolean {
  return (
    plan?.kind === "plan" &&
    plan.record.blocks.some(({ id, start }) => id === block.id && start === block.start)
  );
}

/** The task was finished on the block's day or sooner, and before the block was written off. */
function wasDoneInTime(draft: Draft, block: PlanBlock): boolean {
  const task = draft.current(`task:${block.taskId}`);
  if (task?.kind !== "task" || task.record.status !== "done") return false;
  const doneAt = task.record.completedAt ?? task.record.updatedAt;
  const doneOn = dateAt(Date.parse(doneAt), draft.before.records.settings.timeZone);
  return doneAt <= block.end || (doneOn <= block.date && task.record.updatedAt <= block.updatedAt);
}

function wasReplacedInTime(draft: Draft, block: PlanBlock, pulled: Pulled): boolean {
  const theirs = pulled.get("plan");
  if (theirs?.kind !== "plan" || holds(theirs, block)) return false;
  // A block that has begun leaves a plan only by becoming history, and the pull brought none.
  if (holds(draft.before.outbox.get("plan")?.base, block)) return true;
  const knewTask = draft.unsent(`task:${block.taskId}`)?.base !== null;
  const { planVersion } = theirs.record;
  return knewTask && block.planVersion < planVersion && planVersion < Date.parse(block.start);
}

/** Drops the blocks that this device's rollover wrote off while it was out of date. */
export function dropOwnStaleMisses(draft: Draft, pulled: Pulled): void {
  for (const key of draft.before.outbox.keys()) {
    const block = draft.unsent(key)?.automatic && missedBlockIn(draft.current(key));
    if (block && (wasDoneInTime(draft, block) || wasReplacedInTime(draft, block, pulled))) {
      draft.forget(key);
    }
  }
}

/** Deletes the blocks that another device wrote off because an edit here had not reached it. */
export function retractStaleMisses(draft: Draft, pulled: Pulled): void {
  const { records, outbox } = draft.before;
  const unsentPlan = outbox.get("plan");
  for (const change of pulled.values()) {
    const block = missedBlockIn(change);
    if (!block || records.planBlock.has(block.id)) continue;
    const wasMovedHere =
      unsentPlan?.automatic === false &&
      holds(unsentPlan.base, block) &&
      !holds(lookUp(records, "plan"), block);
    if (wasMovedHere || (draft.unsent(`task:${block.taskId}`) && wasDoneInTime(draft, block))) {
      draft.edit(restamped(deletion("planBlock", block), stampOf(change) + 1), { automatic: true });
    }
  }
}

/** Rolls over a pulled plan that lost to this device's, for the tasks that this device never knew. */
export function recordUnseenMisses(draft: Draft, pulled: Pulled, moment: Moment): void {
  const theirs = pulled.get("plan");
  if (!theirs || draft.unsent("plan")?.base !== theirs) return;
  const { records } = applyPatch(draft.before, draft.toPatch());
  for (const change of replan(withChanges(records, [theirs]), moment).changes) {
    const block = missedBlockIn(change);
    if (block && !draft.before.records.task.has(block.taskId))
      draft.edit(change, { automatic: true });
  }
}
