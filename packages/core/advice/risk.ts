import { roundUpToStep, totalMs, without, type Job, type Layout, type Outlook } from "../planner";
import { DAY_MS, formatDuration, MINUTE_MS } from "../time";
import { jobIn, quoted } from "./decided";

export interface Risk {
  /** By how much, such as "Ends 1 h after its deadline". */
  sentence: string;
  cause: string;
}

function amount(ms: number): string {
  return ms < 2 * DAY_MS
    ? formatDuration(Math.ceil(ms / MINUTE_MS))
    : `${Math.round(ms / DAY_MS)} days`;
}

/** The open time of the task's context between `from` and its deadline. */
export function openMsBeforeDeadline(job: Job, layout: Layout, from: number): number {
  const outside = [
    { start: 0, end: from },
    { start: job.deadline, end: Infinity },
  ];
  return totalMs(without(layout.availability.open[job.task.context], outside));
}

function sentenceOf(job: Job, layout: Layout): string {
  const { now } = layout.availability;
  const restMs = layout.restMs(job);
  if (job.deadline < now) return `Overdue by ${amount(now - job.deadline)}`;
  if (restMs > 0) return `No time found for ${amount(restMs)} of it`;
  return `Ends ${amount(layout.finishOf(job) - job.deadline)} after its deadline`;
}

function causeOf(job: Job, layout: Layout): string {
  const { now } = layout.availability;
  const { context, splittable } = job.task;
  const isTooShort = (from: number): boolean =>
    openMsBeforeDeadline(job, layout, from) < job.workMs;
  if (job.deadline < now) return "Its deadline has passed.";

  const openMs = openMsBeforeDeadline(job, layout, roundUpToStep(now));
  if (openMs === 0) return `No ${context} time is open before then.`;
  if (openMs < job.workMs) return `Only ${amount(openMs)} of ${context} time is open before then.`;
  if (isTooShort(job.earliest)) return "It may not start early enough.";
  const awaited = job.awaits.find((other) => isTooShort(layout.finishOf(other)));
  if (awaited) return `It has to wait for ${quoted(awaited.task)}.`;
  return splittable
    ? `Too little ${context} time is left free before then.`
    : "No gap before then is long enough for it in one piece.";
}

/** Null for a task that is not at risk. */
export function riskOf(outlook: Outlook, taskId: string): Risk | null {
  const { layout } = outlook.decision;
  const job = jobIn(outlook, taskId);
  if (!job || !layout.isAtRisk(job)) return null;
  return { sentence: sentenceOf(job, layout), cause: causeOf(job, layout) };
}
