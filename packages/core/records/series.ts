import { z } from "zod";

import { dateField, instantField, listedFields, wallTimeField, wholeNumberField } from "./fields";
import { repeatRuleSchema } from "./repeat-rule";
import { taskContentFields } from "./task";

/** A repeating task: the pattern from which its instances are made. */
export const seriesSchema = z.object({
  ...listedFields,
  ...taskContentFields,
  rule: repeatRuleSchema,
  startDate: dateField("First date"),
  /** When an instance is due, counted from its own date. */
  due: z
    .object({ afterDays: wholeNumberField("Days until due", 0, 3660), time: wallTimeField("Due") })
    .nullable(),
  createdAt: instantField("createdAt"),
});
export type Series = z.infer<typeof seriesSchema>;
