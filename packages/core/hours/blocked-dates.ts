import { z } from "zod";

import {
  blockedDateSchema,
  dateField,
  deletion,
  InputError,
  live,
  parseInput,
  UNSTAMPED,
  type Change,
  type Edit,
  type Records,
} from "../records";
import { addDays, dateAt, daysBetween, type IsoDate } from "../time";

const MAX_RANGE_DAYS = 366;

export const blockedRangeSchema = z
  .object({
    first: dateField("First day"),
    last: dateField("Last day"),
    label: blockedDateSchema.shape.label.trim(),
  })
  .refine(({ first, last }) => first <= last, {
    path: ["last"],
    error: "Last day must not be before the first",
  })
  .refine(({ first, last }) => daysBetween(first, last) < MAX_RANGE_DAYS, {
    path: ["last"],
    error: "Last day must be within a year of the first",
  });
export type BlockedRangeDraft = z.infer<typeof blockedRangeSchema>;

export interface BlockedRange extends BlockedRangeDraft {
  /** Each date is a record of its own. */
  ids: string[];
}

/** Runs of blocked dates with one label that are not yet over, in order. */
export function blockedRanges(
  records: Pick<Records, "blockedDate">,
  today: IsoDate,
): BlockedRange[] {
  const ranges: BlockedRange[] = [];
  const latestByLabel = new Map<string, BlockedRange>();
  const inOrder = live(records.blockedDate).sort((one, other) => daysBetween(other.date, one.date));
  for (const { id, date, label } of inOrder) {
    let range = latestByLabel.get(label);
    if (!range || daysBetween(range.last, date) > 1) {
      range = { first: date, last: date, label, ids: [] };
      latestByLabel.set(label, range);
      ranges.push(range);
    }
    range.last = date;
    range.ids.push(id);
  }
  return ranges.filter(({ last }) => last >= today);
}

export function unblockDates(ids: readonly string[]): Edit {
  return (records) =>
    live(records.blockedDate)
      .filter(({ id }) => ids.includes(id))
      .map((blocked) => deletion("blockedDate", blocked));
}

/** Blocks a range in place of the `editing` dates. A date blocked before takes the new label. */
export function blockDates(draft: BlockedRangeDraft, editing: readonly string[] = []): Edit {
  return (records, context) => {
    const { first, last, label } = parseInput(blockedRangeSchema, draft);
    if (last < dateAt(context.now, records.settings.timeZone)) {
      throw new InputError("Last day must not be in the past", "last");
    }
    const known = new Map(live(records.blockedDate).map((blocked) => [blocked.date, blocked]));
    const leftOut = new Set(editing);
    const saved = Array.from({ length: daysBetween(first, last) + 1 }, (_, day): Change => {
      const date = addDays(first, day);
      const base = known.get(date) ?? { ...UNSTAMPED, id: context.newId(), deleted: false };
      leftOut.delete(base.id);
      return { kind: "blockedDate", record: { reason: "manual", ...base, date, label } };
    });
    return [...saved, ...unblockDates([...leftOut])(records, context)];
  };
}
