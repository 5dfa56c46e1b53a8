import { z } from "zod";

import { contextField, listedFields, wallTimeField, wholeNumberField } from "./fields";

export const END_BEFORE_START = "End must be after start";

export const timeWindowSchema = z
  .object({
    ...listedFields,
    weekday: wholeNumberField("Weekday", 1, 7),
    start: wallTimeField("Start"),
    end: wallTimeField("End"),
    context: contextField,
  })
  .refine(({ start, end }) => end > start, { path: ["end"], error: END_BEFORE_START });
export type TimeWindow = z.infer<typeof timeWindowSchema>;
