import { busyTimes, type BusyTime } from "../busy";
import type { Context, Moment, Records } from "../records";
import { MINUTE_MS } from "../time";
import { workDoneMs } from "./history";
import { horizonOf, type Horizon } from "./horizon";
import { inWholeMinutes, joined, overlaps, padded, without, type Span } from "./spans";

export type Stretches = Readonly<Record<Context, readonly Span[]>>;

/** The time that the user has, before any task is placed in it. */
export interface Availability {
  now: number;
  horizon: Horizon;
  busy: readonly BusyTime[];
  /** Each context's windows, joined where they touch. */
  hours: Stretches;
  /** `hours` without busy times and their margin. */
  unbooked: Stretches;
  /** `unbooked` without what "Done for today" has closed. */
  open: Stretches;
  breakMs: number;
  /** How much work may still be planned on each day of the horizon. Null without a daily limit. */
  workAllowanceMs: readonly number[] | null;
}

function perContext(stretchesOf: (context: Context) => readonly Span[]): Stretches {
  return { work: stretchesOf("work"), private: stretchesOf("private") };
}

function workAllowance(records: Records, { today, days }: Horizon): number[] | null {
  const limitMin = records.settings.dailyWorkLimitMin;
  if (limitMin === null) return null;
  return days.map((day) => limitMin * MINUTE_MS - (day === today ? workDoneMs(records, day) : 0));
}

export function availabilityOf(records: Records, moment: Moment): Availability {
  const { appointmentMarginMin, breakMin, workPausedUntil } = records.settings;
  const horizon = horizonOf(records, moment);
  const windows = horizon.days.flatMap((day) => day.hours);
  const marginMs = appointmentMarginMin * MINUTE_MS;
  const busy = busyTimes(records, horizon.start - marginMs, horizon.end + marginMs);
  const booked = busy.map((span) => inWholeMinutes(padded(span, marginMs)));
  const pauseEnd = workPausedUntil === null ? 0 : Date.parse(workPausedUntil);
  const pausedSpans = pauseEnd > moment.now ? [{ start: horizon.start, end: pauseEnd }] : [];

  const hours = perContext((context) => joined(windows.filter((span) => span.context === context)));
  const unbooked = perContext((context) => without(hours[context], booked));
  return {
    now: moment.now,
    horizon,
    busy: busy.filter((span) => overlaps(span, horizon)),
    hours,
    unbooked,
    open: { work: without(unbooked.work, pausedSpans), private: unbooked.private },
    breakMs: breakMin * MINUTE_MS,
    workAllowanceMs: workAllowance(records, horizon),
  };
}
