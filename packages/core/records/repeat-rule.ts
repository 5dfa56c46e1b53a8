import { z } from "zod";

import { dateField, wholeNumberField } from "./fields";

export const repeatRuleSchema = z.object({
  unit: z.enum(["day", "week", "month", "year"], "Repeat must be by day, week, month or year"),
  interval: wholeNumberField("Repeat interval", 1, 365).default(1),
  /** For a weekly rule. Empty means the weekday of the first date. */
  weekdays: z
    .array(wholeNumberField("Weekday", 1, 7))
    .max(7)
    .default([]),
  /** Counts the interval from the day the last instance was done. */
  afterDone: z.boolean().default(false),
  until: dateField("Repeat end").nullable().default(null),
  count: wholeNumberField("Number of repeats", 1, 9999).nullable().default(null),
});
export type RepeatRule = z.infer<typeof repeatRuleSchema>;
