import { toInstant, type Instant, type IsoDate } from "../time";
import type { Change } from "./kinds";
import type { Records } from "./records";
import type { Settings } from "./settings";

/** Everything outside the records that a plan depends on. */
export interface Moment {
  /** The device's clock, in epoch milliseconds. */
  now: number;
  /** How far the server's clock is ahead. It corrects stamps and never moves the plan. */
  clockOffsetMs: number;
  /** The chosen country's public holidays, with their names. */
  holidays: ReadonlyMap<IsoDate, string>;
}

export interface EditContext extends Moment {
  newId: () => string;
}

/**
 * One thing that a user does, as the records it changes. It throws an `InputError` to refuse.
 * It leaves `updatedAt` and `userId` to the save, and may run again on newer records.
 */
export type Edit = (records: Records, context: EditContext) => Change[];

/** The corrected time, and always later than the version that is being replaced. */
export function stampAfter(previous: Instant | undefined, moment: Moment): Instant {
  const earliest = previous === undefined ? 0 : Date.parse(previous) + 1;
  return toInstant(Math.max(moment.now + moment.clockOffsetMs, earliest));
}

export function changeSettings(fields: Partial<Settings>): Edit {
  return ({ settings }) => [{ kind: "settings", record: { ...settings, ...fields } }];
}
