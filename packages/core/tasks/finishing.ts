import { doneBlocksOf, finished, intoHistory, minutesIn } from "../planner";
import { deletion, type Change, type Edit, type PlanBlock, type Task } from "../records";
import { toInstant } from "../time";
import { plannedBlockById, plannedBlocksOf, taskById } from "./look-up";

/** Finishes the whole task, with every part that is still planned. */
export function finishTask(taskId: string): Edit {
  return (records, { now }) => {
    const task = taskById(records, taskId);
    if (task.status === "done") return [];
    const blocks = plannedBlocksOf(records, taskId);
    return [...intoHistory(blocks, { state: "done", doneAt: toInstant(now) }), finished(task, now)];
  };
}

/** Finishes one part. The last part finishes the task. */
export function finishBlock(blockId: string): Edit {
  return (records, { now }) => {
    const block = plannedBlockById(records, blockId);
    const task = taskById(records, block.taskId);
    const ticked = intoHistory([block], { state: "done", doneAt: toInstant(now) });
    const isLast = minutesIn([block, ...doneBlocksOf(records, task.id)]) >= task.durationMin;
    return isLast ? [...ticked, finished(task, now)] : ticked;
  };
}

/** The blocks of the last Done, and as many before it as it takes to leave something to do. */
function blocksToTakeBack(task: Task, done: readonly PlanBlock[]): PlanBlock[] {
  // Every Done changes the plan, so the blocks of a later one have a higher version.
  const latestFirst = [...done].sort(
    (a, b) => b.planVersion - a.planVersion || Date.parse(b.start) - Date.parse(a.start),
  );
  const lastVersion = latestFirst[0]?.planVersion;
  return latestFirst.filter(
    (block, index) =>
      (block.planVersion === lastVersion && block.doneAt === task.completedAt) ||
      minutesIn(latestFirst.slice(index)) >= task.durationMin,
  );
}

function reopened(task: Task, takenBack: readonly PlanBlock[]): Change[] {
  return [
    ...takenBack.map((block) => deletion("planBlock", block)),
    { kind: "task", record: { ...task, status: "open", completedAt: null } },
  ];
}

/** Opens a done or archived task again. */
export function reopenTask(taskId: string): Edit {
  return (records) => {
    const task = taskById(records, taskId);
    return reopened(task, blocksToTakeBack(task, doneBlocksOf(records, taskId)));
  };
}

/** Takes the tick off one done part. */
export function reopenBlock(blockId: string): Edit {
  return (records) => {
    const block = records.planBlock.get(blockId);
    if (block?.state !== "done" || block.deleted) return [];
    const task = { ...taskById(records, block.taskId), completedAt: null };
    const others = doneBlocksOf(records, task.id).filter((other) => other !== block);
    return reopened(task, [block, ...blocksToTakeBack(task, others)]);
  };
}
