import { longestMs, totalMs, type Job, type Layout } from "../planner";
import { changeSettings, DURATION_STEP_MIN, type Edit, type Settings } from "../records";
import { startNow, updateTask, type TaskFields } from "../tasks";
import {
  addDays,
  dateAt,
  daysBetween,
  epochAt,
  formatDuration,
  MINUTE_MS,
  toInstant,
  wallTimeAt,
} from "../time";
import { openMsBeforeDeadline } from "./risk";

export interface Remedy {
  kind:
    | "split"
    | "protect"
    | "raise"
    | "start"
    | "unblock"
    | "limit"
    | "shorten"
    | "context"
    | "deadline";
  /** The text of its button. */
  label: string;
  edit: Edit;
}

interface Trouble {
  job: Job;
  layout: Layout;
  settings: Settings;
  canStart: boolean;
}

/** The variants of one remedy that are worth a trial, the mildest first. */
type Candidates = (trouble: Trouble) => Remedy[];

function changing(job: Job, kind: Remedy["kind"], label: string, fields: TaskFields): Remedy {
  return { kind, label, edit: updateTask(job.task.id, fields) };
}

const split: Candidates = ({ job }) =>
  job.task.splittable ? [] : [changing(job, "split", "Allow splitting", { splittable: true })];

const protect: Candidates = ({ job, layout, settings }) => {
  if (settings.protectDeadlines || !layout.isAtRisk(job)) return [];
  const edit = changeSettings({ protectDeadlines: true });
  return [{ kind: "protect", label: "Protect deadlines", edit }];
};

const unblock: Candidates = ({ job }) => [
  ...(job.task.notBefore === null || job.task.seriesId !== null
    ? []
    : [changing(job, "unblock", "Allow an earlier start", { notBefore: null })]),
  ...(job.awaits.length === 0
    ? []
    : [changing(job, "unblock", "Stop waiting for other tasks", { afterTaskIds: [] })]),
];

const raise: Candidates = ({ job }) => [
  ...(job.task.priority === "high"
    ? []
    : [changing(job, "raise", "Set priority to high", { priority: "high" })]),
  ...(job.task.importance === 5
    ? []
    : [changing(job, "raise", "Make it a top task", { priority: "high", importance: 5 })]),
];

const liftLimit: Candidates = ({ job, settings }) => {
  if (settings.dailyWorkLimitMin === null || job.task.context !== "work") return [];
  const edit = changeSettings({ dailyWorkLimitMin: null });
  return [{ kind: "limit", label: "Turn off the daily limit", edit }];
};

const start: Candidates = ({ job, canStart }) =>
  canStart ? [{ kind: "start", label: "Do it now", edit: startNow(job.task.id) }] : [];

const shorten: Candidates = ({ job, layout }) => {
  const { context, durationMin } = job.task;
  const inTime = layout.slots
    .filter((slot) => slot.job === job && slot.start < job.deadline)
    .map((slot) => ({ start: slot.start, end: Math.min(slot.end, job.deadline) }));
  const fittingMin = [
    openMsBeforeDeadline(job, layout, job.earliest),
    longestMs(layout.availability.hours[context]),
    totalMs(inTime),
  ].map((ms) => Math.floor(ms / MINUTE_MS / DURATION_STEP_MIN) * DURATION_STEP_MIN);
  const workMin = job.workMs / MINUTE_MS;
  return [...new Set(fittingMin)]
    .filter((minutes) => minutes < workMin && minutes >= workMin / 2)
    .sort((a, b) => b - a)
    .map((minutes) => {
      const cutMin = Math.ceil((workMin - minutes) / DURATION_STEP_MIN) * DURATION_STEP_MIN;
      const shorter = durationMin - cutMin;
      const label = `Shorten to ${formatDuration(shorter)}`;
      return changing(job, "shorten", label, { durationMin: shorter });
    });
};

const switchContext: Candidates = ({ job, layout }) => {
  if (layout.availability.hours[job.task.context].length > 0) return [];
  const context = job.task.context === "work" ? "private" : "work";
  return [changing(job, "context", `Make it a ${context} task`, { context })];
};

/** A later deadline lowers the score, so the day on which the task now ends may not be enough. */
const SPARE_DAYS = [0, 1, 3, 7];

const moveDeadline: Candidates = ({ job, layout, settings: { timeZone } }) => {
  if (!layout.isAtRisk(job)) return [];
  const removal = changing(job, "deadline", "Remove the deadline", { deadline: null });
  const finish = Math.max(layout.finishOf(job), layout.availability.now);
  if (finish === Infinity) return [removal];

  const due = dateAt(job.deadline, timeZone);
  const moves = SPARE_DAYS.flatMap((spare) => {
    const date = addDays(dateAt(finish, timeZone), spare);
    const deadline = epochAt(date, wallTimeAt(job.deadline, timeZone), timeZone);
    const days = daysBetween(due, date);
    const label = `Move deadline by ${days} ${days === 1 ? "day" : "days"}`;
    return deadline < finish
      ? []
      : changing(job, "deadline", label, { deadline: toInstant(deadline) });
  });
  return [...moves, removal];
};

/** Those that cost the user least come first. */
export const CANDIDATES = [
  split,
  protect,
  unblock,
  raise,
  liftLimit,
  start,
  shorten,
  switchContext,
  moveDeadline,
];
export const CANDIDATES_WHEN_OVERDUE = [moveDeadline];
