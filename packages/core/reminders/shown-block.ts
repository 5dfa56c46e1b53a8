import type { BlockEntry } from "../agenda";
import type { ShownBlock } from "./shown-block-schema";

export function shownBlockOf({ block, task, start, end }: BlockEntry): ShownBlock {
  return { blockId: block.id, taskId: task.id, start, end };
}
