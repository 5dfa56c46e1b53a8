import { isOpen } from "../planner";
import type { Records } from "../records";
import { DAY_MS, toInstant } from "../time";

const pruned = new WeakMap<Records, Records>();

function prune(records: Records, now: number): Records {
  // Today's done blocks count towards the daily limit, whatever their task's status.
  const recently = toInstant(now - 2 * DAY_MS);
  const ids = new Set<string>();
  for (const block of records.planBlock.values()) if (block.end > recently) ids.add(block.taskId);
  // A repeat's past instances decide which ones come next.
  const tasks = [...records.task.values()].filter(
    (task) => isOpen(task) || task.seriesId !== null || ids.has(task.id),
  );
  const task = new Map(tasks.map((record) => [record.id, record]));
  const blocks = [...records.planBlock.values()].filter(({ taskId }) => task.has(taskId));
  return { ...records, task, planBlock: new Map(blocks.map((record) => [record.id, record])) };
}

/** The records that bear on the plan, so that trial replans don't walk years of history. */
export function recordsInPlay(records: Records, now: number): Records {
  const inPlay = pruned.get(records) ?? prune(records, now);
  pruned.set(records, inPlay);
  return inPlay;
}
