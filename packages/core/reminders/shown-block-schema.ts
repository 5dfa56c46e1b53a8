import { z } from "zod";

/** A block as a reminder or a widget showed it. The plan may have moved on since. */
export const shownBlockSchema = z.object({
  blockId: z.string(),
  taskId: z.string(),
  /** Epoch milliseconds. */
  start: z.number(),
  end: z.number(),
});
export type ShownBlock = z.infer<typeof shownBlockSchema>;
