import type { PlanBlock, Records } from "../records";

/** A task's planned blocks in order, then its history, latest first. */
export function blocksOfTask(records: Records, taskId: string): PlanBlock[] {
  const isOwn = (block: PlanBlock): boolean => block.taskId === taskId && !block.deleted;
  const history = [...records.planBlock.values()].filter(isOwn);
  history.sort((a, b) => Date.parse(b.start) - Date.parse(a.start));
  return [...records.plan.blocks.filter(isOwn), ...history];
}
