import { z } from "zod";

import { dateField, instantField, listedFields, wallTimeField, wholeNumberField } from "./fields";
import { repeatRuleSchema } from "./repeat-rule";
import { taskContentFields } from "./task";

/** More than one for each date of the horizon. */
export const MAX_EARLIER_PATTERNS = 16;

/** What the instances of a repeating task look like, and on which dates they fall. */
export const patternSchema = z.object({
  ...taskContentFields,
  rule: repeatRuleSchema,
  /** The date from which the rule counts. */
  startDate: dateField("First date"),
  /** Set where the pattern takes effect on another date than `startDate`. */
  appliesFrom: dateField("appliesFrom").nullable().default(null),
  /** The earliest start of an instance on its own date. */
  startTime: wallTimeField("Earliest start").default("00:00"),
  /** When an instance is due, counted from its own date. */
  due: z
    .object({ afterDays: wholeNumberField("Days until due", 0, 3660), time: wallTimeField("Due") })
    .nullable(),
});
export type Pattern = z.infer<typeof patternSchema>;

/** A repeating task. Its own fields are its latest pattern. */
export const seriesSchema = z.object({
  ...listedFields,
  ...patternSchema.shape,
  /** What "this and all that follow" replaced, oldest first. Each holds until the next applies. */
  earlier: z.array(patternSchema).max(MAX_EARLIER_PATTERNS).default([]),
  /** Instances missed before this date stay missed, although the dates that covered them are gone. */
  closedBefore: dateField("closedBefore").nullable().default(null),
  createdAt: instantField("createdAt"),
});
export type Series = z.infer<typeof seriesSchema>;
