import type { Change, Context, RecordKey, Records } from "../records";
import type { IsoDate } from "../time";

/** A stretch of time in epoch milliseconds. The end is not part of it. */
export interface Span {
  start: number;
  end: number;
}

export interface Unscheduled {
  taskId: string;
  reason: "no matching time window" | "horizon full";
  /** The part of the task that found no room. */
  minutes: number;
}

export interface HorizonDay extends Span {
  date: IsoDate;
  /** Why the day has no work windows, if it has lost them. */
  dayOff: { reason: "holiday" | "manual"; label: string } | null;
  /** The day's windows as real time, in order. */
  hours: readonly (Span & { context: Context })[];
}

/** What a replan knows beyond the records. It is worked out anew each time and never stored. */
export interface Outlook {
  today: IsoDate;
  /** Today and the next 13 dates. */
  days: readonly HorizonDay[];
  /** The appointments and calendar events that touch the horizon, in order. */
  busy: readonly (Span & { title: string })[];
  unscheduled: readonly Unscheduled[];
  /** The next moment at which time alone changes the plan, midnight at the latest. */
  expiresAt: number;
}

export interface Replanned {
  /** The records with `changes`, `derived` and `dropped` applied. */
  records: Records;
  /** Stamped, and to be synced: the plan if it differs, missed blocks, new instances of repeats. */
  changes: Change[];
  /** Saved, but never synced and with `updatedAt` untouched: new `atRisk` and `rescheduleCount`. */
  derived: Change[];
  /** Records that only this device has and that are no longer needed. */
  dropped: RecordKey[];
  outlook: Outlook;
}
