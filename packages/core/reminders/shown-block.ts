import { z } from "zod";

import type { BlockEntry } from "../agenda";

/** A block as a reminder or a widget showed it. The plan may have moved on since. */
export const shownBlockSchema = z.object({
  blockId: z.string(),
  taskId: z.string(),
  /** Epoch milliseconds. */
  start: z.number(),
  end: z.number(),
});
export type ShownBlock = z.infer<typeof shownBlockSchema>;

export function shownBlockOf({ block, task, start, end }: BlockEntry): ShownBlock {
  return { blockId: block.id, taskId: task.id, start, end };
}
