import type { BusyTime } from "../busy";
import type { Change, RecordKey, Records } from "../records";
import type { IsoDate } from "../time";
import type { HorizonDay } from "./horizon";
import type { Layout } from "./layout";
import type { Job } from "./queue";

export interface Unscheduled {
  taskId: string;
  reason: "no matching time window" | "horizon full";
  /** The part of the task that found no room. */
  minutes: number;
}

/** What a replan knows beyond the records. It is worked out anew each time and never stored. */
export interface Outlook {
  today: IsoDate;
  /** Today and the next 13 dates. */
  days: readonly HorizonDay[];
  /** The appointments and calendar events that touch the horizon, in order. */
  busy: readonly BusyTime[];
  unscheduled: readonly Unscheduled[];
  /** The next moment at which time alone changes the plan, midnight at the latest. */
  expiresAt: number;
  /** The planner's own working, from which `whyHere` and `riskOf` answer. */
  decision: { queue: readonly Job[]; layout: Layout };
}

export interface Replanned {
  /** The records with `changes`, `derived` and `dropped` applied. */
  records: Records;
  /** Stamped, and to be synced: the plan if it differs, missed blocks, tasks with no work left. */
  changes: Change[];
  /** Saved, but neither stamped nor synced: `atRisk`, `rescheduleCount`, instances of repeats. */
  derived: Change[];
  /** Records that only this device has and that are no longer needed. */
  dropped: RecordKey[];
  outlook: Outlook;
}
