import { z } from "zod";

import {
  deletion,
  END_BEFORE_START,
  InputError,
  parseInput,
  timeWindowSchema,
  UNSTAMPED,
  type Change,
  type Edit,
  type TimeWindow,
} from "../records";
import { haveSameHours, overlaps, weeklyWindows, type Stretch } from "./week";

const { shape } = timeWindowSchema;

export const windowDraftSchema = z.object({
  weekdays: z.array(shape.weekday).min(1, "Days must include at least one day"),
  start: shape.start,
  end: shape.end,
  context: shape.context,
});
export type WindowDraft = z.infer<typeof windowDraftSchema>;

type Slot = Stretch & { weekday: number };

export class OverlapError extends InputError {
  /** The window that is in the way. */
  readonly taken: TimeWindow;

  constructor(taken: TimeWindow) {
    super("Windows may not overlap");
    this.taken = taken;
  }
}

/** Whether the end can be read as the next morning. */
export function crossesMidnight({ start, end }: Stretch): boolean {
  return end < start;
}

function slotsOf({ weekdays, start, end }: WindowDraft, splitAtMidnight: boolean): Slot[] {
  const days = [...new Set(weekdays)];
  if (start < end) return days.map((weekday) => ({ weekday, start, end }));
  if (!splitAtMidnight || !crossesMidnight({ start, end }))
    throw new InputError(END_BEFORE_START, "end");
  return days
    .flatMap((weekday) => [
      { weekday, start, end: "24:00" },
      { weekday: (weekday % 7) + 1, start: "00:00", end },
    ])
    .filter((slot) => slot.start < slot.end);
}

interface SaveOptions {
  /** The ids of the windows being edited. Their twins on the chosen days change with them. */
  editing?: readonly string[];
  splitAtMidnight?: boolean;
}

/** Gives each chosen day the draft's hours, or changes nothing if any day has no room. */
export function saveWindows(
  input: WindowDraft,
  { editing = [], splitAtMidnight = false }: SaveOptions = {},
): Edit {
  return (records, { newId }) => {
    const draft = parseInput(windowDraftSchema, input);
    const windows = weeklyWindows(records);
    const edited = windows.filter(({ id }) => editing.includes(id));
    const isTwin = (window: TimeWindow): boolean =>
      draft.weekdays.includes(window.weekday) && edited.some((one) => haveSameHours(one, window));
    const replaced = new Set([...edited, ...windows.filter(isTwin)]);
    const kept = windows.filter((window) => !replaced.has(window));

    const saved = slotsOf(draft, splitAtMidnight).map((slot): Change => {
      const taken = kept.find(
        (window) => window.weekday === slot.weekday && overlaps(window, slot),
      );
      if (taken) throw new OverlapError(taken);
      // A day's window keeps its id, so that edits to it on two devices merge into one window.
      const previous = [...replaced].find(({ weekday }) => weekday === slot.weekday);
      if (previous) replaced.delete(previous);
      const base = previous ?? { ...UNSTAMPED, id: newId(), deleted: false };
      return { kind: "timeWindow", record: { ...base, ...slot, context: draft.context } };
    });
    return [...saved, ...[...replaced].map((window) => deletion("timeWindow", window))];
  };
}

export function removeWindows(ids: readonly string[]): Edit {
  return (records) =>
    weeklyWindows(records)
      .filter(({ id }) => ids.includes(id))
      .map((window) => deletion("timeWindow", window));
}
