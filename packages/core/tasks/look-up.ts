import { plannedBlocks } from "../planner";
import { InputError, type PlanBlock, type Records, type Task } from "../records";

export function taskById(records: Records, taskId: string): Task {
  const task = records.task.get(taskId);
  if (!task || task.deleted) throw new InputError("This task has been deleted");
  return task;
}

export function plannedBlockById(records: Records, blockId: string): PlanBlock {
  const block = plannedBlocks(records).find(({ id }) => id === blockId);
  if (!block) throw new InputError("This block is no longer in the plan");
  return block;
}

export function plannedBlocksOf(records: Records, taskId: string): PlanBlock[] {
  return plannedBlocks(records).filter((block) => block.taskId === taskId);
}
