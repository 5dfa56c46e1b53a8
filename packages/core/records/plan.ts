import { z } from "zod";

import {
  contextField,
  dateField,
  idField,
  instantField,
  listedFields,
  ownedFields,
} from "./fields";
import { END_BEFORE_START } from "./time-window";

const planVersionField = z.int("planVersion must be a whole number").min(0);

export const planBlockSchema = z
  .object({
    ...listedFields,
    taskId: idField("taskId"),
    date: dateField("Date"),
    start: instantField("Start"),
    end: instantField("End"),
    state: z.enum(
      ["planned", "done", "missed", "released"],
      "State must be planned, done, missed or released",
    ),
    planVersion: planVersionField,
    /** The task's context and duration when it was planned, which show a later change of either. */
    taskContext: contextField.optional(),
    taskDurationMin: z.int("taskDurationMin must be a whole number").optional(),
    /** The user asked for this time, with "Start now" or "+15 min". */
    pinned: z.boolean("pinned must be true or false").optional(),
    /** When a done block was ticked, which may be days before its own time. */
    doneAt: instantField("doneAt").optional(),
  })
  .refine(({ start, end }) => end > start, { path: ["end"], error: END_BEFORE_START });
export type PlanBlock = z.infer<typeof planBlockSchema>;

/** All planned blocks, in time order. They are stored and synced as one record. */
export const planSchema = z.object({
  ...ownedFields,
  planVersion: planVersionField,
  blocks: z.array(planBlockSchema),
});
export type Plan = z.infer<typeof planSchema>;
