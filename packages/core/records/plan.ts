import { z } from "zod";

import { dateField, idField, instantField, listedFields, ownedFields } from "./fields";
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
